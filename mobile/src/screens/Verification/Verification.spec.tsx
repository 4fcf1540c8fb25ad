import { fireEvent, screen } from '@testing-library/react-native';
import { renderScreen } from '../../../test/render';
import { calls, serve } from '../../../test/scripted-server';
import VerificationScreen from './VerificationScreen';

jest.mock('../../services/media', () => ({
  pickImage: async () => ({ uri: 'file:///dni.jpg' }),
  sendPickedFile: async () => ({ key: 'document-key' }),
}));

const latest = { licenceNumber: 'LIC-0001', displayName: 'Ana Nueva', createdAt: '2027-01-05T12:00:00.000Z' };

test('after a rejection the reason shows, and a new photo is all that is needed', async () => {
  serve({
    'GET /me/verification': { verified: false, latest: { ...latest, status: 'rejected', reason: 'Borrosa' } },
    'POST /me/verification': { ...latest, status: 'pending' },
  });
  await renderScreen(VerificationScreen);
  await screen.findByText(/Motivo: Borrosa/);
  fireEvent.press(screen.getByText('Solicitar verificación'));
  await screen.findByText('Elige una foto de tu documento.');
  fireEvent.press(screen.getByText('Elegir foto'));
  await screen.findByText('Cambiar foto');
  fireEvent.press(screen.getByText('Solicitar verificación'));
  await screen.findByText('Solicitud en revisión');
  expect(calls.find(({ route }) => route.startsWith('POST')).body).toEqual({
    docKey: 'document-key',
    licenceNumber: 'LIC-0001',
  });
});

test('a verified account sees the name that waits', async () => {
  serve({ 'GET /me/verification': { verified: true, latest: { ...latest, status: 'pending' } } });
  await renderScreen(VerificationScreen);
  await screen.findByText(/En revisión: Ana Nueva/);
});
