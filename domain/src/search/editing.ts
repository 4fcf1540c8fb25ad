import { PRO_ROLES, type ProRole, type Role } from '../catalog/enums';
import { branchOf } from '../catalog/sports';
import type { SearchTarget } from '../matching/inputs';
import { OFFER_FILTERS } from '../offers/filters';
import type { Card } from '../profiles/replies';
import { filtersInUse } from './definitions';
import { sortOf, statedFilters, type OfferFilters, type SearchFilters, type Sort } from './filters';
import { PEOPLE_FILTERS } from './people-filters';

// How the app edits a search, of people or of offers.

export type Filters = SearchFilters & Pick<OfferFilters, 'forMe' | 'clubId'>;

/** In the order shown. The filters that both searches have set the same parameters in each. */
const SHOWN = { forMe: OFFER_FILTERS.forMe, club: OFFER_FILTERS.club, ...PEOPLE_FILTERS };

export type FilterName = keyof typeof SHOWN;

/** Null, false and blank text take a filter off. */
export type FilterChanges = { [Field in keyof Filters]?: Filters[Field] | null };

export const FIRST_RADIUS_KM = 50;

type Account = Pick<Card, 'sport' | 'branch' | 'categoryCode' | 'region'>;

export function startingSearch(account: Account): Filters {
  const branch = branchOf(account);
  // A mixed side takes anyone.
  return statedFilters<Filters>({
    sport: account.sport,
    region: account.region,
    branch: branch === 'mixed' ? null : branch,
  });
}

/** The radius waits for the device to give it a centre. */
export const startingOffers = ({ sport }: Account): Filters => ({
  forMe: true,
  sport,
  radiusKm: FIRST_RADIUS_KM,
});

export const activeFilters = (filters: Filters): FilterName[] =>
  filtersInUse<FilterName, Filters>(SHOWN, filters);

export const proRoleOf = (role: Role | undefined): ProRole | undefined =>
  PRO_ROLES.find((proRole) => proRole === role);

export const hasPosition = (role: Role | undefined): boolean => role === undefined || role === 'player';

/** A change takes with it the filters that no longer make sense, such as another sport's position. */
export function changeFilters(filters: Filters, changes: FilterChanges): Filters {
  const { sport, role, lat, sort } = statedFilters<Filters>({ ...filters, ...changes });
  return statedFilters<Filters>({
    ...filters,
    ...(sport !== filters.sport && { position: null, category: null }),
    ...(role !== filters.role && { specialty: null }),
    ...(!hasPosition(role) && { position: null, heightMin: null, dominantSide: null }),
    ...(role === 'club' && { ageMin: null, ageMax: null }),
    ...changes,
    ...(sort === 'nearest' && lat === undefined && { sort: null }),
  });
}

export const removing = (...names: FilterName[]): FilterChanges =>
  Object.fromEntries(names.flatMap((name) => SHOWN[name].fields.map((field) => [field, null])));

/** Puts these filters in place of all others. The name and the order stay as they are. */
export function replacing({ q: _name, sort: _order, ...filters }: Filters): FilterChanges {
  return { ...removing(...(Object.keys(SHOWN) as FilterName[])), ...filters };
}

/** The orders that differ from each other. The best offers are the newest. */
export const sortsFor = (target: SearchTarget, { lat }: Filters): Sort[] => [
  ...(target === 'people' ? (['best'] as const) : []),
  ...(lat === undefined ? [] : (['nearest'] as const)),
  'newest',
];

export function shownSort(target: SearchTarget, filters: Filters): Sort {
  const sort = sortOf(filters);
  return target === 'offers' && sort === 'best' ? 'newest' : sort;
}

/** Whether two searches find the same, in whatever order. */
export const isSameSearch = (one: Filters, other: Filters): boolean =>
  (Object.keys({ ...one, ...other }) as (keyof Filters)[]).every(
    (field) => field === 'sort' || one[field] === other[field],
  );
