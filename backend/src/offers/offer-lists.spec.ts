import { everyPage, useServer } from '../../test/harness';
import { applyTo, offerFields, publishOffer } from '../../test/offers';

const server = useServer();
const idsOf = (offers: { id: string }[]) => offers.map(({ id }) => id);

test.each([[{ region: 'ES-M' }], [{ lat: 40.4, lng: -3.7, radiusKm: 10 }]])(
  'each filter narrows the offers of %j, whose cards carry fit and applied',
  async (area) => {
    const club = await server.club({ plan: 'gold' });
    const player = await server.player({ positionCode: 'goalkeeper', level: 'amateur' });
    const league = 'primera_division';
    const criteria = { positionCode: 'goalkeeper', categoryCode: league, level: 'regional', branch: 'women' };
    const keeper = await publishOffer(club, { ...criteria, ageMin: 18 });
    const physio = await publishOffer(club, { sport: 'handball', targetRole: 'physio' });
    await publishOffer(club, { region: 'ES-B', lat: 41.39, lng: 2.16 });
    await applyTo(player, keeper);
    const listed = async (filters: object) =>
      (await everyPage(player, '/offers', { ...area, ...filters })).filter(
        ({ clubId }) => clubId === club.id,
      );

    expect(idsOf(await listed({ sort: 'newest' }))).toEqual([physio, keeper]);
    for (const filters of [{ sport: 'handball' }, { role: 'physio' }])
      expect(idsOf(await listed(filters))).toEqual([physio]);
    for (const filters of [
      { position: 'goalkeeper' },
      { category: 'senior' },
      { level: 'regional' },
      { branch: 'women' },
    ])
      expect(idsOf(await listed(filters))).toEqual([keeper]);
    expect(await listed({ role: 'player' })).toMatchObject([
      {
        applied: true,
        fit: {
          sport: true,
          role: true,
          position: true,
          category: false,
          level: false,
          branch: false,
          age: true,
        },
      },
    ]);
  },
);

test('the newest is the last published for the first time, and its card has its place', async () => {
  const [club, player] = [await server.club(), await server.player()];
  const { body: draft } = await club.post('/offers', offerFields({ place: 'Campo del Prado' })).expect(201);
  const earlier = await publishOffer(club);
  server.clock.advance(1000);
  await club.post(`/offers/${draft.id}/publish`).expect(200);
  server.clock.advance(1000);
  for (const step of ['close', 'publish']) await club.post(`/offers/${earlier}/${step}`).expect(200);
  expect(await everyPage(player, '/offers', { clubId: club.id })).toMatchObject([
    { id: draft.id, place: 'Campo del Prado' },
    { id: earlier, place: null },
  ]);
});

test.each([
  [{ lat: 40 }],
  [{ radiusKm: 20 }],
  [{ lat: 40, lng: -3, radiusKm: 201 }],
  [{ lat: 40, lng: -3, cursor: 'nonsense' }],
  [{ region: 'ES-M', cursor: 'nonsense' }],
  [{ region: 'ES-XX' }],
  [{ sort: 'cheapest' }],
  [{ clubId: 'nonsense' }],
])('%j is a 400', async (query) => {
  await (await server.player()).get('/offers', query).expect(400);
});
