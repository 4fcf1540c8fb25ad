import {
  BRANCHES,
  LEVELS,
  SPORTS,
  TARGET_ROLES,
  type Branch,
  type Level,
  type Sport,
  type TargetRole,
} from '../catalog/enums';
import { REGION_CODES } from '../catalog/regions';
import type { PlainDate } from '../common/replies';
import { CalendarDate, changesTo, Latitude, Longitude, OneOf, Optional, Text, Whole } from '../input/fields';
import { Cursor, PageQuery } from '../input/page-query';
import { CatalogCode } from '../profiles/inputs';
import { NAME_MAX } from '../profiles/limits';
import { OfferFiltersInput } from '../search/inputs';
import { OFFER_AGES, OFFER_TERMS_MAX, OFFER_TEXT_MAX, OFFER_TITLE_MAX } from './limits';
import { OFFER_SHELVES, type OfferShelf } from './statuses';

export class OfferInput {
  @Optional() @Text({ max: OFFER_TITLE_MAX }) title?: string | null;
  @OneOf(SPORTS) sport!: Sport;
  @OneOf(TARGET_ROLES) targetRole!: TargetRole;
  @Optional() @CatalogCode() positionCode?: string | null;
  @Optional() @Text({ max: NAME_MAX }) specialty?: string | null;
  @Optional() @CatalogCode() categoryCode?: string | null;
  @Optional() @OneOf(LEVELS) level?: Level | null;
  @Optional() @OneOf(BRANCHES) branch?: Branch | null;
  @Optional() @Whole(OFFER_AGES) ageMin?: number | null;
  @Optional() @Whole(OFFER_AGES) ageMax?: number | null;
  @Text({ max: OFFER_TEXT_MAX }) description!: string;
  @Optional() @Text({ max: OFFER_TEXT_MAX }) requirements?: string | null;
  @Optional() @Text({ max: OFFER_TERMS_MAX }) terms?: string | null;
  @OneOf(REGION_CODES) region!: string;
  /** A town or a ground. */
  @Optional() @Text({ max: NAME_MAX }) place?: string | null;
  @Latitude() lat!: number;
  @Longitude() lng!: number;
  @CalendarDate() closesAt!: PlainDate;
}

export class OfferChanges extends changesTo(OfferInput) {}

export class OffersQuery extends OfferFiltersInput {
  @Cursor() cursor?: string | null;
}

export class ClubOffersQuery extends PageQuery {
  @Optional() @OneOf(OFFER_SHELVES) status?: OfferShelf | null;
}
