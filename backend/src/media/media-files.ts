import { Injectable } from '@nestjs/common';
import { randomUUID } from 'node:crypto';
import { mkdirSync } from 'node:fs';
import { open, rename, rm, stat } from 'node:fs/promises';
import { join } from 'node:path';
import type { RawRow } from '../common/database/rows';
import { Config } from '../config/config';
import type { Upload } from './entities/upload.entity';

/**
 * `received` is what the user sent; it is never served, and is removed once it has been cleaned.
 * A video's `thumbnail` is its poster.
 */
const VARIANTS = ['received', 'full', 'thumbnail'] as const;
export type Variant = (typeof VARIANTS)[number];

export const mediaFolder = (dataDir: string): string => join(dataDir, 'media');

export const fileName = (key: string, variant: Variant): string => `${key}.${variant}`;

export type StoredUpload = Pick<RawRow<Upload>, 'id' | 'kind' | 'hasPoster'>;

/** The files of an upload that is ready. */
export const servedNames = ({ id, kind, hasPoster }: StoredUpload): string[] => [
  fileName(id, 'full'),
  ...(kind === 'photo' || hasPoster ? [fileName(id, 'thumbnail')] : []),
];

@Injectable()
export class MediaFiles {
  readonly folder: string;

  constructor(config: Config) {
    this.folder = mediaFolder(config.dataDir);
    mkdirSync(this.folder, { recursive: true });
  }

  pathOf(key: string, variant: Variant): string {
    return join(this.folder, fileName(key, variant));
  }

  /** Undefined if there is no such file. */
  async sizeOf(key: string, variant: Variant): Promise<number | undefined> {
    return (await stat(this.pathOf(key, variant)).catch(() => undefined))?.size;
  }

  /** The file appears whole and on disk, or not at all. */
  async write<Result>(
    key: string,
    variant: Variant,
    writeTo: (path: string) => Promise<Result>,
  ): Promise<Result> {
    const draft = join(this.folder, `${key}.${randomUUID()}.draft`);
    try {
      const result = await writeTo(draft);
      const file = await open(draft, 'r+');
      await file.sync().finally(() => file.close());
      await rename(draft, this.pathOf(key, variant));
      return result;
    } finally {
      await rm(draft, { force: true });
    }
  }

  async remove(key: string, variants: readonly Variant[] = VARIANTS): Promise<void> {
    await Promise.all(variants.map((variant) => rm(this.pathOf(key, variant), { force: true })));
  }
}
