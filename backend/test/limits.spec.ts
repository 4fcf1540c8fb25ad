// Limits at and just past their edge. Those of text fields are in routes/bad-input.spec.ts.
import { REGION_OUTLINES } from '@cantera/domain/geography/outlines';
import { once } from 'node:events';
import { request } from 'node:http';
import { times, useServer, type Actor } from './harness';
import { offerFields } from './offers';

const MB = 2 ** 20;
const KM_PER_DEGREE = 111.195;

describe('sizes, ages and distances', () => {
  const server = useServer({ MIN_AGE_MX: '16' });

  test.each([
    ['player', 'ES', 14],
    ['player', 'MX', 16],
    ['professional', 'ES', 18],
  ] as const)('a %s in %s must have turned %d', async (accountType, country, age) => {
    const person = await server[accountType]({ country });
    server.clock.set('2030-06-15T12:00:00Z');
    const { body } = await person.patch('/me', { birthDate: `${2030 - age}-06-16` }).expect(400);
    expect(body.fields.birthDate).toContain(String(age));
    await person.patch('/me', { birthDate: `${2030 - age}-06-15` }).expect(200);
  });

  test('a player cannot move to a country whose minimum age she has not reached', async () => {
    const player = await server.player();
    const move = () => player.patch('/me', { country: 'MX', region: 'MX-JAL' });
    server.clock.set('2030-06-15T12:00:00Z');
    await player.patch('/me', { birthDate: '2014-06-16' }).expect(200);
    expect((await move().expect(400)).body.fields.country).toContain('16');
    server.clock.set('2030-06-16T12:00:00Z');
    await move().expect(200);
  });

  test('a pin may be 50 km outside its region', async () => {
    const club = await server.club();
    const madrid = REGION_OUTLINES.features.find(({ properties }) => properties.code === 'ES-M');
    const pointsOf = (numbers: number[]) =>
      numbers.flatMap((lng, index) => (index % 2 ? [] : { lng, lat: numbers[index + 1] }));
    const [tip] = pointsOf(madrid.geometry.coordinates.flat(3) as number[]).sort((a, b) => b.lat - a.lat);
    const northBy = (km: number) =>
      club.post('/offers', offerFields({ lng: tip.lng, lat: tip.lat + km / KM_PER_DEGREE }));
    await northBy(49.9).expect(201);
    expect((await northBy(50.1).expect(400)).body.fields.lat).toContain('50 km');
  });

  test("a trophy's name takes 120 characters", async () => {
    const club = await server.club();
    const add = (length: number) =>
      club.post('/me/history', { kind: 'trophy', name: 'ñ'.repeat(length), season: '2020' });
    await add(120).expect(201);
    expect((await add(121).expect(400)).body.fields.name).toContain('120');
  });

  test('a paste or an import takes 500 entries', async () => {
    const player = await server.player();
    const entries = Array.from({ length: 501 }, (_, index) => ({
      kind: 'club',
      name: `Peñón F${index}`,
      season: '2019/20',
    }));
    const lines = entries.map(({ name, season }) => `${name} ${season}`);
    const preview = (count: number) =>
      player.post('/me/history/import/preview', { text: lines.slice(0, count).join('\n') });
    expect((await preview(500).expect(200)).body.rows).toHaveLength(500);
    expect((await preview(501).expect(400)).body.message).toContain('500');
    await player.post('/me/history/import', { entries: entries.slice(0, 500) }).expect(201, { added: 500 });
    expect((await player.post('/me/history', entries[500]).expect(400)).body.message).toContain('500');
  });

  test.each([
    ['video', 'video/mp4', 200],
    ['id_document', 'image/jpeg', 20],
  ])('the server counts the bytes of a %s (%s) up to %d MB', async (kind, contentType, limit) => {
    const player = await server.player();
    const send = async (bytes: number) => {
      const { body: target } = await player.post('/media/uploads', { kind, contentType, size: limit * MB });
      const headers = { Authorization: `Bearer ${player.token()}`, 'Transfer-Encoding': 'chunked' };
      const sending = request(server.url + target.uploadUrl, { method: 'PUT', headers });
      const [reply] = await once(sending.end(Buffer.alloc(bytes)), 'response');
      return [reply.statusCode, (await reply.toArray()).join('')];
    };
    expect(await send(limit * MB)).toEqual([204, '']);
    expect(await send(limit * MB + 1)).toEqual([413, expect.stringContaining(`${limit * MB} bytes`)]);
  });
});

describe('requests a minute', () => {
  const server = useServer({ RATE_LIMITS: 'on' });

  async function expectAllowance(limit: number, call: () => ReturnType<Actor['get']>, status: number) {
    for (let sent = 0; sent < limit; sent += 10) await times(10, () => call().expect(status));
    expect((await call().expect(429)).body.message).toContain(`limit of ${limit} `);
  }

  test('an account makes 1,200, which leaves its neighbours on the address their own', async () => {
    const [busy, neighbour] = await times(2, () => server.moderator());
    await expectAllowance(1200, () => busy.get('/me'), 200);
    await neighbour.get('/me').expect(200);
  });

  test('an account starts 30 uploads', async () => {
    const player = await server.player();
    const input = { kind: 'photo', contentType: 'image/jpeg', size: 1 };
    await expectAllowance(30, () => player.post('/media/uploads', input), 201);
  });

  test('an address tries 100 sign-ups', async () => {
    await expectAllowance(100, () => server.visitor.post('/auth/signup', {}), 400);
  });
});
