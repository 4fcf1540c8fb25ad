import type { QueryRunner } from 'typeorm';
import { NIL } from 'uuid';
import { afterChangeOf, afterRows, dropTrigger } from '../common/database/triggers';
import { ACCOUNT, createTable, ForwardMigration } from './tables';

/** A tie joins an `account` to its `owner`. Its own `mark` column says which of the owner's counts it is in. */
const FOLLOWS = {
  table: 'follows',
  account: 'followerId',
  owner: 'followeeId',
  ownerRow: 'profiles o WHERE o."userId"',
  mark: 'born',
  shelves: [`''`, 't.born'],
};
const POST = { owner: 'postId', ownerRow: 'posts o WHERE o.id' };
const LIKES = { ...FOLLOWS, ...POST, table: 'likes', account: 'userId' };
const COMMENTS = {
  ...POST,
  table: 'comments',
  account: 'authorId',
  mark: 'shelved',
  shelves: [`CASE WHEN t.shelved = 0 THEN '' END`],
};
type Tie = typeof FOLLOWS;

const bornOf = (p: string): string =>
  `CASE WHEN ${p}."accountType" = 'player' AND COALESCE(${p}."birthDate", '9') >= '2007' THEN COALESCE(${p}."birthDate", '9') END`;

/** Owners are taken in order, and an owner's total before its counts by date, so that no two writers wait for each other. */
function recount({ table, owner, ownerRow }: Tie, rows: string, shelves: string[], each: 1 | -1): string[] {
  return shelves.flatMap((shelf) => {
    const key = `t."${owner}", '${table}', ${shelf}`;
    const ties = `FROM ${rows} t WHERE ${shelf} IS NOT NULL AND (SELECT 1 FROM ${ownerRow} = t."${owner}") = 1`;
    const adding = `INSERT INTO tie_counts ("ownerId", kind, born, total) SELECT ${key}, SUM(${each}) ${ties}
      GROUP BY 1, 3 ORDER BY 1, 3 ON CONFLICT ("ownerId", kind, born) DO UPDATE SET total = tie_counts.total + excluded.total`;
    const tidying = `DELETE FROM tie_counts WHERE ("ownerId", kind, born) IN (SELECT ${key} ${ties}) AND total = 0`;
    return each < 0 ? [adding, tidying] : [adding];
  });
}

/** Gives the ties among `rows` the date of their account as it is now. */
function dating({ table, account, owner }: Tie, rows: string): string {
  const born = (tie: string): string =>
    `(SELECT ${bornOf('p')} FROM profiles p WHERE p."userId" = ${tie}."${account}")`;
  return `UPDATE ${table} SET born = ${born(table)} WHERE ("${account}", "${owner}") IN (
    SELECT t."${account}", t."${owner}" FROM ${rows} t WHERE t.born IS DISTINCT FROM ${born('t')})`;
}

async function countByMark(runner: QueryRunner, tie: Tie): Promise<void> {
  const { table, account, owner, ownerRow, mark, shelves } = tie;
  const isDated = mark === 'born';
  const onRows = {
    table,
    columns: [account, owner, mark],
    onlyIf: (row: string) => `EXISTS (SELECT 1 FROM ${ownerRow} = ${row}."${owner}")`,
  };
  await afterRows(runner, `count_${table}_insert`, {
    ...onRows,
    event: 'INSERT',
    statements: (rows) => [...recount(tie, rows, shelves, 1), ...(isDated ? [dating(tie, rows)] : [])],
    ...(isDated && {
      holding: (rows) =>
        `SELECT 1 FROM profiles WHERE "userId" = ANY (ARRAY(SELECT "${account}" FROM ${rows}))`,
    }),
  });
  await afterRows(runner, `count_${table}_delete`, {
    ...onRows,
    event: 'DELETE',
    statements: (rows) => recount(tie, rows, shelves, -1),
  });
  const moving = (row: string, each: 1 | -1): string[] =>
    recount(
      tie,
      `(SELECT ${row}."${owner}" AS "${owner}", ${row}.${mark} AS ${mark})`,
      shelves.slice(-1),
      each,
    );
  await afterChangeOf(runner, `count_${table}_move`, {
    table,
    column: mark,
    statements: [...moving('OLD', -1), ...moving('NEW', 1)],
  });
}

/** Each tie now says where it is counted, so that hiding an account, or a new birth date, can move a few at a time. */
export class CountsInBatches1800000000060 extends ForwardMigration {
  async up(runner: QueryRunner): Promise<void> {
    const ofAccount = { primaryKey: ['accountId'], references: { accountId: ACCOUNT } };
    await createTable(runner, 'unsettled_accounts', { columns: { accountId: 'uuid' }, ...ofAccount });
    await createTable(runner, 'redated_accounts', {
      columns: { accountId: 'uuid', kind: 'text', afterId: 'uuid' },
      ...ofAccount,
    });
    for (const name of ['count_hiding', 'count_birth_date']) await dropTrigger(runner, name);
    for (const { table } of [FOLLOWS, LIKES, COMMENTS])
      for (const event of ['insert', 'delete']) await dropTrigger(runner, `count_${table}_${event}`);

    // The marks are set to match the counts as they stand.
    for (const tie of [FOLLOWS, LIKES]) {
      await runner.query(`ALTER TABLE ${tie.table} ADD COLUMN "born" text`);
      await runner.query(dating(tie, tie.table));
    }
    await runner.query('ALTER TABLE comments ADD COLUMN "shelved" integer NOT NULL DEFAULT (0)');
    await runner.query(
      'UPDATE comments SET shelved = 1 WHERE "authorId" IN (SELECT "userId" FROM profiles WHERE hidden = TRUE)',
    );
    await runner.query('DROP INDEX comments_author');
    await runner.query('CREATE INDEX comments_author ON comments ("authorId", "shelved", "postId")');
    await runner.query('DROP INDEX likes_user');
    await runner.query('CREATE INDEX likes_user ON likes ("userId", "postId")');

    for (const tie of [FOLLOWS, LIKES, COMMENTS]) await countByMark(runner, tie);
    await afterChangeOf(runner, 'note_birth_date', {
      table: 'profiles',
      column: 'birthDate',
      statements: [
        `INSERT INTO redated_accounts ("accountId", kind, "afterId") SELECT NEW."userId", 'follows', '${NIL}'
          WHERE ${bornOf('OLD')} IS DISTINCT FROM ${bornOf('NEW')}
            AND (EXISTS (SELECT 1 FROM follows WHERE "followerId" = NEW."userId") OR EXISTS (SELECT 1 FROM likes WHERE "userId" = NEW."userId"))
          ON CONFLICT ("accountId") DO UPDATE SET kind = excluded.kind, "afterId" = excluded."afterId"`,
      ],
    });
  }
}
