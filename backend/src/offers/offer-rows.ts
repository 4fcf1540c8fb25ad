import { fitOf, fitRulesOf } from '@cantera/domain/offers/fit';
import type { OfferCard, OfferSummary } from '@cantera/domain/offers/replies';
import type { OfferStatus } from '@cantera/domain/offers/statuses';
import sql, { type Sql } from 'sql-template-tag';
import { columnsOf, type RawRow } from '../common/database/rows';
import type { Viewer } from '../common/viewer';
import { thumbnailUrl } from '../common/media-urls';
import type { Profile } from '../profiles/entities/profile.entity';
import type { OfferRecord } from './entities/offer.entity';

const SUMMARY_FIELDS = [
  'id',
  'clubId',
  'title',
  'sport',
  'targetRole',
  'positionCode',
  'specialty',
  'categoryCode',
  'level',
  'branch',
  'ageMin',
  'ageMax',
  'terms',
  'place',
  'lat',
  'lng',
  'region',
  'closesAt',
  'status',
  'endsAt',
  'deletedAt',
] as const;
const CLUB_FIELDS = ['username', 'displayName', 'verified', 'photoKey'] as const;

export type SummaryRow = Pick<OfferRecord, (typeof SUMMARY_FIELDS)[number]>;
export type OfferCardRow = SummaryRow &
  Pick<RawRow<Profile>, (typeof CLUB_FIELDS)[number]> & { applied: boolean | 0 | 1 };

/** Everything here takes an `offers` row aliased `o`, and its club's profile aliased `p`. */
export const SUMMARY_COLUMNS = columnsOf('o', SUMMARY_FIELDS);
const CLUB_COLUMNS = columnsOf('p', CLUB_FIELDS);

/** For a row of `applications` aliased `mine`. The status is a literal, as the partial index needs. */
export const isActiveApplicationOf = (viewerId: string): Sql =>
  sql`mine."applicantId" = ${viewerId} AND mine."offerId" = o.id AND mine.status <> 'withdrawn'`;

export function offerCardColumns(viewerId: string): Sql {
  return sql`${SUMMARY_COLUMNS}, ${CLUB_COLUMNS},
    EXISTS (SELECT 1 FROM applications mine WHERE ${isActiveApplicationOf(viewerId)}) AS applied`;
}

export const isOpenAt = (now: number): Sql => sql`o.status = 'open' AND o."endsAt" > ${now}`;

export function statusAt(
  { status, endsAt }: Pick<OfferRecord, 'status' | 'endsAt'>,
  now: number,
): OfferStatus {
  return status === 'open' && endsAt <= now ? 'closed' : status;
}

/** Fields are named one by one, so that the texts that cost an open cannot reach a list. */
export function toSummary(row: SummaryRow, now: number): OfferSummary {
  return {
    id: row.id,
    clubId: row.clubId,
    title: row.title,
    sport: row.sport,
    targetRole: row.targetRole,
    positionCode: row.positionCode,
    specialty: row.specialty,
    categoryCode: row.categoryCode,
    level: row.level,
    branch: row.branch,
    ageMin: row.ageMin,
    ageMax: row.ageMax,
    terms: row.terms,
    place: row.place,
    lat: row.lat,
    lng: row.lng,
    region: row.region,
    closesAt: row.closesAt,
    status: statusAt(row, now),
    deleted: row.deletedAt !== null,
  };
}

export function toOfferCard(row: OfferCardRow, viewer: Viewer): OfferCard {
  return {
    ...toSummary(row, viewer.now),
    club: {
      id: row.clubId,
      username: row.username,
      displayName: row.displayName,
      accountType: 'club',
      verified: Boolean(row.verified),
      thumbnailUrl: row.photoKey && thumbnailUrl(row.photoKey),
    },
    applied: Boolean(row.applied),
    fit: viewer.accountType === 'club' ? null : fitOf(viewer, fitRulesOf(row, viewer.today)),
  };
}
