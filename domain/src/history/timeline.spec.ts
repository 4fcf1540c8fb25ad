import { summariseCareer } from './career';
import { readEntry } from './entry-rules';
import type { EntryInput } from './inputs';
import type { HistoryEntry } from './replies';
import { inTimelineOrder, nestTimeline } from './timeline';

function entry(name: string, season: string, more: Partial<EntryInput> = {}): HistoryEntry {
  const owner = { accountType: 'player', sport: 'football', today: '2026-03-01' } as const;
  const { facts } = readEntry({ kind: 'club', name, season, ...more }, owner);
  return { ...facts, id: name, confirmation: 'none', confirmedBy: null, club: null, version: 1 };
}

test('current spells come first, then the latest end, then the later start, then the given order', () => {
  const entries = [
    entry('long', '2015/16 - 2020/21'),
    entry('tie 1', '2020/21'),
    entry('tie 2', '2020/21'),
    entry('current', '2010-'),
    entry('autumn', 'Apertura 2021'),
    entry('spring', 'Clausura 2021'),
  ];
  expect(inTimelineOrder(entries).map(({ name }) => name)).toEqual([
    'current',
    'autumn',
    'spring',
    'tie 1',
    'tie 2',
    'long',
  ]);
});

test('a loan nests under the spell that contains it, and a trophy under its own', () => {
  const roots = nestTimeline([
    entry('parent', '2015-2021'),
    entry('loan', '2021/22', { spellType: 'loan' }),
    entry('stray loan', '2010', { spellType: 'loan' }),
    entry('cup', '2021/22', { kind: 'trophy', spellId: 'loan' }),
    entry('award', '2016', { kind: 'trophy' }),
  ]);
  expect(roots).toMatchObject([
    { entry: { id: 'parent' }, loans: [{ entry: { id: 'loan' }, trophies: [{ id: 'cup' }] }] },
    { entry: { id: 'award' } },
    { entry: { id: 'stray loan' } },
  ]);
});

test('the summary counts a return to a club once, and no selection', () => {
  expect(summariseCareer([], '2026-03-01')).toBeNull();
  expect(
    summariseCareer(
      [
        entry('C.D. Peñón', '2012/13'),
        entry('CD Penon', '2020-'),
        entry('Río Añil', '2015', { federated: true }),
        entry('Selección Andaluza', '2022-', { spellType: 'selection' }),
        entry('Copa', '2015', { kind: 'trophy' }),
      ],
      '2026-03-01',
    ),
  ).toEqual({
    currentClub: 'CD Penon',
    lastClub: null,
    titles: 1,
    clubs: 2,
    trophies: 1,
    since: 2012,
    federated: true,
    confirmed: false,
  });
});
