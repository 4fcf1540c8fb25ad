import AsyncStorage from '@react-native-async-storage/async-storage';
import { dehydrate, onlineManager, QueryClient } from '@tanstack/react-query';
import { act, render, screen, waitFor } from '@testing-library/react-native';
import { isCancel } from 'axios';
import { anAccount } from '../../test/render';
import { calls, NETWORK_FAILURE, refuse, serve } from '../../test/scripted-server';
import { Root } from '../navigation/Root';
import { useAccounts } from '../store/accounts';
import { flashMessage, useOverlays } from '../store/overlays';
import { refreshTokenKey } from './account-client';
import { api } from './api';
import { MAX_PACKED_LENGTH, packCache } from './pack-cache';
import { queryCacheKey } from './query-cache';
import { beginSession, signOut, switchAccount } from './session';
import { tokenVault } from './token-vault';

jest.mock('../navigation/StageNavigator', () => {
  const { createElement, use } = jest.requireActual('react');
  const { MeContext } = jest.requireActual('../hooks/useMe');
  return { StageNavigator: ({ stage }) => createElement('Text', null, use(MeContext)?.username ?? stage) };
});

const SIGNED_OUT = refuse(401, 'signed_out', 'Inicia sesión.');
const sessionOf = (id: string, turn = 'first') => ({
  user: { id, username: id },
  accessToken: `${id} ${turn} access`,
  refreshToken: `${id} ${turn} refresh`,
});
const callsTo = (route: string) => calls.filter((call) => call.route === route);

beforeEach(async () => {
  useAccounts.setState({ saved: [], activeId: null });
  await beginSession(sessionOf('bea'));
  await beginSession(sessionOf('ana'));
});

test('ten requests that all get a 401 cause one refresh', async () => {
  serve({
    'GET /feed': ({ token }) => (token === 'ana second access' ? 'feed' : SIGNED_OUT),
    'POST /auth/refresh': sessionOf('ana', 'second'),
  });
  const replies = await Promise.all(Array.from({ length: 10 }, () => api.get('/feed')));
  expect(replies).toEqual(Array(10).fill('feed'));
  expect(callsTo('POST /auth/refresh')).toHaveLength(1);
  expect(await tokenVault.read(refreshTokenKey('ana'))).toBe('ana second refresh');
});

test.each([
  ['a network failure', NETWORK_FAILURE, false],
  ['a failing server', refuse(500, 'internal', 'Fallo.'), true],
  ['a rate limit', refuse(429, 'too_fast', 'Espera.'), true],
])('%s during a refresh never signs anyone out', async (_name, failure, online) => {
  serve({ 'GET /feed': SIGNED_OUT, 'POST /auth/refresh': failure });
  await expect(api.get('/feed')).rejects.toBeDefined();
  expect(useAccounts.getState().activeId).toBe('ana');
  expect(onlineManager.isOnline()).toBe(online);

  serve({ 'GET /feed': 'feed', 'POST /auth/refresh': sessionOf('ana', 'second') });
  expect(await api.get('/feed')).toBe('feed');
});

test('an expired account alone returns to sign-in', async () => {
  serve({ 'GET /feed': SIGNED_OUT, 'POST /auth/refresh': SIGNED_OUT });
  await expect(api.get('/feed')).rejects.toBeDefined();
  const { saved, activeId, returningId } = useAccounts.getState();
  expect({ activeId, returningId }).toEqual({ activeId: null, returningId: 'ana' });
  expect(saved.filter(({ expired }) => !expired).map(({ userId }) => userId)).toEqual(['bea']);

  serve({ 'GET /feed': ({ token }) => token, 'POST /auth/refresh': sessionOf('bea', 'second') });
  switchAccount('bea');
  expect(await api.get('/feed')).toBe('bea second access');
});

test('a switch drops late replies, and an Undo left on screen', async () => {
  let release;
  serve({ 'GET /feed': () => new Promise((resolve) => (release = resolve)) });
  const outcome = api.get('/feed').catch((error) => error);
  await waitFor(() => expect(release).toBeDefined());
  flashMessage({ message: 'Borrado', action: { label: 'Deshacer', onPress: jest.fn() } });
  switchAccount('bea');
  release('feed of ana');
  expect(isCancel(await outcome)).toBe(true);
  expect(useOverlays.getState().toast).toBeNull();
});

test('a switch clears the cache in memory and on disk', async () => {
  serve({
    'GET /me': ({ token }) => anAccount({ id: token.slice(0, 3), username: token.slice(0, 3) }),
    'POST /auth/refresh': ({ body }) => sessionOf(body.refreshToken.slice(0, 3), 'second'),
  });
  const mounted = jest.spyOn(QueryClient.prototype, 'mount');
  render(<Root />);
  await screen.findByText('ana');
  await waitFor(async () => expect(await AsyncStorage.getItem(queryCacheKey('ana'))).toContain('"ana"'));

  act(() => switchAccount('bea'));
  expect(screen.queryByText('ana')).toBeNull();
  await screen.findByText('bea');
  expect(mounted.mock.contexts[0].getQueryCache().getAll()).toEqual([]);
  await waitFor(async () => expect(await AsyncStorage.getItem(queryCacheKey('bea'))).toContain('"bea"'));
  expect(await AsyncStorage.getItem(queryCacheKey('ana'))).toBeNull();
});

test('signing out offline erases the account and leaves the others', async () => {
  serve({ 'POST /auth/logout': NETWORK_FAILURE });
  await signOut('bea');
  expect(await tokenVault.read(refreshTokenKey('bea'))).toBeNull();
  expect(useAccounts.getState()).toMatchObject({ activeId: 'ana', saved: [{ userId: 'ana' }] });
});

test('a sixth account is not saved, but one of the five can sign in again', async () => {
  for (const id of ['cai', 'dan', 'eva']) await beginSession(sessionOf(id));
  await expect(beginSession(sessionOf('fer'))).rejects.toThrow(RangeError);
  await beginSession(sessionOf('bea', 'second'));
  expect(useAccounts.getState().saved).toHaveLength(5);
});

test('the stored cache stays small, keeps the account first and holds no error', () => {
  const queries = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  queries.setQueryData(['me'], anAccount(), { updatedAt: 1 });
  queries.setQueryData(['feed'], { pages: Array(50).fill('page'), pageParams: Array(50).fill(null) });
  for (let n = 0; n < 100; n++) queries.setQueryData(['profile', n], 'x'.repeat(20_000));
  const clientState = dehydrate(queries);
  clientState.queries[0].state = { ...clientState.queries[0].state, error: { token: 'secret' } as never };

  const packed = packCache({ timestamp: 0, buster: '', clientState });
  const [feed, me] = JSON.parse(packed).clientState.queries;
  expect(packed.length).toBeLessThan(MAX_PACKED_LENGTH + 1000);
  expect(packed).not.toContain('secret');
  expect(feed.state.data.pages).toHaveLength(3);
  expect(me.queryKey).toEqual(['me']);
});
