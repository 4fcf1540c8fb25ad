import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { anAccount, renderScreen } from '../../../test/render';
import { calls, serve } from '../../../test/scripted-server';
import OnboardingScreen from './OnboardingScreen';

jest.mock('expo-location', () => ({ requestForegroundPermissionsAsync: async () => ({ granted: false }) }));
jest.mock('../../components/map/PlacePicker', () => ({ PlacePicker: () => null }));

const press = async (name: string) => fireEvent.press(await screen.findByRole('button', { name }));
const changes = () => calls.filter(({ route }) => route === 'PATCH /me').map(({ body }) => body);

async function passFirstStep(fields) {
  const me = anAccount({
    onboarded: false,
    region: null,
    positionCode: null,
    displayName: 'ana_gk',
    ...fields,
  });
  serve({
    'GET /about': { contactEmail: null, minPlayerAge: { ES: 14, MX: 14 } },
    'PATCH /me': ({ body }) => ({ ...me, ...body }),
  });
  await renderScreen(OnboardingScreen, { me });
  fireEvent.changeText(screen.getByLabelText('Nombre'), 'Ana Ruiz');
  await press('Continuar');
  await screen.findByText('Paso 2 de 3');
}

test('a player must give a position, and be old enough', async () => {
  await passFirstStep({ birthDate: `${new Date().getFullYear() - 10}-01-01` });
  await press('Continuar');
  await screen.findByText('Elige una de las opciones.');
  expect(screen.getByText('Debes tener al menos 14 años.')).toBeTruthy();
  expect(changes()).toHaveLength(1);
});

test('a professional finishes with location denied, and going back loses nothing', async () => {
  await passFirstStep({ accountType: 'professional', birthDate: null });
  fireEvent.press(screen.getByRole('radio', { name: 'Entrenador/a' }));
  fireEvent.press(await screen.findByRole('checkbox', { name: 'Alto rendimiento' }));
  await press('Volver');
  await press('Continuar');
  await screen.findByDisplayValue('Alto rendimiento');
  await press('Continuar');

  await press('Usar mi ubicación');
  await screen.findByText(/Puedes seguir sin ella/);
  await press('Provincia: Elegir');
  fireEvent.press(await screen.findByText('Madrid'));
  await press('Empezar sin ubicación');
  await waitFor(() =>
    expect(changes().slice(2)).toEqual([
      { proRole: 'coach', specialty: 'high_performance' },
      { region: 'ES-M' },
    ]),
  );
});
