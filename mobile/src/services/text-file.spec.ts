import { shareAsync } from 'expo-sharing';
import { disk } from '../../test/fake-file-system';
import { offerFile } from './text-file';

jest.mock('expo-file-system', () => jest.requireActual('../../test/fake-file-system'));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

test('a second export replaces the first, and is written before it is shared', async () => {
  const shared = [];
  jest.mocked(shareAsync).mockImplementation(async (uri) => void shared.push(disk.get(uri)));
  await offerFile('cantera-ana', 'csv', 'first');
  await offerFile('cantera-ana', 'csv', '\uFEFFsecond');
  expect(shared).toEqual(['\uFEFFfirst', '\uFEFFsecond']);
  expect(disk.size).toBe(1);
});
