import { kmBetween, roughPoint, type Point } from '@cantera/domain/geography/distance';
import fc from 'fast-check';
import sql from 'sql-template-tag';
import { everyPage, useServer, type Actor } from '../../test/harness';
import { User } from '../profiles/entities/user.entity';
import { blankProfile } from '../profiles/blank-profile';
import { Profile } from '../profiles/entities/profile.entity';
import { SearchEntry } from '../search/entities/search-entry.entity';
import { searchRowsOf } from '../search/search-rows';
import { insertMany } from './database/insert-many';
import { newId } from './ids';
import { Nearby, placeColumnsOf } from './nearby';

const server = useServer();
const SEED = 20_240_611;
/** Two cities, and the three places where longitudes misbehave. */
const HUBS: Point[] = [
  { lat: 40.42, lng: -3.7 },
  { lat: 19.43, lng: -99.13 },
  { lat: 39.98, lng: 0 },
  { lat: -16.8, lng: 180 },
  { lat: 89.9, lng: 30 },
];

const offset = fc.integer({ min: -1000, max: 1000 });
/** The smallest spread puts dozens of people on one grid point, so that ties cross pages. */
const anyPoint = fc
  .tuple(fc.constantFrom(...HUBS), fc.constantFrom(0.012, 0.15, 2), offset, offset)
  .map(([hub, spread, north, east]) => ({
    lat: Math.min(90, hub.lat + (spread * north) / 1000),
    lng: ((hub.lng + (spread * east) / 1000 + 540) % 360) - 180,
  }));
const anyCentre = fc.oneof(anyPoint, anyPoint.map(roughPoint));
const anyRadius = fc.integer({ min: 1, max: 200 });
const places = fc
  .sample(anyPoint, { seed: SEED, numRuns: 900, unbiased: true })
  .map((point, index) => ({ ...point, id: newId(), available: index % 3 === 0 }));

function expectBruteForce(
  results: { id: string; distanceKm: number }[],
  points: (Point & { id: string })[],
  centre: Point,
  radiusKm: number,
) {
  const kmOf = new Map(points.map((point) => [point.id, kmBetween(centre, point)]));
  const expected = [...kmOf].filter(([, km]) => km <= radiusKm).sort(([, a], [, b]) => a - b);
  expect(results.map(({ id }) => id).sort()).toEqual(expected.map(([id]) => id).sort());
  // Equally distant results may come in either order.
  results.forEach(({ id }, index) => expect(kmOf.get(id)).toBeCloseTo(expected[index][1], 6));
  expect(results.map(({ distanceKm }) => distanceKm)).toEqual(expected.map(([, km]) => Math.round(km)));
}

test('radius search and its paging equal brute-force haversine', async () => {
  const scout: Actor = await server.club();
  const people = places.map((place) => ({ ...place, ...roughPoint(place) }));
  const profiles = people.map(({ id, ...fields }, index) => ({
    ...blankProfile({
      userId: id,
      username: `p_${index}`,
      accountType: 'player',
      country: 'ES',
      sport: 'football',
    }),
    ...fields,
  }));
  const blankUser = { passwordHash: '', createdAt: 0, suspendedAt: null, deletedAt: null };
  await insertMany(
    server.db,
    User,
    people.map(({ id }) => ({ ...blankUser, id, email: `${id}@example.com` })),
  );
  await insertMany(server.db, Profile, profiles);
  await insertMany(
    server.db,
    SearchEntry,
    profiles.flatMap((profile) => searchRowsOf(profile, [])?.entry ?? []),
  );

  await fc.assert(
    fc.asyncProperty(anyCentre, anyRadius, fc.boolean(), async (centre, radiusKm, available) => {
      const results = await everyPage(scout, '/search', { ...centre, radiusKm, available });
      expectBruteForce(
        results,
        people.filter((one) => one.available || !available),
        centre,
        radiusKm,
      );
    }),
    { seed: SEED, numRuns: 40 },
  );
}, 60_000);

test('so does a search of exact pins, when loading drops most of them', async () => {
  const { db } = server;
  await db.run(
    sql`CREATE TABLE pins (id uuid, cell integer, x double precision, y double precision, z double precision)`,
  );
  await db.transaction(async () => {
    for (const place of places) {
      const { cell, x, y, z } = placeColumnsOf(place);
      await db.run(sql`INSERT INTO pins VALUES (${place.id}, ${cell}, ${x}, ${y}, ${z})`);
    }
  });
  await db.run(sql`CREATE INDEX pins_place ON pins (cell, x, y, z, id)`);
  const kept = places.filter(({ available }) => available);
  const load = async () => new Map(kept.map(({ id }) => [id, { id }]));

  await fc.assert(
    fc.asyncProperty(anyCentre, anyRadius, async (centre, radiusKm) => {
      const search = {
        table: 'pins',
        alias: 'pin',
        idColumn: 'id',
        centre,
        radiusKm,
        where: sql`TRUE`,
        load,
      };
      const results: { id: string; distanceKm: number }[] = [];
      let cursor: string | null = null;
      do {
        const page: { items: typeof results; nextCursor: string | null } = await server.app
          .get(Nearby)
          .page({ ...search, cursor });
        results.push(...page.items);
        cursor = page.nextCursor;
      } while (cursor);
      expectBruteForce(results, kept, centre, radiusKm);
    }),
    { seed: SEED, numRuns: 60 },
  );
}, 60_000);
