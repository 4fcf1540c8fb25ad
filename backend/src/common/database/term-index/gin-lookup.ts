import type { TermCensus } from './term-census';
import { all, sidesOf, type TermQuery } from './term-query';

// Costs are in rows fetched and tested.
const READING_AN_ENTRY = 1 / 700;
const FINDING_A_TERM = 1;
/** For each row of the rarest part, GIN weighs every term that it was given. */
const WEIGHING_A_TERM = 1 / 600;

export const MOST_KEYS = 5;

/** A query in two: what the index is asked, and what is tested on each row that it gives. */
export interface GinLookup {
  /** At most `MOST_KEYS`, the rarest first. GIN asks each only about what those before it found. */
  keys: TermQuery[];
  rest: TermQuery;
  cost: number;
}

/** GIN reads the list of each term nearly whole, so it is asked only the parts that spare more than they cost. */
export function ginLookupOf(query: TermQuery, census: TermCensus): GinLookup {
  const [kept, dropped] = sidesOf(query);
  const parts = [
    ...census.inOrder(kept),
    ...census.inOrder(dropped.map((without) => ({ keep: all(), without }))),
  ];
  const costOfTerm =
    FINDING_A_TERM * census.samples.length + WEIGHING_A_TERM * census.rows * (parts[0]?.share ?? 1);
  const [indexed, rest]: [TermQuery[], TermQuery[]] = [[], []];
  let [fetched, cost] = [census.rows, 0];
  for (const { part, share, terms } of parts) {
    const partCost = terms.reduce(
      (sum, term) => sum + costOfTerm + READING_AN_ENTRY * census.rowsWith(term),
      0,
    );
    if (indexed.length > 0 && partCost > fetched * (1 - share)) rest.push(part);
    else {
      // As in the census, only the rarest counts in full.
      fetched *= indexed.length === 0 ? share : Math.sqrt(share);
      cost += partCost;
      indexed.push(part);
    }
  }
  // An exclusion cannot stand alone.
  const alone = Math.max(0, Math.min(MOST_KEYS, indexed.filter((part) => kept.includes(part)).length) - 1);
  return {
    keys: [...indexed.slice(0, alone), all(...indexed.slice(alone))],
    rest: all(...rest),
    cost: cost + fetched,
  };
}
