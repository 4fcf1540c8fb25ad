import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { aCard, anAccount, renderScreen } from '../../../test/render';
import { calls, page, serve, type Call } from '../../../test/scripted-server';
import SearchScreen from './SearchScreen';

jest.mock('../../services/location', () => ({ findDevice: async () => null }));

const club = anAccount({ accountType: 'club', username: 'cd_inventado' });
const lastSearch = () => calls.findLast(({ route }) => route === 'GET /search')?.params;
const press = async (name: string | RegExp, role: 'button' | 'radio' = 'button') =>
  fireEvent.press(await screen.findByRole(role, { name }));

beforeEach(() => serve({ 'GET /search': page([aCard()]) }));

test("a club's tab starts on its sport, and two taps ask for goalkeepers", async () => {
  const { navigated } = await renderScreen(SearchScreen, { me: club, name: 'SearchTab' });
  await press('Posición');
  await press(/^Portero/);
  await waitFor(() => expect(lastSearch()).toEqual({ sport: 'football', position: 'goalkeeper' }));
  await press(/Ana Ruiz/);
  expect(navigated).toHaveBeenCalledWith(expect.objectContaining({ params: { username: 'ana_gk' } }));
});

test('filters from a URL are read from text, and those that are not valid are left out', async () => {
  const params = { ageMin: '18', verified: 'true', available: 'false', level: 'galactic', radiusKm: '20' };
  await renderScreen(SearchScreen, { params });
  await screen.findByText('Ana Ruiz');
  expect(lastSearch()).toEqual({ ageMin: 18, verified: true });
});

test('an empty result names the filter in the way and removes it in one tap', async () => {
  serve({ 'GET /search': ({ params }: Call) => page(params.level ? [] : [aCard()]) });
  await renderScreen(SearchScreen, { params: { sport: 'football', level: 'national', verified: true } });
  await screen.findByText('Hay perfiles que cumplen todo menos «Nacional».');
  fireEvent.press(screen.getByText('Quitar «Nacional»'));
  await screen.findByText('Ana Ruiz');
  expect(lastSearch()).toEqual({ sport: 'football', verified: true });
});

test('ages in the wrong order are refused beside the field, and kept', async () => {
  await renderScreen(SearchScreen);
  await press('Edad');
  fireEvent.changeText(screen.getByLabelText('Edad mínima'), '25');
  fireEvent.changeText(screen.getByLabelText('Edad máxima'), '20');
  await press('Ver resultados');
  await screen.findByText('La edad máxima no puede ser menor que la mínima.');
  expect(screen.getByDisplayValue('25')).toBeOnTheScreen();
});

test("without the device's position, distance is measured from the profile's", async () => {
  await renderScreen(SearchScreen, { me: { ...club, lat: 40.42, lng: -3.7 } });
  await press('Zona');
  await press('Por distancia', 'radio');
  await screen.findByText('50 km');
  await press('Ver resultados');
  await waitFor(() => expect(lastSearch()).toEqual({ lat: 40.42, lng: -3.7, radiusKm: 50 }));
  await press('Buscar en Madrid');
  await waitFor(() => expect(lastSearch()).toEqual({ region: 'ES-M' }));
});

test('with no position at all, it says so and searches the region', async () => {
  await renderScreen(SearchScreen, { me: club });
  await press('Zona');
  await press('Por distancia', 'radio');
  await screen.findByText(/No sabemos dónde estás/);
  await press('Ver resultados');
  await waitFor(() => expect(lastSearch()).toEqual({ region: 'ES-M' }));
});
