import { TableForeignKey, type QueryRunner } from 'typeorm';
import { allowNull } from './allow-null';
import { ForwardMigration } from './tables';

const KEPT_MS = 718 * 60 * 60 * 1000;

/** A report keeps a whole copy of what was reported, which outlives its author, and a decision has a reason. */
export class ReportCopies1800000000031 extends ForwardMigration {
  async up(runner: QueryRunner): Promise<void> {
    await runner.dropIndex('reports', 'reports_one_open');
    await this.letReportsOutliveAccounts(runner);
    for (const column of [
      '"mediaKey" uuid',
      '"profile" text',
      '"messages" text',
      '"keptUntil" bigint',
      '"decisionReason" text',
    ])
      await runner.query(`ALTER TABLE reports ADD COLUMN ${this.typed(runner, column)}`);
    await runner.query('ALTER TABLE users ADD COLUMN "suspensionReason" text');
    await runner.query(`CREATE INDEX "reports_open" ON "reports" ("targetId") WHERE status = 'open'`);
    await runner.query(`CREATE INDEX "reports_due" ON "reports" ("keptUntil") WHERE "keptUntil" IS NOT NULL`);

    await runner.query(`UPDATE reports SET text = NULL WHERE status = 'closed'`);
    await runner.query(`
      UPDATE reports SET "keptUntil" = (SELECT u."deletedAt" + ${KEPT_MS} FROM users u WHERE u.id = reports."accountId")`);
    await runner.query(`
      UPDATE reports SET "mediaKey" = (
        SELECT video.id FROM posts post JOIN uploads video ON video.id = post."videoKey"
        WHERE post.id = reports."targetId" AND video.ready = TRUE)
      WHERE status = 'open'`);
    await runner.query(`
      UPDATE uploads SET holds = (SELECT COUNT(*) FROM reports WHERE "mediaKey" = uploads.id)
      WHERE id IN (SELECT "mediaKey" FROM reports)`);
  }

  private typed(runner: QueryRunner, column: string): string {
    return column.replace('uuid', runner.dataSource.driver.normalizeType({ type: 'uuid' }));
  }

  private async letReportsOutliveAccounts(runner: QueryRunner): Promise<void> {
    await allowNull(runner, 'reports', 'accountId');
    const table = await runner.getTable('reports');
    for (const key of table?.foreignKeys.filter(({ columnNames }) => columnNames[0] === 'accountId') ?? []) {
      await runner.dropForeignKey('reports', key);
      await runner.createForeignKey('reports', new TableForeignKey({ ...key, onDelete: 'SET NULL' }));
    }
  }
}
