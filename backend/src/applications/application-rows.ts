import type { Application } from '@cantera/domain/applications/replies';
import sql from 'sql-template-tag';
import { toInstant, toInstantOrNull } from '../common/clock';
import type { ApplicationRecord } from './entities/application.entity';

export type ApplicationRow = Omit<ApplicationRecord, 'id' | 'status'> & {
  applicationId: string;
  applicationStatus: ApplicationRecord['status'];
};

/** For an `applications` row aliased `a`. Two columns are renamed, so that they can sit beside an offer's. */
export const APPLICATION_COLUMNS = sql`a.id AS "applicationId", a.status AS "applicationStatus",
  a."offerId", a."applicantId", a."conversationId", a.note, a."createdAt", a."seenAt"`;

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
    trial: null,
    season: null,
    spellId: null,
  };
}
