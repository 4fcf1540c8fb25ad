import { Logger, type OnApplicationShutdown } from '@nestjs/common';
import { AsyncLocalStorage } from 'node:async_hooks';
import sql, { type Sql } from 'sql-template-tag';
import type { DataSource, EntityManager } from 'typeorm';
import { found, signedOut } from '../problem';
import type { Engine, Outcome } from './engine';
import { PostgresEngine } from './postgres-engine';
import { SqliteEngine } from './sqlite-engine';
import { Transaction } from './transaction';

/** An account's turn is not its row, which transactions lock in an order of their own. */
const turnOf = (name: string): Sql => sql`SELECT pg_advisory_xact_lock(hashtextextended(${name}, 0))`;

/** What the code that is running acts within. */
interface Scope {
  accountId?: string;
  transaction?: Transaction;
}

/** The only door to the database. A transaction is ambient: whatever its work calls, in any service, joins it. */
export class Database implements OnApplicationShutdown {
  readonly isPostgres: boolean;
  private readonly engine: Engine;
  private readonly scope = new AsyncLocalStorage<Scope>();

  constructor(readonly source: DataSource) {
    this.isPostgres = source.options.type === 'postgres';
    this.engine = this.isPostgres
      ? new PostgresEngine(source)
      : new SqliteEngine(source, () => this.current !== undefined);
  }

  /** For `insert`, `update`, `delete` and `find` on entities. Hot reads use `all` and `one`, which cost far less. */
  get orm(): EntityManager {
    return this.current?.connection.runner.manager ?? this.source.manager;
  }

  /** Booleans come back as 0 and 1 from SQLite, and JSON columns as text: type rows with `RawRow`. */
  async all<Row>(statement: Sql): Promise<Row[]> {
    return (await this.execute(statement)).rows as Row[];
  }

  async one<Row>(statement: Sql): Promise<Row | undefined> {
    return (await this.execute(statement)).rows[0] as Row | undefined;
  }

  /** Gives the number of rows changed by a statement with no RETURNING. */
  async run(statement: Sql): Promise<number> {
    return (await this.execute(statement)).rowCount ?? 0;
  }

  /**
   * `run`, for a statement whose answer the transaction does not need, which spares PostgreSQL a round trip.
   * Later statements still run after it, and its failure fails the transaction. `afterCommit` is given its rows.
   */
  send<Row>(statement: Sql, afterCommit?: (rows: Row[]) => void): Promise<void> {
    const { current } = this;
    if (!current) return this.all<Row>(statement).then(afterCommit);
    let rows: Row[] = [];
    if (afterCommit) current.effects.push(() => afterCommit(rows));
    return current.send(statement, (outcome) => (rows = outcome.rows as Row[]));
  }

  /** Fails the transaction with `refusal` unless `query` finds a row. As with `send`, the work may go on meanwhile. */
  require(query: Sql, refusal: () => Error): Promise<void> {
    return this.transaction(() => found(this.current).require(query, refusal));
  }

  /** Do no file or network I/O in `work`: on SQLite every other request waits for it. */
  transaction<Result>(work: () => Promise<Result>): Promise<Result> {
    return this.current ? work() : this.newTransaction(work);
  }

  /** Handles a request that writes. Once it has called `actFor`, its transactions refuse an account that has closed. */
  asRequest(handle: () => void): void {
    this.scope.run({}, handle);
  }

  actFor(accountId: string): void {
    const request = this.scope.getStore();
    if (request) request.accountId = accountId;
  }

  /** Before closing an account: waits for its own writes in flight, and holds later ones until the transaction ends. */
  awaitWritesOf(accountId: string): Promise<void> {
    return this.takeTurn(accountId);
  }

  /** Makes the transactions that give the same name run one at a time, on every server. */
  async takeTurn(name: string): Promise<void> {
    if (this.isPostgres) await this.run(turnOf(name));
  }

  /** Runs `effect` once the current transaction has committed, or now if there is none. */
  afterCommit(effect: () => unknown): void {
    if (this.current) this.current.effects.push(effect);
    else void runEffect(effect);
  }

  /** Makes transactions on the same accounts take turns, from their next statement. Call it before counting against a limit. */
  async lockAccounts(...accountIds: string[]): Promise<void> {
    if (!this.isPostgres) return;
    // One order everywhere, so that two transactions never wait for each other.
    for (const id of accountIds.toSorted())
      await this.send(sql`SELECT 1 FROM users WHERE id = ${id} FOR NO KEY UPDATE`);
  }

  onApplicationShutdown(): Promise<void> {
    return this.engine.close();
  }

  private get current(): Transaction | undefined {
    const transaction = this.scope.getStore()?.transaction;
    return transaction?.isOpen ? transaction : undefined;
  }

  private execute(statement: Sql): Promise<Outcome> {
    return (this.current?.connection ?? this.engine).execute(statement);
  }

  private async newTransaction<Result>(work: () => Promise<Result>): Promise<Result> {
    const accountId = this.scope.getStore()?.accountId;
    const { result, effects } = await this.engine.withConnection(async (connection) => {
      const transaction = new Transaction(connection, this.isPostgres);
      const attempt = async (): Promise<Result> => {
        await transaction.send(this.engine.begin);
        if (accountId) await this.requireOpen(transaction, accountId);
        return this.scope.run({ accountId, transaction }, work);
      };
      return { result: await transaction.complete(attempt), effects: transaction.effects };
    });
    for (const effect of effects) await this.scope.run({}, runEffect, effect);
    return result;
  }

  /** The acting account may have been suspended or deleted since its request arrived. */
  private async requireOpen(transaction: Transaction, accountId: string): Promise<void> {
    if (this.isPostgres) await transaction.send(turnOf(accountId));
    await transaction.require(
      sql`SELECT 1 FROM users WHERE id = ${accountId} AND "deletedAt" IS NULL AND "suspendedAt" IS NULL`,
      signedOut,
    );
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
