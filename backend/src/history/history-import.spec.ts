import { times, useServer, type Actor } from '../../test/harness';

const server = useServer();

type Row = { entry?: Record<string, unknown>; draft?: Record<string, unknown> };

const previewing = (owner: Actor, text: string) => owner.post('/me/history/import/preview', { text });
const preview = async (owner: Actor, text: string): Promise<Row[]> =>
  (await previewing(owner, text).expect(200)).body.rows;
const entriesOf = (rows: Row[]) => rows.flatMap(({ entry }) => entry ?? []);
const save = async (owner: Actor, entries: object[]) =>
  (await owner.post('/me/history/import', { entries }).expect(201)).body;
const paste = async (owner: Actor, text: string) => save(owner, entriesOf(await preview(owner, text)));
const list = async (owner: Actor) => (await owner.get('/me/history').expect(200)).body.items;

/** A history and its stats, with places in the list for ids, so that two accounts compare. */
async function careerOf(owner: Actor) {
  const entries: { id: string; spellId: string | null }[] = await list(owner);
  const places = new Map<string | null, number>(entries.map(({ id }, index) => [id, index]));
  const placed = ({ id: _id, spellId, ...rest }: (typeof entries)[number]) => ({
    ...rest,
    spell: places.get(spellId),
  });
  const stats: typeof entries = (await owner.get('/me/stats').expect(200)).body.items;
  return { entries: entries.map(placed), stats: stats.map((stat) => JSON.stringify(placed(stat))).sort() };
}

const statsOf = async (owner: Actor) => (await careerOf(owner)).stats.map((stat) => JSON.parse(stat));

test('figures become the stats of their spell, once', async () => {
  const owner = await server.player();
  const text = 'Temporada\tEquipo\tPJ\tMinutos\n2022/23\tCD Ribera\t14\t1.100\n2022/23\tUD Páramo\t16\t1,250';
  expect(await paste(owner, text)).toEqual({ added: 2 });
  const stats = await statsOf(owner);
  expect(stats).toMatchObject([
    { season: '2022/23', metricCode: 'matches_played', value: 14, spell: 0 },
    { season: '2022/23', metricCode: 'matches_played', value: 16, spell: 1 },
    { season: '2022/23', metricCode: 'minutes_played', value: 1100, spell: 0 },
    { season: '2022/23', metricCode: 'minutes_played', value: 1250, spell: 1 },
  ]);
  expect(await preview(owner, text)).toMatchObject([{}, { duplicate: true }, { duplicate: true }]);
  expect(await paste(owner, text.replace('\t14', '\t15'))).toEqual({ added: 0 });
  expect(await statsOf(owner)).toEqual(stats);
});

test('a spell that is there already takes figures that it lacks', async () => {
  const owner = await server.player();
  await paste(owner, 'CD Ribera 2015-2019');
  const rows = await preview(owner, '2015–2019 CD Ribera 130 (9)');
  expect(rows[0]).not.toHaveProperty('duplicate');
  expect(await save(owner, entriesOf(rows))).toEqual({ added: 0 });
  expect(await statsOf(owner)).toMatchObject([
    { season: null, metricCode: 'goals', value: 9, spell: 0 },
    { season: null, metricCode: 'matches_played', value: 130, spell: 0 },
  ]);
});

test.each([
  [
    'out of range',
    { kind: 'club', stats: [{ season: '2019', values: [{ metricCode: 'goals', value: 900 }] }] },
    'stats.0.values.0.value',
  ],
  [
    'malformed',
    { kind: 'club', stats: [{ season: '2019', values: [{ value: 1 }] }] },
    'stats.0.values.0.metricCode',
  ],
  ['not a list of lines', { kind: 'club', stats: [7] }, 'stats'],
  ['on a trophy', { kind: 'trophy', stats: [{ season: '2019', values: [] }] }, 'stats'],
])('figures that are %s refuse the whole import', async (_name, fields, path) => {
  const owner = await server.player();
  const entries = [
    { kind: 'club', name: 'Uno', season: '2018' },
    { name: 'Dos', season: '2019', ...fields },
  ];
  const { body } = await owner.post('/me/history/import', { entries }).expect(400);
  expect(Object.keys(body.fields)).toEqual([`entries.1.${path}`]);
  expect(await list(owner)).toEqual([]);
});

test('a spell that is linked to a club in the review keeps its trophies', async () => {
  const [owner, club] = await Promise.all([server.player(), server.club()]);
  const [spell, trophy] = entriesOf(
    await preview(owner, 'Ribera 2015-2018\nCopa del Valle 2016 con el Ribera'),
  );
  await save(owner, [{ ...spell, name: 'Club Deportivo Ribera Alta', clubId: club.id }, trophy ?? {}]);
  const [savedSpell, savedTrophy] = await list(owner);
  expect(savedTrophy).toMatchObject({ spellId: savedSpell.id, note: null });
});

test('a row with an unknown end is saved with the end that was given, and its figures', async () => {
  const owner = await server.player();
  const [row] = await preview(owner, '2000–?\tCD Ribera\t130\t(9)');
  expect(row).toMatchObject({ field: 'endSeason', problem: expect.stringContaining('unknown') });
  await save(owner, [{ ...row?.draft, endSeason: '2004' }]);
  expect(await list(owner)).toMatchObject([{ season: '2000', endSeason: '2004' }]);
  expect(await statsOf(owner)).toHaveLength(2);
});

test('a doubt is saved as it was offered, beside a qualification and a league of the past', async () => {
  const owner = await server.player();
  const rows = await preview(
    owner,
    'Río Añil, 2015, 2021\nLicencia UEFA B, 2012\nCD Peñón 2009/10 (Segunda B)',
  );
  expect(rows[0]).toMatchObject({ acceptable: true });
  await save(owner, [rows[0]?.draft ?? {}, ...entriesOf(rows)]);
  expect(await list(owner)).toMatchObject([
    { season: '2015', endSeason: '2021' },
    { kind: 'qualification' },
    { categoryCode: 'segunda_division_b' },
  ]);
  await owner.patch('/me', { categoryCode: 'segunda_division_b' }).expect(400);
});

test('an export of 500 entries at their longest, with stats, pastes back whole', async () => {
  const [owner, twin] = await times(2, () => server.player());
  const values = [
    { metricCode: 'goals', value: 7 },
    { metricCode: 'pass_accuracy', value: 81.5 },
  ];
  const entries = Array.from({ length: 500 }, (_, index) => ({
    name: `${String(index).padStart(4, '0')}${'🏆"'.repeat(58)}`,
    note: '🏆'.repeat(500),
    season: '2011/12',
    ...(index % 2
      ? { kind: 'trophy', spellRef: index }
      : { kind: 'club', ref: index + 1, endSeason: '2013/14', stats: [{ season: '2012/13', values }] }),
  }));
  await save(owner, entries);
  await owner.put('/me/stats', { season: '2005', values }).expect(200);
  const { text } = await owner.get('/me/history/export').expect(200);
  expect(await paste(twin, text)).toEqual({ added: 500 });
  expect(await careerOf(twin)).toEqual(await careerOf(owner));
});

test.each([
  ['2000 lines', 'Clubes\n'.repeat(2001), 400],
  ['500 entries', 'Peñón 2019\n'.repeat(501), 400],
  ['100000 characters', 'x'.repeat(100_001), 400],
  ['3 MB', 'x'.repeat(3 * 2 ** 20), 413],
])('a paste past %s is told of that limit', async (limit, text, status) => {
  expect((await previewing(await server.player(), text).expect(status)).body.message).toContain(limit);
});
