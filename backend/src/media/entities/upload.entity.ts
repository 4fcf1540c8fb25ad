import type { MediaKind } from '@cantera/domain/media/limits';
import { Column, Entity, Index, PrimaryColumn } from 'typeorm';
import { OfAccount } from '../../profiles/entities/profile.entity';

@Entity('uploads')
@Index('uploads_owner', ['ownerId'])
export class Upload {
  /** Random, because knowing it is enough to fetch a photo or a video. It is also the media's key. */
  @PrimaryColumn('uuid') id!: string;
  @Column('uuid') @OfAccount() ownerId!: string;
  @Column('text') kind!: MediaKind;
  @Column('text') contentType!: string;
  /** Checked, cleaned of location data and in place. */
  @Column('boolean') ready!: boolean;
  /** In use by a profile, a post or a verification request. */
  @Column('boolean') claimed!: boolean;
  /** An upload that is not ready counts as failed from this instant. Arriving bytes keep putting it off. */
  @Column('bigint') failsAt!: number;
  /** Of a ready video. */
  @Column('double precision', { nullable: true }) seconds!: number | null;
  @Column('double precision', { nullable: true }) aspectRatio!: number | null;
  @Column('bigint') createdAt!: number;
}
