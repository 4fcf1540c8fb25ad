import { Table, type QueryRunner } from 'typeorm';
import { BYTE_ORDER } from '../common/database/word-prefix';
import { ACCOUNT, createTable, ForwardMigration } from './tables';

const DIGEST = ['userId', 'traits', 'born'];
const KEYS = [
  'category',
  'region',
  'position',
  'role',
  'confirmed',
  'verified',
  'birthYear',
  'band',
  'sport',
];

export class Search1800000000006 extends ForwardMigration {
  async up(runner: QueryRunner): Promise<void> {
    await createTable(runner, 'search_entries', {
      columns: {
        userId: 'uuid',
        traits: 'bigint',
        born: 'integer',
        nameSketch: 'bigint',
        clubSketch: 'bigint',
        cell: 'integer?',
        x: 'double precision?',
        y: 'double precision?',
        z: 'double precision?',
        ...Object.fromEntries(KEYS.map((key) => [key, 'word?' as const])),
        words: 'text',
      },
      primaryKey: ['userId'],
      references: { userId: ACCOUNT },
      indexes: {
        search_everyone: { on: DIGEST },
        search_place: { on: ['cell', 'x', 'y', 'z', ...DIGEST, 'nameSketch', 'clubSketch'] },
        ...Object.fromEntries(
          KEYS.map((key) => [`search_${key}`, { on: [key, ...DIGEST], where: `"${key}" IS NOT NULL` }]),
        ),
      },
    });
    await runner.createTable(
      new Table({
        name: 'search_words',
        withoutRowid: true,
        columns: [
          { name: 'word', type: 'text', collation: BYTE_ORDER },
          { name: 'userId', type: runner.dataSource.driver.normalizeType({ type: 'uuid' }) },
          { name: 'shared', type: 'integer' },
          { name: 'born', type: 'integer' },
          { name: 'traits', type: 'bigint' },
          { name: 'nameSketch', type: 'bigint' },
          { name: 'clubSketch', type: 'bigint' },
        ].map((column) => ({ ...column, isPrimary: true })),
      }),
    );
  }
}
