import type { QueryRunner } from 'typeorm';
import { ACCOUNT, createTable, ForwardMigration } from './tables';

export class ShelvedTies1800000000012 extends ForwardMigration {
  async up(runner: QueryRunner): Promise<void> {
    await createTable(runner, 'shelved_follows', {
      columns: { followerId: 'uuid', followeeId: 'uuid', createdAt: 'bigint' },
      primaryKey: ['followerId', 'followeeId'],
      references: { followerId: ACCOUNT, followeeId: ACCOUNT },
      indexes: { shelved_follows_followee: { on: ['followeeId'] } },
    });
    await createTable(runner, 'shelved_likes', {
      columns: { postId: 'uuid', userId: 'uuid' },
      primaryKey: ['postId', 'userId'],
      references: { postId: ['posts', 'id'], userId: ACCOUNT },
      indexes: { shelved_likes_user: { on: ['userId'] } },
    });
  }
}
