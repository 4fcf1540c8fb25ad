import type { Conversation } from '@cantera/domain/chat/replies';
import type { Page } from '@cantera/domain/common/replies';
import type { Language } from '@cantera/domain/common/wording';
import { Injectable } from '@nestjs/common';
import sql, { empty } from 'sql-template-tag';
import { AccountLifecycle } from '../common/account-lifecycle';
import { DailyLimits } from '../common/daily-limits';
import { Database } from '../common/database/database';
import { PAGE_LIMIT, readRankedCursor, toPage, writeRankedCursor } from '../common/paging';
import { found, invalid } from '../common/problem';
import type { Viewer } from '../common/viewer';
import { Cards } from '../profiles/cards';
import { minorProtected } from '../profiles/shield';
import { appliedOffers } from './applied-offers';
import { ConversationOpener } from './conversation-opener';
import { selectConversations, toConversation, type ConversationRow } from './conversation-rows';
import { hasMember, isBetween, isOpenTo, isShieldedFrom, onBothSides, otherThan } from './membership';

/** A chat that was only opened is in no one's list. */
const HAS_BEGUN = sql`(c."lastSequence" > 0 OR c."offerId" IS NOT NULL)`;
const LATEST_FIRST = sql`ORDER BY c."lastMessageAt" DESC, c.id DESC ${PAGE_LIMIT}`;

@Injectable()
export class ConversationsService {
  constructor(
    private readonly db: Database,
    private readonly limits: DailyLimits,
    private readonly cards: Cards,
    private readonly opener: ConversationOpener,
    lifecycle: AccountLifecycle,
  ) {
    lifecycle.on(['erasing'], (accountId) => this.dropWithNoMemberLeft(accountId));
  }

  async list(viewer: Viewer, language: Language, cursor?: string | null): Promise<Page<Conversation>> {
    const last = cursor ? readRankedCursor(cursor) : undefined;
    const after = last ? sql`AND (c."lastMessageAt", c.id) < (${last.rank}, ${last.id})` : empty;
    const sides = onBothSides(
      (member) =>
        sql`SELECT * FROM conversations c WHERE ${member} = ${viewer.id} AND ${HAS_BEGUN} ${after} ${LATEST_FIRST}`,
    );
    const rows = await this.db.all<ConversationRow>(
      sql`${selectConversations(viewer, sql`(${sides})`)} ${LATEST_FIRST}`,
    );
    const page = toPage(rows, ({ lastMessageAt, id }) => writeRankedCursor({ rank: lastMessageAt, id }));
    return { ...page, items: page.items.map((row) => toConversation(row, viewer.id, language)) };
  }

  async read(viewer: Viewer, language: Language, id: string): Promise<Conversation> {
    const row = await this.db.one<ConversationRow>(
      sql`${selectConversations(viewer, sql`conversations`)} WHERE c.id = ${id} AND ${hasMember(viewer.id)}`,
    );
    const conversation = toConversation(found(row), viewer.id, language);
    return { ...conversation, offers: await appliedOffers(this.db, viewer, conversation) };
  }

  /** Gives the pair's conversation, which is made if they have none. */
  async start(viewer: Viewer, language: Language, otherId: string): Promise<Conversation> {
    if (otherId === viewer.id)
      throw invalid({
        userId: { es: 'Elige una cuenta que no sea la tuya.', en: 'Choose an account other than your own.' },
      });
    const { restricted } = await this.cards.oneOrRestricted(viewer, otherId);
    const existing = await this.db.one<{ id: string }>(
      sql`SELECT id FROM conversations c WHERE ${isBetween(viewer.id, otherId)} AND NOT ${isShieldedFrom(viewer)}`,
    );
    if (restricted && !existing) throw minorProtected();
    return this.read(viewer, language, existing?.id ?? (await this.openNew(viewer, otherId)));
  }

  /** Messages from blocked, suspended and deleted accounts do not count. */
  async countUnread(viewer: Viewer): Promise<number> {
    const sides = onBothSides(
      (member, unread) => sql`
        SELECT CAST(COALESCE(SUM(${unread}), 0) AS integer) AS total FROM conversations c
        WHERE ${member} = ${viewer.id} AND ${unread} > 0 AND ${isOpenTo(viewer.id)}`,
    );
    return (await this.db.all<{ total: number }>(sides)).reduce((sum, { total }) => sum + total, 0);
  }

  private openNew(viewer: Viewer, otherId: string): Promise<string> {
    return this.db.transaction(async () => {
      await this.limits.spend(viewer.id, 'chats');
      return this.opener.open(viewer, otherId);
    });
  }

  private async dropWithNoMemberLeft(accountId: string): Promise<void> {
    await this.db.run(sql`
      DELETE FROM conversations AS c WHERE (c."firstId" = ${accountId} OR c."secondId" = ${accountId})
        AND NOT EXISTS (SELECT 1 FROM users WHERE id = ${otherThan(accountId)})`);
  }
}
