import type { QueryRunner } from 'typeorm';
import { afterChangeOf, afterDeleteOf, afterRows } from '../common/database/triggers';
import { createTable, ForwardMigration } from './tables';

/** A tie joins an `account` to the profile or post that is its `owner`. */
const FOLLOWS = {
  table: 'follows',
  account: 'followerId',
  owner: 'followeeId',
  owners: 'profiles',
  key: 'userId',
};
const LIKES = { table: 'likes', account: 'userId', owner: 'postId', owners: 'posts', key: 'id' };
const COMMENTS = { ...LIKES, table: 'comments', account: 'authorId' };
type Tie = typeof FOLLOWS;

/** Which of an owner's counts a tie belongs in, given the profile behind it. Null for none. */
type Shelf = (profile: string) => string;

const ALL: Shelf = () => `''`;
const ALL_SHOWN: Shelf = (p) => `CASE WHEN ${p}.hidden = FALSE THEN '' END`;
/** Whoever was born before 2007 was an adult before these counts existed. A missing date sorts last. */
const BY_BIRTH: Shelf = (p) =>
  `CASE WHEN ${p}."accountType" = 'player' AND COALESCE(${p}."birthDate", '9') >= '2007' THEN COALESCE(${p}."birthDate", '9') END`;

/** Adds or takes away the ties `t` among `rows`. Owners are taken in order, so that two writers never wait for each other. */
function count({ table, owner, owners, key }: Tie, rows: string, born: string, sign: '' | '-'): string[] {
  const counted = `FROM ${rows} AND ${born} IS NOT NULL AND (SELECT 1 FROM ${owners} o WHERE o."${key}" = t."${owner}") = 1`;
  const adding = `INSERT INTO tie_counts ("ownerId", kind, born, total)
    SELECT t."${owner}", '${table}', ${born}, ${sign}COUNT(*) ${counted} GROUP BY 1, 3 ORDER BY 1, 3
    ON CONFLICT ("ownerId", kind, born) DO UPDATE SET total = tie_counts.total + excluded.total`;
  const tidying = `DELETE FROM tie_counts
    WHERE total = 0 AND ("ownerId", kind, born) IN (SELECT t."${owner}", '${table}', ${born} ${counted})`;
  return sign ? [adding, tidying] : [adding];
}

async function keepCounted(runner: QueryRunner, tie: Tie, shelves: Shelf[]): Promise<void> {
  const { table, account, owner, owners, key } = tie;
  const counting = (changed: string, sign: '' | '-'): string[] =>
    shelves.flatMap((shelf) =>
      count(
        tie,
        `${changed} t WHERE TRUE`,
        `(SELECT ${shelf('p')} FROM profiles p WHERE p."userId" = t."${account}")`,
        sign,
      ),
    );
  for (const statement of counting(table, '')) await runner.query(statement);
  for (const event of ['INSERT', 'DELETE'] as const) {
    await afterRows(runner, `count_${table}_${event.toLowerCase()}`, {
      table,
      event,
      columns: [account, owner],
      statements: (changed) => counting(changed, event === 'INSERT' ? '' : '-'),
      holding: (changed) =>
        `SELECT 1 FROM profiles WHERE "userId" = ANY (ARRAY(SELECT "${account}" FROM ${changed}))`,
      onlyIf: (row) => `EXISTS (SELECT 1 FROM ${owners} WHERE "${key}" = ${row}."${owner}")`,
    });
  }
}

/** Moves an account's ties from the counts of its old profile to those of its new one. */
function reshelve(tie: Tie, shelf: Shelf): string[] {
  const rows = `${tie.table} t WHERE t."${tie.account}" = OLD."userId"`;
  return [...count(tie, rows, shelf('OLD'), '-'), ...count(tie, rows, shelf('NEW'), '')];
}

export class TieCounts1800000000052 extends ForwardMigration {
  async up(runner: QueryRunner): Promise<void> {
    await createTable(runner, 'tie_counts', {
      columns: { ownerId: 'uuid', kind: 'word', born: 'word', total: 'integer' },
      primaryKey: ['ownerId', 'kind', 'born'],
    });
    await runner.query('DROP INDEX comments_author');
    await runner.query('CREATE INDEX comments_author ON comments ("authorId", "postId")');

    await keepCounted(runner, FOLLOWS, [ALL, BY_BIRTH]);
    await keepCounted(runner, LIKES, [ALL, BY_BIRTH]);
    await keepCounted(runner, COMMENTS, [ALL_SHOWN]);
    await afterChangeOf(runner, 'count_birth_date', {
      table: 'profiles',
      column: 'birthDate',
      statements: [...reshelve(FOLLOWS, BY_BIRTH), ...reshelve(LIKES, BY_BIRTH)],
    });
    await afterChangeOf(runner, 'count_hiding', {
      table: 'profiles',
      column: 'hidden',
      statements: reshelve(COMMENTS, ALL_SHOWN),
    });
    await afterDeleteOf(runner, 'count_post_delete', 'posts', [
      'DELETE FROM tie_counts WHERE "ownerId" = OLD.id',
    ]);
  }
}
