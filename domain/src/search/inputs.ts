import {
  BRANCHES,
  LEVELS,
  ROLES,
  SPORTS,
  type Branch,
  type Level,
  type Role,
  type Sport,
} from '../catalog/enums';
import { REGION_CODES } from '../catalog/regions';
import { SPORT_CATALOGS, type CatalogTerm } from '../catalog/sports';
import { RADIUS_KM } from '../geography/distance';
import { Decimal, Flag, Latitude, Longitude, OneOf, Optional, Text, Whole } from '../input/fields';
import { PageQuery } from '../input/page-query';
import { NAME_MAX } from '../profiles/limits';
import { SEARCH_AGES } from './filters';

const codesOf = (terms: CatalogTerm[]): string[] => [...new Set(terms.map(({ code }) => code))];
const POSITION_CODES = codesOf(SPORT_CATALOGS.flatMap(({ positions }) => positions));
const CATEGORY_CODES = codesOf(SPORT_CATALOGS.flatMap(({ categories }) => categories));

/** A flag narrows the search when true, and does nothing when false. */
export class SearchQuery extends PageQuery {
  @Optional() @Text({ max: NAME_MAX }) q?: string | null;
  @Optional() @OneOf(SPORTS) sport?: Sport | null;
  @Optional() @OneOf(ROLES) role?: Role | null;
  @Optional() @OneOf(POSITION_CODES) position?: string | null;
  @Optional() @Text({ max: NAME_MAX }) specialty?: string | null;
  @Optional() @Whole(SEARCH_AGES) ageMin?: number | null;
  @Optional() @Whole(SEARCH_AGES) ageMax?: number | null;
  @Optional() @OneOf(REGION_CODES) region?: string | null;
  @Optional() @Latitude() lat?: number | null;
  @Optional() @Longitude() lng?: number | null;
  @Optional() @Decimal({ min: 1, max: RADIUS_KM.max }) radiusKm?: number | null;
  @Optional() @OneOf(CATEGORY_CODES) category?: string | null;
  @Optional() @OneOf(LEVELS) level?: Level | null;
  @Optional() @OneOf(BRANCHES) branch?: Branch | null;
  @Optional() @Flag() available?: boolean | null;
  @Optional() @Flag() verified?: boolean | null;
  @Optional() @Flag() federated?: boolean | null;
  @Optional() @Flag() confirmed?: boolean | null;
  @Optional() @Flag() hasTitle?: boolean | null;
  @Optional() @Text({ max: NAME_MAX }) playedAt?: string | null;
}
