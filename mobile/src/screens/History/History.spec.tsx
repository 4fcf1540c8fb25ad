import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { shareAsync } from 'expo-sharing';
import { anEntry, goalsIn } from '../../../test/history';
import { aCard, anAccount, renderScreen } from '../../../test/render';
import { calls, NETWORK_FAILURE, page, refuse, serve } from '../../../test/scripted-server';
import { CareerSection } from '../../components/history/CareerSection';
import { timelineLines } from '@cantera/domain/history/timeline-lines';
import ConfirmationQueueScreen from './ConfirmationQueueScreen';
import EditEntryScreen from './EditEntryScreen';
import HistoryEditorScreen from './HistoryEditorScreen';
import HistoryPasteScreen from './HistoryPasteScreen';
import NewEntryScreen from './NewEntryScreen';

const mockWrite = jest.fn();
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'cache' },
  File: jest.fn((folder, name) => ({ uri: `${folder}/${name}`, create: jest.fn(), write: mockWrite })),
}));

const press = async (name: string | RegExp) => fireEvent.press(await screen.findByRole('button', { name }));
const type = async (label: string, text: string) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);
const sent = (route: string) => calls.filter((call) => call.route === route).map(({ body }) => body);

test('stats sit under the loan of their season, or alone where there is no spell', () => {
  const loan = anEntry({ id: 'loan', spellType: 'loan', season: '2019/20', endSeason: null });
  const lines = timelineLines([anEntry(), loan], ['2023/24', '2019/20', '2018/19'].map(goalsIn));
  expect(
    lines.map(({ entry, depth, stats }) => [entry?.id, depth, stats.map(({ season }) => season)]),
  ).toEqual([
    [undefined, 0, ['2023/24']],
    ['ribera', 0, ['2018/19']],
    ['loan', 1, ['2019/20']],
  ]);
});

test("a visitor sees neither a declined request nor the owner's buttons", async () => {
  const profile = { ...aCard({ id: 'other' }), history: [anEntry({ confirmation: 'declined' })], stats: [] };
  await renderScreen(() => <CareerSection profile={profile} />);
  expect(await screen.findByText('Declarado')).toBeTruthy();
  expect(screen.queryByText('El club no lo confirmó')).toBeNull();
  expect(screen.queryByRole('button')).toBeNull();
});

test('the next club starts where the last ended, and outlives a lost connection and a restart', async () => {
  serve({ 'GET /me/history': { items: [anEntry()] }, 'POST /me/history': NETWORK_FAILURE });
  await renderScreen(NewEntryScreen, { params: { kind: 'club' } });
  await type('Club', 'UD Páramo');
  await press('Guardar');
  await screen.findByText(/No hay conexión con el servidor/);
  expect(sent('POST /me/history')).toMatchObject([{ name: 'UD Páramo', season: '2021/22' }]);

  screen.unmount();
  await renderScreen(NewEntryScreen, { params: { kind: 'club' } });
  await screen.findByDisplayValue('UD Páramo');
  await press('Descartar');
  expect(screen.queryByDisplayValue('UD Páramo')).toBeNull();
});

test('keeping an edit of an entry deleted elsewhere brings it back first', async () => {
  const deleted = refuse(409, 'entry_deleted', 'Eliminada', { entry: anEntry({ version: 2 }) });
  serve({
    'GET /me/history': { items: [anEntry()] },
    'PATCH /me/history/ribera': ({ body }) => (body.version === 3 ? anEntry(body) : deleted),
    'POST /me/history/ribera/restore': anEntry({ version: 3 }),
  });
  await renderScreen(EditEntryScreen, { params: { id: 'ribera' } });
  await type('Nota', 'Capitana');
  await press('Guardar');
  await screen.findByText('Eliminada');
  await press('Quedarme con la mía');
  await screen.findByText('Guardado');
  expect(sent('PATCH /me/history/ribera').at(-1)).toMatchObject({ note: 'Capitana', version: 3 });
});

test('entries that tie are reordered, and the export goes to the share sheet', async () => {
  const items = [anEntry(), anEntry({ id: 'paramo', name: 'UD Páramo' })];
  serve({
    'GET /me/history': { items },
    'GET /me/stats': { items: [] },
    'GET /me/history/deleted': { items: [] },
    'PUT /me/history/order': { items },
    'GET /me/history/export': 'a,b',
  });
  await renderScreen(HistoryEditorScreen);
  await press('Opciones de UD Páramo');
  expect(screen.queryByText('Bajar')).toBeNull();
  await press('Subir');
  await press('Exportar CSV');
  await waitFor(() => expect(shareAsync).toHaveBeenCalledWith('cache/cantera-ana_gk.csv', expect.anything()));
  expect(mockWrite).toHaveBeenCalledWith('\uFEFFa,b');
  expect(sent('PUT /me/history/order')).toEqual([{ entries: [{ id: 'paramo' }, { id: 'ribera' }] }]);
});

test('a paste is saved only once its faulty row is dropped', async () => {
  const rows = [
    { line: 1, text: 'CD Ribera 2018', entry: anEntry() },
    {
      line: 2,
      text: 'UD Páramo',
      problem: 'Falta la temporada.',
      field: 'season',
      draft: anEntry({ season: '' }),
    },
  ];
  serve({ 'POST /me/history/import/preview': { rows }, 'POST /me/history/import': { added: 1 } });
  await renderScreen(HistoryPasteScreen);
  await type('Tu lista', 'CD Ribera 2018\nUD Páramo');
  await press('Revisar');
  await screen.findByText('Falta la temporada.');
  expect(screen.queryByText(/^Guardar/)).toBeNull();
  await press('Quitar la línea 2');
  await press('Guardar 1 entrada');
  await screen.findByText('1 entrada guardada');
  expect(sent('POST /me/history/import')).toEqual([{ entries: [anEntry()] }]);
});

test('an unverified club cannot confirm, and is led to verification', async () => {
  serve({ 'GET /me/confirmations': page([anEntry({ confirmation: 'pending', owner: aCard() })]) });
  const { navigated } = await renderScreen(ConfirmationQueueScreen, {
    me: anAccount({ accountType: 'club' }),
  });
  expect(await screen.findByRole('button', { name: 'Confirmar' })).toBeDisabled();
  await press('Verificar el club');
  expect(navigated).toHaveBeenCalledWith(expect.objectContaining({ name: 'Verification' }));
});
