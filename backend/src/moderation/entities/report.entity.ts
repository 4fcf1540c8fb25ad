import type {
  ReportedMessage,
  ReportedProfile,
  ReportOutcome,
  ReportStatus,
  ReportTarget,
} from '@cantera/domain/moderation/replies';
import { Column, Entity, Index, PrimaryColumn } from 'typeorm';
import { OutlivesAccount } from '../../profiles/entities/outlives-account';

/** `profile`, `text`, `mediaKey` and `messages` are the copy of what was reported, which the decision erases. */
@Entity('reports')
@Index('reports_reporter', ['reporterId'])
@Index('reports_account', ['accountId'])
@Index('reports_open', ['targetId'], { where: "status = 'open'" })
@Index('reports_queue', ['status', 'id'])
@Index('reports_decider', ['decidedBy'])
@Index('reports_due', ['keptUntil'], { where: '"keptUntil" IS NOT NULL' })
export class Report {
  @PrimaryColumn('uuid') id!: string;
  @Column('uuid', { nullable: true }) @OutlivesAccount() reporterId!: string | null;
  /** The reported account, or the author of the post or comment. */
  @Column('uuid', { nullable: true }) @OutlivesAccount() accountId!: string | null;
  @Column('text') targetType!: ReportTarget;
  @Column('uuid') targetId!: string;
  @Column('text') status!: ReportStatus;
  /** Erased with the reporter, as are their own `messages`. */
  @Column('text', { nullable: true }) reason!: string | null;
  @Column('simple-json', { nullable: true }) profile!: ReportedProfile | null;
  @Column('text', { nullable: true }) text!: string | null;
  /** A post's video or an account's photo, which the report holds. */
  @Column('uuid', { nullable: true }) mediaKey!: string | null;
  @Column('simple-json', { nullable: true }) messages!: ReportedMessage[] | null;
  /** Set when the reported account is deleted. The whole report is erased then. */
  @Column('bigint', { nullable: true }) keptUntil!: number | null;
  @Column('bigint') createdAt!: number;
  @Column('text', { nullable: true }) outcome!: ReportOutcome | null;
  @Column('text', { nullable: true }) decisionReason!: string | null;
  @Column('bigint', { nullable: true }) decidedAt!: number | null;
  @Column('uuid', { nullable: true }) @OutlivesAccount() decidedBy!: string | null;
}
