import { summariseCareer } from '@cantera/domain/history/career';
import type { HistoryEntry } from '@cantera/domain/history/replies';
import { subDays } from 'date-fns/subDays';
import sql, { join, type Sql } from 'sql-template-tag';
import type { QueryRunner } from 'typeorm';
import { ForwardMigration } from './tables';

const ACCOUNTS_AT_A_TIME = 200;

/** Works out each summary again, now that it has titles, a last club and spells that have not begun. */
export class CareerSummaries1800000000051 extends ForwardMigration {
  async up(runner: QueryRunner): Promise<void> {
    const run = async <Row>({ strings, values }: Sql): Promise<Row[]> =>
      (await runner.sql(strings as unknown as TemplateStringsArray, ...values)) as Row[];
    const yesterday = subDays(Date.now(), 1).toISOString().slice(0, 10);

    const owners = await run<{ userId: string }>(sql`SELECT "userId" FROM profiles WHERE career IS NOT NULL`);
    for (let start = 0; start < owners.length; start += ACCOUNTS_AT_A_TIME) {
      const ids = owners.slice(start, start + ACCOUNTS_AT_A_TIME).map(({ userId }) => userId);
      const rows = await run<HistoryEntry & { userId: string }>(sql`
        SELECT * FROM history_entries WHERE "userId" IN (${join(ids)}) AND "deletedAt" IS NULL ORDER BY position`);
      for (const id of ids) {
        const entries = rows.flatMap((row) =>
          row.userId === id ? { ...row, name: row.confirmedBy ?? row.name } : [],
        );
        const career = summariseCareer(entries, yesterday);
        await run(
          sql`UPDATE profiles SET career = ${career && JSON.stringify(career)} WHERE "userId" = ${id}`,
        );
      }
    }
  }
}
