import {
  activeFilters,
  changeFilters,
  isSameSearch,
  removing,
  replacing,
  startingSearch,
  type Filters,
} from './editing';

const account = { sport: 'football', region: 'ES-M', branch: null, categoryCode: null } as const;

test.each([
  [{ branch: 'women' }, 'women'],
  [{ categoryCode: 'liga_f' }, 'women'],
  [{ branch: 'mixed' }, undefined],
  [{}, undefined],
] as const)('an account with %j starts its search on the branch %s', (fields, branch) => {
  expect(startingSearch({ ...account, ...fields })).toEqual({ sport: 'football', region: 'ES-M', branch });
});

test('a change takes with it what no longer makes sense', () => {
  const keeper: Filters = { sport: 'football', position: 'goalkeeper', heightMin: 180, verified: true };
  expect(changeFilters(keeper, { role: 'physio' })).toEqual({
    sport: 'football',
    role: 'physio',
    verified: true,
  });
  expect(changeFilters(keeper, removing('sport'))).toEqual({ heightMin: 180, verified: true });
  expect(changeFilters({ lat: 40, lng: -3, radiusKm: 20, sort: 'nearest' }, removing('radius'))).toEqual({});
});

test('replacing the filters keeps the name and the order', () => {
  const before: Filters = { q: 'ana', sort: 'newest', sport: 'football', forMe: true, ageMin: 18 };
  const after = changeFilters(before, replacing({ sport: 'handball', position: 'pivot' }));
  expect(after).toEqual({ q: 'ana', sort: 'newest', sport: 'handball', position: 'pivot' });
  expect(activeFilters(after)).toEqual(['sport', 'position']);
});

test('searches are the same whatever their order, and not with one filter more', () => {
  expect(isSameSearch({ sport: 'football' }, { sort: 'newest', sport: 'football' })).toBe(true);
  expect(isSameSearch({ sport: 'football' }, { sport: 'football', verified: true })).toBe(false);
});
