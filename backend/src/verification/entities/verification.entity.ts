import type { VerificationKind, VerificationStatus } from '@cantera/domain/verification/replies';
import { Column, Entity, Index, PrimaryColumn } from 'typeorm';
import { OutlivesAccount } from '../../profiles/entities/outlives-account';
import { OfAccount } from '../../profiles/entities/profile.entity';

@Entity('verifications')
@Index('verifications_user', ['userId', 'id'])
@Index('verifications_one_pending', ['userId'], { unique: true, where: "status = 'pending'" })
@Index('verifications_queue', ['status', 'id'])
@Index('verifications_decider', ['decidedBy'])
export class Verification {
  @PrimaryColumn('uuid') id!: string;
  @Column('uuid') @OfAccount() userId!: string;
  @Column('text') kind!: VerificationKind;
  @Column('text') status!: VerificationStatus;
  /** With `birthDate`, what the moderator is shown and what approving puts on the profile. */
  @Column('text') displayName!: string;
  @Column('text', { nullable: true }) birthDate!: string | null;
  @Column('uuid', { nullable: true }) docKey!: string | null;
  @Column('text', { nullable: true }) licenceNumber!: string | null;
  @Column('text', { nullable: true }) reason!: string | null;
  @Column('bigint') createdAt!: number;
  @Column('bigint', { nullable: true }) decidedAt!: number | null;
  @Column('uuid', { nullable: true }) @OutlivesAccount() decidedBy!: string | null;
}
