import type { Instant } from '../common/replies';
import type { Card } from '../profiles/replies';

export const REPORT_TARGETS = ['user', 'post', 'comment'] as const;
export type ReportTarget = (typeof REPORT_TARGETS)[number];

export const REPORT_STATUSES = ['open', 'closed'] as const;
export type ReportStatus = (typeof REPORT_STATUSES)[number];

export const REPORT_OUTCOMES = ['dismissed', 'removed', 'suspended', 'removed_and_suspended'] as const;
export type ReportOutcome = (typeof REPORT_OUTCOMES)[number];

export const REPORTED_MESSAGES = 20;

export interface ReportedProfile {
  username: string;
  displayName: string;
}

export interface ReportedMessage {
  byReporter: boolean;
  body: string;
  createdAt: Instant;
}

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
  /** The reported account, or the author of the post or comment, as it is now. Null once it is erased. */
  account: Card | null;
  accountDeleted: boolean;
  accountSuspended: boolean;
  /** With the next four, the copy made when it was reported. They are null once the report is decided. */
  profile: ReportedProfile | null;
  /** The post, comment or bio. */
  text: string | null;
  /** These two need a moderator's token. */
  videoUrl: string | null;
  photoUrl: string | null;
  /** Of a report from a chat, oldest first. */
  messages: ReportedMessage[] | null;
  /** The post or comment no longer exists. */
  contentGone: boolean;
  /** The post's text or video has changed since. `textNow` is the new text, if that did. */
  contentEdited: boolean;
  textNow: string | null;
  createdAt: Instant;
  outcome: ReportOutcome | null;
  decisionReason: string | null;
  decidedAt: Instant | null;
  /** The moderator's username. */
  decidedBy: string | null;
}

export interface Suspension {
  id: string;
  account: Card;
  accountDeleted: boolean;
  reason: string | null;
  suspendedAt: Instant;
  /** The moderator's username. */
  suspendedBy: string | null;
}
