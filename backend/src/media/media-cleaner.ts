import { Injectable } from '@nestjs/common';
import { Mutex } from 'async-mutex';
import { existsSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import { Problem } from '../common/problem';
import type { Upload } from './entities/upload.entity';
import { CLEAN_IMAGE_TYPE, cleanImage, IMAGE_SIZES } from './images';
import { MediaFiles } from './media-files';
import { cleanVideo } from './videos';

type CleanFacts = Partial<Pick<Upload, 'contentType' | 'seconds' | 'aspectRatio'>>;

/** Turns what was received into the files that are served. */
@Injectable()
export class MediaCleaner {
  /** One video at a time, so that memory does not grow with the number of senders. */
  private readonly videoTurn = new Mutex();

  constructor(private readonly files: MediaFiles) {}

  async clean({ id, kind }: Upload): Promise<CleanFacts> {
    if (kind === 'video') {
      return this.videoTurn.runExclusive(() =>
        this.files.write(id, 'full', (path) => cleanVideo(this.received(id), path)),
      );
    }
    const sizes =
      kind === 'photo'
        ? { full: IMAGE_SIZES.photo, thumbnail: IMAGE_SIZES.thumbnail }
        : { full: IMAGE_SIZES.id_document };
    for (const [variant, size] of Object.entries(sizes)) {
      const image = await cleanImage(this.received(id), size);
      await this.files.write(id, variant as keyof typeof sizes, (path) => writeFile(path, image));
    }
    return { contentType: CLEAN_IMAGE_TYPE };
  }

  private received(id: string): string {
    const path = this.files.pathOf(id, 'received');
    if (existsSync(path)) return path;
    throw new Problem(409, 'upload_missing', {
      es: 'El archivo no ha llegado. Vuelve a subirlo.',
      en: 'The file has not arrived. Upload it again.',
    });
  }
}
