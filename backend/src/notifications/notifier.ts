import type { NotificationSubject } from '@cantera/domain/notifications/types';
import { Injectable } from '@nestjs/common';
import sql from 'sql-template-tag';
import { visibleTo } from '../blocks/visibility';
import { Database } from '../common/database/database';
import { newId } from '../common/ids';
import type { Viewer } from '../common/viewer';

@Injectable()
export class Notifier {
  constructor(private readonly db: Database) {}

  /** Joins the caller's transaction. Nothing goes to the actor, across a block, or to someone who muted the type. */
  async send(
    actor: Viewer,
    recipientId: string,
    { type, targetId, detail }: NotificationSubject,
  ): Promise<void> {
    if (recipientId === actor.id) return;
    await this.db.run(sql`
      INSERT INTO notifications (id, "userId", "actorId", type, "targetId", detail, read, "createdAt")
      SELECT ${newId()}, p."userId", ${actor.id}, ${type}, ${targetId}, ${detail ? JSON.stringify(detail) : null}, FALSE, ${actor.now}
      FROM profiles p
      WHERE p."userId" = ${recipientId} AND ${visibleTo(actor.id, 'p')} AND p."mutedNotifications" NOT LIKE ${`%"${type}"%`}`);
  }
}
