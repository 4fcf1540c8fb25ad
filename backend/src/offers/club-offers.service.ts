import type { ClubOffersQuery } from '@cantera/domain/offers/inputs';
import type { ClubOffersPage } from '@cantera/domain/offers/replies';
import type { OfferShelf } from '@cantera/domain/offers/statuses';
import { OPEN_OFFER_CAPS } from '@cantera/domain/plans/limits';
import { Injectable } from '@nestjs/common';
import sql, { type Sql } from 'sql-template-tag';
import { countApplications } from './application-counts';
import { Database } from '../common/database/database';
import { newestFirst, toPage } from '../common/paging';
import type { Viewer } from '../common/viewer';
import { OfferEditingService } from './offer-editing.service';
import { isOpenAt, SUMMARY_COLUMNS, toSummary, type SummaryRow } from './offer-rows';

function isOnShelf(shelf: OfferShelf | null | undefined, now: number): Sql {
  const kept = sql`o."deletedAt" IS NULL`;
  switch (shelf) {
    case 'open':
      return isOpenAt(now);
    case 'draft':
      return sql`o.status = 'draft'`;
    case 'closed':
      return sql`${kept} AND o.status <> 'draft' AND NOT (${isOpenAt(now)})`;
    case 'deleted':
      return sql`NOT (${kept}) AND EXISTS (SELECT 1 FROM applications a WHERE a."offerId" = o.id)`;
    default:
      return kept;
  }
}

@Injectable()
export class ClubOffersService {
  constructor(
    private readonly db: Database,
    private readonly editing: OfferEditingService,
  ) {}

  async list(club: Viewer, { status, cursor }: ClubOffersQuery): Promise<ClubOffersPage> {
    const rows = await this.db.all<SummaryRow>(sql`
      SELECT ${SUMMARY_COLUMNS} FROM offers o
      WHERE o."clubId" = ${club.id} AND ${isOnShelf(status, club.now)} ${newestFirst('o.id', cursor)}`);
    const { items, nextCursor } = toPage(rows, ({ id }) => id);
    const offerIds = items.map(({ id }) => id);
    const tallyOf = await countApplications(this.db, club, offerIds);
    return {
      items: items.map((row) => ({ ...toSummary(row, club.now), ...tallyOf(row.id) })),
      nextCursor,
      openCount: await this.editing.openCount(club),
      openCap: OPEN_OFFER_CAPS[club.plan],
    };
  }
}
