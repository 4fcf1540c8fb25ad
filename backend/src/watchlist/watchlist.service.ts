import type { Page } from '@cantera/domain/common/replies';
import type { Card } from '@cantera/domain/profiles/replies';
import type { WatchInput } from '@cantera/domain/watchlist/inputs';
import { WATCHED_MAX } from '@cantera/domain/watchlist/limits';
import { Injectable } from '@nestjs/common';
import sql from 'sql-template-tag';
import { Database } from '../common/database/database';
import { newId } from '../common/ids';
import { newestFirst, toPage } from '../common/paging';
import { found, Problem } from '../common/problem';
import type { Viewer } from '../common/viewer';
import { CARD_COLUMNS, toCard, type CardRow } from '../profiles/card-rows';
import { eachVisibleTo, visibleTo } from '../profiles/visibility';
import { watchNoteFor, watchOf, type WatchNote } from '../profiles/watch-notes';
import { Watch } from './entities/watch.entity';
import { findProspect } from './prospects';

const listIsFull = (): Problem =>
  new Problem(400, 'watchlist_full', {
    es: `La lista de seguimiento admite ${WATCHED_MAX} personas. Quita a alguien primero.`,
    en: `The watch list holds ${WATCHED_MAX} people. Remove someone first.`,
  });

/** It spends no open and tells no one. Someone whom the club cannot see stays out of it, note and all, until it can. */
@Injectable()
export class WatchlistService {
  constructor(private readonly db: Database) {}

  async list(club: Viewer, cursor?: string | null): Promise<Page<Card>> {
    const rows = await this.db.all<CardRow & WatchNote & { id: string }>(sql`
      SELECT kept.id, ${CARD_COLUMNS}, ${watchNoteFor(club)} FROM watches kept JOIN profiles p ON p."userId" = kept."userId"
      WHERE kept."clubId" = ${club.id} AND ${visibleTo(club, 'p')} ${newestFirst('kept.id', cursor)}`);
    const { items, nextCursor } = toPage(rows, ({ id }) => id);
    return { items: items.map((row) => ({ ...toCard(row, club.today), ...watchOf(row) })), nextCursor };
  }

  watch(club: Viewer, userId: string, { note }: WatchInput): Promise<Card> {
    return this.db.transaction(async () => {
      await this.db.lockAccounts(club.id);
      const row = await findProspect(this.db, club, userId);
      const key = { clubId: club.id, userId };
      if (row.watchNote === null) {
        if ((await this.count(club)) >= WATCHED_MAX) throw listIsFull();
        await this.db.orm.insert(Watch, { ...key, id: newId(), note });
      } else if (note !== undefined) await this.db.orm.update(Watch, key, { note });
      const watchNote = (note === undefined ? row.watchNote : note) ?? '';
      return { ...toCard(row, club.today), ...watchOf({ watchNote }) };
    });
  }

  async stopWatching(club: Viewer, userId: string): Promise<void> {
    await this.db.orm.delete(Watch, { clubId: club.id, userId });
  }

  /** Only those in sight count, since the club could not remove the others. */
  private async count(club: Viewer): Promise<number> {
    const counted = await this.db.one<{ total: number }>(sql`
      SELECT COUNT(*) AS total FROM watches w
      WHERE w."clubId" = ${club.id} AND ${eachVisibleTo(this.db, club, 'w."userId"')}`);
    return found(counted).total;
  }
}
