import { forms } from './fixtures/forms.json';
import { brief, rowsOf } from './fixtures/reading';
import type { PasteOwner } from './statement';

test.each(forms)('$name', ({ lines, owner, rows }) =>
  expect(rowsOf(lines.join('\n'), owner as Partial<PasteOwner>).map(brief)).toEqual(rows),
);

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
    ['title', 'Río Añil | 2015..2018', 'joined', 'Peñón | 2019', 'joined'],
  ],
  [
    'names and seasons that do not pair up',
    'Ana Ruiz\n2015-2018\nPeñón',
    ['doubt name: Ana Ruiz | 2015..2018', 'joined', 'mend season: Peñón'],
  ],
  [
    'from and to columns',
    'Ana Ruiz\nClub;Desde;Hasta\nRío Añil;2015;2018\nPeñón;2019;Actualidad\nCañada;2020;\nLoma;2020;2017',
    [
      'title',
      'header',
      'Río Añil | 2015..2018',
      'Peñón | 2019..',
      'doubt endSeason: Cañada | 2020..',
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
      'Río Añil | 2015/16 | segunda_division_b | 2015/16: matches_played 30, goals 4',
      'Río Añil | 2016/17 | segunda_division | 2016/17: matches_played 21, goals 1',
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
      'Río Añil | 2015..2018 | total: matches_played 9, goals 0',
      'title',
      'Andorra U19 | 2016 | selection | 2016: matches_played 3, goals 0',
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
    [
      'header',
      'Río Añil | 2022/23 | tercera_federacion | 2022/23: matches_played 30',
      'header',
      'doubt endSeason: Peñón | 2023/24.. | loan',
    ],
  ],
  [
    'a Markdown table',
    '| Team | Season |\n|---|---|\n| Río Añil | 2019-20 |',
    ['header', 'Río Añil | 2019/20'],
  ],
  [
    'cells that are empty or unclear',
    'Club,Temporada,Federado\n,2019-20,sí\nPeñón,,no\nCañada,2020-21,a veces',
    ['header', 'mend name: ', 'mend season: Peñón', 'doubt federated: Cañada | 2020/21'],
  ],
  [
    'a quote that never closes',
    'Club;Temporada\n"Peñón;2019\nCañada;2020',
    ['header', '"Peñón | 2019', 'Cañada | 2020'],
  ],
])('%s', (_name, text, expected) => expect(rowsOf(text).map(brief)).toEqual(expected));
