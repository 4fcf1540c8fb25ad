import type { ApplicationReceipt } from '@cantera/domain/offers/replies';
import type { ApplicationStatus } from '@cantera/domain/applications/statuses';
import { Injectable } from '@nestjs/common';
import sql, { type Sql } from 'sql-template-tag';
import { visibleTo } from '../profiles/visibility';
import { Database } from '../common/database/database';
import { found } from '../common/problem';
import type { Viewer } from '../common/viewer';
import { isActiveApplicationOf } from './offer-rows';

interface StandingRow {
  applicationId: string | null;
  applicationStatus: ApplicationStatus;
  conversationId: string;
  everApplied: boolean | 0 | 1;
}

export interface ReachedOffer<Row> {
  row: Row;
  /** The viewer's active application. */
  application: ApplicationReceipt | null;
  /** An offer that the viewer has applied to, even if they withdrew, never costs another open. */
  everApplied: boolean;
}

@Injectable()
export class OfferAccess {
  constructor(private readonly db: Database) {}

  /** Reads `columns` of an offer `o` and its club `p`. Deleted and hidden offers, and others' drafts, answer 404. */
  async reach<Row>(viewer: Viewer, id: string, columns: Sql): Promise<ReachedOffer<Row>> {
    const row = found(
      await this.db.one<Row & StandingRow>(sql`
        SELECT ${columns}, mine.id AS "applicationId", mine.status AS "applicationStatus", mine."conversationId",
          mine.id IS NOT NULL OR EXISTS (
            SELECT 1 FROM applications a WHERE a."offerId" = o.id AND a.status = 'withdrawn' AND a."applicantId" = ${viewer.id}
          ) AS "everApplied"
        FROM offers o JOIN profiles p ON p."userId" = o."clubId"
        LEFT JOIN applications mine ON ${isActiveApplicationOf(viewer.id)}
        WHERE o.id = ${id} AND o."deletedAt" IS NULL AND ${visibleTo(viewer, 'p')}
          AND (o.status <> 'draft' OR o."clubId" = ${viewer.id})`),
    );
    const { applicationId, applicationStatus, conversationId } = row;
    return {
      row,
      application: applicationId ? { id: applicationId, status: applicationStatus, conversationId } : null,
      everApplied: Boolean(row.everApplied),
    };
  }
}
