import type { QueryRunner } from 'typeorm';
import { ACCOUNT, createTable, ForwardMigration } from './tables';

export class StaleMembers1800000000061 extends ForwardMigration {
  up(runner: QueryRunner): Promise<void> {
    return createTable(runner, 'stale_members', {
      columns: { clubId: 'uuid', userId: 'uuid' },
      primaryKey: ['clubId', 'userId'],
      references: { clubId: ACCOUNT, userId: ACCOUNT },
    });
  }
}
