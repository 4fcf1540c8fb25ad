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
}

export class ReportDecision {
  @OneOf(REPORT_OUTCOMES) outcome!: ReportOutcome;
}

export class ReportQuery extends PageQuery {
  /** Open unless given. */
  @Optional() @OneOf(REPORT_STATUSES) status?: ReportStatus | null;
}
