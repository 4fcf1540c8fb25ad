import sql from 'sql-template-tag';
import { insertMany } from '../common/database/insert-many';
import { newId } from '../common/ids';
import { Comment } from './entities/comment.entity';
import { times, useServer, type Actor } from '../../test/harness';

const server = useServer();

async function insulted() {
  const [ana, bully, cris] = await times(3, () => server.player());
  const post = `/posts/${(await ana.post('/posts', { text: 'Mi partido' })).body.id}`;
  const { id } = (await bully.post(`${post}/comments`, { text: 'Un insulto' }).expect(201)).body;
  const seenBy = async (reader: Actor) => [
    (await reader.get(post)).body.commentCount,
    (await reader.get(`${post}/comments`)).body.items.map(({ text }) => text),
  ];
  return { ana, bully, cris, id, seenBy };
}

test("a post's author deletes anyone's comment on it, and no one else can", async () => {
  const { ana, cris, id, seenBy } = await insulted();
  await cris.delete(`/comments/${id}`).expect(403);
  await ana.delete(`/comments/${id}`).expect(204);
  expect(await seenBy(cris)).toEqual([0, []]);
  expect((await ana.get('/notifications')).body.items).toEqual([]);
});

test("a block hides the account's comments on the blocker's posts from everyone, while it lasts", async () => {
  const { ana, bully, cris, seenBy } = await insulted();
  await ana.put(`/blocks/${bully.id}`).expect(204);
  expect([await seenBy(ana), await seenBy(cris)]).toEqual([
    [0, []],
    [0, []],
  ]);
  await ana.delete(`/blocks/${bully.id}`).expect(204);
  expect(await seenBy(cris)).toEqual([1, ['Un insulto']]);
});

test("blocking the post's author does not put a comment out of their reach", async () => {
  const { ana, bully, cris, id, seenBy } = await insulted();
  await bully.put(`/blocks/${ana.id}`).expect(204);
  expect(await seenBy(cris)).toEqual([0, []]);
  await ana.post('/reports', { targetType: 'comment', targetId: id, reason: 'Insulta' }).expect(201);
  await ana.delete(`/comments/${id}`).expect(204);
});

test('after a block the comment can still be reported and deleted', async () => {
  const { ana, bully, cris, id } = await insulted();
  await ana.put(`/blocks/${bully.id}`).expect(204);
  const report = { targetType: 'comment', targetId: id, reason: 'Insulta' };
  await cris.post('/reports', report).expect(404);
  await ana.post('/reports', report).expect(201);
  await ana.delete(`/comments/${id}`).expect(204);
});

test('a post with more comments than one step erases goes whole, and only for its author', async () => {
  const { ana, bully, cris, id, seenBy } = await insulted();
  const comment = await server.db.orm.findOneByOrFail(Comment, { id });
  await insertMany(
    server.db,
    Comment,
    Array.from({ length: 1200 }, () => ({ ...comment, id: newId() })),
  );
  await bully.delete(`/posts/${comment.postId}`).expect(403);
  expect((await seenBy(cris))[0]).toBe(1201);
  await ana.delete(`/posts/${comment.postId}`).expect(204);
  expect(await server.db.all(sql`SELECT 1 FROM comments WHERE "postId" = ${comment.postId}`)).toEqual([]);
  expect((await ana.get('/notifications')).body.items).toEqual([]);
});
