import { ValidateBy } from 'class-validator';
import {
  BRANCHES,
  COUNTRIES,
  DOMINANT_SIDES,
  LEVELS,
  ROLES,
  SPORTS,
  TARGET_ROLES,
  type Branch,
  type Country,
  type DominantSide,
  type Level,
  type Role,
  type Sport,
  type TargetRole,
} from '../catalog/enums';
import { REGION_CODES } from '../catalog/regions';
import { SPORT_CATALOGS, type CatalogTerm } from '../catalog/sports';
import { RADIUS_KM } from '../geography/distance';
import {
  allOf,
  Decimal,
  Flag,
  Id,
  Latitude,
  Longitude,
  OneOf,
  Optional,
  saying,
  Text,
  Whole,
} from '../input/fields';
import { Cursor } from '../input/page-query';
import { CatalogCode } from '../profiles/inputs';
import { HEIGHT_CM, NAME_MAX } from '../profiles/limits';
import { MOST_REGIONS, regionsIn, SEARCH_AGES, SORTS, type Sort } from './filters';

const codesOf = (terms: CatalogTerm[]): string[] => [...new Set(terms.map(({ code }) => code))];
const POSITION_CODES = codesOf(SPORT_CATALOGS.flatMap(({ positions }) => positions));
const CATEGORY_CODES = codesOf(SPORT_CATALOGS.flatMap(({ categories }) => categories));

function areRegions(text: string): boolean {
  const codes = regionsIn(text);
  return codes.length <= MOST_REGIONS && codes.every((code) => REGION_CODES.includes(code));
}

const Regions = (): PropertyDecorator =>
  allOf(
    Text({ max: 1000 }),
    ValidateBy(
      { name: 'areRegions', validator: { validate: areRegions, defaultMessage: () => 'regions' } },
      saying({
        es: `Indica hasta ${MOST_REGIONS} provincias o estados por su código, como ES-M,ES-TO.`,
        en: `Give up to ${MOST_REGIONS} provinces or states by their codes, such as ES-M,ES-TO.`,
      }),
    ),
  );

/** A flag narrows a search when true, and does nothing when false. */
class CommonFiltersInput {
  @Optional() @OneOf(SORTS) sort?: Sort | null;
  @Optional() @OneOf(SPORTS) sport?: Sport | null;
  @Optional() @Regions() region?: string | null;
  @Optional() @Latitude() lat?: number | null;
  @Optional() @Longitude() lng?: number | null;
  @Optional() @OneOf(LEVELS) level?: Level | null;
  @Optional() @OneOf(BRANCHES) branch?: Branch | null;
}

export class SearchFiltersInput extends CommonFiltersInput {
  @Optional() @Text({ max: NAME_MAX }) q?: string | null;
  @Optional() @OneOf(ROLES) role?: Role | null;
  @Optional() @OneOf(POSITION_CODES) position?: string | null;
  @Optional() @Text({ max: NAME_MAX }) specialty?: string | null;
  @Optional() @Whole(SEARCH_AGES) ageMin?: number | null;
  @Optional() @Whole(SEARCH_AGES) ageMax?: number | null;
  @Optional() @OneOf(COUNTRIES) country?: Country | null;
  @Optional() @Decimal({ min: 1, max: RADIUS_KM.max }) radiusKm?: number | null;
  @Optional() @OneOf(CATEGORY_CODES) category?: string | null;
  @Optional() @Whole(HEIGHT_CM) heightMin?: number | null;
  @Optional() @OneOf(DOMINANT_SIDES) dominantSide?: DominantSide | null;
  @Optional() @Flag() available?: boolean | null;
  @Optional() @Flag() relocates?: boolean | null;
  @Optional() @Flag() verified?: boolean | null;
  @Optional() @Flag() federated?: boolean | null;
  @Optional() @Flag() confirmed?: boolean | null;
  @Optional() @Flag() hasTitle?: boolean | null;
  @Optional() @Text({ max: NAME_MAX }) playedAt?: string | null;
}

export class SearchQuery extends SearchFiltersInput {
  @Cursor() cursor?: string | null;
}

export class OfferFiltersInput extends CommonFiltersInput {
  @Optional() @OneOf(TARGET_ROLES) role?: TargetRole | null;
  @Optional() @CatalogCode() position?: string | null;
  @Optional() @Decimal(RADIUS_KM) radiusKm?: number | null;
  @Optional() @CatalogCode() category?: string | null;
  @Optional() @Id() clubId?: string | null;
  @Optional() @Flag() forMe?: boolean | null;
  @Optional() @Flag() notForMe?: boolean | null;
}
