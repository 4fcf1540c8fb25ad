import { Entity, PrimaryColumn } from 'typeorm';
import { OfAccount } from '../../profiles/entities/profile.entity';

export type OpenKind = 'profile' | 'offer';

/** A profile or an offer that a free account has opened in a month. Usage is the count of these rows. */
@Entity('opens')
export class Open {
  @PrimaryColumn('uuid') @OfAccount() userId!: string;
  @PrimaryColumn('text') month!: string;
  @PrimaryColumn('text') kind!: OpenKind;
  @PrimaryColumn('uuid') targetId!: string;
}
