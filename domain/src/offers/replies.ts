import type { ApplicationStatus } from '../applications/statuses';
import type { Branch, Level, Sport, TargetRole } from '../catalog/enums';
import type { Page, PlainDate } from '../common/replies';
import type { Card } from '../profiles/replies';
import type { OfferStatus } from './statuses';

export type FitCriterion = 'sport' | 'role' | 'position' | 'category' | 'level' | 'branch' | 'age';

/** Whether a person meets each criterion. One that the offer does not state is left out. */
export type Fit = Partial<Record<FitCriterion, boolean>>;

/** Whom an offer asks for. */
export interface OfferCriteria {
  sport: Sport;
  targetRole: TargetRole;
  positionCode: string | null;
  categoryCode: string | null;
  level: Level | null;
  branch: Branch | null;
  ageMin: number | null;
  ageMax: number | null;
}

/** What anyone can read of an offer without spending an open. */
export interface OfferSummary extends OfferCriteria {
  id: string;
  clubId: string;
  title: string | null;
  /** A catalog code, or free text. */
  specialty: string | null;
  terms: string | null;
  /** A town or a ground. */
  place: string | null;
  lat: number;
  lng: number;
  region: string;
  /** The last day, in the region's time zone. */
  closesAt: PlainDate;
  /** `closed` from the end of the last day, and once deleted. */
  status: OfferStatus;
  deleted: boolean;
}

/** Enough to name an offer, even a deleted one. */
export type OfferName = Pick<
  OfferSummary,
  'id' | 'title' | 'sport' | 'targetRole' | 'positionCode' | 'branch' | 'deleted'
>;

export type OfferClub = Pick<
  Card,
  'id' | 'username' | 'displayName' | 'accountType' | 'verified' | 'thumbnailUrl'
>;

export interface OfferCard extends OfferSummary {
  club: OfferClub;
  /** The reader has an application that is not withdrawn. */
  applied: boolean;
  /** Null for a club. */
  fit: Fit | null;
  distanceKm?: number;
}

export interface ApplicationReceipt {
  id: string;
  status: ApplicationStatus;
  conversationId: string;
}

export interface Offer extends OfferCard {
  /** Null, with the requirements, when the offer closed before the reader applied: reading that spends no open. */
  description: string | null;
  requirements: string | null;
  /** The reader's active application. */
  application: ApplicationReceipt | null;
}

export type ApplicationCounts = Record<ApplicationStatus, number>;

export interface ClubOffer extends OfferSummary {
  counts: ApplicationCounts;
  /** Active applications that the club has yet to see. */
  unseen: number;
}

export interface ClubOffersPage extends Page<ClubOffer> {
  openCount: number;
  /** Null is unlimited. */
  openCap: number | null;
}
