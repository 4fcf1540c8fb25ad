import { Entity, ForeignKey, Index, PrimaryColumn } from 'typeorm';
import { Post } from '../../posts/entities/post.entity';
import { OfAccount } from '../../profiles/entities/profile.entity';

@Entity('shelved_likes')
@Index('shelved_likes_user', ['userId'])
export class ShelvedLike {
  @PrimaryColumn('uuid') @ForeignKey(() => Post, { onDelete: 'CASCADE' }) postId!: string;
  @PrimaryColumn('uuid') @OfAccount() userId!: string;
}
