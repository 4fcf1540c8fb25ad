import type { ReportOutcome, ReportStatus, ReportTarget } from '@cantera/domain/moderation/replies';
import { Column, Entity, Index, PrimaryColumn } from 'typeorm';
import { OutlivesAccount } from '../../profiles/entities/outlives-account';
import { OfAccount } from '../../profiles/entities/profile.entity';

@Entity('reports')
@Index('reports_reporter', ['reporterId'])
@Index('reports_account', ['accountId'])
@Index('reports_one_open', ['targetId', 'reporterId'], { unique: true, where: "status = 'open'" })
@Index('reports_queue', ['status', 'id'])
@Index('reports_decider', ['decidedBy'])
export class Report {
  @PrimaryColumn('uuid') id!: string;
  @Column('uuid', { nullable: true }) @OutlivesAccount() reporterId!: string | null;
  /** The reported account, or the author of the post or comment. */
  @Column('uuid') @OfAccount() accountId!: string;
  @Column('text') targetType!: ReportTarget;
  @Column('uuid') targetId!: string;
  @Column('text') status!: ReportStatus;
  /** Erased with the reporter. */
  @Column('text', { nullable: true }) reason!: string | null;
  /** A copy of the target's text, so that editing or deleting it hides nothing from the moderator. */
  @Column('text', { nullable: true }) text!: string | null;
  @Column('bigint') createdAt!: number;
  @Column('text', { nullable: true }) outcome!: ReportOutcome | null;
  @Column('bigint', { nullable: true }) decidedAt!: number | null;
  @Column('uuid', { nullable: true }) @OutlivesAccount() decidedBy!: string | null;
}
