import type { MessageInput } from '@cantera/domain/chat/inputs';
import type { Message } from '@cantera/domain/chat/replies';
import type { Page } from '@cantera/domain/common/replies';
import { Injectable } from '@nestjs/common';
import sql, { empty } from 'sql-template-tag';
import { Database } from '../common/database/database';
import { withoutKey } from '../common/http/once';
import { newId } from '../common/ids';
import { LiveEvents } from '../common/live-events';
import { badCursor, PAGE_LIMIT, toPage } from '../common/paging';
import { found, notAllowed, Problem } from '../common/problem';
import type { Viewer } from '../common/viewer';
import { Notifier } from '../notifications/notifier';
import { minorProtected } from '../profiles/shield';
import type { Message as MessageRow } from './entities/message.entity';
import { hasMember, isOpenTo, isShieldedFrom, otherThan } from './membership';
import { countNewMessage, takesMessageFrom, toMessage } from './message-rows';

interface Shielding {
  shielded: boolean | 0 | 1;
}

/** The same answer for a block, a closed account and a conversation that is not the sender's or does not exist. */
const cannotSend = (): Problem =>
  new Problem(404, 'not_found', {
    es: 'Este chat ya no admite mensajes.',
    en: 'This chat no longer takes messages.',
  });

@Injectable()
export class MessagesService {
  constructor(
    private readonly db: Database,
    private readonly live: LiveEvents,
    private readonly notifier: Notifier,
  ) {}

  /** Newest first. The cursor is a sequence. */
  async list(viewer: Viewer, conversationId: string, cursor?: string | null): Promise<Page<Message>> {
    if (cursor && !/^\d{1,9}$/.test(cursor)) throw badCursor();
    const { otherId } = found(
      await this.db.one<{ otherId: string | null }>(sql`
        SELECT u.id AS "otherId" FROM conversations c
        LEFT JOIN users u ON u.id = ${otherThan(viewer.id)} AND u."deletedAt" IS NULL
        WHERE c.id = ${conversationId} AND ${hasMember(viewer.id)}`),
    );
    const rows = await this.db.all<MessageRow>(sql`
      SELECT * FROM messages WHERE "conversationId" = ${conversationId} ${cursor ? sql`AND sequence < ${Number(cursor)}` : empty}
      ORDER BY sequence DESC ${PAGE_LIMIT}`);
    const messages = rows.map((row) => ({
      ...toMessage(row),
      senderId: row.senderId === viewer.id ? viewer.id : otherId,
    }));
    return toPage(messages, ({ sequence }) => String(sequence));
  }

  async send(
    viewer: Viewer,
    conversationId: string,
    input: MessageInput,
    once = withoutKey,
  ): Promise<Message> {
    try {
      return await once(
        () => this.db.transaction(() => this.append(viewer, conversationId, input)),
        async (id) =>
          toMessage(found(await this.db.one<MessageRow>(sql`SELECT * FROM messages WHERE id = ${id}`))),
      );
    } catch (error) {
      if (!(error instanceof Problem) || error.code === 'idempotency_key_reused' || !input.clientId)
        throw error;
      // A resend gets its message even if the conversation has closed since.
      const earlier = await this.db.one<MessageRow>(sql`
        SELECT * FROM messages
        WHERE "senderId" = ${viewer.id} AND "conversationId" = ${conversationId} AND "clientId" = ${input.clientId}`);
      if (!earlier) throw error;
      return toMessage(earlier);
    }
  }

  /** One statement checks and writes, so an edit lands wholly before a read or is refused. */
  async edit(viewer: Viewer, messageId: string, body: string): Promise<Message> {
    const { senderId, otherId, shielded } = found(
      await this.db.one<{ senderId: string; otherId: string } & Shielding>(sql`
        SELECT m."senderId", ${otherThan(viewer.id)} AS "otherId", ${isShieldedFrom(viewer)} AS shielded
        FROM messages m JOIN conversations c ON c.id = m."conversationId"
        WHERE m.id = ${messageId} AND ${hasMember(viewer.id)} AND ${isOpenTo(viewer.id)}`),
    );
    if (senderId !== viewer.id) throw notAllowed();
    if (shielded) throw minorProtected();
    const row = await this.db.one<MessageRow>(sql`
      UPDATE messages
      SET body = ${body}, "editedAt" = CASE WHEN "editedAt" >= ${viewer.now} THEN "editedAt" + 1 ELSE ${viewer.now} END
      WHERE id = ${messageId} AND "readAt" IS NULL RETURNING *`);
    if (!row) {
      throw new Problem(409, 'already_read', {
        es: 'El mensaje ya se ha leído y no se puede editar.',
        en: 'The message has been read and can no longer be edited.',
      });
    }
    const message = toMessage(row);
    for (const id of [otherId, viewer.id]) this.live.send(id, 'message.edited', message);
    return message;
  }

  /** Throws for a repeated `clientId` too, so that the sequence and the count roll back. */
  private async append(
    viewer: Viewer,
    conversationId: string,
    { body, clientId }: MessageInput,
  ): Promise<Message> {
    const conversation = await this.db.one<{ firstId: string; secondId: string; lastSequence: number }>(sql`
      UPDATE conversations AS c SET ${countNewMessage(viewer)} WHERE c.id = ${conversationId} AND ${takesMessageFrom(viewer)}
      RETURNING "firstId", "secondId", "lastSequence"`);
    if (!conversation) throw await this.refusalFor(viewer, conversationId);
    const { firstId, secondId, lastSequence } = conversation;
    const id = newId();
    const row = await this.db.one<MessageRow>(sql`
      INSERT INTO messages (id, "conversationId", "senderId", sequence, "clientId", body, "createdAt")
      VALUES (${id}, ${conversationId}, ${viewer.id}, ${lastSequence}, ${clientId ?? id}, ${body}, ${viewer.now})
      ON CONFLICT ("senderId", "conversationId", "clientId") DO NOTHING RETURNING *`);
    if (!row) throw cannotSend();
    const message = toMessage(row);
    const recipientId = firstId === viewer.id ? secondId : firstId;
    for (const member of [recipientId, viewer.id]) this.live.send(member, 'message.new', message);
    await this.notifier.send(viewer, recipientId, { type: 'message', targetId: conversationId });
    return message;
  }

  private async refusalFor(viewer: Viewer, conversationId: string): Promise<Problem> {
    const isOpen = await this.db.one(sql`
      SELECT 1 FROM conversations c WHERE c.id = ${conversationId} AND ${hasMember(viewer.id)} AND ${isOpenTo(viewer.id)}`);
    return isOpen ? minorProtected() : cannotSend();
  }
}
