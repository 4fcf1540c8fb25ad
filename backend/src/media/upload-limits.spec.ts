import { once } from 'node:events';
import { request } from 'node:http';
import sql from 'sql-template-tag';
import { clip } from '../../test/clips';
import { times, useServer, type Actor } from '../../test/harness';
import { filesOf, uploadClip } from '../../test/uploads';
import { MediaCleaner } from './media-cleaner';
import { MediaFiles } from './media-files';

const server = useServer();
afterEach(() => jest.restoreAllMocks());

const MB = 1024 * 1024;
const begin = (actor: Actor, size = 1000, kind = 'video') =>
  actor.post('/media/uploads', { kind, contentType: kind === 'video' ? 'video/mp4' : 'image/jpeg', size });
const put = (actor: Actor, { uploadUrl }, bytes: Buffer) =>
  actor.put(uploadUrl).type('video/mp4').send(bytes);
/** A PUT of no stated length, which stays open. */
const openPut = (actor: Actor, { uploadUrl }) =>
  request(server.url + uploadUrl, {
    method: 'PUT',
    headers: { Authorization: `Bearer ${actor.token()}` },
  }).on('error', () => undefined);

test('a declared size is checked at the edge of its limit', async () => {
  const ana = await server.player();
  await begin(ana, 200 * MB).expect(201);
  await begin(ana, 200 * MB + 1).expect(413);
  await begin(ana, 20 * MB + 1, 'photo').expect(413);
});

test('a byte past the declared size is refused without waiting for the rest, and nothing stays', async () => {
  const ana = await server.player();
  const { body: target } = await begin(ana, 1024);
  const sending = openPut(ana, target);
  sending.write(Buffer.alloc(1025));
  expect((await once(sending, 'response'))[0].statusCode).toBe(413);
  sending.destroy();
  expect(filesOf(server, target.id)).toEqual([]);
  await put(ana, target, Buffer.alloc(10)).expect(404);
});

test('a sender that writes everything before it reads still gets the refusal', async () => {
  const ana = await server.player();
  const sending = openPut(ana, (await begin(ana, 1024)).body);
  const [[reply]] = await Promise.all([
    once(sending, 'response'),
    once(sending.end(Buffer.alloc(30 * MB)), 'finish'),
  ]);
  expect(reply.statusCode).toBe(413);
});

test('junk is erased as soon as it is refused', async () => {
  const ana = await server.player();
  const { body: target } = await begin(ana, MB);
  await put(ana, target, Buffer.alloc(MB)).expect(204);
  await ana.post(`/media/${target.id}/complete`).expect(400);
  expect(filesOf(server, target.id)).toEqual([]);
});

test('a fourth unfinished upload drops the oldest, even one that is still arriving', async () => {
  const ana = await server.player();
  const next = async () => {
    server.clock.advance(10);
    return (await begin(ana).expect(201)).body;
  };
  const [arriving, received, third] = [await next(), await next(), await next()];
  const { body: post } = await ana.post('/posts', { text: 'Gol', uploadId: arriving.id });
  const sending = openPut(ana, arriving);
  const hungUp = new Promise((resolve) => sending.on('close', resolve));
  sending.write('half');
  await put(ana, received, Buffer.alloc(1000)).expect(204);
  while (filesOf(server, arriving.id).length === 0) await ana.get('/health');

  await next();
  await hungUp;
  while (filesOf(server, arriving.id).length > 0) await ana.get('/health');
  expect((await ana.get(`/posts/${post.id}`)).body.videoStatus).toBe('failed');
  expect(filesOf(server, received.id)).toHaveLength(1);
  await next();
  expect(filesOf(server, received.id)).toEqual([]);
  await put(ana, third, Buffer.alloc(1000)).expect(204);
});

test('an account stores 5 GB, and deleting a post makes room', async () => {
  const ana = await server.player();
  const { key } = (await uploadClip(ana, clip('90s.mp4'))).body;
  const { body: post } = await ana.post('/posts', { uploadId: key });
  const { size } = await server.db.one<{ size: number }>(sql`SELECT size FROM uploads WHERE id = ${key}`);
  expect(size).toBe(await server.app.get(MediaFiles).sizeOf(key, 'full'));
  const others = await times(3, async () => (await uploadClip(ana, clip('90s.mp4'))).body.key);
  for (const id of [key, ...others])
    await server.db.run(sql`UPDATE uploads SET size = ${1250 * MB} WHERE id = ${id}`);

  const replies = await times(2, () => begin(ana, 120 * MB));
  expect(replies.map(({ status }) => status).sort()).toEqual([201, 413]);
  expect((await begin(ana, 1)).body).toMatchObject({
    code: 'storage_limit',
    message: expect.stringContaining('5 GB'),
  });
  await ana.delete(`/posts/${post.id}`).expect(204);
  await begin(ana, 200 * MB).expect(201);
});

test('of many PUTs and completes at once, one of each does the work', async () => {
  const ana = await server.player();
  const bytes = clip('located.mp4');
  const { body: target } = await begin(ana, bytes.length);
  const write = jest.spyOn(MediaFiles.prototype, 'write');
  const clean = jest.spyOn(MediaCleaner.prototype, 'clean');
  const puts = await times(50, () => put(ana, target, bytes));
  expect(puts.map(({ status }) => status).sort()).toEqual([204, ...Array(49).fill(409)]);
  await times(50, () => ana.post(`/media/${target.id}/complete`).expect(200));
  await put(ana, target, bytes).expect(409);
  expect([write.mock.calls.map(([, variant]) => variant), clean.mock.calls.length]).toEqual([
    ['received', 'full'],
    1,
  ]);
  expect(filesOf(server, target.id)).toEqual([`${target.id}.full`]);
});
