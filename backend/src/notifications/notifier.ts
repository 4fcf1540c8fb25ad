import type { NewNotification } from '@cantera/domain/notifications/replies';
import type { NotificationSubject, NotificationType } from '@cantera/domain/notifications/types';
import { Injectable } from '@nestjs/common';
import sql from 'sql-template-tag';
import { existsFor, visibleTo } from '../profiles/visibility';
import { toInstant } from '../common/clock';
import { Database } from '../common/database/database';
import { newId } from '../common/ids';
import { LiveEvents } from '../common/live-events';
import type { Viewer } from '../common/viewer';

/** What an outsider can send a minor: their one follow notice, and a reply in a chat that the minor began. */
const PAST_THE_SHIELD: NotificationType[] = ['follow', 'message'];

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
  async send(actor: Viewer, recipientId: string, subject: NotificationSubject): Promise<void> {
    if (recipientId === actor.id) return;
    const id = newId();
    const { type, targetId, detail } = subject;
    const reached = PAST_THE_SHIELD.includes(type) ? existsFor(actor.id, 'p') : visibleTo(actor, 'p');
    const stored = await this.db.run(sql`
      INSERT INTO notifications (id, "userId", "actorId", type, "targetId", detail, read, "createdAt")
      SELECT ${id}, p."userId", ${actor.id}, ${type}, ${targetId}, ${detail ? JSON.stringify(detail) : null}, FALSE, ${actor.now}
      FROM profiles p
      WHERE p."userId" = ${recipientId} AND ${reached} AND p."mutedNotifications" NOT LIKE ${`%"${type}"%`}
      ON CONFLICT ("userId", "targetId") WHERE type = 'message'
        DO UPDATE SET id = excluded.id, read = FALSE, "createdAt" = excluded."createdAt"`);
    if (!stored) return;
    const notification: NewNotification = { ...subject, id, read: false, createdAt: toInstant(actor.now) };
    this.live.send(recipientId, 'notification.new', notification);
  }

  async markConversationRead(readerId: string, conversationId: string): Promise<void> {
    await this.db.run(sql`
      UPDATE notifications SET read = TRUE WHERE "userId" = ${readerId} AND "targetId" = ${conversationId} AND type = 'message'`);
  }
}
