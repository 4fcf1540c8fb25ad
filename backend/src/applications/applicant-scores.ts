import { fitOf, type FitRules } from '@cantera/domain/offers/fit';
import { Injectable } from '@nestjs/common';
import { createHash } from 'node:crypto';
import sql, { raw, type Sql } from 'sql-template-tag';
import { Database } from '../common/database/database';
import { forUpdate } from '../common/database/dialect';
import { isOneOf } from '../common/database/lists';
import { inTurns } from '../common/in-turns';
import { CARD_COLUMNS, type CardRow } from '../profiles/card-rows';
import { ProfileEvents } from '../profiles/profile-events';
import { ApplicationAccess } from './application-access';

const BATCH = 500;

/** Never 0, which marks an application as not scored. */
const fingerprintOf = (rules: FitRules): number =>
  createHash('sha256').update(JSON.stringify(rules)).digest().readInt32BE() || 1;

/**
 * Stores how many of an offer's criteria each applicant meets, so that the best come first by an index.
 * A score stands until its profile changes or the rules do, which they do with the offer and, for ages, with the day.
 */
@Injectable()
export class ApplicantScores {
  constructor(
    private readonly db: Database,
    private readonly access: ApplicationAccess,
    profileEvents: ProfileEvents,
  ) {
    // Unscored rows too: the update then waits for a scoring that read the old profile, and undoes it.
    profileEvents.on(async (accountId) => {
      await db.run(sql`UPDATE applications SET "scoredBy" = 0 WHERE "applicantId" = ${accountId}`);
    });
  }

  async bringUpToDate(offerId: string, rules: FitRules): Promise<void> {
    const fingerprint = fingerprintOf(rules);
    const stale = sql`SELECT id FROM applications WHERE "offerId" = ${offerId} AND "scoredBy" <> ${fingerprint}`;
    if (!(await this.db.one(sql`${stale} LIMIT 1`))) return;
    await inTurns(() => this.db.transaction(() => this.scoreSome(offerId, stale, rules, fingerprint)));
  }

  /** Gives whether there may be more to score. */
  private async scoreSome(
    offerId: string,
    stale: Sql,
    rules: FitRules,
    fingerprint: number,
  ): Promise<boolean> {
    await this.access.lockOffer(offerId);
    const locked = await this.db.all<{ id: string }>(
      sql`${stale} LIMIT ${raw(String(BATCH))} ${forUpdate(this.db)}`,
    );
    const lockedIds = locked.map(({ id }) => id);
    const applicants = await this.db.all<CardRow & { id: string }>(sql`
      SELECT a.id, ${CARD_COLUMNS} FROM applications a JOIN profiles p ON p."userId" = a."applicantId"
      WHERE ${isOneOf(this.db, 'a.id', lockedIds)}`);
    const idsByScore = new Map<number, string[]>();
    for (const applicant of applicants) {
      const score = Object.values(fitOf(applicant, rules)).filter(Boolean).length;
      idsByScore.set(score, [...(idsByScore.get(score) ?? []), applicant.id]);
    }
    for (const [score, ids] of idsByScore) {
      await this.db.run(
        sql`UPDATE applications SET score = ${score}, "scoredBy" = ${fingerprint} WHERE ${isOneOf(this.db, 'id', ids)}`,
      );
    }
    return locked.length === BATCH;
  }
}
