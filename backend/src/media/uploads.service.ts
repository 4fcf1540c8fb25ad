import type { UploadInput } from '@cantera/domain/media/inputs';
import { MAX_POSTER_MB, MEGABYTE } from '@cantera/domain/media/limits';
import type { StoredMedia, UploadTarget } from '@cantera/domain/media/replies';
import { Injectable } from '@nestjs/common';
import { millisecondsInMinute } from 'date-fns/constants';
import { randomUUID } from 'node:crypto';
import { createWriteStream } from 'node:fs';
import type { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import { Clock } from '../common/clock';
import { Database } from '../common/database/database';
import { mediaUrl } from '../common/media-urls';
import { found, invalid, notFound, Problem } from '../common/problem';
import type { Viewer } from '../common/viewer';
import { Upload } from './entities/upload.entity';
import { MediaClaims } from './media-claims';
import { MediaCleaner } from './media-cleaner';
import { MediaFiles } from './media-files';
import { alreadyReceived, connectionCut, notReceived, overDeclaredSize, overLimit } from './upload-refusals';
import { UploadRoom } from './upload-room';
import { UploadTurns } from './upload-turns';
import { VideoAddresses } from './video-addresses';

/** An upload that makes no progress for this long has failed, though it can still be taken up again. */
const PATIENCE_MS = 5 * millisecondsInMinute;

/** Throws away what follows a refusal, since many senders read no reply until they have sent everything. */
async function* upTo(maxBytes: number, body: Readable, refusal: Problem): AsyncGenerator<Buffer> {
  let bytes = 0;
  try {
    for await (const chunk of body.iterator({ destroyOnReturn: false }) as AsyncIterable<Buffer>) {
      if ((bytes += chunk.length) > maxBytes) throw refusal;
      yield chunk;
    }
  } catch (error) {
    throw body.errored ? connectionCut() : error;
  } finally {
    body.resume();
  }
}

export const uploadTargetOf = (id: string): UploadTarget => ({ id, uploadUrl: `${mediaUrl(id)}/content` });

@Injectable()
export class UploadsService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly files: MediaFiles,
    private readonly cleaner: MediaCleaner,
    private readonly claims: MediaClaims,
    private readonly room: UploadRoom,
    private readonly turns: UploadTurns,
    private readonly addresses: VideoAddresses,
  ) {}

  begin(viewer: Viewer, input: UploadInput): Promise<UploadTarget> {
    const { kind, contentType, size } = input;
    if (!contentType.startsWith(kind === 'video' ? 'video/' : 'image/')) {
      throw invalid({
        contentType: {
          es: 'Este tipo de archivo no sirve aquí.',
          en: 'This type of file cannot be used here.',
        },
      });
    }
    return this.db.transaction(async () => {
      await this.room.makeFor(viewer.id, input);
      const id = randomUUID();
      await this.db.orm.insert(Upload, {
        id,
        ownerId: viewer.id,
        kind,
        contentType,
        size,
        ready: false,
        claimed: false,
        failsAt: viewer.now + PATIENCE_MS,
        createdAt: viewer.now,
      });
      return uploadTargetOf(id);
    });
  }

  async receive(viewer: Viewer, id: string, body: Readable): Promise<void> {
    const { size } = await this.ownUpload(viewer, id);
    await this.turns.receive(id, body, async () => {
      const received = (await this.files.sizeOf(id, 'received')) !== undefined;
      if (received || (await this.ownUpload(viewer, id)).ready) throw alreadyReceived();
      const refusal = overDeclaredSize(size);
      const chunks = this.notingProgress(id, upTo(size, body, refusal));
      try {
        await this.files.write(id, 'received', (path) => pipeline(chunks, createWriteStream(path)));
      } catch (error) {
        await (error === refusal ? this.drop(id) : this.failIn(0, id));
        throw error;
      }
      await this.dropLeftovers(id);
    });
  }

  /** Only until the video is complete, so that what was reported cannot change. */
  async receivePoster(viewer: Viewer, id: string, body: Readable): Promise<void> {
    if ((await this.ownUpload(viewer, id)).kind !== 'video') throw notFound();
    await this.turns.receive(id, body, async () => {
      if ((await this.ownUpload(viewer, id)).ready) throw alreadyReceived();
      const picture = await buffer(upTo(MAX_POSTER_MB * MEGABYTE, body, overLimit(MAX_POSTER_MB)));
      await this.cleaner.storePoster(id, picture);
      await this.dropLeftovers(id);
    });
  }

  async complete(viewer: Viewer, id: string): Promise<StoredMedia> {
    const { kind, ready } = await this.ownUpload(viewer, id);
    if (!ready) await this.turns.complete(id, () => this.finish(viewer, id));
    return { key: id, url: kind === 'video' ? this.addresses.of(id, viewer.now).videoUrl : mediaUrl(id) };
  }

  private async finish(viewer: Viewer, id: string): Promise<void> {
    const received = (await this.files.sizeOf(id, 'received')) !== undefined;
    const upload = await this.ownUpload(viewer, id);
    if (upload.ready) return;
    if (!received) throw notReceived();
    try {
      const facts = await this.cleaner.clean(upload, viewer.accountType);
      await this.markReady(viewer.id, id, { ...facts, size: await this.files.sizeOf(id, 'full') });
    } catch (error) {
      // Another server may have finished the job, and removed the file from under this one.
      if (!(await this.dropLeftovers(id))?.ready) {
        await (error instanceof Problem ? this.drop(id) : this.failIn(0, id));
        throw error;
      }
    }
    found(await this.dropLeftovers(id));
  }

  private markReady(ownerId: string, id: string, facts: Partial<Upload>): Promise<void> {
    return this.db.transaction(async () => {
      await this.db.lockAccounts(ownerId);
      await this.db.orm.update(Upload, id, { ...facts, ready: true });
      if (await this.db.orm.existsBy(Upload, { id, claimed: true })) await this.claims.announceReady(id);
    });
  }

  private async *notingProgress(id: string, chunks: AsyncIterable<Buffer>): AsyncGenerator<Buffer> {
    let notedAt = 0;
    for await (const chunk of chunks) {
      if (this.clock.now() - notedAt > millisecondsInMinute) {
        notedAt = this.clock.now();
        if (!(await this.failIn(PATIENCE_MS, id))) throw notFound();
      }
      yield chunk;
    }
  }

  /** Gives false if the upload has been dropped. */
  private async failIn(milliseconds: number, id: string): Promise<boolean> {
    const { affected } = await this.db.orm.update(Upload, id, { failsAt: this.clock.now() + milliseconds });
    return Boolean(affected);
  }

  /** In a transaction, which waits for the files to go. A post that waited for the upload shows as failed. */
  private drop(id: string): Promise<void> {
    return this.db.transaction(() => this.claims.discard(id));
  }

  /** The upload may have been completed or discarded while its file was being written. */
  private async dropLeftovers(id: string): Promise<Upload | null> {
    const upload = await this.db.orm.findOneBy(Upload, { id });
    if (!upload) await this.files.remove(id);
    else if (upload.ready) await this.files.remove(id, ['received']);
    return upload;
  }

  private async ownUpload(viewer: Viewer, id: string): Promise<Upload> {
    return found(await this.db.orm.findOneBy(Upload, { id, ownerId: viewer.id }));
  }
}
