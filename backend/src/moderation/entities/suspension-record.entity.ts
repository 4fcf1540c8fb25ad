import { Column, Entity, Index, PrimaryColumn } from 'typeorm';
import { OutlivesAccount } from '../../profiles/entities/outlives-account';
import { OfAccount } from '../../profiles/entities/profile.entity';

@Entity('suspensions')
@Index('suspensions_account', ['accountId'])
@Index('suspensions_in_force', ['id'], { where: '"liftedAt" IS NULL' })
@Index('suspensions_suspender', ['suspendedBy'])
@Index('suspensions_lifter', ['liftedBy'])
export class SuspensionRecord {
  @PrimaryColumn('uuid') id!: string;
  @Column('uuid') @OfAccount() accountId!: string;
  @Column('bigint') suspendedAt!: number;
  @Column('uuid', { nullable: true }) @OutlivesAccount() suspendedBy!: string | null;
  @Column('bigint', { nullable: true }) liftedAt!: number | null;
  @Column('uuid', { nullable: true }) @OutlivesAccount() liftedBy!: string | null;
}
