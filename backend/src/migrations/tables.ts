import { Table, type QueryRunner, type TableColumnOptions } from 'typeorm';
import { BYTE_ORDER } from '../common/database/word-prefix';

/** The types that both engines share. Instants are `bigint` milliseconds; plain dates, enums and JSON are `text`. */
type Kind = 'uuid' | 'text' | 'word' | 'boolean' | 'integer' | 'bigint' | 'double precision';

interface TableShape {
  /** A `?` after the type allows null. `word` is text in byte order, for `startsWith`. */
  columns: Record<string, Kind | `${Kind}?`>;
  primaryKey: string[];
  /** By column: the table and column referred to, and what its deletion does here (CASCADE unless given). */
  references?: Record<string, [table: string, column: string, onDelete?: 'SET NULL']>;
  indexes?: Record<string, { on: string[]; unique?: true; where?: string }>;
}

export const ACCOUNT: [string, string] = ['profiles', 'userId'];

export async function createTable(runner: QueryRunner, name: string, shape: TableShape): Promise<void> {
  const columns = Object.entries(shape.columns).map(([column, declared]): TableColumnOptions => {
    const kind = declared.replace('?', '') as Kind;
    return {
      name: column,
      type: runner.dataSource.driver.normalizeType({ type: kind === 'word' ? 'text' : kind }),
      collation: kind === 'word' ? BYTE_ORDER : undefined,
      isNullable: declared.endsWith('?'),
      isPrimary: shape.primaryKey.includes(column),
    };
  });
  const foreignKeys = Object.entries(shape.references ?? {}).map(([column, [table, key, onDelete]]) => ({
    columnNames: [column],
    referencedTableName: table,
    referencedColumnNames: [key],
    onDelete: onDelete ?? 'CASCADE',
    onUpdate: 'NO ACTION',
  }));
  const indices = Object.entries(shape.indexes ?? {}).map(([index, { on, unique, where }]) => ({
    name: index,
    columnNames: on,
    isUnique: unique,
    where,
  }));
  await runner.createTable(new Table({ name, columns, foreignKeys, indices }));
}

/** Migrations only go forward: the way back is a backup. */
export abstract class ForwardMigration {
  abstract up(runner: QueryRunner): Promise<void>;

  down(): Promise<void> {
    return Promise.reject(new Error('Migrations cannot be undone. Restore a backup instead.'));
  }
}
