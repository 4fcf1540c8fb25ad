import type { Instant } from '../common/replies';
import type { Card, RestrictedCard } from '../profiles/replies';

export type VideoStatus = 'none' | 'uploading' | 'ready' | 'failed';

/** What posts and comments share. */
export interface Writing {
  id: string;
  authorId: string;
  author: Card | RestrictedCard;
  text: string;
  /** The ids of the mentioned accounts that the reader can see. */
  mentions: string[];
  /** Their usernames. Any other @text is plain text. */
  mentionedUsernames: string[];
  createdAt: Instant;
}

export interface Post extends Writing {
  author: Card;
  editedAt: Instant | null;
  /** How long the reader could still edit it when the reply was made, so that no device's clock matters. */
  editableForMs: number;
  videoStatus: VideoStatus;
  /** The video's fields are null until it is ready. The URLs are paths on the API's host, and lapse within a day. */
  videoKey: string | null;
  videoUrl: string | null;
  /** Null too if the author's device could not make one. */
  posterUrl: string | null;
  videoSeconds: number | null;
  /** Width over height, as shown. */
  videoAspectRatio: number | null;
  liked: boolean;
  likeCount: number;
  commentCount: number;
}

export interface Comment extends Writing {
  postId: string;
}
