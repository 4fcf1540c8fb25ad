import { Injectable } from '@nestjs/common';
import { Subject } from 'rxjs';
import { Database } from './database/database';

export interface LiveEvent {
  accountId: string;
  name: string;
  payload: unknown;
}

/** What services tell the socket gateway. Nothing is announced before its transaction has committed. */
@Injectable()
export class LiveEvents {
  readonly events = new Subject<LiveEvent>();
  readonly endedSessions = new Subject<string>();

  constructor(private readonly db: Database) {}

  send(accountId: string, name: string, payload: unknown): void {
    this.db.afterCommit(() => this.events.next({ accountId, name, payload }));
  }

  sessionEnded(sessionId: string): void {
    this.db.afterCommit(() => this.endedSessions.next(sessionId));
  }
}
