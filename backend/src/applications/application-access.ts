import type { Party } from '@cantera/domain/applications/statuses';
import { Injectable } from '@nestjs/common';
import sql, { type Sql } from 'sql-template-tag';
import { Database } from '../common/database/database';
import { forUpdate } from '../common/database/dialect';
import { isOneOf } from '../common/database/lists';
import { found } from '../common/problem';
import type { Viewer } from '../common/viewer';
import { SUMMARY_COLUMNS, type SummaryRow } from '../offers/offer-rows';
import { visibleTo } from '../profiles/visibility';
import { applicationColumns, type ApplicationRow } from './application-rows';

export const partyOf = ({ accountType }: Viewer): Party => (accountType === 'club' ? 'club' : 'applicant');

export interface PartyRow extends ApplicationRow {
  otherId: string;
  otherName: string;
  otherVerified: boolean | 0 | 1;
  offerTitle: string | null;
}

/**
 * Finds applications for the two accounts that they concern; to anyone else they answer 404.
 * Whatever changes an application first locks its offer, so that changes take turns and each reads the last one's result.
 */
@Injectable()
export class ApplicationAccess {
  constructor(private readonly db: Database) {}

  ownOffer(club: Viewer, offerId: string): Promise<SummaryRow> {
    return this.offer(sql`o.id = ${offerId} AND o."clubId" = ${club.id}`);
  }

  lockOwnOffer(club: Viewer, offerId: string): Promise<SummaryRow> {
    return this.offer(sql`o.id = ${offerId} AND o."clubId" = ${club.id} ${forUpdate(this.db)}`);
  }

  lockOffer(offerId: string): Promise<SummaryRow> {
    return this.offer(sql`o.id = ${offerId} ${forUpdate(this.db)}`);
  }

  async lock(viewer: Viewer, id: string): Promise<{ offer: SummaryRow; row: PartyRow }> {
    const offer = await this.offer(
      sql`o.id = (SELECT "offerId" FROM applications WHERE id = ${id}) ${forUpdate(this.db)}`,
    );
    return { offer, row: await this.read(viewer, id) };
  }

  async read(viewer: Viewer, id: string): Promise<PartyRow> {
    const [applicant, club] = [sql`a."applicantId"`, sql`o."clubId"`];
    const [own, other] = partyOf(viewer) === 'club' ? [club, applicant] : [applicant, club];
    return found(
      await this.db.one<PartyRow>(sql`
        SELECT ${applicationColumns(viewer, 'applicant')}, o.title AS "offerTitle",
          p."userId" AS "otherId", p."displayName" AS "otherName", p.verified AS "otherVerified"
        FROM applications a JOIN offers o ON o.id = a."offerId" JOIN profiles p ON p."userId" = ${other}
        JOIN profiles applicant ON applicant."userId" = a."applicantId"
        WHERE a.id = ${id} AND ${own} = ${viewer.id} AND ${visibleTo(viewer, 'p')}`),
    );
  }

  /** Those of the ids that are applications to this offer of the club's, from people whom it can see. */
  async received(club: Viewer, offerId: string, ids: string[]): Promise<ApplicationRow[]> {
    const rows = await this.db.all<ApplicationRow>(sql`
      SELECT ${applicationColumns(club, 'p')} FROM applications a JOIN profiles p ON p."userId" = a."applicantId"
      WHERE ${isOneOf(this.db, 'a.id', ids)} AND ${visibleTo(club, 'p')}`);
    return rows.filter((row) => row.offerId === offerId);
  }

  private async offer(condition: Sql): Promise<SummaryRow> {
    return found(
      await this.db.one<SummaryRow>(sql`SELECT ${SUMMARY_COLUMNS} FROM offers o WHERE ${condition}`),
    );
  }
}
