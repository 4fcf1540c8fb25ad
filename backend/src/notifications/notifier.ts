import type { NewNotification } from '@cantera/domain/notifications/replies';
import type { NotificationSubject, NotificationType } from '@cantera/domain/notifications/types';
import { Injectable } from '@nestjs/common';
import sql from 'sql-template-tag';
import { existsFor, visibleTo } from '../profiles/visibility';
import { toInstant } from '../common/clock';
import { Database } from '../common/database/database';
import { jsonRows } from '../common/database/json-rows';
import { newId } from '../common/ids';
import { LiveEvents } from '../common/live-events';
import { found } from '../common/problem';
import type { Onlooker } from '../profiles/shield';
import { isTwin, ruleForRepeats } from './repeats';

/**
 * What an outsider can send a minor: their one follow notice, a reply in a chat that the minor began,
 * and word that an offer which they applied to long ago has closed.
 */
const PAST_THE_SHIELD: NotificationType[] = ['follow', 'message', 'status'];

export type AddressedNotice = NotificationSubject & { recipientId: string };

/** The one notice whose actor is its recipient. */
const isOfOwnSearch = ({ type, detail }: NotificationSubject): boolean =>
  type === 'match' && detail.of === 'people';

@Injectable()
export class Notifier {
  constructor(
    private readonly db: Database,
    private readonly live: LiveEvents,
  ) {}

  /**
   * Joins the caller's transaction. Nothing goes to the actor, across a block or the shield, or to someone who muted the type.
   * A conversation has one notification for each member, which a new message brings back to the top.
   */
  send(actor: Onlooker, recipientId: string, subject: NotificationSubject): Promise<void> {
    return this.sendMany(actor, [{ ...subject, recipientId }]);
  }

  /** `send` for many notices of one type, in one statement. */
  async sendMany(actor: Onlooker, notices: AddressedNotice[]): Promise<void> {
    const byId = new Map(
      notices
        .filter((notice) => notice.recipientId !== actor.id || isOfOwnSearch(notice))
        .map((notice) => [newId(), notice]),
    );
    const [first] = notices;
    if (!first || byId.size === 0) return;
    const { type } = first;
    const rows = [...byId].map(([id, { recipientId, targetId, detail }]) => ({
      id,
      recipientId,
      targetId,
      detail: detail ? JSON.stringify(detail) : null,
    }));
    const types = { id: 'uuid', recipientId: 'uuid', targetId: 'uuid', detail: 'text' } as const;
    const reached = PAST_THE_SHIELD.includes(type) ? existsFor(actor.id, 'p') : visibleTo(actor, 'p');
    const incoming = jsonRows(this.db, 'n', types, rows);
    const repeats = ruleForRepeats(first);
    if (repeats === 'replaces') {
      await this.db.send(sql`DELETE FROM notifications WHERE id IN (
        SELECT twin.id FROM ${incoming} CROSS JOIN notifications twin WHERE ${isTwin(actor, type)})`);
    }
    const isNews =
      repeats === 'dropped'
        ? sql`NOT EXISTS (SELECT 1 FROM notifications twin WHERE ${isTwin(actor, type)})`
        : sql`TRUE`;
    const store = sql`
      INSERT INTO notifications (id, "userId", "actorId", type, "targetId", detail, read, "createdAt")
      SELECT n.id, p."userId", ${actor.id}, ${type}, n."targetId", n.detail, FALSE, ${actor.now}
      FROM ${incoming} CROSS JOIN profiles p
      WHERE p."userId" = n."recipientId" AND ${reached} AND ${isNews}
        AND p."mutedNotifications" NOT LIKE ${`%"${type}"%`}
      ON CONFLICT ("userId", "targetId") WHERE type = 'message'
        DO UPDATE SET id = excluded.id, read = FALSE, "createdAt" = excluded."createdAt"
      RETURNING id`;
    const createdAt = toInstant(actor.now);
    await this.db.send<{ id: string }>(store, (stored) => {
      for (const { id } of stored) {
        const { recipientId, ...subject } = found(byId.get(id));
        const notification: NewNotification = { ...subject, id, read: false, createdAt };
        this.live.send(recipientId, 'notification.new', notification);
      }
    });
  }

  async markConversationRead(readerId: string, conversationId: string): Promise<void> {
    await this.db.run(sql`
      UPDATE notifications SET read = TRUE WHERE "userId" = ${readerId} AND "targetId" = ${conversationId} AND type = 'message'`);
  }
}
