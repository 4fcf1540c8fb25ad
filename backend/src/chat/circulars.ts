import { Injectable } from '@nestjs/common';
import sql from 'sql-template-tag';
import { Database } from '../common/database/database';
import { forUpdate } from '../common/database/dialect';
import { insertMany } from '../common/database/insert-many';
import { isOneOf } from '../common/database/lists';
import { newId } from '../common/ids';
import { LiveEvents } from '../common/live-events';
import { Notifier } from '../notifications/notifier';
import type { Onlooker } from '../profiles/shield';
import { Message } from './entities/message.entity';
import { otherThan } from './membership';
import { countNewMessage, takesMessageFrom, toMessage } from './message-rows';

/** One text for many chats, in a few statements. */
@Injectable()
export class Circulars {
  constructor(
    private readonly db: Database,
    private readonly live: LiveEvents,
    private readonly notifier: Notifier,
  ) {}

  /** Joins the caller's transaction. A chat that takes no message from the sender is passed over. */
  async send(sender: Onlooker, conversationIds: string[], body: string): Promise<void> {
    // Locked in one order, so that two circulars never wait for each other.
    const chats = await this.db.all<{ id: string; lastSequence: number; otherId: string }>(sql`
      SELECT c.id, c."lastSequence", ${otherThan(sender.id)} AS "otherId" FROM conversations c
      WHERE ${isOneOf(this.db, 'c.id', conversationIds)} AND ${takesMessageFrom(sender)}
      ORDER BY c.id ${forUpdate(this.db)}`);
    const ids = chats.map(({ id }) => id);
    await this.db.run(
      sql`UPDATE conversations SET ${countNewMessage(sender)} WHERE ${isOneOf(this.db, 'id', ids)}`,
    );
    const rows = chats.map(({ id: conversationId, lastSequence, otherId }) => {
      const id = newId();
      const row: Message = {
        id,
        conversationId,
        senderId: sender.id,
        sequence: lastSequence + 1,
        clientId: id,
        body,
        createdAt: sender.now,
        editedAt: null,
        readAt: null,
      };
      for (const member of [otherId, sender.id]) this.live.send(member, 'message.new', toMessage(row));
      return row;
    });
    await insertMany(this.db, Message, rows);
    await this.notifier.sendMany(
      sender,
      chats.map(({ id, otherId }) => ({ recipientId: otherId, type: 'message', targetId: id })),
    );
  }
}
