import type { QueryRunner } from 'typeorm';
import { ACCOUNT, createTable, ForwardMigration } from './tables';

export class Media1800000000004 extends ForwardMigration {
  async up(runner: QueryRunner): Promise<void> {
    await createTable(runner, 'uploads', {
      columns: {
        id: 'uuid',
        ownerId: 'uuid',
        kind: 'text',
        contentType: 'text',
        ready: 'boolean',
        claimed: 'boolean',
        failsAt: 'bigint',
        seconds: 'double precision?',
        aspectRatio: 'double precision?',
        createdAt: 'bigint',
      },
      primaryKey: ['id'],
      references: { ownerId: ACCOUNT },
      indexes: { uploads_owner: { on: ['ownerId'] } },
    });
  }
}
