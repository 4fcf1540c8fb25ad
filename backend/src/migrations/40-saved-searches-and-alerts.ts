import type { QueryRunner } from 'typeorm';
import { ACCOUNT, createTable, ForwardMigration } from './tables';

export class SavedSearchesAndAlerts1800000000040 extends ForwardMigration {
  async up(runner: QueryRunner): Promise<void> {
    await createTable(runner, 'saved_searches', {
      columns: {
        id: 'uuid',
        userId: 'uuid',
        target: 'text',
        sport: 'text',
        createdAt: 'bigint',
        seenAt: 'bigint',
        toldAt: 'bigint',
        dueAt: 'bigint',
        name: 'text?',
        query: 'text',
      },
      primaryKey: ['id'],
      references: { userId: ACCOUNT },
      indexes: {
        saved_searches_user: { on: ['userId', 'id'] },
        saved_searches_offers: { on: ['sport', 'id'], where: "target = 'offers'" },
        saved_searches_due: { on: ['dueAt'], where: "target = 'people'" },
      },
    });
    await createTable(runner, 'pending_alerts', {
      columns: { offerId: 'uuid', publishedAt: 'bigint' },
      primaryKey: ['offerId'],
      references: { offerId: ['offers', 'id'] },
    });
    await createTable(runner, 'sent_matches', {
      columns: { userId: 'uuid', offerId: 'uuid', clubId: 'uuid', sentAt: 'bigint' },
      primaryKey: ['userId', 'offerId'],
      references: { userId: ACCOUNT, clubId: ACCOUNT },
      indexes: { sent_matches_club: { on: ['clubId'] }, sent_matches_time: { on: ['sentAt'] } },
    });
  }
}
