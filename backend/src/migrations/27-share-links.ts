import { TableIndex, type QueryRunner } from 'typeorm';
import { ACCOUNT, createTable, ForwardMigration } from './tables';

export class ShareLinks1800000000027 extends ForwardMigration {
  async up(runner: QueryRunner): Promise<void> {
    await createTable(runner, 'share_links', {
      columns: { userId: 'uuid', token: 'text' },
      primaryKey: ['userId'],
      references: { userId: ACCOUNT },
      indexes: { share_links_token: { on: ['token'], unique: true } },
    });
    await createTable(runner, 'recovery_codes', {
      columns: { userId: 'uuid', codeHash: 'text' },
      primaryKey: ['userId'],
      references: { userId: ACCOUNT },
    });
    await runner.createIndex(
      'profiles',
      new TableIndex({
        name: 'profiles_verified_clubs',
        columnNames: ['sport', 'displayName', 'userId'],
        where: `"accountType" = 'club' AND verified = TRUE`,
      }),
    );
  }
}
