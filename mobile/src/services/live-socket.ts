import { CROWDED_OUT, type ClientEvents, type ServerEvents } from '@cantera/domain/chat/events';
import type { ErrorReply } from '@cantera/domain/common/replies';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { io, type Socket } from 'socket.io-client';
import { backoff } from '../utils/backoff';
import { SERVER_ORIGIN } from './server-address';
import { activeClient } from './session';

const ACK_TIMEOUT_MS = 5000;

const sockets = new Map<string, Socket>();

/** Gives nothing unless the account's socket is up and the server accepts the event. */
export async function askOverSocket<Name extends keyof ClientEvents>(
  userId: string,
  name: Name,
  event: ClientEvents[Name]['input'],
): Promise<ClientEvents[Name]['reply'] | undefined> {
  const socket = sockets.get(userId);
  if (!socket?.connected) return undefined;
  const reply = await socket
    .timeout(ACK_TIMEOUT_MS)
    .emitWithAck(name as string, event)
    .catch(() => undefined);
  return reply?.statusCode ? undefined : reply;
}

/**
 * Keeps the active account's socket connected until the returned function is called.
 * Socket.IO's own reconnection gives up when the server closes the socket or refuses its token, so it is not used.
 */
export function keepSocketOpen(userId: string, listeners: ServerEvents, onConnected: () => void): () => void {
  const socket = io(SERVER_ORIGIN, {
    transports: ['websocket'],
    autoConnect: false,
    reconnection: false,
    forceNew: true,
  });
  let state: 'waiting' | 'trying' | 'closed' = 'waiting';
  let failures = 0;
  let nextTry: ReturnType<typeof setTimeout> | undefined;
  let token: string | undefined;
  let refusedToken: string | undefined;

  function tryLater(): void {
    if (state !== 'trying') return;
    state = 'waiting';
    nextTry = setTimeout(connect, backoff(failures++));
  }

  async function connect(): Promise<void> {
    if (state !== 'waiting' || !onlineManager.isOnline()) return;
    clearTimeout(nextTry);
    state = 'trying';
    try {
      const client = activeClient();
      if (client.userId !== userId) return;
      token = await client.accessToken(refusedToken);
      socket.auth = { token };
      if (state === 'trying') socket.connect();
    } catch {
      tryLater();
    }
  }

  socket.on('connect', () => {
    failures = 0;
    refusedToken = undefined;
    onConnected();
  });
  socket.on('connect_error', (error: Error & { data?: ErrorReply }) => {
    if (error.data?.code === 'signed_out') refusedToken = token;
    socket.disconnect();
    tryLater();
  });
  // Coming straight back would push out another of the account's sockets, so this one waits to be looked at.
  socket.on(CROWDED_OUT, () => (state = 'waiting'));
  socket.on('disconnect', tryLater);
  for (const [name, listener] of Object.entries(listeners)) socket.on(name, listener);

  const stopWatching = [
    focusManager.subscribe(() => void connect()),
    onlineManager.subscribe((online) => {
      if (online) void connect();
      // A socket on a lost network would look alive until its next ping.
      else if (socket.connected) socket.disconnect();
    }),
  ];
  sockets.set(userId, socket);
  void connect();

  return () => {
    state = 'closed';
    clearTimeout(nextTry);
    for (const stop of stopWatching) stop();
    sockets.delete(userId);
    socket.disconnect();
  };
}
