import { DatabaseSync, type DatabaseSyncInstance, type StatementSyncInstance } from '@photostructure/sqlite';
import type { Outcome } from './engine';

type Row = Record<string, unknown>;

const STATEMENTS_KEPT = 500;

class SqliteStatement {
  readonly reader: boolean;
  private readonly names: string[];
  private readonly blankRow: Row;

  constructor(private readonly statement: StatementSyncInstance) {
    this.names = statement.columns().map(({ name }) => name);
    this.reader = this.names.length > 0;
    this.blankRow = Object.fromEntries(this.names.map((name) => [name, null]));
    // Rows made here from arrays cost a third less than those that the library makes.
    statement.setReturnArrays(true);
  }

  execute(values: unknown[]): Outcome {
    const bound = values.map((value) => (typeof value === 'boolean' ? Number(value) : value));
    return this.reader
      ? { rows: this.all(...bound), rowCount: null }
      : { rows: [], rowCount: Number(this.run(...bound).changes) };
  }

  all(...values: unknown[]): Row[] {
    return this.statement.all(...values).map((cells: unknown[]) => {
      const row = { ...this.blankRow };
      this.names.forEach((name, index) => (row[name] = cells[index]));
      return row;
    });
  }

  run(...values: unknown[]): ReturnType<StatementSyncInstance['run']> {
    return this.statement.run(...values);
  }
}

/**
 * The `driver` of TypeORM's SQLite support, on a library with the API of `node:sqlite`.
 * Its binaries come in its package, so installing runs no script and needs no compiler.
 */
export class SqliteConnection {
  private readonly database: DatabaseSyncInstance;
  private readonly statements = new Map<string, SqliteStatement>();

  constructor(file: string, { timeout }: { timeout: number }) {
    this.database = new DatabaseSync(file, { timeout });
  }

  prepare(query: string): SqliteStatement {
    let statement = this.statements.get(query);
    if (!statement) {
      statement = new SqliteStatement(this.database.prepare(query));
      const [oldest] = this.statements.keys();
      if (oldest && this.statements.size >= STATEMENTS_KEPT) this.statements.delete(oldest);
      this.statements.set(query, statement);
    }
    return statement;
  }

  pragma(setting: string): Row[] {
    return this.prepare(`PRAGMA ${setting}`).all();
  }

  close(): void {
    this.database.close();
  }
}
