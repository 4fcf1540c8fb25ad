import { branchOf, catalogOf, LEAGUES, positionLabel, SPORT_CATALOGS } from './sports';

test('sports that share a category code agree on what it implies', () => {
  for (const { code, band, branch } of SPORT_CATALOGS.flatMap(({ categories }) => categories))
    expect([code, band, branch]).toEqual([code, LEAGUES.get(code)?.band, LEAGUES.get(code)?.branch]);
});

test.each([
  [null, 'liga_f', 'women'],
  [null, 'mx_liga_mx_femenil', 'women'],
  [null, 'tercera_federacion', 'men'],
  [null, 'liga_universitaria', null],
  [null, 'liga_local', null],
  [null, 'senior', null],
  ['mixed', 'liga_f', 'mixed'],
] as const)('branch %s in %s counts as %s', (branch, categoryCode, implied) =>
  expect(branchOf({ branch, categoryCode })).toBe(implied),
);

test("positions read in the feminine for women, in each country's words", () => {
  const striker = catalogOf('football').positions.find(({ code }) => code === 'striker')!;
  expect(positionLabel(striker, 'es', 'ES', 'women')).toBe('Delantera centro');
  expect(positionLabel(striker, 'es', 'MX', 'women')).toBe('Centro delantera');
  expect(positionLabel(striker, 'es', 'ES', 'mixed')).toBe('Delantero centro');
  expect(positionLabel(striker, 'en', 'ES', 'women')).toBe('Striker');
});
