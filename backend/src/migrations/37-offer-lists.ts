import { TableIndex, type QueryRunner } from 'typeorm';
import { ForwardMigration } from './tables';

const FILTERED = 'endsAt sport targetRole positionCode categoryCode level branch ageMin ageMax'.split(' ');
const OPEN = "status = 'open'";

/** Lists go by the date of publication, and can filter on age. */
export class OfferLists1800000000037 extends ForwardMigration {
  async up(runner: QueryRunner): Promise<void> {
    for (const index of ['offers_region', 'offers_place']) await runner.query(`DROP INDEX ${index}`);
    for (const index of [
      { name: 'offers_latest', columnNames: ['publishedAt', 'id', 'region', ...FILTERED], where: OPEN },
      { name: 'offers_region', columnNames: ['region', 'publishedAt', 'id', ...FILTERED], where: OPEN },
      {
        name: 'offers_place',
        columnNames: ['cell', 'publishedAt', ...FILTERED, 'region', 'x', 'y', 'z', 'id'],
      },
    ])
      await runner.createIndex('offers', new TableIndex(index));
  }
}
