import sql, { join, raw, type Sql, type Value } from 'sql-template-tag';
import { v7 as newId } from 'uuid';
import { setScene } from '../routes/scene';
import type { TestServer } from '../test-server';

export const PROFILES = 12_000;

type Row = Record<string, Value>;

/** The scene of the route tests, in which the club is famous and the player has been busy for years. */
export async function setBigScene(server: TestServer) {
  const { db } = server;
  const scene = await setScene(server);
  const { player, club, stranger, offer, post, publicPost, application } = scene;
  const people = (
    await db.all<{ userId: string }>(sql`
      SELECT "userId" FROM profiles WHERE "accountType" <> 'club' AND username NOT LIKE 'player\\_%' ESCAPE '\\' AND hidden = FALSE`)
  ).map(({ userId }) => userId);

  /** Stores copies of a row that the API made. */
  async function copy(table: string, like: Sql, count: number, vary: (person: string, index: number) => Row) {
    const row = await db.one<Row>(sql`SELECT * FROM ${raw(table)} WHERE ${like}`);
    if (!row) throw new Error(`The scene has no such row in ${table}`);
    const columns = raw(
      Object.keys(row)
        .map((name) => `"${name}"`)
        .join(),
    );
    const ids: string[] = [];
    await db.transaction(async () => {
      for (let index = 0; index < count; index++) {
        const next = {
          ...row,
          ...('id' in row && { id: newId() }),
          ...vary(people[index % people.length], index),
        };
        await db.run(sql`INSERT INTO ${raw(table)} (${columns}) VALUES (${join(Object.values(next))})`);
        ids.push(next.id as string);
      }
    });
    return ids;
  }
  const long = (length: number) => 'á'.repeat(length);

  await club.put(`/me/watchlist/${player.id}`, { note: long(2000) });
  await copy('watches', sql`"clubId" = ${club.id}`, 999, (userId) => ({ userId }));
  await copy('follows', sql`"followeeId" = ${club.id}`, 10_000, (followerId) => ({ followerId }));
  await copy('follows', sql`"followerId" = ${player.id}`, 5000, (followeeId) => ({ followeeId }));
  const chats = await copy('conversations', sql`id = ${application.conversationId}`, 2000, (person) => {
    const [firstId, secondId] = [person, club.id].sort();
    return { firstId, secondId, lastSequence: 0, firstUnread: 0, secondUnread: 0 };
  });
  const applicationIds = await copy(
    'applications',
    sql`"offerId" = ${offer.id}`,
    2000,
    (applicantId, index) => ({
      applicantId,
      conversationId: chats[index],
      note: long(1000),
    }),
  );
  await copy(
    'history_entries',
    sql`"clubId" = ${club.id} AND confirmation = 'confirmed'`,
    2000,
    (userId) => ({ userId, position: 999 }),
  );
  await copy('history_entries', sql`id = ${scene.entry.id}`, 490, (_, index) => ({
    name: `Club ${index}`,
    position: 10 + index,
    note: long(500),
  }));

  const posts = await copy('posts', sql`id = ${post.id}`, 2000, () => ({}));
  await copy('comments', sql`"postId" = ${post.id}`, 10_000, (authorId) => ({ authorId }));
  await copy('comments', sql`"postId" = ${publicPost.id}`, 10_000, (_, index) => ({
    postId: posts[index % 2000],
  }));
  await copy('likes', sql`"userId" = ${player.id}`, 10_000, (userId) => ({ userId, postId: post.id }));
  await copy('likes', sql`"userId" = ${player.id}`, 2000, (_, index) => ({ postId: posts[index] }));
  await copy('messages', sql`"senderId" = ${player.id}`, 30_000, (_, index) => ({
    sequence: index + 2,
    clientId: `c${index}`,
  }));
  await db.run(sql`
    UPDATE conversations SET "lastSequence" = 30001, ${raw(club.id < player.id ? '"firstUnread"' : '"secondUnread"')} = 30001
    WHERE id = ${application.conversationId}`);
  const notice = sql`"userId" = ${stranger.id} AND type = 'comment'`;
  await copy('notifications', notice, 10_000, (actorId) => ({
    userId: player.id,
    actorId,
    targetId: post.id,
  }));
  await copy('notifications', notice, 30_000, (actorId) => ({ userId: club.id, actorId, targetId: newId() }));
  await copy('profile_views', sql`"viewedId" = ${player.id}`, 10_000, (viewerId) => ({ viewerId }));
  await copy('uploads', sql`id = ${scene.photo.key}`, 2000, () => ({}));
  await copy('reports', sql`id = ${scene.report.id}`, 2000, (reporterId) => ({ reporterId }));
  return { ...scene, applicationIds, people };
}
