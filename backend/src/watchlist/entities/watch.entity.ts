import { Column, Entity, Index, PrimaryColumn } from 'typeorm';
import { OfAccount } from '../../profiles/entities/profile.entity';

@Entity('watches')
@Index('watches_club', ['clubId', 'id'])
@Index('watches_person', ['userId'])
export class Watch {
  @PrimaryColumn('uuid') @OfAccount() clubId!: string;
  @PrimaryColumn('uuid') @OfAccount() userId!: string;
  /** Orders the list, latest added first. */
  @Column('uuid') id!: string;
  @Column('text', { nullable: true }) note!: string | null;
}
