import type { QueryRunner } from 'typeorm';
import { allowNull } from './allow-null';
import { ForwardMigration } from './tables';

const LARGEST_UPLOAD = 200 * 1024 * 1024;

/** Lets an upload outlive its owner while a report holds it, and gives it a size and a poster. */
export class HeldMedia1800000000030 extends ForwardMigration {
  async up(runner: QueryRunner): Promise<void> {
    await allowNull(runner, 'uploads', 'ownerId');
    await runner.query('ALTER TABLE uploads ADD COLUMN "holds" integer NOT NULL DEFAULT 0');
    await runner.query('ALTER TABLE uploads ADD COLUMN "size" integer NOT NULL DEFAULT 0');
    await runner.query('ALTER TABLE uploads ADD COLUMN "hasPoster" boolean');
    await runner.query(`UPDATE uploads SET size = ${LARGEST_UPLOAD} WHERE ready = FALSE`);
  }
}
