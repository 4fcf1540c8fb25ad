import type { MediaKind } from '@cantera/domain/media/limits';
import { Column, Entity, Index, PrimaryColumn } from 'typeorm';
import { OfAccount } from '../../profiles/entities/profile.entity';

@Entity('uploads')
@Index('uploads_owner', ['ownerId'])
export class Upload {
  /** Random, because knowing it is enough to fetch a photo. It is also the media's key. */
  @PrimaryColumn('uuid') id!: string;
  /** Null once its owner has let it go while it is held. */
  @Column('uuid', { nullable: true }) @OfAccount() ownerId!: string | null;
  /** How many reports keep it, as evidence, from being erased. */
  @Column('integer', { default: 0 }) holds!: number;
  /** In bytes: as declared until it is ready, and then as stored. It is 0 for what release 0.1.0 stored. */
  @Column('integer', { default: 0 }) size!: number;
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
  @Column('boolean', { nullable: true }) hasPoster!: boolean | null;
  @Column('bigint') createdAt!: number;
}
