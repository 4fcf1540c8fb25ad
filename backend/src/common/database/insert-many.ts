import { Sql, type Value } from 'sql-template-tag';
import type { EntityTarget, ObjectLiteral } from 'typeorm';
import type { Database } from './database';
import { storedValue } from './entity-rows';

const PARAMETERS_PER_STATEMENT = 1000;

/** Inserts whole rows in batches. TypeORM's own `insert` slows badly past a few dozen rows. */
export async function insertMany<Entity extends ObjectLiteral>(
  db: Database,
  entity: EntityTarget<Entity>,
  rows: NoInfer<Entity>[],
): Promise<void> {
  const { tableName, columns } = db.source.getMetadata(entity);
  const opening = `INSERT INTO "${tableName}" (${columns.map(({ databaseName }) => `"${databaseName}"`).join(', ')}) VALUES (`;
  const batchSize = Math.floor(PARAMETERS_PER_STATEMENT / columns.length);
  await db.transaction(async () => {
    for (let start = 0; start < rows.length; start += batchSize) {
      const values: Value[] = [];
      for (const row of rows.slice(start, start + batchSize)) {
        for (const { propertyName, type } of columns)
          values.push(storedValue(type, row[propertyName] ?? null));
      }
      const separators = values.map((_, index) =>
        index === 0 ? opening : index % columns.length ? ',' : '),(',
      );
      await db.send(new Sql([...separators, ')'], values));
    }
  });
}
