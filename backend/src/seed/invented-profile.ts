import {
  DOMINANT_SIDES,
  LEVELS,
  PRO_ROLES,
  SPORTS,
  type Country,
  type SignUpAccountType,
  type Sport,
} from '@cantera/domain/catalog/enums';
import { regionOf } from '@cantera/domain/catalog/regions';
import { catalogOf, categoriesOf, SPECIALTIES } from '@cantera/domain/catalog/sports';
import { wordsOf } from '@cantera/domain/common/words';
import { roughPoint } from '@cantera/domain/geography/distance';
import { CITIES, type City } from '@cantera/domain/geography/outlines';
import { daysInYear, millisecondsInDay } from 'date-fns/constants';
import { toInstant } from '../common/clock';
import { blankProfile } from '../profiles/blank-profile';
import type { Profile } from '../profiles/entities/profile.entity';
import type { Dice } from './dice';
import * as words from './vocabulary';

const SPREAD_DEGREES = 0.07;

/** Each city as often as its population warrants. */
const WEIGHTED_CITIES = CITIES.flatMap((city) => Array<City>(Math.ceil(city.population / 50_000)).fill(city));

export interface Casting {
  accountType?: SignUpAccountType;
  city?: City;
  sport?: Sport;
  branch?: 'men' | 'women';
}

function categoryFor(dice: Dice, sport: Sport, country: Country, branch: string, age: number): string {
  const categories = categoriesOf(sport, country);
  const youthBands = categories.filter(({ en }) => Number(/(?:\(U|Under )(\d+)/.exec(en)?.[1]) > age);
  const leagues = categories.filter(
    (league) =>
      /senior|mayor/.test(league.band ?? '') && (league.branch === 'women') === (branch === 'women'),
  );
  // The catalog lists leagues from the top down, and most people play near the bottom.
  const league = leagues.length > 0 ? dice.pickSkewed(leagues.toReversed()) : dice.pick(categories);
  return ((age < 19 && youthBands[0]) || league).code;
}

export function inventProfile(
  dice: Dice,
  userId: string,
  serial: number,
  now: number,
  casting: Casting,
): Profile & { region: string } {
  const {
    accountType = dice.chance(0.12) ? 'club' : dice.chance(0.15) ? 'professional' : 'player',
    city = dice.pick(WEIGHTED_CITIES),
    sport = dice.pickSkewed(SPORTS, 3),
    branch = dice.chance(0.35) ? 'women' : 'men',
  } = casting;
  const { country } = regionOf(city.region);
  const age = accountType === 'player' ? 14.1 + dice.next() ** 1.4 * 22 : 24 + dice.next() * 30;
  const displayName =
    accountType === 'club'
      ? `${dice.pick(words.CLUB_PREFIXES)} ${dice.pick(words.CLUB_PLACES)} de ${city.name}`
      : `${dice.pickSkewed(words.GIVEN_NAMES[branch])} ${dice.pickSkewed(words.SURNAMES)} ${dice.pickSkewed(words.SURNAMES)}`;
  const username = `${wordsOf(displayName).slice(0, 2).join('_').slice(0, 20)}${serial}`;
  const profile = Object.assign(blankProfile({ userId, username, accountType, country, sport }), {
    displayName,
    region: city.region,
    verified: dice.chance(accountType === 'club' ? 0.4 : 0.15),
    branch,
    level: dice.pickSkewed(LEVELS, 1.6),
    categoryCode: categoryFor(dice, sport, country, branch, age),
    ...(dice.chance(0.9) &&
      roughPoint({
        lat: city.lat + dice.bell() * SPREAD_DEGREES,
        lng: city.lng + dice.bell() * SPREAD_DEGREES,
      })),
  });
  if (accountType === 'club') return Object.assign(profile, { bio: dice.pick(words.CLUB_BIOS) });

  profile.birthDate = toInstant(now - age * daysInYear * millisecondsInDay).slice(0, 10);
  profile.available = dice.chance(0.4);
  profile.relocates = dice.chance(0.2);
  if (accountType === 'professional') {
    const proRole = dice.pickSkewed(PRO_ROLES, 1.5);
    return Object.assign(profile, {
      proRole,
      specialty: dice.pick(SPECIALTIES[proRole]).code,
      bio: dice.pick(words.PROFESSIONAL_BIOS),
    });
  }
  const [first, second] = [0, 1].map(() => dice.pick(catalogOf(sport).positions).code);
  return Object.assign(profile, {
    positionCode: first,
    secondPositionCode: second !== first && dice.chance(0.3) ? second : null,
    heightCm: Math.round((branch === 'women' ? 168 : 180) + dice.bell() * 6),
    dominantSide: dice.pickSkewed(DOMINANT_SIDES, 3),
    bio: dice.pick(words.PLAYER_BIOS),
  });
}
