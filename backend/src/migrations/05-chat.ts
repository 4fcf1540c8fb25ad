import type { QueryRunner } from 'typeorm';
import { ACCOUNT, createTable, ForwardMigration } from './tables';

export class Chat1800000000005 extends ForwardMigration {
  async up(runner: QueryRunner): Promise<void> {
    await createTable(runner, 'conversations', {
      columns: {
        id: 'uuid',
        firstId: 'uuid',
        secondId: 'uuid',
        offerId: 'uuid?',
        lastMessageAt: 'bigint',
        lastSequence: 'integer',
        firstUnread: 'integer',
        secondUnread: 'integer',
      },
      primaryKey: ['id'],
      indexes: {
        conversations_pair: { on: ['firstId', 'secondId'], unique: true },
        conversations_first: { on: ['firstId', 'lastMessageAt', 'id'] },
        conversations_second: { on: ['secondId', 'lastMessageAt', 'id'] },
        conversations_first_unread: { on: ['firstId'], where: '"firstUnread" > 0' },
        conversations_second_unread: { on: ['secondId'], where: '"secondUnread" > 0' },
      },
    });
    await createTable(runner, 'messages', {
      columns: {
        id: 'uuid',
        conversationId: 'uuid',
        senderId: 'uuid',
        sequence: 'integer',
        clientId: 'text',
        createdAt: 'bigint',
        editedAt: 'bigint?',
        readAt: 'bigint?',
        body: 'text',
      },
      primaryKey: ['id'],
      references: { conversationId: ['conversations', 'id'], senderId: ACCOUNT },
      indexes: {
        messages_thread: { on: ['conversationId', 'sequence'], unique: true },
        messages_sender: { on: ['senderId', 'conversationId', 'clientId'], unique: true },
        messages_unread: { on: ['conversationId', 'senderId', 'sequence'], where: '"readAt" IS NULL' },
      },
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
      indexes: {
        notifications_user: { on: ['userId', 'id'] },
        notifications_actor: { on: ['actorId'] },
        notifications_unread: { on: ['userId', 'id'], where: 'read = FALSE' },
        notifications_conversation: { on: ['userId', 'targetId'], unique: true, where: "type = 'message'" },
      },
    });
    if (runner.dataSource.options.type === 'postgres') {
      // Socket.IO's adapter passes events that are too large for NOTIFY through this table, and empties it.
      await runner.query(
        'CREATE UNLOGGED TABLE socket_io_attachments (id bigserial PRIMARY KEY, created_at timestamptz DEFAULT now(), payload bytea)',
      );
    }
  }
}
