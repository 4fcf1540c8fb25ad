import type { PlainDate } from '@cantera/domain/common/replies';
import sql, { raw, type Sql } from 'sql-template-tag';
import { MAX, NIL } from 'uuid';
import type { Candidate } from '../common/candidates';
import { opaque } from '../common/database/lists';
import { LAST_CHARACTER } from '../common/database/word-prefix';
import type { Criteria } from './criteria';
import { keyOf } from './text-keys';

export interface Step extends Candidate {
  key: string;
}

/**
 * One range of one index, read in its own order. The search chooses it, never the planner: only that index gives
 * the order asked for, so the plan is the same on both engines, with statistics or without.
 */
export interface Walk {
  /** The same for every page of a search. */
  name: string;
  /** A `markOf` each value, or start of a word, that it covers. */
  marks: string[];
  start: Step;
  /**
   * Selects the steps that follow `after` and pass `sieve`, with no LIMIT yet. The sieve is written first,
   * because SQLite otherwise compares every row with `after` again, which doubles the time.
   */
  from(after: Step, sieve: Sql): Sql;
}

const KEYED_FACETS = [
  'category',
  'region',
  'position',
  'role',
  'confirmed',
  'verified',
  'band',
  'sport',
  'branch',
] as const;
export const KEY_COLUMNS = [...KEYED_FACETS, 'birthYear'] as const;

export const markOf = (column: string, value: string | null): string => `${column} ${value}`;

/** Each of these walks meets every match. Those by word come first, since their order suits a search by name. */
export function walksOf({ facets, texts, born }: Criteria): Walk[] {
  const walks = [
    ...texts.flatMap(({ field, leads }) => leads.map((lead) => byWord(keyOf(field, lead)))),
    ...KEYED_FACETS.flatMap((facet) => (facets[facet] === null ? [] : byKey(facet, [facets[facet]]))),
    ...(born ? [byKey('birthYear', yearsOf(born))] : []),
  ];
  return walks.length > 0 ? walks : [newestFirst];
}

function yearsOf([from, to]: [PlainDate, PlainDate]): string[] {
  const [first, last] = [parseInt(from), parseInt(to)];
  return Array.from({ length: last - first + 1 }, (_, index) => String(first + index));
}

/** Alphabetical, so that a whole word comes before the longer ones that it starts. */
function byWord(start: string): Walk {
  return {
    name: `word ${start}`,
    marks: [markOf('word', start)],
    start: { key: start, id: NIL },
    from: ({ key, id }, sieve) => sql`
      SELECT s.word AS key, s."userId" AS id FROM search_words s
      WHERE ${opaque(sql`${sieve} AND s.shared < ${start.length}`)}
        AND (s.word, s."userId") > (${key}, ${id}) AND s.word < ${start + LAST_CHARACTER}
      ORDER BY s.word, s."userId"`,
  };
}

/** Newest first within each value. A range even for one value, since "=" would let other indexes give the order. */
function byKey(name: string, values: string[]): Walk {
  const [lowest, highest = ''] = [values[0], values.at(-1)];
  const column = raw(`s."${name}"`);
  return {
    name,
    marks: values.map((value) => markOf(name, value)),
    start: { key: highest, id: MAX },
    from: ({ key, id }, sieve) => sql`
      SELECT ${column} AS key, s."userId" AS id FROM search_entries s
      WHERE ${opaque(sieve)} AND (${column}, s."userId") < (${key}, ${id}) AND ${column} >= ${lowest}
      ORDER BY ${column} DESC, s."userId" DESC`,
  };
}

const newestFirst: Walk = {
  name: 'everyone',
  marks: [],
  start: { key: '', id: MAX },
  from: ({ id }, sieve) => sql`
    SELECT '' AS key, s."userId" AS id FROM search_entries s
    WHERE ${opaque(sieve)} AND s."userId" < ${id} ORDER BY s."userId" DESC`,
};
