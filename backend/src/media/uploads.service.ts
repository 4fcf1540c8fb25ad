import type { UploadInput } from '@cantera/domain/media/inputs';
import { MAX_UPLOAD_MB, MEGABYTE, type MediaKind } from '@cantera/domain/media/limits';
import type { StoredMedia, UploadTarget } from '@cantera/domain/media/replies';
import { Injectable } from '@nestjs/common';
import { millisecondsInMinute } from 'date-fns/constants';
import { randomUUID } from 'node:crypto';
import { createWriteStream } from 'node:fs';
import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { Clock } from '../common/clock';
import { Database } from '../common/database/database';
import { found, invalid, Problem } from '../common/problem';
import type { Viewer } from '../common/viewer';
import { Upload } from './entities/upload.entity';
import { MediaCleaner } from './media-cleaner';
import { MediaFiles } from './media-files';
import { mediaUrl } from '../common/media-urls';

/** An upload that makes no progress for this long has failed, though it can still be taken up again. */
const PATIENCE_MS = 5 * millisecondsInMinute;

function checkSize(kind: MediaKind, bytes: number): void {
  const limit = MAX_UPLOAD_MB[kind];
  if (bytes <= limit * MEGABYTE) return;
  throw new Problem(413, 'too_large', {
    es: `El archivo supera el límite de ${limit} MB.`,
    en: `The file is over the limit of ${limit} MB.`,
  });
}

const connectionCut = (): Problem =>
  new Problem(400, 'upload_cut', { es: 'La subida se ha cortado.', en: 'The upload was cut short.' });

export const uploadTargetOf = (id: string): UploadTarget => ({ id, uploadUrl: `${mediaUrl(id)}/content` });

@Injectable()
export class UploadsService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly files: MediaFiles,
    private readonly cleaner: MediaCleaner,
  ) {}

  async begin(viewer: Viewer, { kind, contentType, size }: UploadInput): Promise<UploadTarget> {
    checkSize(kind, size);
    if (!contentType.startsWith(kind === 'video' ? 'video/' : 'image/')) {
      throw invalid({
        contentType: {
          es: 'Este tipo de archivo no sirve aquí.',
          en: 'This type of file cannot be used here.',
        },
      });
    }
    const id = randomUUID();
    await this.db.orm.insert(Upload, {
      id,
      ownerId: viewer.id,
      kind,
      contentType,
      ready: false,
      claimed: false,
      failsAt: viewer.now + PATIENCE_MS,
      createdAt: viewer.now,
    });
    return uploadTargetOf(id);
  }

  async receive(viewer: Viewer, id: string, body: Readable, declaredBytes: number): Promise<void> {
    const { kind, ready } = await this.ownUpload(viewer, id);
    if (ready)
      throw new Problem(409, 'upload_complete', {
        es: 'Este archivo ya está subido.',
        en: 'This upload is already complete.',
      });
    try {
      checkSize(kind, declaredBytes);
      await this.files.write(id, 'received', (path) =>
        pipeline(this.watched(id, kind, body), createWriteStream(path)),
      );
    } catch (error) {
      await this.failIn(0, id);
      throw body.errored ? connectionCut() : error;
    }
    await this.dropLeftovers(id);
  }

  async complete(viewer: Viewer, id: string): Promise<StoredMedia> {
    const upload = await this.ownUpload(viewer, id);
    try {
      if (!upload.ready)
        await this.db.orm.update(Upload, id, { ...(await this.cleaner.clean(upload)), ready: true });
    } catch (error) {
      // A parallel call may have finished the job, and removed the file from under this one.
      if (!(await this.ownUpload(viewer, id)).ready) {
        await this.failIn(0, id);
        throw error;
      }
    }
    found(await this.dropLeftovers(id));
    return { key: id, url: mediaUrl(id) };
  }

  /** Leaves the request open when it stops, so that the refusal still reaches the sender. */
  private async *watched(id: string, kind: MediaKind, body: Readable): AsyncGenerator<Buffer> {
    let bytes = 0;
    let notedAt = 0;
    for await (const chunk of body.iterator({ destroyOnReturn: false }) as AsyncIterable<Buffer>) {
      checkSize(kind, (bytes += chunk.length));
      if (this.clock.now() - notedAt > millisecondsInMinute) {
        notedAt = this.clock.now();
        await this.failIn(PATIENCE_MS, id);
      }
      yield chunk;
    }
  }

  private async failIn(milliseconds: number, id: string): Promise<void> {
    await this.db.orm.update(Upload, id, { failsAt: this.clock.now() + milliseconds });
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
