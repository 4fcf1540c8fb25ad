import { Mutex } from 'async-mutex';
import sql, { type Sql } from 'sql-template-tag';
import type { DataSource, QueryRunner } from 'typeorm';
import type { AbstractSqliteDriver } from 'typeorm/driver/sqlite-abstract/AbstractSqliteDriver';
import { failureOf, type Connection, type Engine, type Outcome } from './engine';
import type { SqliteConnection } from './sqlite-connection';

/**
 * TypeORM gives SQLite one shared connection, on which one request's rollback would swallow another's write.
 * So one lock covers every transaction, and every statement outside one.
 */
export class SqliteEngine implements Engine {
  /** It waits for an operator's command in another process, instead of failing on the first write. */
  readonly begin = sql`BEGIN IMMEDIATE`;
  private readonly lock = new Mutex();
  private readonly runner: QueryRunner;

  constructor(
    private readonly source: DataSource,
    isInTransaction: () => boolean,
  ) {
    this.runner = source.createQueryRunner();
    const query = this.runner.query.bind(this.runner) as (...args: unknown[]) => Promise<never>;
    this.runner.query = (...args: unknown[]) =>
      isInTransaction() ? query(...args) : this.lock.runExclusive(() => query(...args));
  }

  /** A statement runs in one go, so while no one holds the lock it need not take it. */
  execute(statement: Sql): Promise<Outcome> {
    return this.lock.isLocked()
      ? this.lock.runExclusive(() => this.executeNow(statement))
      : this.executeNow(statement);
  }

  withConnection<Result>(use: (connection: Connection) => Promise<Result>): Promise<Result> {
    return this.lock.runExclusive(() =>
      use({ runner: this.runner, execute: (statement) => this.executeNow(statement) }),
    );
  }

  close(): Promise<void> {
    return this.lock.runExclusive(() => this.source.destroy());
  }

  private async executeNow({ sql: text, values }: Sql): Promise<Outcome> {
    const connection = (this.source.driver as AbstractSqliteDriver).databaseConnection as SqliteConnection;
    try {
      return connection.prepare(text).execute(values);
    } catch (error) {
      throw failureOf(text, error);
    }
  }
}
