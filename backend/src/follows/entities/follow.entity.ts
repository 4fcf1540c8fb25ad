import { Column, Entity, Index, PrimaryColumn } from 'typeorm';
import { OfAccount } from '../../profiles/entities/profile.entity';

@Entity('follows')
@Index('follows_followee', ['followeeId', 'createdAt', 'followerId'])
@Index('follows_follower', ['followerId', 'createdAt', 'followeeId'])
export class Follow {
  @PrimaryColumn('uuid') @OfAccount() followerId!: string;
  @PrimaryColumn('uuid') @OfAccount() followeeId!: string;
  @Column('bigint') createdAt!: number;
  /** The `born` of the count that it is in, besides the total. Triggers set it. */
  @Column('text', { nullable: true }) born?: string | null;
}
