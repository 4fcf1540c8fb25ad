import type { AccountType } from '@cantera/domain/catalog/enums';
import { Injectable } from '@nestjs/common';
import { Mutex } from 'async-mutex';
import { readFile, writeFile } from 'node:fs/promises';
import type { ResizeOptions } from 'sharp';
import type { Upload } from './entities/upload.entity';
import { CLEAN_IMAGE_TYPE, cleanImage, IMAGE_SIZES } from './images';
import { MediaFiles, type Variant } from './media-files';
import { cleanVideo } from './videos';

type CleanFacts = Partial<Pick<Upload, 'contentType' | 'seconds' | 'aspectRatio' | 'hasPoster'>>;

/** Turns what was received into the files that are served. */
@Injectable()
export class MediaCleaner {
  /** One of each at a time, so that memory does not grow with the number of senders. */
  private readonly turns = { video: new Mutex(), image: new Mutex() };

  constructor(private readonly files: MediaFiles) {}

  async clean({ id, kind }: Upload, ownerType: AccountType): Promise<CleanFacts> {
    const received = this.files.pathOf(id, 'received');
    if (kind === 'video') {
      const facts = await this.turns.video.runExclusive(() =>
        this.files.write(id, 'full', (path) => cleanVideo(received, path)),
      );
      return { ...facts, hasPoster: (await this.files.sizeOf(id, 'thumbnail')) !== undefined };
    }
    if (kind === 'id_document') await this.store(id, 'full', received, IMAGE_SIZES.document);
    else {
      const full = await this.store(
        id,
        'full',
        received,
        IMAGE_SIZES[ownerType === 'club' ? 'crest' : 'portrait'],
      );
      await this.store(id, 'thumbnail', full, IMAGE_SIZES.thumbnail);
    }
    return { contentType: CLEAN_IMAGE_TYPE };
  }

  async storePoster(videoKey: string, picture: Buffer): Promise<void> {
    await this.store(videoKey, 'thumbnail', picture, IMAGE_SIZES.poster);
  }

  private async store(
    id: string,
    variant: Variant,
    source: string | Buffer,
    size: ResizeOptions,
  ): Promise<Buffer> {
    const image = await this.turns.image.runExclusive(async () =>
      cleanImage(typeof source === 'string' ? await readFile(source) : source, size),
    );
    await this.files.write(id, variant, (path) => writeFile(path, image));
    return image;
  }
}
