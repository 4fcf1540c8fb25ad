import { Logger } from '@nestjs/common';
import { createAdapter } from '@socket.io/postgres-adapter';
import { Pool, type ClientConfig } from 'pg';
import { CONNECTION_SETTINGS, WatchedClient } from './postgres-client';

/** Joins this server's Socket.IO to the others', over two connections: one to publish and one to listen. */
export class PostgresLink {
  readonly adapter: ReturnType<typeof createAdapter>;
  private readonly publisher: Pool;
  private listener: WatchedClient | undefined;
  private closed = false;

  constructor(
    private readonly url: string,
    private readonly onRestored: () => void,
  ) {
    // With one connection, events leave in the order in which they were announced.
    this.publisher = new Pool({ ...this.connection, Client: WatchedClient, max: 1 }).on(
      'error',
      () => undefined,
    );
    // The adapter never gives back a listener that was dropped, which would drain a real pool.
    const pool = { query: this.publisher.query.bind(this.publisher), connect: () => this.listen() };
    this.adapter = createAdapter(pool as unknown as Pool, {
      errorHandler: (error) => this.closed || new Logger(PostgresLink.name).error(error),
    });
  }

  async close(): Promise<void> {
    this.closed = true;
    await Promise.all([this.stopListening(), this.publisher.end()]);
  }

  private get connection(): ClientConfig {
    return { connectionString: this.url, ...CONNECTION_SETTINGS };
  }

  private async stopListening(): Promise<void> {
    await this.listener?.removeAllListeners('end').end();
  }

  private async listen(): Promise<WatchedClient> {
    const isFirst = !this.listener;
    void this.stopListening();
    const client = (this.listener = new WatchedClient(this.connection));
    const connected = await client.connect().then(
      () => true,
      () => false,
    );
    // The adapter tries again after any failure, even once closed, so then it gets no answer at all.
    if (this.closed) return new Promise(() => undefined);
    if (!connected) throw new Error('PostgreSQL is not reachable');
    client.pingWhenIdle();
    // Once the adapter has sent its LISTEN, which is the first query on this connection.
    if (!isFirst) client.once('drain', this.onRestored);
    return Object.assign(client, { release: () => undefined });
  }
}
