import type { Instant } from '../common/replies';
import type { Card } from '../profiles/replies';

export const REPORT_TARGETS = ['user', 'post', 'comment'] as const;
export type ReportTarget = (typeof REPORT_TARGETS)[number];

export const REPORT_STATUSES = ['open', 'closed'] as const;
export type ReportStatus = (typeof REPORT_STATUSES)[number];

export const REPORT_OUTCOMES = ['dismissed', 'removed', 'suspended'] as const;
export type ReportOutcome = (typeof REPORT_OUTCOMES)[number];

export interface FiledReport {
  id: string;
  targetType: ReportTarget;
  targetId: string;
  status: ReportStatus;
}

export interface QueuedReport extends FiledReport {
  /** Null, with `reporter` and `reason`, once that account is erased. */
  reporterId: string | null;
  reporter: Card | null;
  reason: string | null;
  /** The reported account, or the author of the post or comment. */
  account: Card;
  /** The post, comment or bio as it read when it was reported. */
  text: string | null;
  videoUrl: string | null;
  /** The post or comment no longer exists. */
  contentGone: boolean;
  createdAt: Instant;
  outcome: ReportOutcome | null;
  decidedAt: Instant | null;
  /** The moderator's username. */
  decidedBy: string | null;
}

export interface Suspension {
  id: string;
  account: Card;
  suspendedAt: Instant;
  /** The moderator's username. */
  suspendedBy: string | null;
}
