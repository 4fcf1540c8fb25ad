import { categoriesWithin } from '@cantera/domain/catalog/sports';
import { kmBetween } from '@cantera/domain/geography/distance';
import fc from 'fast-check';
import { everyPage, useServer } from '../../test/harness';
import { applyTo, offerFields, publishOffer } from '../../test/offers';
import { insertMany } from '../common/database/insert-many';
import { newId } from '../common/ids';
import { derivedColumnsOf } from './derived-columns';
import { OfferRecord } from './entities/offer.entity';

const server = useServer();
const idsOf = (offers: { id: string }[]) => offers.map(({ id }) => id);

test('nearby paging equals brute-force haversine', async () => {
  const [club, player] = [await server.club(), await server.player()];
  const around = (degrees: number) =>
    fc.record({
      lat: fc.integer({ min: -1e5, max: 1e5 }).map((step) => 19.4 + (step * degrees) / 1e5),
      lng: fc.integer({ min: -1e5, max: 1e5 }).map((step) => -99.1 + (step * degrees) / 1e5),
    });
  const sport = fc.constantFrom('football', 'baseball');
  const shapes = fc.record({
    pin: fc.oneof(around(0.05), around(2), fc.constant({ lat: 19.4, lng: -99.1 })),
    sport,
    status: fc.constantFrom('open', 'open', 'open', 'draft', 'closed'),
    expired: fc.constantFrom(false, false, false, true),
  });
  const offers = fc.sample(shapes, { seed: 7, numRuns: 400 }).map(({ pin, expired, ...shape }) => {
    const fields = offerFields({
      ...pin,
      ...shape,
      region: 'MX-CMX',
      ...(expired && { closesAt: '2020-01-01' }),
    });
    const offer = {
      ...fields,
      id: newId(),
      clubId: club.id,
      createdAt: 0,
      publishedAt: 0,
      place: null,
    } as OfferRecord;
    return { ...offer, ...derivedColumnsOf(offer) };
  });
  await insertMany(server.db, OfferRecord, offers);

  const radius = fc.integer({ min: 5, max: 200 });
  const property = fc.asyncProperty(around(1), radius, fc.option(sport), async (centre, radiusKm, wanted) => {
    const expected = offers
      .filter(
        ({ status, endsAt, sport }) =>
          status === 'open' && endsAt > Date.now() && sport === (wanted ?? sport),
      )
      .map(({ id, ...pin }) => ({ id, km: kmBetween(centre, pin) }))
      .filter(({ km }) => km <= radiusKm)
      .sort((a, b) => a.km - b.km || (a.id < b.id ? -1 : 1));
    const listed = await everyPage(player, '/offers', { ...centre, radiusKm, sport: wanted });
    expect(idsOf(listed).sort()).toEqual(idsOf(expected).sort());
    // Pins at the same distance may come in either order.
    listed.forEach((offer, index) => {
      expect(kmBetween(centre, offer)).toBeCloseTo(expected[index].km, 5);
      expect(offer.distanceKm).toBe(Math.round(expected[index].km));
    });
  });
  await fc.assert(property, { seed: 11, numRuns: 25 });

  const open = offers.filter(({ status, endsAt }) => status === 'open' && endsAt > Date.now());
  expect(idsOf(await everyPage(player, '/offers', { region: 'MX-CMX' }))).toEqual(idsOf(open).reverse());
});

test.each([[{ region: 'ES-M' }], [{ lat: 40.4, lng: -3.7, radiusKm: 10 }]])(
  'each filter narrows the offers of %j, whose cards carry fit and applied',
  async (area) => {
    const club = await server.club({ plan: 'gold' });
    const player = await server.player({ positionCode: 'goalkeeper', level: 'amateur' });
    const league = categoriesWithin('senior', 'football')[1];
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
