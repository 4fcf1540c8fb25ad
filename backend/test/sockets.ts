import { io, type Socket } from 'socket.io-client';
import type { Actor } from './test-server';

const opened: Socket[] = [];

afterEach(() => opened.splice(0).forEach((socket) => socket.close()));

/** The payload of the next event of that name. */
export const next = (socket: Socket, name: string) =>
  // eslint-disable-next-line @typescript-eslint/no-explicit-any
  new Promise<any>((resolve) => socket.once(name, resolve));

/** A socket that keeps what it has `heard`. A refused handshake rejects with the server's reply. */
export async function connect(url: string, token: unknown, language?: string) {
  const socket = io(url, {
    transports: ['websocket'],
    auth: { token, language },
    reconnection: false,
    forceNew: true,
  });
  opened.push(socket);
  const heard: [name: string, payload: unknown][] = [];
  socket.onAny((name, payload) => heard.push([name, payload]));
  await new Promise<void>((resolve, reject) => {
    socket
      .once('connect', resolve)
      .once('connect_error', (error: Error & { data?: object }) => reject(error.data ?? error));
  });
  return Object.assign(socket, { heard });
}

/** Starts a conversation, and gives shorthands for its routes. */
export async function chatBetween(starter: Actor, other: Actor) {
  const { id } = (await starter.post('/conversations', { userId: other.id }).expect(201)).body;
  const path = `/conversations/${id}`;
  return {
    id: id as string,
    path,
    say: async (sender: Actor, body: string, clientId?: string) =>
      (await sender.post(`${path}/messages`, { body, clientId }).expect(201)).body,
    seenBy: async (reader: Actor) => (await reader.get(`${path}/messages`).expect(200)).body.items,
  };
}
