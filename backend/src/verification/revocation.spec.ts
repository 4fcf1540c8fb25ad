import { everyPage, useServer, type Actor } from '../../test/harness';
import { ConfirmedEntries } from '../history/confirmed-entries';
import { HistoryStore } from '../history/history-store';

const server = useServer();
let moderator: Actor;
beforeAll(async () => void (moderator = await server.moderator()));

const revoke = ({ id }: Actor, reason = 'Suplantación') =>
  moderator.post(`/staff/badges/${id}/revoke`, { reason });

test('revoking a badge needs a reason, tells its owner, and drops a change that was waiting', async () => {
  const ana = await server.player({ displayName: 'Ana Revocada', verified: true });
  await ana.patch('/me', { displayName: 'Estrella Famosa' }).expect(200);
  await revoke(ana, ' ').expect(400);
  await revoke(ana).expect(204);
  await revoke(ana).expect(409);

  expect((await ana.get('/me')).body).toMatchObject({ verified: false, displayName: 'Ana Revocada' });
  expect((await ana.get('/me/verification')).body.latest).toMatchObject({
    status: 'revoked',
    reason: 'Suplantación',
  });
  expect((await ana.get('/notifications')).body.items).toMatchObject([
    { type: 'moderation', detail: { action: 'badge_revoked', reason: 'Suplantación' } },
  ]);
  expect((await (await server.club()).get('/search', { q: 'revocada', verified: true })).body.items).toEqual(
    [],
  );
  expect(await everyPage(moderator, '/staff/verifications')).toEqual([]);
});

test("revoking a club's returns what it confirmed to pending, and its new name reaches none of it", async () => {
  const [ana, scout] = [await server.player({ displayName: 'Ana Fichada' }), await server.club()];
  const club = await server.club({ displayName: 'CD Falso', verified: true });
  const { id } = (
    await ana.post('/me/history', { kind: 'club', name: 'Mi club', season: '2021/22', clubId: club.id })
  ).body;
  await ana.post(`/me/history/${id}/confirmation`);
  await club.patch(`/confirmations/${id}`, { confirmation: 'confirmed' }).expect(200);
  const confirmed = async () => (await scout.get('/search', { q: 'fichada', confirmed: true })).body.items;
  expect(await confirmed()).toHaveLength(1);

  await revoke(club).expect(204);
  await club.patch('/me', { displayName: 'Club Famoso' }).expect(200);
  expect((await ana.get('/me/history')).body.items).toMatchObject([
    { name: 'Mi club', confirmation: 'pending' },
  ]);
  expect(await confirmed()).toEqual([]);
  expect((await ana.get('/me')).body.career.confirmed).toBe(false);
  expect((await club.get('/me/confirmations')).body.items).toMatchObject([{ id }]);
  await club.patch(`/confirmations/${id}`, { confirmation: 'confirmed' }).expect(403);
});

test('a revocation that a crash cuts short is finished by the job', async () => {
  const [ana, club] = [await server.player(), await server.club({ verified: true })];
  const spell = { kind: 'club', name: 'Mi club', season: '2021/22', clubId: club.id };
  const { id } = (await ana.post('/me/history', spell)).body;
  await ana.post(`/me/history/${id}/confirmation`);
  await club.patch(`/confirmations/${id}`, { confirmation: 'confirmed' }).expect(200);

  server.app.useLogger(false);
  jest.spyOn(server.app.get(HistoryStore), 'write').mockRejectedValueOnce(new Error('Cut short'));
  await revoke(club).expect(204);
  expect((await ana.get('/me/history')).body.items).toMatchObject([{ confirmation: 'pending' }]);
  await server.app.get(ConfirmedEntries).refreshLeftovers();
  expect((await ana.get('/me')).body.career.confirmed).toBe(false);
});
