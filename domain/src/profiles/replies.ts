import type { CurrentPlan } from '../billing/plans';
import type { AccountType, Branch, Country, DominantSide, Level, ProRole, Sport } from '../catalog/enums';
import type { PlainDate } from '../common/replies';
import type { CareerSummary, HistoryEntry, StatEntry } from '../history/replies';
import type { NotificationType } from '../notifications/types';
import type { Usage } from '../plans/limits';

/** A person or club in a list. It holds nothing private, and showing it spends no open. */
export interface Card {
  id: string;
  username: string;
  displayName: string;
  accountType: AccountType;
  verified: boolean;
  /** Paths on the API's host. */
  photoUrl: string | null;
  thumbnailUrl: string | null;
  sport: Sport;
  country: Country;
  region: string | null;
  positionCode: string | null;
  secondPositionCode: string | null;
  proRole: ProRole | null;
  /** A catalog code, or free text. */
  specialty: string | null;
  categoryCode: string | null;
  level: Level | null;
  branch: Branch | null;
  heightCm: number | null;
  dominantSide: DominantSide | null;
  /** Would move house for a club. */
  relocates: boolean;
  available: boolean;
  age?: number;
  distanceKm?: number;
  career?: CareerSummary;
  /** For the club that has this person on its watch list, with its private note. */
  watched?: true;
  note?: string | null;
  restricted?: undefined;
}

/** All that someone outside a minor's circle learns of them. */
export interface RestrictedCard extends Pick<Card, 'id' | 'username' | 'displayName' | 'accountType'> {
  restricted: true;
  verified?: undefined;
  thumbnailUrl?: undefined;
}

export type RestrictedProfile = RestrictedCard & { following: boolean };

export interface ProfileDetails extends Card {
  bio: string | null;
}

export interface ProfilePage extends ProfileDetails {
  history: HistoryEntry[];
  stats: StatEntry[];
  following: boolean;
  followerCount: number;
  followingCount: number;
}

/** What opening a username gives. */
export type OpenedProfile = ProfilePage | RestrictedProfile;

export interface OwnProfile extends CurrentPlan, ProfileDetails {
  email: string;
  birthDate: PlainDate | null;
  lat: number | null;
  lng: number | null;
  /** True once the last onboarding step has set the region. */
  onboarded: boolean;
  /** The plan in force: a lapsed one reads as free. */
  usage: Usage;
  mutedNotifications: NotificationType[];
  /** A new name or birth date, while it waits for a moderator, or first for an ID photo. */
  pendingIdentity?: { needsDocument?: true; displayName?: string; birthDate?: PlainDate };
}
