import sql, { empty, join, raw, type Sql } from 'sql-template-tag';
import { NIL } from 'uuid';
import { isOneOf, opaque } from '../lists';
import { ginLookupOf, MOST_KEYS, type GinLookup } from './gin-lookup';
import { TermCensus } from './term-census';
import { packRow, RANKS, TermIndex, type IndexRow, type Match, type Ranked } from './term-index';
import { NO_ROW, writeQuery, type TermQuery } from './term-query';

const OPERATORS = { and: '&', or: '|', andNot: '& !' };
const START: Ranked = { rank: -1, id: NIL, serial: 0 };
/** PostgreSQL keeps the shares of ten times this many terms. */
const STATISTICS = 300;
/** A plan should expect this many times the matches that it needs. A walk that falls short is all wasted. */
const MARGIN = { sorting: 1.5, walking: 6 };

const hasTerms = (terms: TermQuery): Sql => sql`e.terms @@ CAST(${writeQuery(terms, OPERATORS)} AS tsquery)`;

/** Filled up with a test that every row passes, so that one prepared statement serves any number of keys. */
const hasEach = (keys: TermQuery[]): Sql =>
  join(
    Array.from({ length: MOST_KEYS }, (_, at) => hasTerms(keys[at] ?? `!${NO_ROW}`)),
    ' AND ',
  );

/**
 * GIN finds matches in no order, and sorting many is slow. So the table has a partition for each stage of the order,
 * and a page sorts the matches of as few stages as should fill it. A broad search just walks the rows in order.
 */
export class PostgresTermIndex extends TermIndex {
  async rebuild(fill: () => Promise<void>): Promise<void> {
    await this.run(
      'DROP TABLE IF EXISTS search_entries',
      `CREATE TABLE search_entries (id uuid, digest bigint NOT NULL, rank integer, stage integer, ${this.numberColumns},
        terms tsvector NOT NULL, PRIMARY KEY (id, stage)) PARTITION BY LIST (stage)`,
      ...this.partitions.map(
        (name, stage) => `CREATE TABLE ${name} PARTITION OF search_entries FOR VALUES IN (${stage})`,
      ),
      `ALTER TABLE search_entries ALTER terms SET STATISTICS ${STATISTICS}`,
    );
    await fill();
    await this.indexNumbers();
    await this.run(
      `SET LOCAL maintenance_work_mem = '256MB'`,
      'ALTER TABLE search_entries ADD FOREIGN KEY (id) REFERENCES profiles ("userId") ON DELETE CASCADE',
      'CREATE INDEX search_ranks ON search_entries (rank, id)',
      // Every search reads all of the pending list.
      'CREATE INDEX search_terms ON search_entries USING gin (terms) WITH (gin_pending_list_limit = 64)',
      `ANALYZE ${this.partitions.join()}`,
    );
    await this.survey();
  }

  async survey(): Promise<void> {
    const tables = await this.db.all<{ rows: number; terms: string[] | null; shares: number[] | null }>(sql`
      SELECT GREATEST(c.reltuples, 0) AS rows, array_to_json(CAST(CAST(s.most_common_elems AS text) AS text[])) AS terms,
        array_to_json(s.most_common_elem_freqs) AS shares
      FROM pg_class c LEFT JOIN pg_stats s ON s.schemaname = current_schema() AND s.tablename = c.relname AND s.attname = 'terms'
      WHERE c.oid IN (SELECT inhrelid FROM pg_inherits WHERE inhparent = CAST('search_entries' AS regclass))
      ORDER BY c.relname`);
    this.census = new TermCensus(
      tables.map(({ rows, terms, shares }) => ({
        rows,
        shares: new Map(terms?.map((term, at) => [term, shares?.[at] ?? 0])),
        // The least of the shares follows them.
        rareShare: (shares?.[terms?.length ?? 0] ?? 0) / 4,
      })),
    );
  }

  protected async store(rows: IndexRow[], force: boolean): Promise<void> {
    const { db, shape } = this;
    const staged = rows.map((row) => ({ ...packRow(row), stage: this.stageOf(row.rank ?? RANKS) }));
    const stages = Object.fromEntries(staged.map(({ id, stage }) => [id, stage]));
    await db.send(sql`
      DELETE FROM search_entries WHERE ${isOneOf(db, 'id', Object.keys(stages))}
        AND stage <> CAST(CAST(${JSON.stringify(stages)} AS jsonb) ->> CAST(id AS text) AS integer)`);
    const numbers = shape.columns.map((_, at) => `CAST(numbers ->> ${at} AS double precision)`);
    const select = sql`SELECT id, rank, digest, stage, terms, ${raw(numbers.join())} FROM json_to_recordset(${JSON.stringify(staged)})
      AS sent(id uuid, rank integer, digest bigint, stage integer, terms tsvector, numbers jsonb)`;
    await db.send(sql`${this.upsert('id, stage', ['stage', 'terms'], select)}
      ${force ? empty : sql`WHERE search_entries.digest <> excluded.digest`}`);
  }

  rows(match: Match): Sql {
    return this.rowsIn(match, ginLookupOf(match.terms, this.census), 0, this.partitions.length);
  }

  /** Seeing the limit, the planner could choose to read the table from its start. */
  some(match: Match, select: Sql, limit: number): Sql {
    return sql`WITH found AS MATERIALIZED (SELECT ${select} FROM ${this.rows(match)} e) SELECT * FROM found LIMIT ${limit}`;
  }

  async ranked(match: Match, after: Ranked = START, limit: number): Promise<Ranked[]> {
    const found: Ranked[] = [];
    for (let first = this.stageOf(after.rank); first < this.partitions.length && found.length < limit;) {
      const wanted = limit - found.length;
      const end = this.endOfStagesFor(match, first, wanted);
      const census = this.censusOf(first, end);
      const lookup = ginLookupOf(match.terms, census);
      if (!match.few && lookup.cost * census.shareOf(match.terms) > MARGIN.walking * wanted) {
        // It gives up once it has cost as much as sorting would.
        const walked = await this.walk(match, first, after, Math.ceil(lookup.cost), wanted);
        if (walked.length === wanted) return [...found, ...walked];
      }
      found.push(...(await this.sorted(this.rowsIn(match, lookup, first, end), after, wanted)));
      first = end;
    }
    return found;
  }

  async compact(): Promise<void> {
    await this.run(`VACUUM ANALYZE ${this.partitions.join()}`);
    await this.survey();
  }

  protected async absorbWrites(): Promise<boolean> {
    await this.db.transaction(() =>
      this.run(
        // Or a rebuild could drop the indexes after they are listed.
        'LOCK TABLE search_entries IN ACCESS SHARE MODE',
        `SELECT gin_clean_pending_list(inhrelid) FROM pg_inherits WHERE inhparent = CAST('search_terms' AS regclass)`,
      ),
    );
    return false;
  }

  private get partitions(): string[] {
    return [0, ...this.shape.stageEnds].map((_, stage) => `search_entries_${stage}`);
  }

  private stageOf(rank: number): number {
    return this.shape.stageEnds.filter((end) => end <= rank).length;
  }

  private censusOf(first: number, end: number): TermCensus {
    return new TermCensus(this.census.samples.slice(first, end));
  }

  private endOfStagesFor({ terms, few }: Match, first: number, wanted: number): number {
    let [end, expected] = [first, 0];
    while (end < this.partitions.length && (few || expected < MARGIN.sorting * wanted)) {
      const census = this.censusOf(end, ++end);
      expected += census.rows * census.shareOf(terms);
    }
    return end;
  }

  private rowsIn({ checks }: Match, { keys, rest }: GinLookup, first: number, end: number): Sql {
    return sql`(SELECT * FROM search_entries e WHERE stage >= ${first} AND stage < ${end}
      AND ${hasEach(keys)} AND ${opaque(sql`${checks} AND ${hasTerms(rest)}`)})`;
  }

  private walk(match: Match, stage: number, after: Ranked, rows: number, limit: number): Promise<Ranked[]> {
    return this.db.all(sql`
      SELECT id, rank, 0 AS serial FROM (
        SELECT * FROM search_entries WHERE stage >= ${stage} AND (rank, id) > (${after.rank}, ${after.id})
        ORDER BY rank, id LIMIT ${rows}
      ) e WHERE ${match.checks} AND ${hasTerms(match.terms)} ORDER BY rank, id LIMIT ${limit}`);
  }

  /** Adding 0 keeps the planner off the index of ranks, along which a rare search would read every row. */
  private sorted(rows: Sql, after: Ranked, limit: number): Promise<Ranked[]> {
    return this.db.all(sql`SELECT id, rank, 0 AS serial FROM ${rows} e
      WHERE (rank + 0, id) > (${after.rank}, ${after.id}) ORDER BY rank + 0, id LIMIT ${limit}`);
  }
}
