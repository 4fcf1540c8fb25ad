import { bandOf } from '../catalog/sports';
import type { PlainDate } from '../common/replies';
import { areaOf, kmBetween } from '../geography/distance';
import { is, meets } from '../search/conditions';
import { asking, conditionsOf, type FilterDefinition } from '../search/definitions';
import { regionsIn, type OfferFilters } from '../search/filters';
import type { Candidate } from '../search/person-facts';
import { offersFor, type SuitedField } from './fit';
import type { OfferCriteria, OfferSummary } from './replies';

export type OfferField = SuitedField | 'category' | 'level' | 'region' | 'clubId';

export interface Reader {
  person: Candidate;
  today: PlainDate;
}

/** Every filter of a search of offers, in the order shown. */
export const OFFER_FILTERS = {
  forMe: { fields: ['forMe'], asks: (_, { person, today }) => offersFor(person, today) },
  notForMe: { fields: ['notForMe'], asks: (_, { person, today }) => [{ not: offersFor(person, today) }] },
  club: asking('clubId', 'clubId'),
  sport: asking('sport', 'sport'),
  role: asking('role', 'targetRole'),
  position: asking('position', 'positionCode'),
  region: { fields: ['region'], asks: ({ region }) => [is('region', ...regionsIn(region))] },
  radius: { fields: ['radiusKm', 'lat', 'lng'] },
  category: asking('category', 'category'),
  level: asking('level', 'level'),
  branch: asking('branch', 'branch'),
} satisfies Record<string, FilterDefinition<OfferFilters, OfferField, Reader>>;

export type OfferFilterName = keyof typeof OFFER_FILTERS;

/** Whether `person`, searching with `filters`, would find an offer that is open and visible to them. */
export function offerMeets(
  offer: OfferCriteria & Pick<OfferSummary, 'clubId' | 'region' | 'lat' | 'lng'>,
  filters: OfferFilters,
  person: Candidate,
  today: PlainDate,
): boolean {
  const area = areaOf(filters);
  const facts = { ...offer, category: [offer.categoryCode, bandOf(offer.categoryCode)] };
  return (
    meets<OfferField>(facts, conditionsOf(OFFER_FILTERS, filters, { person, today })) &&
    (!area || kmBetween(area.centre, offer) <= area.radiusKm)
  );
}
