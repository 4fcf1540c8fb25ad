import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure } from '@testing-library/react-native';
import { installScheduler } from './fake-scheduler';

installScheduler();
// A screen's first render also compiles it, which takes seconds on a slow machine.
configure({ asyncUtilTimeout: 15_000 });

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');
jest.mock('expo-localization', () => ({ getLocales: () => [{ languageCode: 'es', regionCode: 'ES' }] }));
jest.mock('expo-secure-store', () => {
  const keychain = new Map();
  return {
    getItemAsync: async (key) => keychain.get(key) ?? null,
    setItemAsync: async (key, value) => {
      // The library's own rule.
      if (!/^[\w.-]+$/.test(key)) throw new Error(`Invalid key: ${key}`);
      keychain.set(key, value);
    },
    deleteItemAsync: async (key) => void keychain.delete(key),
  };
});
jest.mock('../src/components/ui/Icon', () => {
  const { createElement } = jest.requireActual('react');
  return {
    Icon: ({ label }) => createElement('Icon', { accessible: Boolean(label), accessibilityLabel: label }),
  };
});
jest.mock('axios', () => {
  const axios = jest.requireActual('axios');
  axios.defaults.adapter = (request) => jest.requireActual('./scripted-server').answer(request);
  return axios;
});

beforeEach(() => AsyncStorage.clear());
