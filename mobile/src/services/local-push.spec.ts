import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { aNotification } from '../../test/chat';
import { localPush } from './local-push';

jest.mock('expo-notifications', () => jest.requireActual('../../test/fake-notifications'));
const system = jest.mocked(Notifications);

async function tapOnOneRaisedFor(token: string, notification = aNotification()) {
  system.getPermissionsAsync.mockResolvedValue({ granted: true });
  await localPush.register(token);
  await localPush.raise(notification, 'Te ha mencionado');
  return { notification: { request: system.scheduleNotificationAsync.mock.lastCall[0] } };
}

beforeEach(() => jest.clearAllMocks());

test.each([
  [true, 1],
  [false, 0],
])('where asking again is %s, permission is asked for %i times', async (canAskAgain, times) => {
  system.getPermissionsAsync.mockResolvedValue({ granted: false, status: 'denied', canAskAgain });
  system.requestPermissionsAsync.mockResolvedValue({ granted: true });
  expect(await localPush.register('ana')).toBe(canAskAgain);
  expect(system.requestPermissionsAsync).toHaveBeenCalledTimes(times);
});

test('Android gets the channel and the sound that its banner needs', async () => {
  const { request } = (await tapOnOneRaisedFor('ana')).notification;
  const isAndroid = Platform.OS === 'android';
  const [channelId] = system.setNotificationChannelAsync.mock.lastCall ?? [];
  expect(request.trigger).toEqual(isAndroid ? { channelId: expect.stringMatching(channelId) } : null);
  const [{ handleNotification }] = system.setNotificationHandler.mock.lastCall;
  expect(await handleNotification()).toMatchObject({ shouldShowBanner: true, shouldPlaySound: isAndroid });
});

test('the tap that started the app is followed, but only by the account that it was for', async () => {
  const notification = aNotification();
  system.getLastNotificationResponse.mockReturnValue(await tapOnOneRaisedFor('ana', notification));
  const open = jest.fn();
  await localPush.register('berta');
  localPush.onReceive(open);
  expect(open).not.toHaveBeenCalled();
  await localPush.register('ana');
  localPush.onReceive(open);
  expect(open.mock.calls).toEqual([[notification]]);
  expect(system.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
});
