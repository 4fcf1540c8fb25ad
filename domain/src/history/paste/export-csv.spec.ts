import fc from 'fast-check';
import { parse, unparse } from 'papaparse';
import { historyCategoriesOf } from '../../catalog/history-categories';
import { PRO_ROLES, SPORTS, type Sport } from '../../catalog/enums';
import { catalogOf } from '../../catalog/sports';
import { readEntry } from '../entry-rules';
import { ENTRY_KINDS, SPELL_TYPES, TROPHY_RESULTS } from '../enums';
import type { EntryFacts, StatLine } from '../replies';
import { exportCsv } from './export-csv';
import { awkwardText } from './fixtures/awkward-text';
import { brief, entriesOf, OWNER, rowsOf } from './fixtures/reading';

const text = awkwardText(8)
  .map((typed) => typed.replace(/[\0\p{Cs}\ufffd]/gu, '').trim())
  .filter(Boolean);

const factsIn = (sport: Sport) =>
  fc
    .record({
      kind: fc.constantFrom(...ENTRY_KINDS),
      name: fc.oneof(text, fc.constant('CD Ribera')),
      season: fc.constantFrom('2011/12', '2010', 'Verano 1997', 'Apertura 2009'),
      endSeason: fc.constantFrom(null, null, '2011', '2019/20', 'actualidad'),
      categoryCode: fc.constantFrom(null, ...historyCategoriesOf(sport).map(({ code }) => code)),
      role: fc.constantFrom(null, ...PRO_ROLES, ...catalogOf(sport).positions.map(({ code }) => code)),
      federated: fc.boolean(),
      spellType: fc.constantFrom(...SPELL_TYPES),
      result: fc.constantFrom(...TROPHY_RESULTS),
      note: fc.option(text),
      clubId: fc.option(fc.uuid()),
    })
    .map((input) => readEntry({ ...input, sport }, OWNER))
    .filter(({ faults }) => Object.keys(faults).length === 0)
    .map(({ facts }) => facts);

const valuesIn = (sport: Sport) =>
  fc.tuple(fc.subarray(catalogOf(sport).metrics, { minLength: 1 }), fc.nat(1000)).map(([metrics, share]) =>
    metrics.map(({ code, min, max, decimals }) => ({
      metricCode: code,
      value: Number((min + ((max - min) * share) / 1000).toFixed(decimals)),
    })),
  );

const itemArbitrary = fc.constantFrom(...SPORTS).chain((sport) =>
  fc.record({
    facts: factsIn(sport),
    wonIn: fc.option(fc.nat(5)),
    seasons: fc.subarray([null, '2010', '2011/12']),
    values: valuesIn(sport),
  }),
);

const sorted = (values: StatLine['values']) =>
  values.toSorted((a, b) => a.metricCode.localeCompare(b.metricCode));

test('export, then paste, gives the same entries, ties and stats', () => {
  const owners = fc.record({ country: fc.constantFrom('ES', 'MX'), branch: fc.constantFrom(null, 'women') });
  fc.assert(
    fc.property(
      fc.array(itemArbitrary, { maxLength: 6 }),
      fc.constantFrom('es', 'en'),
      owners,
      (items, language, owner) => {
        const spellAt = (index: number | null) => (items[index ?? -1]?.facts.kind === 'club' ? index : null);
        const entries = items.map(({ facts, wonIn }, index) => ({
          ...facts,
          id: String(index),
          spellId: facts.kind === 'trophy' ? (spellAt(wonIn)?.toString() ?? null) : null,
        }));
        // Figures drawn for an entry that is no spell stand alone.
        const stats = items.flatMap(({ facts: { kind, sport }, seasons, values }, index) =>
          seasons
            .filter((season) => season || kind === 'club')
            .map((season) => ({
              sport,
              season,
              values: sorted(values),
              spellId: spellAt(index)?.toString() ?? null,
            })),
        );
        const csv = exportCsv(entries, stats, language);
        expect(rowsOf(csv, owner).filter((row) => 'problem' in row)).toEqual([]);

        const pasted = entriesOf(csv, owner);
        const history = pasted.filter(({ kind }) => kind !== 'stats');
        expect(history).toMatchObject(items.map(({ facts }) => facts));
        const idOf = (ref?: number) => (ref ? String(history.findIndex((entry) => entry.ref === ref)) : null);
        expect(history.map(({ spellRef }) => idOf(spellRef))).toEqual(entries.map(({ spellId }) => spellId));
        const pastedStats = pasted.flatMap(({ kind, sport, stats: lines = [] }, index) =>
          lines.map(({ season, values }) => ({
            sport,
            season,
            values: sorted(values),
            spellId: kind === 'club' ? String(index) : null,
          })),
        );
        expect(pastedStats).toEqual([
          ...stats.filter(({ spellId }) => spellId),
          ...stats.filter(({ spellId }) => !spellId),
        ]);
        expect(
          parse<string[]>(csv)
            .data.flat()
            .filter((cell) => /^[=+\-@\t\r]/.test(cell) && Number.isNaN(Number(cell))),
        ).toEqual([]);
      },
    ),
    { seed: 2, numRuns: 400 },
  );
});

describe('an export that a spreadsheet saved again', () => {
  const entry = (id: string, input: Partial<EntryFacts>) => ({
    ...readEntry({ kind: 'club', name: 'CD Peñón', season: '2010/11', ...input }, OWNER).facts,
    id,
  });
  const values = [
    { metricCode: 'minutes_played', value: 2000 },
    { metricCode: 'pass_accuracy', value: 12.5 },
  ];
  const csv = exportCsv(
    [
      entry('a', { endSeason: '2012/13' }),
      entry('b', { kind: 'trophy', name: 'Copa', season: '2012', spellId: 'a' }),
    ],
    [{ sport: 'football', season: '2011/12', spellId: 'a', values }],
    'es',
  );
  const briefs = (saved: string) => rowsOf(saved).map(brief);

  test('reads the same with semicolons and local numbers', () => {
    const local = parse<string[]>(csv).data.map((row) =>
      row.map((cell) => ({ '2000': '2.000', '12.5': '12,5' })[cell] ?? cell),
    );
    expect(briefs(unparse(local, { delimiter: ';' }))).toEqual([
      'header',
      'CD Peñón | 2010/11..2012/13 | 2011/12: minutes_played 2000, pass_accuracy 12.5',
      'joined',
      'Copa | 2012 | champion | with CD Peñón',
    ]);
  });

  test.each([
    ['2010/11', 'nov-10', 1, 'mend season: CD Peñón'],
    ['2010/11', '01/11/2010', 1, 'mend season: CD Peñón'],
    ['2011/12', '40878', 2, 'mend season: CD Peñón'],
    ['12.5', '12-may', 1, 'doubt stats: CD Peñón | 2010/11..2012/13 | 2011/12: minutes_played 2000'],
    ['Peñón', 'PeÃ±Ã³n', 1, 'mend name: CD PeÃ±Ã³n'],
  ])('asks about %s turned into %s', (cell, mangled, row, expected) =>
    expect(briefs(csv.replaceAll(cell, mangled))[row]).toBe(expected),
  );

  test('keeps the figures of a row whose season is to be mended, and their spell', () => {
    const [, spell, stats] = rowsOf(csv.replace('2011/12', 'dic-11'));
    expect(spell).toMatchObject({ entry: { ref: 2 } });
    expect(stats).toMatchObject({ draft: { kind: 'stats', spellRef: 2, stats: [{ values }] } });
  });
});
