import { MAX_VIDEO_SECONDS } from '@cantera/domain/media/limits';
import {
  EncodedAudioPacketSource,
  EncodedVideoPacketSource,
  FilePathSource,
  Input,
  Logging,
  LogLevel,
  MATROSKA,
  MP4,
  Mp4OutputFormat,
  Output,
  QTFF,
  StreamTarget,
  WEBM,
  WebMOutputFormat,
  type EncodedPacket,
  type InputAudioTrack,
  type InputVideoTrack,
  type OutputFormat,
  type StreamTargetChunk,
  // @ts-expect-error The package has a CommonJS build, but declares its types as ESM only.
} from 'mediabunny';
import { open, type FileHandle } from 'node:fs/promises';
import { Problem } from '../common/problem';
import { readEditLists, type TrackEdits } from './edit-lists';
import { countPackets, footageOf, packetsOf, type Footage } from './footage';
import { tooLong, unusable } from './video-refusals';

const webm = (): OutputFormat => new WebMOutputFormat();
const mp4 = (): OutputFormat => new Mp4OutputFormat({ fastStart: 'reserve' });

/** The containers in which players take each codec, best first. */
const FORMATS: Record<string, (() => OutputFormat)[] | undefined> = {
  avc: [mp4],
  hevc: [mp4],
  av1: [mp4, webm],
  vp8: [webm],
  vp9: [webm, mp4],
};
/** A clip trimmed to 90 s runs a few frames over. */
const SPARE_SECONDS = 0.5;
const MISSING_SECONDS = 2;
const BUFFER_BYTES = 1024 * 1024;

// Its warnings are about users' files, and would break up the JSON log.
Logging.level = LogLevel.Silent;

export interface VideoFacts {
  contentType: string;
  seconds: number;
  aspectRatio: number;
}

interface TrackCopy {
  footage: Footage;
  add: (packet: EncodedPacket) => Promise<void>;
}

async function pictureOf(input: Input): Promise<InputVideoTrack> {
  if (!(await input.canRead())) throw unusable('unreadable_video');
  if ((await input.getTracks()).length === 0) throw unusable('damaged_video');
  const picture = await input.getPrimaryVideoTrack();
  if (!picture) throw unusable('no_picture');
  // A file that was cut short ends before its index says.
  const promised = (await picture.getDurationFromMetadata()) ?? 0;
  if (promised - (await input.computeDuration()) > MISSING_SECONDS) throw unusable('damaged_video');
  return picture;
}

async function editListsOf(input: Input, path: string): Promise<Map<number, TrackEdits>> {
  const format = await input.getFormat();
  if (format !== MP4 && format !== QTFF) return new Map();
  const file = await open(path);
  return readEditLists(file).finally(() => file.close());
}

/** Takes the first sound track that can be kept: an iPhone adds a spatial one beside its AAC. */
async function chooseFormat(
  picture: InputVideoTrack,
  sounds: InputAudioTrack[],
): Promise<{ format: OutputFormat; sound?: InputAudioTrack }> {
  const formats = FORMATS[(await picture.getCodec()) ?? '']?.map((make) => make());
  if (!formats?.[0]) throw unusable('unsupported_codec');
  if (sounds.length === 0) return { format: formats[0] };
  for (const sound of sounds) {
    const codec = await sound.getCodec();
    const format = formats.find((each) => codec && each.getSupportedAudioCodecs().includes(codec));
    if (format) return { format, sound };
  }
  throw unusable('unsupported_sound');
}

async function addPicture(output: Output, footage: Footage<InputVideoTrack>): Promise<TrackCopy> {
  const { track } = footage;
  const [codec, decoderConfig] = [await track.getCodec(), await track.getDecoderConfig()];
  const maximumPacketCount = await countPackets(footage);
  if (!codec || !decoderConfig || maximumPacketCount === 0) throw unusable('damaged_video');
  const source = new EncodedVideoPacketSource(codec);
  output.addVideoTrack(source, {
    maximumPacketCount,
    rotation: await track.getRotation(),
    flip: await track.getFlip(),
  });
  return { footage, add: (packet) => source.add(packet, { decoderConfig }) };
}

async function addSound(output: Output, footage: Footage<InputAudioTrack>): Promise<TrackCopy[]> {
  const [codec, decoderConfig] = [await footage.track.getCodec(), await footage.track.getDecoderConfig()];
  const maximumPacketCount = await countPackets(footage);
  if (maximumPacketCount === 0) return [];
  if (!codec || !decoderConfig) throw unusable('unsupported_sound');
  const source = new EncodedAudioPacketSource(codec);
  output.addAudioTrack(source, { maximumPacketCount });
  return [{ footage, add: (packet) => source.add(packet, { decoderConfig }) }];
}

/** Takes the earliest packet of any track each time, so that the muxer never has to hold one track back. */
async function copyPackets(copies: TrackCopy[], start: number): Promise<void> {
  const cursors = await Promise.all(
    copies.map(async ({ footage, add }) => {
      const packets = packetsOf(footage);
      return { packets, add, packet: (await packets.next()).value };
    }),
  );
  const timeOf = (packet?: EncodedPacket): number => packet?.timestamp ?? Number.MAX_VALUE;
  for (;;) {
    const next = cursors.reduce((one, other) => (timeOf(other.packet) < timeOf(one.packet) ? other : one));
    if (!next.packet) break;
    await next.add(next.packet.clone({ timestamp: next.packet.timestamp - start }));
    next.packet = (await next.packets.next()).value;
  }
}

/** The library's FilePathTarget takes a short write for a whole one, so a disk that filled up would cut the video. */
function targetOf(file: FileHandle): StreamTarget {
  const write = async ({ data, position }: StreamTargetChunk): Promise<void> => {
    let done = 0;
    while (done < data.length)
      done += (await file.write(data, done, data.length - done, position + done)).bytesWritten;
  };
  return new StreamTarget(new WritableStream({ write }), { chunked: true, chunkSize: BUFFER_BYTES });
}

async function remux(input: Input, path: string, file: FileHandle): Promise<VideoFacts> {
  const picture = await pictureOf(input);
  const { format, sound } = await chooseFormat(picture, await input.getAudioTracks());
  const edits = await editListsOf(input, path);
  const seen = await footageOf(picture, edits.get(picture.id));
  const heard = sound && (await footageOf(sound, edits.get(sound.id)));
  const start = Math.min(seen.start, heard?.start ?? Infinity);
  const seconds = Math.max(seen.end, heard?.end ?? 0) - start;
  if (seconds > MAX_VIDEO_SECONDS + SPARE_SECONDS) throw tooLong(seconds);

  const output = new Output({ format, target: targetOf(file) });
  try {
    const copies = [await addPicture(output, seen), ...(heard ? await addSound(output, heard) : [])];
    await output.start();
    await copyPackets(copies, start);
    await output.finalize();
  } catch (error) {
    await output.cancel().catch(() => undefined);
    throw error;
  }
  const aspectRatio = (await picture.getDisplayWidth()) / (await picture.getDisplayHeight());
  return {
    contentType: format.mimeType,
    seconds,
    aspectRatio: Number.isFinite(aspectRatio) ? aspectRatio : 1,
  };
}

/**
 * Checks a video, and copies the picture and sound that it shows into a new file with the index first. Trimmed footage
 * is left behind, as are tags and data tracks, where phones write the location. Nothing is re-encoded.
 */
export async function cleanVideo(path: string, targetPath: string): Promise<VideoFacts> {
  const file = await open(targetPath, 'w');
  // A failed read-ahead is met again by the read that needs it.
  const source = new FilePathSource(path, {
    maxCacheSize: 4 * BUFFER_BYTES,
    handleUnhandledError: () => undefined,
  });
  const input = new Input({ source, formats: [MP4, QTFF, WEBM, MATROSKA] });
  try {
    return await remux(input, path, file);
  } catch (error) {
    // A full disk is the server's fault. Whatever else the parser throws is the file's.
    const isExplained = error instanceof Problem || (error as NodeJS.ErrnoException).syscall;
    throw isExplained ? error : unusable('damaged_video');
  } finally {
    input.dispose();
    await file.close();
  }
}
