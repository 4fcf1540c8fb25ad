import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { parse, unparse } from 'papaparse';
import { readEntry } from '../entry-rules';
import historyCases from '../fixtures/history-cases.json';
import pasteCases from '../fixtures/paste-cases.json';
import { entriesOf, OWNER, rowsOf } from './fixtures/reading';

test.each(historyCases.pastes)('$name', ({ text, entries, problemLines = [] }) => {
  expect(entriesOf(text)).toMatchObject(entries.map((entry) => readEntry(entry as never, OWNER).facts));
  expect(rowsOf(text).flatMap((row) => ('problem' in row ? row.line : []))).toEqual(problemLines);
});

test.each(pasteCases.cases)('not misread: $kind', ({ text, want, wantStats }) => {
  const entries = entriesOf(text);
  expect(rowsOf(text).filter((row) => 'problem' in row)).toEqual([]);
  expect(entries).toMatchObject(
    want.map((entry) => ({
      endSeason: null,
      current: false,
      spellType: entry.kind === 'club' ? 'team' : null,
      ...entry,
    })),
  );
  if (!wantStats) return;
  expect(entries.flatMap(({ stats }) => stats)).toEqual(
    wantStats.map(({ season, games, goals }) => ({
      season,
      values: [
        { metricCode: 'matches_played', value: games },
        { metricCode: 'goals', value: goals },
      ],
    })),
  );
});

test('a problem row carries its cause, an example and what could be read', () => {
  expect(
    rowsOf('Club;Temporada;Categoría\n"Dos\nlíneas";2010;\nCD Peñón;01/12/2011;Cadete')[2],
  ).toMatchObject({
    line: 4,
    field: 'season',
    problem: { en: expect.stringMatching(/date.*2011\/12/), es: expect.stringMatching(/fecha.*2011\/12/) },
    draft: { name: 'CD Peñón', season: '01/12/2011', categoryCode: 'cadete' },
  });
});

describe('the sample career, saved another way', () => {
  const sample = readFileSync(join(__dirname, '../fixtures/sample-career.csv'), 'utf8');
  const table = parse<string[]>(sample.trim()).data;
  const lowerCased = (text: string) => JSON.stringify(entriesOf(text)).toLowerCase();

  test('is six entries', () => expect(entriesOf(sample)).toHaveLength(6));

  test.each(
    Object.entries({
      tabs: unparse(table, { delimiter: '\t' }),
      semicolons: unparse(table, { delimiter: ';' }),
      bars: unparse(table, { delimiter: '|' }),
      'every cell quoted': unparse(table, { quotes: true }),
      'old Mac line ends': unparse(table, { newline: '\r' }),
      'columns reversed': unparse(table.map((row) => row.toReversed())),
      'full-width digits': sample.replace(/\d/g, (digit) => String.fromCharCode(0xff10 + Number(digit))),
      'upper case': sample.toUpperCase(),
      'decomposed accents': sample.normalize('NFD'),
      'no-break spaces and a byte-order mark': `\ufeff${sample.replaceAll(' ', '\u00a0')}`,
      'title rows': `Ficha de Ana Ruiz,,,,,\nTrayectoria 2014-2026\n\n${sample}`,
      'empty rows': sample.replaceAll('\n', '\n,,,,,\n\n'),
    }),
  )('with %s', (_name, text) => {
    expect(lowerCased(text)).toBe(lowerCased(sample));
    expect(rowsOf(text).filter((row) => 'problem' in row)).toEqual([]);
  });
});
