import { execFile } from 'node:child_process';
import sharp, { type ResizeOptions, type SharpOptions } from 'sharp';

// Each file is read once, and a cached handle would keep an erased one on disk.
sharp.cache(false);

/** Some Samsung phones write a scan header that only earns a warning. A truncated file still fails. */
export const READING: SharpOptions = { limitInputPixels: false, failOn: 'error' };

/** Tells a picture that cannot be decoded from a process that failed for any other reason. */
const UNREADABLE_EXIT = 65;

const APART = `
  const [library, reading, size] = JSON.parse(process.argv[1]);
  const sharp = require(library);
  sharp.concurrency(1);
  const encoder = sharp(reading).autoOrient().resize(size).webp().on('error', () => process.exit(${UNREADABLE_EXIT}));
  process.stdin.pipe(encoder).pipe(process.stdout);`;

/** Encodes the picture afresh, upright, which leaves its EXIF data behind. Gives null if it cannot be decoded. */
export const encode = (picture: Buffer, size: ResizeOptions): Promise<Buffer | null> =>
  sharp(picture, READING)
    .autoOrient()
    .resize(size)
    .webp()
    .toBuffer()
    .catch(() => null);

/** `encode`, in a process of its own. The system's allocator would never give back what a large picture takes. */
export function encodeApart(picture: Buffer, size: ResizeOptions): Promise<Buffer | null> {
  const job = JSON.stringify([require.resolve('sharp'), READING, size]);
  return new Promise((resolve, reject) => {
    const options = { encoding: 'buffer', maxBuffer: Infinity, timeout: 60_000 } as const;
    const child = execFile(process.execPath, ['-e', APART, job], options, (error, output) => {
      if (error && error.code !== UNREADABLE_EXIT) reject(error as Error);
      else resolve(error ? null : output);
    });
    // A process that ends early reports that by itself.
    child.stdin?.on('error', () => undefined).end(picture);
  });
}
