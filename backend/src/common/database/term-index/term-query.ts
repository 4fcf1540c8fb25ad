/** A term is lower-case ASCII letters and digits, which neither engine needs quoted. */
export type TermQuery =
  string | { all: TermQuery[] } | { any: TermQuery[] } | { keep: TermQuery; without: TermQuery };

/** The term of every row that can be found, and one that no row has. */
export const EVERY_ROW = 'e';
export const NO_ROW = '0';

export const all = (...queries: TermQuery[]): TermQuery => ({ all: queries });
export const any = (...queries: TermQuery[]): TermQuery => ({ any: queries });

export interface Operators {
  and: string;
  or: string;
  andNot: string;
}

export function writeQuery(query: TermQuery, operators: Operators): string {
  if (typeof query === 'string') return query;
  const write = (parts: TermQuery[], operator: string): string =>
    `(${parts.map((part) => writeQuery(part, operators)).join(` ${operator} `)})`;
  if ('any' in query) return query.any.length > 0 ? write(query.any, operators.or) : NO_ROW;
  const [kept, dropped] = sidesOf(query);
  const keep = kept.length > 0 ? write(kept, operators.and) : EVERY_ROW;
  return dropped.length > 0 ? `(${keep} ${operators.andNot} ${write(dropped, operators.or)})` : keep;
}

/** Exclusions go last, so that they are tested on few rows, and `EVERY_ROW` is read only if nothing else is asked. */
export function sidesOf(
  query: TermQuery,
  kept: TermQuery[] = [],
  dropped: TermQuery[] = [],
): [TermQuery[], TermQuery[]] {
  if (typeof query === 'string' || 'any' in query) kept.push(query);
  else if ('all' in query) for (const part of query.all) sidesOf(part, kept, dropped);
  else {
    dropped.push(query.without);
    sidesOf(query.keep, kept, dropped);
  }
  return [kept, dropped];
}
