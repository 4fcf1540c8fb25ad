import sql from 'sql-template-tag';
import { everyPage, times, useServer, type Actor } from '../../test/harness';
import { addEntry as add, answer, asked, confirmed, heardBy } from '../../test/history';
import { AccountLifecycle } from '../common/account-lifecycle';
import { ConfirmedEntries } from './confirmed-entries';
import { StoredAlert } from './entities/stored-alert.entity';

const server = useServer();

const village = () => server.club({ displayName: 'CD Villarriba', verified: true });
const matches = async ({ id }: Actor, filters: object) =>
  (await everyPage(await server.player(), '/search', filters)).some((card) => card.id === id);

const heard = (actor: Actor) => heardBy(server, actor);

test('a verified club confirms under its own name, and can take it back', async () => {
  const [owner, club] = await Promise.all([server.player(), village()]);
  const { id } = await asked(owner, club);
  await owner.post(`/me/history/${id}/confirmation`).expect(200);
  expect(await everyPage(club, '/me/confirmations')).toMatchObject([
    { id, confirmation: 'pending', owner: { id: owner.id } },
  ]);
  await answer(club, id, 'confirmed', 1).expect(409);
  expect((await answer(club, id, 'confirmed', 2).expect(200)).body.name).toBe('CD Villarriba');
  expect(await everyPage(club, '/me/confirmations')).toEqual([]);
  expect(await everyPage(club, '/me/confirmations', { confirmation: 'confirmed' })).toHaveLength(1);
  expect(await matches(owner, { playedAt: 'capital' })).toBe(false);
  expect(await matches(owner, { playedAt: 'villa cd', confirmed: true })).toBe(true);
  expect(
    (
      await owner.post('/me/history/import', {
        entries: [{ kind: 'club', name: 'Real Capital', season: '19/20' }],
      })
    ).body.added,
  ).toBe(0);

  expect((await answer(club, id, 'none').expect(200)).body).toMatchObject({
    name: 'Real Capital',
    confirmedBy: null,
  });
  expect(await matches(owner, { confirmed: true })).toBe(false);
  expect([await heard(club), await heard(owner)]).toEqual([['pending'], ['confirmed', 'none']]);
});

test('only the verified club that was asked can confirm', async () => {
  const [owner, club, unverified] = await Promise.all([server.player(), village(), server.club()]);
  const { id } = await asked(owner, unverified);
  await answer(unverified, id, 'confirmed').expect(403);
  await answer(club, id, 'confirmed').expect(404);
  await answer(owner, id, 'confirmed').expect(403);
  await answer(unverified, id, 'declined').expect(200);
  await answer(club, (await add(owner, { clubId: club.id })).id, 'confirmed').expect(404);
  await owner.post(`/me/history/${(await add(owner)).id}/confirmation`).expect(400);
  await club
    .post('/me/history', { kind: 'trophy', name: 'Copa', season: '2019', clubId: club.id })
    .expect(400);
});

test.each([
  { name: 'Otro' },
  { season: '2018' },
  { current: true },
  { categoryCode: 'cadete' },
  { role: 'coach' },
  { spellType: 'loan' },
  { clubId: null },
])('changing %j drops the confirmation, and restoring does not bring it back', async (changes) => {
  const [owner, club] = await Promise.all([server.player(), village()]);
  const { id, name, version } = await confirmed(owner, club);
  const noted = await owner.patch(`/me/history/${id}`, { name, note: 'Capitana', version }).expect(200);
  expect(noted.body.confirmation).toBe('confirmed');
  const changed = await owner
    .patch(`/me/history/${id}`, { ...changes, version: noted.body.version })
    .expect(200);
  expect(changed.body).toMatchObject({ confirmation: 'none', confirmedBy: null });
  expect((await owner.post(`/me/history/${id}/restore`, { version }).expect(200)).body.confirmation).toBe(
    'none',
  );
  await answer(club, id, 'confirmed').expect(404);
});

test('an edit that races a confirmation never ends confirmed', async () => {
  const club = await village();
  await times(6, async () => {
    const owner = await server.player();
    const { id, version } = await asked(owner, club);
    await Promise.all([
      owner.patch(`/me/history/${id}`, { season: '2001', version }),
      answer(club, id, 'confirmed'),
    ]);
    const [{ season, confirmation }] = (await owner.get('/me/history')).body.items;
    expect(['2001 none', '2019/20 confirmed']).toContain(`${season} ${confirmation}`);
  });
});

test('federated, confirmed and played at must match the same spell', async () => {
  const [owner, club] = await Promise.all([server.player(), village()]);
  await confirmed(owner, club);
  const federated = await add(owner, { name: 'Écija del Norte', federated: true });
  await add(owner, { kind: 'trophy', name: 'Copa Sur', result: 'runner_up' });
  for (const filters of [
    { federated: true },
    { confirmed: true },
    { playedAt: 'NORTE eci', federated: true },
  ])
    expect(await matches(owner, filters)).toBe(true);
  for (const filters of [
    { federated: true, confirmed: true },
    { playedAt: 'ecija', confirmed: true },
    { playedAt: 'villarriba', federated: true },
    { playedAt: 'ecija villarriba' },
    { playedAt: 'copa' },
    { playedAt: '%' },
    { hasTitle: true },
  ])
    expect(await matches(owner, filters)).toBe(false);
  await add(owner, { kind: 'trophy' });
  await owner.delete(`/me/history/${federated.id}`).expect(204);
  expect([await matches(owner, { hasTitle: true }), await matches(owner, { playedAt: 'ecija' })]).toEqual([
    true,
    false,
  ]);
});

test("a confirmed spell follows its club's name, and outlives the club", async () => {
  const [owner, club] = await Promise.all([server.player(), village()]);
  await confirmed(owner, club, { season: '2020-' });
  await asked(owner, club);
  await server.db.transaction(async () => {
    await server.setProfile(club.id, { displayName: 'Unión Villabajo' });
    await server.app.get(ConfirmedEntries).followName(club.id);
  });
  await server.db.transaction(async () => {
    await server.app.get(AccountLifecycle).enter('erasing', club.id);
    await server.db.run(sql`DELETE FROM users WHERE id = ${club.id}`);
  });
  expect((await owner.get(`/profiles/${owner.username}`)).body).toMatchObject({
    career: { currentClub: 'Unión Villabajo' },
    history: [{ name: 'Unión Villabajo', confirmation: 'confirmed', clubId: null }, { confirmation: 'none' }],
  });
  expect(await matches(owner, { playedAt: 'villabajo', confirmed: true })).toBe(true);
});

test("a club's members are listed once each, current ones first", async () => {
  const [club, visitor, freeClub] = await Promise.all([village(), server.player(), server.club()]);
  const owners = await times(23, () => server.player());
  await times(23, (index) => confirmed(owners[index], club));
  await times(2, (index) => confirmed(owners[index], club, { season: '2022-' }));
  expect(await everyPage(club, '/me/confirmations', { confirmation: 'confirmed' })).toHaveLength(25);
  const members = await everyPage(visitor, `/clubs/${club.id}/members`);
  expect(members.map(({ current, spells }) => [current, spells.length])).toEqual([
    ...Array(2).fill([true, 2]),
    ...Array(21).fill([false, 1]),
  ]);
  expect(new Set(members.map(({ id }) => id)).size).toBe(23);
  expect((await everyPage(freeClub, `/clubs/${club.id}/members`)).flatMap(({ spells }) => spells)).toEqual(
    [],
  );
});

test('a block hides requests, members and links', async () => {
  const [owner, club] = await Promise.all([server.player(), village()]);
  await confirmed(owner, club);
  const { id } = await asked(owner, club);
  await club.put(`/blocks/${owner.id}`).expect(204);
  expect(await everyPage(club, '/me/confirmations')).toEqual([]);
  expect(await everyPage(club, `/clubs/${club.id}/members`)).toEqual([]);
  await answer(club, id, 'confirmed').expect(404);
  await owner.get(`/clubs/${club.id}/members`).expect(404);
  await owner.post(`/me/history/${id}/confirmation`).expect(404);
  await owner
    .post('/me/history', { kind: 'club', name: 'Peñón', season: '2019', clubId: club.id })
    .expect(400);
  expect((await owner.get('/me/history')).body.items).toMatchObject([{ club: null }, { club: null }]);
});

test('federated changes gather in one alert an account, verified accounts first', async () => {
  const [plain, verified, moderator] = await Promise.all([
    server.player(),
    server.player({ verified: true }),
    server.moderator(),
  ]);
  const alerts = async () =>
    (await everyPage(moderator, '/staff/history-alerts')).filter(({ userId }) =>
      [plain.id, verified.id].includes(userId),
    );
  const entry = await add(plain, { federated: true });
  await add(verified);
  expect(await alerts()).toEqual([]);

  await plain.patch(`/me/history/${entry.id}`, { federated: false, version: 1 }).expect(200);
  const [{ id }] = await times(3, () => add(verified, { federated: true }));
  await verified.patch(`/me/history/${id}`, { name: 'Peñón', version: 1 }).expect(200);
  await verified.delete(`/me/history/${id}`).expect(204);
  const [first, second] = await alerts();
  expect(first).toMatchObject({
    account: { id: verified.id, verified: true },
    changes: [
      ...Array(3).fill({ before: null }),
      { before: { name: 'Real Capital' }, after: { name: 'Peñón' } },
      { after: null },
    ],
  });
  expect(second.changes).toMatchObject([{ before: { federated: true }, after: { federated: false } }]);

  await verified.get('/staff/history-alerts').expect(403);
  await verified.post(`/staff/history-alerts/${first.id}/close`).expect(403);
  await moderator.post(`/staff/history-alerts/${first.id}/close`, { version: 1 }).expect(409);
  await moderator.post(`/staff/history-alerts/${first.id}/close`, { version: first.version }).expect(204);
  expect(await server.db.orm.findOneBy(StoredAlert, { id: first.id })).toMatchObject({
    closedBy: moderator.id,
  });
  await verified.post(`/me/history/${id}/restore`).expect(200);
  expect(await alerts()).toMatchObject([{ changes: [{ before: null }] }, { id: second.id }]);
});

test('past its opens, a free club gets neither history nor stats', async () => {
  const [club, owner] = await Promise.all([server.club(), server.player()]);
  await add(owner);
  await times(10, async () => club.get(`/profiles/${(await server.player()).username}`).expect(200));
  const { body } = await club.get(`/profiles/${owner.username}`).expect(402);
  expect([body.history, body.stats]).toEqual([undefined, undefined]);
});
