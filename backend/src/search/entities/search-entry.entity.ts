import { Column, Entity, Index, PrimaryColumn } from 'typeorm';
import { BYTE_ORDER } from '../../common/database/word-prefix';
import { OfAccount } from '../../profiles/entities/profile.entity';

const DIGEST = ['userId', 'traits', 'born', 'nameSketch', 'clubSketch'];

/** A column that a search can start from. Its index lists the accounts of one value by id. */
const Key = (): PropertyDecorator => (target, property) => {
  const key = String(property);
  Column({ type: 'text', nullable: true, collation: BYTE_ORDER })(target, property);
  Index(`search_${key}`, [key, ...DIGEST], { where: `"${key}" IS NOT NULL` })(target.constructor);
};

/** What search keeps about one visible account. Each index carries the digest, so a walk never leaves it. */
@Entity('search_entries')
@Index('search_everyone', ['userId', 'traits', 'born'])
@Index('search_place', ['cell', 'x', 'y', 'z', ...DIGEST])
export class SearchEntry {
  @PrimaryColumn('uuid') @OfAccount() userId!: string;
  /** Every facet, packed by `packFacets`. */
  @Column('bigint') traits!: number;
  /** The birth date as the number YYYYMMDD, or 0. */
  @Column('integer') born!: number;
  /** `sketchOf` the words of the name, username and specialty. */
  @Column('bigint') nameSketch!: number;
  /** `sketchOf` the words of the clubs played at. */
  @Column('bigint') clubSketch!: number;
  @Column('integer', { nullable: true }) cell!: number | null;
  @Column('double precision', { nullable: true }) x!: number | null;
  @Column('double precision', { nullable: true }) y!: number | null;
  @Column('double precision', { nullable: true }) z!: number | null;
  @Key() category!: string | null;
  @Key() region!: string | null;
  @Key() position!: string | null;
  @Key() role!: string | null;
  @Key() confirmed!: string | null;
  @Key() verified!: string | null;
  /** The year alone, because the order of results would give a whole date away. */
  @Key() birthYear!: string | null;
  @Key() band!: string | null;
  @Key() sport!: string | null;
  @Key() branch!: string | null;
  /** The keys of the account's `SearchWord` rows, by which they are deleted. */
  @Column('simple-json') words!: string[];
}
