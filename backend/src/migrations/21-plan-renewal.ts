import type { QueryRunner } from 'typeorm';
import { ForwardMigration } from './tables';

/** Null for the plans bought before, which were sold with an end. */
export class PlanRenewal1800000000021 extends ForwardMigration {
  async up(runner: QueryRunner): Promise<void> {
    await runner.query('ALTER TABLE profiles ADD COLUMN "planRenews" boolean');
  }
}
