import { factsOf } from '@cantera/domain/history/changes';
import type { EntryFacts } from '@cantera/domain/history/replies';
import { fireEvent, screen } from '@testing-library/react-native';
import { anEntry, goalsIn } from '../../../test/history';
import { renderScreen } from '../../../test/render';
import { calls, serve } from '../../../test/scripted-server';
import HistoryPasteScreen from './HistoryPasteScreen';

const press = async (name: string) => fireEvent.press(await screen.findByRole('button', { name }));
const type = async (label: string, text: string) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);

const SPELL = factsOf(anEntry({ endSeason: null }) as EntryFacts);
const { metricCode, value } = goalsIn('2018/19');
const statsOf = (season: string | null) => [{ season, values: [{ metricCode, value }] }];

async function review(rows: object[]) {
  serve({ 'POST /me/history/import/preview': { rows }, 'POST /me/history/import': { added: rows.length } });
  await renderScreen(HistoryPasteScreen);
  await type('Tu lista', 'Una lista');
  await press('Revisar');
  await screen.findByText('Revisa tu lista');
}

async function saved(label: string) {
  await press(label);
  await screen.findByText(/guardadas?$/);
  return calls.filter(({ route }) => route === 'POST /me/history/import').map(({ body }) => body);
}

const problem = { line: 1, text: 'CD Ribera', problem: 'No queda claro.', field: 'season' };

test('a doubt is not saved until it is accepted, which takes one tap', async () => {
  await review([{ ...problem, draft: SPELL, acceptable: true }]);
  expect(screen.queryByText(/^Guardar/)).toBeNull();
  await press('Es correcto: línea 1');
  expect(await saved('Guardar 1 entrada')).toEqual([{ entries: [SPELL] }]);
});

test('figures follow the season that their spell is mended to', async () => {
  await review([{ ...problem, draft: { ...SPELL, season: 'dic-11', stats: statsOf(null) } }]);
  await press('Corregir 1 línea');
  await type('Desde', '2011-12');
  await press('Listo');
  expect(await saved('Guardar 1 entrada')).toEqual([
    { entries: [{ ...SPELL, season: '2011/12', stats: statsOf('2011/12') }] },
  ]);
});

test("an export's figures have their season mended, and keep their spell", async () => {
  const draft = { ...SPELL, kind: 'stats', season: 'dic-11', spellRef: 2, stats: statsOf(null) };
  await review([{ ...problem, draft }]);
  await press('Corregir 1 línea');
  await type('Temporada', '2011-12');
  await press('Listo');
  expect(await saved('Guardar 1 entrada')).toMatchObject([
    { entries: [{ kind: 'stats', spellRef: 2, stats: statsOf('2011/12') }] },
  ]);
});

test('a skipped line becomes an entry, starting from its own words', async () => {
  await review([{ line: 1, text: 'Total (2018-19)', skipped: 'total' }]);
  await press('Convertir la línea 1 en entrada');
  await press('Listo');
  expect(await saved('Guardar 1 entrada')).toEqual([{ entries: [{ ...SPELL, name: 'Total' }] }]);
});
