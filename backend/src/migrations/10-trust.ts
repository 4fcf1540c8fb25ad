import type { QueryRunner } from 'typeorm';
import { ACCOUNT, createTable, ForwardMigration } from './tables';

const OUTLIVED_ACCOUNT: [string, string, 'SET NULL'] = [...ACCOUNT, 'SET NULL'];

export class Trust1800000000010 extends ForwardMigration {
  async up(runner: QueryRunner): Promise<void> {
    await createTable(runner, 'verifications', {
      columns: {
        id: 'uuid',
        userId: 'uuid',
        kind: 'text',
        status: 'text',
        displayName: 'text',
        birthDate: 'text?',
        docKey: 'uuid?',
        licenceNumber: 'text?',
        reason: 'text?',
        createdAt: 'bigint',
        decidedAt: 'bigint?',
        decidedBy: 'uuid?',
      },
      primaryKey: ['id'],
      references: { userId: ACCOUNT, decidedBy: OUTLIVED_ACCOUNT },
      indexes: {
        verifications_user: { on: ['userId', 'id'] },
        verifications_one_pending: { on: ['userId'], unique: true, where: "status = 'pending'" },
        verifications_queue: { on: ['status', 'id'] },
        verifications_decider: { on: ['decidedBy'] },
      },
    });
    await createTable(runner, 'reports', {
      columns: {
        id: 'uuid',
        reporterId: 'uuid?',
        accountId: 'uuid',
        targetType: 'text',
        targetId: 'uuid',
        status: 'text',
        reason: 'text?',
        text: 'text?',
        createdAt: 'bigint',
        outcome: 'text?',
        decidedAt: 'bigint?',
        decidedBy: 'uuid?',
      },
      primaryKey: ['id'],
      references: { reporterId: OUTLIVED_ACCOUNT, accountId: ACCOUNT, decidedBy: OUTLIVED_ACCOUNT },
      indexes: {
        reports_reporter: { on: ['reporterId'] },
        reports_account: { on: ['accountId'] },
        reports_one_open: { on: ['targetId', 'reporterId'], unique: true, where: "status = 'open'" },
        reports_queue: { on: ['status', 'id'] },
        reports_decider: { on: ['decidedBy'] },
      },
    });
    await createTable(runner, 'suspensions', {
      columns: {
        id: 'uuid',
        accountId: 'uuid',
        suspendedAt: 'bigint',
        suspendedBy: 'uuid?',
        liftedAt: 'bigint?',
        liftedBy: 'uuid?',
      },
      primaryKey: ['id'],
      references: { accountId: ACCOUNT, suspendedBy: OUTLIVED_ACCOUNT, liftedBy: OUTLIVED_ACCOUNT },
      indexes: {
        suspensions_account: { on: ['accountId'] },
        suspensions_in_force: { on: ['id'], where: '"liftedAt" IS NULL' },
        suspensions_suspender: { on: ['suspendedBy'] },
        suspensions_lifter: { on: ['liftedBy'] },
      },
    });
    await createTable(runner, 'receipts', {
      columns: { transactionId: 'text', userId: 'uuid?', plan: 'text', createdAt: 'bigint' },
      primaryKey: ['transactionId'],
      references: { userId: OUTLIVED_ACCOUNT },
      indexes: { receipts_user: { on: ['userId'] } },
    });
  }
}
