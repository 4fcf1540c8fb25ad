import { Column, Entity, PrimaryColumn } from 'typeorm';
import { BYTE_ORDER } from '../../common/database/word-prefix';

/** How many follows a profile has, or likes or comments a post. Triggers keep it, and no code writes it. */
@Entity('tie_counts')
export class TieCount {
  @PrimaryColumn('uuid') ownerId!: string;
  @PrimaryColumn('text', { collation: BYTE_ORDER }) kind!: 'follows' | 'likes' | 'comments';
  /** Empty for them all. Otherwise the count is of the young players born on this date, and `9` of those with none. */
  @PrimaryColumn('text', { collation: BYTE_ORDER }) born!: string;
  @Column('integer') total!: number;
}
