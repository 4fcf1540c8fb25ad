import { MAX_PHOTO_MEGAPIXELS } from '@cantera/domain/media/limits';
import sharp, { type ResizeOptions } from 'sharp';
import { Problem } from '../common/problem';

const FORMATS = ['jpeg', 'png', 'webp'];
export const CLEAN_IMAGE_TYPE = 'image/webp';

export const IMAGE_SIZES = {
  photo: { width: 640, height: 640, fit: 'cover' },
  thumbnail: { width: 144, height: 144, fit: 'cover' },
  id_document: { width: 2400, height: 2400, fit: 'inside', withoutEnlargement: true },
} satisfies Record<string, ResizeOptions>;

// Each file is read once, and a cached handle would keep an erased one on disk.
sharp.cache(false);

function unreadable(): never {
  throw new Problem(400, 'unreadable_image', {
    es: 'No se pudo leer la imagen. Usa una foto JPEG, PNG o WebP.',
    en: 'The image could not be read. Use a JPEG, PNG or WebP photo.',
  });
}

/** Encodes the picture afresh, upright, which leaves its EXIF data behind. */
export async function cleanImage(path: string, size: ResizeOptions): Promise<Buffer> {
  const image = sharp(path, { limitInputPixels: false });
  const { format, width, height } = await image.metadata().catch(unreadable);
  if (!FORMATS.includes(format)) unreadable();
  if (width * height > MAX_PHOTO_MEGAPIXELS * 1e6) {
    throw new Problem(413, 'too_large', {
      es: `La foto supera el límite de ${MAX_PHOTO_MEGAPIXELS} megapíxeles.`,
      en: `The photo is over the limit of ${MAX_PHOTO_MEGAPIXELS} megapixels.`,
    });
  }
  return image.autoOrient().resize(size).webp().toBuffer().catch(unreadable);
}
