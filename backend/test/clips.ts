import { readFileSync } from 'node:fs';
import { join } from 'node:path';

export const clipPath = (name: string) => join(__dirname, 'clips', name);

export const clip = (name: string) => readFileSync(clipPath(name));

/** Trims a clip as a phone does: its edit lists show only this part, and all the footage stays in the file. */
export function trimmed(name: string, from: number, to: number): Buffer {
  const bytes = clip(name);
  const timescaleAt = (box: string, after: number) => bytes.readUInt32BE(bytes.indexOf(box, after) + 16);
  const movie = bytes.lastIndexOf('moov');
  for (let list = bytes.indexOf('elst', movie); list > 0; list = bytes.indexOf('elst', list + 1)) {
    bytes.writeUInt32BE(Math.round((to - from) * timescaleAt('mvhd', movie)), list + 12);
    bytes.writeUInt32BE(
      bytes.readUInt32BE(list + 16) + Math.round(from * timescaleAt('mdhd', list)),
      list + 16,
    );
  }
  return bytes;
}
