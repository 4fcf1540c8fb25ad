import fc from 'fast-check';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { parse, unparse } from 'papaparse';
import { PRO_ROLES, SPORTS } from '../../catalog/enums';
import { catalogOf } from '../../catalog/sports';
import { readEntry } from '../entry-rules';
import { ENTRY_KINDS, SPELL_TYPES, TROPHY_RESULTS } from '../enums';
import cases from '../fixtures/history-cases.json';
import { PASTE_MAX } from './limits';
import { exportCsv } from './export-csv';
import { readPaste, type PasteRow } from './read-paste';

const owner = { accountType: 'player', sport: 'football', country: 'ES', today: '2026-03-01' } as const;
const rowsOf = (text: string) => readPaste(text, owner) as PasteRow[];
const entriesOf = (text: string) => rowsOf(text).flatMap((row) => ('entry' in row ? row.entry : []));

/** A row in a few words: what differs from a plain spell, or the field at fault. */
function brief(row: PasteRow): string {
  if ('skipped' in row) return row.skipped;
  if ('problem' in row) return `mend ${row.field}: ${row.draft.name}`;
  const {
    name,
    season,
    endSeason,
    current,
    spellType,
    result,
    categoryCode,
    role,
    federated,
    wonWith,
    note,
  } = row.entry;
  const seasons = current ? `${season}..` : endSeason ? `${season}..${endSeason}` : season;
  return [
    name,
    seasons,
    spellType !== 'team' && spellType,
    result,
    categoryCode,
    role,
    federated && 'federated',
    wonWith && `with ${wonWith}`,
    note && `note ${note}`,
  ]
    .filter(Boolean)
    .join(' | ');
}

test.each(cases.pastes)('$name', ({ text, entries, problemLines = [] }) => {
  expect(entriesOf(text)).toEqual(entries.map((entry) => readEntry(entry as never, owner).facts));
  expect(rowsOf(text).flatMap((row) => ('problem' in row ? row.line : []))).toEqual(problemLines);
});

test.each([
  ['2019-20 CD Peñón', 'CD Peñón | 2019/20'],
  ['1. CD Peñón – Cadete – 2019/20 – federado', 'CD Peñón | 2019/20 | cadete | federated'],
  ['•\tCD Peñón (2019–20)[3]', 'CD Peñón | 2019/20'],
  ['2015 - 2018: Río Añil (portera)', 'Río Añil | 2015..2018 | goalkeeper'],
  ['2021 - Río Añil', 'Río Añil | 2021'],
  ['2021– Río Añil', 'Río Añil | 2021..'],
  ['2021- Río Añil', 'mend season: Río Añil'],
  ['Río Añil desde 2019', 'Río Añil | 2019..'],
  ['Río Añil (2021-act.)', 'Río Añil | 2021..'],
  ['Río Añil 2021 - actualidad', 'Río Añil | 2021..'],
  ['Río Añil (2000–?)', 'mend season: Río Añil'],
  ['Río Añil 01/12/2011', 'mend season: Río Añil'],
  ['Río Añil, julio 2019 - junio 2021', 'mend season: Río Añil'],
  ['Río Añil, 2015, 2021', 'mend season: Río Añil'],
  ['Río Añil 2015 - 20 partidos', 'Río Añil | 2015'],
  ['Río Añil', 'mend season: Río Añil'],
  ['2019/20', 'mend name: '],
  ['Jugué en el Río Añil de 2015 a 2018', 'Río Añil | 2015..2018'],
  ['Cedido al CD Peñón, temporada 2019/20', 'CD Peñón | 2019/20 | loan'],
  ['Juventud 2000 (2019-20)', 'Juventud 2000 | 2019/20'],
  ['2019-20 Almenara 1912 FC', 'Almenara 1912 FC | 2019/20'],
  ['2019-20 Almenara 1912', 'Almenara 1912 | 2019/20'],
  ['1912 Almenara (2019-20)', '1912 Almenara | 2019/20'],
  ['Almenara 96 - 2019/20', 'Almenara 96 | 2019/20'],
  ['CD 1º de Mayo 2010-2015', 'CD 1º de Mayo | 2010..2015'],
  ['Juvenil A 2019/20', 'Juvenil A | 2019/20'],
  ['Peñón Sub-19 2019', 'Peñón Sub-19 | 2019'],
  ['Selección Andaluza Sub-16 2018', 'Selección Andaluza Sub-16 | 2018 | selection'],
  ['Río Añil 2019-20 (campeón de liga)', 'Río Añil | 2019/20 | note campeón de liga'],
  ['Campeón de la Copa del Valle 2019 con el Río Añil', 'Copa del Valle | 2019 | champion | with Río Añil'],
  ['Campeón Apertura 2021 con Halcones', 'Apertura | Apertura 2021 | champion | with Halcones'],
  ['Valley Cup runner-up: 2012–13', 'Valley Cup | 2012/13 | runner_up'],
  ['Ascenso a Tercera 2018/19', 'Ascenso a Tercera | 2018/19 | promotion'],
  ['Máxima goleadora 2022', 'Máxima goleadora | 2022 | individual'],
  ['Copa de Verano 2019', 'Copa de Verano | 2019 | champion'],
  ['Jugadora del año 2019', 'Jugadora del año | 2019 | individual'],
  ['Premios del Deporte 2019', 'Premios del Deporte | 2019 | individual'],
  ['Total Fútbol 2019-20', 'Total Fútbol | 2019/20'],
  ['Fuente Clara 2019-20', 'Fuente Clara | 2019/20'],
  ['Mundial FC 2019-20', 'Mundial FC | 2019/20'],
  ['Copa del Valle 2012-2015', 'mend season: Copa del Valle'],
  ['🥈 Liga Municipal 2022', 'Liga Municipal | 2022 | runner_up'],
  ['[12/3/24, 10:15] Ana: ⚽ *Río Añil* 2019/20', 'Río Añil | 2019/20'],
  ['12/3/24, 10:15 - Ana: Río Añil 2019/20', 'Río Añil | 2019/20'],
  ['Palmarés: Liga del Valle 2019', 'Liga del Valle | 2019 | champion'],
  ['Río Añil,2015,2018', 'Río Añil | 2015..2018'],
  ['Río Añil;2015;actualidad', 'Río Añil | 2015..'],
  ['España\tRío Añil\t2015-16\t30\t1980', 'Río Añil | 2015/16 | note España'],
  ['2015-16\tRío Añil\tCadete\tSí', 'Río Añil | 2015/16 | cadete | federated'],
  ['Río Añil\tdic-11', 'mend season: Río Añil'],
  ['Río Añil;2010-11;Peñón;2012-13', 'mend season: Río Añil'],
  ['Río Añil 2010-11 Peñón 2012-13', 'mend season: Río Añil'],
])('the line %s', (text, expected) => expect(rowsOf(text).map(brief)).toEqual([expected]));

test.each([
  [
    'two clubs in a line',
    'Río Añil (2010-2013), Peñón (2014) y Cañada 2015-16',
    ['Río Añil | 2010..2013', 'Peñón | 2014', 'Cañada | 2015/16'],
  ],
  [
    'two clubs in a line, seasons first',
    '2010 Río Añil; 2014-15 Peñón',
    ['Río Añil | 2010', 'Peñón | 2014/15'],
  ],
  [
    'names above their seasons',
    'EXPERIENCIA\nRío Añil\n2015-2018\nPeñón\n2019',
    ['title', 'title', 'Río Añil | 2015..2018', 'title', 'Peñón | 2019'],
  ],
  [
    'names and seasons that do not pair up',
    'Ana Ruiz\n2015-2018\nPeñón',
    ['mend season: Ana Ruiz', 'mend name: ', 'mend season: Peñón'],
  ],
  [
    'from and to columns',
    'Ana Ruiz\nClub;Desde;Hasta\nRío Añil;2015;2018\nPeñón;2019;Actualidad\nCañada;2020;\nLoma;2020;2017',
    [
      'title',
      'header',
      'Río Añil | 2015..2018',
      'Peñón | 2019..',
      'mend season: Cañada',
      'mend endSeason: Loma',
    ],
  ],
  [
    "Spanish Wikipedia's clubs and honours",
    'Clubes[editar]\nClub\tPaís\tAño\nRío Añil\t España\t2015-2018\nPeñón (cedido)\t España\t2017\nCampeonatos nacionales\nTítulo\tClub\tPaís\tAño\nLiga del Valle\tRío Añil\t España\t2016\nDistinciones individuales\nDistinción\tAño\nJugadora revelación[4]\u200b\t2016',
    [
      'title',
      'header',
      'Río Añil | 2015..2018',
      'Peñón | 2017 | loan',
      'title',
      'header',
      'Liga del Valle | 2016 | champion | with Río Añil',
      'title',
      'header',
      'Jugadora revelación | 2016 | individual',
    ],
  ],
  [
    "English Wikipedia's statistics, whose club spans rows",
    'Club\tSeason\tDivision\tApps\tGoals\nRío Añil\t2015–16[2]\tSegunda B\t30\t4\n2016–17\tSegunda División\t21\t1\nTotal\t51\t5\nCareer total\t51\t5',
    [
      'header',
      'Río Añil | 2015/16 | note Segunda B',
      'Río Añil | 2016/17 | segunda_division',
      'total',
      'total',
    ],
  ],
  [
    "English Wikipedia's infobox and honours",
    'Senior career*\nYears\tTeam\tApps\t(Gls)\n2015–2018\tRío Añil\t9\t(0)\nInternational career‡\n2016\tAndorra U19\t3\t(0)\nHonours\nRío Añil\nValley League: 2015–16, 2017–18[7]\nIndividual\nFair Play Award: 2016',
    [
      'title',
      'header',
      'Río Añil | 2015..2018',
      'title',
      'Andorra U19 | 2016 | selection',
      'title',
      'title',
      'Valley League | 2015/16 | champion | with Río Añil',
      'Valley League | 2017/18 | champion | with Río Añil',
      'title',
      'Fair Play Award | 2016 | individual',
    ],
  ],
  [
    'a transfer site',
    'Temporada\tCompetición\tClub\tPJ\n22/23\tTercera Federación\tRío Añil\t30\nTemporada\tFecha\tÚltimo club\tNuevo club\tCoste\n23/24\t01/07/2023\tRío Añil\tPeñón\tCesión',
    ['header', 'Río Añil | 2022/23 | tercera_federacion', 'header', 'mend season: Peñón'],
  ],
  [
    'a Markdown table',
    '| Team | Season |\n|---|---|\n| Río Añil | 2019-20 |',
    ['header', 'Río Añil | 2019/20'],
  ],
  [
    'cells that are empty or unclear',
    'Club,Temporada,Federado\n,2019-20,sí\nPeñón,,no\nCañada,2020-21,a veces',
    ['header', 'mend name: ', 'mend season: Peñón', 'mend federated: Cañada'],
  ],
  [
    'a quote that never closes',
    'Club;Temporada\n"Peñón;2019\nCañada;2020',
    ['header', '"Peñón | 2019', 'Cañada | 2020'],
  ],
])('%s', (_name, text, expected) => expect(rowsOf(text).map(brief)).toEqual(expected));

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

const awkward = fc.constantFrom(
  ...[
    '=',
    '+',
    '-',
    '@',
    "'",
    '"',
    ',',
    ';',
    '|',
    '\t',
    '\n',
    '(',
    ')',
    '[1]',
    '→',
    '🏆',
    ' ',
    ': ',
    '/',
    '?',
  ],
  ...[
    'Total',
    'Club',
    'Temporada',
    'Palmarés',
    'Campeón ',
    'cedido',
    'Cadete',
    '2019',
    '20',
    'Apertura ',
    'desde ',
    'Peñón',
  ],
);
const awkwardText = (maxLength: number) =>
  fc.string({ unit: fc.oneof(awkward, fc.string({ unit: 'grapheme', maxLength: 2 })), maxLength });

test('export, then paste, gives the same entries', () => {
  const text = awkwardText(8)
    .map((typed) => typed.replaceAll('\0', '').trim())
    .filter(Boolean);
  const facts = fc.constantFrom(...SPORTS).chain((sport) =>
    fc
      .record({
        kind: fc.constantFrom(...ENTRY_KINDS),
        name: text,
        season: fc.constantFrom('2011/12', '2010', 'Verano 1997', 'Apertura 2009'),
        endSeason: fc.constantFrom(null, null, '2011', '2019/20', 'actualidad'),
        categoryCode: fc.constantFrom(null, ...catalogOf(sport).categories.map(({ code }) => code)),
        role: fc.constantFrom(null, ...PRO_ROLES, ...catalogOf(sport).positions.map(({ code }) => code)),
        federated: fc.boolean(),
        spellType: fc.constantFrom(...SPELL_TYPES),
        result: fc.constantFrom(...TROPHY_RESULTS),
        note: fc.option(text),
        clubId: fc.option(fc.uuid()),
      })
      .map((input) => readEntry({ ...input, sport }, owner))
      .filter(({ faults }) => Object.keys(faults).length === 0)
      .map((reading) => reading.facts),
  );
  fc.assert(
    fc.property(fc.array(facts, { maxLength: 6 }), fc.constantFrom('es', 'en'), (entries, language) => {
      const csv = exportCsv(
        entries.map((entry) => ({ ...entry, id: 'id' })),
        language,
      );
      expect(entriesOf(csv)).toEqual(entries);
      expect(
        parse<string[]>(csv)
          .data.flat()
          .filter((cell) => /^[=+\-@\t\r]/.test(cell)),
      ).toEqual([]);
    }),
    { seed: 2, numRuns: 600 },
  );
});

test('no text makes the reader throw or lose a line', () => {
  fc.assert(
    fc.property(awkwardText(60), (text) => {
      const covered = rowsOf(text).flatMap((row) =>
        row.text.split('\n').map((_part, index) => row.line + index),
      );
      const lines = text
        .split(/\r\n?|\n/)
        .flatMap((line, index) => (/[\p{L}\p{N}]/u.test(line) ? index + 1 : []));
      expect(covered).toEqual(expect.arrayContaining(lines));
    }),
    { seed: 3, numRuns: 1500 },
  );
});

test.each([
  '"',
  ',"',
  '"\n',
  ' ',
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
])('the longest paste of nothing but %j is answered', (unit) => {
  for (const block of [unit, `x${unit.repeat(990 / unit.length)}x\n`])
    expect(readPaste(block.repeat(PASTE_MAX / block.length), owner)).toBeDefined();
});

test('more than 500 entries are refused', () => {
  expect(entriesOf('Peñón 2019\n'.repeat(500))).toHaveLength(500);
  expect(readPaste('Peñón 2019\n'.repeat(501), owner)).toBe('too_many');
});
