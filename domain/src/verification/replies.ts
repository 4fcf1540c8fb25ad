import type { Instant, PlainDate } from '../common/replies';
import type { Card } from '../profiles/replies';

export const VERIFICATION_STATUSES = ['pending', 'approved', 'rejected', 'revoked'] as const;
export type VerificationStatus = (typeof VERIFICATION_STATUSES)[number];

/**
 * `badge` comes with a document. `change` is a verified account's new name or birth date.
 * `birth_date` makes a minor older, and needs a document too. Only the first gives the badge.
 */
export type VerificationKind = 'badge' | 'change' | 'birth_date';

export interface Identity {
  displayName: string;
  birthDate: PlainDate | null;
}

/** It names the identity that approving puts on the profile, which never changes while it waits. */
export interface VerificationRequest extends Identity {
  id: string;
  kind: VerificationKind;
  status: VerificationStatus;
  /** It cannot be approved until its owner sends an ID photo. */
  needsDocument: boolean;
  licenceNumber: string | null;
  reason: string | null;
  createdAt: Instant;
}

export interface OwnVerification {
  verified: boolean;
  latest: VerificationRequest | null;
}

export interface QueuedVerification extends VerificationRequest {
  userId: string;
  account: Card;
  /** What the profile holds now. */
  current: Identity;
  /** The document needs a moderator's token, and is gone once the request is decided. */
  docKey: string | null;
  docUrl: string | null;
  decidedAt: Instant | null;
  /** The moderator's username. */
  decidedBy: string | null;
}
