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
  trial: null,
  season: null,
  spellId: null,
};
const trial = {
  date: '2099-03-14',
  time: '18:30',
  startsAt: '2099-03-14T17:30:00Z',
  place: 'Campo municipal',
  note: null,
  answer: null,
  revision: 3,
  withGuardian: true,
};
const DECIDE = 'POST /offers/offer/decisions';
const sentTo = (wanted: string) => calls.filter(({ route }) => route === wanted).map(({ body }) => body);
const press = async (name: string | RegExp, role = 'button') =>
  void fireEvent.press((await screen.findAllByRole(role, { name })).at(-1));

function showApplicants(applications: object[], replies: object = {}, status = 'submitted') {
  const counts = {
    submitted: 0,
    shortlisted: 0,
    trial: 0,
    signed: 0,
    rejected: 0,
    withdrawn: 0,
    [status]: applications.length,
  };
  const received = applications.map((fields) => ({
    ...application,
    status,
    applicant: aCard(),
    fit: offer.fit,
    ...fields,
  }));
  serve({ 'GET /offers/offer/applications': { ...page(received), offer, counts }, [DECIDE]: {}, ...replies });
  const me = anAccount({ accountType: 'club' });
  return renderScreen(OfferApplicationsScreen, { me, params: { offerId: offer.id, status } });
}

test('a club rejects, undoes it, and looks for candidates like the offer', async () => {
  const { navigated } = await showApplicants([{}]);
  expect(await screen.findByLabelText('Desde 18 años: no cumple')).toBeTruthy();
  await press('Descartar');
  await press('Deshacer');
  await waitFor(() =>
    expect(sentTo(DECIDE)).toMatchObject([{ status: 'rejected' }, { status: 'submitted' }]),
  );

  await press('Buscar candidatos');
  const params = { sport: 'football', role: 'player', position: 'goalkeeper', ageMin: 18, region: 'ES-M' };
  expect(navigated).toHaveBeenCalledWith(expect.objectContaining({ name: 'Search', params }));
});

test('undoing a decision on many gives each signing its own season back', async () => {
  await showApplicants(
    [
      { id: 'a', season: '2026/27' },
      { id: 'b', season: '2027/28' },
    ],
    {},
    'signed',
  );
  await press('Seleccionar todas (2)', 'checkbox');
  await press('Descartar');
  fireEvent.changeText(screen.getByLabelText('Mensaje'), 'Lo sentimos');
  await press('Descartar');
  await press('Deshacer');
  await waitFor(() =>
    expect(sentTo(DECIDE)).toMatchObject([
      { status: 'rejected', applicationIds: ['a', 'b'], message: 'Lo sentimos' },
      { status: 'signed', applicationIds: ['a'], season: '2026/27' },
      { status: 'signed', applicationIds: ['b'], season: '2027/28' },
    ]),
  );
});

test('undoing a signing that is in a career warns first', async () => {
  await showApplicants([{ season: '2026/27', spellId: 'spell' }], {}, 'signed');
  await press('Más opciones');
  await press('Descartar');
  expect(await screen.findByText(/pierde tu confirmación/)).toBeTruthy();
  expect(sentTo(DECIDE)).toEqual([]);
});

test('an applicant sees that the club has looked, and withdraws after a question', async () => {
  const withdrawals = () => sentTo('PATCH /applications/sent');
  serve({
    'GET /me/applications': () => page([{ ...application, offer, ...(withdrawals()[0] as object) }]),
    'PATCH /applications/sent': { ...application, status: 'withdrawn' },
  });
  await renderScreen(MyApplicationsScreen);
  expect(await screen.findByLabelText('Paso 2 de 4: Vista')).toBeTruthy();
  await press('Retirar');
  await screen.findByText('¿Retirar tu candidatura?');
  expect(withdrawals()).toEqual([]);
  await press('Retirar');
  expect(await screen.findByText('Retirada')).toBeTruthy();
  expect(withdrawals()).toEqual([{ status: 'withdrawn' }]);
});

test('a minor reads the trial in the time of its place, and answers the revision on screen', async () => {
  const called = { ...application, status: 'trial', trial };
  serve({ 'GET /me/applications': page([{ ...called, offer }]), 'POST /applications/sent/trial': called });
  await renderScreen(MyApplicationsScreen);
  expect(await screen.findByText(/14 mar 2099, 18:30/)).toBeTruthy();
  expect(screen.getByText(/tutor legal/)).toBeTruthy();
  await press('Asistiré', 'radio');
  await waitFor(() =>
    expect(sentTo('POST /applications/sent/trial')).toEqual([{ answer: 'accepted', revision: 3 }]),
  );
});
