import { applicantsCsv } from '@cantera/domain/applications/export-csv';
import type { ApplicationsQuery } from '@cantera/domain/applications/inputs';
import type { ReceivedApplication, ReceivedApplicationsPage } from '@cantera/domain/applications/replies';
import {
  APPLICATION_STATUSES,
  type ApplicationStatus,
  type TrialAnswer,
} from '@cantera/domain/applications/statuses';
import { PAGE_SIZE } from '@cantera/domain/common/replies';
import type { Language } from '@cantera/domain/common/wording';
import { fitOf, fitRulesOf, type FitRules } from '@cantera/domain/offers/fit';
import { shownDistanceKm } from '@cantera/domain/profiles/shown-place';
import { Injectable } from '@nestjs/common';
import sql, { empty, join, raw, type Sql } from 'sql-template-tag';
import { Database } from '../common/database/database';
import { isOneOf } from '../common/database/lists';
import { inTurns } from '../common/in-turns';
import { readRankedCursor, toPage, writeRankedCursor, type RankedCursor } from '../common/paging';
import type { Viewer } from '../common/viewer';
import { countApplications } from '../offers/application-counts';
import { toSummary, type SummaryRow } from '../offers/offer-rows';
import { CARD_COLUMNS, toCard, type CardRow } from '../profiles/card-rows';
import type { Profile } from '../profiles/entities/profile.entity';
import { eachVisibleTo } from '../profiles/visibility';
import { watchNoteFor, watchOf, type WatchNote } from '../profiles/watch-notes';
import { ApplicantScores } from './applicant-scores';
import { ApplicationAccess } from './application-access';
import { applicationColumns, toApplication, type ApplicationRow } from './application-rows';

const EXPORTED_AT_ONCE = 200;

type RankedRow = ApplicationRow & CardRow & WatchNote & Pick<Profile, 'lat' | 'lng'> & { score: number };

interface Listing {
  club: Viewer;
  offer: SummaryRow;
  rules: FitRules;
  statuses: readonly ApplicationStatus[];
}

const placeOf = ({ score, applicationId }: RankedRow): RankedCursor => ({ rank: score, id: applicationId });
const isScore = (rank: number): boolean => Number.isInteger(rank) && rank >= 0 && rank < 100;

function toReceived(row: RankedRow, { club, offer, rules }: Listing): ReceivedApplication {
  const distanceKm = shownDistanceKm(offer, row, club.today);
  return {
    ...toApplication(row),
    applicant: { ...toCard(row, club.today), ...watchOf(row), distanceKm },
    fit: fitOf(row, rules),
  };
}

/** An offer's applicants as its club reads them: best fit first, then newest. */
@Injectable()
export class ApplicantsService {
  constructor(
    private readonly db: Database,
    private readonly access: ApplicationAccess,
    private readonly scores: ApplicantScores,
  ) {}

  /** What it lists counts as seen from then on, so the reply still tells which are new. */
  async list(
    club: Viewer,
    offerId: string,
    { status, cursor }: ApplicationsQuery,
  ): Promise<ReceivedApplicationsPage> {
    const after = cursor ? readRankedCursor(cursor, isScore) : undefined;
    const listing = await this.listingOf(club, offerId, status);
    const rows = await this.ranked(listing, after, PAGE_SIZE + 1);
    const { items, nextCursor } = toPage(rows, (last) => writeRankedCursor(placeOf(last)));
    await this.markSeen(offerId, items, club.now);
    return {
      items: items.map((row) => toReceived(row, listing)),
      nextCursor,
      offer: toSummary(listing.offer, club.now),
      counts: after ? undefined : (await countApplications(this.db, club, [offerId]))(offerId).counts,
      attendance: after || status !== 'trial' ? undefined : await this.attendance(club, offerId),
    };
  }

  async csv(club: Viewer, offerId: string, language: Language): Promise<string> {
    const listing = await this.listingOf(club, offerId);
    const { heading, linesOf } = applicantsCsv(language, club.country);
    const parts = [heading];
    let after: RankedCursor | undefined;
    await inTurns(async () => {
      const rows = await this.ranked(listing, after, EXPORTED_AT_ONCE);
      parts.push(linesOf(rows.map((row) => toReceived(row, listing))));
      after = rows.map(placeOf).at(-1);
      return rows.length === EXPORTED_AT_ONCE;
    });
    return parts.join('');
  }

  private async listingOf(
    club: Viewer,
    offerId: string,
    status?: ApplicationStatus | null,
  ): Promise<Listing> {
    const offer = await this.access.ownOffer(club, offerId);
    const rules = fitRulesOf(offer, club.today);
    await this.scores.bringUpToDate(offerId, rules, club.today);
    return { club, offer, rules, statuses: status ? [status] : APPLICATION_STATUSES };
  }

  /** Each status is one ordered range of the index. Only the rows that come first among them are read whole. */
  private ranked(
    { club, offer, statuses }: Listing,
    after: RankedCursor | undefined,
    count: number,
  ): Promise<RankedRow[]> {
    const first = raw(`ORDER BY score DESC, id DESC LIMIT ${count}`);
    const rangeOf = (status: ApplicationStatus): Sql => sql`
      SELECT * FROM (
        SELECT id, score, "applicantId" FROM applications a WHERE "offerId" = ${offer.id} AND status = ${status}
          ${after ? sql`AND (score, id) < (${after.rank}, ${after.id})` : empty}
          AND ${eachVisibleTo(this.db, club, 'a."applicantId"')} ${first}
      ) ${raw(status)}`;
    return this.db.all(sql`
      SELECT ${applicationColumns(club, 'p')}, ${CARD_COLUMNS}, ${watchNoteFor(club)}, p.lat, p.lng, best.score
      FROM (SELECT * FROM (${join(statuses.map(rangeOf), ' UNION ALL ')}) ranges ${first}) best
      JOIN applications a ON a.id = best.id JOIN profiles p ON p."userId" = a."applicantId"
      ORDER BY best.score DESC, best.id DESC`);
  }

  private async attendance(club: Viewer, offerId: string): Promise<ReceivedApplicationsPage['attendance']> {
    const rows = await this.db.all<{ answer: TrialAnswer | null; total: number }>(sql`
      SELECT "trialAnswer" AS answer, COUNT(*) AS total FROM applications a
      WHERE "offerId" = ${offerId} AND status = 'trial' AND ${eachVisibleTo(this.db, club, 'a."applicantId"')}
      GROUP BY "trialAnswer"`);
    const attendance = { accepted: 0, declined: 0, unanswered: 0 };
    for (const { answer, total } of rows) attendance[answer ?? 'unanswered'] = total;
    return attendance;
  }

  private async markSeen(offerId: string, rows: ApplicationRow[], now: number): Promise<void> {
    const ids = rows.filter(({ seenAt }) => seenAt === null).map(({ applicationId }) => applicationId);
    if (ids.length === 0) return;
    await this.db.transaction(async () => {
      await this.access.lockOffer(offerId);
      await this.db.run(
        sql`UPDATE applications SET "seenAt" = COALESCE("seenAt", ${now}) WHERE ${isOneOf(this.db, 'id', ids)}`,
      );
    });
  }
}
