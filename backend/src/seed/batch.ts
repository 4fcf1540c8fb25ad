import type { ObjectLiteral } from 'typeorm';
import type { Database } from '../common/database/database';
import { insertMany } from '../common/database/insert-many';

type EntityClass<Entity> = new () => Entity;

/** Rows waiting to be inserted. Their order is free, since `bulkLoad` lifts foreign keys. */
export class Batch {
  private readonly tables = new Map<EntityClass<ObjectLiteral>, ObjectLiteral[]>();

  add<Entity extends ObjectLiteral>(entity: EntityClass<Entity>, ...rows: NoInfer<Entity>[]): void {
    const waiting = this.tables.get(entity);
    if (waiting) waiting.push(...rows);
    else this.tables.set(entity, rows);
  }

  async flush(db: Database): Promise<void> {
    for (const [entity, rows] of this.tables) await insertMany(db, entity, rows.splice(0));
  }
}
