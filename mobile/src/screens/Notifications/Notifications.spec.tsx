import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { aNotification, CLUB } from '../../../test/chat';
import { resetSocketScript, serverEmits, socketScript } from '../../../test/fake-socket';
import { aCard, renderScreen } from '../../../test/render';
import { calls, page, serve } from '../../../test/scripted-server';
import LiveConnection from '../../components/chat/LiveConnection';
import { NotificationBell } from '../../components/notifications/NotificationBell';
import NotificationsScreen from './NotificationsScreen';

jest.mock('socket.io-client', () => jest.requireActual('../../../test/fake-socket'));
jest.mock('expo-notifications', () => jest.requireActual('../../../test/fake-notifications'));
const system = jest.mocked(Notifications);

afterEach(() => {
  resetSocketScript();
  jest.clearAllMocks();
});

const offerId = 'offer';
const actor = aCard();

test.each([
  ['Un club ha visto tu perfil', { type: 'view' }, 'Profile', { username: CLUB.username }],
  ['Ha empezado a seguirte', { type: 'follow' }, 'Profile', { username: CLUB.username }],
  ['Te ha mencionado', { type: 'mention' }, 'PostDetail', { postId: 'target' }],
  ['Ha comentado tu publicación', { type: 'comment' }, 'PostDetail', { postId: 'target' }],
  ['Te ha enviado un mensaje', { type: 'message' }, 'Thread', { conversationId: 'target' }],
  [
    'Ha enviado una candidatura a tu oferta',
    { type: 'application', actor, detail: { offerId } },
    'OfferApplications',
    { offerId },
  ],
  [
    'Ha retirado su candidatura',
    { type: 'status', actor, detail: { offerId, status: 'withdrawn' }, applicationStatus: 'withdrawn' },
    'OfferApplications',
    { offerId, status: 'withdrawn' },
  ],
  [
    'Ha preseleccionado tu candidatura',
    { type: 'status', detail: { offerId, status: 'shortlisted' } },
    'MyApplications',
    { offerId },
  ],
  [
    'Ha publicado una oferta para ti',
    { type: 'match', detail: { of: 'offer' } },
    'OfferCard',
    { offerId: 'target' },
  ],
  [
    'Hay 3 perfiles nuevos en tu búsqueda',
    { type: 'match', detail: { of: 'people', name: null, query: { region: 'ES-M' }, count: 3 } },
    'Search',
    { region: 'ES-M', sort: 'newest' },
  ],
  [
    'Te pide confirmar su paso por el club',
    { type: 'confirmation', detail: { confirmation: 'pending' } },
    'ConfirmationQueue',
    undefined,
  ],
  [
    'Ha confirmado una entrada de tu trayectoria',
    { type: 'confirmation', detail: { confirmation: 'confirmed' } },
    'HistoryEditor',
    undefined,
  ],
])('"%s" opens its target', async (text, fields, name, params) => {
  serve({ 'GET /notifications': page([aNotification(fields)]), 'POST /notifications/read': undefined });
  const { navigated } = await renderScreen(NotificationsScreen);
  fireEvent.press(await screen.findByText(text));
  const [action] = navigated.mock.calls[0];
  expect([action.name, action.params]).toEqual([name, params]);
});

test('the screen counts profile viewers, and marks read what it shows', async () => {
  serve({
    'GET /notifications': page([aNotification()]),
    'GET /me/profile-views': { viewers: 4 },
    'POST /notifications/read': undefined,
  });
  await renderScreen(NotificationsScreen);
  await screen.findByText('4 personas han visto tu perfil');
  await waitFor(() => expect(calls).toContainEqual(expect.objectContaining({ body: { upToId: 'n1' } })));
});

describe('a notification that arrives live', () => {
  async function arrive(granted: boolean) {
    system.getPermissionsAsync.mockResolvedValue({ granted, status: granted ? 'granted' : 'denied' });
    socketScript.attempts = [[['connect']]];
    serve({
      'GET /notifications': page([aNotification()]),
      'GET /me/unread': { messages: 0, notifications: 1 },
    });
    const rendered = await renderScreen(() => (
      <>
        <NotificationBell />
        <LiveConnection />
      </>
    ));
    await screen.findByLabelText('Notificaciones (1)');
    rendered.queries.setQueryData(['posts', 'target'], {});
    const mention = aNotification({ id: 'n2', type: 'mention' });
    serve({
      'GET /notifications': page([mention, aNotification()]),
      'GET /me/unread': { messages: 0, notifications: 2 },
    });
    await serverEmits(['notification.new', mention]);
    await screen.findByLabelText('Notificaciones (2)');
    return rendered;
  }

  test('is raised once by the system, and a tap on it opens the target', async () => {
    const { navigated, queries } = await arrive(true);
    expect(queries.getQueryState(['posts', 'target']).isInvalidated).toBe(true);
    expect(system.scheduleNotificationAsync).toHaveBeenCalledTimes(1);
    const [request] = system.scheduleNotificationAsync.mock.calls[0];
    expect(request.content).toMatchObject({ title: 'CD Inventado', body: 'Te ha mencionado' });
    act(() => system.addNotificationResponseReceivedListener.mock.calls[0][0]({ notification: { request } }));
    expect(navigated).toHaveBeenCalledWith(expect.objectContaining({ name: 'PostDetail' }));
  });

  test('shows in the app alone when permission is denied', async () => {
    await arrive(false);
    expect(system.scheduleNotificationAsync).not.toHaveBeenCalled();
  });
});
