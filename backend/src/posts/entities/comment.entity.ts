import { Column, Entity, ForeignKey, Index, PrimaryColumn } from 'typeorm';
import { OfAccount } from '../../profiles/entities/profile.entity';
import { Post } from './post.entity';

@Entity('comments')
@Index('comments_post', ['postId', 'id', 'authorId'])
@Index('comments_author', ['authorId', 'shelved', 'postId'])
export class Comment {
  @PrimaryColumn('uuid') id!: string;
  @Column('uuid') @ForeignKey(() => Post, { onDelete: 'CASCADE' }) postId!: string;
  @Column('uuid') @OfAccount() authorId!: string;
  @Column('text') text!: string;
  /** Account ids. */
  @Column('simple-json') mentions!: string[];
  @Column('bigint') createdAt!: number;
  /** Left out of its post's count, while its author is hidden. */
  @Column('integer', { default: 0 }) shelved!: 0 | 1;
}
