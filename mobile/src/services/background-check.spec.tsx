import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { BackgroundTaskResult } from 'expo-background-task';
import * as Notifications from 'expo-notifications';
import { aNotification } from '../../test/chat';
import { scheduled, wakeApp } from '../../test/fake-scheduler';
import { resetSocketScript, serverEmits, socketScript } from '../../test/fake-socket';
import { anOffer } from '../../test/offers';
import { anAccount, renderScreen } from '../../test/render';
import { calls, NETWORK_FAILURE, page, serve } from '../../test/scripted-server';
import LiveConnection from '../components/chat/LiveConnection';
import { useAccounts } from '../store/accounts';
import { signOut, switchAccount } from './session';

jest.mock('socket.io-client', () => jest.requireActual('../../test/fake-socket'));
jest.mock('expo-notifications', () => jest.requireActual('../../test/fake-notifications'));
const system = jest.mocked(Notifications);

const { Success, Failed } = BackgroundTaskResult;
const me = anAccount();
const old = aNotification({ id: 'n1' });
const match = aNotification({
  id: 'n2',
  type: 'match',
  detail: { of: 'offer' },
  offer: anOffer({ title: 'Portera' }),
});
const raised = () => system.scheduleNotificationAsync.mock.calls.map(([{ content }]) => content);
const arrives = (...items: object[]) => serve({ 'GET /notifications': page([...items, old]) });

async function openApp(granted = true) {
  system.getPermissionsAsync.mockResolvedValue({ granted });
  socketScript.attempts = [[['connect']]];
  arrives();
  await renderScreen(LiveConnection, { me });
  await waitFor(async () =>
    expect(await AsyncStorage.getAllKeys()).toContainEqual(expect.stringMatching(/newest/)),
  );
}

afterEach(() => {
  resetSocketScript();
  scheduled.clear();
  jest.clearAllMocks();
});

test.each([
  [true, [{ minimumInterval: 15 }]],
  [false, []],
])('with permission %s, the system holds the tasks %j after the app closes', async (granted, tasks) => {
  await openApp(granted);
  screen.unmount();
  expect([...scheduled.values()]).toEqual(tasks);
});

test('a notification that came while the app was closed is raised once, for its account', async () => {
  await openApp();
  screen.unmount();
  arrives(aNotification({ id: 'n3', read: true }), match);
  expect([await wakeApp(), await wakeApp()]).toEqual([[Success], [Success]]);
  expect(raised()).toMatchObject([
    { title: 'CD Inventado', body: 'Ha publicado una oferta para ti · Portera', data: { token: me.id } },
  ]);
});

test("started with no screen, it reads the account from storage, renews its token and uses its country's words", async () => {
  await openApp();
  screen.unmount();
  const stored = await AsyncStorage.getItem('cantera.accounts');
  switchAccount(null);
  await AsyncStorage.setItem('cantera.accounts', stored);
  jest.spyOn(useAccounts.persist, 'hasHydrated').mockReturnValueOnce(false);
  serve({
    'POST /auth/refresh': { accessToken: 'renewed', refreshToken: 'next' },
    'GET /me': { ...me, country: 'MX' },
  });
  arrives(match);
  await wakeApp();
  expect(calls.at(-1)).toMatchObject({ route: 'GET /notifications', token: 'renewed' });
  expect(raised()).toMatchObject([{ body: 'Publicó una vacante para ti · Portera' }]);
});

test('one that the socket announces at the same moment is not raised twice', async () => {
  await openApp();
  arrives(match);
  await Promise.all([wakeApp(), serverEmits(['notification.new', match])]);
  await wakeApp();
  expect(raised()).toHaveLength(1);
});

test('without a connection it reports a failure, and the next run loses nothing', async () => {
  await openApp();
  screen.unmount();
  serve({ 'GET /notifications': NETWORK_FAILURE });
  expect(await wakeApp()).toEqual([Failed]);
  arrives(match);
  expect(await wakeApp()).toEqual([Success]);
  expect(raised()).toHaveLength(1);
});

test('after signing out it raises nothing, and takes itself off the schedule', async () => {
  await openApp();
  screen.unmount();
  await signOut(me.id);
  arrives(match);
  await wakeApp();
  expect([raised(), scheduled.size]).toEqual([[], 0]);
});
