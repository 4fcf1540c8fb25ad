import { Column, Entity, Index, PrimaryColumn } from 'typeorm';
import { OfAccount } from '../../profiles/entities/profile.entity';

/** How an account looked to a viewer when a block parted them. */
@Entity('frozen_looks')
@Index('frozen_looks_account', ['accountId'])
export class FrozenLook {
  @PrimaryColumn('uuid') @OfAccount() viewerId!: string;
  @PrimaryColumn('uuid') @OfAccount() accountId!: string;
  @Column('text') displayName!: string;
  /** A copy of the photo, made only for a pair who have a chat. */
  @Column('uuid', { nullable: true }) photoKey!: string | null;
}
