import sql, { raw, type Sql } from 'sql-template-tag';
import { inTurns } from '../../in-turns';
import { isOneOf } from '../lists';
import { TermCensus } from './term-census';
import { packRow, TermIndex, type IndexRow, type Match, type Ranked } from './term-index';
import { EVERY_ROW, NO_ROW, sidesOf, writeQuery, type TermQuery } from './term-query';

const OPERATORS = { and: 'AND', or: 'OR', andNot: 'NOT' };
/** Room for 134 million accounts. */
const SERIAL_BITS = 27;
const SERIALS = 2 ** SERIAL_BITS;
const PAGES_MERGED_AT_ONCE = 250;
const SAMPLE = { rows: 1000, atOnce: 50, lastsUntilGrowth: 1.25 };
/** Their commit sets off merging in proportion. */
const KEYS_DROPPED_AT_ONCE = 50;
/** FTS5 skips whole pages, and reads through the one that it lands on. A tenth of its default was quickest. */
const PAGE_BYTES = 400;

const KEY = raw(`(e.rank * ${SERIALS} + e.serial)`);
const JOINED = raw(`search_terms t CROSS JOIN search_entries e
  ON e.serial = t.rowid & ${SERIALS - 1} AND e.rank = t.rowid >> ${SERIAL_BITS}`);

/**
 * FTS5 lists matches by rowid, so the rowid is the rank followed by a serial number, and a ranked page is one short
 * walk. Accounts get their row at sign-up, which makes the serials follow the ids.
 */
export class SqliteTermIndex extends TermIndex {
  async rebuild(fill: () => Promise<void>): Promise<void> {
    await this.run(
      'DROP TABLE IF EXISTS search_terms',
      'DROP TABLE IF EXISTS search_entries',
      'DROP TABLE IF EXISTS search_former_keys',
      'CREATE TABLE search_former_keys (key integer PRIMARY KEY)',
      `CREATE TABLE search_entries (serial integer PRIMARY KEY,
        id text NOT NULL UNIQUE REFERENCES profiles ("userId") ON DELETE CASCADE,
        rank integer, digest integer NOT NULL, ${this.numberColumns})`,
      `CREATE VIRTUAL TABLE search_terms
        USING fts5(terms, content = '', contentless_delete = 1, detail = none, tokenize = ascii)`,
      `INSERT INTO search_terms (search_terms, rank) VALUES ('pgsz', ${PAGE_BYTES})`,
      `INSERT INTO search_terms (search_terms, rank) VALUES ('usermerge', 2)`,
    );
    await fill();
    await this.indexNumbers();
    await this.run(`INSERT INTO search_terms (search_terms) VALUES ('optimize')`);
    await this.takeSample();
  }

  async survey(): Promise<void> {
    if ((await this.lastSerial()) > this.census.rows * SAMPLE.lastsUntilGrowth) await this.takeSample();
  }

  protected async store(rows: IndexRow[], force: boolean): Promise<void> {
    const { db, shape } = this;
    const stored = await db.all<{ id: string; digest: number; rank: number | null; key: number }>(sql`
      SELECT id, digest, rank, ${KEY} AS key FROM search_entries e WHERE ${isOneOf(
        db,
        'id',
        rows.map(({ id }) => id),
      )}`);
    const storedById = new Map(stored.map((row) => [row.id, row]));
    const changed = rows
      .map(packRow)
      .filter(({ id, digest }) => force || storedById.get(id)?.digest !== digest);
    if (changed.length === 0) return;

    // Each deletion slows FTS5's searches until the next compaction, so it waits for that. A former key joins no row.
    for (const { id, rank } of changed) {
      const former = storedById.get(id);
      if (former && former.rank !== null && former.rank !== rank)
        await db.run(sql`INSERT OR IGNORE INTO search_former_keys VALUES (${former.key})`);
    }
    const entries = JSON.stringify(
      changed.map(({ id, rank, digest, numbers }) => [id, rank, digest, ...numbers]),
    );
    const values = Array.from({ length: 3 + shape.columns.length }, (_, at) => `value ->> ${at}`);
    await db.run(
      this.upsert('id', [], sql`SELECT ${raw(values.join())} FROM json_each(${entries}) WHERE TRUE`),
    );
    // FTS5 writes a new segment whenever a rowid is lower than the one before.
    const terms = JSON.stringify(Object.fromEntries(changed.map((row) => [row.id, row.terms])));
    await db.run(sql`
      INSERT OR REPLACE INTO search_terms (rowid, terms)
      SELECT ${KEY}, row.value FROM json_each(${terms}) row CROSS JOIN search_entries e ON e.id = row.key
      WHERE e.rank IS NOT NULL ORDER BY 1`);
  }

  rows({ terms, checks }: Match): Sql {
    return sql`(SELECT e.* FROM ${JOINED} WHERE ${this.hasTerms(terms)} AND ${checks})`;
  }

  some(match: Match, select: Sql, limit: number): Sql {
    return sql`SELECT ${select} FROM ${this.rows(match)} e LIMIT CAST(${limit} AS integer)`;
  }

  ranked({ terms, checks }: Match, after: Ranked | undefined, limit: number): Promise<Ranked[]> {
    const afterKey = after ? after.rank * SERIALS + after.serial : -1;
    return this.db.all(sql`
      SELECT e.id, e.rank, e.serial FROM ${JOINED}
      WHERE ${this.hasTerms(terms)} AND t.rowid > CAST(${afterKey} AS integer) AND ${checks}
      ORDER BY t.rowid LIMIT CAST(${limit} AS integer)`);
  }

  async compact(): Promise<void> {
    await inTurns(() => this.dropFormerKeys());
    // A negative count starts a merge of every segment into one.
    if (await this.merge(-PAGES_MERGED_AT_ONCE)) await inTurns(() => this.merge(PAGES_MERGED_AT_ONCE));
    await this.takeSample();
  }

  /** Each write adds a segment, and a search looks every term up in each. */
  protected absorbWrites(): Promise<boolean> {
    return this.merge(PAGES_MERGED_AT_ONCE);
  }

  /**
   * FTS5 moves every part of an AND along at each step. A NOT keeps it from joining two ANDs into one,
   * so each further part is asked only about what the rarer ones found.
   */
  private hasTerms(terms: TermQuery): Sql {
    const [kept, dropped] = sidesOf(terms);
    const [rarest = EVERY_ROW, ...others] = this.census
      .inOrder(kept)
      .map(({ part }) => writeQuery(part, OPERATORS));
    const nested = others.reduce(
      (inner, part, at) => `(${at === 0 ? inner : `(${inner} NOT ${NO_ROW})`} AND ${part})`,
      rarest,
    );
    return sql`search_terms MATCH ${[nested, ...dropped.map((part) => writeQuery(part, OPERATORS))].join(' NOT ')}`;
  }

  private async lastSerial(): Promise<number> {
    return (
      (await this.db.one<{ last: number | null }>(sql`SELECT MAX(serial) AS last FROM search_entries`))
        ?.last ?? 0
    );
  }

  /** FTS5 cannot give a row's terms back, and counting each term's rows would read the whole index. */
  private async takeSample(): Promise<void> {
    const rows = await this.lastSerial();
    const size = Math.min(rows, SAMPLE.rows);
    const serials = Array.from({ length: size }, (_, at) => String(Math.ceil(((at + 1) * rows) / size)));
    const shares = new Map<string, number>();
    await inTurns(async () => {
      const some = await this.db.all<{ id: string }>(
        sql`SELECT id FROM search_entries WHERE ${isOneOf(this.db, 'serial', serials.splice(0, SAMPLE.atOnce))}`,
      );
      for (const { terms } of await this.rowsOf(some.map(({ id }) => id)))
        for (const term of terms) shares.set(term, (shares.get(term) ?? 0) + 1 / size);
      return serials.length > 0;
    });
    this.census = new TermCensus([{ rows, shares, rareShare: 1 / SAMPLE.rows / 4 }]);
  }

  /** Gives whether there may be more. A key that is in use again has had its terms replaced. */
  private dropFormerKeys(): Promise<boolean> {
    return this.db.transaction(async () => {
      const keys = await this.db.all<{ key: number }>(sql`
        DELETE FROM search_former_keys WHERE key IN (SELECT key FROM search_former_keys LIMIT ${KEYS_DROPPED_AT_ONCE}) RETURNING key`);
      for (const { key } of keys) {
        await this.db.run(sql`DELETE FROM search_terms WHERE rowid = ${key}
          AND NOT EXISTS (SELECT 1 FROM search_entries e WHERE e.serial = ${key % SERIALS} AND ${KEY} = ${key})`);
      }
      return keys.length === KEYS_DROPPED_AT_ONCE;
    });
  }

  /** Gives whether there may be more: FTS5 has finished when a step changes under 2 rows. */
  private merge(pages: number): Promise<boolean> {
    const changes = async (): Promise<number> =>
      (await this.db.one<{ total: number }>(sql`SELECT total_changes() AS total`))?.total ?? 0;
    return this.db.transaction(async () => {
      const before = await changes();
      await this.run(`INSERT INTO search_terms (search_terms, rank) VALUES ('merge', ${pages})`);
      return (await changes()) - before >= 2;
    });
  }
}
