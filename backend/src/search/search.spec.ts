import { REGION_CODES } from '@cantera/domain/catalog/regions';
import { SPECIALTIES } from '@cantera/domain/catalog/sports';
import { everyPage, times, useServer, type Actor } from '../../test/harness';
import { Block } from '../blocks/entities/block.entity';

const server = useServer();
let scout: Actor;
beforeAll(async () => void (scout = await server.club({ username: 'scout', region: 'ES-CE' })));

const usernames = (cards: { username: string }[]) => cards.map(({ username }) => username);
const find = async (query: object, actor = scout) => usernames(await everyPage(actor, '/search', query));

describe('filters', () => {
  const KEEPER = {
    region: 'ES-SO',
    sport: 'futsal',
    positionCode: 'goalkeeper',
    level: 'regional',
    branch: 'women',
    available: true,
    verified: true,
  };
  beforeAll(async () => {
    await server.player({ ...KEEPER, username: 'keeper' });
    await server.player({ ...KEEPER, username: 'not_sport', sport: 'handball' });
    await server.player({ ...KEEPER, username: 'not_position', positionCode: 'pivot' });
    await server.player({ ...KEEPER, username: 'not_region', region: 'ES-TE' });
    await server.player({ ...KEEPER, username: 'not_level', level: 'amateur' });
    await server.player({ ...KEEPER, username: 'not_branch', branch: 'men' });
    await server.player({ ...KEEPER, username: 'not_available', available: false });
    await server.player({ ...KEEPER, username: 'not_verified', verified: false });
  });
  const { positionCode: position, ...rest } = KEEPER;
  const all = { ...rest, position };

  test.each(Object.keys(all))('%s keeps out only those who differ in it', async (filter) => {
    expect(await find(all)).toEqual(['keeper']);
    expect(await find({ ...all, [filter]: undefined })).toEqual(['keeper', `not_${filter}`]);
    const alone = await find({ [filter]: all[filter as keyof typeof all] });
    expect(alone).toContain('keeper');
    expect(alone).not.toContain(`not_${filter}`);
  });

  test('a false flag and a blank value filter nothing', async () => {
    expect(await find({ ...all, verified: false, q: '' })).toEqual(['keeper', 'not_verified']);
  });
});

test('role tells players, clubs and each profession apart, and moderators are never found', async () => {
  const region = 'ES-AV';
  await server.player({ username: 'role_player', region });
  await server.club({ username: 'role_club', region });
  await server.professional({ username: 'role_coach', region, proRole: 'coach' });
  await server.moderator({ username: 'role_moderator' });
  for (const role of ['player', 'club', 'coach'])
    expect(await find({ region, role })).toEqual([`role_${role}`]);
  expect(await find({ region, role: 'analyst' })).toEqual([]);
  expect(await find({ q: 'role' })).toEqual(['role_player', 'role_club', 'role_coach']);
  expect(await find({ q: 'role_moderator' })).toEqual([]);
});

test('age counts whole years as of today, with a 29 February birthday on 1 March', async () => {
  const born = { age_17: '2013-03-01', age_18: '2013-02-28', age_22: '2008-02-29', age_23: '2008-02-28' };
  for (const [username, birthDate] of Object.entries(born)) {
    const { id } = await server.player({ username });
    await server.setProfile(id, { birthDate });
  }
  server.clock.set('2031-02-28T12:00:00Z');
  const young = await server.club({ verified: true, region: 'ES-CE' });
  expect(await find({ ageMin: 18, ageMax: 22 }, young)).toEqual(['age_18', 'age_22']);
  expect(await find({ ageMax: 17 }, young)).toEqual(['age_17']);
  expect(await find({ q: 'age', ageMin: 23 }, young)).toEqual(['age_23']);
  server.clock.set('2031-03-01T12:00:00Z');
  expect(await find({ ageMin: 18, ageMax: 22 }, young)).toEqual(['age_17', 'age_18']);
});

test('an age band includes its leagues, and a league only itself', async () => {
  await server.player({ username: 'band', categoryCode: 'senior' });
  await server.player({ username: 'league', categoryCode: 'tercera_federacion' });
  await server.player({ username: 'youth', categoryCode: 'juvenil' });
  expect(await find({ category: 'senior' })).toEqual(['band', 'league']);
  expect(await find({ category: 'tercera_federacion', sport: 'football' })).toEqual(['league']);
});

describe('names', () => {
  beforeAll(async () => {
    await server.player({ username: 'inigo_77', displayName: "Íñigo O'Neill Iñárritu" });
    await server.club({ username: 'dotted', displayName: 'C.D. Écija Inventado' });
    await server.club({ username: 'undotted', displayName: 'CD Ecija Ficticio' });
  });

  test.each(['iñigo', 'INIGO', 'inarr iñi', 'oneill', "o'neill", 'neill', '@inigo_7', 'ini 77', 'iñ'])(
    '%s finds the player, once',
    async (q) => expect(await find({ q, role: 'player' })).toEqual(['inigo_77']),
  );

  test('initials find a name that has them all, in any order', async () => {
    await server.player({ username: 'kq_one', displayName: 'Wenceslao Xirau Yerga' });
    await server.player({ username: 'kq_two', displayName: 'Wenceslao Xirau Zubiri' });
    expect(await find({ q: 'x w' })).toEqual(['kq_one', 'kq_two']);
    for (const q of ['y.w.x', 'w x y k', 'k xir y']) expect(await find({ q })).toEqual(['kq_one']);
    expect(await find({ q: 'w y z' })).toEqual([]);
  });

  test.each(['cd ecija', 'Écija C.D.'])('%s finds the club however it is punctuated', async (q) =>
    expect(await find({ q })).toEqual(['dotted', 'undotted']),
  );

  test.each(['nigo', 'inigo ecija', '%', '_', "' OR 1=1 --", '😀', 'ﷺ'.repeat(120)])(
    '%s finds no one',
    async (q) => expect(await find({ q })).toEqual([]),
  );

  test('match across spaces and short forms, with a whole name first', async () => {
    await server.player({ username: 'longer', displayName: 'Francisco José Vankirk Soler', available: true });
    await server.player({ username: 'whole', displayName: 'Fco. José Van Kirk' });
    for (const q of ['vankirk', 'van kirk', 'francisco jose'])
      expect(await find({ q })).toEqual(['longer', 'whole']);
    expect(await find({ q: 'francisco jose vankirk' })).toEqual(['whole', 'longer']);
  });

  test('follow a change of name', async () => {
    const player = await server.player({ username: 'renamed', displayName: 'Zenobia' });
    await player.patch('/me', { displayName: `Xiomara ${'ﷺ'.repeat(100)}` }).expect(200);
    expect(await find({ q: 'zenobia' })).toEqual([]);
    expect(await find({ q: 'xiomara' })).toEqual(['renamed']);
  });
});

test('a suggested specialty is found by its code or in either language, and free text by its words', async () => {
  const [{ code, es, en }, other] = SPECIALTIES.physio;
  await server.professional({ username: 'suggested', specialty: es });
  await server.professional({ username: 'other', specialty: other.en });
  await server.professional({ username: 'own_words', specialty: 'Ecografía de hombro' });
  for (const specialty of [code, es.toUpperCase(), en])
    expect(await find({ specialty })).toEqual(['suggested']);
  expect(await find({ specialty: 'hombro ecografia' })).toEqual(['own_words']);
});

test('history filters find a career, and federated and played at must be the same spell', async () => {
  const player = await server.player({ username: 'career' });
  const runnerUp = await server.player({ username: 'runner_up' });
  const add = (actor: Actor, entry: object) =>
    actor.post('/me/history', { kind: 'club', season: '2020/21', ...entry }).expect(201);
  await add(player, { name: 'UD Peñalta', federated: true });
  const { body: spell } = await add(player, { name: 'Atlético Riachuelo' });
  await add(player, { kind: 'trophy', name: 'Copa Inventada' });
  await add(runnerUp, { kind: 'trophy', name: 'Copa Inventada', result: 'runner_up' });

  for (const query of [
    { playedAt: 'penalta U.D.' },
    { playedAt: 'riach', hasTitle: true },
    { playedAt: 'peñalta', federated: true, q: 'career' },
    { federated: true },
    { hasTitle: true },
  ])
    expect(await find(query)).toEqual(['career']);
  for (const query of [
    { playedAt: 'riachuelo', federated: true },
    { playedAt: 'atletico peñalta' },
    { playedAt: 'copa' },
    { confirmed: true },
  ])
    expect(await find(query)).toEqual([]);

  const club = await server.club({ displayName: 'Riachuelo Balompié', verified: true });
  await player.patch(`/me/history/${spell.id}`, { clubId: club.id, version: spell.version }).expect(200);
  await player.post(`/me/history/${spell.id}/confirmation`).expect(200);
  await club.patch(`/confirmations/${spell.id}`, { confirmation: 'confirmed' }).expect(200);
  expect(await find({ confirmed: true })).toEqual(['career']);
  expect(await find({ confirmed: true, playedAt: 'balompie' })).toEqual(['career']);
  expect(await find({ confirmed: true, playedAt: 'peñalta' })).toEqual([]);
});

describe('paging', () => {
  let crowd: Actor[];
  const byId = (a: Actor, b: Actor) => (a.id < b.id ? -1 : 1);
  const place = { lat: 42.6, lng: -5.56 };
  const QUERIES = [{ q: 'mar' }, { region: 'ES-LE' }, { ageMin: 50 }, { ...place, radiusKm: 5 }];
  beforeAll(async () => {
    const fields = { displayName: 'Mar María Martín', region: 'ES-LE', ...place };
    crowd = await times(44, (index) => server.player({ ...fields, birthDate: `196${index % 3}-01-01` }));
    crowd.push(await server.player({ ...fields, username: 'mar', birthDate: '1960-01-01' }));
  });

  test.each(QUERIES)('%j gives everyone once, 20 a page', async (query) => {
    expect((await scout.get('/search', query)).body.items).toHaveLength(20);
    const expected = usernames(crowd.toSorted(byId));
    // The last to sign up has the username searched for.
    expect(await find(query)).toEqual(query.q ? ['mar', ...expected.slice(0, -1)] : expected);
  });

  test('an exact username comes first', async () => {
    expect((await scout.get('/search', { q: '@Mar' })).body.items[0].username).toBe('mar');
  });

  test('blocks hide both ways and leave the pages full', async () => {
    const viewer = await server.club();
    const blocked = crowd.filter((_, index) => index % 2 === 0);
    for (const [index, { id }] of blocked.entries()) {
      const [blockerId, blockedId] = index % 2 ? [id, viewer.id] : [viewer.id, id];
      await server.db.orm.insert(Block, { blockerId, blockedId, createdAt: 0 });
    }
    for (const query of QUERIES) {
      expect((await viewer.get('/search', query)).body.items).toHaveLength(20);
      expect(await find(query, viewer)).toEqual(
        usernames(crowd.filter((one) => !blocked.includes(one)).sort(byId)),
      );
    }
  });

  test('neither a card nor a cursor tells where someone is or when they were born', async () => {
    const query = { lat: 42.61, lng: -5.57, radiusKm: 5 };
    const { body, text } = await scout.get('/search', query).expect(200);
    expect(body.items[0].distanceKm).toBe(1);
    expect(text).not.toMatch(/"(lat|lng|birthDate|email|gap)"/);
    expect(Buffer.from(body.nextCursor, 'base64url').toString()).not.toContain(body.items[19].id);
    await scout.get('/search', { ...query, lat: 42.62, cursor: body.nextCursor }).expect(400);
  });
});

test.each([
  ['sport', { sport: 'curling' }],
  ['position', { position: 'sweeper_keeper' }],
  ['ageMax', { ageMin: 30, ageMax: 20 }],
  ['lat', { radiusKm: 20 }],
  ['lng', { lat: 40 }],
  ['radiusKm', { lat: 40, lng: -3, radiusKm: 5000 }],
  ['sort', { sort: 'cheapest' }],
  ['sort', { sort: 'nearest' }],
  ['region', { region: 'ES-M,ES-XX' }],
  ['region', { region: REGION_CODES.slice(0, 11).join() }],
  ['heightMin', { heightMin: 2 }],
  ['q', { q: 'a\0b' }],
  ['cursor', { cursor: 'made-up' }],
])('a bad %s is refused by name', async (field, query) => {
  const { body } = await scout.get('/search', query).expect(400);
  expect(body.fields).toHaveProperty(field);
});
