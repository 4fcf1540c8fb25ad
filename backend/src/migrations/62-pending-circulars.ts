import type { QueryRunner } from 'typeorm';
import { ACCOUNT, createTable, ForwardMigration } from './tables';

export class PendingCirculars1800000000062 extends ForwardMigration {
  up(runner: QueryRunner): Promise<void> {
    return createTable(runner, 'pending_circulars', {
      columns: { id: 'uuid', senderId: 'uuid', conversationIds: 'text', body: 'text' },
      primaryKey: ['id'],
      references: { senderId: ACCOUNT },
    });
  }
}
