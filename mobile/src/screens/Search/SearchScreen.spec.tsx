import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { aCard, anAccount, renderScreen } from '../../../test/render';
import { calls, page, refuse, serve, type Call } from '../../../test/scripted-server';
import SavedSearchesScreen from './SavedSearchesScreen';
import SearchScreen from './SearchScreen';

jest.mock('../../services/location', () => ({ findDevice: async () => null }));

const club = anAccount({ accountType: 'club', username: 'cd_inventado' });
const START = { sport: 'football', branch: 'women', region: 'ES-M' };
const sent = (route: string) => calls.filter((call) => call.route === route);
const lastSearch = () => sent('GET /search').at(-1)?.params;
const searches = (params: object) => waitFor(() => expect(lastSearch()).toEqual(params));
const press = async (name: string | RegExp, role: 'button' | 'radio' = 'button') =>
  fireEvent.press(await screen.findByRole(role, { name }));
const type = (text: string) => fireEvent.changeText(screen.getByLabelText('Nombre o @usuario'), text);
async function openTab(me = club) {
  const rendered = await renderScreen(SearchScreen, { me, name: 'SearchTab' });
  await screen.findByText('Ana Ruiz');
  return rendered;
}

beforeEach(() => serve({ 'GET /search': page([aCard()]), 'GET /me/searches': page([]) }));

test("it starts on the account's sport, branch and region, and two taps ask for goalkeepers", async () => {
  const { navigated } = await openTab();
  expect(sent('GET /search').map(({ params }) => params)).toEqual([START]);
  await press('Posición');
  await press('Portera');
  await searches({ ...START, position: 'goalkeeper' });
  fireEvent.press(screen.getByText('Ana Ruiz'));
  expect(navigated).toHaveBeenCalledWith(expect.objectContaining({ params: { username: 'ana_gk' } }));
});

test('filters and order are remembered for the account, without the name, until its profile moves', async () => {
  await openTab();
  await press('Quitar «Madrid»');
  await press(/^Orden/);
  await press('Más recientes');
  type('ana');
  const kept = { sport: 'football', branch: 'women', sort: 'newest' };
  await searches({ ...kept, q: 'ana' });

  for (const [me, expected] of [
    [{ ...club, id: 'another' }, START],
    [club, kept],
    [
      { ...club, region: 'ES-B' },
      { ...START, region: 'ES-B' },
    ],
  ] as const) {
    screen.unmount();
    await openTab(me);
    expect(lastSearch()).toEqual(expected);
  }
});

test('filters from a URL are read from text, leave out what is not valid, and are not remembered', async () => {
  const params = { ageMin: '18', verified: 'true', available: 'false', level: 'galactic', radiusKm: '20' };
  await renderScreen(SearchScreen, { me: club, params });
  await searches({ ageMin: 18, verified: true });
  await press('Quitar «Solo verificados»');
  await searches({ ageMin: 18 });
  screen.unmount();
  await openTab();
  expect(lastSearch()).toEqual(START);
});

test('a card shows height, side and second position, in the feminine where a league implies it', async () => {
  const fields = { branch: null, categoryCode: 'liga_f', heightCm: 178, dominantSide: 'left' } as const;
  serve({ 'GET /search': page([aCard({ ...fields, secondPositionCode: 'striker', relocates: true })]) });
  await openTab();
  for (const line of [/^Portera · 21 años/, /^178 cm · Lado izquierdo · También delantera/, 'Se mudaría'])
    expect(screen.getByText(line)).toBeOnTheScreen();
});

test('an empty result names the filter in the way and removes it in one tap', async () => {
  serve({
    'GET /search': ({ params }: Call) => page(params.level ? [] : [aCard()]),
    'GET /search/widening': { filter: 'level', count: 3 },
  });
  await renderScreen(SearchScreen, { params: { sport: 'football', level: 'national', verified: true } });
  await screen.findByText('Hay 3 perfiles que cumplen todo menos «Nacional».');
  fireEvent.press(screen.getByText('Quitar «Nacional»'));
  await screen.findByText('Ana Ruiz');
  expect(lastSearch()).toEqual({ sport: 'football', verified: true });
});

test('a name that finds no one offers the spelling that would', async () => {
  serve({
    'GET /search': ({ params }: Call) =>
      params.q === 'ruis' ? { ...page([]), suggestion: 'ruiz' } : page([aCard()]),
  });
  await openTab();
  type('ruis');
  await press('Buscar «ruiz»');
  await searches({ ...START, q: 'ruiz' });
});

test('"@name" offers to open that profile, whether or not the search lists it', async () => {
  const { navigated } = await openTab();
  type('@Leo_09');
  await press('Abrir @leo_09');
  expect(navigated).toHaveBeenCalledWith(
    expect.objectContaining({ name: 'Profile', params: { username: 'leo_09' } }),
  );
  type('@leo 09');
  expect(screen.queryByText(/^Abrir/)).toBeNull();
});

test('only an unverified club is told about minors, and a tap leads to verification', async () => {
  const { navigated } = await openTab();
  await press(/Los menores solo se muestran a clubes verificados/);
  expect(navigated).toHaveBeenCalledWith(expect.objectContaining({ name: 'Verification' }));
  for (const me of [{ ...club, verified: true }, anAccount()]) {
    screen.unmount();
    await openTab(me);
    expect(screen.queryByText(/Los menores/)).toBeNull();
  }
});

test('"Show results" reads them again, even with the same filters', async () => {
  await openTab();
  serve({ 'GET /search': page([aCard({ id: 'eva', displayName: 'Eva Gil' })]) });
  await press(/^Filtros/);
  await press('Ver resultados');
  await screen.findByText('Eva Gil');
  expect(lastSearch()).toEqual(START);
});

test('ages in the wrong order are refused beside the field, and kept', async () => {
  await openTab();
  await press('Edad');
  fireEvent.changeText(screen.getByLabelText('Edad mínima'), '25');
  fireEvent.changeText(screen.getByLabelText('Edad máxima'), '20');
  await press('Ver resultados');
  await screen.findByText('La edad máxima no puede ser menor que la mínima.');
  expect(screen.getByDisplayValue('25')).toBeOnTheScreen();
});

test('a second region joins the first, and each has its own chip', async () => {
  await openTab();
  await press('Zona');
  await press('Añadir provincia');
  await press('Toledo');
  await press('Ver resultados');
  await searches({ ...START, region: 'ES-M,ES-TO' });
  await press('Quitar «Madrid»');
  await searches({ ...START, region: 'ES-TO' });
});

test("a radius is measured from the profile's place, names it, and leads to the region that holds it", async () => {
  serve({ 'GET /place': { region: 'MX-ROO', city: 'Cancún' } });
  const cancun = { lat: 21.16, lng: -86.84 };
  await openTab({ ...club, ...cancun, branch: null });
  await press('Zona');
  await press('Por distancia', 'radio');
  await screen.findByText('Desde tu ubicación: Cancún, Quintana Roo');
  await press('Ver resultados');
  await searches({ sport: 'football', ...cancun, radiusKm: 50 });
  await screen.findByText('Hasta 50 km de Cancún');
  await press('Buscar en Quintana Roo');
  await searches({ sport: 'football', region: 'MX-ROO' });
});

test('with no position at all, it says so and searches the region', async () => {
  await openTab();
  await press('Zona');
  await press('Por distancia', 'radio');
  await screen.findByText(/No sabemos dónde estás/);
  await press('Ver resultados');
  await searches(START);
});

describe('saved searches', () => {
  const saved = { id: 's1', target: 'people', name: null, query: START, newCount: 2 };

  test('a refusal keeps the name, and a saved search says that it is', async () => {
    serve({ 'POST /me/searches': refuse(400, 'too_many_searches', 'Has llegado al límite de 20.') });
    await openTab();
    await press('Guardar búsqueda');
    fireEvent.changeText(screen.getByLabelText('Nombre de la búsqueda'), 'Porteras');
    await press('Guardar');
    await screen.findByText('Has llegado al límite de 20.');
    serve({ 'POST /me/searches': saved, 'GET /me/searches': page([saved]) });
    await press('Guardar');
    await screen.findByRole('button', { name: 'Guardada' });
    expect(sent('POST /me/searches')[1].body).toEqual({ target: 'people', query: START, name: 'Porteras' });
  });

  test('opening one with news shows the newest first, and clears its count', async () => {
    serve({ 'GET /me/searches': page([saved]), 'POST /me/searches/s1/seen': { ...saved, newCount: 0 } });
    const { navigated } = await renderScreen(SavedSearchesScreen);
    await screen.findByText('Fútbol · Madrid · Femenino');
    fireEvent.press(screen.getByText('2 novedades'));
    expect(navigated).toHaveBeenCalledWith(
      expect.objectContaining({ name: 'Search', params: { ...START, sort: 'newest' } }),
    );
    await waitFor(() => expect(screen.queryAllByText('2 novedades').length).toBe(0));
  });
});
