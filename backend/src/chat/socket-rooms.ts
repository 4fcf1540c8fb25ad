import { CROWDED_OUT, MOST_SOCKETS } from '@cantera/domain/chat/events';
import { Injectable, type OnApplicationShutdown } from '@nestjs/common';
import { Interval } from '@nestjs/schedule';
import type { Server, Socket } from 'socket.io';
import sql from 'sql-template-tag';
import { Database } from '../common/database/database';
import { isOneOf } from '../common/database/lists';
import { LiveEvents, type LiveEvent } from '../common/live-events';
import type { Viewer } from '../common/viewer';
import { Config } from '../config/config';
import { PostgresLink } from '../common/database/postgres-link';

const SESSION_CHECK_MS = 5000;

/** Takes what the services announce to the sockets that it concerns, on this server and on the others. */
@Injectable()
export class SocketRooms implements OnApplicationShutdown {
  private link: PostgresLink | undefined;
  private server: Server | undefined;

  constructor(
    private readonly config: Config,
    private readonly db: Database,
    private readonly live: LiveEvents,
  ) {}

  serve(server: Server): void {
    this.server = server;
    if (this.config.databaseUrl) {
      // Events were lost while the link was down. Dropped sockets come back, are checked again, and catch up.
      const dropSockets = (): void => server.of('/').sockets.forEach((socket) => socket.conn.close());
      this.link = new PostgresLink(this.config.databaseUrl, dropSockets);
      server.adapter(this.link.adapter);
    }
    const deliver = ({ accountId, name, payload }: LiveEvent): void =>
      void server.local.to(accountId).emit(name, payload);
    const close = (sessionId: string): void => server.local.in(sessionId).disconnectSockets(true);

    // A plain broadcast would make this server's own sockets wait for the database.
    server.on('event', (...events: LiveEvent[]) => events.forEach(deliver)).on('sessionEnded', close);
    const unsent: LiveEvent[] = [];
    this.live.events.subscribe((event) => {
      deliver(event);
      // A decision on 200 applicants announces hundreds of events at once, and they travel as one.
      if (this.link && unsent.push(event) === 1)
        process.nextTick(() => server.serverSideEmit('event', ...unsent.splice(0)));
    });
    this.live.endedSessions.subscribe((sessionId) => {
      close(sessionId);
      if (this.link) server.serverSideEmit('sessionEnded', sessionId);
    });
  }

  join(socket: Socket, { id, sessionId }: Pick<Viewer, 'id' | 'sessionId'>): void {
    void socket.join([id, sessionId]);
    const { adapter, sockets } = socket.nsp;
    for (const socketId of [...(adapter.rooms.get(id) ?? [])].slice(0, -MOST_SOCKETS)) {
      sockets.get(socketId)?.emit(CROWDED_OUT);
      sockets.get(socketId)?.disconnect(true);
    }
  }

  /** An operator's command ends sessions from another process, which cannot announce it. */
  @Interval(SESSION_CHECK_MS)
  async closeEndedSessions(): Promise<void> {
    const sockets = [...(this.server?.of('/').sockets.values() ?? [])];
    if (sockets.length === 0) return;
    const sessionIdOf = (socket: Socket): string => socket.data.sessionId;
    const live = await this.db.all<{ id: string }>(
      sql`SELECT id FROM sessions WHERE ${isOneOf(this.db, 'id', sockets.map(sessionIdOf))}`,
    );
    const liveIds = new Set(live.map(({ id }) => id));
    for (const socket of sockets) if (!liveIds.has(sessionIdOf(socket))) socket.disconnect(true);
  }

  async onApplicationShutdown(): Promise<void> {
    await this.link?.close();
  }
}
