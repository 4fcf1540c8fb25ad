import { DatabaseError, type Pool } from 'pg';
import sql, { type Sql } from 'sql-template-tag';
import type { DataSource } from 'typeorm';
import type { PostgresDriver } from 'typeorm/driver/postgres/PostgresDriver';
import { failureOf, type Connection, type Engine, type Outcome } from './engine';
import type { WatchedClient } from './postgres-client';
import { PreparedStatements } from './prepared-statements';

export class PostgresEngine implements Engine {
  readonly begin = sql`BEGIN`;
  private readonly statements = new PreparedStatements();

  constructor(private readonly source: DataSource) {}

  execute(statement: Sql): Promise<Outcome> {
    return this.executeOn((this.source.driver as PostgresDriver).master as Pool, statement);
  }

  async withConnection<Result>(use: (connection: Connection) => Promise<Result>): Promise<Result> {
    const runner = this.source.createQueryRunner();
    try {
      const client = (await runner.connect()) as WatchedClient;
      const execute = (statement: Sql): Promise<Outcome> => {
        client.gatherWrites();
        return this.executeOn(client, statement);
      };
      return await use({ runner, execute });
    } finally {
      await runner.release();
    }
  }

  close(): Promise<void> {
    return this.source.destroy();
  }

  private async executeOn(client: Pick<Pool, 'query'>, { text, values }: Sql): Promise<Outcome> {
    try {
      return await client.query({ name: this.statements.nameOf(text), text, values });
    } catch (error) {
      throw error instanceof DatabaseError ? failureOf(text, error) : error;
    }
  }
}
