import type { Page } from '@cantera/domain/common/replies';
import type { ConfirmationAnswer, ConfirmationsQuery } from '@cantera/domain/history/inputs';
import type { ConfirmationRequest, HistoryEntry } from '@cantera/domain/history/replies';
import { Injectable } from '@nestjs/common';
import sql, { empty } from 'sql-template-tag';
import { DailyLimits } from '../common/daily-limits';
import { nameAsSeenBy } from '../profiles/frozen-look-sql';
import { visibleTo } from '../profiles/visibility';
import { AccountLifecycle } from '../common/account-lifecycle';
import { Database } from '../common/database/database';
import { PAGE_LIMIT, readRankedCursor, toPage, writeRankedCursor } from '../common/paging';
import { found, invalid, notFound, Problem, refuseFaults } from '../common/problem';
import type { Viewer } from '../common/viewer';
import { Notifier } from '../notifications/notifier';
import { Cards } from '../profiles/cards';
import { StoredEntry } from './entities/stored-entry.entity';
import { selectEntries, toEntry, type EntryReadRow } from './entry-reads';
import { HistoryStore } from './history-store';
import { staleEntry } from './refusals';
import { isLive } from './stored-rows';
import { tieFaults } from './trophy-ties';

const NO_CLUB = {
  es: 'Elige primero un club de Cantera para esta entrada.',
  en: 'First choose a club on Cantera for this entry.',
};

const notVerified = (): Problem =>
  new Problem(403, 'club_not_verified', {
    es: 'Solo un club verificado puede confirmar. Pide la verificación desde tu perfil.',
    en: 'Only a verified club can confirm. Request verification from your profile.',
  });

@Injectable()
export class ConfirmationsService {
  constructor(
    private readonly db: Database,
    private readonly limits: DailyLimits,
    private readonly store: HistoryStore,
    private readonly cards: Cards,
    private readonly notifier: Notifier,
    lifecycle: AccountLifecycle,
  ) {
    lifecycle.on(['deleted', 'erasing'], (accountId) => this.dropRequestsTo(accountId));
  }

  /** Asking again while it is pending or confirmed changes nothing. */
  ask(owner: Viewer, id: string): Promise<HistoryEntry> {
    return this.store.write(owner.id, async (rows) => {
      const row = found(rows.find((each) => each.id === id && isLive(each)));
      if (!row.clubId) throw invalid({ clubId: NO_CLUB });
      const club = await this.cards.one(owner, row.clubId);
      refuseFaults(tieFaults(row, rows));
      if (row.confirmation === 'none' || row.confirmation === 'declined') {
        await this.limits.spend(owner.id, 'confirmations');
        await this.store.update(row, { confirmation: 'pending', askedAt: owner.now });
        await this.notifier.send(owner, club.id, {
          type: 'confirmation',
          targetId: id,
          detail: { confirmation: 'pending' },
        });
      }
      return this.store.entry(owner.id, id);
    });
  }

  async answer(
    club: Viewer,
    id: string,
    { confirmation, version }: ConfirmationAnswer,
  ): Promise<HistoryEntry> {
    const { userId } = found(await this.db.orm.findOneBy(StoredEntry, { id, clubId: club.id }));
    return this.store.write(userId, async (rows) => {
      const isHidden = !(await this.cards.byId(club, [userId])).has(userId);
      // A club learns of an entry only by being asked.
      const row = found(
        rows.find(
          (each) => each.id === id && each.clubId === club.id && each.askedAt !== null && isLive(each),
        ),
      );
      // Whoever blocks a club must not keep its word against its will. The notice is not sent across the block.
      if (isHidden && !(confirmation === 'none' && row.confirmation === 'confirmed')) throw notFound();
      // Read under the lock, since the badge may have been revoked after the request arrived.
      const self = confirmation === 'confirmed' ? await this.cards.one(club, club.id) : undefined;
      if (self && !self.verified) throw notVerified();
      if (confirmation === row.confirmation) return this.store.entry(club.id, id);
      if (version && version !== row.version) throw staleEntry(await this.store.entry(club.id, id));

      if (self) refuseFaults(tieFaults(row, rows));

      const wasConfirmed = row.confirmation === 'confirmed';
      await this.store.update(row, {
        confirmation,
        confirmedBy: self?.displayName ?? null,
        ...(confirmation === 'none' && { askedAt: null }),
      });
      // Undoing a refusal is no news until the next answer.
      if (confirmation !== 'pending' || wasConfirmed) {
        const detail = { confirmation: confirmation === 'pending' ? 'none' : confirmation };
        await this.notifier.send(club, userId, { type: 'confirmation', targetId: id, detail });
      }
      return this.store.entry(club.id, id);
    });
  }

  async queue(
    club: Viewer,
    { confirmation, cursor }: ConfirmationsQuery,
  ): Promise<Page<ConfirmationRequest>> {
    const after = cursor ? readRankedCursor(cursor) : undefined;
    // What the club has confirmed stays in its list across a block, so that it can be taken back.
    const listed = confirmation === 'confirmed' ? sql`p.hidden = FALSE` : visibleTo(club, 'p');
    const rows = await this.db.all<
      EntryReadRow & { userId: string; askedAt: number | null; ownerName: string }
    >(sql`
      ${selectEntries(club.id, sql`, e."userId", e."askedAt", ${nameAsSeenBy(club.id, 'p')} AS "ownerName"`)} JOIN profiles p ON p."userId" = e."userId"
      WHERE e."clubId" = ${club.id} AND e.confirmation = ${confirmation ?? 'pending'} AND e."deletedAt" IS NULL
        AND ${listed} ${after ? sql`AND (e."askedAt", e.id) < (${after.rank}, ${after.id})` : empty}
      ORDER BY e."askedAt" DESC, e.id DESC ${PAGE_LIMIT}`);
    const { items, nextCursor } = toPage(rows, ({ askedAt, id }) =>
      writeRankedCursor({ rank: askedAt ?? 0, id }),
    );
    const owners = await this.cards.byId(
      club,
      items.map(({ userId }) => userId),
    );
    return {
      nextCursor,
      items: items.map((row) => {
        const owner = owners.get(row.userId);
        return owner
          ? { ...toEntry(row), owner }
          : { ...toEntry(row), owner: { displayName: row.ownerName }, blocked: true };
      }),
    };
  }

  /** Nobody is left to answer them. What the club confirmed stays confirmed. */
  private async dropRequestsTo(clubId: string): Promise<void> {
    await this.db.run(sql`
      UPDATE history_entries SET confirmation = 'none', "askedAt" = NULL, version = version + 1
      WHERE "clubId" = ${clubId} AND confirmation = 'pending'`);
  }
}
