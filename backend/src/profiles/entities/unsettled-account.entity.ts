import { Entity, PrimaryColumn } from 'typeorm';
import { OfAccount } from './profile.entity';

/** A hidden account whose follows, likes and comments are on their way out of the counts, or back into them. */
@Entity('unsettled_accounts')
export class UnsettledAccount {
  @PrimaryColumn('uuid') @OfAccount() accountId!: string;
}
