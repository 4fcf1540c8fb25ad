import type { MediaKind } from '@cantera/domain/media/limits';
import { Injectable } from '@nestjs/common';
import { isUUID } from 'class-validator';
import { randomUUID } from 'node:crypto';
import { copyFile } from 'node:fs/promises';
import sql, { type Sql } from 'sql-template-tag';
import { AccountLifecycle } from '../common/account-lifecycle';
import { Database } from '../common/database/database';
import { ERASED_AT_ONCE } from '../common/database/erase-in-turns';
import { inBatches } from '../common/database/in-batches';
import { isOneOf } from '../common/database/lists';
import { invalid } from '../common/problem';
import { Upload } from './entities/upload.entity';
import { MediaFiles } from './media-files';

type ReadyListener = (key: string) => Promise<void>;

/** How other features take an upload into use and let it go. Every call joins the caller's transaction. */
@Injectable()
export class MediaClaims {
  private readonly readyListeners: ReadyListener[] = [];

  constructor(
    private readonly db: Database,
    private readonly files: MediaFiles,
    lifecycle: AccountLifecycle,
  ) {
    lifecycle.on(['thinning'], (accountId) => {
      const some = sql`id IN (SELECT id FROM uploads WHERE "ownerId" = ${accountId} LIMIT ${ERASED_AT_ONCE})`;
      return inBatches(db, async () => (await this.discardWhere(some)) > 0);
    });
    lifecycle.on(
      ['erasing'],
      async (accountId) => void (await this.discardWhere(sql`"ownerId" = ${accountId}`)),
    );
  }

  /**
   * Refuses, as a fault of `field`, anything but the owner's own unused upload of that kind.
   * Only a video can be claimed before it is ready, since its post exists while it uploads.
   */
  async claim(ownerId: string, kind: MediaKind, key: string, field: string): Promise<{ ready: boolean }> {
    const claimed =
      isUUID(key, 'loose') &&
      (await this.db.one<{ ready: boolean | 0 | 1 }>(sql`
        UPDATE uploads SET claimed = TRUE
        WHERE id = ${key} AND "ownerId" = ${ownerId} AND kind = ${kind} AND claimed = FALSE
          AND (ready = TRUE OR kind = 'video')
        RETURNING ready`));
    if (!claimed)
      throw invalid({ [field]: { es: 'Vuelve a subir el archivo.', en: 'Upload the file again.' } });
    return { ready: Boolean(claimed.ready) };
  }

  /** The listener runs in the transaction that marks a claimed video ready, with its owner locked. */
  onReady(listener: ReadyListener): void {
    this.readyListeners.push(listener);
  }

  async announceReady(key: string): Promise<void> {
    for (const listener of this.readyListeners) await listener(key);
  }

  /** It stops being served at once, and is erased as soon as nothing holds it. */
  async discard(key: string): Promise<void> {
    await this.discardWhere(sql`id = ${key}`);
  }

  /** Keeps a ready upload for moderators, whatever becomes of it or of its owner. Gives false if there is none. */
  async hold(key: string): Promise<boolean> {
    return (
      (await this.db.run(sql`UPDATE uploads SET holds = holds + 1 WHERE id = ${key} AND ready = TRUE`)) > 0
    );
  }

  /** Undoes one `hold` for each time that a key is given. */
  async release(keys: string[]): Promise<void> {
    const holds = new Map<string, number>();
    for (const key of keys) holds.set(key, (holds.get(key) ?? 0) + 1);
    for (const [key, count] of holds)
      await this.db.run(sql`UPDATE uploads SET holds = holds - ${count} WHERE id = ${key}`);
    await this.eraseUnused([...holds.keys()]);
  }

  /** Gives the key of a second photo like it, which stays when the first is discarded and goes with its owner. */
  async copyPhoto(key: string): Promise<string | null> {
    const photo = await this.db.orm.findOneBy(Upload, { id: key, kind: 'photo', ready: true });
    if (!photo) return null;
    const id = randomUUID();
    await this.db.orm.insert(Upload, { ...photo, id, claimed: true, holds: 0, size: 0 });
    for (const variant of ['full', 'thumbnail'] as const)
      this.db.afterCommit(() =>
        this.files.write(id, variant, (path) => copyFile(this.files.pathOf(key, variant), path)),
      );
    return id;
  }

  private async discardWhere(condition: Sql): Promise<number> {
    const discarded = await this.db.all<{ id: string }>(
      sql`UPDATE uploads SET "ownerId" = NULL WHERE ${condition} RETURNING id`,
    );
    await this.eraseUnused(discarded.map(({ id }) => id));
    return discarded.length;
  }

  private async eraseUnused(keys: string[]): Promise<void> {
    if (keys.length === 0) return;
    const erased = await this.db.all<{ id: string }>(
      sql`DELETE FROM uploads WHERE ${isOneOf(this.db, 'id', keys)} AND "ownerId" IS NULL AND holds = 0 RETURNING id`,
    );
    for (const { id } of erased) this.db.afterCommit(() => this.files.remove(id));
  }
}
