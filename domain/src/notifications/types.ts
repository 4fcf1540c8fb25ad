import type { ApplicationStatus, TrialAnswer } from '../applications/statuses';
import type { SearchFilters } from '../search/filters';
import type { ModerationDetail } from '../moderation/notices';

export const MUTABLE_NOTIFICATION_TYPES = [
  'view',
  'follow',
  'mention',
  'comment',
  'application',
  'status',
  'message',
  'confirmation',
  'match',
  'invitation',
] as const;
export type NotificationType = (typeof MUTABLE_NOTIFICATION_TYPES)[number] | 'moderation';

/** What happened to an application, where its status does not say it. */
export type StatusNews = TrialAnswer | 'trialChanged' | 'offerClosed';

/** What each type points at, and what else its line of text needs. */
export type NotificationSubject =
  /** `targetId` is the account that viewed or followed. */
  | { type: 'view' | 'follow'; targetId: string; detail?: undefined }
  /** `targetId` is the post. */
  | { type: 'mention' | 'comment'; targetId: string; detail?: undefined }
  /** `targetId` is the application. */
  | { type: 'application'; targetId: string; detail: { offerId: string } }
  /** `targetId` is the application. The club hears of a withdrawal and of a trial's answer, and the applicant of the rest. */
  | {
      type: 'status';
      targetId: string;
      detail: { offerId: string; status: ApplicationStatus; news?: StatusNews };
    }
  /** `targetId` is the conversation. */
  | { type: 'message'; targetId: string; detail?: undefined }
  /** `targetId` is the offer, or the saved search of people, whose actor is its own owner. */
  | {
      type: 'match';
      targetId: string;
      detail: { of: 'offer' } | { of: 'people'; name: string | null; query: SearchFilters; count: number };
    }
  /** `targetId` is the offer. */
  | { type: 'invitation'; targetId: string; detail?: undefined }
  /** `targetId` is what was removed, or the verification request. The actor is the recipient, never the moderator. */
  | { type: 'moderation'; targetId: string; detail: ModerationDetail }
  /** `targetId` is the history entry. The club hears of `pending`, and the owner of the rest. */
  | {
      type: 'confirmation';
      targetId: string;
      detail: { confirmation: 'pending' | 'confirmed' | 'declined' | 'none' };
    };
