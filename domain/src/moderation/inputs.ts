import { Id, OneOf, Optional, Text } from '../input/fields';
import { PageQuery } from '../input/page-query';
import {
  REPORT_OUTCOMES,
  REPORT_STATUSES,
  REPORT_TARGETS,
  type ReportOutcome,
  type ReportStatus,
  type ReportTarget,
} from './replies';

export class ReportInput {
  @OneOf(REPORT_TARGETS) targetType!: ReportTarget;
  @Id() targetId!: string;
  @Text({ max: 1000 }) reason!: string;
  /** The reporter's chat with that account. Its last messages go with the report. */
  @Optional() @Id() conversationId?: string | null;
}

export class ReportDecision {
  @OneOf(REPORT_OUTCOMES) outcome!: ReportOutcome;
  /** The account concerned reads it. */
  @Optional() @Text({ max: 1000 }) reason?: string | null;
}

/** A moderator's reason, which the account concerned reads. */
export class ReasonInput {
  @Text({ max: 1000 }) reason!: string;
}

export class ReportQuery extends PageQuery {
  /** Open unless given. */
  @Optional() @OneOf(REPORT_STATUSES) status?: ReportStatus | null;
}
