import type { ApplicationStatus } from '../applications/statuses';
import type { Instant } from '../common/replies';
import type { OfferName } from '../offers/replies';
import type { Card } from '../profiles/replies';

export interface Message {
  id: string;
  conversationId: string;
  /** Null once the sender's account is deleted. */
  senderId: string | null;
  /** Its place in the conversation, from 1. Events can arrive out of order; this cannot. */
  sequence: number;
  clientId: string;
  body: string;
  createdAt: Instant;
  /** Rises with each edit. */
  editedAt: Instant | null;
  readAt: Instant | null;
}

/** Less than a card, since it still shows across a block. */
export type ChatPartner = Pick<
  Card,
  'id' | 'username' | 'displayName' | 'accountType' | 'verified' | 'thumbnailUrl'
>;

/** An offer that one of a conversation's two members has applied to. */
export type ChatOffer = OfferName & { applicationStatus: ApplicationStatus };

export interface Conversation {
  id: string;
  /** The other account's name, or "Deleted user". */
  title: string;
  /** Null once that account is deleted. */
  other: ChatPartner | null;
  /** False across a block, when the other account is suspended or deleted, and when `shielded`. */
  canWrite: boolean;
  /** The other is a minor whom the viewer may not write to. */
  shielded: boolean;
  offerId: string | null;
  /** That of the latest application. */
  offer: OfferName | null;
  /** Every offer applied to between the two, latest first. Not in the list of conversations. */
  offers?: ChatOffer[];
  unreadCount: number;
  lastMessage: Pick<Message, 'senderId' | 'body'> | null;
  lastMessageAt: Instant;
}

/** The reader has read the other's messages up to a sequence. */
export interface ReadReceipt {
  conversationId: string;
  readerId: string;
  upToSequence: number;
  readAt: Instant;
}
