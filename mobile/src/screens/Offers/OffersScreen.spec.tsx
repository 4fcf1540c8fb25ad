import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { FlatList } from 'react-native';
import { anOffer } from '../../../test/offers';
import { renderScreen } from '../../../test/render';
import { calls, page, serve, type Call } from '../../../test/scripted-server';
import { findDevice } from '../../services/location';
import OfferCardScreen from './OfferCardScreen';
import OffersScreen from './OffersScreen';

jest.mock('../../services/location', () => ({ findDevice: jest.fn(async () => null) }));
jest.mock('@react-native-community/slider', () => 'Slider');

const titled = (title: string) => anOffer({ id: title, title });
const searched = () => calls.filter(({ route }) => route === 'GET /offers').map(({ params }) => params);
const press = async (name: string) => fireEvent.press(await screen.findByRole('button', { name }));
const lines = () =>
  screen.getAllByText(/^(Para ti|Otras ofertas|Mía \d|Otra \d)$/).map(({ props }) => props.children);
const HOME = { sport: 'football', region: 'ES-M' };

test("without a position or a maps key, the list is the region's and has no radius or map", async () => {
  serve({ 'GET /offers': ({ params }: Call) => page(params.forMe ? [anOffer({ place: 'Getafe' })] : []) });
  await renderScreen(OffersScreen);
  await screen.findByText('Getafe · Madrid');
  expect(searched()).toEqual([
    { ...HOME, forMe: true },
    { ...HOME, notForMe: true },
  ]);
  expect([screen.queryByLabelText('Radio'), screen.queryByText('Mapa')]).toEqual([null, null]);
});

test('the offers for the reader come first, through all their pages, and then the others', async () => {
  const pages = {
    'forMe undefined': page([titled('Mía 1')], 'a'),
    'forMe a': page([titled('Mía 2')]),
    'notForMe undefined': page([titled('Otra 1')], 'b'),
    'notForMe b': page([titled('Otra 2')]),
  };
  serve({
    'GET /offers': ({ params }: Call) => pages[`${params.forMe ? 'forMe' : 'notForMe'} ${params.cursor}`],
  });
  await renderScreen(OffersScreen);
  await screen.findByText('Mía 1');
  expect(lines()).toEqual(['Para ti', 'Mía 1']);
  for (const last of ['Otra 1', 'Otra 2']) {
    fireEvent(screen.UNSAFE_getByType(FlatList), 'endReached');
    await screen.findByText(last);
  }
  expect(lines()).toEqual(['Para ti', 'Mía 1', 'Mía 2', 'Otras ofertas', 'Otra 1', 'Otra 2']);
});

test('with none for the reader it says so over the others, and removing "For me" makes one plain list', async () => {
  serve({ 'GET /offers': ({ params }: Call) => page(params.forMe ? [] : [titled('Otra 1')]) });
  await renderScreen(OffersScreen);
  await screen.findByText(/Aquí aún no hay ofertas para ti/);
  await press('Quitar «Para mí»');
  await waitFor(() => expect(lines()).toEqual(['Otra 1']));
  expect(searched().at(-1)).toEqual(HOME);
});

test('an empty region offers the filter whose removal finds most', async () => {
  serve({
    'GET /offers': ({ params }: Call) => page(params.forMe && !params.region ? [titled('Mía 1')] : []),
    'GET /offers/widening': { filter: 'region', count: 1 },
  });
  await renderScreen(OffersScreen);
  await screen.findByText('Hay una oferta que cumple todo menos «Madrid».');
  fireEvent.press(screen.getByText('Quitar «Madrid»'));
  await screen.findByText('Mía 1');
});

test('the slider sets the radius around the rounded position, which is remembered and follows the device', async () => {
  jest.mocked(findDevice).mockResolvedValueOnce({ lat: 40.4168, lng: -3.7038 });
  serve({ 'GET /offers': page([]) });
  await renderScreen(OffersScreen);
  fireEvent(await screen.findByLabelText('Radio'), 'valueChange', 120);
  await waitFor(() => expect(searched().at(-1)).toMatchObject({ lat: 40.42, lng: -3.7, radiusKm: 120 }));

  screen.unmount();
  jest.mocked(findDevice).mockResolvedValueOnce({ lat: 41.38, lng: 2.16 });
  await renderScreen(OffersScreen);
  await waitFor(() => expect(searched().at(-1)).toMatchObject({ lat: 41.38, lng: 2.16, radiusKm: 120 }));
});

test("an offer's card applies in one tap, and never asks for what costs an open", async () => {
  const { description: _description, ...card } = anOffer();
  const application = { id: 'application', status: 'submitted', conversationId: 'chat' };
  serve({ 'GET /offers/offer/card': card, 'POST /offers/offer/applications': application });
  await renderScreen(OfferCardScreen, { params: { offerId: 'offer' } });
  await screen.findByText('Leer descripción y requisitos');
  serve({ 'GET /offers/offer/card': { ...card, applied: true, application } });
  await press('Inscribirme');
  await screen.findByText('Candidatura enviada');
  expect(calls.map(({ route }) => route)).not.toContain('GET /offers/offer');
});
