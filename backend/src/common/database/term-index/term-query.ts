/** A term is lower-case ASCII letters and digits, which neither engine needs quoted. */
export type TermQuery =
  string | { all: TermQuery[] } | { any: TermQuery[] } | { keep: TermQuery; without: TermQuery };

/** The term of every row that can be found, and one that no row has. */
export const EVERY_ROW = 'e';
const NO_ROW = '0';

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
  if ('keep' in query) return write([query.keep, query.without], operators.andNot);
  if ('any' in query) return query.any.length > 0 ? write(query.any, operators.or) : NO_ROW;
  const parts = flattened(query);
  return parts.length > 0 ? write(parts, operators.and) : EVERY_ROW;
}

const flattened = (query: TermQuery): TermQuery[] =>
  typeof query === 'object' && 'all' in query ? query.all.flatMap(flattened) : [query];
