import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Share } from 'react-native';
import { anOffer } from '../../../test/offers';
import { anAccount, renderScreen } from '../../../test/render';
import { calls, serve } from '../../../test/scripted-server';
import OfferDetailScreen from '../Offers/OfferDetailScreen';
import ShareProfileScreen from './ShareProfileScreen';

const ORIGIN = 'https://cantera.example';
const press = async (name: string) => fireEvent.press(await screen.findByRole('button', { name }));

let sheet: jest.SpyInstance;
beforeEach(() => {
  sheet = jest.spyOn(Share, 'share').mockReset().mockResolvedValue({ action: Share.dismissedAction });
});

test("an offer goes to the phone's share sheet, with its public address in the message", async () => {
  const offer = anOffer({ title: 'Portera' });
  serve({ 'GET /about': { origin: ORIGIN }, [`GET /offers/${offer.id}`]: offer });
  await renderScreen(OfferDetailScreen, { params: { offerId: offer.id } });
  await press('Compartir la oferta');
  expect(sheet.mock.calls).toEqual([[{ message: `Portera\n${ORIGIN}/o/${offer.id}` }]]);
});

test('a CV has no link until its owner asks, and a sheet that fails says so', async () => {
  serve({ 'GET /me/share': { url: null }, 'POST /me/share': { url: `${ORIGIN}/s/abc` } });
  await renderScreen(ShareProfileScreen);
  await screen.findByRole('button', { name: 'Crear enlace' });
  expect(calls.map(({ route }) => route)).not.toContain('POST /me/share');

  sheet.mockRejectedValue(new Error('No activity'));
  await press('Crear enlace');
  await press('Compartir enlace');
  expect(sheet).toHaveBeenCalledWith({
    message: `Ana Ruiz: mi currículum deportivo en Cantera\n${ORIGIN}/s/abc`,
  });
  await waitFor(() => expect(screen.getByText(/Algo/)).toBeVisible());
});

test('a minor is told why there is no link to make', async () => {
  serve({ 'GET /me/share': { url: null } });
  await renderScreen(ShareProfileScreen, { me: anAccount({ age: 16 }) });
  await screen.findByText('Solo para mayores de edad');
  expect(screen.queryByRole('button', { name: 'Crear enlace' })).toBeNull();
});
