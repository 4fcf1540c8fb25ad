import type { QueryRunner } from 'typeorm';
import { ForwardMigration } from './tables';

/** A post keeps its video until the one that replaces it is ready. */
export class NextVideo1800000000032 extends ForwardMigration {
  async up(runner: QueryRunner): Promise<void> {
    const uuid = runner.dataSource.driver.normalizeType({ type: 'uuid' });
    await runner.query(`ALTER TABLE posts ADD COLUMN "nextVideoKey" ${uuid}`);
    await runner.query(
      'CREATE INDEX "posts_next_video" ON "posts" ("nextVideoKey") WHERE "nextVideoKey" IS NOT NULL',
    );
  }
}
