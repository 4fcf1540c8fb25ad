import type { MediaKind } from '@cantera/domain/media/limits';
import { Injectable } from '@nestjs/common';
import { isUUID } from 'class-validator';
import sql, { type Sql } from 'sql-template-tag';
import { AccountLifecycle } from '../common/account-lifecycle';
import { Database } from '../common/database/database';
import { invalid } from '../common/problem';
import { MediaFiles } from './media-files';

/** How other features take an upload into use and let it go. Both join the caller's transaction. */
@Injectable()
export class MediaClaims {
  constructor(
    private readonly db: Database,
    private readonly files: MediaFiles,
    lifecycle: AccountLifecycle,
  ) {
    lifecycle.on(['erasing'], (accountId) => this.discardWhere(sql`"ownerId" = ${accountId}`));
  }

  /**
   * Refuses, as a fault of `field`, anything but the owner's own unused upload of that kind.
   * Only a video can be claimed before it is complete, since its post exists while it uploads.
   */
  async claim(ownerId: string, kind: MediaKind, key: string, field: string): Promise<void> {
    const claimed =
      isUUID(key, 'loose') &&
      (await this.db.run(sql`
        UPDATE uploads SET claimed = TRUE
        WHERE id = ${key} AND "ownerId" = ${ownerId} AND kind = ${kind} AND claimed = FALSE
          AND (ready = TRUE OR kind = 'video')`));
    if (!claimed)
      throw invalid({ [field]: { es: 'Vuelve a subir el archivo.', en: 'Upload the file again.' } });
  }

  discard(key: string): Promise<void> {
    return this.discardWhere(sql`id = ${key}`);
  }

  private async discardWhere(condition: Sql): Promise<void> {
    const discarded = await this.db.all<{ id: string }>(
      sql`DELETE FROM uploads WHERE ${condition} RETURNING id`,
    );
    for (const { id } of discarded) this.db.afterCommit(() => this.files.remove(id));
  }
}
