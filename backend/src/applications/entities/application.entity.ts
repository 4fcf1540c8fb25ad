import type { ApplicationStatus, TrialAnswer } from '@cantera/domain/applications/statuses';
import { Column, Entity, ForeignKey, Index, PrimaryColumn } from 'typeorm';
import type { Signing } from '../../history/signed-spells';
import { OfferRecord } from '../../offers/entities/offer.entity';
import { OfAccount } from '../../profiles/entities/profile.entity';
import type { TrialPlan } from '../trial-plan';

@Entity('applications')
@Index('applications_offer', [
  'offerId',
  'status',
  'score',
  'id',
  'applicantId',
  'seenAt',
  'scoredBy',
  'inPlainSight',
])
@Index('applications_applicant', ['applicantId', 'id'])
@Index('applications_active', ['applicantId', 'offerId'], { unique: true, where: "status <> 'withdrawn'" })
export class ApplicationRecord {
  @PrimaryColumn('uuid') id!: string;
  @Column('uuid') @ForeignKey(() => OfferRecord, { onDelete: 'CASCADE' }) offerId!: string;
  @Column('uuid') @OfAccount() applicantId!: string;
  @Column('uuid') conversationId!: string;
  @Column('text') status!: ApplicationStatus;
  @Column('bigint') createdAt!: number;
  @Column('bigint', { nullable: true }) seenAt!: number | null;
  @Column('text', { nullable: true }) note!: string | null;
  /** The criteria met, and the fingerprint of the rules that they were counted by: see `ApplicantScores`. */
  @Column('integer', { default: 0 }) score!: number;
  @Column('integer', { default: 0 }) scoredBy!: number;
  /** 1 if the applicant was neither hidden nor shielded when scored, so that a count need not look at the profile. */
  @Column('integer', { default: 0 }) inPlainSight!: 0 | 1;
  /** The last trial stays under other statuses, with its answer, so that a decision can be undone. */
  @Column('simple-json', { nullable: true }) trial!: TrialPlan | null;
  @Column('text', { nullable: true }) trialAnswer!: TrialAnswer | null;
  @Column('integer', { default: 0 }) trialRevision!: number;
  @Column('simple-json', { nullable: true }) signing!: Signing | null;
  /** Stays when the signing is undone or the spell is deleted, so that no application confirms twice. */
  @Column('uuid', { nullable: true }) spellId!: string | null;
  @Column('bigint', { nullable: true }) toldClosedAt!: number | null;
}

/** The columns of an application that nothing has happened to yet. */
export const UNTOUCHED = {
  score: 0,
  scoredBy: 0,
  inPlainSight: 0,
  trial: null,
  trialAnswer: null,
  trialRevision: 0,
  signing: null,
  spellId: null,
  toldClosedAt: null,
} satisfies Partial<ApplicationRecord>;
