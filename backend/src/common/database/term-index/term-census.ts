import { sidesOf, type TermQuery } from './term-query';

/** What a sample tells of a table: its size, and the share of its rows that have each common term. */
export interface Sample {
  rows: number;
  shares: Map<string, number>;
  /** A guess for any other term. */
  rareShare: number;
}

const sum = (numbers: number[]): number => numbers.reduce((total, number) => total + number, 0);

function termsOf(query: TermQuery): string[] {
  if (typeof query === 'string') return [query];
  return ('all' in query ? query.all : 'any' in query ? query.any : [query.keep, query.without]).flatMap(
    termsOf,
  );
}

export interface Weighed {
  part: TermQuery;
  share: number;
  terms: string[];
}

/** Guesses how much of some tables a query finds. A wrong guess costs only time. */
export class TermCensus {
  readonly rows: number;

  constructor(readonly samples: Sample[]) {
    this.rows = sum(samples.map(({ rows }) => rows));
  }

  /** Filters often go together, as a position does with its sport, so only the rarest counts in full. */
  shareOf(query: TermQuery): number {
    if (typeof query === 'string') return this.rowsWith(query) / Math.max(1, this.rows);
    if ('any' in query) return Math.min(1, sum(query.any.map((part) => this.shareOf(part))));
    const [kept, dropped] = sidesOf(query);
    const shares = [
      ...kept.map((part) => this.shareOf(part)),
      ...dropped.map((part) => 1 - this.shareOf(part)),
    ];
    return Math.sqrt(Math.min(1, ...shares) * shares.reduce((product, share) => product * share, 1));
  }

  rowsWith(term: string): number {
    let total = 0;
    for (const { rows, shares, rareShare } of this.samples) total += rows * (shares.get(term) ?? rareShare);
    return total;
  }

  /** Parts of a query in the best order to test them: the rarest first, and of those the simplest. */
  inOrder(parts: TermQuery[]): Weighed[] {
    const weightOf = ({ share, terms }: Weighed): number => share * Math.sqrt(terms.length);
    return parts
      .map((part) => ({ part, share: this.shareOf(part), terms: termsOf(part) }))
      .sort((a, b) => weightOf(a) - weightOf(b));
  }
}
