import data from './data/regions.json';
import type { Country } from './enums';

/** A province of Spain or a state of Mexico. Its position and time zone are those of its capital. */
export interface Region {
  /** ISO 3166-2 */
  code: string;
  country: Country;
  name: string;
  aliases: string[];
  timeZone: string;
  lat: number;
  lng: number;
}

export const REGIONS = data as Region[];
export const REGION_CODES = REGIONS.map(({ code }) => code);

const byCode = new Map(REGIONS.map((region) => [region.code, region]));
const CAPITAL_REGIONS: Record<Country, string> = { ES: 'ES-M', MX: 'MX-CMX' };

export function regionOf(code: string): Region {
  const region = byCode.get(code);
  if (!region) throw new RangeError(`Unknown region ${code}`);
  return region;
}

export const regionsOf = (country: Country): Region[] =>
  REGIONS.filter((region) => region.country === country);

/** An account's region, or its country's capital until it has one. */
export function homeRegion({ region, country }: { region: string | null; country: Country }): Region {
  return regionOf(region ?? CAPITAL_REGIONS[country]);
}
