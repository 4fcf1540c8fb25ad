import { Column, Entity, Index, PrimaryColumn } from 'typeorm';
import { OfAccount } from '../../profiles/entities/profile.entity';

@Entity('posts')
@Index('posts_author', ['authorId', 'id'])
@Index('posts_highlights', ['authorId', 'id', 'videoKey'], { where: '"videoKey" IS NOT NULL' })
@Index('posts_next_video', ['nextVideoKey'], { where: '"nextVideoKey" IS NOT NULL' })
export class Post {
  @PrimaryColumn('uuid') id!: string;
  @Column('uuid') @OfAccount() authorId!: string;
  /** Empty only beside a video. */
  @Column('text') text!: string;
  /** Account ids. */
  @Column('simple-json') mentions!: string[];
  /** The upload, whose state is the post's `videoStatus`. */
  @Column('uuid', { nullable: true }) videoKey!: string | null;
  /** An upload that takes the place of `videoKey` once it is ready. */
  @Column('uuid', { nullable: true }) nextVideoKey?: string | null;
  @Column('bigint') createdAt!: number;
  @Column('bigint', { nullable: true }) editedAt!: number | null;
}
