import { ALL_FORMATS, BufferSource, EncodedPacketSink, Input } from 'mediabunny';
import { clip, trimmed } from '../../test/clips';
import { useServer } from '../../test/harness';
import { uploadClip } from '../../test/uploads';

const server = useServer();

async function packetsIn(bytes: Buffer) {
  const packets = [];
  for (const track of await new Input({ source: new BufferSource(bytes), formats: ALL_FORMATS }).getTracks())
    for await (const { timestamp, data } of new EncodedPacketSink(track).packets())
      packets.push({ type: track.type, timestamp, data: Buffer.from(data) });
  return packets;
}

async function publish(bytes: Buffer) {
  const ana = await server.player();
  const { body, status } = await uploadClip(ana, bytes);
  expect({ status, body }).toMatchObject({ status: 200 });
  const { videoSeconds } = (await ana.post('/posts', { uploadId: body.key })).body;
  return { videoSeconds, served: Buffer.from(await (await fetch(server.url + body.url)).arrayBuffer()) };
}

// The clip has 10 frames and one key frame a second.
test.each([
  [0, 4, 0],
  [0, 3.55, 0],
  [5, 10, 5],
  [3.5, 7, 3],
])(
  'of a clip trimmed to %s–%s s, nothing later is served, nor before the key frame at %s s',
  async (from, to, key) => {
    const { served, videoSeconds } = await publish(trimmed('ten-seconds.mp4', from, to));
    expect(videoSeconds).toBeCloseTo(to - from, 1);
    const original = await packetsIn(clip('ten-seconds.mp4'));
    const timesServed = (type: string) =>
      original
        .filter((each) => each.type === type && served.includes(each.data))
        .map(({ timestamp }) => timestamp);
    const [frames, sound] = [timesServed('video'), timesServed('audio')];
    expect(Math.min(...frames)).toBeCloseTo(key);
    expect(Math.min(...sound)).toBeGreaterThan(from - 0.06);
    for (const times of [frames, sound]) {
      expect(Math.max(...times)).toBeLessThan(to);
      expect(Math.max(...times)).toBeGreaterThan(to - 0.5);
    }
    // The frames kept for decoding stay hidden.
    expect((await packetsIn(served))[0].timestamp).toBeCloseTo(key - from);
  },
);

test('an untrimmed clip keeps every frame', async () => {
  const { served } = await publish(clip('ten-seconds.mp4'));
  const dataOf = async (bytes: Buffer) => (await packetsIn(bytes)).map(({ data }) => data.toString('hex'));
  expect(await dataOf(served)).toEqual(await dataOf(clip('ten-seconds.mp4')));
});

test('the length that counts is what is shown', async () => {
  expect((await publish(trimmed('91s.mp4', 0, 30))).videoSeconds).toBeCloseTo(30);
  const { served, videoSeconds } = await publish(clip('late-start.mp4'));
  expect(videoSeconds).toBeCloseTo(10, 0);
  expect((await packetsIn(served))[0].timestamp).toBeLessThan(0.1);
});

test('a clip whose edit list cuts out its middle is refused, since no copy could show the same', async () => {
  const bytes = clip('late-start.mp4');
  const list = bytes.indexOf('elst', bytes.lastIndexOf('moov'));
  // Its two edits become the first 2 s, and 2 s from much later.
  [2000, 0, 0x10000, 2000, 80_000].forEach((value, index) =>
    bytes.writeInt32BE(value, list + 12 + 4 * index),
  );
  expect((await uploadClip(await server.player(), bytes)).body.code).toBe('edited_in_pieces');
});
