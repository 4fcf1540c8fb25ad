import type { ModerationDetail } from '@cantera/domain/moderation/notices';
import { Injectable } from '@nestjs/common';
import { toInstant } from '../common/clock';
import { Database } from '../common/database/database';
import { newId } from '../common/ids';
import { LiveEvents } from '../common/live-events';
import type { Viewer } from '../common/viewer';
import { Notification } from './entities/notification.entity';

/** Tells an account what a moderator decided about it. Nothing mutes this. */
@Injectable()
export class ModerationNotices {
  constructor(
    private readonly db: Database,
    private readonly live: LiveEvents,
  ) {}

  /** Joins the caller's transaction. The recipient stands as the actor, so that the moderator is never named. */
  async send({ now }: Viewer, userId: string, targetId: string, detail: ModerationDetail): Promise<void> {
    const notice = { id: newId(), type: 'moderation', targetId, detail, read: false } as const;
    await this.db.orm.insert(Notification, { ...notice, userId, actorId: userId, createdAt: now });
    this.live.send(userId, 'notification.new', { ...notice, createdAt: toInstant(now) });
  }
}
