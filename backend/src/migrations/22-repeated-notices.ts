import type { QueryRunner } from 'typeorm';
import { ForwardMigration } from './tables';

export class RepeatedNotices1800000000022 extends ForwardMigration {
  async up(runner: QueryRunner): Promise<void> {
    await runner.query('DROP INDEX "notifications_actor"');
    await runner.query(
      'CREATE INDEX "notifications_actor" ON notifications ("actorId", "userId", "createdAt")',
    );
  }
}
