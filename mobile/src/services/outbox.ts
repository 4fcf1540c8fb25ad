import type { Message } from '@cantera/domain/chat/replies';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { createStore } from 'zustand';
import { useAccounts } from '../store/accounts';
import { backoff } from '../utils/backoff';
import { uniqueToken } from '../utils/unique-token';
import { accountKey } from './account-storage';
import { sendMessage } from './messages';
import { replyOf } from './refusal';

export interface QueuedMessage {
  clientId: string;
  conversationId: string;
  body: string;
  queuedAt: number;
  /** Why the server did not take it. It can then be retried or discarded. */
  refusal?: string;
  /** The fault was the server's own: it is tried again by itself, and its chat's later messages wait behind it. */
  keepsItsTurn?: boolean;
}

/** Answers that are about the moment, not about the message. */
const PASSING_STATUSES = [401, 429, 503];

/** One account's unsent messages. They leave one at a time, in order, and only while that account is active. */
class Outbox {
  readonly queue = createStore<QueuedMessage[]>(() => []);
  private readonly loaded: Promise<void>;
  private onDelivered: ((message: Message) => void) | undefined;
  private sending = false;
  private failures = 0;
  private nextTry: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly userId: string) {
    // Messages that cannot be read now stay stored for the next start.
    this.loaded = this.load().catch(() => undefined);
  }

  /** Sends whatever is queued, now and later, until the returned function is called. */
  run(onDelivered: (message: Message) => void): () => void {
    this.onDelivered = onDelivered;
    const stopWatching = onlineManager.subscribe(() => void this.flush());
    void this.flush();
    return () => {
      this.onDelivered = undefined;
      clearTimeout(this.nextTry);
      stopWatching();
    };
  }

  async add(conversationId: string, body: string): Promise<void> {
    await this.loaded;
    const queuedAt = Math.max(Date.now(), (this.queue.getState().at(-1)?.queuedAt ?? 0) + 1);
    const clientId = uniqueToken();
    await this.keep({ clientId, conversationId, body, queuedAt });
  }

  retry(message: QueuedMessage): Promise<void> {
    return this.keep({ ...message, refusal: undefined, keepsItsTurn: false });
  }

  async remove({ clientId }: QueuedMessage): Promise<void> {
    this.queue.setState((queue) => queue.filter((queued) => queued.clientId !== clientId), true);
    await AsyncStorage.removeItem(this.keyOf(clientId));
    void this.flush();
  }

  /** A key for each message, so that two browser tabs cannot overwrite each other's. */
  private keyOf(clientId: string): string {
    return accountKey(this.userId, `outbox.${clientId}`);
  }

  private get isActive(): boolean {
    return useAccounts.getState().activeId === this.userId;
  }

  private async load(): Promise<void> {
    const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(this.keyOf('')));
    for (const [, stored] of await AsyncStorage.multiGet(keys)) if (stored) this.show(JSON.parse(stored));
  }

  private show(message: QueuedMessage): void {
    const others = this.queue.getState().filter(({ clientId }) => clientId !== message.clientId);
    this.queue.setState(
      [...others, message].sort((one, other) => one.queuedAt - other.queuedAt),
      true,
    );
  }

  private async keep(message: QueuedMessage): Promise<void> {
    this.show(message);
    await AsyncStorage.setItem(this.keyOf(message.clientId), JSON.stringify(message)).finally(
      () => void this.flush(),
    );
  }

  private async flush(): Promise<void> {
    if (this.sending) return;
    this.sending = true;
    clearTimeout(this.nextTry);
    const allTried = await this.sendInOrder().catch(() => false);
    this.sending = false;
    if (allTried) this.failures = 0;
    else if (this.onDelivered) this.nextTry = setTimeout(() => void this.flush(), backoff(this.failures++));
  }

  /** Gives false if a chat is left waiting. */
  private async sendInOrder(): Promise<boolean> {
    await this.loaded;
    const waiting: string[] = [];
    for (let next = this.nextToSend(waiting); next; next = this.nextToSend(waiting))
      if (!(await this.deliver(next))) waiting.push(next.conversationId);
    return waiting.length === 0;
  }

  private nextToSend(waitingChats: string[]): QueuedMessage | undefined {
    if (!this.onDelivered || !this.isActive || !onlineManager.isOnline()) return undefined;
    return this.queue
      .getState()
      .find(
        ({ conversationId, refusal, keepsItsTurn }) =>
          (!refusal || keepsItsTurn) && !waitingChats.includes(conversationId),
      );
  }

  /** Gives false if the chat's later messages must wait. */
  private async deliver(message: QueuedMessage): Promise<boolean> {
    const { conversationId, body, clientId } = message;
    try {
      const sent = await sendMessage({ conversationId, body, clientId });
      this.onDelivered?.(sent);
    } catch (error) {
      const reply = replyOf(error);
      if (!reply || PASSING_STATUSES.includes(reply.statusCode) || !this.isActive) throw error;
      const keepsItsTurn = reply.statusCode >= 500;
      // It may have been discarded while it was tried again.
      if (this.queue.getState().some((queued) => queued.clientId === clientId))
        await this.keep({ ...message, refusal: reply.message, keepsItsTurn });
      return !keepsItsTurn;
    }
    await this.remove(message);
    return true;
  }
}

const outboxes = new Map<string, Outbox>();

// Signing out erases the stored queue, so none outlives its account's turn in memory.
useAccounts.subscribe((now, before) => {
  if (now.activeId !== before.activeId) outboxes.clear();
});

export function outboxOf(userId: string): Outbox {
  const outbox = outboxes.get(userId) ?? new Outbox(userId);
  outboxes.set(userId, outbox);
  return outbox;
}
