import sharp from 'sharp';
import { useServer, type Actor } from '../../test/harness';
import { picture, upload } from '../../test/uploads';

const server = useServer();

const noisy = () =>
  sharp({
    create: {
      width: 300,
      height: 200,
      channels: 3,
      background: 'grey',
      noise: { type: 'gaussian', mean: 128, sigma: 30 },
    },
  });

test.each(['photo', 'id_document'])(
  "a Samsung phone's JPEG is taken as a %s, and a truncated one is not",
  async (kind) => {
    const ana = await server.player();
    const bytes = await noisy().jpeg().toBuffer();
    const scan = bytes.indexOf(Buffer.from([0xff, 0xda]));
    const samsung = Buffer.from(bytes);
    samsung[scan + samsung.readUInt16BE(scan + 2)] = 0;
    expect((await upload(ana, kind, samsung)).status).toBe(200);
    const others = [await noisy().jpeg({ progressive: true }).toBuffer(), await noisy().png().toBuffer()];
    for (const whole of [bytes, samsung, ...others])
      expect((await upload(ana, kind, whole.subarray(0, whole.length / 2))).body.code).toBe(
        'unreadable_image',
      );
  },
);

test('a large photo, which another process decodes, is turned upright, loses its EXIF data and must be whole', async () => {
  const [ana, moderator] = [await server.player(), await server.moderator()];
  const bytes = await picture(3000, 1000).withMetadata({ orientation: 6 }).toBuffer();
  const { url } = (await upload(ana, 'id_document', bytes)).body;
  const { width, height, exif } = await sharp((await moderator.get(url)).body).metadata();
  expect([width, height, exif]).toEqual([800, 2400, undefined]);
  expect((await upload(ana, 'photo', bytes.subarray(0, bytes.length / 2))).body.code).toBe(
    'unreadable_image',
  );
});

/** The opacity of the stored picture at the middle of its top edge, of its bottom edge and of its left edge. */
async function edgesOf(actor: Actor, bytes: Buffer, variant: string) {
  const { url } = (await upload(actor, 'photo', bytes, 'image/png')).body;
  const stored = sharp((await server.visitor.get(url + variant)).body).ensureAlpha();
  const { data, info } = await stored.extractChannel('alpha').raw().toBuffer({ resolveWithObject: true });
  const [side, middle] = [info.width, info.width / 2];
  return [data[middle], data[side * (side - 1) + middle], data[side * middle]];
}

test.each(['', '/thumbnail'])(
  "a tall crest is kept whole on nothing, and a person's photo fills its frame%s",
  async (variant) => {
    const tall = await picture(200, 500).toBuffer();
    expect(await edgesOf(await server.club(), tall, variant)).toEqual([255, 255, 0]);
    expect(await edgesOf(await server.player(), tall, variant)).toEqual([255, 255, 255]);
    const clear = await picture(200, 200).extend({ top: 50, background: 'transparent' }).png().toBuffer();
    expect(await edgesOf(await server.club(), clear, variant)).toEqual([0, 255, 0]);
  },
);

test('a photo is checked at the edge of its limits', async () => {
  const ana = await server.player();
  const statusOf = async (width: number, height: number) =>
    (await upload(ana, 'photo', await picture(width, height).toBuffer())).status;
  expect([await statusOf(10_000, 6000), await statusOf(10_000, 6001)]).toEqual([200, 413]);
  expect([await statusOf(16_383, 100), await statusOf(16_384, 100)]).toEqual([200, 413]);
});

test('a photo that would be decoded whole in too much memory is refused from its header', async () => {
  const bytes = await picture().jpeg({ progressive: true, chromaSubsampling: '4:4:4' }).toBuffer();
  const frame = bytes.indexOf(Buffer.from([0xff, 0xc2]));
  for (const offset of [5, 7]) bytes.writeUInt16BE(7700, frame + offset);
  expect((await upload(await server.player(), 'photo', bytes)).body).toMatchObject({
    statusCode: 413,
    message: expect.stringContaining('progressive'),
  });
});
