import { Id, Optional, Text, Whole } from '../input/fields';
import { MAX_SEQUENCE, MESSAGE_MAX_LENGTH } from './limits';

export class ConversationInput {
  @Id() userId!: string;
}

export class MessageChange {
  @Text({ max: MESSAGE_MAX_LENGTH }) body!: string;
}

export class MessageInput extends MessageChange {
  /** Chosen by the sender. Sending it again gives the same message. */
  @Optional() @Text({ max: 100 }) clientId?: string | null;
}

export class ReadInput {
  /** The last message that the reader has been shown. Without it, all are read. */
  @Optional() @Whole({ min: 1, max: MAX_SEQUENCE }) upToSequence?: number | null;
}

// A socket event carries its route's body, and the id that the route has in its path.

export class SendEvent extends MessageInput {
  @Id() conversationId!: string;
}

export class EditEvent extends MessageChange {
  @Id() messageId!: string;
}

export class ReadEvent extends ReadInput {
  @Id() conversationId!: string;
}
