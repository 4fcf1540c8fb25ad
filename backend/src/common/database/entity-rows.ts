import sql, { join, raw, type Sql, type Value } from 'sql-template-tag';
import type { EntityTarget, ObjectLiteral } from 'typeorm';
import type { Database } from './database';
import type { RawRow } from './rows';

// For hot paths, where TypeORM's `find` and `update` cost several times the statement itself.

export const storedValue = (type: unknown, value: unknown): Value =>
  (type === 'simple-json' && value !== null ? JSON.stringify(value) : value) as Value;

/** Turns a whole row's flags and JSON into what the entity declares. */
export function toEntity<Entity extends ObjectLiteral>(
  db: Database,
  entity: EntityTarget<Entity>,
  row: RawRow<NoInfer<Entity>>,
): Entity {
  const read: ObjectLiteral = { ...row };
  for (const { propertyName: name, type } of db.source.getMetadata(entity).columns) {
    if (read[name] === null) continue;
    if (type === 'boolean') read[name] = Boolean(read[name]);
    else if (type === 'simple-json') read[name] = JSON.parse(read[name] as string) as unknown;
  }
  return read as Entity;
}

/** Writes those of the changes that differ from `row`, by its primary key, and applies them to it. */
export async function updateRow<Entity extends ObjectLiteral>(
  db: Database,
  entity: EntityTarget<Entity>,
  row: NoInfer<Entity>,
  changes: Partial<NoInfer<Entity>>,
): Promise<void> {
  const { tableName, columns, primaryColumns } = db.source.getMetadata(entity);
  const changed = columns.filter(
    ({ propertyName: name }) => changes[name] !== undefined && changes[name] !== row[name],
  );
  if (changed.length === 0) return;
  const pairs = (among: typeof columns, from: ObjectLiteral, separator: string): Sql =>
    join(
      among.map(
        ({ databaseName, propertyName, type }) =>
          sql`${raw(`"${databaseName}"`)} = ${storedValue(type, from[propertyName])}`,
      ),
      separator,
    );
  await db.send(
    sql`UPDATE ${raw(`"${tableName}"`)} SET ${pairs(changed, changes, ', ')} WHERE ${pairs(primaryColumns, row, ' AND ')}`,
  );
  for (const { propertyName: name } of changed) Object.assign(row, { [name]: changes[name] });
}
