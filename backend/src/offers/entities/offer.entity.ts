import type { Branch, Level, Sport, TargetRole } from '@cantera/domain/catalog/enums';
import type { OfferStatus } from '@cantera/domain/offers/statuses';
import { Column, Entity, Index, PrimaryColumn } from 'typeorm';
import { OfAccount } from '../../profiles/entities/profile.entity';

const OPEN = { where: "status = 'open'" };
/** Lists filter on these, and test them without leaving the index. */
const FILTERED = [
  'endsAt',
  'sport',
  'targetRole',
  'positionCode',
  'categoryCode',
  'level',
  'branch',
  'ageMin',
  'ageMax',
];

@Entity('offers')
@Index('offers_club', ['clubId', 'id'])
@Index('offers_club_open', ['clubId', 'endsAt'], OPEN)
@Index('offers_latest', ['publishedAt', 'id', 'region', ...FILTERED], OPEN)
@Index('offers_region', ['region', 'publishedAt', 'id', ...FILTERED], OPEN)
@Index('offers_place', ['cell', 'publishedAt', ...FILTERED, 'region', 'x', 'y', 'z', 'id'])
export class OfferRecord {
  @PrimaryColumn('uuid') id!: string;
  @Column('uuid') @OfAccount() clubId!: string;
  /** Can still say `open` after `endsAt`: read it through `statusAt`. A deleted offer is `closed`. */
  @Column('text') status!: OfferStatus;
  /** The end of the day `closesAt` in the region's time zone. */
  @Column('bigint') endsAt!: number;
  @Column('text') region!: string;
  @Column('double precision') lat!: number;
  @Column('double precision') lng!: number;
  /** Null unless the offer is open, which keeps it out of radius searches. */
  @Column('integer', { nullable: true }) cell!: number | null;
  @Column('double precision') x!: number;
  @Column('double precision') y!: number;
  @Column('double precision') z!: number;
  @Column('text') sport!: Sport;
  @Column('text') targetRole!: TargetRole;
  @Column('text', { nullable: true }) positionCode!: string | null;
  @Column('text', { nullable: true }) categoryCode!: string | null;
  @Column('text', { nullable: true }) level!: Level | null;
  @Column('text', { nullable: true }) branch!: Branch | null;
  @Column('integer', { nullable: true }) ageMin!: number | null;
  @Column('integer', { nullable: true }) ageMax!: number | null;
  @Column('text') closesAt!: string;
  @Column('bigint') createdAt!: number;
  /** When it was first published. Reopening does not move it up the lists. */
  @Column('bigint', { nullable: true }) publishedAt!: number | null;
  /** The row stays, for its applications and chats. */
  @Column('bigint', { nullable: true }) deletedAt!: number | null;
  @Column('text', { nullable: true }) title!: string | null;
  @Column('text', { nullable: true }) specialty!: string | null;
  @Column('text', { nullable: true }) terms!: string | null;
  @Column('text', { nullable: true }) place!: string | null;
  @Column('text') description!: string;
  @Column('text', { nullable: true }) requirements!: string | null;
}
