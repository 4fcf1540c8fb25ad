import type { ApplicationStatus } from '../applications/statuses';
import type { Instant } from '../common/replies';
import type { OfferName } from '../offers/replies';
import type { Card, RestrictedCard } from '../profiles/replies';
import type { NotificationSubject } from './types';

/** The payload of `notification.new`. */
export type NewNotification = NotificationSubject & { id: string; read: boolean; createdAt: Instant };

export type Notification = NewNotification & {
  actor: Card | RestrictedCard;
  /** The offer that an application, a status, an invitation or a match is about. */
  offer?: OfferName;
  /** Where that application stands now, which may be later than the notice. */
  applicationStatus?: ApplicationStatus;
};

/** A badge shows "99+" from here on, so notifications are counted no further. */
export const MOST_COUNTED_NOTIFICATIONS = 100;

export interface Unread {
  messages: number;
  notifications: number;
}

export const PROFILE_VIEW_DAYS = 30;

export interface ProfileViewCount {
  /** The accounts that viewed the profile in the last `PROFILE_VIEW_DAYS`. */
  viewers: number;
}
