import { TableIndex, type QueryRunner } from 'typeorm';
import { ForwardMigration } from './tables';

export class HiddenProfiles1800000000011 extends ForwardMigration {
  up(runner: QueryRunner): Promise<void> {
    return runner.createIndex(
      'profiles',
      new TableIndex({ name: 'profiles_hidden', columnNames: ['userId'], where: 'hidden = TRUE' }),
    );
  }
}
