import type { QueryRunner } from 'typeorm';
import { ForwardMigration } from './tables';

export class PlainSight1800000000047 extends ForwardMigration {
  async up(runner: QueryRunner): Promise<void> {
    await runner.query('ALTER TABLE "applications" ADD COLUMN "inPlainSight" integer NOT NULL DEFAULT (0)');
    await runner.query('DROP INDEX applications_offer');
    await runner.query(
      'CREATE INDEX "applications_offer" ON "applications" ("offerId", "status", "score", "id", "applicantId", "seenAt", "scoredBy", "inPlainSight")',
    );
  }
}
