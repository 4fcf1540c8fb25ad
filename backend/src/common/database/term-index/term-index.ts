import { crc32 } from 'node:zlib';
import sql, { raw, type Sql } from 'sql-template-tag';
import type { Database } from '../database';
import { TermCensus } from './term-census';
import type { TermQuery } from './term-query';

export interface IndexRow {
  id: string;
  /** From 0, the best, to `RANKS`. Null for an account that no search finds. */
  rank: number | null;
  terms: string[];
  /** One for each of the index's columns. */
  numbers: (number | null)[];
}

/** Works out the rows that some accounts should have. */
export type RowsOf = (ids: string[]) => Promise<IndexRow[]>;

export const RANKS = 2 ** 15;

/** The rows that have the terms and pass `checks`, a test of the columns of a row aliased `e`. */
export interface Match {
  terms: TermQuery;
  checks: Sql;
  /** Known to be a handful. */
  few?: boolean;
}

/** A place in the order of rank and then id. `serial` is the row's number, where the engine keeps one. */
export interface Ranked {
  id: string;
  rank: number;
  serial: number;
}

export interface IndexShape {
  columns: string[];
  /** Those of them that are looked up by value, and mostly null. */
  indexed: string[];
  /** Ranks that cut the order into stages. The first should be the smallest, since it serves the broadest searches. */
  stageEnds: number[];
}

/**
 * An inverted index of accounts, on the engine's own: `search_entries` has a row an account, with some numbers.
 * Its tables are derived data, which `rebuild` makes, and no migration.
 */
export abstract class TermIndex {
  census = new TermCensus([]);
  private hasLooseWrites = true;

  constructor(
    protected readonly db: Database,
    protected readonly shape: IndexShape,
    protected readonly rowsOf: RowsOf,
  ) {}

  /** Replaces the tables with empty ones, lets `fill` write every row in the order of their ids, and indexes them. */
  abstract rebuild(fill: () => Promise<void>): Promise<void>;

  /** Adds or replaces rows. Unless forced, it leaves alone those that are as stored. */
  write(rows: IndexRow[], force: boolean): Promise<void> {
    this.db.afterCommit(() => (this.hasLooseWrites = true));
    return this.store(rows, force);
  }

  /** Both engines keep the latest writes apart, where searches read them slowly. This files a moment's worth. */
  async tidy(): Promise<void> {
    if (!this.hasLooseWrites) return;
    this.hasLooseWrites = false;
    if (await this.absorbWrites()) this.hasLooseWrites = true;
  }

  /** Brings the census up to date. */
  abstract survey(): Promise<void>;

  /** A subquery of the rows that match, in no order, with their id as `id`. */
  abstract rows(match: Match): Sql;

  abstract ranked(match: Match, after: Ranked | undefined, limit: number): Promise<Ranked[]>;

  /** Drops what is left of old rows, a little at a time. Call it outside any transaction. */
  abstract compact(): Promise<void>;

  /** A SELECT of any `limit` of the rows that match, aliased `e`. */
  abstract some(match: Match, select: Sql, limit: number): Sql;

  protected abstract store(rows: IndexRow[], force: boolean): Promise<void>;

  /** Gives whether there may be more. */
  protected abstract absorbWrites(): Promise<boolean>;

  protected async run(...statements: string[]): Promise<void> {
    for (const statement of statements) await this.db.run(raw(statement));
  }

  protected get numberColumns(): string {
    return this.shape.columns.map((column) => `"${column}" double precision`).join(', ');
  }

  protected indexNumbers(): Promise<void> {
    return this.run(
      ...this.shape.indexed.map(
        (column) =>
          `CREATE INDEX "search_${column}" ON search_entries ("${column}") WHERE "${column}" IS NOT NULL`,
      ),
    );
  }

  /** Stores what `select` gives: id, rank, digest, `others` and the numbers. */
  protected upsert(key: string, others: string[], select: Sql): Sql {
    const columns = ['rank', 'digest', ...others, ...this.shape.columns].map((column) => `"${column}"`);
    const changes = columns.map((column) => `${column} = excluded.${column}`);
    return sql`INSERT INTO search_entries (id, ${raw(columns.join())}) ${select}
      ON CONFLICT (${raw(key)}) DO UPDATE SET ${raw(changes.join())}`;
  }
}

/** A row as it is sent to the database. The digest tells whether it has changed. */
export function packRow({ id, rank, terms, numbers }: IndexRow): {
  id: string;
  rank: number | null;
  digest: number;
  terms: string;
  numbers: (number | null)[];
} {
  const text = terms.join(' ');
  return { id, rank, digest: crc32(text, crc32(JSON.stringify([rank, numbers]))), terms: text, numbers };
}
