import type { PaidPlan } from '@cantera/domain/billing/plans';
import { Column, Entity, Index, PrimaryColumn } from 'typeorm';
import { OutlivesAccount } from '../../profiles/entities/outlives-account';

/** A purchase that has been used. It outlives its account, so that it can never serve another. */
@Entity('receipts')
@Index('receipts_user', ['userId'])
export class Receipt {
  @PrimaryColumn('text') transactionId!: string;
  @Column('uuid', { nullable: true }) @OutlivesAccount() userId!: string | null;
  @Column('text') plan!: PaidPlan;
  @Column('bigint') createdAt!: number;
}
