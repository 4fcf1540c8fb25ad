import sql, { type Sql } from 'sql-template-tag';
import type { Connection, Outcome } from './engine';

const MOST_UNANSWERED = 32;
const [COMMIT, ROLLBACK] = [sql`COMMIT`, sql`ROLLBACK`];

const ignore = (): void => undefined;

/** One transaction. On a connection that is `pipelined`, statements whose answers can wait travel with the next. */
export class Transaction {
  isOpen = true;
  /** To run after the commit. */
  readonly effects: (() => unknown)[] = [];
  private readonly unanswered: Promise<unknown>[] = [];
  private readonly requirements: Promise<unknown>[] = [];

  constructor(
    readonly connection: Connection,
    private readonly pipelined: boolean,
  ) {}

  /** If the statement fails, so does the transaction. `onAnswer` runs before its effects. */
  send(statement: Sql, onAnswer?: (outcome: Outcome) => void): Promise<void> {
    return this.goOnWithout(this.connection.execute(statement).then(onAnswer));
  }

  /** Nothing commits unless `query` finds a row. */
  require(query: Sql, refusal: () => Error): Promise<void> {
    const answered = this.connection.execute(query).then(({ rows }) => {
      if (rows.length === 0) throw refusal();
    });
    this.requirements.push(answered);
    return this.goOnWithout(answered);
  }

  async complete<Result>(work: () => Promise<Result>): Promise<Result> {
    try {
      const result = await work();
      await Promise.all(this.requirements);
      // After a failed statement, PostgreSQL takes a commit for a rollback.
      await Promise.all([...this.unanswered, this.connection.execute(COMMIT)]);
      return result;
    } catch (error) {
      // A lost connection or a full disk has rolled back already.
      await this.connection.execute(ROLLBACK).catch(ignore);
      // The first failure is the one to report.
      for (const answered of this.unanswered) await answered;
      throw error;
    } finally {
      this.isOpen = false;
    }
  }

  private async goOnWithout(answered: Promise<void>): Promise<void> {
    if (!this.pipelined) return answered;
    answered.catch(ignore);
    if (this.unanswered.push(answered) > MOST_UNANSWERED) await Promise.all(this.unanswered.splice(0));
  }
}
