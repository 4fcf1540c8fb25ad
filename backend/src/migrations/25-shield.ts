import { TableIndex, type QueryRunner } from 'typeorm';
import { ForwardMigration } from './tables';

export class Shield1800000000025 extends ForwardMigration {
  up(runner: QueryRunner): Promise<void> {
    return runner.createIndex(
      'profiles',
      new TableIndex({
        name: 'profiles_players',
        columnNames: ['userId', 'birthDate', 'accountType'],
        where: `"accountType" = 'player'`,
      }),
    );
  }
}
