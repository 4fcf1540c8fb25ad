import type { PlainDate } from '../common/replies';
import { nameKey } from './career';
import type { EntryFacts } from './replies';
import { halfOf, spanOf } from './seasons';

/** What a club vouches for when it confirms an entry. */
const CONFIRMED_FIELDS = [
  'name',
  'season',
  'endSeason',
  'current',
  'categoryCode',
  'role',
  'spellType',
  'result',
  'clubId',
  'sport',
] as const;

export const FACT_FIELDS = ['kind', ...CONFIRMED_FIELDS, 'federated', 'note', 'spellId'] as const;
export type FactField = (typeof FACT_FIELDS)[number];

/** The facts alone, out of an entry, a version or a row. */
export const factsOf = (entry: EntryFacts): EntryFacts =>
  Object.fromEntries(FACT_FIELDS.map((field) => [field, entry[field]])) as unknown as EntryFacts;

export const changedFields = (before: EntryFacts, after: EntryFacts): FactField[] =>
  FACT_FIELDS.filter((field) => before[field] !== after[field]);

const RANGE_FIELDS: FactField[] = ['season', 'endSeason', 'current'];

/** What an edit sends, so that it leaves another device's changes to other fields. Seasons go together. */
export function changesBetween(before: EntryFacts, after: EntryFacts): Partial<EntryFacts> {
  const changed = changedFields(before, after);
  const fields = changed.some((field) => RANGE_FIELDS.includes(field))
    ? [...changed, ...RANGE_FIELDS]
    : changed;
  return Object.fromEntries(fields.map((field) => [field, after[field]]));
}

/** Whether a change takes away a confirmation, or a request for one. Leaving the club, by this season, does not. */
export function dropsConfirmation(before: EntryFacts, after: EntryFacts, today: PlainDate): boolean {
  const changed = CONFIRMED_FIELDS.filter((field) => before[field] !== after[field]);
  if (changed.some((field) => field !== 'current' && field !== 'endSeason')) return true;
  const leaves = before.current && spanOf(after.endSeason ?? after.season).from <= halfOf(today);
  return changed.length > 0 && !leaves;
}

/** Null stands for an entry that is not there: before it is added, or after it is deleted. */
export function alertsModerators(
  before: EntryFacts | null,
  after: EntryFacts | null,
  verified: boolean,
): boolean {
  return Boolean(before?.federated) || (verified && Boolean(after?.federated));
}

/** Entries with the same key are the same to a paste, whatever their case, accents, notes and marks. */
export function sameEntryKey(entry: EntryFacts): string {
  const { kind, sport, season, endSeason, current, categoryCode, role, spellType, result } = entry;
  return [
    nameKey(entry.name),
    kind,
    sport,
    season,
    endSeason,
    current,
    categoryCode,
    role,
    spellType,
    result,
  ].join('|');
}
