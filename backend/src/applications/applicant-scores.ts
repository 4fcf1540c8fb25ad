import type { PlainDate } from '@cantera/domain/common/replies';
import { fitOf, type FitRules } from '@cantera/domain/offers/fit';
import { Injectable } from '@nestjs/common';
import { createHash } from 'node:crypto';
import sql, { raw, type Sql } from 'sql-template-tag';
import { Database } from '../common/database/database';
import { forUpdate } from '../common/database/dialect';
import { jsonRows } from '../common/database/json-rows';
import { isOneOf } from '../common/database/lists';
import { inTurns } from '../common/in-turns';
import { CARD_COLUMNS, type CardRow } from '../profiles/card-rows';
import { ProfileEvents } from '../profiles/profile-events';
import { isShielded } from '../profiles/shield';
import { ApplicationAccess } from './application-access';

const BATCH = 250;

/** Never 0, which marks an application as not scored. */
const fingerprintOf = (rules: FitRules): number =>
  createHash('sha256').update(JSON.stringify(rules)).digest().readInt32BE() || 1;

interface Scoring {
  offerId: string;
  rules: FitRules;
  today: PlainDate;
  fingerprint: number;
}

const staleUnder = ({ offerId, fingerprint }: Scoring): Sql =>
  sql`SELECT id FROM applications WHERE "offerId" = ${offerId} AND "scoredBy" <> ${fingerprint}`;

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
      await db.send(
        sql`UPDATE applications SET "scoredBy" = 0, "inPlainSight" = 0 WHERE "applicantId" = ${accountId}`,
      );
    });
  }

  async bringUpToDate(offerId: string, rules: FitRules, today: PlainDate): Promise<void> {
    const scoring = { offerId, rules, today, fingerprint: fingerprintOf(rules) };
    if (!(await this.db.one(sql`${staleUnder(scoring)} LIMIT 1`))) return;
    await inTurns(() => this.db.transaction(() => this.scoreSome(scoring)));
  }

  /** Gives whether there may be more to score. */
  private async scoreSome(scoring: Scoring): Promise<boolean> {
    const { offerId, rules, today, fingerprint } = scoring;
    await this.access.lockOffer(offerId);
    const locked = await this.db.all<{ id: string }>(
      sql`${staleUnder(scoring)} LIMIT ${raw(String(BATCH))} ${forUpdate(this.db)}`,
    );
    const lockedIds = locked.map(({ id }) => id);
    const applicants = await this.db.all<CardRow & { id: string; isGuarded: boolean | 0 | 1 }>(sql`
      SELECT a.id, ${CARD_COLUMNS}, (p.hidden OR ${isShielded(today, 'p')}) AS "isGuarded"
      FROM applications a JOIN profiles p ON p."userId" = a."applicantId" WHERE ${isOneOf(this.db, 'a.id', lockedIds)}`);
    const scores = applicants.map((applicant) => ({
      id: applicant.id,
      score: Object.values(fitOf(applicant, rules)).filter(Boolean).length,
      plain: applicant.isGuarded ? 0 : 1,
    }));
    await this.db.run(sql`
      UPDATE applications SET score = fresh.score, "inPlainSight" = fresh.plain, "scoredBy" = ${fingerprint}
      FROM ${jsonRows(this.db, 'fresh', { id: 'uuid', score: 'integer', plain: 'integer' }, scores)}
      WHERE applications.id = fresh.id`);
    return locked.length === BATCH;
  }
}
