import fc from 'fast-check';
import { checkInput } from '../../input/check';
import { readEntry } from '../entry-rules';
import { awkwardText } from './fixtures/awkward-text';
import { entriesOf, outcomeOf, OWNER, rowsOf } from './fixtures/reading';
import { ImportedEntry } from './inputs';
import { PASTE_MAX } from './limits';

const HEADERS = [
  '',
  'Palmarés\n',
  'Club\tTemporada\tLiga\tCopa\tTotal\nPJ\tGoles\tPJ\tGoles\tPJ\tGoles\n',
  'Título\tClub\tAño\n',
  'Temporada Club PJ Goles\n',
  'Season\tDate\tLeft\tJoined\tFee\n',
  'Tipo,Nombre,Temporada,Deporte,Ganado con,Goles\n',
];

test('no text makes the reader throw or lose a line, and what it offers can be saved', () => {
  fc.assert(
    fc.property(fc.constantFrom(...HEADERS), awkwardText(60), (header, body) => {
      const text = header + body;
      const rows = rowsOf(text);
      const covered = rows.flatMap((row) => row.text.split('\n').map((_part, index) => row.line + index));
      const lines = text
        .split(/\r\n?|\n/)
        .flatMap((line, index) => (/[\p{L}\p{N}]/u.test(line) ? index + 1 : []));
      // A quoted cell may span more lines than a row shows.
      if (!text.includes('"')) expect(covered).toEqual(expect.arrayContaining(lines));

      const offered = rows.flatMap((row) =>
        'entry' in row ? row.entry : 'draft' in row && row.acceptable ? row.draft : [],
      );
      for (const { kind, ...entry } of offered) {
        expect(checkInput(ImportedEntry, { kind, ...entry }, 'refuse').faults).toEqual({});
        if (kind !== 'stats') expect(readEntry({ kind, ...entry }, OWNER).faults).toEqual({});
      }
    }),
    { seed: 3, numRuns: 3000 },
  );
});

const UNITS = [
  '"',
  ',"',
  '"\n',
  ' ',
  '\t',
  ',',
  '(',
  '[',
  '1',
  '1-',
  '2019 ',
  '2019 a,',
  '- ',
  'a,',
  'Apertura ',
  'total ',
  '\t1',
  '\ufdfa',
  '9 goles ',
  'Club\n',
];

test.each(UNITS)('the longest paste of nothing but %j gets a reply in proportion', (unit) => {
  const fill = (block: string) => block.repeat(PASTE_MAX / block.length);
  for (const text of [
    fill(unit),
    fill(`x${unit.repeat(990 / unit.length)}x\n`),
    'Club Uno\t2019'.padEnd(PASTE_MAX, unit),
  ])
    expect(JSON.stringify(outcomeOf(text)).length).toBeLessThan(5 * PASTE_MAX);
});

test('a long line with many entries is not repeated in each row', () => {
  const clause = (index: number) => `Club ${'Largo'.repeat(20)} (${1950 + (index % 70)})`;
  const text = Array.from({ length: 500 }, (_, index) => clause(index)).join(', ');
  const rows = rowsOf(text);
  expect(rows).toHaveLength(500);
  expect(JSON.stringify(rows).length).toBeLessThan(5 * text.length);
});

test('each limit is named for itself', () => {
  expect(entriesOf('Peñón 2019\n'.repeat(500))).toHaveLength(500);
  expect(outcomeOf('Peñón 2019\n'.repeat(501))).toBe('entries');
  expect(rowsOf('Clubes\n'.repeat(2000))).toHaveLength(2000);
  expect(outcomeOf('Clubes\n'.repeat(2001))).toBe('lines');
  expect(outcomeOf('Peñón 2019\n'.repeat(2001))).toBe('lines');
  expect(outcomeOf('Peñón 2019'.padEnd(PASTE_MAX + 1, '\n'))).toBe('characters');
});

test("an export's header lends its larger limit to the export's rows only", () => {
  const row = `Club,Peñón,2019,Fútbol,${'x'.repeat(500)}\n`;
  const exported = `Tipo,Nombre,Temporada,Deporte,Nota\n${row.repeat(400)}`;
  expect(entriesOf(exported)).toHaveLength(400);
  expect(outcomeOf(exported + `${'x'.repeat(1000)}\n`.repeat(101))).toBe('characters');
});
