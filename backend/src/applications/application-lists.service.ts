import type { Page } from '@cantera/domain/common/replies';
import { fitOf, fitRulesOf, type FitRules, type FitTest } from '@cantera/domain/offers/fit';
import type { ApplicationsQuery } from '@cantera/domain/applications/inputs';
import type { ReceivedApplicationsPage, SentApplication } from '@cantera/domain/applications/replies';
import { Injectable } from '@nestjs/common';
import sql, { empty, join, raw, type Sql } from 'sql-template-tag';
import { eachVisibleTo, visibleTo } from '../profiles/visibility';
import { Database } from '../common/database/database';
import { isOneOf } from '../common/database/lists';
import { newestFirst, PAGE_LIMIT, readRankedCursor, toPage, writeRankedCursor } from '../common/paging';
import { found } from '../common/problem';
import type { Viewer } from '../common/viewer';
import {
  offerCardColumns,
  SUMMARY_COLUMNS,
  toOfferCard,
  toSummary,
  type OfferCardRow,
  type SummaryRow,
} from '../offers/offer-rows';
import { CARD_COLUMNS, toCard, type CardRow } from '../profiles/card-rows';
import { countApplications } from '../offers/application-counts';
import { APPLICATION_COLUMNS, toApplication, type ApplicationRow } from './application-rows';

type RankedRow = ApplicationRow & CardRow & { score: number };

const hasStatus = ({ status }: ApplicationsQuery): Sql => (status ? sql`AND a.status = ${status}` : empty);

/** How many of the criteria the profile `p` meets: what `fitOf` ticks, counted by the database. */
function fitScore(rules: FitRules): Sql {
  const passes = (test: FitTest): Sql =>
    test.field === 'birthDate'
      ? sql`p."birthDate" > ${test.after} AND p."birthDate" <= ${test.upTo}`
      : sql`${raw(`p."${test.field}"`)} IN (${join(test.oneOf)})`;
  const points = rules.map(
    ([, tests]) => sql`CASE WHEN ${join(tests.map(passes), ' AND ')} THEN 1 ELSE 0 END`,
  );
  return join(points, ' + ');
}

@Injectable()
export class ApplicationListsService {
  constructor(private readonly db: Database) {}

  async sent(applicant: Viewer, query: ApplicationsQuery): Promise<Page<SentApplication>> {
    const rows = await this.db.all<ApplicationRow & OfferCardRow>(sql`
      SELECT ${APPLICATION_COLUMNS}, ${offerCardColumns(applicant.id)}
      FROM applications a JOIN offers o ON o.id = a."offerId" JOIN profiles p ON p."userId" = o."clubId"
      WHERE a."applicantId" = ${applicant.id} ${hasStatus(query)} AND ${visibleTo(applicant, 'p')}
      ${newestFirst('a.id', query.cursor)}`);
    const sent = rows.map((row) => ({ ...toApplication(row), offer: toOfferCard(row, applicant) }));
    return toPage(sent, ({ id }) => id);
  }

  /** Best fit first, then newest. What it lists counts as seen from then on, so the reply still tells which are new. */
  async received(club: Viewer, offerId: string, query: ApplicationsQuery): Promise<ReceivedApplicationsPage> {
    const offer = found(
      await this.db.one<SummaryRow>(
        sql`SELECT ${SUMMARY_COLUMNS} FROM offers o WHERE o.id = ${offerId} AND o."clubId" = ${club.id}`,
      ),
    );
    const rules = fitRulesOf(offer, club.today);
    const { items, nextCursor } = toPage(await this.rank(club, offerId, rules, query), (last) =>
      writeRankedCursor({ rank: last.score, id: last.applicationId }),
    );
    await this.markSeen(items, club.now);
    return {
      items: items.map((row) => ({
        ...toApplication(row),
        applicant: toCard(row, club.today),
        fit: fitOf(row, rules),
      })),
      nextCursor,
      offer: toSummary(offer, club.now),
      counts: query.cursor ? undefined : (await countApplications(this.db, club, [offerId]))(offerId).counts,
    };
  }

  /** Scores are worked out afresh, since profiles and offers change. Only the page's own rows are read whole. */
  private rank(
    club: Viewer,
    offerId: string,
    rules: FitRules,
    query: ApplicationsQuery,
  ): Promise<RankedRow[]> {
    const isScore = (rank: number): boolean => Number.isInteger(rank) && rank >= 0 && rank < 100;
    const after = query.cursor && readRankedCursor(query.cursor, isScore);
    return this.db.all(sql`
      SELECT ${APPLICATION_COLUMNS}, ${CARD_COLUMNS}, best.score
      FROM (
        SELECT id, score FROM (
          SELECT a.id, ${fitScore(rules)} AS score FROM applications a CROSS JOIN profiles p
          WHERE a."offerId" = ${offerId} ${hasStatus(query)} AND p."userId" = a."applicantId"
            AND ${eachVisibleTo(this.db, club, 'a."applicantId"')}
        ) scored
        ${after ? sql`WHERE (score, id) < (${after.rank}, ${after.id})` : empty}
        ORDER BY score DESC, id DESC ${PAGE_LIMIT}
      ) best
      JOIN applications a ON a.id = best.id JOIN profiles p ON p."userId" = a."applicantId"
      ORDER BY best.score DESC, best.id DESC`);
  }

  private async markSeen(rows: ApplicationRow[], now: number): Promise<void> {
    const ids = rows.filter(({ seenAt }) => seenAt === null).map(({ applicationId }) => applicationId);
    if (ids.length === 0) return;
    await this.db.run(
      sql`UPDATE applications SET "seenAt" = COALESCE("seenAt", ${now}) WHERE ${isOneOf(this.db, 'id', ids)}`,
    );
  }
}
