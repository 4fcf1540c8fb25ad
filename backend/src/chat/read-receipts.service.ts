import type { ReadReceipt } from '@cantera/domain/chat/replies';
import { Injectable } from '@nestjs/common';
import { setImmediate } from 'node:timers/promises';
import sql, { raw } from 'sql-template-tag';
import { toInstant } from '../common/clock';
import { Database } from '../common/database/database';
import { forUpdate } from '../common/database/dialect';
import { LiveEvents } from '../common/live-events';
import { found } from '../common/problem';
import type { Viewer } from '../common/viewer';
import { Notifier } from '../notifications/notifier';
import { hasMember, isOpenTo, otherThan } from './membership';

export const READ_AT_ONCE = 250;

@Injectable()
export class ReadReceiptsService {
  constructor(
    private readonly db: Database,
    private readonly live: LiveEvents,
    private readonly notifier: Notifier,
  ) {}

  /** A long backlog is read oldest first, in batches that each have their own receipt. */
  async markRead(viewer: Viewer, conversationId: string, upTo?: number | null): Promise<ReadReceipt> {
    const { receipt, more } = await this.db.transaction(() => this.markOldest(viewer, conversationId, upTo));
    if (!more) return receipt;
    await setImmediate();
    return this.markRead(viewer, conversationId, receipt.upToSequence);
  }

  private async markOldest(
    viewer: Viewer,
    conversationId: string,
    upTo?: number | null,
  ): Promise<{ receipt: ReadReceipt; more: boolean }> {
    // The conversation is locked before its messages, as in a send, so that the two never wait for each other.
    const { otherId, lastSequence, isOpen } = found(
      await this.db.one<{ otherId: string; lastSequence: number; isOpen: boolean | 0 | 1 }>(sql`
        SELECT ${otherThan(viewer.id)} AS "otherId", c."lastSequence", ${isOpenTo(viewer.id)} AS "isOpen"
        FROM conversations c WHERE c.id = ${conversationId} AND ${hasMember(viewer.id)}
        ${forUpdate(this.db)}`),
    );
    const upToSequence = Math.min(upTo ?? lastSequence, lastSequence);
    const receipt = { conversationId, readerId: viewer.id, upToSequence, readAt: toInstant(viewer.now) };
    const read = await this.db.all<{ sequence: number }>(sql`
      UPDATE messages SET "readAt" = ${viewer.now} WHERE id IN (
        SELECT id FROM messages
        WHERE "conversationId" = ${conversationId} AND "senderId" = ${otherId} AND "readAt" IS NULL AND sequence <= ${upToSequence}
        ORDER BY sequence LIMIT ${raw(String(READ_AT_ONCE))})
      RETURNING sequence`);
    const more = read.length === READ_AT_ONCE;
    if (read.length === 0) return { receipt, more };

    const unread = viewer.id < otherId ? sql`"firstUnread"` : sql`"secondUnread"`;
    const conversation = await this.db.one<{ unread: number }>(
      sql`UPDATE conversations SET ${unread} = ${unread} - ${read.length} WHERE id = ${conversationId} RETURNING ${unread} AS unread`,
    );
    if (conversation?.unread === 0) await this.notifier.markConversationRead(viewer.id, conversationId);
    const reached = more ? Math.max(...read.map(({ sequence }) => sequence)) : upToSequence;
    for (const id of isOpen ? [otherId, viewer.id] : [viewer.id])
      this.live.send(id, 'message.read', { ...receipt, upToSequence: reached });
    return { receipt, more };
  }
}
