import { everyPage, times, useServer, type Actor } from '../../test/harness';
import { insertMany } from '../common/database/insert-many';
import { newId } from '../common/ids';
import { Post } from './entities/post.entity';

const server = useServer();
const MINUTE = 60_000;
const publish = async (actor: Actor, text: string) => (await actor.post('/posts', { text }).expect(201)).body;
const noticesOf = async (actor: Actor) => (await everyPage(actor, '/notifications')).map(({ type }) => type);

test.each(['Busco <18 años y >1,80 m', '<script>alert(1)</script>'])(
  '%s comes back as typed',
  async (text) => {
    const ana = await server.player();
    const { id } = await publish(ana, text);
    await ana.post(`/posts/${id}/comments`, { text }).expect(201);
    expect(await everyPage(ana, '/feed')).toMatchObject([{ text, videoStatus: 'none', commentCount: 1 }]);
    expect(await everyPage(ana, `/posts/${id}/comments`)).toMatchObject([{ text }]);
  },
);

test('texts are limited, and a post cannot be empty', async () => {
  const ana = await server.player();
  const { id } = await publish(ana, 'a'.repeat(2000));
  for (const text of ['a'.repeat(2001), ' ', null]) await ana.post('/posts', { text }).expect(400);
  await ana.patch(`/posts/${id}`, { text: '' }).expect(400);
  await ana.post(`/posts/${id}/comments`, { text: 'a'.repeat(1000) }).expect(201);
  await ana.post(`/posts/${id}/comments`, { text: 'a'.repeat(1001) }).expect(400);
  await ana.get('/feed', { cursor: 'x' }).expect(400);
});

test('only its author edits a post, and only for 15 minutes', async () => {
  const [ana, bea] = await times(2, () => server.player());
  const path = `/posts/${(await publish(ana, 'Uno')).id}`;
  await bea.patch(path, { text: 'Mío' }).expect(403);
  await bea.delete(path).expect(403);
  server.clock.advance(10 * MINUTE);
  expect((await ana.patch(path, { text: 'Dos' })).body).toMatchObject({
    text: 'Dos',
    editedAt: expect.any(String),
  });
  server.clock.advance(5 * MINUTE + 1);
  expect((await ana.patch(path, { text: 'Tres' }).expect(403)).body.message).toBe('edit window closed');
  expect((await ana.get(path)).body).toMatchObject({ text: 'Dos', editableForMs: 0 });
});

test.each([3, 30])(
  'the feed pages through own and followed posts of %i accounts, newest first',
  async (count) => {
    const [stranger, ana, ...followed] = await times(count + 2, () => server.player());
    for (const { id } of followed) await ana.put(`/follows/${id}`).expect(204);
    const authors = [stranger, ana, ...followed];
    // One author posts a burst longer than a page.
    const posts = Array.from({ length: 150 }, (_, index) => ({
      id: newId(),
      authorId: authors[index > 60 && index < 110 ? 2 : (index * 7) % authors.length].id,
      text: 'Hola',
      mentions: [],
      videoKey: null,
      createdAt: index,
      editedAt: null,
    }));
    await insertMany(server.db, Post, posts);
    const expected = posts.filter(({ authorId }) => authorId !== stranger.id).reverse();
    expect((await everyPage(ana, '/feed')).map(({ id }) => id)).toEqual(expected.map(({ id }) => id));
  },
);

test('a mention notifies once, and never crosses a block', async () => {
  const [ana, bea, eva, foe] = await times(4, () => server.player());
  await foe.put(`/blocks/${ana.id}`).expect(204);
  const post = await publish(ana, `@${bea.username.toUpperCase()}. @nadie_aqui @${foe.username}`);
  expect(post).toMatchObject({ mentions: [bea.id], mentionedUsernames: [bea.username] });
  for (const text of [`@${eva.username}`, `@${bea.username} @${eva.username}`])
    await ana.patch(`/posts/${post.id}`, { text }).expect(200);
  expect(await Promise.all([bea, eva, foe].map(noticesOf))).toEqual([['mention'], ['mention'], []]);
  await eva.put(`/blocks/${bea.id}`);
  expect((await eva.get(`/posts/${post.id}`)).body.mentions).toEqual([eva.id]);
  await ana.delete(`/posts/${post.id}`).expect(204);
  expect(await noticesOf(bea)).toEqual([]);
});

test('a comment notifies, is left out across a block, and is deleted by its author', async () => {
  const [ana, bea, eva] = await times(3, () => server.player());
  const path = `/posts/${(await publish(ana, 'Gol')).id}`;
  const { body: comment } = await bea
    .post(`${path}/comments`, { text: `Mira, @${eva.username}` })
    .expect(201);
  await bea.put(`${path}/like`).expect(204);
  expect([await noticesOf(ana), await noticesOf(eva)]).toEqual([['comment'], ['mention']]);
  await eva.put(`/blocks/${bea.id}`);
  expect((await eva.get(path)).body).toMatchObject({ likeCount: 0, commentCount: 0 });
  expect((await ana.get(path)).body).toMatchObject({ likeCount: 1, commentCount: 1, liked: false });
  await bea.delete(`/comments/${comment.id}`).expect(204);
  expect(await noticesOf(ana)).toEqual([]);
});

test('20 parallel likes and unlikes leave the right count, even while the post is deleted', async () => {
  const [ana, ...fans] = await times(11, () => server.player());
  const path = `/posts/${(await publish(ana, 'Gol')).id}`;
  await times(20, (index) => fans[index % 10].put(`${path}/like`).expect(204));
  expect((await fans[0].get(path)).body).toMatchObject({ likeCount: 10, liked: true });
  await times(20, (index) => fans[index % 4].delete(`${path}/like`).expect(204));
  expect((await ana.get(path)).body.likeCount).toBe(6);
  const replies = await times(20, (index) =>
    index === 5 ? ana.delete(path) : fans[index % 10].put(`${path}/like`),
  );
  for (const { status } of replies) expect([204, 404]).toContain(status);
});
