import type { QueryRunner } from 'typeorm';
import { BYTE_ORDER } from '../common/database/word-prefix';
import { createTable, ForwardMigration } from './tables';

export class Accounts1800000000001 extends ForwardMigration {
  async up(runner: QueryRunner): Promise<void> {
    if (runner.dataSource.options.type === 'postgres') {
      await runner.query(`CREATE COLLATION IF NOT EXISTS "${BYTE_ORDER}" FROM "C"`);
    }
    await createTable(runner, 'tallies', {
      columns: { key: 'text', hits: 'integer', endsAt: 'bigint' },
      primaryKey: ['key'],
    });
    await createTable(runner, 'users', {
      columns: {
        id: 'uuid',
        email: 'text',
        passwordHash: 'text',
        createdAt: 'bigint',
        suspendedAt: 'bigint?',
        deletedAt: 'bigint?',
      },
      primaryKey: ['id'],
      indexes: {
        users_email: { on: ['email'], unique: true },
        users_deleted: { on: ['deletedAt'], where: '"deletedAt" IS NOT NULL' },
      },
    });
    await createTable(runner, 'sessions', {
      columns: {
        id: 'uuid',
        userId: 'uuid',
        tokenHash: 'text',
        previousTokenHash: 'text?',
        expiresAt: 'bigint',
      },
      primaryKey: ['id'],
      references: { userId: ['users', 'id'] },
      indexes: { sessions_user: { on: ['userId'] } },
    });
  }
}
