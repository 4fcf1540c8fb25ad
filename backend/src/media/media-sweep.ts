import { Injectable } from '@nestjs/common';
import { Cron, CronExpression } from '@nestjs/schedule';
import { isUUID } from 'class-validator';
import { millisecondsInDay } from 'date-fns/constants';
import { opendir, rm, stat } from 'node:fs/promises';
import { join as joinPath } from 'node:path';
import sql, { join } from 'sql-template-tag';
import { Clock } from '../common/clock';
import { Database } from '../common/database/database';
import { Tallies } from '../common/tallies';
import { MediaFiles, servedNames, type StoredUpload } from './media-files';

const BATCH = 500;
const keyOf = (name: string): string => name.split('.')[0] ?? '';

/** Clears what nothing has used for a day. Each step can run twice, or on two servers at once. */
@Injectable()
export class MediaSweep {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly files: MediaFiles,
    private readonly tallies: Tallies,
  ) {}

  @Cron(CronExpression.EVERY_DAY_AT_4AM)
  onSchedule(): Promise<void> {
    return this.tallies.onOneServer('media', () => this.run());
  }

  async run(): Promise<void> {
    const before = this.clock.now() - millisecondsInDay;
    await this.db.run(sql`DELETE FROM uploads WHERE claimed = FALSE AND "failsAt" < ${before}`);
    const names: string[] = [];
    for await (const { name } of await opendir(this.files.folder)) {
      if (isUUID(keyOf(name), 'loose')) names.push(name);
      if (names.length === BATCH) await this.removeOrphans(names.splice(0), before);
    }
    if (names.length > 0) await this.removeOrphans(names, before);
  }

  private async removeOrphans(names: string[], before: number): Promise<void> {
    const ready = await this.db.all<StoredUpload>(
      sql`SELECT id, kind, "hasPoster" FROM uploads WHERE id IN (${join(names.map(keyOf))}) AND ready = TRUE`,
    );
    const served = new Set(ready.flatMap(servedNames));
    for (const name of names.filter((name) => !served.has(name))) {
      const path = joinPath(this.files.folder, name);
      const file = await stat(path).catch(() => null);
      if (file && file.mtimeMs < before) await rm(path, { force: true });
    }
  }
}
