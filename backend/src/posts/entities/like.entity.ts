import { Entity, ForeignKey, Index, PrimaryColumn } from 'typeorm';
import { OfAccount } from '../../profiles/entities/profile.entity';
import { Post } from './post.entity';

@Entity('likes')
@Index('likes_user', ['userId'])
export class Like {
  @PrimaryColumn('uuid') @ForeignKey(() => Post, { onDelete: 'CASCADE' }) postId!: string;
  @PrimaryColumn('uuid') @OfAccount() userId!: string;
}
