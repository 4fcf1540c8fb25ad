import * as Location from 'expo-location';
import { findDevice } from './location';

jest.mock('expo-location');
jest.useFakeTimers();
const system = jest.mocked(Location);

beforeEach(() => {
  jest.resetAllMocks();
  system.getForegroundPermissionsAsync.mockResolvedValue({ granted: true });
});

test('a search that nobody asked for shows no prompt of the system', async () => {
  system.getCurrentPositionAsync.mockResolvedValue({ coords: { latitude: 40.4, longitude: -3.7 } });
  expect(await findDevice('ifGranted')).toEqual({ lat: 40.4, lng: -3.7 });
  expect(system.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
  expect(system.getCurrentPositionAsync.mock.lastCall[0].mayShowUserSettingsDialog).toBe(false);
});

test('a position that never comes is given up on', async () => {
  system.getCurrentPositionAsync.mockReturnValue(new Promise(() => undefined));
  const found = findDevice('ifGranted');
  await jest.runAllTimersAsync();
  expect(await found).toBeNull();
});
