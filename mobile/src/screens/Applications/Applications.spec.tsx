import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { anOffer } from '../../../test/offers';
import { aCard, anAccount, renderScreen } from '../../../test/render';
import { calls, page, serve } from '../../../test/scripted-server';
import MyApplicationsScreen from './MyApplicationsScreen';
import OfferApplicationsScreen from './OfferApplicationsScreen';

const offer = anOffer();
const application = {
  id: 'sent',
  offerId: offer.id,
  conversationId: 'chat',
  status: 'submitted',
  note: null,
  createdAt: '2027-01-01T10:00:00Z',
  seenAt: '2027-01-01T11:00:00Z',
};
const statusesSent = () =>
  calls.filter(({ route }) => route === 'PATCH /applications/sent').map(({ body }) => body);
const press = async (name: string) =>
  void fireEvent.press((await screen.findAllByRole('button', { name })).at(-1));

test('a club rejects, undoes it, and looks for candidates like the offer', async () => {
  const counts = { submitted: 1, shortlisted: 0, rejected: 0, withdrawn: 0 };
  const received = page([{ ...application, applicant: aCard(), fit: offer.fit }]);
  serve({ 'GET /offers/offer/applications': { ...received, offer, counts }, 'PATCH /applications/sent': {} });
  const me = anAccount({ accountType: 'club' });
  const { navigated } = await renderScreen(OfferApplicationsScreen, { me, params: { offerId: offer.id } });
  expect(await screen.findByLabelText('Desde 18 años: no cumple')).toBeTruthy();
  await press('Descartar');
  await press('Deshacer');
  await waitFor(() => expect(statusesSent()).toEqual([{ status: 'rejected' }, { status: 'submitted' }]));

  await press('Buscar candidatos');
  const params = { sport: 'football', role: 'player', position: 'goalkeeper', ageMin: 18, region: 'ES-M' };
  expect(navigated).toHaveBeenCalledWith(expect.objectContaining({ name: 'Search', params }));
});

test('an applicant sees that the club has looked, and withdraws after a question', async () => {
  serve({
    'GET /me/applications': () => page([{ ...application, offer, ...(statusesSent()[0] as object) }]),
    'PATCH /applications/sent': {},
  });
  await renderScreen(MyApplicationsScreen);
  expect(await screen.findByText('Vista por el club')).toBeTruthy();
  await press('Retirar');
  await screen.findByText('¿Retirar tu candidatura?');
  expect(statusesSent()).toEqual([]);
  await press('Retirar');
  expect(await screen.findByText('Retirada')).toBeTruthy();
  expect(statusesSent()).toEqual([{ status: 'withdrawn' }]);
});
