import { millisecondsInDay } from 'date-fns/constants';
import { bandOf, branchOf } from '../catalog/sports';
import type { PlainDate } from '../common/replies';
import { bornBy } from '../profiles/age';
import type { Card } from '../profiles/replies';
import type { Condition, Facts } from './conditions';
import { SEARCH_AGES, type SearchFilters } from './filters';

/** The part of a profile that an offer can ask about. */
export type Candidate = Pick<
  Card,
  | 'accountType'
  | 'sport'
  | 'proRole'
  | 'positionCode'
  | 'secondPositionCode'
  | 'categoryCode'
  | 'level'
  | 'branch'
> & { birthDate: PlainDate | null };

export type CandidateField = 'sport' | 'role' | 'position' | 'category' | 'level' | 'branch' | 'birthDate';

export const candidateFacts = (person: Candidate): Facts<CandidateField> => ({
  sport: person.sport,
  role: person.accountType === 'professional' ? person.proRole : person.accountType,
  position: [person.positionCode, person.secondPositionCode],
  category: [person.categoryCode, bandOf(person.categoryCode)],
  level: person.level,
  branch: branchOf(person),
  birthDate: person.birthDate,
});

export type Person = Candidate &
  Pick<Card, 'country' | 'region' | 'heightCm' | 'dominantSide' | 'available' | 'relocates' | 'verified'>;

/** What is true of some entry of a career. */
export type HistoryMark = 'federated' | 'confirmed' | 'federatedAndConfirmed' | 'title';

/** Asked together, federated and confirmed must be true of one spell. */
export function spellMarkOf({ federated, confirmed }: SearchFilters): HistoryMark | undefined {
  if (federated) return confirmed ? 'federatedAndConfirmed' : 'federated';
  return confirmed ? 'confirmed' : undefined;
}

export type PersonField =
  | CandidateField
  | 'country'
  | 'region'
  | 'heightCm'
  | 'dominantSide'
  | 'available'
  | 'relocates'
  | 'verified'
  | 'history';

/** Everything that a filter can test, names and distances aside. */
export const personFacts = (person: Person, history: HistoryMark[]): Facts<PersonField> => ({
  ...candidateFacts(person),
  country: person.country,
  region: person.region,
  heightCm: person.heightCm,
  dominantSide: person.dominantSide,
  available: person.available ? 'true' : null,
  relocates: person.relocates ? 'true' : null,
  verified: person.verified ? 'true' : null,
  history,
});

/** `bornBy` can give a 29 February that never was. */
const dayAfter = (date: PlainDate): PlainDate =>
  date.endsWith('02-29')
    ? `${date.slice(0, 4)}-03-01`
    : new Date(Date.parse(date) + millisecondsInDay).toISOString().slice(0, 10);

export function isAged(
  { ageMin, ageMax }: { ageMin?: number | null; ageMax?: number | null },
  today: PlainDate,
): Condition<'birthDate'> {
  return {
    field: 'birthDate',
    min: dayAfter(bornBy(today, (ageMax ?? SEARCH_AGES.max) + 1)),
    max: bornBy(today, ageMin ?? SEARCH_AGES.min),
  };
}
