import { Injectable } from '@nestjs/common';
import { Cron, CronExpression } from '@nestjs/schedule';
import { setImmediate } from 'node:timers/promises';
import sql from 'sql-template-tag';
import { Clock } from '../common/clock';
import { Database } from '../common/database/database';
import { forUpdate } from '../common/database/dialect';
import { insertMany } from '../common/database/insert-many';
import { isOneOf } from '../common/database/lists';
import type { RawRow } from '../common/database/rows';
import { newId } from '../common/ids';
import { LiveEvents } from '../common/live-events';
import { Notifier } from '../notifications/notifier';
import { Profile } from '../profiles/entities/profile.entity';
import { onlookerOf, type Onlooker } from '../profiles/shield';
import { Message } from './entities/message.entity';
import { PendingCircular } from './entities/pending-circular.entity';
import { otherThan } from './membership';
import { countNewMessage, takesMessageFrom, toMessage } from './message-rows';

export const SENT_AT_ONCE = 50;

/** One text for many chats, in a few statements. */
@Injectable()
export class Circulars {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly live: LiveEvents,
    private readonly notifier: Notifier,
  ) {}

  /** Joins the caller's transaction for the first chats, and writes down the rest, which get it after the commit. */
  async send(sender: Onlooker, conversationIds: string[], body: string): Promise<void> {
    await this.deliver(sender, conversationIds.slice(0, SENT_AT_ONCE), body);
    const rest = conversationIds.slice(SENT_AT_ONCE);
    if (rest.length === 0) return;
    const id = newId();
    await insertMany(this.db, PendingCircular, [{ id, senderId: sender.id, conversationIds: rest, body }]);
    this.db.afterCommit(() => this.goOn(id));
  }

  /** Finishes what a crash left halfway. */
  @Cron(CronExpression.EVERY_MINUTE, { waitForCompletion: true })
  async sendLeftovers(): Promise<void> {
    for (const { id } of await this.db.orm.find(PendingCircular, { order: { id: 'ASC' } }))
      await this.goOn(id);
  }

  private async goOn(id: string): Promise<void> {
    await setImmediate();
    await this.db.transaction(async () => {
      const pending = await this.db.one<RawRow<PendingCircular>>(
        sql`DELETE FROM pending_circulars WHERE id = ${id} RETURNING *`,
      );
      if (!pending) return;
      const sender = await this.db.orm.findOneBy(Profile, { userId: pending.senderId, hidden: false });
      const conversationIds = JSON.parse(pending.conversationIds) as string[];
      if (sender) await this.send(onlookerOf(sender, this.clock.now()), conversationIds, pending.body);
    });
  }

  /** A chat that takes no message from the sender is passed over. */
  private async deliver(sender: Onlooker, conversationIds: string[], body: string): Promise<void> {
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
