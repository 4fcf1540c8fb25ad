import type { Application, Trial } from '@cantera/domain/applications/replies';
import type { ApplicationStatus } from '@cantera/domain/applications/statuses';
import sql, { raw, type Sql } from 'sql-template-tag';
import { toInstant, toInstantOrNull } from '../common/clock';
import type { RawRow } from '../common/database/rows';
import type { Viewer } from '../common/viewer';
import type { Signing } from '../history/signed-spells';
import { isShielded } from '../profiles/shield';
import type { ApplicationRecord } from './entities/application.entity';
import type { TrialPlan } from './trial-plan';

type Unread = 'id' | 'status' | 'score' | 'scoredBy' | 'inPlainSight' | 'toldClosedAt';

export type ApplicationRow = Omit<RawRow<ApplicationRecord>, Unread> & {
  applicationId: string;
  applicationStatus: ApplicationStatus;
  isMinor: boolean | 0 | 1;
};

/**
 * For an `applications` row aliased `a`, with its applicant's profile under the alias given.
 * Two columns are renamed, so that they can sit beside an offer's.
 */
export const applicationColumns = ({ today }: Viewer, applicantAlias: string): Sql =>
  sql`a.id AS "applicationId", a.status AS "applicationStatus", a."offerId", a."applicantId", a."conversationId", a.note,
    a."createdAt", a."seenAt", a.trial, a."trialAnswer", a."trialRevision", a.signing, a."spellId",
    ${isShielded(today, applicantAlias)} AS "isMinor"`;

export const statusIn = (statuses: readonly ApplicationStatus[]): Sql =>
  raw(`status IN ('${statuses.join("', '")}')`);

export const signingOf = ({ applicationStatus, signing }: ApplicationRow): Signing | null =>
  applicationStatus === 'signed' && signing ? (JSON.parse(signing) as Signing) : null;

function trialOf(row: ApplicationRow): Trial | null {
  if (!row.trial || !['trial', 'signed'].includes(row.applicationStatus)) return null;
  const plan = JSON.parse(row.trial) as TrialPlan;
  return {
    ...plan,
    answer: row.trialAnswer,
    revision: row.trialRevision,
    withGuardian: Boolean(row.isMinor),
  };
}

export function toApplication(row: ApplicationRow): Application {
  return {
    id: row.applicationId,
    status: row.applicationStatus,
    offerId: row.offerId,
    applicantId: row.applicantId,
    conversationId: row.conversationId,
    note: row.note,
    createdAt: toInstant(row.createdAt),
    seenAt: toInstantOrNull(row.seenAt),
    trial: trialOf(row),
    season: signingOf(row)?.season ?? null,
    spellId: row.spellId,
  };
}
