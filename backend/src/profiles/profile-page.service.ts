import type { ProfilePage } from '@cantera/domain/profiles/replies';
import { Injectable } from '@nestjs/common';
import sql from 'sql-template-tag';
import { visibleTo } from '../blocks/visibility';
import { Database } from '../common/database/database';
import { found } from '../common/problem';
import type { Viewer } from '../common/viewer';
import { followFigures, type FollowFigures } from '../follows/follow-figures';
import { OpenQuota } from '../plans/open-quota';
import { DETAIL_COLUMNS, toDetails, type DetailsRow } from './card-rows';
import { ProfileViews } from './profile-views';

@Injectable()
export class ProfilePageService {
  constructor(
    private readonly db: Database,
    private readonly quota: OpenQuota,
    private readonly views: ProfileViews,
  ) {}

  async open(viewer: Viewer, username: string): Promise<ProfilePage> {
    const row = found(
      await this.db.one<DetailsRow & FollowFigures>(sql`
        SELECT ${DETAIL_COLUMNS}, ${followFigures(viewer.id)}
        FROM profiles p WHERE p.username = ${username} AND ${visibleTo(viewer.id, 'p')}`),
    );
    if (row.userId !== viewer.id && viewer.accountType !== 'moderator') await this.countVisit(viewer, row);
    return {
      ...toDetails(row, viewer.today),
      following: Boolean(row.following),
      followerCount: row.followerCount,
      followingCount: row.followingCount,
      history: [],
      stats: [],
    };
  }

  private countVisit(viewer: Viewer, { userId, accountType }: DetailsRow): Promise<void> {
    return this.db.transaction(async () => {
      if (viewer.accountType === 'club' && accountType !== 'club')
        await this.quota.spend(viewer, 'profile', userId);
      await this.views.record(viewer, userId);
    });
  }
}
