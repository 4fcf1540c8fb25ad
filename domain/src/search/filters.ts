import type { Branch, Country, DominantSide, Level, Role, Sport, TargetRole } from '../catalog/enums';

export const SORTS = ['best', 'nearest', 'newest'] as const;
export type Sort = (typeof SORTS)[number];

/** What searches of people and of offers share. */
export interface CommonFilters {
  sort?: Sort;
  sport?: Sport;
  position?: string;
  /** One code, or several with commas between them. */
  region?: string;
  lat?: number;
  lng?: number;
  radiusKm?: number;
  category?: string;
  level?: Level;
  branch?: Branch;
}

export interface SearchFilters extends CommonFilters {
  q?: string;
  role?: Role;
  specialty?: string;
  ageMin?: number;
  ageMax?: number;
  country?: Country;
  heightMin?: number;
  dominantSide?: DominantSide;
  available?: boolean;
  relocates?: boolean;
  verified?: boolean;
  federated?: boolean;
  confirmed?: boolean;
  hasTitle?: boolean;
  playedAt?: string;
}

export interface OfferFilters extends CommonFilters {
  role?: TargetRole;
  clubId?: string;
  forMe?: boolean;
  /** The offers that `forMe` leaves out. */
  notForMe?: boolean;
}

export const SEARCH_AGES = { min: 0, max: 120 } as const;
export const MOST_REGIONS = 10;
/** A count of matches stops here. */
export const MOST_COUNTED = 99;

export const regionsIn = (region: string | null | undefined): string[] => (region ? region.split(',') : []);

/** A query's fields without those that ask nothing: null, false and blank text. */
export const statedFilters = <Filters extends CommonFilters>(fields: {
  [Field in keyof Filters]?: Filters[Field] | null;
}): Filters =>
  Object.fromEntries(Object.entries(fields).filter(([, value]) => Boolean(value) || value === 0)) as Filters;

export const sortOf = ({ sort, lat }: CommonFilters): Sort =>
  sort ?? (lat === undefined ? 'best' : 'nearest');
