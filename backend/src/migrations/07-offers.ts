import type { QueryRunner } from 'typeorm';
import { ACCOUNT, createTable, ForwardMigration } from './tables';

export class Offers1800000000007 extends ForwardMigration {
  async up(runner: QueryRunner): Promise<void> {
    const where = "status = 'open'";
    const filtered = ['endsAt', 'sport', 'targetRole', 'positionCode', 'categoryCode', 'level', 'branch'];
    await createTable(runner, 'offers', {
      columns: {
        id: 'uuid',
        clubId: 'uuid',
        status: 'text',
        endsAt: 'bigint',
        region: 'text',
        lat: 'double precision',
        lng: 'double precision',
        cell: 'integer?',
        x: 'double precision',
        y: 'double precision',
        z: 'double precision',
        sport: 'text',
        targetRole: 'text',
        positionCode: 'text?',
        categoryCode: 'text?',
        level: 'text?',
        branch: 'text?',
        ageMin: 'integer?',
        ageMax: 'integer?',
        closesAt: 'text',
        createdAt: 'bigint',
        deletedAt: 'bigint?',
        title: 'text?',
        specialty: 'text?',
        terms: 'text?',
        description: 'text',
        requirements: 'text?',
      },
      primaryKey: ['id'],
      references: { clubId: ACCOUNT },
      indexes: {
        offers_club: { on: ['clubId', 'id'] },
        offers_club_open: { on: ['clubId', 'endsAt'], where },
        offers_region: { on: ['region', 'id', ...filtered], where },
        offers_place: { on: ['cell', 'x', 'y', 'z', 'id', ...filtered] },
      },
    });
    await createTable(runner, 'applications', {
      columns: {
        id: 'uuid',
        offerId: 'uuid',
        applicantId: 'uuid',
        conversationId: 'uuid',
        status: 'text',
        createdAt: 'bigint',
        seenAt: 'bigint?',
        note: 'text?',
      },
      primaryKey: ['id'],
      references: { offerId: ['offers', 'id'], applicantId: ACCOUNT },
      indexes: {
        applications_offer: { on: ['offerId', 'status', 'applicantId', 'id', 'seenAt'] },
        applications_applicant: { on: ['applicantId', 'id'] },
        applications_active: { on: ['applicantId', 'offerId'], unique: true, where: "status <> 'withdrawn'" },
      },
    });
  }
}
