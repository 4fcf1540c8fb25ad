import type { ApplicationStatus } from '@cantera/domain/applications/statuses';
import { Column, Entity, ForeignKey, Index, PrimaryColumn } from 'typeorm';
import { OfferRecord } from '../../offers/entities/offer.entity';
import { OfAccount } from '../../profiles/entities/profile.entity';

@Entity('applications')
@Index('applications_offer', ['offerId', 'status', 'applicantId', 'id', 'seenAt'])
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
}
