import { expect, shown, test, PASSWORD } from './fixtures';
import { pick, signUp, tap, type } from './steps';
import { inspect } from './tour/inspect';

const bornYearsAgo = (years: number) => `${new Date().getFullYear() - years}-01-01`;
const LEO = { birthDate: bornYearsAgo(16), displayName: 'Leo Inventado', bio: 'Extremo zurdo' };

test('a team-mate sees a protected profile until followed back, and loses the chat when unfollowed', async ({
  server,
  openApp,
}) => {
  const [minor, mate] = [await server.player(LEO), await server.player()];
  const page = await openApp(mate, `/u/${minor.username}`);
  await expect(shown(page, 'Perfil protegido')).toBeVisible();
  await inspect(page, 'protected profile');
  await tap(page, 'Seguir');
  await expect.poll(async () => (await minor.get('/notifications')).body.items.length).toBe(1);

  await minor.put(`/follows/${mate.id}`).expect(204);
  await page.reload();
  await expect(shown(page, 'Extremo zurdo')).toBeVisible();
  await tap(page, 'Mensaje');
  await expect(page.getByRole('button', { name: 'Enviar' })).toBeVisible();

  await minor.delete(`/follows/${mate.id}`).expect(204);
  await page.reload();
  await expect(shown(page, 'Podrás escribirle cuando te siga')).toBeVisible();
  await inspect(page, 'protected chat');
});

test('a minor is told who sees them, and an unverified club how to', async ({ server, openApp }) => {
  const minor = await server.player(LEO);
  const own = await openApp(minor, '/profile');
  await expect(shown(own, /^Hasta los 18/)).toBeVisible();
  await inspect(own, 'own profile');

  const page = await openApp(await server.club(), `/u/${minor.username}`);
  await expect(shown(page, 'Perfil protegido')).toBeVisible();
  await inspect(page, 'protected profile');
  await tap(page, 'Verificar mi club');
  await expect(page).toHaveURL(/\/verification$/);
});

test('a child under 14 deletes the account from onboarding', async ({ server, openApp }) => {
  const page = await openApp(null);
  await signUp(page, 'Jugador/a', 'Baloncesto');
  await type(page, 'Nombre', 'Nuria Inventada');
  await tap(page, 'Continuar');
  await pick(page, 'Base');
  await type(page, 'Fecha de nacimiento', bornYearsAgo(12));
  await tap(page, 'Continuar');
  await expect(shown(page, 'al menos 14 años')).toBeVisible();
  await tap(page, 'Más opciones');
  await inspect(page, 'ways out');
  await tap(page, /^Eliminar/);
  await type(page, 'Contraseña', PASSWORD);
  await tap(page, /^Eliminar/);
  await expect(page.getByRole('button', { name: 'Crear cuenta' })).toBeVisible();
  await server.visitor.post('/auth/login', { email: 'nuevo@example.com', password: PASSWORD }).expect(401);
});
