import type { Bound } from '@cantera/domain/search/conditions';
import { millisecondsInDay as DAY } from 'date-fns/constants';
import sql, { raw } from 'sql-template-tag';
import type { Match } from '../common/database/term-index/term-index';
import { any } from '../common/database/term-index/term-query';
import { spanTerm } from './terms';

const days = (...counts: number[]): number[] => counts.map((count) => count * DAY);

/**
 * The fields that are searched by range. Each has a column, and a term for the span of each size that holds its
 * value. A size divides the next.
 */
const SPANS = {
  birthDate: days(256, 1024, 8192),
  heightCm: [4, 16, 64],
  listedAt: days(1, 4, 32, 256),
  signedUpAt: days(1, 4, 32, 256),
};

export type RangeField = keyof typeof SPANS;
export const RANGE_FIELDS = Object.keys(SPANS) as RangeField[];
export const isRangeField = (field: string): field is RangeField => field in SPANS;

/** A plain date counts in milliseconds. The half second puts a 29 February that never was before 1 March. */
export function numberOf(value: Bound): number {
  if (typeof value === 'number') return value;
  const parsed = Date.parse(value);
  return value.endsWith('02-29') && new Date(parsed).getUTCDate() === 1 ? parsed - 500 : parsed;
}

export const spanTermsOf = (field: RangeField, value: number): string[] =>
  SPANS[field].map((size) => spanTerm(field, size, Math.floor(value / size)));

/** An end for a range that is open after `now`, chosen to need few terms. */
export function reachingPast(field: RangeField, now: number): number {
  const largest = Math.max(...SPANS[field]);
  return (Math.floor((now + DAY) / largest) + 1) * largest - 1;
}

/** The fewest spans that cover the range narrow the search, and the column trims their ends. */
export function within(field: RangeField, min: number, max: number): Match {
  const sizes = SPANS[field];
  const smallest = Math.min(...sizes);
  const end = (Math.floor(max / smallest) + 1) * smallest;
  const terms: string[] = [];
  for (let start = Math.floor(min / smallest) * smallest; start < end;) {
    const size = sizes.findLast((size) => start % size === 0 && start + size <= end) ?? smallest;
    terms.push(spanTerm(field, size, start / size));
    start += size;
  }
  return { terms: any(...terms), checks: sql`e.${raw(`"${field}"`)} BETWEEN ${min} AND ${max}` };
}
