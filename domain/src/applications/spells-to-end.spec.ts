import { spellsToEnd } from './spells-to-end';

const spell = (season: string, fields = {}) =>
  ({
    id: season,
    kind: 'club',
    current: true,
    spellType: 'team',
    sport: 'football',
    season,
    ...fields,
  }) as never;

test.each([
  ['2027-08-20', '2027/28', '2022/23', ['2026/27', '2027/28'], '2026/27'],
  ['2027-01-15', '2026/27', '2022/23', ['2025/26', '2026/27'], '2026/27'],
  ['2027-05-20', '2027/28', '2022/23', ['2025/26', '2026/27'], '2026/27'],
  ['2027-08-20', '2027/28', '2027/28', ['2027/28'], '2027/28'],
  ['2027-01-15', 'Clausura 2027', 'Apertura 2025', ['Apertura 2026', 'Clausura 2027'], 'Apertura 2026'],
])('on %s, signing for %s offers to end a spell from %s', (today, signedFor, since, seasons, likely) => {
  expect(spellsToEnd([spell(since)], spell(signedFor, { id: 'new' }), today)).toMatchObject([
    { seasons, likely },
  ]);
});

test('a selection, another sport, an ended spell and one not begun are left alone', () => {
  const others = [
    spell('2020/21', { spellType: 'selection' }),
    spell('2021/22', { sport: 'futsal' }),
    spell('2022/23', { current: false }),
    spell('2027/28'),
  ];
  const signed = spell('2026/27');
  expect(spellsToEnd([...others, signed], signed, '2027-01-15')).toEqual([]);
});
