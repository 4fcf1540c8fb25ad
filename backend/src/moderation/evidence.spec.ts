import { millisecondsInDay } from 'date-fns/constants';
import { clip } from '../../test/clips';
import { everyPage, PASSWORD, times, useServer, type Actor } from '../../test/harness';
import { filesOf, picture, upload, uploadClip } from '../../test/uploads';
import { AccountEraser } from '../account/account-eraser';

const server = useServer();
let moderator: Actor;
beforeAll(async () => void (moderator = await server.moderator()));

const report = async (actor: Actor, targetType: string, targetId: string, more = {}) =>
  (await actor.post('/reports', { targetType, targetId, reason: 'Acoso', ...more }).expect(201)).body.id;
const queued = async (id: string, status = 'open') =>
  (await everyPage(moderator, '/staff/reports', { status })).find((each) => each.id === id);
const dismiss = (id: string) => moderator.patch(`/staff/reports/${id}`, { outcome: 'dismissed' }).expect(200);

async function postVideo(author: Actor) {
  const uploadId = (await uploadClip(author, clip('located.mp4'))).body.key;
  return (await author.post('/posts', { text: 'Un insulto', uploadId }).expect(201)).body;
}

async function runJobAfter(days: number) {
  server.clock.advance(days * millisecondsInDay);
  await server.app.get(AccountEraser).eraseDue();
}

test('a reported post keeps its text and video through edits, for moderators only, until the last decision', async () => {
  const [author, ana] = await times(2, () => server.player());
  const post = await postVideo(author);
  const original = (await server.visitor.get(post.videoUrl).buffer().expect(200)).body;
  const [first, second] = [await report(ana, 'post', post.id), await report(ana, 'post', post.id)];
  expect(await queued(first)).toMatchObject({ contentEdited: false, textNow: null });
  const uploadId = (await uploadClip(author, clip('hevc.mov'))).body.key;
  await author.patch(`/posts/${post.id}`, { text: 'Un saludo', uploadId }).expect(200);

  const { videoUrl, ...rest } = await queued(first);
  expect(rest).toMatchObject({ text: 'Un insulto', contentEdited: true, textNow: 'Un saludo' });
  const copy = await moderator.get(videoUrl).buffer().expect(200).expect('Cache-Control', 'no-store');
  expect(copy.body).toEqual(original);
  for (const other of [server.visitor, ana, author])
    for (const url of [videoUrl, post.videoUrl]) await other.get(url).expect(404);

  expect((await dismiss(first)).body).toMatchObject({ text: null, videoUrl: null, profile: null });
  await moderator.get(videoUrl).expect(200);
  await dismiss(second);
  await moderator.get(videoUrl).expect(404);
  expect(filesOf(server, post.videoKey)).toEqual([]);
});

test('dismissing a report leaves the video of a post that still stands', async () => {
  const [author, ana] = await times(2, () => server.player());
  const post = await postVideo(author);
  await dismiss(await report(ana, 'post', post.id));
  await server.visitor.get(post.videoUrl).expect(200);
});

test('a reported account keeps the name, bio and photo that it had', async () => {
  const [ana, impostor] = [
    await server.player(),
    await server.player({ displayName: 'Falsa', bio: 'Soy Ana' }),
  ];
  const { url } = (await upload(impostor, 'photo', await picture().toBuffer())).body;
  await impostor.patch('/me', { photoUrl: url }).expect(200);
  const id = await report(ana, 'user', impostor.id);
  await impostor.patch('/me', { displayName: 'Otra', bio: null, photoUrl: null }).expect(200);
  expect(await queued(id)).toMatchObject({
    account: { displayName: 'Otra' },
    profile: { displayName: 'Falsa' },
    text: 'Soy Ana',
    photoUrl: url,
  });
  await moderator.get(url).expect(200);
  await server.visitor.get(url).expect(404);
});

test("the copy outlives a minor's erasure, and goes 30 days after the deletion", async () => {
  const club = await server.club({ verified: true });
  const minor = await server.player({ birthDate: `${new Date().getFullYear() - 16}-01-01` });
  const post = await postVideo(minor);
  const [id, decidedLate] = [await report(club, 'post', post.id), await report(club, 'user', minor.id)];
  await minor.delete('/me', { password: PASSWORD }).expect(204);
  expect(await queued(id)).toMatchObject({ account: { id: minor.id }, accountDeleted: true });

  await runJobAfter(29);
  const { videoUrl, ...rest } = await queued(id);
  expect(rest).toMatchObject({
    account: null,
    accountDeleted: true,
    profile: { username: minor.username },
    text: 'Un insulto',
    contentGone: true,
  });
  await moderator.get(videoUrl).expect(200);
  await moderator.patch(`/staff/reports/${decidedLate}`, { outcome: 'suspended' }).expect(200);

  server.clock.advance(millisecondsInDay);
  expect([await queued(id), await queued(decidedLate, 'closed')]).toEqual([undefined, undefined]);
  await runJobAfter(0);
  expect(filesOf(server, post.videoKey)).toEqual([]);
});

test('a report from a chat carries its last 20 messages, and one from elsewhere carries none', async () => {
  const [ana, bully, cris] = await times(3, () => server.player());
  const conversationId = (await bully.post('/conversations', { userId: ana.id })).body.id;
  const sent = Array.from({ length: 22 }, (_, index) => ({
    byReporter: index === 21,
    body: `Nota ${index}`,
  }));
  for (const { byReporter, body } of sent)
    await (byReporter ? ana : bully).post(`/conversations/${conversationId}/messages`, { body }).expect(201);
  await bully.put(`/blocks/${ana.id}`).expect(204);

  const id = await report(ana, 'user', bully.id, { conversationId });
  expect((await queued(id)).messages).toMatchObject(sent.slice(2));
  expect((await queued(await report(ana, 'user', bully.id))).messages).toBeNull();
  await cris
    .post('/reports', { targetType: 'user', targetId: bully.id, reason: 'Nada', conversationId })
    .expect(404);

  await ana.delete('/me', { password: PASSWORD }).expect(204);
  await runJobAfter(30);
  expect(await queued(id)).toMatchObject({ reason: null, messages: sent.slice(2, 21) });
  expect((await dismiss(id)).body.messages).toBeNull();
});
