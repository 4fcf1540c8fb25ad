import { all, sidesOf, type TermQuery } from './term-query';

/** What PostgreSQL last sampled of a table: its size, and the share of its rows that have each common term. */
export interface Sample {
  rows: number;
  shares: Map<string, number>;
  /** A guess for any other term. */
  rareShare: number;
}

/** Fetching and testing a row takes as long as reading this many entries of a term's list. */
const ENTRIES_A_ROW = 150;
/** And finding a term in one table's index, this many. */
const ENTRIES_A_TERM = 500;

/** A query in two: what the index is asked, and what is tested on each row that it gives. */
export interface Lookup {
  indexed: TermQuery;
  rest: TermQuery;
  /** In rows fetched. */
  cost: number;
}

/** Guesses what a query finds and costs in some tables, taking terms as unrelated. A wrong guess costs only time. */
export class TermCensus {
  readonly rows: number;

  constructor(private readonly samples: Sample[]) {
    this.rows = samples.reduce((sum, { rows }) => sum + rows, 0);
  }

  shareOf(query: TermQuery): number {
    if (typeof query === 'string') return this.rowsWith(query) / Math.max(1, this.rows);
    if ('all' in query) return query.all.reduce((share, part) => share * this.shareOf(part), 1);
    if ('keep' in query) return this.shareOf(query.keep) * (1 - this.shareOf(query.without));
    return Math.min(
      1,
      query.any.reduce((share, part) => share + this.shareOf(part), 0),
    );
  }

  /** GIN reads the list of each term nearly whole, so it is asked only the parts that spare more than they cost. */
  lookupOf(query: TermQuery): Lookup {
    const [kept, dropped] = sidesOf(query);
    const weigh = (part: TermQuery): { part: TermQuery; share: number } => ({
      part,
      share: this.shareOf(part),
    });
    const parts = [
      ...kept.map(weigh).sort((a, b) => a.share - b.share),
      ...dropped.map((without) => weigh({ keep: all(), without })),
    ];
    const [indexed, rest]: [TermQuery[], TermQuery[]] = [[], []];
    let [fetched, cost] = [this.rows, 0];
    for (const { part, share } of parts) {
      const partCost = this.entriesOf(part) / ENTRIES_A_ROW;
      if (indexed.length > 0 && partCost > fetched * (1 - share)) rest.push(part);
      else {
        indexed.push(part);
        [fetched, cost] = [fetched * share, cost + partCost];
      }
    }
    return { indexed: all(...indexed), rest: all(...rest), cost: cost + fetched };
  }

  private rowsWith(term: string): number {
    return this.samples.reduce(
      (sum, { rows, shares, rareShare }) => sum + rows * (shares.get(term) ?? rareShare),
      0,
    );
  }

  private entriesOf(query: TermQuery): number {
    if (typeof query === 'string') return this.rowsWith(query) + ENTRIES_A_TERM * this.samples.length;
    const parts = 'all' in query ? query.all : 'any' in query ? query.any : [query.keep, query.without];
    return parts.reduce((sum, part) => sum + this.entriesOf(part), 0);
  }
}
