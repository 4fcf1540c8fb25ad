import { categoriesOf } from '@cantera/domain/catalog/sports';
import { roughPoint, type Point } from '@cantera/domain/geography/distance';
import type { EntryFacts } from '@cantera/domain/history/replies';
import { millisecondsInDay as DAY } from 'date-fns/constants';
import { StoredEntry } from '../../src/history/entities/stored-entry.entity';
import { newEntryRow } from '../../src/history/stored-rows';
import { derivedColumnsOf } from '../../src/offers/derived-columns';
import { OfferRecord } from '../../src/offers/entities/offer.entity';
import { weekOf } from '../../src/profiles/activity';
import { blankProfile } from '../../src/profiles/blank-profile';
import { Profile } from '../../src/profiles/entities/profile.entity';
import { User } from '../../src/profiles/entities/user.entity';
import { Batch } from '../../src/seed/batch';
import type { Dice } from '../../src/seed/dice';
import { inventOffer } from '../../src/seed/invented-offer';
import type { TestServer } from '../harness';

// Few values of each field, so that mixes of filters find people and ties are common.
export const VALUES = {
  sport: ['football', 'football', 'football', 'futsal'],
  region: ['ES-M', 'ES-M', 'ES-TO', 'ES-B', 'MX-JAL'],
  position: ['goalkeeper', 'right_winger', 'left_winger'],
  category: [
    'senior',
    'juvenil',
    'primera_division',
    'division_honor_juvenil',
    'liga_autonomica_femenina',
    'liga_local',
  ],
  level: ['amateur', 'regional'],
  branch: ['men', 'women', 'women', 'mixed'],
  side: ['left', 'right'],
  proRole: ['coach', 'physio'],
  word: ['Ana', 'Anabel', 'Íñigo', 'Martín', 'Martínez', 'Ruiz'],
  club: ['Unión Norte', 'Unión Sur', 'Racing Norte', 'Racing Valle', 'Peña Sur', 'Peña Valle', 'Sporting'],
} as const;

export const LEAGUES = categoriesOf('football', 'ES');

/** Before any account that a test makes through the API, since ids follow the machine's clock. */
const LAST_SIGN_UP = Date.parse('2025-01-01');

/** A city, and the three places where longitudes misbehave. */
const HUBS: Point[] = [
  ...Array(5).fill({ lat: 40.42, lng: -3.7 }),
  { lat: 39.98, lng: 0 },
  { lat: -16.8, lng: 180 },
  { lat: 89.9, lng: 30 },
];

/** The smallest spread puts dozens of people on one grid point, so that ties cross pages. */
export function anyPoint(dice: Dice): Point {
  const [hub, spread] = [dice.pick(HUBS), dice.pick([0.012, 0.15, 2])];
  const offset = () => (2 * dice.next() - 1) * spread;
  // Short of the pole, where every longitude is one place and only rounding would order them.
  return { lat: Math.min(89.94, hub.lat + offset()), lng: ((hub.lng + offset() + 540) % 360) - 180 };
}

export const maybe = <Value>(dice: Dice, values: readonly Value[], chance = 0.75): Value | null =>
  dice.chance(chance) ? dice.pick(values) : null;

export type Member = Profile & { entries: StoredEntry[] };

function anyEntry(dice: Dice, userId: string, position: number): StoredEntry {
  const isSpell = dice.chance(0.8);
  const facts: EntryFacts = {
    kind: isSpell ? 'club' : 'trophy',
    name: dice.pick(VALUES.club),
    season: '2020/21',
    endSeason: null,
    current: false,
    categoryCode: null,
    federated: dice.chance(0.25),
    sport: 'football',
    note: null,
    spellType: null,
    role: null,
    clubId: null,
    result: isSpell ? null : dice.pick(['champion', 'runner_up'] as const),
    spellId: null,
  };
  const isConfirmed = dice.chance(0.15);
  return {
    ...newEntryRow(facts, { id: dice.idAt(0), userId, position, savedAt: 0 }),
    ...(isConfirmed && { confirmation: 'confirmed', confirmedBy: dice.pick(VALUES.club) }),
    deletedAt: dice.chance(0.1) ? 1 : null,
  };
}

/** What can differ between two moments of one account. */
export function anyTraits(dice: Dice, { accountType }: Pick<Profile, 'accountType'>, now: number) {
  const region = maybe(dice, VALUES.region, 0.97);
  const isPerson = accountType !== 'club';
  // Many were born within a day or two of a birthday.
  const daysOld =
    dice.between(accountType === 'player' ? 15 : 20, 26) * 365.25 +
    dice.pick([-1, 0, 1, dice.between(0, 364)]);
  return {
    displayName: `${dice.pick(VALUES.word)} ${dice.pick(VALUES.word)}`,
    hidden: dice.chance(0.03),
    verified: dice.chance(0.3),
    available: dice.chance(0.4),
    relocates: dice.chance(0.4),
    region,
    country: region?.startsWith('MX') ? 'MX' : 'ES',
    sport: dice.pick(VALUES.sport),
    birthDate:
      isPerson && dice.chance(0.95) ? new Date(now - daysOld * DAY).toISOString().slice(0, 10) : null,
    positionCode: accountType === 'player' ? maybe(dice, VALUES.position) : null,
    secondPositionCode: accountType === 'player' ? maybe(dice, VALUES.position, 0.3) : null,
    proRole: accountType === 'professional' ? maybe(dice, VALUES.proRole, 0.9) : null,
    categoryCode: maybe(dice, VALUES.category),
    level: maybe(dice, VALUES.level),
    branch: maybe(dice, VALUES.branch, 0.5),
    heightCm: isPerson && dice.chance(0.8) ? dice.between(160, 195) : null,
    dominantSide: isPerson ? maybe(dice, VALUES.side) : null,
    activeWeek: weekOf(now) - dice.between(0, 3),
    listedAt: now - Math.floor(dice.next() ** 3 * 700 * DAY),
    ...(dice.chance(0.85) ? roughPoint(anyPoint(dice)) : { lat: null, lng: null }),
  } satisfies Partial<Profile>;
}

/** Stores accounts behind the server's back: the caller must index them. */
export async function storeCrowd(
  server: TestServer,
  dice: Dice,
  size: number,
  fixed: (serial: number) => Partial<Profile> = () => ({}),
): Promise<Member[]> {
  const [batch, now] = [new Batch(), server.clock.now()];
  const crowd = Array.from({ length: size }, (_, serial): Member => {
    // Some sign up in the same millisecond, and some years apart.
    const userId = dice.idAt(LAST_SIGN_UP - dice.pick([0, 1, Math.floor(dice.next() ** 4 * 1500 * DAY)]));
    const accountType = dice.pick(['player', 'player', 'player', 'player', 'professional', 'club'] as const);
    const basics = { userId, accountType, username: `u${serial}`, country: 'ES', sport: 'football' } as const;
    const profile = { ...blankProfile(basics), ...anyTraits(dice, basics, now), ...fixed(serial) };
    const length = accountType === 'club' ? 0 : dice.pick([0, 1, 2, 8]);
    const entries = Array.from({ length }, (_, position) => anyEntry(dice, userId, position));
    const email = `${userId}@example.com`;
    batch.add(User, {
      id: userId,
      email,
      passwordHash: '',
      createdAt: 0,
      suspendedAt: null,
      deletedAt: null,
    } as User);
    batch.add(Profile, profile);
    batch.add(StoredEntry, ...entries);
    return { ...profile, entries };
  });
  await batch.flush(server.db);
  return crowd;
}

export async function storeOffers(server: TestServer, dice: Dice, clubs: Profile[], count: number) {
  const [batch, now] = [new Batch(), server.clock.now()];
  const offers = Array.from({ length: count }, () => {
    const targetRole = dice.pick(['player', 'player', 'player', ...VALUES.proRole] as const);
    const offer = inventOffer(dice, dice.pick(clubs), now, {
      ...(dice.chance(0.1) ? HUBS[0] : anyPoint(dice)),
      status: dice.pick(['open', 'open', 'open', 'open', 'draft', 'closed'] as const),
      publishedAt: now - dice.between(0, 60) * DAY,
      region: dice.pick(VALUES.region),
      sport: dice.pick(VALUES.sport),
      targetRole,
      positionCode: targetRole === 'player' ? maybe(dice, VALUES.position) : null,
      categoryCode: maybe(dice, VALUES.category),
      level: maybe(dice, VALUES.level),
      branch: maybe(dice, VALUES.branch),
      ageMin: maybe(dice, [16, 18, 21], 0.4),
      ageMax: maybe(dice, [21, 23], 0.4),
      ...(dice.chance(0.1) && { closesAt: '2020-01-01' }),
    });
    return { ...offer, ...derivedColumnsOf(offer) };
  });
  batch.add(OfferRecord, ...offers);
  await batch.flush(server.db);
  return offers;
}
