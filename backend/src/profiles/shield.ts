import { homeRegion } from '@cantera/domain/catalog/regions';
import { ADULT_AGE, bornBy } from '@cantera/domain/profiles/age';
import { millisecondsInDay } from 'date-fns/constants';
import sql, { empty, raw, type Sql } from 'sql-template-tag';
import { dateIn } from '../common/clock';
import { Problem } from '../common/problem';
import type { Viewer } from '../common/viewer';
import type { Profile } from './entities/profile.entity';

// The shield for minors, as conditions on a `profiles` row. `visibleTo` includes it.

/** Whoever is looking, and when. A job that acts for an account builds one from that account's profile. */
export type Onlooker = Pick<Viewer, 'id' | 'accountType' | 'verified' | 'now' | 'today'>;
type Moment = Pick<Viewer, 'now' | 'today'>;

export function onlookerOf(profile: Profile, now: number): Onlooker {
  const { userId: id, accountType, verified } = profile;
  return { id, accountType, verified, now, today: dateIn(homeRegion(profile).timeZone, now) };
}

const APPLICATION_COUNTS_FOR = 90 * millisecondsInDay;

/**
 * Looks up one key. PostgreSQL turns NOT EXISTS into a join which, where it expects few rows, reads all of them
 * again for every row.
 */
export const isAbsent = (row: Sql): Sql => sql`(SELECT 1 FROM ${row}) IS NULL`;

/** A player under 18, or one who has given no birth date. */
export function isShielded(today: Moment['today'], alias: string): Sql {
  const p = raw(alias);
  return sql`(${p}."accountType" = 'player' AND (${p}."birthDate" IS NULL OR ${p}."birthDate" > ${bornBy(today, ADULT_AGE)}))`;
}

/** Verified clubs are in every minor's circle, and moderators need to see what they judge. */
export const seesEveryMinor = ({
  accountType,
  verified,
}: Pick<Onlooker, 'accountType' | 'verified'>): boolean =>
  accountType === 'moderator' || (accountType === 'club' && verified);

/** The minor is not the other account, does not follow it, and, if it may be a club, has no recent application to it. */
function hasNoTie(minorId: Sql, otherId: Sql | string, now: number, mayBeClub: boolean): Sql {
  const noApplication = isAbsent(sql`applications sent JOIN offers sought ON sought.id = sent."offerId"
    WHERE sent."applicantId" = ${minorId} AND sent.status <> 'withdrawn'
      AND sent."createdAt" > ${now - APPLICATION_COUNTS_FOR} AND sought."clubId" = ${otherId} LIMIT 1`);
  return sql`${minorId} <> ${otherId}
    AND ${isAbsent(sql`follows tie WHERE tie."followerId" = ${minorId} AND tie."followeeId" = ${otherId}`)}
    ${mayBeClub ? sql`AND ${noApplication}` : empty}`;
}

/** A SELECT of account ids that includes every minor with a tie to the onlooker, and may include others. */
export function mayHaveInCircle({ id, accountType, now }: Onlooker): Sql {
  const applicants = sql`UNION SELECT sent."applicantId" FROM offers sought JOIN applications sent ON sent."offerId" = sought.id
    WHERE sought."clubId" = ${id} AND sent."createdAt" > ${now - APPLICATION_COUNTS_FOR}`;
  return sql`SELECT ${id} UNION SELECT "followerId" FROM follows WHERE "followeeId" = ${id}
    ${accountType === 'club' ? applicants : empty}`;
}

/** The account is shielded, and the onlooker is outside its circle. For an adult it costs two comparisons. */
export function shieldedFrom(onlooker: Onlooker, alias: string): Sql {
  if (seesEveryMinor(onlooker)) return sql`FALSE`;
  const { id, accountType, now, today } = onlooker;
  return sql`(${isShielded(today, alias)} AND ${hasNoTie(raw(`${alias}."userId"`), id, now, accountType === 'club')})`;
}

/** `shieldedFrom`, for when the onlooker is a `profiles` row too. */
export function shieldedFromRow(onlookerAlias: string, alias: string, { now, today }: Moment): Sql {
  const onlooker = raw(onlookerAlias);
  return sql`(${isShielded(today, alias)} AND NOT (${onlooker}."accountType" = 'club' AND ${onlooker}.verified)
    AND ${hasNoTie(raw(`${alias}."userId"`), sql`${onlooker}."userId"`, now, true)})`;
}

export const minorProtected = (): Problem =>
  new Problem(403, 'minor_protected', {
    es: 'Este perfil está protegido. Solo pueden escribirle las cuentas que sigue, los clubes a los que se ha presentado y los clubes verificados.',
    en: 'This profile is protected. Only accounts they follow, clubs they applied to and verified clubs can write to them.',
  });
