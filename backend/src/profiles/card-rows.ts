import type { PlainDate } from '@cantera/domain/common/replies';
import { careerOn, type StoredCareer } from '@cantera/domain/history/career';
import { ageOn } from '@cantera/domain/profiles/age';
import type { Card, ProfileDetails, RestrictedCard } from '@cantera/domain/profiles/replies';
import sql, { type Sql } from 'sql-template-tag';
import { columnsOf, type RawRow } from '../common/database/rows';
import { mediaUrl, thumbnailUrl } from '../common/media-urls';
import type { Profile } from './entities/profile.entity';
import { shieldedFrom, type Onlooker } from './shield';

const CARD_FIELDS = [
  'userId',
  'username',
  'displayName',
  'accountType',
  'verified',
  'photoKey',
  'sport',
  'country',
  'region',
  'positionCode',
  'secondPositionCode',
  'proRole',
  'specialty',
  'categoryCode',
  'level',
  'branch',
  'available',
  'relocates',
  'heightCm',
  'dominantSide',
  'birthDate',
  'career',
] as const;
const DETAIL_FIELDS = [...CARD_FIELDS, 'bio'] as const;

export type CardRow = Pick<RawRow<Profile>, (typeof CARD_FIELDS)[number]>;
export type DetailsRow = Pick<RawRow<Profile>, (typeof DETAIL_FIELDS)[number]>;

/** Select lists for a `profiles` row aliased `p`. */
export const CARD_COLUMNS = columnsOf('p', CARD_FIELDS);
export const DETAIL_COLUMNS = columnsOf('p', DETAIL_FIELDS);

/** Fields are named one by one, so that no private column of a wider row can reach a reply. */
export function toCard(row: CardRow, today: PlainDate): Card {
  return {
    id: row.userId,
    username: row.username,
    displayName: row.displayName,
    accountType: row.accountType,
    verified: Boolean(row.verified),
    photoUrl: row.photoKey && mediaUrl(row.photoKey),
    thumbnailUrl: row.photoKey && thumbnailUrl(row.photoKey),
    sport: row.sport,
    country: row.country,
    region: row.region,
    positionCode: row.positionCode,
    secondPositionCode: row.secondPositionCode,
    proRole: row.proRole,
    specialty: row.specialty,
    categoryCode: row.categoryCode,
    level: row.level,
    branch: row.branch,
    available: Boolean(row.available),
    relocates: Boolean(row.relocates),
    heightCm: row.heightCm,
    dominantSide: row.dominantSide,
    age: row.birthDate ? ageOn(today, row.birthDate) : undefined,
    career: row.career ? careerOn(today, JSON.parse(row.career) as StoredCareer) : undefined,
  };
}

export interface Restriction {
  restricted: boolean | 0 | 1;
}

/** The select-list column that `toCardOrRestricted` needs, for a `profiles` row aliased `p`. */
export const restrictionFor = (viewer: Onlooker): Sql => sql`${shieldedFrom(viewer, 'p')} AS restricted`;

export function toRestrictedCard({ userId, username, displayName, accountType }: CardRow): RestrictedCard {
  return { id: userId, username, displayName, accountType, restricted: true };
}

export function toCardOrRestricted(row: CardRow & Restriction, today: PlainDate): Card | RestrictedCard {
  return row.restricted ? toRestrictedCard(row) : toCard(row, today);
}

export function toDetails(row: DetailsRow, today: PlainDate): ProfileDetails {
  return { ...toCard(row, today), bio: row.bio };
}
