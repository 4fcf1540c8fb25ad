import { matchesName } from '@cantera/domain/common/words';
import fc from 'fast-check';
import { everyPage, useServer, type Actor } from '../../test/harness';
import { seed } from '../seed/seed';
import { Criteria } from './criteria';
import { SAMPLE_SIZE, WalkChooser } from './walk-chooser';
import { walksOf } from './walks';

const server = useServer();
let scout: Actor;
beforeAll(async () => {
  await seed(server.app, SAMPLE_SIZE);
  scout = await server.club();
}, 120_000);
afterEach(() => jest.restoreAllMocks());

test.each([
  [{ q: 'García Xoel' }, 'word nxoel'],
  [{ q: 'García', region: 'ES-SO' }, 'region'],
  [{ region: 'MX-CMX', position: 'quarterback' }, 'position'],
  [{ sport: 'football', ageMin: 45, ageMax: 46 }, 'birthYear'],
  [{ role: 'player', branch: 'mixed' }, 'branch'],
] as const)('%j starts from its rarest filter', async (filters, name) => {
  const walks = walksOf(new Criteria(filters, new Date().toISOString().slice(0, 10)));
  expect((await server.app.get(WalkChooser).shortest(walks)).name).toBe(name);
});

test('every walk finds each match once, though the choice changes between pages', async () => {
  const everyone = await everyPage(scout, '/search');
  let turn = 0;
  jest
    .spyOn(server.app.get(WalkChooser), 'shortest')
    .mockImplementation(async (walks) => walks[turn++ % walks.length]);
  const anyFilters = fc
    .subarray(
      Object.entries({
        q: 'ma ga',
        sport: 'football',
        region: 'MX-CMX',
        branch: 'women',
        verified: true,
        ageMax: 19,
      }),
      { minLength: 2, maxLength: 3 },
    )
    .map(Object.fromEntries);

  await fc.assert(
    fc.asyncProperty(anyFilters, async (filters) => {
      const { q = '', ageMax, ...exact } = filters;
      const expected = everyone.filter(
        (card) =>
          matchesName(`${card.displayName} ${card.username}`, q) &&
          (!ageMax || card.age <= ageMax) &&
          Object.entries(exact).every(([field, value]) => card[field] === value),
      );
      for (let walk = 0; walk <= Object.keys(filters).length; walk++) {
        const found = await everyPage(scout, '/search', filters);
        expect(found.map(({ id }) => id).sort()).toEqual(expected.map(({ id }) => id).sort());
      }
    }),
    { seed: 20_270_107, numRuns: 12 },
  );
}, 60_000);
