import fc from 'fast-check';
import { catalogOf, SPORT_CATALOGS } from '../catalog/sports';
import { readEntry } from './entry-rules';
import { readFigure } from './figures';
import type { HistoryEntry, StatEntry } from './replies';
import { inStatOrder, latestLines } from './stat-lines';
import { isSpellAsPlayer } from './stat-rules';
import { inTimelineOrder } from './timeline';

const metrics = SPORT_CATALOGS.flatMap((sport) => sport.metrics);
const metric = (code: string) =>
  metrics.find((each) => each.code === code) ?? catalogOf('football').metrics[0]!;

test.each([
  ['2.000', 'minutes_played', 2000],
  ['2,000', 'minutes_played', 2000],
  ['2 000', 'minutes_played', 2000],
  ["2.430'", 'minutes_played', 2430],
  ['2430 min', 'minutes_played', 2430],
  ['81,5 %', 'pass_accuracy', 81.5],
  ['81.5', 'pass_accuracy', 81.5],
  ['1.204,5', 'innings_pitched', 1204.5],
  ['1,204.5', 'innings_pitched', 1204.5],
  ['.312', 'batting_average', 0.312],
  ['0,312', 'batting_average', 0.312],
  ['1.000', 'batting_average', 1],
  ['1,050', 'on_base_plus_slugging', 1.05],
  ['-12', 'rushing_yards', -12],
  ['2.00.0', 'minutes_played', NaN],
  ['2.000.5', 'minutes_played', NaN],
  ['12 pts', 'goals', NaN],
  ['1e3', 'minutes_played', NaN],
  ['0x10', 'goals', NaN],
  ['', 'goals', NaN],
])('%j as %s is %d', (typed, code, value) => expect(readFigure(typed, metric(code))).toBe(value));

test('every figure reads back as either country writes it', () => {
  const locales = fc.constantFrom('es-ES', 'es-MX', 'de-DE', 'en-US');
  fc.assert(
    fc.property(
      fc.constantFrom(...metrics),
      fc.nat(1000),
      locales,
      fc.boolean(),
      (each, share, tag, padded) => {
        const value = Number(((each.max * share) / 1000).toFixed(each.decimals));
        const typed = value.toLocaleString(tag, { minimumFractionDigits: padded ? each.decimals : 0 });
        expect(readFigure(typed, each)).toBe(value);
      },
    ),
    { seed: 16, numRuns: 2000 },
  );
});

function spell(name: string, season: string, more = {}): HistoryEntry {
  const owner = { accountType: 'player', sport: 'football', today: '2026-03-01' } as const;
  const { facts } = readEntry({ kind: 'club', name, season, ...more }, owner);
  return { ...facts, id: name, confirmation: 'none', confirmedBy: null, club: null, version: 1 };
}

test("the latest figures are a season's lines, the latest club first, or a later spell's total", () => {
  const timeline = inTimelineOrder([
    spell('autumn', '2020/21 - 2022/23'),
    spell('spring', '2022/23 - 2023/24'),
    spell('andalucía', '2022-', { spellType: 'selection' }),
    spell('now', '2024/25 -'),
  ]);
  const latest = (...lines: [string | null, string | null][]) => {
    const stats = lines.map(([season, spellId]): StatEntry => ({
      id: '',
      sport: 'football',
      season,
      spellId,
      metricCode: 'goals',
      value: 1,
    }));
    return latestLines(inStatOrder(stats), timeline, 'football').map((placed) => placed.spell?.name);
  };
  expect(latest()).toEqual([]);
  expect(
    latest(['2021/22', 'autumn'], ['2022/23', 'andalucía'], ['2022/23', 'autumn'], ['2022/23', 'spring']),
  ).toEqual(['spring', 'autumn', 'andalucía']);
  expect(latest(['2021/22', null], [null, 'autumn'])).toEqual(['autumn']);
  expect(latest(['2021/22', null], [null, 'now'])).toEqual(['now']);
});

test("a professional is offered a player's metrics only on a spell as a player", () => {
  const offered = (role: string | null) =>
    (['player', 'professional'] as const).map((type) => isSpellAsPlayer(spell('a', '2020', { role }), type));
  expect([offered(null), offered('goalkeeper'), offered('coach')]).toEqual([
    [true, false],
    [true, true],
    [false, false],
  ]);
});
