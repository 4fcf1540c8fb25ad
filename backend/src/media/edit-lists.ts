import type { FileHandle } from 'node:fs/promises';

// A phone trims a clip by writing an edit list, which hides footage and leaves it in the file.
// mediabunny applies the list's start but not its end, and does not expose it.

/** Far more than any level of a real file has, a long fragmented one included. */
const MAX_BOXES = 10_000;
const MAX_EDITS = 1000;
/** Edits that leave out less than this between them are one piece. */
const SEAM_SECONDS = 0.1;

interface Box {
  type: string;
  start: number;
  end: number;
}

interface Edit {
  /** Where it starts in the track's media, or less than 0 for a pause. */
  from: number;
  seconds: number;
  rate: number;
}

export interface TrackEdits {
  /** When the track stops being shown, in seconds. */
  end: number;
  /** It skips or repeats footage, or changes its speed. */
  inPieces: boolean;
}

async function read(file: FileHandle, position: number, length: number): Promise<Buffer> {
  return (await file.read(Buffer.alloc(length), 0, length, position)).buffer;
}

class BoxReader {
  private boxesLeft = MAX_BOXES;

  constructor(readonly file: FileHandle) {}

  async *children({ start, end }: Box): AsyncGenerator<Box> {
    for (let position = start; position + 8 <= end;) {
      if (this.boxesLeft-- === 0) throw new RangeError('Too many boxes');
      const head = await read(this.file, position, 16);
      const isLong = head.readUInt32BE(0) === 1;
      const size = isLong ? Number(head.readBigUInt64BE(8)) : head.readUInt32BE(0) || end - position;
      yield {
        type: head.toString('latin1', 4, 8),
        start: position + (isLong ? 16 : 8),
        end: position + size,
      };
      position += size;
    }
  }

  async find(parent: Box, ...path: string[]): Promise<Box | undefined> {
    if (path.length === 0) return parent;
    for await (const box of this.children(parent))
      if (box.type === path[0]) return this.find(box, ...path.slice(1));
    return undefined;
  }

  /** The number that follows a header box's two dates: the timescale in `mvhd` and `mdhd`, and the id in `tkhd`. */
  async headerNumber(parent: Box, ...path: string[]): Promise<number> {
    const box = await this.find(parent, ...path);
    if (!box) throw new RangeError(`No ${path.join('/')} box`);
    const bytes = await read(this.file, box.start, 24);
    return bytes.readUInt32BE(bytes[0] === 1 ? 20 : 12);
  }
}

async function readEdits(
  file: FileHandle,
  list: Box,
  movieScale: number,
  mediaScale: number,
): Promise<Edit[]> {
  const head = await read(file, list.start, 8);
  const [width, count] = [head[0] === 1 ? 8 : 4, head.readUInt32BE(4)];
  if (count > MAX_EDITS) throw new RangeError('Too many edits');
  const stride = 2 * width + 4;
  const bytes = await read(file, list.start + 8, count * stride);
  const numberAt = (offset: number): number =>
    width === 8 ? Number(bytes.readBigInt64BE(offset)) : bytes.readInt32BE(offset);
  return Array.from({ length: count }, (_, index) => {
    const offset = index * stride;
    return {
      from: numberAt(offset + width) / mediaScale,
      seconds: numberAt(offset) / movieScale,
      rate: bytes.readInt32BE(offset + 2 * width) / 0x10000,
    };
  });
}

function summarise(edits: Edit[]): TrackEdits {
  const isPiece = ({ from }: Edit): boolean => from >= 0;
  const pieces = edits.filter(isPiece);
  const pause = edits.slice(0, edits.findIndex(isPiece));
  const isJoined = ({ from, rate }: Edit, index: number): boolean => {
    const before = pieces[index - 1];
    return rate === 1 && (!before || Math.abs(from - before.from - before.seconds) < SEAM_SECONDS);
  };
  const end = [...pause, ...pieces].reduce((sum, { seconds }) => sum + seconds, 0);
  // A length of 0, which fragmented files give, means all that follows.
  return { end: pieces.at(-1)?.seconds ? end : Infinity, inPieces: !pieces.every(isJoined) };
}

/** By track id, for the tracks of an MP4 or MOV file that have a list. */
export async function readEditLists(file: FileHandle): Promise<Map<number, TrackEdits>> {
  const reader = new BoxReader(file);
  const lists = new Map<number, TrackEdits>();
  const movie = await reader.find({ type: 'file', start: 0, end: (await file.stat()).size }, 'moov');
  if (!movie) return lists;
  const movieScale = await reader.headerNumber(movie, 'mvhd');
  for await (const track of reader.children(movie)) {
    const list = track.type === 'trak' && (await reader.find(track, 'edts', 'elst'));
    if (!list) continue;
    const edits = await readEdits(file, list, movieScale, await reader.headerNumber(track, 'mdia', 'mdhd'));
    lists.set(await reader.headerNumber(track, 'tkhd'), summarise(edits));
  }
  return lists;
}
