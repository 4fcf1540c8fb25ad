import type { QueryRunner } from 'typeorm';
import { ACCOUNT, createTable, ForwardMigration } from './tables';

export class History1800000000008 extends ForwardMigration {
  async up(runner: QueryRunner): Promise<void> {
    await createTable(runner, 'history_entries', {
      columns: {
        id: 'uuid',
        userId: 'uuid',
        kind: 'text',
        name: 'text',
        season: 'text',
        endSeason: 'text?',
        current: 'boolean',
        categoryCode: 'text?',
        federated: 'boolean',
        sport: 'text',
        note: 'text?',
        spellType: 'text?',
        role: 'text?',
        clubId: 'uuid?',
        result: 'text?',
        spellId: 'uuid?',
        confirmation: 'text',
        confirmedBy: 'text?',
        askedAt: 'bigint?',
        position: 'integer',
        version: 'integer',
        factsVersion: 'integer',
        savedAt: 'bigint',
        deletedAt: 'bigint?',
      },
      primaryKey: ['id'],
      references: { userId: ACCOUNT, clubId: [...ACCOUNT, 'SET NULL'] },
      indexes: {
        history_owner: { on: ['userId', 'position'] },
        history_club: { on: ['clubId', 'confirmation', 'askedAt', 'id'], where: '"clubId" IS NOT NULL' },
        history_members: {
          on: ['clubId', 'current', 'userId'],
          where: `confirmation = 'confirmed' AND kind = 'club' AND "deletedAt" IS NULL`,
        },
      },
    });
    await createTable(runner, 'history_versions', {
      columns: { entryId: 'uuid', version: 'integer', facts: 'text', savedAt: 'bigint' },
      primaryKey: ['entryId', 'version'],
      references: { entryId: ['history_entries', 'id'] },
    });
    await createTable(runner, 'history_words', {
      columns: { userId: 'uuid', entryId: 'uuid', word: 'word', federated: 'boolean', confirmed: 'boolean' },
      primaryKey: ['userId', 'entryId', 'word'],
      references: { userId: ACCOUNT },
    });
    await createTable(runner, 'history_alerts', {
      columns: {
        id: 'uuid',
        userId: 'uuid',
        version: 'integer',
        openedAt: 'bigint',
        closedAt: 'bigint?',
        closedBy: 'uuid?',
        changes: 'text',
      },
      primaryKey: ['id'],
      references: { userId: ACCOUNT, closedBy: [...ACCOUNT, 'SET NULL'] },
      indexes: {
        history_alerts_user: { on: ['userId'] },
        history_alerts_one_open: { on: ['userId'], unique: true, where: '"closedAt" IS NULL' },
        history_alerts_queue: { on: ['id', 'userId'], where: '"closedAt" IS NULL' },
        history_alerts_closer: { on: ['closedBy'] },
      },
    });
    await createTable(runner, 'stats', {
      columns: {
        userId: 'uuid',
        sport: 'text',
        season: 'text',
        metricCode: 'text',
        id: 'uuid',
        value: 'double precision',
      },
      primaryKey: ['userId', 'sport', 'season', 'metricCode'],
      references: { userId: ACCOUNT },
    });
  }
}
