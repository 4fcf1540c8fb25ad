import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';
import { calls, NETWORK_FAILURE, refuse, resetScript, serve } from '../../test/scripted-server';
import { reportReachable } from './connectivity';
import { outboxOf } from './outbox';
import { beginSession, signOut } from './session';

jest.mock('../utils/backoff', () => ({ backoff: () => 0 }));

const SEND = 'POST /conversations/chat/messages';

const signIn = (id: string) =>
  beginSession({ user: { id, username: id }, accessToken: `token-${id}`, refreshToken: 'refresh' });
const sends = () =>
  calls.filter(({ route }) => route === SEND).map(({ token, body }) => `${token} ${body.body}`);
const emptied = (userId: string) => waitFor(() => expect(outboxOf(userId).queue.getState()).toEqual([]));

const running = [];
const run = (userId: string) => running.push(outboxOf(userId).run(() => undefined));

afterEach(async () => {
  for (const stop of running.splice(0)) stop();
  await Promise.all(['a', 'b'].map(signOut));
  reportReachable(true);
  resetScript();
});

test('a message queued as A is never sent as B, and leaves when A is back', async () => {
  serve({ [SEND]: {} });
  await signIn('a');
  run('a');
  reportReachable(false);
  await outboxOf('a').add('chat', 'de A');
  await signIn('b');
  run('b');
  reportReachable(true);
  await outboxOf('b').add('chat', 'de B');
  await emptied('b');
  await signIn('a');
  run('a');
  await waitFor(() => expect(sends()).toEqual(['token-b de B', 'token-a de A']));
});

test('a busy server holds the queue back without changing its order', async () => {
  const replies = [refuse(503, 'unavailable', 'Espera.'), refuse(429, 'too_fast', 'Espera.'), {}, {}];
  serve({ [SEND]: () => replies.shift() });
  await signIn('a');
  await Promise.all(['uno', 'dos'].map((body) => outboxOf('a').add('chat', body)));
  run('a');
  await emptied('a');
  expect(sends()).toEqual(['token-a uno', 'token-a uno', 'token-a uno', 'token-a dos']);
});

test('after a fault on the server, a chat keeps its order and the other chats go on', async () => {
  const delivered = [];
  const take = ({ body }) => (delivered.push(body.body), {});
  serve({
    [SEND]: (call) =>
      delivered.includes('aparte') ? take(call) : refuse(500, 'server_fault', 'Ha fallado.'),
    'POST /conversations/other/messages': take,
  });
  await signIn('a');
  for (const body of ['uno', 'dos', 'tres']) await outboxOf('a').add('chat', body);
  await outboxOf('a').add('other', 'aparte');
  run('a');
  await emptied('a');
  expect(sends()).toEqual(['token-a uno', 'token-a uno', 'token-a dos', 'token-a tres']);
  expect(delivered).toEqual(['aparte', 'uno', 'dos', 'tres']);
});

test('signing out erases what was queued', async () => {
  serve({ [SEND]: NETWORK_FAILURE });
  await signIn('a');
  run('a');
  await outboxOf('a').add('chat', 'secreto');
  await signOut('a');
  expect((await AsyncStorage.getAllKeys()).filter((key) => key.includes('outbox'))).toEqual([]);
  expect(outboxOf('a').queue.getState()).toEqual([]);
});
