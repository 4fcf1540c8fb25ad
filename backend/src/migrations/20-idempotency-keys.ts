import type { QueryRunner } from 'typeorm';
import { ACCOUNT, createTable, ForwardMigration } from './tables';

export class IdempotencyKeys1800000000020 extends ForwardMigration {
  async up(runner: QueryRunner): Promise<void> {
    await createTable(runner, 'idempotency_keys', {
      columns: { userId: 'uuid', key: 'text', request: 'text', createdId: 'text?', endsAt: 'bigint' },
      primaryKey: ['userId', 'key'],
      references: { userId: ACCOUNT },
      indexes: { idempotency_keys_end: { on: ['endsAt'] } },
    });
  }
}
