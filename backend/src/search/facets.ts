import { BRANCHES, LEVELS, ROLES, SPORTS } from '@cantera/domain/catalog/enums';
import { catalogOf, findTerm, SPORT_CATALOGS } from '@cantera/domain/catalog/sports';
import type { CareerSummary } from '@cantera/domain/history/replies';
import type { Card } from '@cantera/domain/profiles/replies';
import type { SearchFilters } from '@cantera/domain/search/filters';
import { crc32 } from 'node:zlib';

const YES = 'yes';

interface Slot {
  bits: number;
  /** From 1 up: 0 stands for no value. */
  numberOf: (value: string) => number;
}

const listed = (bits: number, values: readonly string[]): Slot => ({
  bits,
  numberOf: (value) => values.indexOf(value) + 1,
});
/** The catalog can grow without moving anyone's number. A clash only proposes a candidate that is then dropped. */
const hashed = (bits: number): Slot => ({ bits, numberOf: (value) => (crc32(value) % (2 ** bits - 1)) + 1 });
const flag = listed(1, [YES]);

/** 52 bits in all, which a JavaScript number holds exactly. The numbers are stored: a change needs a migration. */
const SLOTS = {
  sport: listed(4, SPORTS),
  role: listed(4, ROLES),
  level: listed(3, LEVELS),
  branch: listed(2, BRANCHES),
  position: hashed(9),
  category: hashed(9),
  band: hashed(7),
  region: hashed(9),
  available: flag,
  verified: flag,
  federated: flag,
  confirmed: flag,
  hasTrophy: flag,
};

export type Facet = keyof typeof SLOTS;
/** The filters that ask for one exact value. */
export type Facets = Record<Facet, string | null>;
const FACETS = Object.keys(SLOTS) as Facet[];

const AGE_BANDS = new Set(
  SPORT_CATALOGS.flatMap(({ categories }) => categories)
    .filter(({ kind }) => kind === 'age')
    .map(({ code }) => code),
);

const yesIf = (isSo: unknown): string | null => (isSo ? YES : null);

type Described = Pick<
  Card,
  | 'accountType'
  | 'sport'
  | 'proRole'
  | 'level'
  | 'branch'
  | 'positionCode'
  | 'categoryCode'
  | 'region'
  | 'available'
  | 'verified'
> & { career?: CareerSummary | null };

export function facetsOf(account: Described): Facets {
  const { accountType, sport, categoryCode, career } = account;
  const category = findTerm(catalogOf(sport).categories, categoryCode);
  return {
    sport,
    role: accountType === 'professional' ? account.proRole : accountType,
    level: account.level,
    branch: account.branch,
    position: account.positionCode,
    category: categoryCode,
    band: category?.kind === 'age' ? categoryCode : (category?.band ?? null),
    region: account.region,
    available: yesIf(account.available),
    verified: yesIf(account.verified),
    federated: yesIf(career?.federated),
    confirmed: yesIf(career?.confirmed),
    hasTrophy: yesIf(career?.trophies),
  };
}

/** For the history filters this is only a first sieve: the history's own conditions decide. */
export function wantedFacets(filters: SearchFilters): Facets {
  const { category = null } = filters;
  const isBand = category !== null && AGE_BANDS.has(category);
  return {
    sport: filters.sport ?? null,
    role: filters.role ?? null,
    level: filters.level ?? null,
    branch: filters.branch ?? null,
    position: filters.position ?? null,
    category: isBand ? null : category,
    band: isBand ? category : null,
    region: filters.region ?? null,
    available: yesIf(filters.available),
    verified: yesIf(filters.verified),
    federated: yesIf(filters.federated),
    confirmed: yesIf(filters.confirmed),
    hasTrophy: yesIf(filters.hasTitle),
  };
}

export const hasFacets = (facets: Facets, wanted: Facets): boolean =>
  FACETS.every((facet) => wanted[facet] === null || wanted[facet] === facets[facet]);

/** One number for all the facets, and the mask of those that have a value: any mix of filters is then one AND. */
export function packFacets(facets: Facets): { traits: number; mask: number } {
  let [traits, mask] = [0, 0];
  for (const facet of FACETS) {
    const value = facets[facet];
    const size = 2 ** SLOTS[facet].bits;
    traits = traits * size + (value === null ? 0 : SLOTS[facet].numberOf(value));
    mask = mask * size + (value === null ? 0 : size - 1);
  }
  return { traits, mask };
}
