import type { QueryRunner } from 'typeorm';

/** On SQLite this copies the whole table. */
export async function allowNull(runner: QueryRunner, table: string, name: string): Promise<void> {
  const column = (await runner.getTable(table))?.findColumnByName(name);
  if (!column) throw new Error(`There is no column ${table}.${name}`);
  await runner.changeColumn(table, column, Object.assign(column.clone(), { isNullable: true }));
}
