import { PRO_ROLES } from '@cantera/domain/catalog/enums';
import { homeRegion } from '@cantera/domain/catalog/regions';
import { catalogOf } from '@cantera/domain/catalog/sports';
import { pointOf } from '@cantera/domain/geography/distance';
import { millisecondsInDay } from 'date-fns/constants';
import { toInstant } from '../common/clock';
import { derivedColumnsOf } from '../offers/derived-columns';
import type { OfferRecord } from '../offers/entities/offer.entity';
import type { Profile } from '../profiles/entities/profile.entity';
import type { Dice } from './dice';
import { OFFER_DESCRIPTIONS, OFFER_REQUIREMENTS, OFFER_TERMS, STAFF_TITLES } from './vocabulary';

export function inventOffer(
  dice: Dice,
  club: Profile,
  now: number,
  wanted: Partial<OfferRecord> = {},
): OfferRecord {
  const region = homeRegion(club);
  const { lat, lng } = pointOf(club) ?? region;
  const createdAt = Math.floor(now - dice.next() * 20 * millisecondsInDay);
  const proRole = !wanted.positionCode && dice.chance(0.2) ? dice.pick(PRO_ROLES) : null;
  const ageMin = !proRole && dice.chance(0.6) ? dice.between(16, 21) : null;
  const fields = {
    id: dice.idAt(createdAt),
    clubId: club.userId,
    status: 'open' as const,
    region: region.code,
    lat: lat + dice.bell() * 0.005,
    lng: lng + dice.bell() * 0.005,
    sport: club.sport,
    targetRole: proRole ?? ('player' as const),
    positionCode: proRole ? null : dice.pick(catalogOf(club.sport).positions).code,
    categoryCode: club.categoryCode,
    level: club.level,
    branch: club.branch,
    ageMin,
    ageMax: ageMin && ageMin + dice.between(5, 12),
    closesAt: toInstant(now + dice.between(7, 90) * millisecondsInDay).slice(0, 10),
    createdAt,
    publishedAt: createdAt,
    place: null,
    deletedAt: null,
    title: proRole && STAFF_TITLES[proRole],
    specialty: null,
    terms: dice.chance(0.7) ? dice.pick(OFFER_TERMS) : null,
    description: dice.pick(OFFER_DESCRIPTIONS),
    requirements: dice.pick(OFFER_REQUIREMENTS),
    ...wanted,
  };
  return { ...fields, ...derivedColumnsOf(fields) };
}
