import type { QueryRunner } from 'typeorm';
import { ACCOUNT, createTable, ForwardMigration } from './tables';

/** A season can have a line for each spell, so the season is no longer part of the key. */
export class StatsOfSpells1800000000050 extends ForwardMigration {
  async up(runner: QueryRunner): Promise<void> {
    await createTable(runner, 'stat_values', {
      columns: {
        userId: 'uuid',
        id: 'uuid',
        sport: 'text',
        season: 'text?',
        spellId: 'uuid?',
        metricCode: 'text',
        value: 'double precision',
      },
      primaryKey: ['userId', 'id'],
      references: { userId: ACCOUNT, spellId: ['history_entries', 'id'] },
      indexes: { stat_values_spell: { on: ['spellId'], where: '"spellId" IS NOT NULL' } },
    });
    const kept = '"userId", id, sport, season, "metricCode", value';
    await runner.query(`INSERT INTO stat_values (${kept}) SELECT ${kept} FROM stats`);
    await runner.query('DROP TABLE stats');
  }
}
