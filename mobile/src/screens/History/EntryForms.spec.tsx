import { fireEvent, screen } from '@testing-library/react-native';
import { anEntry, goalsIn } from '../../../test/history';
import { anAccount, renderScreen } from '../../../test/render';
import { calls, refuse, serve } from '../../../test/scripted-server';
import EditEntryScreen from './EditEntryScreen';
import NewEntryScreen from './NewEntryScreen';
import SeasonStatsScreen from './SeasonStatsScreen';

const press = async (name: string | RegExp) => fireEvent.press(await screen.findByRole('button', { name }));
const type = async (label: string, text: string) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);
const sent = (route: string) => calls.filter((call) => call.route === route).map(({ body }) => body);
async function save() {
  await press('Guardar');
  await screen.findByText('Guardado');
}

test.each([false, true])('a new spell in a past season goes on only if chosen: %s', async (chosen) => {
  serve({ 'GET /me/history': { items: [] }, 'POST /me/history': anEntry() });
  await renderScreen(NewEntryScreen, { params: { kind: 'club' } });
  await type('Club', 'UD Páramo');
  const stillHere = () => screen.getByRole('switch', { name: 'Sigo aquí' });
  expect(stillHere()).toBeChecked();
  await type('Desde', '2015/16');
  expect(stillHere()).not.toBeChecked();
  if (chosen) fireEvent.press(stillHere());
  await type('Desde', '2016/17');
  await save();
  expect(sent('POST /me/history')).toMatchObject([{ season: '2016/17', current: chosen }]);
});

test('changing "Ganado con" moves the link, after a warning', async () => {
  const club = (id: string) => ({
    clubId: id,
    club: { id, username: 'club', displayName: id, verified: true },
  });
  const [ribera, paramo] = ['1', '2'].map((digit) => `${digit.repeat(8)}-1111-7111-8111-111111111111`);
  const trophy = anEntry({
    ...club(ribera),
    id: 'cup',
    kind: 'trophy',
    endSeason: null,
    spellType: null,
    result: 'champion',
    spellId: ribera,
    confirmation: 'confirmed',
  });
  const spells = [
    anEntry({ id: ribera, ...club(ribera) }),
    anEntry({ id: paramo, name: 'UD Páramo', ...club(paramo) }),
  ];
  serve({ 'GET /me/history': { items: [...spells, trophy] } });
  await renderScreen(EditEntryScreen, { params: { id: 'cup' } });
  await press(/^Ganado con/);
  fireEvent.press(await screen.findByText('UD Páramo'));
  expect(await screen.findByText(/se pierde la confirmación/)).toBeTruthy();
  expect(screen.getByText(paramo)).toBeTruthy();
});

test("keeping one's own edit leaves what another device changed in other fields", async () => {
  const theirs = anEntry({ name: 'CD Ribera B', version: 2 });
  serve({
    'GET /me/history': { items: [anEntry()] },
    'PATCH /me/history/ribera': ({ body }) =>
      body.version === 2 ? theirs : refuse(409, 'stale_entry', 'Cambió', { entry: theirs }),
  });
  await renderScreen(EditEntryScreen, { params: { id: 'ribera' } });
  await type('Nota', 'Capitana');
  await press('Guardar');
  await press('Quedarme con la mía');
  await screen.findByText('Guardado');
  expect(sent('PATCH /me/history/ribera').at(-1)).toEqual({ note: 'Capitana', version: 2 });
});

test('a line with no spell moves to its only club, with what another device added meanwhile', async () => {
  const items = [goalsIn('2019/20')];
  serve({
    'GET /me/history': { items: [anEntry()] },
    'GET /me/stats': () => ({ items: [...items] }),
    'PUT /me/stats': { items },
  });
  await renderScreen(SeasonStatsScreen, { params: { sport: 'football', season: '2019/20' } });
  await type('Minutos jugados', '2,000');
  items.push({ ...goalsIn('2019/20'), metricCode: 'assists', value: 3 });
  await save();
  const values = Object.entries({ minutes_played: 2000, goals: 7, assists: 3 }).map(
    ([metricCode, value]) => ({ metricCode, value }),
  );
  expect(sent('PUT /me/stats')).toEqual([
    { sport: 'football', season: '2019/20', spellId: 'ribera', values },
    { sport: 'football', season: '2019/20', spellId: null, values: [] },
  ]);
});

test("a coach's figures need a spell as a player", async () => {
  const items = [
    anEntry({ id: 'bench', role: 'coach', season: '2022/23', endSeason: null }),
    anEntry({ role: 'striker' }),
  ];
  serve({ 'GET /me/history': { items }, 'GET /me/stats': { items: [] }, 'PUT /me/stats': { items: [] } });
  await renderScreen(SeasonStatsScreen, { me: anAccount({ accountType: 'professional' }) });
  await screen.findByDisplayValue('2020/21');
  await type('Goles', '4');
  await type('Temporada', '2022/23');
  await press('Guardar');
  await screen.findByText(/ninguna etapa como jugador/);
  await type('Temporada', '2019/20');
  await save();
  expect(sent('PUT /me/stats')).toMatchObject([{ season: '2019/20', spellId: 'ribera' }]);
});
