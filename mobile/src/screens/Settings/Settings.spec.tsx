import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { anAccount, renderScreen } from '../../../test/render';
import { calls, NETWORK_FAILURE, refuse, serve } from '../../../test/scripted-server';
import { useAccounts } from '../../store/accounts';
import { usePreferences } from '../../store/preferences';
import ChangePasswordScreen from './ChangePasswordScreen';
import DeleteAccountScreen from './DeleteAccountScreen';
import NotificationSettingsScreen from './NotificationSettingsScreen';
import SettingsScreen from './SettingsScreen';

const press = (name: string | RegExp) => fireEvent.press(screen.getByRole('button', { name }));

test("a moderator gets the account switcher, the language and the contact, and no member's rows", async () => {
  serve({ 'GET /about': { contactEmail: 'hola@example.com' } });
  const { navigated } = await renderScreen(SettingsScreen, { me: anAccount({ accountType: 'moderator' }) });
  await screen.findByText('hola@example.com');
  expect(screen.queryByText(/Suscripción|bloqueados|Notificaciones/)).toBeNull();
  press(/Cambiar de cuenta/);
  expect(navigated).toHaveBeenCalledWith(expect.objectContaining({ name: 'AccountSwitcher' }));
  fireEvent.press(screen.getByRole('radio', { name: 'English' }));
  expect(usePreferences.getState().language).toBe('en');
});

test('a toggle shows at once, and goes back if it cannot be saved', async () => {
  serve({ 'PATCH /me': NETWORK_FAILURE });
  await renderScreen(NotificationSettingsScreen);
  const toggle = () => screen.getByRole('switch', { name: 'Menciones' });
  fireEvent.press(toggle());
  expect(toggle()).not.toBeChecked();
  await screen.findByText(/No hay conexión/);
  await waitFor(() => expect(toggle()).toBeChecked());
  expect(calls.find(({ route }) => route === 'PATCH /me').body).toEqual({ mutedNotifications: ['mention'] });
});

test('a wrong current password shows beside its field, and the session goes on', async () => {
  serve({
    'PUT /me/password': refuse(403, 'wrong_password', 'Mal', {
      fields: { currentPassword: 'No es correcta.' },
    }),
  });
  await renderScreen(ChangePasswordScreen);
  fireEvent.changeText(screen.getByLabelText('Contraseña actual'), 'no es esta');
  fireEvent.changeText(screen.getByLabelText('Nueva contraseña'), 'otra clave larga');
  press('Guardar');
  await screen.findByText('No es correcta.');
  expect(screen.getByDisplayValue('otra clave larga')).toBeTruthy();
  expect(useAccounts.getState().activeId).not.toBeNull();
});

test('deleting the account removes it from the device', async () => {
  serve({ 'DELETE /me': null, 'POST /auth/logout': null });
  await renderScreen(DeleteAccountScreen);
  fireEvent.changeText(screen.getByLabelText('Contraseña'), 'una clave larga');
  press('Eliminar mi cuenta');
  await screen.findByText('Tu cuenta se ha eliminado');
  expect(calls[0]).toMatchObject({ route: 'DELETE /me', body: { password: 'una clave larga' } });
  expect(useAccounts.getState()).toMatchObject({ saved: [], activeId: null });
});
