import 'react-native-gesture-handler/jestSetup';
import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { aConversation, aMessage, CLUB, ME, NOON } from '../../../test/chat';
import { resetSocketScript, serverEmits, socketScript } from '../../../test/fake-socket';
import { renderScreen } from '../../../test/render';
import { calls, NETWORK_FAILURE, page, refuse, serve } from '../../../test/scripted-server';
import LiveConnection from '../../components/chat/LiveConnection';
import { MessageButton } from '../../components/chat/MessageButton';
import { GestureRoot } from '../../components/layout/GestureRoot';
import { reportReachable } from '../../services/connectivity';
import { switchAccount } from '../../services/session';
import ChatsScreen from './ChatsScreen';
import ThreadScreen from './ThreadScreen';

jest.mock('socket.io-client', () => jest.requireActual('../../../test/fake-socket'));
jest.mock('../../services/local-push', () => jest.requireActual('../../services/local-push.web'));
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('react-native-reanimated', () => jest.requireActual('react-native-reanimated/mock'));
jest.mock('../../utils/backoff', () => ({ backoff: () => 0 }));

const THREAD = 'GET /conversations/chat/messages';
const SEND = 'POST /conversations/chat/messages';
const READ = 'POST /conversations/chat/read';

const callsTo = (route: string) => calls.filter((call) => call.route === route);

function accept({ body }) {
  const message = aMessage(1, body.body, body);
  serve({ [THREAD]: page([message]) });
  return message;
}

async function openThread(messages = [], conversation = aConversation()) {
  serve({
    'GET /conversations/chat': conversation,
    [THREAD]: page(messages),
    'GET /notifications': page([]),
  });
  const rendered = await renderScreen(
    (props) => (
      <GestureRoot>
        <ThreadScreen {...props} />
        <LiveConnection />
      </GestureRoot>
    ),
    { params: { conversationId: 'chat' } },
  );
  await screen.findByText(messages[0]?.body ?? 'Aún no hay mensajes');
  return rendered;
}

async function write(body: string, button = 'Enviar') {
  fireEvent.changeText(screen.getByPlaceholderText('Escribe un mensaje'), body);
  await act(async () => fireEvent.press(screen.getByRole('button', { name: button })));
}

afterEach(() => {
  switchAccount(null);
  resetSocketScript();
  focusManager.setFocused(undefined);
});

test('the list shows unread counts and deleted accounts, and opens a thread', async () => {
  const unread = aConversation({ unreadCount: 3, lastMessage: { senderId: CLUB.id, body: '¿Vienes?' } });
  serve({
    'GET /conversations': page([
      unread,
      aConversation({ id: 'old', other: null, title: 'Usuario eliminado' }),
    ]),
  });
  const { navigated } = await renderScreen(ChatsScreen);
  fireEvent.press(await screen.findByText('¿Vienes?'));
  expect(screen.getByText('3')).toBeTruthy();
  expect(screen.getByText('Usuario eliminado')).toBeTruthy();
  expect(navigated).toHaveBeenCalledWith(
    expect.objectContaining({ name: 'Thread', params: { conversationId: 'chat' } }),
  );
});

test('Message says why a chat cannot be started', async () => {
  serve({ 'POST /conversations': refuse(403, 'minor_protected', 'Es menor de edad.') });
  await renderScreen(() => <MessageButton userId="minor" />);
  fireEvent.press(screen.getByRole('button', { name: 'Mensaje' }));
  await screen.findByText('Es menor de edad.');
});

test('a dropped socket comes back with a renewed token and fetches what it missed', async () => {
  socketScript.attempts = [
    [['connect']],
    [['connect_error', new Error('The server is restarting')]],
    [['connect_error', { data: { code: 'signed_out' } }]],
    [['connect']],
  ];
  await openThread([aMessage(1, 'Antes')]);
  serve({
    'POST /auth/refresh': { accessToken: 'renewed', refreshToken: 'next' },
    [THREAD]: page([aMessage(2, 'Perdido'), aMessage(1, 'Antes')]),
  });
  await serverEmits(['disconnect']);
  await screen.findByText('Perdido');
  expect(socketScript.tokens).toEqual(['access', 'access', 'access', 'renewed']);
  await serverEmits(['message.new', aMessage(3, 'En directo')]);
  await screen.findByText('En directo');
});

test('events out of order leave every message, with its latest text', async () => {
  socketScript.attempts = [[['connect']]];
  await openThread([aMessage(1, 'Uno')]);
  const edited = aMessage(1, 'Uno, corregido', { editedAt: NOON });
  await serverEmits(['message.edited', edited], ['message.new', aMessage(1, 'Uno')]);
  await screen.findByText('Uno, corregido');
  serve({ [THREAD]: page([aMessage(3, 'Tres'), aMessage(2, 'Dos'), edited]) });
  await serverEmits(['message.new', aMessage(3, 'Tres')]);
  await screen.findByText('Dos');
});

test('a send whose reply was lost goes again with the same clientId, and shows once', async () => {
  socketScript.attempts = [[['connect']]];
  await openThread();
  serve({ [SEND]: NETWORK_FAILURE });
  await write('Hola');
  await screen.findByText('Sin conexión');
  serve({ [SEND]: accept });
  await act(async () => reportReachable(true));
  await screen.findByLabelText('Enviado');
  const [, { clientId }] = socketScript.acknowledge.mock.calls[0];
  expect(callsTo(SEND).map(({ body }) => body)).toEqual(Array(2).fill({ body: 'Hola', clientId }));
  expect(screen.getAllByText('Hola')).toHaveLength(1);
});

test('a refused message stays with its reason, to be retried or discarded', async () => {
  await openThread();
  serve({ [SEND]: refuse(404, 'not_found', 'Ya no está disponible.') });
  await write('Uno');
  await write('Dos');
  await waitFor(() =>
    expect(screen.getAllByText('No se ha enviado. Ya no está disponible.')).toHaveLength(2),
  );
  await act(async () => fireEvent.press(screen.getAllByText('Descartar')[0]));
  serve({ [SEND]: accept });
  fireEvent.press(screen.getByText('Reintentar'));
  await screen.findByLabelText('Enviado');
  expect([screen.queryByText('Uno') !== null, screen.queryByText('Dos') !== null]).toEqual([true, false]);
});

test('a message is marked read only once the app is in front', async () => {
  serve({ [READ]: { conversationId: 'chat', readerId: ME, upToSequence: 1, readAt: NOON } });
  socketScript.attempts = [[['connect']]];
  await openThread();
  await act(async () => focusManager.setFocused(false));
  await serverEmits(['message.new', aMessage(1, 'Hola', { senderId: CLUB.id })]);
  await screen.findByText('Hola');
  expect(callsTo(READ)).toEqual([]);
  await act(async () => focusManager.setFocused(true));
  await waitFor(() => expect(callsTo(READ)[0].body).toEqual({ upToSequence: 1 }));
});

test('an edit that comes too late keeps its text, and a read message offers none', async () => {
  socketScript.attempts = [[['connect']]];
  await openThread([aMessage(1, 'A las 5')]);
  fireEvent(screen.getByHintText('Editar mensaje'), 'accessibilityAction');
  fireEvent.press(screen.getByText('Editar'));
  await serverEmits([
    'message.read',
    { conversationId: 'chat', readerId: CLUB.id, upToSequence: 1, readAt: NOON },
  ]);
  serve({ 'PATCH /messages/message-1': refuse(409, 'already_read', 'Ya se ha leído.') });
  await write('A las 6', 'Guardar');
  await screen.findByText('Ya se ha leído.');
  expect(screen.getByDisplayValue('A las 6')).toBeTruthy();
  expect(screen.getByLabelText('Leído')).toBeTruthy();
  expect(screen.queryByHintText('Editar mensaje')).toBeNull();
});

test('a closed thread can be read and reported, and names its deleted offer', async () => {
  const offer = { id: 'offer', title: 'Portera sénior', deleted: true };
  const { navigated } = await openThread([aMessage(1, 'Hola')], aConversation({ canWrite: false, offer }));
  expect(screen.getByText('Portera sénior')).toBeTruthy();
  expect(screen.queryByPlaceholderText('Escribe un mensaje')).toBeNull();
  fireEvent.press(screen.getByLabelText('Más opciones'));
  fireEvent.press(screen.getByText('Denunciar'));
  expect(navigated).toHaveBeenCalledWith(
    expect.objectContaining({ params: { targetType: 'user', targetId: CLUB.id, conversationId: 'chat' } }),
  );
});
