import { everyPage, useServer } from '../../test/harness';
import { applyTo, publishOffer } from '../../test/offers';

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

    expect(idsOf(await listed({})).sort()).toEqual([keeper, physio]);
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

test.each([
  [{ lat: 40 }],
  [{ radiusKm: 20 }],
  [{ lat: 40, lng: -3, radiusKm: 201 }],
  [{ lat: 40, lng: -3, cursor: 'nonsense' }],
  [{ region: 'ES-M', cursor: 'nonsense' }],
  [{ region: 'ES-XX' }],
])('%j is a 400', async (query) => {
  await (await server.player()).get('/offers', query).expect(400);
});
