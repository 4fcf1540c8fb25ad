import { readdirSync } from 'node:fs';
import { times, useServer, type Actor } from '../../test/harness';
import { picture, upload } from '../../test/uploads';
import { mediaFolder } from '../media/media-files';

const server = useServer();
let moderator: Actor;
beforeAll(async () => void (moderator = await server.moderator()));

async function ask(actor: Actor, kind = 'id_document') {
  const { key } = (await upload(actor, kind, await picture().toBuffer())).body;
  return actor.post('/me/verification', { docKey: key, licenceNumber: 'LIC-0001' });
}
const queued = async ({ id }: Actor) =>
  (await moderator.get('/staff/verifications').expect(200)).body.items.find(({ userId }) => userId === id);
const decide = (id: string, status: string, reason?: string) =>
  moderator.patch(`/staff/verifications/${id}`, { status, reason });
const me = async (actor: Actor) => (await actor.get('/me')).body;

test('a rejection needs a reason, the owner reads it, and a second request earns the badge', async () => {
  const ana = await server.player();
  const first = (await ask(ana)).body;
  expect(first.status).toBe('pending');
  expect((await decide(first.id, 'rejected', ' ').expect(400)).body.fields).toHaveProperty('reason');
  await decide(first.id, 'rejected', 'Foto borrosa').expect(200);
  expect((await ana.get('/me/verification')).body).toMatchObject({
    verified: false,
    latest: { status: 'rejected', reason: 'Foto borrosa' },
  });
  await decide(first.id, 'approved').expect(409);

  const { body } = await decide((await ask(ana)).body.id, 'approved').expect(200);
  expect(body).toMatchObject({
    status: 'approved',
    decidedBy: moderator.username,
    account: { verified: true },
  });
  expect((await me(ana)).verified).toBe(true);
  expect(await queued(ana)).toBeUndefined();
  expect((await ask(ana)).body.code).toBe('already_verified');
});

test('only a moderator reads the document, and deciding erases it', async () => {
  const ana = await server.player();
  await ask(ana);
  const { id, docUrl, docKey, licenceNumber } = await queued(ana);
  expect(licenceNumber).toBe('LIC-0001');
  await moderator.get(docUrl).expect(200);
  await ana.get(docUrl).expect(403);
  await server.visitor.get(docUrl).expect(401);
  await decide(id, 'approved').expect(200);
  await moderator.get(docUrl).expect(404);
  expect(readdirSync(mediaFolder(server.config.dataDir)).join()).not.toContain(docKey);
});

test("one request waits at a time, and its document must be the owner's own ID upload", async () => {
  const [ana, bea] = await times(2, () => server.player());
  expect((await ask(ana, 'photo')).status).toBe(400);
  const { key } = (await upload(bea, 'id_document', await picture().toBuffer())).body;
  await ana.post('/me/verification', { docKey: key, licenceNumber: '1' }).expect(400);
  expect((await times(3, () => ask(ana))).map(({ status }) => status).sort()).toEqual([201, 409, 409]);
});

test('a name taken while the request waited does not get the badge unseen', async () => {
  const ana = await server.player({ displayName: 'Ana Inventada' });
  const { id } = (await ask(ana)).body;
  await ana.patch('/me', { displayName: 'Estrella Famosa' }).expect(200);
  await decide(id, 'approved').expect(200);
  expect(await me(ana)).toMatchObject({
    verified: true,
    displayName: 'Ana Inventada',
    pendingIdentity: { displayName: 'Estrella Famosa' },
  });
});

test("a verified account's new name and birth date wait, while its other changes show at once", async () => {
  const ana = await server.player({ displayName: 'Ana Inventada', verified: true });
  const { body } = await ana.patch('/me', { displayName: 'Ana Nueva', bio: 'Portera' }).expect(200);
  expect(body).toMatchObject({
    displayName: 'Ana Inventada',
    bio: 'Portera',
    pendingIdentity: { displayName: 'Ana Nueva' },
  });
  const seen = await queued(ana);
  await ana.patch('/me', { birthDate: '2001-02-03' }).expect(200);
  await decide(seen.id, 'approved').expect(404);

  const latest = await queued(ana);
  expect(latest).toMatchObject({
    kind: 'change',
    displayName: 'Ana Nueva',
    current: { displayName: 'Ana Inventada' },
  });
  await ana.patch('/me', { bio: 'Portera zurda' }).expect(200);
  await decide(latest.id, 'approved').expect(200);
  const after = await me(ana);
  expect(after).toMatchObject({ displayName: 'Ana Nueva', birthDate: '2001-02-03', verified: true });
  expect(after.pendingIdentity).toBeUndefined();
});

test('a change that is rejected or withdrawn leaves the name and the badge', async () => {
  const club = await server.club({ displayName: 'CD Inventado', verified: true });
  await club.patch('/me', { displayName: 'Club Famoso' });
  await decide((await queued(club)).id, 'rejected', 'No es vuestro nombre').expect(200);
  await club.patch('/me', { displayName: 'Otro Nombre' });
  await club.patch('/me', { displayName: 'CD Inventado' });
  expect(await queued(club)).toBeUndefined();
  expect(await me(club)).toMatchObject({ displayName: 'CD Inventado', verified: true });
});

test("a club's approved name reaches search and the spells that it confirmed", async () => {
  const [ana, club] = [await server.player(), await server.club({ displayName: 'CD Viejo', verified: true })];
  const spell = { kind: 'club', name: 'Mi club', season: '2021/22', clubId: club.id };
  const { id } = (await ana.post('/me/history', spell)).body;
  await ana.post(`/me/history/${id}/confirmation`);
  await club.patch(`/confirmations/${id}`, { confirmation: 'confirmed' }).expect(200);
  await club.patch('/me', { displayName: 'CD Renombrado' });
  const found = async () => (await ana.get('/search', { q: 'renombrado', verified: true })).body.items;
  expect(await found()).toEqual([]);

  await decide((await queued(club)).id, 'approved').expect(200);
  expect(await found()).toMatchObject([{ id: club.id }]);
  expect((await ana.get('/me/history')).body.items).toMatchObject([{ name: 'CD Renombrado' }]);
});
