import type { ClientEvents } from '@cantera/domain/chat/events';
import { EditEvent, ReadEvent, SendEvent } from '@cantera/domain/chat/inputs';
import type { ErrorReply } from '@cantera/domain/common/replies';
import { WebSocketGateway, type OnGatewayInit } from '@nestjs/websockets';
import { Mutex } from 'async-mutex';
import type { Server, Socket } from 'socket.io';
import { MEMBERS } from '../common/http/access';
import { parseInput } from '../common/parse-input';
import { notAllowed, notFound } from '../common/problem';
import { toProblem } from '../common/to-problem';
import type { Viewer } from '../common/viewer';
import { MessagesService } from './messages.service';
import { ReadReceiptsService } from './read-receipts.service';
import { SocketAccess, socketLanguage } from './socket-access';
import { SocketRooms } from './socket-rooms';

type Handlers = {
  [Name in keyof ClientEvents]: (viewer: Viewer, payload: unknown) => Promise<ClientEvents[Name]['reply']>;
};

const refusalFor = (socket: Socket, error: unknown): ErrorReply =>
  toProblem(error).toReply(socketLanguage(socket));

/** Twice the longest message. A larger frame closes the socket before it is parsed, which cannot pause. */
const MAX_FRAME_BYTES = 48 * 1024;

/** Events are bound by hand: `@SubscribeMessage` would run the global guards, which expect an HTTP request. */
@WebSocketGateway({ transports: ['websocket'], serveClient: false, maxHttpBufferSize: MAX_FRAME_BYTES })
export class ChatGateway implements OnGatewayInit<Server> {
  private readonly handlers: Handlers = {
    'message.send': (viewer, payload) => {
      const { conversationId, ...input } = parseInput(SendEvent, payload);
      return this.messages.send(viewer, conversationId, input);
    },
    'message.edit': (viewer, payload) => {
      const { messageId, body } = parseInput(EditEvent, payload);
      return this.messages.edit(viewer, messageId, body);
    },
    'message.read': (viewer, payload) => {
      const { conversationId, upToSequence } = parseInput(ReadEvent, payload);
      return this.receipts.markRead(viewer, conversationId, upToSequence);
    },
  };

  constructor(
    private readonly access: SocketAccess,
    private readonly messages: MessagesService,
    private readonly receipts: ReadReceiptsService,
    private readonly rooms: SocketRooms,
  ) {}

  afterInit(server: Server): void {
    this.rooms.serve(server);
    server.use((socket, next) => {
      this.admit(socket).then(
        () => next(),
        (error: unknown) => {
          const data = refusalFor(socket, error);
          next(Object.assign(new Error(data.message), { data }));
        },
      );
    });
    server.on('connection', (socket) => this.attend(socket));
  }

  private async admit(socket: Socket): Promise<void> {
    const viewer = await this.access.viewerOf(socket);
    if (!MEMBERS.includes(viewer.accountType)) throw notAllowed();
    await this.access.countEvent(viewer.id);
    socket.data = { id: viewer.id, sessionId: viewer.sessionId };
  }

  private attend(socket: Socket): void {
    const close = (): void => void socket.disconnect(true);
    this.rooms.join(socket, socket.data);
    // A session that ended during the handshake found no socket to close.
    this.access.viewerOf(socket).catch(close);
    const expiry = setTimeout(close, this.access.millisecondsLeft(socket));
    socket.on('disconnect', () => clearTimeout(expiry));

    // One event at a time, so that a burst of messages keeps its order.
    const turns = new Mutex();
    socket.onAny(async (name: unknown, ...rest: unknown[]) => {
      const acknowledge =
        typeof rest.at(-1) === 'function' ? (rest.pop() as (reply: object) => void) : undefined;
      const reply = await this.access
        .countEvent(socket.data.id)
        .then(() => turns.runExclusive(() => this.handle(socket, name, rest[0])))
        .catch((error: unknown) => refusalFor(socket, error));
      acknowledge?.(reply);
      if ('statusCode' in reply && reply.statusCode === 401) close();
    });
  }

  private async handle(
    socket: Socket,
    name: unknown,
    payload: unknown,
  ): Promise<ClientEvents[keyof ClientEvents]['reply']> {
    if (typeof name !== 'string' || !Object.hasOwn(this.handlers, name)) throw notFound();
    return this.handlers[name as keyof ClientEvents](await this.access.viewerOf(socket), payload);
  }
}
