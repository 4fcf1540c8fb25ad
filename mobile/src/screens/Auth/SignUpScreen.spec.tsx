import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderScreen } from '../../../test/render';
import { calls, refuse, serve } from '../../../test/scripted-server';
import { useAccounts } from '../../store/accounts';
import SignUpScreen from './SignUpScreen';

const signUps = () => calls.filter(({ route }) => route === 'POST /auth/signup');
const submit = () => fireEvent.press(screen.getByRole('button', { name: 'Crear cuenta' }));

async function fillIn() {
  await renderScreen(SignUpScreen);
  fireEvent.press(screen.getByLabelText('Deporte: Elegir'));
  fireEvent.press(await screen.findByText('Baloncesto'));
  fireEvent.changeText(screen.getByLabelText('Correo electrónico'), ' Eva@Example.com ');
  fireEvent.changeText(screen.getByLabelText('Contraseña'), 'una clave larga');
  fireEvent.changeText(screen.getByLabelText('Nombre de usuario'), 'Eva_10');
}

test('a taken username is shown beside its field, and nothing typed is lost', async () => {
  serve({
    'POST /auth/signup': refuse(409, 'username_taken', 'En uso.', { fields: { username: 'En uso.' } }),
  });
  await fillIn();
  submit();
  await screen.findByText('En uso.');
  expect(screen.getByLabelText('Contraseña').props.value).toBe('una clave larga');
});

test('a club must declare that it is run by an adult', async () => {
  serve({
    'POST /auth/signup': { user: { id: 'eva', username: 'eva_10' }, accessToken: 'a', refreshToken: 'r' },
  });
  await fillIn();
  fireEvent.press(screen.getByRole('radio', { name: 'Club' }));
  submit();
  await screen.findByText('Este tipo de cuenta es solo para mayores de edad.');
  expect(signUps()).toEqual([]);

  fireEvent.press(screen.getByRole('switch'));
  submit();
  await waitFor(() => expect(useAccounts.getState().activeId).toBe('eva'));
  expect(signUps()[0].body).toEqual({
    email: 'eva@example.com',
    password: 'una clave larga',
    username: 'eva_10',
    accountType: 'club',
    country: 'ES',
    sport: 'basketball',
  });
});
