import type { QueryRunner } from 'typeorm';
import { createTable, ForwardMigration } from './tables';

export class TrialsAndSignings1800000000045 extends ForwardMigration {
  async up(runner: QueryRunner): Promise<void> {
    const added = {
      score: 'integer',
      scoredBy: 'integer',
      trial: 'text',
      trialAnswer: 'text',
      trialRevision: 'integer',
      signing: 'text',
      spellId: 'uuid',
      toldClosedAt: 'bigint',
    };
    for (const [name, kind] of Object.entries(added)) {
      const type = runner.dataSource.driver.normalizeType({ type: kind });
      const counted = kind === 'integer' ? 'NOT NULL DEFAULT (0)' : '';
      await runner.query(`ALTER TABLE "applications" ADD COLUMN "${name}" ${type} ${counted}`);
    }
    await runner.query('DROP INDEX applications_offer');
    await runner.query(
      'CREATE INDEX "applications_offer" ON "applications" ("offerId", "status", "score", "id", "applicantId", "seenAt", "scoredBy")',
    );
    await createTable(runner, 'offer_closings', {
      columns: { id: 'uuid', offerId: 'uuid', rejectRest: 'boolean', message: 'text?' },
      primaryKey: ['id'],
      references: { offerId: ['offers', 'id'] },
    });
  }
}
