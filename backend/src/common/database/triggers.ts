import type { QueryRunner } from 'typeorm';

// For migrations. A trigger keeps derived rows right whatever changes the table, a cascading delete included.

interface RowsTrigger {
  table: string;
  event: 'INSERT' | 'DELETE';
  /** The columns that `statements` reads. */
  columns: string[];
  /** `changed` is the rows that came or went, for a FROM clause: all of a statement's on PostgreSQL, and one on SQLite. */
  statements: (changed: string) => string[];
  /** A SELECT of rows that must not change meanwhile. On SQLite, transactions take turns anyway. */
  holding?: (changed: string) => string;
  /** Spares SQLite, which runs the statements once a row, those for which they would do nothing. */
  onlyIf: (row: 'NEW' | 'OLD') => string;
}

const isPostgres = (runner: QueryRunner): boolean => runner.dataSource.options.type === 'postgres';

async function createTrigger(
  runner: QueryRunner,
  name: string,
  head: string,
  statements: string[],
): Promise<void> {
  const body = statements.map((statement) => `${statement};`).join('\n');
  if (isPostgres(runner)) {
    await runner.query(
      `CREATE FUNCTION ${name}() RETURNS trigger LANGUAGE plpgsql AS $$ BEGIN ${body} RETURN NULL; END $$`,
    );
    await runner.query(`CREATE TRIGGER ${name} ${head} EXECUTE FUNCTION ${name}()`);
  } else await runner.query(`CREATE TRIGGER ${name} ${head} BEGIN ${body} END`);
}

export function afterRows(runner: QueryRunner, name: string, trigger: RowsTrigger): Promise<void> {
  const { table, event, columns, statements, holding, onlyIf } = trigger;
  const row = event === 'INSERT' ? 'NEW' : 'OLD';
  const head = `AFTER ${event} ON ${table}`;
  if (isPostgres(runner)) {
    return createTrigger(runner, name, `${head} REFERENCING ${row} TABLE AS changed FOR EACH STATEMENT`, [
      ...(holding ? [`${holding('changed').replace('SELECT', 'PERFORM')} FOR SHARE`] : []),
      ...statements('changed'),
    ]);
  }
  const changed = `(SELECT ${columns.map((column) => `${row}."${column}" AS "${column}"`).join(', ')})`;
  return createTrigger(runner, name, `${head} WHEN ${onlyIf(row)}`, statements(changed));
}

/** The statements read the row as OLD and NEW. */
export function afterChangeOf(
  runner: QueryRunner,
  name: string,
  { table, column, statements }: { table: string; column: string; statements: string[] },
): Promise<void> {
  const differs = `OLD."${column}" IS DISTINCT FROM NEW."${column}"`;
  return createTrigger(
    runner,
    name,
    `AFTER UPDATE OF "${column}" ON ${table} FOR EACH ROW WHEN (${differs})`,
    statements,
  );
}

/** The statements read the row as OLD. */
export const afterDeleteOf = (
  runner: QueryRunner,
  name: string,
  table: string,
  statements: string[],
): Promise<void> => createTrigger(runner, name, `AFTER DELETE ON ${table} FOR EACH ROW`, statements);

export async function dropTrigger(runner: QueryRunner, name: string): Promise<void> {
  await runner.query(isPostgres(runner) ? `DROP FUNCTION ${name}() CASCADE` : `DROP TRIGGER ${name}`);
}
