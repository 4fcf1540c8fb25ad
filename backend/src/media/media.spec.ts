import { ALL_FORMATS, BufferSource, Input } from 'mediabunny';
import { once } from 'node:events';
import { readdirSync, writeFileSync } from 'node:fs';
import { request } from 'node:http';
import { join } from 'node:path';
import { clip } from '../../test/clips';
import { times, useServer, type Actor } from '../../test/harness';
import { picture, upload } from '../../test/uploads';
import { MediaFiles } from './media-files';
import { MediaSweep } from './media-sweep';

const server = useServer();
const MB = 1024 * 1024;
const MINUTE = 60_000;
const filesOf = (key: string) =>
  readdirSync(server.app.get(MediaFiles).folder).filter((name) => name.startsWith(key));
const begin = (actor: Actor, size = 1000, kind = 'video') =>
  actor.post('/media/uploads', { kind, contentType: kind === 'video' ? 'video/mp4' : 'image/jpeg', size });
const download = async (url: string) => Buffer.from(await (await fetch(server.url + url)).arrayBuffer());
const read = (bytes: Buffer) => new Input({ source: new BufferSource(bytes), formats: ALL_FORMATS });

test.each([
  ['located.mp4', 16 / 9],
  ['portrait.mov', 9 / 16],
  ['hevc.mov', 16 / 9],
  ['sound.webm', 16 / 9],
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
  expect(filesOf(stored.key)).toEqual([`${stored.key}.full`]);
  await server.visitor
    .get(post.videoUrl)
    .set('Range', 'bytes=10-19')
    .expect(206)
    .expect('Content-Length', '10');
  await server.visitor.get(post.videoUrl).set('Range', 'bytes=99999999-').expect(416);
  await server.visitor.get(`${post.videoUrl}/thumbnail`).expect(404);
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
  expect((await send(clip('old-codec.mp4'))).code).toBe('unsupported_codec');
  expect((await send(clip('located.mp4').subarray(0, 3000))).code).toBe('damaged_video');
  expect((await send((await download(good.url)).subarray(0, -500))).code).toBe('damaged_video');
});

test('sizes are checked at their edges, whatever was declared', async () => {
  const ana = await server.player();
  await begin(ana, 200 * MB).expect(201);
  await begin(ana, 200 * MB + 1).expect(413);
  await begin(ana, 20 * MB + 1, 'photo').expect(413);
  const { body: target } = await begin(ana, 1, 'photo');
  await ana
    .put(target.uploadUrl)
    .type('image/jpeg')
    .send(Buffer.alloc(20 * MB))
    .expect(204);
  const headers = { Authorization: `Bearer ${ana.token()}` };
  const chunked = request(server.url + target.uploadUrl, { method: 'PUT', headers });
  chunked.write(Buffer.alloc(20 * MB + 1));
  expect((await once(chunked, 'response'))[0].statusCode).toBe(413);
  chunked.on('error', () => undefined).destroy();
  expect((await upload(ana, 'photo', await picture(10_000, 6000).toBuffer())).status).toBe(200);
  expect((await upload(ana, 'photo', await picture(10_000, 6001).toBuffer())).status).toBe(413);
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
  expect(filesOf(second.key)).toEqual([]);
});

test('a cut connection fails the video at once', async () => {
  const ana = await server.player();
  const { body: target } = await begin(ana);
  const { body: post } = await ana.post('/posts', { text: 'Gol', uploadId: target.id });
  const headers = { Authorization: `Bearer ${ana.token()}`, 'Content-Length': 1000 };
  const put = request(server.url + target.uploadUrl, { method: 'PUT', headers }).on('error', () => undefined);
  put.write('half');
  while (filesOf(target.id).length === 0) await ana.get('/health');
  put.destroy();
  while ((await ana.get(`/posts/${post.id}`)).body.videoStatus !== 'failed');
  expect(filesOf(target.id)).toEqual([]);
});

test('parallel PUT and complete calls leave one good file', async () => {
  const ana = await server.player();
  const { body: target } = await begin(ana);
  const put = () => ana.put(target.uploadUrl).type('video/mp4').send(clip('located.mp4'));
  await put();
  const replies = await times(20, (index) => (index % 2 ? put() : ana.post(`/media/${target.id}/complete`)));
  replies.forEach(({ status }, index) => expect(index % 2 ? [204, 409] : [200]).toContain(status));
  expect(filesOf(target.id)).toEqual([`${target.id}.full`]);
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
  expect([...filesOf(used), ...filesOf(unused)]).toHaveLength(3);
  server.clock.advance(25 * 60 * MINUTE);
  await sweepTwice();
  expect([...filesOf(used), ...filesOf(unused)]).toEqual([`${used}.full`]);
});
