import {
  EncodedPacketSink,
  type EncodedPacket,
  type InputTrack,
  type PacketRetrievalOptions,
  // @ts-expect-error The package has a CommonJS build, but declares its types as ESM only.
} from 'mediabunny';
import { setImmediate } from 'node:timers/promises';
import type { TrackEdits } from './edit-lists';
import { unusable } from './video-refusals';

/** Every packet is indexed in memory. This allows 90 s at 400 frames a second. */
const MAX_PACKETS = 36_000;
/** Reading an index waits for nothing, and would hold up other requests. */
const PACKETS_BETWEEN_PAUSES = 500;
/** A packet of sound decodes right only after the one before it. */
const SOUND_LEAD_SECONDS = 0.03;
const ROUNDING_SECONDS = 1e-6;

/** The part of a track that a player shows. What was trimmed off its start has negative timestamps. */
export interface Footage<Track extends InputTrack = InputTrack> {
  track: Track;
  start: number;
  end: number;
}

export async function footageOf<Track extends InputTrack>(
  track: Track,
  edits: TrackEdits | undefined,
): Promise<Footage<Track>> {
  if (edits?.inPieces) throw unusable('edited_in_pieces');
  return {
    track,
    start: Math.max(0, await track.getFirstTimestamp()),
    end: Math.min(edits?.end ?? Infinity, await track.computeDuration()),
  };
}

/**
 * The packets to keep, in decoding order: from the last key frame before the start, up to the first packet past
 * the end. The few frames that are shown before that packet but decoded from it go with it.
 */
export async function* packetsOf(
  { track, end }: Footage,
  options?: PacketRetrievalOptions,
): AsyncGenerator<EncodedPacket, undefined> {
  const sink = new EncodedPacketSink(track);
  const first =
    (await sink.getKeyPacket(track.isAudioTrack() ? -SOUND_LEAD_SECONDS : 0, options)) ??
    (await sink.getFirstPacket(options));
  const isTrimmed = end < (await track.computeDuration());
  for (let packet = first, count = 1; first && packet; packet = await sink.getNextPacket(packet, options)) {
    if (isTrimmed && packet.timestamp > end - ROUNDING_SECONDS) return;
    if (count > MAX_PACKETS) throw unusable('too_many_frames');
    if (count++ % PACKETS_BETWEEN_PAUSES === 0) await setImmediate();
    // Frames shown before their key frame can depend on footage that has been left out.
    if (packet.timestamp >= first.timestamp) yield packet;
  }
}

export async function countPackets(footage: Footage): Promise<number> {
  const packets = packetsOf(footage, { metadataOnly: true });
  let count = 0;
  while (!(await packets.next()).done) count++;
  return count;
}
