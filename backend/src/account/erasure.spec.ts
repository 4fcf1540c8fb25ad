import { millisecondsInDay } from 'date-fns/constants';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import sql, { raw } from 'sql-template-tag';
import { clip } from '../../test/clips';
import { PASSWORD, times, useServer, type Actor } from '../../test/harness';
import { applyTo, publishOffer } from '../../test/offers';
import { picture, upload } from '../../test/uploads';
import { mediaFolder } from '../media/media-files';
import { startServer } from '../server';
import { AccountEraser } from './account-eraser';

/** In everything that the deleted accounts write, and in nothing else. */
const MARK = 'zorzal';

const dataDir = mkdtempSync(join(tmpdir(), 'cantera-erasure-'));
const server = useServer({ DATA_DIR: dataDir });
afterAll(() => rmSync(dataDir, { recursive: true, force: true }));

const ok = async (request: PromiseLike<{ ok: boolean; text: string; body }>) => {
  const reply = await request;
  if (!reply.ok) throw new Error(reply.text);
  return reply.body;
};
const leave = (actor: Actor) => actor.delete('/me', { password: PASSWORD }).expect(204);
const exists = async ({ id }: Actor) =>
  Boolean(await server.db.one(sql`SELECT 1 FROM users WHERE id = ${id}`));
const image = async (actor: Actor, kind: string) => ok(upload(actor, kind, await picture().toBuffer()));

async function runJobAfter(days: number) {
  server.clock.advance(days * millisecondsInDay);
  await server.app.get(AccountEraser).eraseDue();
}

async function tablesHolding(text: string) {
  const holding = [];
  for (const { tableName } of server.db.source.entityMetadatas) {
    const rows = await server.db.all(sql`SELECT * FROM ${raw(tableName)}`);
    if (JSON.stringify(rows).toLowerCase().includes(text)) holding.push(tableName);
  }
  return holding.sort();
}

async function chat(from: Actor, to: Actor, body: string) {
  const path = `/conversations/${(await ok(from.post('/conversations', { userId: to.id }))).id}/messages`;
  await ok(from.post(path, { body }));
  return path;
}

async function confirmedSpell(player: Actor, club: Actor, name: string) {
  const entry = await ok(
    player.post('/me/history', { kind: 'club', name, season: '2021/22', federated: true, clubId: club.id }),
  );
  await ok(player.post(`/me/history/${entry.id}/confirmation`));
  await ok(club.patch(`/confirmations/${entry.id}`, { confirmation: 'confirmed' }));
}

/** What any account can do. `friend` stays, and `moderator` decides. */
async function useSharedFeatures(leaver: Actor, friend: Actor, moderator: Actor) {
  await ok(leaver.patch('/me', { bio: MARK, photoUrl: (await image(leaver, 'photo')).url }));
  for (const status of ['rejected', 'approved']) {
    const { key } = await image(leaver, 'id_document');
    const { id } = await ok(leaver.post('/me/verification', { docKey: key, licenceNumber: MARK }));
    await ok(moderator.patch(`/staff/verifications/${id}`, { status, reason: `No se lee ${MARK}` }));
  }
  await ok(leaver.patch('/me', { displayName: `Otro ${MARK}` }));
  await image(leaver, 'id_document');

  const trophy = await ok(
    leaver.post('/me/history', { kind: 'trophy', name: `Copa ${MARK}`, season: '2020', federated: true }),
  );
  await ok(
    leaver.patch(`/me/history/${trophy.id}`, { name: `Liga ${MARK}`, note: MARK, version: trophy.version }),
  );
  await ok(leaver.delete(`/me/history/${trophy.id}`));

  const video = await ok(upload(leaver, 'video', clip('located.mp4'), 'video/mp4'));
  const post = await ok(leaver.post('/posts', { text: `${MARK} @${friend.username}`, uploadId: video.key }));
  const friendsPost = await ok(friend.post('/posts', { text: 'Mi partido' }));
  const comment = await ok(leaver.post(`/posts/${friendsPost.id}/comments`, { text: MARK }));
  await ok(leaver.put(`/posts/${friendsPost.id}/like`));
  await ok(leaver.put(`/follows/${friend.id}`));
  await ok(leaver.get(`/profiles/${friend.username}`));

  await ok(leaver.post('/reports', { targetType: 'post', targetId: friendsPost.id, reason: MARK }));
  for (const [targetType, { id }] of Object.entries({ user: leaver, post, comment }))
    await ok(friend.post('/reports', { targetType, targetId: id, reason: 'Molesta' }));
  await chat(leaver, friend, MARK);
  return chat(friend, leaver, 'Hola, soy Bea');
}

test("30 days on, none of a deleted account's text or files is left, and other people's records are intact", async () => {
  const moderator = await server.moderator();
  const [bea, herClub] = [await server.player(), await server.club({ verified: true })];
  const player = await server.player({ username: `${MARK}_gk`, displayName: `Ana ${MARK}` });
  // A confirmation is the member's record, and keeps the name of the club that gave it.
  const club = await server.club({ username: `${MARK}_cf`, displayName: 'CD Inventado' });
  const photo = await image(bea, 'photo');
  await ok(bea.patch('/me', { photoUrl: photo.url }));
  const threads = [
    await useSharedFeatures(player, bea, moderator),
    await useSharedFeatures(club, bea, moderator),
  ];
  await confirmedSpell(player, herClub, `Club ${MARK}`);
  await confirmedSpell(bea, club, 'Mi club');
  await ok(player.put('/me/stats', { season: '2021/22', values: [{ metricCode: 'goals', value: 3 }] }));
  await ok(player.post('/billing/receipts', { planId: 'pro', receipt: MARK }));
  const herOffer = await publishOffer(herClub);
  await applyTo(player, herOffer, MARK);
  await applyTo(bea, await publishOffer(club, { title: MARK, description: MARK, requirements: MARK }));
  const otherThread = await chat(herClub, bea, 'Te esperamos');
  expect(await tablesHolding(MARK)).toEqual(
    expect.arrayContaining([
      'applications',
      'comments',
      'history_alerts',
      'messages',
      'offers',
      'posts',
      'reports',
      'verifications',
    ]),
  );

  await leave(player);
  await leave(club);
  expect((await ok(herClub.get(`/offers/${herOffer}/applications`, { status: 'submitted' }))).items).toEqual(
    [],
  );
  await runJobAfter(30);

  expect(await tablesHolding(MARK)).toEqual([]);
  expect(readdirSync(mediaFolder(dataDir)).filter((name) => !name.startsWith(photo.key))).toEqual([]);
  for (const file of readdirSync(dataDir, { withFileTypes: true }).filter((entry) => entry.isFile()))
    expect([file.name, readFileSync(join(dataDir, file.name)).includes(MARK)]).toEqual([file.name, false]);

  await server.visitor.get(photo.url).expect(200);
  expect((await ok(bea.get('/me/history'))).items).toMatchObject([
    { name: 'CD Inventado', confirmation: 'confirmed' },
  ]);
  for (const thread of threads)
    expect((await ok(bea.get(thread))).items).toMatchObject([{ body: 'Hola, soy Bea' }]);
  expect((await ok(bea.get(otherThread))).items).toMatchObject([{ body: 'Te esperamos' }]);
  const titles = (await ok(bea.get('/conversations'))).items.map(({ title }) => title);
  expect(titles).toEqual([herClub.username, 'Deleted user', 'Deleted user']);
  const anonymous = { reporter: null, reason: null, text: 'Mi partido' };
  expect((await ok(moderator.get('/staff/reports'))).items).toMatchObject([anonymous, anonymous]);
});

test('a minor is erased within a day, and an adult is not yet', async () => {
  const minor = await server.player({ birthDate: `${new Date().getFullYear() - 16}-01-01` });
  const adult = await server.player();
  await times(2, (index) => leave([minor, adult][index]));
  await runJobAfter(1);
  expect([await exists(minor), await exists(adult)]).toEqual([false, true]);
});

test('a server that starts after downtime catches up', async () => {
  const ana = await server.player();
  await leave(ana);
  server.clock.advance(45 * millisecondsInDay);
  const eraseDue = jest.spyOn(AccountEraser.prototype, 'eraseDue');
  const restarted = await startServer(server.config, server.clock);
  await eraseDue.mock.results[0].value;
  eraseDue.mockRestore();
  await restarted.close();
  expect(await exists(ana)).toBe(false);
});
