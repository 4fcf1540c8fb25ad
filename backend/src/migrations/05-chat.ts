import type { QueryRunner } from 'typeorm';
import { ACCOUNT, createTable, ForwardMigration } from './tables';

export class Chat1800000000005 extends ForwardMigration {
  async up(runner: QueryRunner): Promise<void> {
    await createTable(runner, 'conversations', {
      columns: { id: 'uuid', firstId: 'uuid', secondId: 'uuid', offerId: 'uuid?', lastMessageAt: 'bigint' },
      primaryKey: ['id'],
      indexes: { conversations_pair: { on: ['firstId', 'secondId'], unique: true } },
    });
    await createTable(runner, 'notifications', {
      columns: {
        id: 'uuid',
        userId: 'uuid',
        actorId: 'uuid',
        type: 'text',
        targetId: 'uuid',
        detail: 'text?',
        read: 'boolean',
        createdAt: 'bigint',
      },
      primaryKey: ['id'],
      references: { userId: ACCOUNT, actorId: ACCOUNT },
      indexes: { notifications_user: { on: ['userId', 'id'] }, notifications_actor: { on: ['actorId'] } },
    });
  }
}
