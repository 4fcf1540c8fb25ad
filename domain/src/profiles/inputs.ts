import {
  BRANCHES,
  COUNTRIES,
  DOMINANT_SIDES,
  LEVELS,
  PRO_ROLES,
  SPORTS,
  type Branch,
  type Country,
  type DominantSide,
  type Level,
  type ProRole,
  type Sport,
} from '../catalog/enums';
import { REGION_CODES } from '../catalog/regions';
import type { PlainDate } from '../common/replies';
import {
  CalendarDate,
  Flag,
  Latitude,
  Longitude,
  ManyOf,
  Omittable,
  OneOf,
  Optional,
  Text,
  Whole,
} from '../input/fields';
import { MUTABLE_NOTIFICATION_TYPES, type NotificationType } from '../notifications/types';
import { BIO_MAX, HEIGHT_CM, NAME_MAX } from './limits';

/** A position, category or metric code. Whether it belongs to the sport is checked against the catalog. */
export const CatalogCode = (): PropertyDecorator => Text({ max: 60 });

export class ProfileChanges {
  @Omittable() @Text({ max: NAME_MAX }) displayName?: string;
  /** The `url` of a completed photo upload. */
  @Optional() @Text({ max: 200 }) photoUrl?: string | null;
  @Optional() @Text({ max: BIO_MAX }) bio?: string | null;
  @Omittable() @OneOf(SPORTS) sport?: Sport;
  @Omittable() @CalendarDate() birthDate?: PlainDate;
  @Optional() @CatalogCode() positionCode?: string | null;
  @Optional() @CatalogCode() secondPositionCode?: string | null;
  @Omittable() @OneOf(PRO_ROLES) proRole?: ProRole;
  @Optional() @Text({ max: NAME_MAX }) specialty?: string | null;
  @Optional() @CatalogCode() categoryCode?: string | null;
  @Optional() @OneOf(LEVELS) level?: Level | null;
  @Optional() @OneOf(BRANCHES) branch?: Branch | null;
  @Omittable() @Flag() available?: boolean;
  /** Would move house for a club. */
  @Omittable() @Flag() relocates?: boolean;
  @Optional() @Whole(HEIGHT_CM) heightCm?: number | null;
  @Optional() @OneOf(DOMINANT_SIDES) dominantSide?: DominantSide | null;
  @Omittable() @OneOf(COUNTRIES) country?: Country;
  @Omittable() @OneOf(REGION_CODES) region?: string;
  @Optional() @Latitude() lat?: number | null;
  @Optional() @Longitude() lng?: number | null;
  @Omittable() @ManyOf(MUTABLE_NOTIFICATION_TYPES) mutedNotifications?: NotificationType[];
}
