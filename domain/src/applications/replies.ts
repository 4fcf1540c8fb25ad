import type { Instant, Page, PlainDate } from '../common/replies';
import type { ApplicationCounts, ApplicationReceipt, Fit, OfferCard, OfferSummary } from '../offers/replies';
import type { Card } from '../profiles/replies';
import type { TrialAnswer } from './statuses';

export interface Trial {
  /** The day and the time on the clocks of `timeZone`, which is the offer's. */
  date: PlainDate;
  time: string;
  timeZone: string;
  startsAt: Instant;
  place: string;
  note: string | null;
  /** Null until the applicant answers, and again after each change. */
  answer: TrialAnswer | null;
  /** Rises with each change. */
  revision: number;
  /** The applicant is a minor, and must come with a parent or guardian. */
  withGuardian: boolean;
}

export interface Application extends ApplicationReceipt {
  offerId: string;
  applicantId: string;
  note: string | null;
  createdAt: Instant;
  /** When the club first had it in its list. */
  seenAt: Instant | null;
  /** While the status is `trial`, and after a signing that followed one. */
  trial: Trial | null;
  /** While the status is `signed`. */
  season: string | null;
  /** The history entry that the applicant made of the signing. */
  spellId: string | null;
}

export interface SentApplication extends Application {
  offer: OfferCard;
}

export interface ReceivedApplication extends Application {
  /** Its `distanceKm` is from the offer's pin. */
  applicant: Card;
  fit: Fit;
}

export interface ReceivedApplicationsPage extends Page<ReceivedApplication> {
  offer: OfferSummary;
  /** On the first page only. */
  counts?: ApplicationCounts;
  /** How those called to a trial have answered. On the first page of that status only. */
  attendance?: Record<TrialAnswer | 'unanswered', number>;
}
