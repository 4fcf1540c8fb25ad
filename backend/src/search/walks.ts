import sql, { raw, type Sql } from 'sql-template-tag';
import { MAX, NIL } from 'uuid';
import type { Candidate } from '../common/candidates';
import { opaque } from '../common/database/lists';
import { LAST_CHARACTER } from '../common/database/word-prefix';
import type { Criteria } from './criteria';
import type { Facet } from './facets';
import { keyOf } from './text-keys';

export interface Step extends Candidate {
  key: string;
}

/**
 * One range of one index, read in its own order. The filters choose it, never the planner: only that index gives
 * the order asked for, so the plan is the same on both engines, with statistics or without.
 */
export interface Walk {
  /** The same for every page of a search. */
  name: string;
  start: Step;
  /** Selects the steps that follow `after` and pass the sieve, with no LIMIT yet. */
  from(after: Step): Sql;
}

/** Best first: one value of an earlier facet tends to have fewer accounts. */
const NARROW_FACETS: Facet[] = ['category', 'region', 'position', 'role', 'confirmed', 'verified'];
const BROAD_FACETS: Facet[] = ['band', 'sport'];
/** Nearly everyone is between these ages. A range that covers few of those years is a good start. */
const COMMON_AGES = { min: 14, max: 40, fewYears: 8 };

export function chooseWalk(criteria: Criteria, thisYear: number): Walk {
  const { facets, texts, born } = criteria;
  const sieve = criteria.sieve();
  const [text] = texts.toSorted((a, b) => b.lead.length - a.lead.length);
  if (text) return byWord(keyOf(text.field, text.lead), sieve);

  const byFirstOf = (choices: Facet[]): Walk | undefined => {
    for (const facet of choices) {
      const value = facets[facet];
      if (value !== null && value !== 'player') return byKey(facet, value, value, sieve);
    }
    return undefined;
  };
  const byAge = (): Walk | undefined => {
    if (!born) return undefined;
    const [first, last] = [born[0].slice(0, 4), born[1].slice(0, 4)];
    const commonYears =
      Math.min(Number(last), thisYear - COMMON_AGES.min) -
      Math.max(Number(first), thisYear - COMMON_AGES.max);
    return commonYears <= COMMON_AGES.fewYears ? byKey('birthYear', first, last, sieve) : undefined;
  };
  return byFirstOf(NARROW_FACETS) ?? byAge() ?? byFirstOf(BROAD_FACETS) ?? newestFirst(sieve);
}

/** Alphabetical, so that a whole word comes before the longer ones that it starts. */
function byWord(start: string, sieve: Sql): Walk {
  return {
    name: `word ${start}`,
    start: { key: start, id: NIL },
    from: ({ key, id }) => sql`
      SELECT s.word AS key, s."userId" AS id FROM search_words s
      WHERE (s.word, s."userId") > (${key}, ${id}) AND s.word < ${start + LAST_CHARACTER}
        AND ${opaque(sql`${sieve} AND s.shared < ${start.length}`)}
      ORDER BY s.word, s."userId"`,
  };
}

/** Newest first within each value. A range even for one value, since "=" would let other indexes give the order. */
function byKey(name: string, lowest: string, highest: string, sieve: Sql): Walk {
  const column = raw(`s."${name}"`);
  return {
    name,
    start: { key: highest, id: MAX },
    from: ({ key, id }) => sql`
      SELECT ${column} AS key, s."userId" AS id FROM search_entries s
      WHERE (${column}, s."userId") < (${key}, ${id}) AND ${column} >= ${lowest} AND ${opaque(sieve)}
      ORDER BY ${column} DESC, s."userId" DESC`,
  };
}

function newestFirst(sieve: Sql): Walk {
  return {
    name: 'everyone',
    start: { key: '', id: MAX },
    from: ({ id }) => sql`
      SELECT '' AS key, s."userId" AS id FROM search_entries s
      WHERE s."userId" < ${id} AND ${opaque(sieve)} ORDER BY s."userId" DESC`,
  };
}
