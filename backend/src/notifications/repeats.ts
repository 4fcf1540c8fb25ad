import type { NotificationSubject } from '@cantera/domain/notifications/types';
import { millisecondsInDay } from 'date-fns/constants';
import sql, { type Sql } from 'sql-template-tag';

/**
 * What becomes of a notice that says the same as one of the last day. A request made again is `dropped`.
 * An answer may have changed in between, so the latest `replaces` its twin.
 */
export function ruleForRepeats({ type, detail }: NotificationSubject): 'dropped' | 'replaces' | undefined {
  if (type === 'application') return 'dropped';
  if (type === 'status') return detail.status === 'withdrawn' ? 'dropped' : 'replaces';
  if (type === 'confirmation') return detail.confirmation === 'pending' ? 'dropped' : 'replaces';
  return undefined;
}

/** The stored notices, aliased `twin`, that say the same as the new one, aliased `n`. */
export function isTwin(actor: { id: string; now: number }, type: NotificationSubject['type']): Sql {
  // Applying again makes another application, and the detail names its offer.
  const sameTarget = type === 'confirmation' ? sql`twin."targetId" = n."targetId"` : sql`TRUE`;
  return sql`twin."actorId" = ${actor.id} AND twin."userId" = n."recipientId"
    AND twin."createdAt" > ${actor.now - millisecondsInDay} AND twin.type = ${type} AND twin.detail = n.detail AND ${sameTarget}`;
}
