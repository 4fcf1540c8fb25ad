import type { QueryRunner } from 'typeorm';
import { ACCOUNT, createTable, ForwardMigration } from './tables';

export class WatchList1800000000046 extends ForwardMigration {
  async up(runner: QueryRunner): Promise<void> {
    await createTable(runner, 'watches', {
      columns: { clubId: 'uuid', userId: 'uuid', id: 'uuid', note: 'text?' },
      primaryKey: ['clubId', 'userId'],
      references: { clubId: ACCOUNT, userId: ACCOUNT },
      indexes: { watches_club: { on: ['clubId', 'id'] }, watches_person: { on: ['userId'] } },
    });
    await createTable(runner, 'invitations', {
      columns: { offerId: 'uuid', userId: 'uuid' },
      primaryKey: ['offerId', 'userId'],
      references: { offerId: ['offers', 'id'], userId: ACCOUNT },
      indexes: { invitations_person: { on: ['userId'] } },
    });
  }
}
