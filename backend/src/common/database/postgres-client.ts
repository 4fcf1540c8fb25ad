import type { Socket } from 'node:net';
import { Client, type ClientConfig } from 'pg';

const SILENCE_MS = 5000;
const ANSWER_MS = 3000;

export const CONNECTION_SETTINGS = {
  connectionTimeoutMillis: 10_000,
  keepAlive: true,
  keepAliveInitialDelayMillis: 10_000,
  // The server frees the locks of a transaction whose connection has gone silent.
  idle_in_transaction_session_timeout: 30_000,
};

/**
 * A connection that fails its query, and nothing else, when it drops or goes silent.
 * A plain time limit would also cut long work, such as a migration, so silence is put to the server as a question.
 */
export class WatchedClient extends Client {
  declare readonly processID: number;
  declare readonly readyForQuery: boolean;

  constructor(private readonly settings?: ClientConfig) {
    super(settings);
    // Without a listener, a dropped connection would crash the process.
    this.on('error', () => undefined);
    (this as NodeJS.EventEmitter).once('connect', () =>
      this.socket.setTimeout(SILENCE_MS).on('timeout', () => void this.onSilence()),
    );
  }

  /** For a connection that only listens, whose silence would otherwise go unnoticed. */
  pingWhenIdle(): void {
    this.socket.on(
      'timeout',
      () => this.readyForQuery && this.query("SELECT 'listening'").catch(() => undefined),
    );
  }

  /** Statements given before the process next waits leave in one packet. */
  gatherWrites(): void {
    const { socket } = this;
    if (socket.writableCorked) return;
    socket.cork();
    process.nextTick(() => socket.uncork());
  }

  private get socket(): Socket {
    return this.connection.stream as Socket;
  }

  private async onSilence(): Promise<void> {
    if (this.readyForQuery) return;
    const { bytesRead } = this.socket;
    const isAtWork = await this.isServerAtWork();
    if (isAtWork || this.socket.bytesRead > bytesRead) this.socket.setTimeout(SILENCE_MS);
    else this.socket.destroy();
  }

  private async isServerAtWork(): Promise<boolean> {
    const probe = new Client({
      ...this.settings,
      connectionTimeoutMillis: ANSWER_MS,
      query_timeout: ANSWER_MS,
    }).on('error', () => undefined);
    try {
      await probe.connect();
      const { rowCount } = await probe.query(
        `SELECT 1 FROM pg_stat_activity WHERE pid = $1 AND state = 'active' AND wait_event_type IS DISTINCT FROM 'Client'`,
        [this.processID],
      );
      return rowCount === 1;
    } catch {
      return false;
    } finally {
      void probe.end();
    }
  }
}
