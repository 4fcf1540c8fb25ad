import sql, { join, raw, type Value } from 'sql-template-tag';
import type { EntityTarget, ObjectLiteral } from 'typeorm';
import type { Database } from './database';

// Both engines refuse a statement with more than about 32,000 parameters.
const PARAMETERS_PER_STATEMENT = 4000;

/** Inserts whole rows in batches. TypeORM's own `insert` slows badly past a few dozen rows. */
export async function insertMany<Entity extends ObjectLiteral>(
  db: Database,
  entity: EntityTarget<Entity>,
  rows: NoInfer<Entity>[],
): Promise<void> {
  const { tableName, columns } = db.source.getMetadata(entity);
  const target = raw(`"${tableName}" (${columns.map(({ databaseName }) => `"${databaseName}"`).join(', ')})`);
  const valuesOf = (row: Entity): Value[] =>
    columns.map(
      (column) => db.source.driver.preparePersistentValue(row[column.propertyName], column) as Value,
    );
  const batchSize = Math.floor(PARAMETERS_PER_STATEMENT / columns.length);
  await db.transaction(async () => {
    for (let start = 0; start < rows.length; start += batchSize) {
      const tuples = rows.slice(start, start + batchSize).map((row) => sql`(${join(valuesOf(row))})`);
      await db.run(sql`INSERT INTO ${target} VALUES ${join(tuples)}`);
    }
  });
}
