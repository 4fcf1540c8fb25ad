import type { OpenedProfile } from '@cantera/domain/profiles/replies';
import { Injectable } from '@nestjs/common';
import sql from 'sql-template-tag';
import { existsFor } from '../profiles/visibility';
import { Database } from '../common/database/database';
import { found } from '../common/problem';
import { isDiskFull } from '../common/to-problem';
import type { Viewer } from '../common/viewer';
import { followCounts, followFiguresFor, isFollowedBy, type FollowFigures } from '../follows/follow-figures';
import { HistoryStore } from '../history/history-store';
import { hasOpened, OpenQuota } from '../plans/open-quota';
import { StatsService } from '../stats/stats.service';
import {
  DETAIL_COLUMNS,
  restrictionFor,
  toDetails,
  toRestrictedCard,
  type DetailsRow,
  type Restriction,
} from '../profiles/card-rows';
import { watchNoteFor, watchOf, type WatchNote } from '../profiles/watch-notes';
import { hasViewedToday, ProfileViews } from './profile-views';

/** The flags spare most opens a statement, and a repeated one its transaction. */
type PageRow = DetailsRow &
  FollowFigures &
  Restriction &
  WatchNote &
  Record<'following' | 'viewed' | 'opened' | 'hasStats', boolean | 0 | 1>;

const isMetered = ({ accountType, plan }: Viewer): boolean => accountType === 'club' && plan === 'free';

@Injectable()
export class ProfilePageService {
  constructor(
    private readonly db: Database,
    private readonly quota: OpenQuota,
    private readonly views: ProfileViews,
    private readonly history: HistoryStore,
    private readonly stats: StatsService,
  ) {}

  async open(viewer: Viewer, username: string): Promise<OpenedProfile> {
    const row = found(
      await this.db.one<PageRow>(sql`
        SELECT ${DETAIL_COLUMNS}, ${isFollowedBy(viewer)} AS following, ${restrictionFor(viewer)}, ${watchNoteFor(viewer)},
          ${followFiguresFor(this.db, viewer, username === viewer.username)},
          ${hasViewedToday(viewer)} AS viewed, ${isMetered(viewer) ? hasOpened(viewer, 'profile', sql`p."userId"`) : sql`TRUE`} AS opened,
          (SELECT 1 FROM stat_values s WHERE s."userId" = p."userId" LIMIT 1) IS NOT NULL AS "hasStats"
        FROM profiles p WHERE p.username = ${username} AND ${existsFor(viewer.id, 'p')}`),
    );
    if (row.restricted) return { ...toRestrictedCard(row), following: Boolean(row.following) };
    const isVisit = row.userId !== viewer.id && viewer.accountType !== 'moderator';
    const [, history, stats, counts] = await Promise.all([
      // Beside the reads, since it waits for the disk. If the plan refuses the visit, nothing is sent.
      isVisit && this.countVisit(viewer, row),
      // An account with no career summary has no entries.
      row.career ? this.history.timeline(viewer.id, row.userId) : [],
      row.hasStats ? this.stats.of(row.userId) : [],
      followCounts(this.db, viewer, row),
    ]);
    return {
      ...toDetails(row, viewer.today),
      ...watchOf(row),
      following: Boolean(row.following),
      ...counts,
      history,
      stats,
    };
  }

  private async countVisit(viewer: Viewer, { userId, accountType, viewed, opened }: PageRow): Promise<void> {
    const spendsOpen = !opened && accountType !== 'club';
    if (viewed && !spendsOpen) return;
    try {
      await this.db.transaction(async () => {
        if (spendsOpen) await this.quota.spend(viewer, 'profile', userId);
        await this.views.record(viewer, userId);
      });
    } catch (error) {
      // On a full disk the page matters more than the record of its view.
      if (spendsOpen || !isDiskFull(error)) throw error;
    }
  }
}
