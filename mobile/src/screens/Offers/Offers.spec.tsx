import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { anOffer } from '../../../test/offers';
import { anAccount, renderScreen } from '../../../test/render';
import { calls, NETWORK_FAILURE, refuse, serve } from '../../../test/scripted-server';
import MapCanvas from '../../components/map/MapCanvas';
import { reportReachable } from '../../services/connectivity';
import OfferDetailScreen from './OfferDetailScreen';
import OfferEditorScreen from './OfferEditorScreen';

jest.mock('../../services/location', () => ({ findDevice: jest.fn(async () => null) }));
jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'MapView',
  Circle: 'Circle',
  Marker: 'Marker',
  PROVIDER_GOOGLE: 'google',
}));

const offer = anOffer();
const sent = (route: string) => calls.filter((call) => call.route === route);
const press = async (name: string) => fireEvent.press(await screen.findByRole('button', { name }));
const openDetail = () => renderScreen(OfferDetailScreen, { params: { offerId: offer.id } });

test('Apply shows at once, and a failure takes it back and keeps the note', async () => {
  let answer: (reply: unknown) => void;
  serve({
    'GET /offers/offer': offer,
    'POST /offers/offer/applications': () => new Promise((resolve) => (answer = resolve)),
  });
  await openDetail();
  await press('Añadir nota');
  fireEvent.changeText(screen.getByLabelText('Nota para el club'), 'Hola');
  await press('Inscribirme');
  expect(await screen.findByText('Inscrito/a')).toBeTruthy();
  await act(async () => answer(refuse(503, 'unavailable', 'Vuelve a intentarlo.')));
  expect(await screen.findByText('Vuelve a intentarlo.')).toBeTruthy();
  expect(await screen.findByDisplayValue('Hola')).toBeTruthy();
});

test('an offer is read once, whatever is invalidated, and Apply is off while offline', async () => {
  serve({ 'GET /offers/offer': offer });
  const { queries } = await openDetail();
  await screen.findByText('Inscribirme');
  await act(() => queries.invalidateQueries());
  expect(sent('GET /offers/offer')).toHaveLength(1);
  serve({ 'GET /health': NETWORK_FAILURE });
  act(() => reportReachable(false));
  expect(screen.getByRole('button', { name: 'Inscribirme' })).toBeDisabled();
});

test("the plan's cap leaves the offer saved, and a second try does not make another", async () => {
  const draft = anOffer({ status: 'draft' });
  serve({
    'POST /offers': draft,
    'PATCH /offers/offer': draft,
    'POST /offers/offer/publish': refuse(402, 'plan_limit', 'Tu plan permite 2.'),
  });
  await renderScreen(OfferEditorScreen, { me: anAccount({ accountType: 'club', lat: 40.42, lng: -3.7 }) });
  fireEvent.changeText(screen.getByLabelText('Descripción'), 'Buscamos portera');
  await press('Publicar');
  expect(await screen.findByText(/Tu plan permite 2\. Esta queda guardada/)).toBeTruthy();
  expect(sent('POST /offers')[0].body).toMatchObject({
    region: 'ES-M',
    description: 'Buscamos portera',
    title: null,
  });
  await press('Publicar');
  await waitFor(() => expect(sent('POST /offers/offer/publish')).toHaveLength(2));
  expect(await screen.findByText('Ver planes')).toBeTruthy();
  expect(sent('POST /offers')).toHaveLength(1);
  expect(screen.getByDisplayValue('Buscamos portera')).toBeTruthy();
});

test("a phone's map is Google's, and a tap on it gives a point", async () => {
  const onPress = jest.fn();
  await renderScreen(() => (
    <MapCanvas use="field" label="Mapa" area={{ region: 'ES-M' }} pins={[]} onPress={onPress} />
  ));
  const map = screen.getByLabelText('Mapa');
  expect(map.props).toMatchObject({
    provider: 'google',
    initialRegion: { latitude: expect.closeTo(40.5, 0) },
  });
  fireEvent.press(map, { nativeEvent: { coordinate: { latitude: 40.1, longitude: -3.6 } } });
  expect(onPress).toHaveBeenCalledWith({ lat: 40.1, lng: -3.6 });
});
