import { MAX_PHOTO_MEGAPIXELS, MEGABYTE } from '@cantera/domain/media/limits';
import sharp, { type Metadata, type ResizeOptions } from 'sharp';
import { Problem } from '../common/problem';
import { encode, encodeApart, READING } from './image-encoder';

const FORMATS = ['jpeg', 'png', 'webp'];
/** Room for a 50-megapixel progressive JPEG with its colour at full resolution. */
const MAX_DECODING_BYTES = 300 * MEGABYTE;
/** The most that WebP allows. Resizing keeps hundreds of whole rows in memory. */
const MAX_SIDE = 16_383;
/** Up to here a picture is not worth starting a process for. */
const SMALL_PIXELS = 2e6;

export const CLEAN_IMAGE_TYPE = 'image/webp';

export const IMAGE_SIZES = {
  portrait: { width: 640, height: 640, fit: 'cover' },
  crest: { width: 640, height: 640, fit: 'contain', background: 'transparent' },
  thumbnail: { width: 144, height: 144 },
  poster: { width: 640, height: 640, fit: 'inside', withoutEnlargement: true },
  document: { width: 2400, height: 2400, fit: 'inside', withoutEnlargement: true },
} satisfies Record<string, ResizeOptions>;

function unreadable(): never {
  throw new Problem(400, 'unreadable_image', {
    es: 'No se pudo leer la imagen. Usa una foto JPEG, PNG o WebP.',
    en: 'The image could not be read. Use a JPEG, PNG or WebP photo.',
  });
}

/** What the decoder holds at once. An ordinary JPEG or PNG streams through it, a few rows at a time. */
function bytesToDecode(image: Metadata): number {
  const { format, width, height, channels, depth, isProgressive, chromaSubsampling } = image;
  const samples = width * height * channels;
  if (format === 'webp') return width * height * 4;
  if (!isProgressive) return 0;
  // Resizing a PNG takes as much again, since it cannot be shrunk while it is decoded.
  if (format === 'png') return 2 * samples * (depth === 'ushort' ? 2 : 1);
  // libvips reports every kind of subsampling as 4:2:0, so the mildest kind is assumed.
  return samples * 2 * (chromaSubsampling === '4:2:0' ? 5 / 6 : 1);
}

function checkSize(image: Metadata): void {
  const { width, height } = image;
  if (width * height > MAX_PHOTO_MEGAPIXELS * 1e6 || Math.max(width, height) > MAX_SIDE) {
    throw new Problem(413, 'too_large', {
      es: `La foto supera el límite de ${MAX_PHOTO_MEGAPIXELS} megapíxeles o de ${MAX_SIDE} píxeles de lado.`,
      en: `The photo is over the limit of ${MAX_PHOTO_MEGAPIXELS} megapixels, or of ${MAX_SIDE} pixels a side.`,
    });
  }
  if (bytesToDecode(image) > MAX_DECODING_BYTES) {
    throw new Problem(413, 'too_large', {
      es: 'La foto es demasiado grande para ser progresiva o entrelazada. Redúcela o guárdala como JPEG normal.',
      en: 'The photo is too large for a progressive or interlaced one. Shrink it, or save it as an ordinary JPEG.',
    });
  }
}

export async function cleanImage(picture: Buffer, size: ResizeOptions): Promise<Buffer> {
  if (picture.length === 0) unreadable();
  const metadata = await sharp(picture, READING).metadata().catch(unreadable);
  if (!FORMATS.includes(metadata.format)) unreadable();
  checkSize(metadata);
  const isSmall = metadata.width * metadata.height <= SMALL_PIXELS;
  return (await (isSmall ? encode : encodeApart)(picture, size)) ?? unreadable();
}
