import type { QueryRunner } from 'typeorm';
import { ACCOUNT, createTable, ForwardMigration } from './tables';

export class Network1800000000003 extends ForwardMigration {
  async up(runner: QueryRunner): Promise<void> {
    await createTable(runner, 'follows', {
      columns: { followerId: 'uuid', followeeId: 'uuid', createdAt: 'bigint' },
      primaryKey: ['followerId', 'followeeId'],
      references: { followerId: ACCOUNT, followeeId: ACCOUNT },
      indexes: {
        follows_followee: { on: ['followeeId', 'createdAt', 'followerId'] },
        follows_follower: { on: ['followerId', 'createdAt', 'followeeId'] },
      },
    });
    await createTable(runner, 'blocks', {
      columns: { blockerId: 'uuid', blockedId: 'uuid', createdAt: 'bigint' },
      primaryKey: ['blockerId', 'blockedId'],
      references: { blockerId: ACCOUNT, blockedId: ACCOUNT },
      indexes: { blocks_blocked: { on: ['blockedId', 'blockerId'] } },
    });
  }
}
