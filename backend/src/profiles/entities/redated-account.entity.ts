import { Column, Entity, PrimaryColumn } from 'typeorm';
import { OfAccount } from './profile.entity';

/** A player whose follows and likes may still be counted under an earlier birth date. A trigger lists them. */
@Entity('redated_accounts')
export class RedatedAccount {
  @PrimaryColumn('uuid') @OfAccount() accountId!: string;
  /** Where the work has got to: follows come first, and each kind in the order of its owners. */
  @Column('text') kind!: 'follows' | 'likes';
  @Column('uuid') afterId!: string;
}
