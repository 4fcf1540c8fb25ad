import { PRO_ROLES, type ProRole, type Role } from '../catalog/enums';
import { REGIONS, type Region } from '../catalog/regions';
import { kmBetween, type Point } from '../geography/distance';
import type { SearchFilters } from './filters';

/** The filters as a person sees them, in the order shown, each with the fields that it sets. */
const FIELDS_OF = {
  sport: ['sport'],
  role: ['role'],
  position: ['position'],
  specialty: ['specialty'],
  age: ['ageMin', 'ageMax'],
  region: ['region'],
  radius: ['radiusKm', 'lat', 'lng'],
  category: ['category'],
  level: ['level'],
  branch: ['branch'],
  available: ['available'],
  verified: ['verified'],
  federated: ['federated'],
  confirmed: ['confirmed'],
  hasTitle: ['hasTitle'],
  playedAt: ['playedAt'],
} satisfies Record<string, (keyof SearchFilters)[]>;

export type FilterName = keyof typeof FIELDS_OF;

/** Null, false and blank text take a filter off. */
export type FilterChanges = { [Field in keyof SearchFilters]?: SearchFilters[Field] | null };

export const activeFilters = (filters: SearchFilters): FilterName[] =>
  (Object.keys(FIELDS_OF) as FilterName[]).filter((name) =>
    FIELDS_OF[name].some((field) => filters[field] !== undefined),
  );

export const proRoleOf = (role: Role | undefined): ProRole | undefined =>
  PRO_ROLES.find((proRole) => proRole === role);

export const hasPosition = (role: Role | undefined): boolean => role === undefined || role === 'player';

export const withoutBlanks = (fields: FilterChanges): SearchFilters =>
  Object.fromEntries(Object.entries(fields).filter(([, value]) => Boolean(value) || value === 0));

/** A change takes with it the filters that no longer make sense, such as another sport's position. */
export function changeFilters(filters: SearchFilters, changes: FilterChanges): SearchFilters {
  const { sport, role } = withoutBlanks({ ...filters, ...changes });
  return withoutBlanks({
    ...filters,
    ...(sport !== filters.sport && { position: null, category: null }),
    ...(role !== filters.role && { specialty: null }),
    ...(!hasPosition(role) && { position: null }),
    ...(role === 'club' && { ageMin: null, ageMax: null }),
    ...changes,
  });
}

export const removing = (name: FilterName): FilterChanges =>
  Object.fromEntries(FIELDS_OF[name].map((field) => [field, null]));

const HOME_REACH_KM = 100;

/** The region for "the same search by region": one's own if the centre is near it, or else the nearest. */
export function regionAround(centre: Point, home: Region): Region {
  if (kmBetween(centre, home) <= HOME_REACH_KM) return home;
  return REGIONS.reduce((best, region) =>
    kmBetween(centre, region) < kmBetween(centre, best) ? region : best,
  );
}
