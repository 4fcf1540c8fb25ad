export type ModerationAction =
  | 'post_removed'
  | 'comment_removed'
  | 'badge_approved'
  | 'badge_rejected'
  | 'badge_revoked'
  | 'change_approved'
  | 'change_rejected';

/** What a `moderation` notification says. The reason is the moderator's, and never a reporter's. */
export interface ModerationDetail {
  action: ModerationAction;
  reason: string | null;
}
