import type { Sport } from '@cantera/domain/catalog/enums';
import type { SearchTarget } from '@cantera/domain/matching/inputs';
import type { Filters } from '@cantera/domain/search/editing';
import { Column, Entity, Index, PrimaryColumn } from 'typeorm';
import { OfAccount } from '../../profiles/entities/profile.entity';

export const ANY_SPORT = 'any';

@Entity('saved_searches')
@Index('saved_searches_user', ['userId', 'id'])
@Index('saved_searches_offers', ['sport', 'id'], { where: "target = 'offers'" })
@Index('saved_searches_due', ['dueAt'], { where: "target = 'people'" })
export class StoredSearch {
  @PrimaryColumn('uuid') id!: string;
  @Column('uuid') @OfAccount() userId!: string;
  @Column('text') target!: SearchTarget;
  /** The query's, so that a new offer is tried against its own sport's searches only. */
  @Column('text') sport!: Sport | typeof ANY_SPORT;
  @Column('bigint') createdAt!: number;
  /** When it was last opened. */
  @Column('bigint') seenAt!: number;
  /** For a search of people: when its owner was last told of new ones, and when it is next looked at. */
  @Column('bigint') toldAt!: number;
  @Column('bigint') dueAt!: number;
  @Column('text', { nullable: true }) name!: string | null;
  @Column('simple-json') query!: Filters;
}
