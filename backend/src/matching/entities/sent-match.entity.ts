import { Column, Entity, Index, PrimaryColumn } from 'typeorm';
import { OfAccount } from '../../profiles/entities/profile.entity';

/** Who has been told of which offer. It is kept for a day, which is as long as the caps need it. */
@Entity('sent_matches')
@Index('sent_matches_club', ['clubId'])
@Index('sent_matches_time', ['sentAt'])
export class SentMatch {
  @PrimaryColumn('uuid') @OfAccount() userId!: string;
  @PrimaryColumn('uuid') offerId!: string;
  @Column('uuid') @OfAccount() clubId!: string;
  @Column('bigint') sentAt!: number;
}
