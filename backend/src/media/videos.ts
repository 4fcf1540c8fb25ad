import { MAX_VIDEO_SECONDS } from '@cantera/domain/media/limits';
import {
  EncodedAudioPacketSource,
  EncodedPacketSink,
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
  type InputTrack,
  type InputVideoTrack,
  type StreamTargetChunk,
  // @ts-expect-error The package has a CommonJS build, but declares its types as ESM only.
} from 'mediabunny';
import { open, type FileHandle } from 'node:fs/promises';
import { Problem } from '../common/problem';

const PLAYABLE_CODECS = ['avc', 'hevc', 'vp8', 'vp9', 'av1'];
/** A clip trimmed to 90 s runs a few frames over. */
const SPARE_SECONDS = 0.5;
const MISSING_SECONDS = 2;
/** Every packet is indexed in memory. This allows 90 s at 400 frames a second. */
const MAX_PACKETS = 36_000;
const BUFFER_BYTES = 1024 * 1024;

// Its warnings are about users' files, and would break up the JSON log.
Logging.level = LogLevel.Silent;

export interface VideoFacts {
  contentType: string;
  seconds: number;
  aspectRatio: number;
}

interface TrackCopy {
  track: InputTrack;
  add: (packet: EncodedPacket) => Promise<void>;
}

const unusable = (code: string, es: string, en: string): Problem => new Problem(400, code, { es, en });

const damaged = (): Problem =>
  unusable('damaged_video', 'El archivo está dañado o incompleto.', 'The video is damaged or incomplete.');

async function pictureOf(input: Input): Promise<InputVideoTrack> {
  if (!(await input.canRead()))
    throw unusable(
      'unreadable_video',
      'El archivo no tiene formato MP4, MOV ni WebM.',
      'The file is not an MP4, MOV or WebM video.',
    );
  if ((await input.getTracks()).length === 0) throw damaged();
  const picture = await input.getPrimaryVideoTrack();
  if (!picture) throw unusable('no_picture', 'El archivo no tiene imagen.', 'The file has no picture.');
  // A file that was cut short ends before its index says.
  const promised = (await picture.getDurationFromMetadata()) ?? 0;
  if (promised - (await input.computeDuration()) > MISSING_SECONDS) throw damaged();
  return picture;
}

async function secondsOf(input: Input): Promise<number> {
  const seconds = await input.computeDuration();
  if (seconds <= MAX_VIDEO_SECONDS + SPARE_SECONDS) return seconds;
  throw new Problem(413, 'too_long', {
    es: `Dura ${Math.round(seconds)} s, y el límite es de ${MAX_VIDEO_SECONDS} s.`,
    en: `The video lasts ${Math.round(seconds)} s, and the limit is ${MAX_VIDEO_SECONDS} s.`,
  });
}

async function countPackets(track: InputTrack): Promise<number> {
  const { packetCount } = await track.computePacketStats(MAX_PACKETS + 1);
  if (packetCount <= MAX_PACKETS) return packetCount;
  throw unusable(
    'too_many_frames',
    'Tiene demasiados fotogramas por segundo.',
    'The video has too many frames a second.',
  );
}

async function addPicture(output: Output, track: InputVideoTrack): Promise<TrackCopy> {
  const codec = await track.getCodec();
  if (!codec || !PLAYABLE_CODECS.includes(codec)) {
    throw unusable(
      'unsupported_codec',
      'Usa un códec que no se puede reproducir. Expórtalo como H.264.',
      'The video uses a codec that cannot be played. Export it as H.264.',
    );
  }
  const decoderConfig = await track.getDecoderConfig();
  const maximumPacketCount = await countPackets(track);
  if (!decoderConfig || maximumPacketCount === 0) throw damaged();
  const source = new EncodedVideoPacketSource(codec);
  output.addVideoTrack(source, {
    maximumPacketCount,
    rotation: await track.getRotation(),
    flip: await track.getFlip(),
  });
  return { track, add: (packet) => source.add(packet, { decoderConfig }) };
}

/** Copies the first sound track that the output can hold: an iPhone adds a spatial one beside its AAC. */
async function addSound(output: Output, tracks: InputAudioTrack[]): Promise<TrackCopy[]> {
  for (const track of tracks) {
    const codec = await track.getCodec();
    const decoderConfig = await track.getDecoderConfig();
    if (!codec || !decoderConfig || !output.format.getSupportedAudioCodecs().includes(codec)) continue;
    const source = new EncodedAudioPacketSource(codec);
    output.addAudioTrack(source, { maximumPacketCount: await countPackets(track) });
    return [{ track, add: (packet) => source.add(packet, { decoderConfig }) }];
  }
  return [];
}

/** Takes the earliest packet of any track each time, so that the muxer never has to hold one track back. */
async function copyPackets(copies: TrackCopy[]): Promise<void> {
  const cursors = await Promise.all(
    copies.map(async ({ track, add }) => {
      const sink = new EncodedPacketSink(track);
      return { sink, add, packet: await sink.getFirstPacket() };
    }),
  );
  const timeOf = (packet: EncodedPacket | null): number => packet?.timestamp ?? Number.MAX_VALUE;
  for (;;) {
    const next = cursors.reduce((one, other) => (timeOf(other.packet) < timeOf(one.packet) ? other : one));
    if (!next.packet) break;
    await next.add(next.packet);
    next.packet = await next.sink.getNextPacket(next.packet);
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

async function remux(input: Input, file: FileHandle): Promise<VideoFacts> {
  const picture = await pictureOf(input);
  const seconds = await secondsOf(input);
  const isWebM = ['vp8', 'vp9'].includes((await picture.getCodec()) ?? '');
  const output = new Output({
    format: isWebM ? new WebMOutputFormat() : new Mp4OutputFormat({ fastStart: 'reserve' }),
    target: targetOf(file),
  });
  try {
    const copies = [
      await addPicture(output, picture),
      ...(await addSound(output, await input.getAudioTracks())),
    ];
    await output.start();
    await copyPackets(copies);
    await output.finalize();
  } catch (error) {
    await output.cancel().catch(() => undefined);
    throw error;
  }
  const aspectRatio = (await picture.getDisplayWidth()) / (await picture.getDisplayHeight());
  return {
    contentType: output.format.mimeType,
    seconds,
    aspectRatio: Number.isFinite(aspectRatio) ? aspectRatio : 1,
  };
}

/**
 * Checks a video, and copies its picture and sound into a new file with the index first.
 * Tags and data tracks, where phones write the location, are left behind. Nothing is re-encoded.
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
    return await remux(input, file);
  } catch (error) {
    // A full disk is the server's fault. Whatever else the parser throws is the file's.
    throw error instanceof Problem || (error as NodeJS.ErrnoException).syscall ? error : damaged();
  } finally {
    input.dispose();
    await file.close();
  }
}
