import { ALL_FORMATS, BufferSource, Input } from 'mediabunny';
import { writeFileSync } from 'node:fs';
import { request } from 'node:http';
import { join } from 'node:path';
import { clip } from '../../test/clips';
import { times, useServer, type Actor } from '../../test/harness';
import { filesOf, picture, upload } from '../../test/uploads';
import { MediaFiles } from './media-files';
import { MediaSweep } from './media-sweep';

const server = useServer();
const MINUTE = 60_000;
const begin = (actor: Actor) =>
  actor.post('/media/uploads', { kind: 'video', contentType: 'video/mp4', size: 1000 });
const download = async (url: string) => Buffer.from(await (await fetch(server.url + url)).arrayBuffer());
const read = (bytes: Buffer) => new Input({ source: new BufferSource(bytes), formats: ALL_FORMATS });

test.each([
  ['located.mp4', 16 / 9],
  ['portrait.mov', 9 / 16],
  ['hevc.mov', 16 / 9],
  ['sound.webm', 16 / 9],
  ['vp9-aac.mp4', 16 / 9],
])('%s keeps its picture and sound, and loses its location', async (name, aspectRatio) => {
  const ana = await server.player();
  const { body: stored } = await upload(ana, 'video', clip(name), 'video/mp4');
  const { body: post } = await ana.post('/posts', { uploadId: stored.key }).expect(201);
  expect(post).toMatchObject({ videoStatus: 'ready', videoAspectRatio: aspectRatio });
  const bytes = await download(post.videoUrl);
  expect(await read(bytes).getTracks()).toHaveLength(2);
  expect(await read(bytes).computeDuration()).toBeCloseTo(await read(clip(name)).computeDuration(), 0);
  for (const trace of ['40.4168', 'loci']) expect(bytes.includes(trace)).toBe(false);
  expect(bytes.indexOf('moov')).toBeLessThanOrEqual(bytes.indexOf('mdat'));
  expect(filesOf(server, stored.key)).toEqual([`${stored.key}.full`]);
  await server.visitor
    .get(post.videoUrl)
    .set('Range', 'bytes=10-19')
    .expect(206)
    .expect('Content-Length', '10');
  await server.visitor.get(post.videoUrl).set('Range', 'bytes=99999999-').expect(416);
  expect(post.posterUrl).toBeNull();
});

test('an unusable video is refused with its cause', async () => {
  const ana = await server.player();
  const send = async (bytes: Buffer) => (await upload(ana, 'video', bytes, 'video/mp4')).body;
  const good = await send(clip('90s.mp4'));
  expect(await send(clip('91s.mp4'))).toMatchObject({
    statusCode: 413,
    message: expect.stringContaining('90 s'),
  });
  expect((await send(await picture().toBuffer())).code).toBe('unreadable_video');
  expect((await send(clip('sound-only.mp4'))).code).toBe('no_picture');
  expect(await send(clip('alac.mov'))).toMatchObject({
    code: 'unsupported_sound',
    message: expect.stringContaining('AAC'),
  });
  expect((await send(clip('old-codec.mp4'))).code).toBe('unsupported_codec');
  expect((await send(clip('located.mp4').subarray(0, 3000))).code).toBe('damaged_video');
  expect((await send((await download(good.url)).subarray(0, -500))).code).toBe('damaged_video');
});

test('only a moderator can read an ID document', async () => {
  const ana = await server.player();
  const { body } = await upload(ana, 'id_document', await picture().toBuffer());
  await server.visitor.get(body.url).expect(401);
  await ana.get(body.url).expect(403);
  await (await server.moderator()).get(body.url).expect(200).expect('Cache-Control', 'no-store');
});

test('an abandoned upload fails by the clock, and can be retried after the edit window', async () => {
  const [ana, bea] = await times(2, () => server.player());
  const { body: first } = await begin(ana);
  await bea.post('/posts', { uploadId: first.id }).expect(400);
  const { body: post } = await ana.post('/posts', { uploadId: first.id }).expect(201);
  expect(post).toMatchObject({ videoStatus: 'uploading', videoUrl: null });
  await bea.get(`/posts/${post.id}`).expect(404);
  server.clock.advance(20 * MINUTE);
  expect((await ana.get(`/posts/${post.id}`)).body.videoStatus).toBe('failed');

  const { body: second } = await upload(ana, 'video', clip('located.mp4'), 'video/mp4');
  await ana.patch(`/posts/${post.id}`, { uploadId: second.key, text: 'Otro' }).expect(403);
  const { body: retried } = await ana.patch(`/posts/${post.id}`, { uploadId: second.key }).expect(200);
  expect(retried).toMatchObject({ videoStatus: 'ready', editedAt: null });
  await ana.patch(`/posts/${post.id}`, { uploadId: (await begin(ana)).body.id }).expect(403);
  expect((await bea.get(`/accounts/${ana.id}/highlights`)).body.items).toMatchObject([{ id: post.id }]);

  await ana.delete(`/posts/${post.id}`).expect(204);
  await server.visitor.get(second.url).expect(404);
  expect(filesOf(server, second.key)).toEqual([]);
});

test("a post's video stays until the one that replaces it is accepted", async () => {
  const ana = await server.player();
  const uploadId = (await upload(ana, 'video', clip('located.mp4'), 'video/mp4')).body.key;
  const { body: post } = await ana.post('/posts', { uploadId });
  const replaceWith = async (bytes: Buffer) => {
    const { body: next } = await ana.post('/media/uploads', {
      kind: 'video',
      contentType: 'video/mp4',
      size: bytes.length,
    });
    const { body: meanwhile } = await ana.patch(`/posts/${post.id}`, { uploadId: next.id }).expect(200);
    expect(meanwhile).toMatchObject({ videoStatus: 'ready', videoKey: uploadId, editedAt: null });
    await ana.put(next.uploadUrl).type('video/mp4').send(bytes).expect(204);
    return ana.post(`/media/${next.id}/complete`);
  };
  expect((await replaceWith(clip('91s.mp4'))).status).toBe(413);
  await server.visitor.get(post.videoUrl).expect(200);

  server.clock.advance(20 * MINUTE);
  const { key } = (await replaceWith(clip('hevc.mov'))).body;
  expect((await ana.get(`/posts/${post.id}`)).body).toMatchObject({
    videoKey: key,
    editedAt: expect.any(String),
  });
  expect(filesOf(server, uploadId)).toEqual([]);
});

test('a cut connection fails the video at once', async () => {
  const ana = await server.player();
  const { body: target } = await begin(ana);
  const { body: post } = await ana.post('/posts', { text: 'Gol', uploadId: target.id });
  const headers = { Authorization: `Bearer ${ana.token()}`, 'Content-Length': 1000 };
  const put = request(server.url + target.uploadUrl, { method: 'PUT', headers }).on('error', () => undefined);
  put.write('half');
  while (filesOf(server, target.id).length === 0) await ana.get('/health');
  put.destroy();
  while ((await ana.get(`/posts/${post.id}`)).body.videoStatus !== 'failed');
  expect(filesOf(server, target.id)).toEqual([]);
});

test('the sweep clears unused uploads and drafts after a day, and keeps what is in use', async () => {
  const ana = await server.player();
  const [used, unused] = await times(
    2,
    async () => (await upload(ana, 'video', clip('90s.mp4'), 'video/mp4')).body.key,
  );
  await ana.post('/posts', { uploadId: used }).expect(201);
  writeFileSync(join(server.app.get(MediaFiles).folder, `${used}.left.draft`), 'half');
  const sweepTwice = () => times(2, () => server.app.get(MediaSweep).run());
  await sweepTwice();
  expect([...filesOf(server, used), ...filesOf(server, unused)]).toHaveLength(3);
  server.clock.advance(25 * 60 * MINUTE);
  await sweepTwice();
  expect([...filesOf(server, used), ...filesOf(server, unused)]).toEqual([`${used}.full`]);
});
