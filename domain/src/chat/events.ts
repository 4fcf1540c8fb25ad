import type { NewNotification } from '../notifications/replies';
import type { EditEvent, ReadEvent, SendEvent } from './inputs';
import type { Message, ReadReceipt } from './replies';

/** What the server tells each socket of an account. */
export interface ServerEvents {
  'message.new': (message: Message) => void;
  'message.edited': (message: Message) => void;
  'message.read': (receipt: ReadReceipt) => void;
  'notification.new': (notification: NewNotification) => void;
}

/** What a socket may ask. The acknowledgement holds the reply, or an `ErrorReply`. */
export interface ClientEvents {
  'message.send': { input: SendEvent; reply: Message };
  'message.edit': { input: EditEvent; reply: Message };
  'message.read': { input: ReadEvent; reply: ReadReceipt };
}

export const MOST_SOCKETS = 10;
/** Sent to an account's oldest socket as it is closed to make room for a new one. */
export const CROWDED_OUT = 'socket.crowded';
