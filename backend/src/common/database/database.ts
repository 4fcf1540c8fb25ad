import { Logger, type OnApplicationShutdown } from '@nestjs/common';
import { Mutex } from 'async-mutex';
import { AsyncLocalStorage } from 'node:async_hooks';
import { DatabaseError, escapeLiteral, type Pool, type PoolClient } from 'pg';
import sql, { raw, type Sql } from 'sql-template-tag';
import { QueryFailedError, type DataSource, type EntityManager, type QueryRunner } from 'typeorm';
import type { PostgresDriver } from 'typeorm/driver/postgres/PostgresDriver';
import type { AbstractSqliteDriver } from 'typeorm/driver/sqlite-abstract/AbstractSqliteDriver';
import { signedOut } from '../problem';
import { PreparedStatements } from './prepared-statements';
import type { Outcome, SqliteConnection } from './sqlite-connection';

const OPEN_ACCOUNT = 'SELECT 1 FROM users WHERE "deletedAt" IS NULL AND "suspendedAt" IS NULL AND id =';

/** Not the account's row, which transactions lock in an order of their own. */
const turnOf = (accountId: string): string =>
  `SELECT pg_advisory_xact_lock(hashtextextended(${escapeLiteral(accountId)}, 0))`;

interface Transaction {
  runner: QueryRunner;
  open: boolean;
  effects: (() => unknown)[];
}

/**
 * The only door to the database. A transaction is ambient: whatever its work calls, in any service, joins it.
 *
 * TypeORM gives SQLite one shared connection, on which one request's rollback would swallow another's write.
 * So there, one lock covers every transaction and every statement outside one.
 */
export class Database implements OnApplicationShutdown {
  readonly isPostgres: boolean;
  private readonly ambient = new AsyncLocalStorage<Transaction>();
  private readonly request = new AsyncLocalStorage<{ accountId?: string }>();
  private readonly sqliteLock = new Mutex();
  private readonly statements = new PreparedStatements();

  constructor(readonly source: DataSource) {
    this.isPostgres = source.options.type === 'postgres';
    if (!this.isPostgres) this.lockSharedConnection();
  }

  /** For `insert`, `update`, `delete` and `find` on entities. Hot reads use `all` and `one`, which cost far less. */
  get orm(): EntityManager {
    return this.current?.runner.manager ?? this.source.manager;
  }

  /** Booleans come back as 0 and 1 from SQLite, and JSON columns as text: type rows with `RawRow`. */
  async all<Row>(statement: Sql): Promise<Row[]> {
    return (await this.execute(statement)).rows as Row[];
  }

  async one<Row>(statement: Sql): Promise<Row | undefined> {
    return (await this.all<Row>(statement))[0];
  }

  /** Gives the number of rows changed by a statement with no RETURNING. */
  async run(statement: Sql): Promise<number> {
    return (await this.execute(statement)).rowCount ?? 0;
  }

  /** Do no file or network I/O in `work`: on SQLite every other request waits for it. */
  async transaction<Result>(work: () => Promise<Result>): Promise<Result> {
    if (this.current) return work();
    const transaction: Transaction = { runner: this.source.createQueryRunner(), open: true, effects: [] };
    const attempt = (): Promise<Result> =>
      this.ambient.run(transaction, () => this.commit(transaction, work));
    const result = await (this.isPostgres ? attempt() : this.sqliteLock.runExclusive(attempt));
    for (const effect of transaction.effects) await this.request.run({}, runEffect, effect);
    return result;
  }

  /** Handles a request that writes. Once it has called `actFor`, its transactions refuse an account that has closed. */
  asRequest(handle: () => void): void {
    this.request.run({}, handle);
  }

  actFor(accountId: string): void {
    const request = this.request.getStore();
    if (request) request.accountId = accountId;
  }

  /** Before closing an account: waits for its own writes in flight, and holds later ones until the transaction ends. */
  async awaitWritesOf(accountId: string): Promise<void> {
    await this.takeTurn(accountId);
  }

  /** Makes the transactions that give the same name run one at a time, on every server. */
  async takeTurn(name: string): Promise<void> {
    if (this.isPostgres) await this.run(raw(turnOf(name)));
  }

  /** Runs `effect` once the current transaction has committed, or now if there is none. */
  afterCommit(effect: () => unknown): void {
    if (this.current) this.current.effects.push(effect);
    else void runEffect(effect);
  }

  /** Makes transactions on the same accounts take turns. Call it before counting against a limit. */
  async lockAccounts(...accountIds: string[]): Promise<void> {
    if (!this.isPostgres) return;
    // One order everywhere, so that two transactions never wait for each other.
    for (const id of accountIds.toSorted())
      await this.run(sql`SELECT 1 FROM users WHERE id = ${id} FOR NO KEY UPDATE`);
  }

  async onApplicationShutdown(): Promise<void> {
    await this.sqliteLock.runExclusive(() => this.source.destroy());
  }

  private get current(): Transaction | undefined {
    const transaction = this.ambient.getStore();
    return transaction?.open ? transaction : undefined;
  }

  private async commit<Result>(transaction: Transaction, work: () => Promise<Result>): Promise<Result> {
    const { runner } = transaction;
    try {
      if (!(await this.begin(runner, this.request.getStore()?.accountId))) throw signedOut();
      const result = await work();
      await runner.query('COMMIT');
      return result;
    } catch (error) {
      // A lost connection or a full disk has rolled back already, and the first error is the one to report.
      await runner.query('ROLLBACK').catch(() => undefined);
      throw error;
    } finally {
      transaction.open = false;
      await runner.release();
    }
  }

  /** Gives false if the acting account was suspended or deleted since its request arrived. */
  private async begin(runner: QueryRunner, accountId?: string): Promise<boolean> {
    if (this.isPostgres && accountId) {
      // One round trip, which takes no parameters.
      const statements = `BEGIN; ${turnOf(accountId)}; ${OPEN_ACCOUNT} ${escapeLiteral(accountId)}`;
      const results = (await ((await runner.connect()) as PoolClient).query(statements)) as unknown as {
        rowCount: number;
      }[];
      return results.at(-1)?.rowCount === 1;
    }
    // IMMEDIATE waits for an operator's command in another process, instead of failing on the first write.
    await runner.query(this.isPostgres ? 'BEGIN' : 'BEGIN IMMEDIATE');
    return !accountId || Boolean(await this.one(sql`${raw(OPEN_ACCOUNT)} ${accountId}`));
  }

  /** Straight to the driver: TypeORM's query runner costs as much again as a look-up by key. */
  private async execute(statement: Sql): Promise<Outcome> {
    const text = this.isPostgres ? statement.text : statement.sql;
    try {
      return await (this.isPostgres
        ? this.onPostgres(text, statement.values)
        : this.onSqlite(text, statement.values));
    } catch (error) {
      if (this.isPostgres && !(error instanceof DatabaseError)) throw error;
      // The log knows this class, and leaves out the values that its message may quote.
      throw new QueryFailedError(text, [], error as Error);
    }
  }

  private async onPostgres(text: string, values: unknown[]): Promise<Outcome> {
    const joined = this.current?.runner;
    const client = (joined ? await joined.connect() : (this.source.driver as PostgresDriver).master) as Pick<
      Pool,
      'query'
    >;
    return client.query({ name: this.statements.nameOf(text), text, values });
  }

  /** A statement runs in one go, so while no one holds the lock it need not take it. */
  private onSqlite(text: string, values: unknown[]): Outcome | Promise<Outcome> {
    const connection = (this.source.driver as AbstractSqliteDriver).databaseConnection as SqliteConnection;
    const execute = (): Outcome => connection.prepare(text).execute(values);
    return this.current || !this.sqliteLock.isLocked() ? execute() : this.sqliteLock.runExclusive(execute);
  }

  private lockSharedConnection(): void {
    const runner = this.source.createQueryRunner();
    const query = runner.query.bind(runner) as (...args: unknown[]) => Promise<never>;
    runner.query = (...args: unknown[]) =>
      this.current ? query(...args) : this.sqliteLock.runExclusive(() => query(...args));
  }
}

/** The write has committed, so a failed effect must not fail the request. */
async function runEffect(effect: () => unknown): Promise<void> {
  try {
    await effect();
  } catch (error) {
    new Logger(Database.name).error(error);
  }
}
