import fc from 'fast-check';
import cases from './fixtures/history-cases.json';
import { readSeasons } from './season-reader';
import { nextSeason, seasonAfter, seasonOptions, splitLabel } from './seasons';

const TODAY = '2026-03-01';
const read = (typed: string) => readSeasons(typed, TODAY);

const FAULTS: Record<string, string> = {
  'looks like a date that a spreadsheet made of a season': 'date',
  'ends before it starts': 'backwards',
  'the end is unknown, which is not the same as current': 'unknownEnd',
  'too far ahead': 'ahead',
};

test.each(cases.seasons)('reads $typed', ({ typed, refused, season, endSeason = null, current = false }) => {
  expect(read(typed)).toEqual(refused ? { fault: FAULTS[refused] } : { season, endSeason, current });
});

test.each([
  ['2023 / 24', '2023/24'],
  ['\ufeff2023\u00a0—\u00a02024', '2023/24'],
  ['99/00', '1999/00'],
  ["'98-'99", '1998/99'],
  ['TEMP. 2019-20', '2019/20'],
  ['2019/20 season', '2019/20'],
  ['Torneo Clausura 2019', 'Clausura 2019'],
  ['Clausura 2023/24', 'Clausura 2024'],
  ['AP24', 'Apertura 2024'],
  ['Grita México C22', 'Clausura 2022'],
  ['Invierno 2001', 'Invierno 2001'],
  ['agosto 2019 - mayo 2021', '2019/20', '2020/21'],
  ['sept. 2019 – jun. 2020', '2019/20'],
  ['de julio de 2015 a junio de 2018', '2015/16', '2017/18'],
  ['enero - junio 2020', '2019/20'],
  ['09/2018 - 06/2021', '2018/19', '2020/21'],
  ['1 July 2015 – 30 June 2018', '2015/16', '2017/18'],
  ['entre 2005 y 2009', '2005', '2009'],
  ['1998-02', '1998', '2002'],
  ['de 2015 a 2018', '2015', '2018'],
  ['desde 2015 hasta 2018', '2015', '2018'],
  ['from 2015 to 2018', '2015', '2018'],
  ['18/19-21/22', '2018/19', '2021/22'],
  ['2018-19 – 2021-22', '2018/19', '2021/22'],
  ['Apertura 2022-Clausura 2024', 'Apertura 2022', 'Clausura 2024'],
])('reads %s', (typed, ...[season, endSeason]) => {
  expect(read(typed)).toEqual({ season, endSeason: endSeason ?? null, current: false });
});

test.each([
  '2021 - presente',
  '2021–Present',
  '2021 hasta la actualidad',
  'since 2021',
  '2021 a la fecha',
  '2021 (actual)',
  '2021 en adelante',
  'desde el 2021',
])('%s is current', (typed) =>
  expect(read(typed)).toEqual({ season: '2021', endSeason: null, current: true }),
);

test.each([
  ['2011-12-01', 'date'],
  ['2011-12-01 00:00:00', 'date'],
  ['10-11-2012', 'date'],
  ['dic-11', 'date'],
  ['Dec-11', 'date'],
  ['1 de diciembre de 2011', 'date'],
  ['40878', 'date'],
  ['12/2011', 'date'],
  ['2021-18', 'backwards'],
  ['Apertura 2024 - Clausura 2024', 'backwards'],
  ['2000-¿?', 'unknownEnd'],
  ['2000-…', 'unknownEnd'],
  ['2027/28', 'ahead'],
  ['1023', 'tooOld'],
  ['05-12', 'unreadable'],
  ['hace años', 'unreadable'],
])('refuses %s', (typed, fault) => expect(read(typed)).toEqual({ fault }));

test('a label reads back as itself', () => {
  const year = fc.integer({ min: 1850, max: 2026 });
  const name = fc.constantFrom('', 'Apertura ', 'Clausura ', 'Invierno ', 'Verano ');
  const label = fc.oneof(
    year.map(splitLabel),
    fc.tuple(name, year).map((parts) => parts.join('')),
  );
  fc.assert(
    fc.property(
      label,
      (season) => void expect(read(season)).toEqual({ season, endSeason: null, current: false }),
    ),
    { seed: 1, numRuns: 1000 },
  );
});

test('a picker starts at the next season, and all of its options can be saved', () => {
  const options = (['split', 'year', 'tournament'] as const).map((form) => seasonOptions(form, TODAY));
  expect(options.map(([first]) => first)).toEqual(['2026/27', '2027', 'Apertura 2026']);
  expect(options.flat().filter((label) => read(label).fault)).toEqual([]);
});

test('the next club starts where the last one ended', () => {
  expect(['1999/00', '2024', 'Apertura 2024', 'Verano 1997'].map(nextSeason)).toEqual([
    '2000/01',
    '2025',
    'Clausura 2025',
    'Apertura 1997',
  ]);
  expect(seasonAfter({ season: '2015/16', endSeason: '2018/19', current: false }, TODAY)).toBe('2019/20');
  expect(seasonAfter({ season: '2015/16', endSeason: null, current: true }, TODAY)).toBe('2025/26');
});
