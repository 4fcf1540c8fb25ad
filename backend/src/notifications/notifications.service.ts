import type { ApplicationStatus } from '@cantera/domain/applications/statuses';
import type { Page } from '@cantera/domain/common/replies';
import {
  MOST_COUNTED_NOTIFICATIONS,
  PROFILE_VIEW_DAYS,
  type Notification,
} from '@cantera/domain/notifications/replies';
import { Injectable } from '@nestjs/common';
import { millisecondsInDay } from 'date-fns/constants';
import sql, { empty, raw, type Sql } from 'sql-template-tag';
import { existsFor, visibleTo } from '../profiles/visibility';
import { toInstant } from '../common/clock';
import { Database } from '../common/database/database';
import type { RawRow } from '../common/database/rows';
import { inTurns } from '../common/in-turns';
import { OFFER_NAME_COLUMNS, toOfferName, type OfferNameRow } from '../common/offer-names';
import { newestFirst, toPage } from '../common/paging';
import { found } from '../common/problem';
import type { Viewer } from '../common/viewer';
import {
  CARD_COLUMNS,
  restrictionFor,
  toCardOrRestricted,
  type CardRow,
  type Restriction,
} from '../profiles/card-rows';
import type { Notification as StoredNotification } from './entities/notification.entity';

export const READ_AT_ONCE = 500;

type Row = Omit<RawRow<StoredNotification>, 'userId' | 'actorId'> &
  CardRow &
  Restriction &
  OfferNameRow & { applicationStatus: ApplicationStatus | null };

/** The viewer's notifications from accounts that exist for them, aliased `n`, with each actor as `p`. */
const shownTo = ({ id }: Viewer, joins = empty): Sql =>
  sql`FROM notifications n JOIN profiles p ON p."userId" = n."actorId" ${joins} WHERE n."userId" = ${id} AND ${existsFor(id, 'p')}`;

/** Ids are unique across tables, so a notice that is about neither an application nor an offer finds none. */
const WITH_OFFER = sql`LEFT JOIN applications a ON a.id = n."targetId" LEFT JOIN offers o ON o.id = COALESCE(a."offerId", n."targetId")`;

function toNotification(row: Row, viewer: Viewer): Notification {
  return {
    id: row.id,
    type: row.type,
    targetId: row.targetId,
    detail: row.detail ? JSON.parse(row.detail) : undefined,
    read: Boolean(row.read),
    createdAt: toInstant(row.createdAt),
    actor: toCardOrRestricted(row, viewer.today),
    offer: toOfferName(row) ?? undefined,
    applicationStatus: row.applicationStatus ?? undefined,
  };
}

@Injectable()
export class NotificationsService {
  constructor(private readonly db: Database) {}

  async list(viewer: Viewer, cursor?: string | null): Promise<Page<Notification>> {
    const rows = await this.db.all<Row>(sql`
      SELECT n.id, n.type, n."targetId", n.detail, n.read, n."createdAt", ${CARD_COLUMNS}, ${restrictionFor(viewer)},
        ${OFFER_NAME_COLUMNS}, a.status AS "applicationStatus"
      ${shownTo(viewer, WITH_OFFER)} ${newestFirst('n.id', cursor)}`);
    return toPage(
      rows.map((row) => toNotification(row, viewer)),
      ({ id }) => id,
    );
  }

  countUnread(viewer: Viewer): Promise<number> {
    return this.count(
      sql`${shownTo(viewer)} AND n.read = FALSE LIMIT ${raw(String(MOST_COUNTED_NOTIFICATIONS))}`,
    );
  }

  markRead(viewer: Viewer, upToId?: string | null): Promise<void> {
    const markOldest = sql`
      UPDATE notifications SET read = TRUE WHERE id IN (
        SELECT id FROM notifications WHERE "userId" = ${viewer.id} AND read = FALSE ${upToId ? sql`AND id <= ${upToId}` : empty}
        ORDER BY id LIMIT ${raw(String(READ_AT_ONCE))})`;
    return inTurns(async () => (await this.db.run(markOldest)) === READ_AT_ONCE);
  }

  countProfileViewers(viewer: Viewer): Promise<number> {
    const { id, now } = viewer;
    return this.count(sql`
      FROM profile_views v JOIN profiles p ON p."userId" = v."viewerId"
      WHERE v."viewedId" = ${id} AND v."viewedAt" > ${now - PROFILE_VIEW_DAYS * millisecondsInDay} AND ${visibleTo(viewer, 'p')}`);
  }

  private async count(rows: Sql): Promise<number> {
    return found(
      await this.db.one<{ total: number }>(sql`SELECT COUNT(*) AS total FROM (SELECT 1 ${rows}) AS counted`),
    ).total;
  }
}
