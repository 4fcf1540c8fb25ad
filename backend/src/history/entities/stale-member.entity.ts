import { Entity, PrimaryColumn } from 'typeorm';
import { OfAccount } from '../../profiles/entities/profile.entity';

/** Someone whose career is not yet in step with a club's new name, or with the loss of its badge. */
@Entity('stale_members')
export class StaleMember {
  @PrimaryColumn('uuid') @OfAccount() clubId!: string;
  @PrimaryColumn('uuid') @OfAccount() userId!: string;
}
