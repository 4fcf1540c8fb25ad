import type { UploadInput } from '@cantera/domain/media/inputs';
import { MAX_UPLOAD_MB, MEGABYTE, type MediaKind } from '@cantera/domain/media/limits';
import type { StoredMedia, UploadTarget } from '@cantera/domain/media/replies';
import { Injectable } from '@nestjs/common';
import { randomUUID } from 'node:crypto';
import { createWriteStream, existsSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { Database } from '../common/database/database';
import { found, invalid, Problem } from '../common/problem';
import type { Viewer } from '../common/viewer';
import { Upload } from './entities/upload.entity';
import { CLEAN_IMAGE_TYPE, cleanImage, IMAGE_SIZES } from './images';
import { MediaFiles } from './media-files';
import { mediaUrl } from './media-urls';

function checkSize(kind: MediaKind, bytes: number): void {
  const limit = MAX_UPLOAD_MB[kind];
  if (bytes <= limit * MEGABYTE) return;
  throw new Problem(413, 'too_large', {
    es: `El archivo supera el límite de ${limit} MB.`,
    en: `The file is over the limit of ${limit} MB.`,
  });
}

/** Leaves the request open when it stops, so that the refusal still reaches the sender. */
async function* withinLimit(kind: MediaKind, body: Readable): AsyncGenerator<Buffer> {
  let bytes = 0;
  for await (const chunk of body.iterator({ destroyOnReturn: false }) as AsyncIterable<Buffer>) {
    checkSize(kind, (bytes += chunk.length));
    yield chunk;
  }
}

@Injectable()
export class UploadsService {
  constructor(
    private readonly db: Database,
    private readonly files: MediaFiles,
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
      createdAt: viewer.now,
    });
    return { id, uploadUrl: `${mediaUrl(id)}/content` };
  }

  async receive(viewer: Viewer, id: string, body: Readable, declaredBytes: number): Promise<void> {
    const { kind, ready } = await this.ownUpload(viewer, id);
    if (ready)
      throw new Problem(409, 'upload_complete', {
        es: 'Este archivo ya está subido.',
        en: 'This upload is already complete.',
      });
    checkSize(kind, declaredBytes);
    await this.files.write(id, 'received', (path) =>
      pipeline(withinLimit(kind, body), createWriteStream(path)),
    );
  }

  async complete(viewer: Viewer, id: string): Promise<StoredMedia> {
    const upload = await this.ownUpload(viewer, id);
    if (!upload.ready) {
      const contentType = await this.clean(upload);
      await this.db.orm.update(Upload, id, { ready: true, contentType });
      await this.files.remove(id, ['received']);
    }
    return { key: id, url: mediaUrl(id) };
  }

  private async clean({ id, kind }: Upload): Promise<string> {
    const received = this.files.pathOf(id, 'received');
    if (!existsSync(received)) {
      throw new Problem(409, 'upload_missing', {
        es: 'El archivo no ha llegado. Vuelve a subirlo.',
        en: 'The file has not arrived. Upload it again.',
      });
    }
    const sizes =
      kind === 'photo'
        ? { full: IMAGE_SIZES.photo, thumbnail: IMAGE_SIZES.thumbnail }
        : { full: IMAGE_SIZES.id_document };
    for (const [variant, size] of Object.entries(sizes)) {
      const image = await cleanImage(received, size);
      await this.files.write(id, variant as keyof typeof sizes, (path) => writeFile(path, image));
    }
    return CLEAN_IMAGE_TYPE;
  }

  private async ownUpload(viewer: Viewer, id: string): Promise<Upload> {
    return found(await this.db.orm.findOneBy(Upload, { id, ownerId: viewer.id }));
  }
}
