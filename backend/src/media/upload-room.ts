import type { UploadInput } from '@cantera/domain/media/inputs';
import { MAX_STORED_GB, MAX_UNFINISHED_UPLOADS, MAX_UPLOAD_MB, MEGABYTE } from '@cantera/domain/media/limits';
import { Injectable } from '@nestjs/common';
import sql from 'sql-template-tag';
import { Database } from '../common/database/database';
import { MediaClaims } from './media-claims';
import { overLimit, storageFull } from './upload-refusals';
import { UploadTurns } from './upload-turns';

const MAX_STORED_BYTES = MAX_STORED_GB * 1024 * MEGABYTE;

/** The limits on what one account stores. */
@Injectable()
export class UploadRoom {
  constructor(
    private readonly db: Database,
    private readonly claims: MediaClaims,
    private readonly turns: UploadTurns,
  ) {}

  /** Joins the transaction that adds the upload. */
  async makeFor(ownerId: string, { kind, size }: UploadInput): Promise<void> {
    if (size > MAX_UPLOAD_MB[kind] * MEGABYTE) throw overLimit(MAX_UPLOAD_MB[kind]);
    await this.db.lockAccounts(ownerId);
    const unfinished = await this.db.all<{ id: string }>(
      sql`SELECT id FROM uploads WHERE "ownerId" = ${ownerId} AND ready = FALSE ORDER BY "createdAt" DESC`,
    );
    for (const { id } of unfinished.slice(MAX_UNFINISHED_UPLOADS - 1)) {
      await this.claims.discard(id);
      this.db.afterCommit(() => this.turns.cut(id));
    }
    const stored = await this.db.one<{ bytes: number | null }>(
      sql`SELECT SUM(size) AS bytes FROM uploads WHERE "ownerId" = ${ownerId}`,
    );
    if ((stored?.bytes ?? 0) + size > MAX_STORED_BYTES) throw storageFull();
  }
}
