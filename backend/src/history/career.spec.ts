import { everyPage, times, useServer, type Actor } from '../../test/harness';
import { addEntry, confirmed } from '../../test/history';

const server = useServer();
const careerOf = async (owner: Actor) => (await owner.get('/me').expect(200)).body.career;

test('deleted entries are listed, the last first, and each comes back', async () => {
  const [owner, other] = await times(2, () => server.player());
  const [first, second] = [await addEntry(owner, { name: 'Uno' }), await addEntry(owner, { name: 'Dos' })];
  for (const { id } of [second, first]) {
    server.clock.advance(1000);
    await owner.delete(`/me/history/${id}`).expect(204);
  }
  const deleted = async (actor: Actor) => (await actor.get('/me/history/deleted').expect(200)).body.items;
  expect(await deleted(other)).toEqual([]);
  const items = await deleted(owner);
  expect(items).toMatchObject([{ name: 'Uno', deletedAt: expect.any(String) }, { name: 'Dos' }]);
  for (const { id, version } of items)
    await owner.post(`/me/history/${id}/restore`, { expectedVersion: version }).expect(200);
  expect(await deleted(owner)).toEqual([]);
  expect((await owner.get('/me/history')).body.items).toMatchObject([{ name: 'Uno' }, { name: 'Dos' }]);
});

test("next season's club is the current one, and has a member, from when it starts", async () => {
  server.clock.set('2031-05-20T12:00:00Z');
  const [owner, club] = [
    await server.player(),
    await server.club({ displayName: 'UD Nueva', verified: true }),
  ];
  const members = () => everyPage(club, `/clubs/${club.id}/members`);
  const old = await addEntry(owner, { name: 'CD Viejo', season: '2028/29', current: true });
  await confirmed(owner, club, { season: '2031/32', current: true });
  expect(await careerOf(owner)).toEqual({
    currentClub: 'CD Viejo',
    lastClub: null,
    clubs: 2,
    trophies: 0,
    titles: 0,
    since: 2028,
    federated: false,
    confirmed: true,
  });
  await owner.patch(`/me/history/${old.id}`, { endSeason: '2030/31', version: 1 }).expect(200);
  expect(await careerOf(owner)).toMatchObject({ currentClub: null, lastClub: 'CD Viejo' });
  expect(await members()).toEqual([]);

  server.clock.set('2031-06-30T22:30:00Z');
  expect(await careerOf(owner)).toMatchObject({ currentClub: 'UD Nueva', lastClub: null });
  expect(await members()).toMatchObject([{ id: owner.id, current: true }]);
});

test('only a champion has a title', async () => {
  const owner = await server.player();
  for (const result of ['runner_up', 'third', 'promotion', 'individual'])
    await addEntry(owner, { kind: 'trophy', result });
  expect(await careerOf(owner)).toMatchObject({ trophies: 4, titles: 0 });
  await addEntry(owner, { kind: 'trophy' });
  expect(await careerOf(owner)).toMatchObject({ trophies: 5, titles: 1 });
});

test('a qualification has one year, and is no club, trophy or start of a career', async () => {
  const [coach, club] = [await server.professional({ proRole: 'coach' }), await server.club()];
  const licence = { kind: 'qualification', name: 'Licencia UEFA B', season: '2012' };
  const extras = { federated: true, clubId: club.id, result: 'champion', spellType: 'loan' };
  const { id, ...stored } = await addEntry(coach, { ...licence, ...extras });
  expect(stored).toMatchObject({ ...licence, federated: false, clubId: null, result: null, spellType: null });
  expect(await careerOf(coach)).toMatchObject({ clubs: 0, trophies: 0, titles: 0, since: null });
  await addEntry(coach);
  expect(await careerOf(coach)).toMatchObject({ clubs: 1, since: 2019, lastClub: 'Real Capital' });
  expect(await everyPage(club, '/search', { playedAt: 'uefa' })).toEqual([]);

  await coach.post(`/me/history/${id}/confirmation`).expect(400);
  await coach.patch(`/me/history/${id}`, { kind: 'club', version: 1 }).expect(400);
  await coach.post('/me/history', { ...licence, season: '2012-2016' }).expect(400);
  await club.post('/me/history', licence).expect(400);
});
