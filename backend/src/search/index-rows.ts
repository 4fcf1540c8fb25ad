import { homeRegion } from '@cantera/domain/catalog/regions';
import { findSpecialty } from '@cantera/domain/catalog/sports';
import { pointOf } from '@cantera/domain/geography/distance';
import { ADULT_AGE } from '@cantera/domain/profiles/age';
import { shownPlace } from '@cantera/domain/profiles/shown-place';
import { valuesOf } from '@cantera/domain/search/conditions';
import { readName, readUsername, wholeName } from '@cantera/domain/search/names';
import { candidateFacts, personFacts } from '@cantera/domain/search/person-facts';
import { soundOf } from '@cantera/domain/search/spelling';
import { TZDate } from '@date-fns/tz';
import { millisecondsInDay } from 'date-fns/constants';
import { dateIn } from '../common/clock';
import type { IndexRow, IndexShape } from '../common/database/term-index/term-index';
import { EVERY_ROW } from '../common/database/term-index/term-query';
import { instantOfId } from '../common/ids';
import { placeColumnsOf } from '../common/nearby';
import type { Profile } from '../profiles/entities/profile.entity';
import type { CareerFact } from './careers';
import { isRangeField, numberOf, RANGE_FIELDS, spanTermsOf } from './ranges';
import { rankOf, STAGE_ENDS } from './rank';
import * as term from './terms';
import { tileTermsOf } from './tiles';

export type IndexedProfile = Omit<Profile, 'career' | 'mutedNotifications' | 'planRenews'>;

/** `adultAt` is set for a minor, whose row must be written again at that instant. */
const COLUMNS = [...RANGE_FIELDS, 'x', 'y', 'z', 'adultAt'] as const;
type Numbers = Partial<Record<(typeof COLUMNS)[number], number>>;

export const INDEX_SHAPE: IndexShape = { columns: [...COLUMNS], indexed: ['adultAt'], stageEnds: STAGE_ENDS };

/** A minor with more ties is proposed to everyone, and dropped on loading. */
const LARGEST_CIRCLE = 500;

/** Not hidden, through onboarding, and with a birth date if a player. */
const isListed = ({ hidden, region, accountType, birthDate }: IndexedProfile): boolean =>
  !hidden && region !== null && (accountType !== 'player' || birthDate !== null);

/** The start of a minor's 18th birthday, where they live. */
export function adultAtOf(profile: IndexedProfile, now: number): number | undefined {
  if (profile.accountType !== 'player' || !profile.birthDate) return undefined;
  const [year, month, day] = profile.birthDate.split('-').map(Number) as [number, number, number];
  // Time zones are slow to work out, and most people are years past it.
  if (Date.UTC(year + ADULT_AGE, month - 1, day) + millisecondsInDay < now) return undefined;
  const adultAt = new TZDate(year + ADULT_AGE, month - 1, day, homeRegion(profile).timeZone).getTime();
  return adultAt > now ? adultAt : undefined;
}

/** All that search keeps about an account. A change to what it gives needs a new `LAYOUT_VERSION`. */
export function indexRowOf(
  profile: IndexedProfile,
  career: CareerFact[],
  circle: string[],
  now: number,
): IndexRow {
  const id = profile.userId;
  if (!isListed(profile)) return { id, rank: null, terms: [], numbers: COLUMNS.map(() => null) };
  const terms = new Set([EVERY_ROW]);
  const add = (...more: string[]): void => more.forEach((one) => terms.add(one));
  const numbers: Numbers = { adultAt: adultAtOf(profile, now) };

  const marks = career.flatMap((fact) => fact.marks);
  const facts = { ...personFacts(profile, marks), listedAt: profile.listedAt, signedUpAt: instantOfId(id) };
  const askedByOffers = candidateFacts(profile);
  for (const [field, fact] of Object.entries(facts)) {
    const values = valuesOf(fact);
    if (values.length === 0 && field in askedByOffers) add(term.valueTerm(field, null));
    for (const value of values) {
      if (isRangeField(field)) add(...spanTermsOf(field, (numbers[field] = numberOf(value))));
      else add(term.valueTerm(field, value));
    }
  }

  if (numbers.adultAt && circle.length <= LARGEST_CIRCLE) add(term.MINOR, ...circle.map(term.tieTerm));
  const point = numbers.adultAt
    ? shownPlace(profile, dateIn(homeRegion(profile).timeZone, now))
    : pointOf(profile);
  add(...(point ? tileTermsOf(point) : [term.UNLOCATED]));
  if (point) Object.assign(numbers, placeColumnsOf(point));

  addNames(terms, profile);
  addSpecialty(terms, profile);
  addClubs(terms, career);
  term.addPairsOfInitials(terms);
  return {
    id,
    rank: rankOf(profile, marks),
    terms: [...terms],
    numbers: COLUMNS.map((column) => numbers[column] ?? null),
  };
}

function addNames(terms: Set<string>, { displayName, username }: IndexedProfile): void {
  const name = readName(displayName);
  term.addWordTerms(terms, 'n', name);
  term.addWordTerms(terms, 'n', readUsername(username));
  terms.add(term.wholeNameTerm(wholeName(displayName))).add(term.usernameTerm(username));
  for (const word of name.words) if (word.length > 2) terms.add(term.soundTerm(soundOf(word)));
}

/** A suggested specialty is found by its words in every language. */
function addSpecialty(terms: Set<string>, { specialty }: IndexedProfile): void {
  if (specialty === null) return;
  const suggestion = findSpecialty(specialty);
  terms.add(suggestion ? term.valueTerm('specialty', specialty) : term.OWN_SPECIALTY);
  for (const name of suggestion ? [suggestion.es, suggestion.esMX, suggestion.en] : [specialty])
    if (name) term.addWordTerms(terms, 's', { ...readName(name), runs: [] });
}

function addClubs(terms: Set<string>, career: CareerFact[]): void {
  const clubs = [...new Set(career.flatMap(({ club }) => club ?? []))].sort();
  for (const [at, club] of clubs.entries()) {
    const kind = term.CLUB_KINDS[at % term.CLUB_KINDS.length] ?? 'a';
    term.addWordTerms(terms, kind, readName(club));
    const marks = career.flatMap((fact) => (fact.club === club ? fact.marks : []));
    for (const mark of marks.sort()) terms.add(term.valueTerm(kind, mark));
  }
}
