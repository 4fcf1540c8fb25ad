import { shareAsync } from 'expo-sharing';
import { disk } from '../../test/fake-file-system';
import { offerCsv } from './csv-file';

jest.mock('expo-file-system', () => jest.requireActual('../../test/fake-file-system'));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

test('a second export replaces the first, and is written before it is shared', async () => {
  const shared = [];
  jest.mocked(shareAsync).mockImplementation(async (uri) => void shared.push(disk.get(uri)));
  await offerCsv('cantera-ana.csv', 'first');
  await offerCsv('cantera-ana.csv', 'second');
  expect(shared).toEqual(['first', 'second']);
  expect(disk.size).toBe(1);
});
