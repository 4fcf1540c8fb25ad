import type { QueryRunner } from 'typeorm';
import { ACCOUNT, createTable, ForwardMigration } from './tables';

export class Profiles1800000000002 extends ForwardMigration {
  async up(runner: QueryRunner): Promise<void> {
    await createTable(runner, 'profiles', {
      columns: {
        userId: 'uuid',
        username: 'text',
        accountType: 'text',
        hidden: 'boolean',
        verified: 'boolean',
        country: 'text',
        region: 'text?',
        lat: 'double precision?',
        lng: 'double precision?',
        sport: 'text',
        birthDate: 'text?',
        positionCode: 'text?',
        proRole: 'text?',
        specialty: 'text?',
        categoryCode: 'text?',
        level: 'text?',
        branch: 'text?',
        available: 'boolean',
        plan: 'text',
        planRenewsAt: 'bigint?',
        displayName: 'text',
        photoKey: 'uuid?',
        heightCm: 'integer?',
        dominantSide: 'text?',
        mutedNotifications: 'text',
        career: 'text?',
        bio: 'text?',
      },
      primaryKey: ['userId'],
      references: { userId: ['users', 'id'] },
      indexes: { profiles_username: { on: ['username'], unique: true } },
    });
    await createTable(runner, 'profile_views', {
      columns: { viewedId: 'uuid', viewerId: 'uuid', viewerIsClub: 'boolean', viewedAt: 'bigint' },
      primaryKey: ['viewedId', 'viewerId'],
      references: { viewedId: ACCOUNT, viewerId: ACCOUNT },
      indexes: { profile_views_viewer: { on: ['viewerId'] } },
    });
    await createTable(runner, 'opens', {
      columns: { userId: 'uuid', month: 'text', kind: 'text', targetId: 'uuid' },
      primaryKey: ['userId', 'month', 'kind', 'targetId'],
      references: { userId: ACCOUNT },
    });
  }
}
