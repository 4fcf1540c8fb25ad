import type { QueryRunner } from 'typeorm';
import { ACCOUNT, createTable, ForwardMigration } from './tables';

export class FrozenLooks1800000000026 extends ForwardMigration {
  async up(runner: QueryRunner): Promise<void> {
    await createTable(runner, 'frozen_looks', {
      columns: { viewerId: 'uuid', accountId: 'uuid', displayName: 'text', photoKey: 'uuid?' },
      primaryKey: ['viewerId', 'accountId'],
      references: { viewerId: ACCOUNT, accountId: ACCOUNT },
      indexes: { frozen_looks_account: { on: ['accountId'] } },
    });
    // Earlier blocks keep today's name. They get no photo, since a migration cannot copy files.
    await runner.query(`
      INSERT INTO frozen_looks ("viewerId", "accountId", "displayName")
      SELECT pair."viewerId", p."userId", p."displayName"
      FROM (
        SELECT "blockerId" AS "viewerId", "blockedId" AS "accountId" FROM blocks
        UNION SELECT "blockedId", "blockerId" FROM blocks
      ) pair JOIN profiles p ON p."userId" = pair."accountId"`);
  }
}
