import type { Sql } from 'sql-template-tag';
import { QueryFailedError, type QueryRunner } from 'typeorm';

export interface Outcome {
  rows: unknown[];
  /** The rows changed, for a statement that gives none. */
  rowCount: number | null;
}

/** Straight to the driver: TypeORM's query runner costs as much again as a look-up by key. */
export type Execute = (statement: Sql) => Promise<Outcome>;

/** A transaction's own connection. Its statements run in the order in which they were given, answered yet or not. */
export interface Connection {
  runner: QueryRunner;
  execute: Execute;
}

export interface Engine {
  begin: Sql;
  /** Outside any transaction. */
  execute: Execute;
  withConnection<Result>(use: (connection: Connection) => Promise<Result>): Promise<Result>;
  close(): Promise<void>;
}

/** The log knows this class, and leaves out the values that its message may quote. */
export const failureOf = (text: string, error: unknown): Error =>
  new QueryFailedError(text, [], error as Error);
