import { times, useServer, type Actor } from '../../test/harness';

const server = useServer();

const add = async (owner: Actor, fields: object = {}) =>
  (
    await owner
      .post('/me/history', { kind: 'club', name: 'CD Peñón', season: '2019-20', ...fields })
      .expect(201)
  ).body;
const list = async (owner: Actor) => (await owner.get('/me/history').expect(200)).body.items;
const preview = async (owner: Actor, text: string) =>
  (await owner.post('/me/history/import/preview', { text }).expect(200)).body.rows;
const entriesOf = (rows: { entry?: object }[]) => rows.flatMap(({ entry }) => entry ?? []);
const spells = (count: number) =>
  Array.from({ length: count }, (_, index) => ({ kind: 'club', name: `Club ${index}`, season: '2019' }));

test('an entry is stored under its labels, and shows on the profile and the card', async () => {
  const [owner, visitor] = await times(2, () => server.player());
  expect(
    await add(owner, { season: '2018/19 - 2021/22', categoryCode: 'mx_liga_tdp', role: 'coach' }),
  ).toMatchObject({
    season: '2018/19',
    endSeason: '2021/22',
    sport: 'football',
    spellType: 'team',
    confirmation: 'none',
    version: 1,
  });
  await add(owner, { name: 'Río Añil', season: 'desde 2022' });
  await owner.patch('/me', { sport: 'futsal' }).expect(200);
  expect((await visitor.get(`/profiles/${owner.username}`).expect(200)).body).toMatchObject({
    history: [{ name: 'Río Añil', current: true, sport: 'football' }, { name: 'CD Peñón' }],
    career: { currentClub: 'Río Añil', clubs: 2, trophies: 0, since: 2018 },
  });
});

test.each([
  [{ season: '01/12/2011' }, 'season'],
  [{ endSeason: '2015' }, 'endSeason'],
  [{ endSeason: '2022', current: true }, 'endSeason'],
  [{ kind: 'trophy', season: '2010-2015' }, 'season'],
  [{ categoryCode: 'liga_acb' }, 'categoryCode'],
  [{ role: 'wizard' }, 'role'],
  [{ name: 'x'.repeat(121) }, 'name'],
  [{ confirmation: 'confirmed' }, 'confirmation'],
  [{ clubId: '00000000-0000-7000-8000-000000000000' }, 'clubId'],
  [{ kind: 'trophy', spellId: '00000000-0000-7000-8000-000000000000' }, 'spellId'],
])('refuses %j', async (fields, field) => {
  const owner = await server.player();
  const { body } = await owner
    .post('/me/history', { kind: 'club', name: 'Peñón', season: '2019', ...fields })
    .expect(400);
  expect(Object.keys(body.fields)).toEqual([field]);
});

test('a club keeps trophies only', async () => {
  const club = await server.club();
  await add(club, { kind: 'trophy' });
  await club.post('/me/history', { kind: 'club', name: 'Peñón', season: '2019' }).expect(400);
  expect(await preview(club, 'Liga del Valle 2019')).toMatchObject([{ entry: { kind: 'trophy' } }]);
});

test("nobody reaches another's entry", async () => {
  const [owner, other] = await times(2, () => server.player());
  const { id } = await add(owner);
  await other.patch(`/me/history/${id}`, { name: 'Mío', version: 1 }).expect(404);
  await other.delete(`/me/history/${id}`).expect(404);
  await other.post(`/me/history/${id}/restore`).expect(404);
  await other.post(`/me/history/${id}/confirmation`).expect(404);
  await other.get(`/me/history/${id}/versions`).expect(404);
  await other.put('/me/history/order', { entries: [{ id }] }).expect(404);
  await other.post('/me/history', { kind: 'trophy', name: 'Copa', season: '2019', spellId: id }).expect(400);
});

test('of parallel edits one wins, and the others get the current entry', async () => {
  const owner = await server.player();
  const { id } = await add(owner);
  const replies = await times(10, (index) =>
    owner.patch(`/me/history/${id}`, { name: `Club ${index}`, version: 1 }),
  );
  const [winner, ...losers] = replies.toSorted((a, b) => a.status - b.status);
  expect(winner.status).toBe(200);
  for (const { body } of losers) expect(body).toMatchObject({ statusCode: 409, entry: winner.body });
  await owner.delete(`/me/history/${id}?expectedVersion=1`).expect(409);
  await owner.post(`/me/history/${id}/restore`, { version: 1, expectedVersion: 1 }).expect(409);
  await owner.delete(`/me/history/${id}?expectedVersion=2`).expect(204);
  expect((await owner.patch(`/me/history/${id}`, { note: 'tarde', version: 2 }).expect(409)).body.code).toBe(
    'entry_deleted',
  );
});

test('a new end replaces the old one, and an earlier version can be restored', async () => {
  const owner = await server.player();
  const { id } = await add(owner, { season: '2015-2018' });
  const change = async (changes: object) =>
    (await owner.patch(`/me/history/${id}`, changes).expect(200)).body;
  expect(await change({ current: true, version: 1 })).toMatchObject({ endSeason: null, current: true });
  expect(await change({ season: '2016-2020', version: 2 })).toMatchObject({
    endSeason: '2020',
    current: false,
  });
  expect(await change({ season: '2016', version: 3 })).toMatchObject({ endSeason: '2020', version: 3 });
  expect((await owner.get(`/me/history/${id}/versions`)).body.items).toMatchObject([
    { version: 3 },
    { version: 2, current: true },
    { version: 1 },
  ]);
  const { body } = await owner.post(`/me/history/${id}/restore`, { version: 1 }).expect(200);
  expect(body).toMatchObject({ season: '2015', endSeason: '2018', version: 4 });
  await owner.post(`/me/history/${id}/restore`, { version: 9 }).expect(404);
});

test('a deleted spell keeps its trophies, and undoing ties them again', async () => {
  const owner = await server.player();
  const spell = await add(owner);
  const trophy = await add(owner, { kind: 'trophy', name: 'Copa', spellId: spell.id });
  await owner.delete(`/me/history/${spell.id}`).expect(204);
  expect(await list(owner)).toMatchObject([{ id: trophy.id, spellId: null }]);
  await owner.patch(`/me/history/${trophy.id}`, { note: 'Final', spellId: null, version: 1 }).expect(200);
  await owner.post(`/me/history/${spell.id}/restore`, { expectedVersion: 2 }).expect(200);
  expect(await list(owner)).toMatchObject([{ id: spell.id }, { id: trophy.id, spellId: spell.id }]);
});

test('only ties can be reordered', async () => {
  const owner = await server.player();
  const [first, second, older] = [await add(owner), await add(owner), await add(owner, { season: '2010' })];
  const order = (...entries: { id: string }[]) =>
    owner.put('/me/history/order', { entries: entries.map(({ id }) => ({ id })) });
  await order(second, first).expect(200);
  expect(await list(owner)).toEqual([second, first, older]);
  await order(older, first).expect(400);
  await order(first, first).expect(400);
});

test('an import is all or nothing, and adds nothing twice', async () => {
  const owner = await server.player();
  const text = 'Río Añil 2015-2018\nCampeón de la Copa del Valle 2016 con Rio Anil\nPeñón 01/12/2011';
  const rows = await preview(owner, text);
  expect(rows[2]).toMatchObject({ line: 3, problem: expect.stringContaining('date') });
  const refused = await owner
    .post('/me/history/import', { entries: [...entriesOf(rows), rows[2].draft] })
    .expect(400);
  expect(Object.keys(refused.body.fields)).toEqual(['entries.2.season']);
  expect(await list(owner)).toEqual([]);

  const entries = [...entriesOf(rows), { ...rows[2].draft, season: '2011-12' }];
  const replies = await times(4, () => owner.post('/me/history/import', { entries }).expect(201));
  expect(replies.map(({ body }) => body.added).sort()).toEqual([0, 0, 0, 3]);
  const [spell, trophy] = await list(owner);
  expect(trophy.spellId).toBe(spell.id);
  expect(await preview(owner, text)).toMatchObject([{ duplicate: true }, { duplicate: true }, {}]);
});

test('an export pastes back into another account as the same history', async () => {
  const [owner, twin, club] = await Promise.all([
    server.player(),
    server.player({ sport: 'handball' }),
    server.club(),
  ]);
  const spell = await add(owner, {
    name: '=SUM(A1)',
    season: '2019-',
    clubId: club.id,
    federated: true,
    note: 'a,\n"b"',
  });
  await add(owner, { kind: 'trophy', name: 'Copa', result: 'third', spellId: spell.id });
  const { text } = await owner
    .get('/me/history/export')
    .expect(200)
    .expect('content-type', /text\/csv/);
  expect(text).toContain(`"'=SUM(A1)"`);
  await twin.post('/me/history/import', { entries: entriesOf(await preview(twin, text)) }).expect(201);
  const [original, copy] = [await list(owner), await list(twin)];
  expect(copy).toEqual([
    { ...original[0], id: copy[0].id },
    { ...original[1], id: copy[1].id, spellId: copy[0].id },
  ]);
});

test('no route, alone or in parallel, gives a 501st entry', async () => {
  const owner = await server.player();
  await owner.post('/me/history/import', { entries: spells(501) }).expect(400);
  await owner.post('/me/history/import/preview', { text: 'x'.repeat(100_001) }).expect(400);
  await owner.post('/me/history/import/preview', { text: 'Peñón 2019\n'.repeat(501) }).expect(400);
  const deleted = await add(owner);
  await owner.delete(`/me/history/${deleted.id}`).expect(204);
  await owner.post('/me/history/import', { entries: spells(498) }).expect(201);
  await times(6, (index) =>
    owner.post('/me/history', { kind: 'club', name: `Otro ${index}`, season: '2020' }),
  );
  await owner.post(`/me/history/${deleted.id}/restore`).expect(400);
  expect(await list(owner)).toHaveLength(500);
});
