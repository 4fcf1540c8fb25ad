import { Column, Entity, ForeignKey, Index, PrimaryColumn } from 'typeorm';
import { OfAccount } from '../../profiles/entities/profile.entity';
import { Post } from './post.entity';

@Entity('likes')
@Index('likes_user', ['userId', 'postId'])
export class Like {
  @PrimaryColumn('uuid') @ForeignKey(() => Post, { onDelete: 'CASCADE' }) postId!: string;
  @PrimaryColumn('uuid') @OfAccount() userId!: string;
  /** The `born` of the count that it is in, besides the total. Triggers set it. */
  @Column('text', { nullable: true }) born?: string | null;
}
