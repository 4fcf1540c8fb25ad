import { TableIndex, type QueryRunner } from 'typeorm';
import { BYTE_ORDER } from '../common/database/word-prefix';
import { ForwardMigration } from './tables';

const DIGEST = ['userId', 'traits', 'born', 'nameSketch', 'clubSketch'];
const KEYS = 'category region position role confirmed verified birthYear band sport branch'.split(' ');

/** Lets a search start from a branch, and a search for text from any key. */
export class SearchKeys1800000000013 extends ForwardMigration {
  async up(runner: QueryRunner): Promise<void> {
    for (const key of KEYS) await runner.query(`DROP INDEX IF EXISTS "search_${key}"`);
    // TypeORM's addColumn would copy the whole table on SQLite.
    const collation = runner.dataSource.options.type === 'postgres' ? `COLLATE "${BYTE_ORDER}"` : '';
    await runner.query(`ALTER TABLE search_entries ADD COLUMN "branch" text ${collation}`);
    await runner.query(`
      UPDATE search_entries SET branch = p.branch FROM profiles p
      WHERE p."userId" = search_entries."userId" AND p.branch IS NOT NULL`);
    for (const key of KEYS) {
      const index = { name: `search_${key}`, columnNames: [key, ...DIGEST], where: `"${key}" IS NOT NULL` };
      await runner.createIndex('search_entries', new TableIndex(index));
    }
  }
}
