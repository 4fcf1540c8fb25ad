import { execFile } from 'node:child_process';
import sharp, { type ResizeOptions, type SharpOptions } from 'sharp';

// Each file is read once, and a cached handle would keep an erased one on disk.
sharp.cache(false);

/** Some Samsung phones write a scan header that only earns a warning. A truncated file still fails. */
export const READING: SharpOptions = { limitInputPixels: false, failOn: 'error' };

const APART = `
  const [library, reading, size] = JSON.parse(process.argv[1]);
  const sharp = require(library);
  sharp.concurrency(1);
  process.stdin.pipe(sharp(reading).autoOrient().resize(size).webp()).pipe(process.stdout);`;

/** Encodes the picture afresh, upright, which leaves its EXIF data behind. */
export const encode = (picture: Buffer, size: ResizeOptions): Promise<Buffer> =>
  sharp(picture, READING).autoOrient().resize(size).webp().toBuffer();

/** `encode`, in a process of its own. The system's allocator would never give back what a large picture takes. */
export function encodeApart(picture: Buffer, size: ResizeOptions): Promise<Buffer> {
  const job = JSON.stringify([require.resolve('sharp'), READING, size]);
  return new Promise((resolve, reject) => {
    const options = { encoding: 'buffer', maxBuffer: Infinity, timeout: 60_000 } as const;
    const child = execFile(process.execPath, ['-e', APART, job], options, (error, output) =>
      error ? reject(error as Error) : resolve(output),
    );
    // A process that ends early reports that by itself.
    child.stdin?.on('error', () => undefined).end(picture);
  });
}
