import type { Page } from '@playwright/test';
import { expect, locatedAt, PASSWORD, shown, test } from './fixtures';
import { choose, pick, signUp, tap, type } from './steps';

const feedTab = (page: Page) => page.getByRole('tab', { name: 'Inicio', selected: true });

async function signIn(page: Page, email: string) {
  await type(page, 'Correo electrónico', email);
  await type(page, 'Contraseña', PASSWORD);
  await tap(page, 'Iniciar sesión');
}

test('acceptance check 1: a new basketball player is offered only its positions, then an empty feed', async ({
  openApp,
}) => {
  const page = await openApp(null);
  await signUp(page, 'Jugador/a', 'Baloncesto');
  await type(page, 'Nombre', 'Nuria Inventada');
  await tap(page, 'Continuar');
  const positions = page.getByRole('radiogroup', { name: 'Posición' }).getByRole('radio');
  await expect(positions).toHaveText(['Base', 'Escolta', 'Alero', 'Ala-pívot', 'Pívot']);
  await pick(page, 'Base');
  await type(page, 'Fecha de nacimiento', '2004-03-27');
  await tap(page, 'Continuar');
  await choose(page, 'Provincia', 'Madrid');
  await tap(page, 'Empezar sin ubicación');
  await expect(shown(page, /^Sigue a .* para llenar/)).toBeVisible();
});

test('a professional in Mexico is onboarded with a specialty and a rough location', async ({
  server,
  openApp,
}) => {
  const page = await openApp(null, '/', locatedAt(20.6736, -103.3441));
  await signUp(page, 'Profesional', 'Fútbol', 'México');
  await type(page, 'Nombre', 'Pablo Inventado');
  await tap(page, 'Continuar');
  await pick(page, 'Entrenador/a');
  await page.getByRole('checkbox', { name: 'Alto rendimiento' }).click();
  await tap(page, 'Continuar');
  await tap(page, 'Usar mi ubicación');
  await choose(page, 'Estado', 'Jalisco');
  await tap(page, /^Empezar$/);
  await expect(feedTab(page)).toBeVisible();
  const { body } = await (await server.signIn('nuevo@example.com')).get('/me');
  expect(body).toMatchObject({ specialty: 'high_performance', region: 'MX-JAL', lat: 20.68, lng: -103.34 });
});

test('a club is onboarded with its name and category', async ({ server, openApp }) => {
  const page = await openApp(null, '/settings');
  await signUp(page, 'Club', 'Fútbol');
  await type(page, 'Nombre del club', 'CD Inventado');
  await tap(page, 'Continuar');
  await choose(page, 'Categoría', 'Sénior');
  await tap(page, 'Continuar');
  await choose(page, 'Provincia', 'Sevilla');
  await tap(page, 'Empezar');
  await expect(feedTab(page)).toBeVisible();
  const { body } = await (await server.signIn('nuevo@example.com')).get('/me');
  expect(body).toMatchObject({ displayName: 'CD Inventado', categoryCode: 'senior', region: 'ES-SE' });
});

test('a link opened while signed out is reached after sign-in', async ({ server, openApp }) => {
  const [ana, bea] = [await server.player(), await server.player({ bio: 'Lateral con recorrido' })];
  const page = await openApp(null, `/u/${bea.username}`);
  await tap(page, 'Iniciar sesión');
  await signIn(page, ana.email);
  await expect(shown(page, 'Lateral con recorrido')).toBeVisible();
});

test('acceptance check 9: switching shows the other account’s feed with no sign-in', async ({
  server,
  openApp,
}) => {
  const [ana, bea] = [await server.player(), await server.player()];
  await ana.post('/posts', { text: 'Parada de Ana' }).expect(201);
  await bea.post('/posts', { text: 'Gol de Bea' }).expect(201);
  const page = await openApp(ana, '/accounts');
  await tap(page, 'Añadir cuenta');
  await tap(page, 'Entrar con otra cuenta');
  await signIn(page, bea.email);
  await expect(shown(page, 'Gol de Bea')).toBeVisible();

  await page.getByRole('tab', { name: 'Perfil' }).click();
  await tap(page, 'Cambiar de cuenta');
  await shown(page, `@${ana.username}`).click();
  await expect(shown(page, 'Parada de Ana')).toBeVisible();
  await expect(page.getByText('Gol de Bea')).toHaveCount(0);
});

test('an expired account returns to sign-in with the reason', async ({ server, openApp }) => {
  const [ana, bea] = [await server.player(), await server.player()];
  await server.visitor.post('/auth/logout', { refreshToken: ana.refreshToken });
  const page = await openApp([ana, bea]);
  await expect(shown(page, `La sesión de @${ana.username} ha terminado`)).toBeVisible();
  await tap(page, 'Volver');
  await expect(shown(page, 'Sesión caducada')).toHaveCount(1);
  await shown(page, `@${bea.username}`).click();
  await expect(feedTab(page)).toBeVisible();
});

test('a sixth account can be added only after removing one', async ({ server, openApp }) => {
  const accounts = await Promise.all(Array.from({ length: 5 }, () => server.player()));
  const page = await openApp(accounts, '/accounts');
  await expect(page.getByRole('button', { name: 'Añadir cuenta' })).toBeDisabled();
  await tap(page, `Cerrar la sesión de @${accounts[4].username}`);
  await tap(page, /^Cerrar sesión$/);
  await expect(page.getByRole('button', { name: 'Añadir cuenta' })).toBeEnabled();
});
