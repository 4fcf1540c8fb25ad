import { Column, Entity, Index, PrimaryColumn } from 'typeorm';
import { OfAccount } from '../../profiles/entities/profile.entity';

/** The latest recorded view of one account by another. */
@Entity('profile_views')
@Index('profile_views_viewer', ['viewerId'])
export class ProfileView {
  @PrimaryColumn('uuid') @OfAccount() viewedId!: string;
  @PrimaryColumn('uuid') @OfAccount() viewerId!: string;
  @Column('boolean') viewerIsClub!: boolean;
  @Column('bigint') viewedAt!: number;
}
