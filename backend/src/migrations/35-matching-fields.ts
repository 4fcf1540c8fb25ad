import { millisecondsInDay, millisecondsInWeek } from 'date-fns/constants';
import type { QueryRunner } from 'typeorm';
import { ForwardMigration } from './tables';

const SESSION_LIFETIME = 90 * millisecondsInDay;
const FIRST_MONDAY = 4 * millisecondsInDay;

export class MatchingFields1800000000035 extends ForwardMigration {
  async up(runner: QueryRunner): Promise<void> {
    // TypeORM's addColumn would copy the whole table on SQLite.
    const add = (table: string, column: string): Promise<unknown> =>
      runner.query(`ALTER TABLE ${table} ADD COLUMN ${column}`);
    await add('profiles', '"secondPositionCode" text');
    const no = runner.dataSource.options.type === 'postgres' ? 'false' : '0';
    await add('profiles', `"relocates" boolean NOT NULL DEFAULT (${no})`);
    await add('profiles', '"activeWeek" integer NOT NULL DEFAULT (0)');
    await add('profiles', '"listedAt" bigint');
    await add('offers', '"place" text');
    await add('offers', '"publishedAt" bigint');

    const signedUp = '(SELECT "createdAt" FROM users WHERE id = profiles."userId")';
    const lastRefresh = `(SELECT MAX("expiresAt") - ${SESSION_LIFETIME} FROM sessions s WHERE s."userId" = profiles."userId")`;
    await runner.query(`
      UPDATE profiles SET "listedAt" = CASE WHEN region IS NOT NULL THEN ${signedUp} END,
        "activeWeek" = (COALESCE(${lastRefresh}, ${signedUp}) - ${FIRST_MONDAY}) / ${millisecondsInWeek}`);
    await runner.query(`UPDATE offers SET "publishedAt" = "createdAt" WHERE status <> 'draft'`);
  }
}
