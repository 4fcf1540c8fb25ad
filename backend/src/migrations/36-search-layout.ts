import type { QueryRunner } from 'typeorm';
import { createTable, ForwardMigration } from './tables';

/** The search index makes its own tables, at the first start that finds another layout recorded here. */
export class SearchLayout1800000000036 extends ForwardMigration {
  async up(runner: QueryRunner): Promise<void> {
    for (const table of ['search_words', 'search_entries', 'history_words'])
      await runner.query(`DROP TABLE ${table}`);
    await createTable(runner, 'search_layout', {
      columns: { id: 'integer', layout: 'text' },
      primaryKey: ['id'],
    });
  }
}
