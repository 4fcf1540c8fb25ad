import { raw, type Sql } from 'sql-template-tag';

/** An entity as raw SQL gives it: SQLite has 0 and 1 for booleans, and JSON columns are still text. */
export type RawRow<Entity> = {
  [Column in keyof Entity]: RawValue<Entity[Column]>;
};
type RawValue<Value> = Value extends boolean ? boolean | 0 | 1 : Value extends object ? string : Value;

/** `columnsOf('p', ['userId', 'bio'])` is `p."userId", p."bio"`. */
export function columnsOf(alias: string, columns: readonly string[]): Sql {
  return raw(columns.map((column) => `${alias}."${column}"`).join(', '));
}
