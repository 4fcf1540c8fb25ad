import type { Page } from '@cantera/domain/common/replies';
import { ADULT_AGE } from '@cantera/domain/profiles/age';
import type { Card, RestrictedCard } from '@cantera/domain/profiles/replies';
import { Injectable } from '@nestjs/common';
import { daysInYear, millisecondsInDay, millisecondsInWeek } from 'date-fns/constants';
import sql, { empty, raw } from 'sql-template-tag';
import { DailyLimits } from '../common/daily-limits';
import { ProfileEvents } from '../profiles/profile-events';
import { visibleTo } from '../profiles/visibility';
import { Database } from '../common/database/database';
import { PAGE_LIMIT, readRankedCursor, toPage, writeRankedCursor } from '../common/paging';
import { Problem } from '../common/problem';
import { Tallies } from '../common/tallies';
import type { Viewer } from '../common/viewer';
import { Notifier } from '../notifications/notifier';
import { CARD_COLUMNS, toCard, type CardRow } from '../profiles/card-rows';
import { Cards } from '../profiles/cards';

const WHOLE_CHILDHOOD = ADULT_AGE * Math.ceil(daysInYear) * millisecondsInDay;

const SIDES = {
  followers: { owner: raw('f."followeeId"'), listed: raw('f."followerId"') },
  following: { owner: raw('f."followerId"'), listed: raw('f."followeeId"') },
};

@Injectable()
export class FollowsService {
  constructor(
    private readonly db: Database,
    private readonly limits: DailyLimits,
    private readonly cards: Cards,
    private readonly notifier: Notifier,
    private readonly profileEvents: ProfileEvents,
    private readonly tallies: Tallies,
  ) {}

  async follow(viewer: Viewer, accountId: string): Promise<void> {
    if (accountId === viewer.id) {
      throw new Problem(400, 'own_account', {
        es: 'No puedes seguir tu propia cuenta.',
        en: 'You cannot follow your own account.',
      });
    }
    await this.db.transaction(async () => {
      // Blocking takes the same locks, so that no follow slips in behind a block.
      await this.db.lockAccounts(viewer.id, accountId);
      const card = await this.cards.oneOrRestricted(viewer, accountId);
      const added = await this.db.run(sql`
        INSERT INTO follows ("followerId", "followeeId", "createdAt")
        VALUES (${viewer.id}, ${accountId}, ${viewer.now}) ON CONFLICT DO NOTHING`);
      if (!added) return;
      await this.limits.spend(viewer.id, 'follows');
      await this.profileEvents.announceTie(viewer);
      await this.announce(viewer, card);
    });
  }

  unfollow(viewer: Viewer, accountId: string): Promise<void> {
    return this.db.transaction(async () => {
      // Or a suspension could shelve the follow meanwhile, and bring it back later.
      await this.db.lockAccounts(viewer.id, accountId);
      await this.cards.oneOrRestricted(viewer, accountId);
      await this.db.run(
        sql`DELETE FROM follows WHERE "followerId" = ${viewer.id} AND "followeeId" = ${accountId}`,
      );
    });
  }

  /** The latest follow comes first. */
  async list(
    viewer: Viewer,
    accountId: string,
    side: keyof typeof SIDES,
    cursor?: string | null,
  ): Promise<Page<Card>> {
    await this.cards.one(viewer, accountId);
    const { owner, listed } = SIDES[side];
    const last = cursor ? readRankedCursor(cursor) : null;
    const rows = await this.db.all<CardRow & { createdAt: number }>(sql`
      SELECT ${CARD_COLUMNS}, f."createdAt" FROM follows f JOIN profiles p ON p."userId" = ${listed}
      WHERE ${owner} = ${accountId} AND ${visibleTo(viewer, 'p')}
        ${last ? sql`AND (f."createdAt", ${listed}) < (${last.rank}, ${last.id})` : empty}
      ORDER BY f."createdAt" DESC, ${listed} DESC ${PAGE_LIMIT}`);
    const page = toPage(rows, (row) => writeRankedCursor({ rank: row.createdAt, id: row.userId }));
    return { ...page, items: page.items.map((row) => toCard(row, viewer.today)) };
  }

  /** Following and unfollowing over and over notifies once a week, and a minor once in all if it is an outsider's. */
  private async announce(viewer: Viewer, { id, restricted }: Card | RestrictedCard): Promise<void> {
    const { hits } = await (restricted
      ? this.tallies.hit(`outsider's follow ${viewer.id} ${id}`, WHOLE_CHILDHOOD)
      : this.tallies.hit(`follow ${viewer.id} ${id}`, millisecondsInWeek));
    if (hits === 1) await this.notifier.send(viewer, id, { type: 'follow', targetId: viewer.id });
  }
}
