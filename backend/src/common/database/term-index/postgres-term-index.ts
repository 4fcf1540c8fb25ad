import sql, { empty, raw, type Sql } from 'sql-template-tag';
import { NIL } from 'uuid';
import { opaque } from '../lists';
import { packRow, RANKS, TermIndex, type IndexRow, type Match, type Ranked } from './term-index';
import { all, writeQuery, type TermQuery } from './term-query';

const OPERATORS = { and: '&', or: '|', andNot: '& !' };
/** A search that matches `hits` of the next `rows` is broad enough to walk `ROWS_WALKED` for. */
const SNIFF = { rows: 48, hits: 2 };
const ROWS_WALKED = 1000;
const START: Ranked = { rank: -1, id: NIL, serial: 0 };

const hasTerms = (terms: TermQuery): Sql => sql`e.terms @@ CAST(${writeQuery(terms, OPERATORS)} AS tsquery)`;
const stageTerm = (stage: number): string => `${stage}stage`;

/**
 * GIN finds matches in no order, and sorting many is slow. So a ranked page goes stage by stage: it tries the next
 * few rows in order, which is enough for a broad search, and otherwise sorts the matches of that stage alone.
 */
export class PostgresTermIndex extends TermIndex {
  async rebuild(fill: () => Promise<void>): Promise<void> {
    await this.run(
      'DROP TABLE IF EXISTS search_entries',
      `CREATE TABLE search_entries (id uuid PRIMARY KEY, rank integer, digest bigint NOT NULL, ${this.numberColumns},
        terms tsvector NOT NULL)`,
    );
    await fill();
    await this.indexNumbers();
    await this.run(
      `SET LOCAL maintenance_work_mem = '256MB'`,
      'ALTER TABLE search_entries ADD FOREIGN KEY (id) REFERENCES profiles ("userId") ON DELETE CASCADE',
      'CREATE INDEX search_ranks ON search_entries (rank, id)',
      // Every search reads all of the pending list.
      'CREATE INDEX search_terms ON search_entries USING gin (terms) WITH (gin_pending_list_limit = 64)',
      'ANALYZE search_entries',
    );
  }

  async write(rows: IndexRow[], force: boolean): Promise<void> {
    const staged = rows.map((row) =>
      packRow(row.rank === null ? row : { ...row, terms: [...row.terms, stageTerm(this.stageOf(row.rank))] }),
    );
    const numbers = this.shape.columns.map((_, at) => `CAST(numbers ->> ${at} AS double precision)`);
    const select = sql`SELECT id, rank, digest, terms, ${raw(numbers.join())}
      FROM json_to_recordset(${JSON.stringify(staged)}) AS sent(id uuid, rank integer, digest bigint, terms tsvector, numbers jsonb)`;
    await this.db.run(
      sql`${this.upsert(['terms'], select)} ${force ? empty : sql`WHERE search_entries.digest <> excluded.digest`}`,
    );
  }

  rows({ terms, checks }: Match): Sql {
    return sql`(SELECT * FROM search_entries e WHERE ${hasTerms(terms)} AND ${opaque(checks)})`;
  }

  /** Seeing the limit, the planner could choose to read the table from its start. */
  some(match: Match, select: Sql, limit: number): Sql {
    return sql`WITH found AS MATERIALIZED (SELECT ${select} FROM ${this.rows(match)} e) SELECT * FROM found LIMIT ${limit}`;
  }

  async ranked(match: Match, after: Ranked = START, limit: number): Promise<Ranked[]> {
    if (match.few) return this.db.all(this.sorted(match, after, limit));
    const found: Ranked[] = [];
    const ends = [...this.shape.stageEnds, RANKS];
    for (let stage = this.stageOf(after.rank); stage < ends.length && found.length < limit; stage++) {
      const start = ends[stage - 1] ?? 0;
      const from = after.rank >= start ? after : { ...START, rank: start };
      found.push(...(await this.readStage(match, stage, from, ends[stage] ?? RANKS, limit - found.length)));
    }
    return found;
  }

  compact(): Promise<void> {
    return this.run('VACUUM search_entries');
  }

  private stageOf(rank: number): number {
    return this.shape.stageEnds.filter((end) => end <= rank).length;
  }

  private readStage(
    match: Match,
    stage: number,
    after: Ranked,
    end: number,
    limit: number,
  ): Promise<Ranked[]> {
    const isEnough = sql`(SELECT COUNT(*) FROM probe) = ${limit}`;
    const inStage = { ...match, terms: all(match.terms, stageTerm(stage)) };
    const amongNext = (rows: number): Sql => sql`(
        SELECT * FROM search_entries WHERE (rank, id) > (${after.rank}, ${after.id}) AND rank < ${end}
        ORDER BY rank, id LIMIT ${raw(String(rows))}
      ) e WHERE ${hasTerms(match.terms)} AND ${match.checks}`;
    return this.db.all(sql`
      WITH probe AS MATERIALIZED (
        SELECT id, rank, 0 AS serial FROM ${amongNext(ROWS_WALKED)}
          AND EXISTS (SELECT 1 FROM ${amongNext(SNIFF.rows)} OFFSET ${raw(String(SNIFF.hits - 1))})
        ORDER BY rank, id LIMIT ${limit})
      SELECT * FROM probe WHERE ${isEnough}
      UNION ALL SELECT * FROM (${this.sorted(inStage, after, limit)}) sorted WHERE NOT ${isEnough}
      ORDER BY rank, id`);
  }

  /** Adding 0 keeps the planner off the index of ranks, along which a rare search would read every row. */
  private sorted(match: Match, after: Ranked, limit: number): Sql {
    return sql`SELECT id, rank, 0 AS serial FROM ${this.rows(match)} e
      WHERE (rank + 0, id) > (${after.rank}, ${after.id}) ORDER BY rank + 0, id LIMIT ${limit}`;
  }
}
