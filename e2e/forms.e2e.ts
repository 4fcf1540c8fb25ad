import type { Page } from '@playwright/test';
import { publishOffer } from '../backend/test/offers';
import { picture } from '../backend/test/uploads';
import { expect, locatedAt, PASSWORD, shown, test, type Actor } from './fixtures';
import { choose, pick, tap, type } from './steps';

const box = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });
const meOf = async (account: Actor) => (await account.get('/me')).body;

async function save(page: Page) {
  const saved = page.waitForResponse((reply) => reply.request().method() === 'PATCH' && reply.ok());
  await page.getByRole('button', { name: 'Guardar', exact: true }).click();
  await saved;
}

async function expectAtFault(page: Page, name: string, error: string | RegExp) {
  await expect(box(page, name)).toBeFocused();
  await expect(box(page, name)).toBeInViewport({ ratio: 1 });
  await expect(box(page, name)).toHaveAccessibleDescription(error);
  await expect(page.getByRole('alert').filter({ hasText: error })).toBeInViewport();
}

test('a profile and the switches keep what another device has changed', async ({ server, openApp }) => {
  const ana = await server.player({ bio: 'Antes', lat: 40.4, lng: -3.7 });
  const page = await openApp(ana, '/profile/edit');
  await type(page, 'Altura en cm', '181');
  await ana.patch('/me', { bio: 'Después', lat: 40.5, lng: -3.5 }).expect(200);
  await save(page);
  expect(await meOf(ana)).toMatchObject({ heightCm: 181, bio: 'Después', lat: 40.5 });

  await page.goto('/settings/notifications');
  const switches = page.getByRole('switch', { checked: false });
  await page.getByRole('switch').first().waitFor();
  await ana.patch('/me', { mutedNotifications: ['message'] }).expect(200);
  await page.getByRole('switch').first().click();
  await expect(switches).toHaveCount(2);
  await expect.poll(async () => (await meOf(ana)).mutedNotifications.length).toBe(2);
});

test('an offer keeps what another device has changed, and shows a fault near its top', async ({
  server,
  openApp,
}) => {
  const club = await server.club();
  const offerId = await publishOffer(club);
  const page = await openApp(club, `/offer-editor?offerId=${offerId}`);
  await type(page, 'Descripción', '');
  await club.patch(`/offers/${offerId}`, { title: 'Central zurda' }).expect(200);
  await page.getByRole('button', { name: 'Eliminar oferta' }).scrollIntoViewIfNeeded();
  await tap(page, 'Guardar');
  await expectAtFault(page, 'Descripción', 'Rellena este campo.');

  await type(page, 'Descripción', 'Dos tardes por semana.');
  await save(page);
  expect((await club.get(`/offers/${offerId}`)).body).toMatchObject({
    title: 'Central zurda',
    description: 'Dos tardes por semana.',
  });
});

test("each try at saving a profile goes to its first fault, and a country's change can be taken back", async ({
  server,
  openApp,
}) => {
  const ana = await server.player({ categoryCode: 'senior', lat: 40.42, lng: -3.7 });
  const page = await openApp(ana, '/profile/edit');
  await type(page, 'Nombre', '');
  await type(page, 'Altura en cm', '18');
  await tap(page, 'Guardar');
  await expectAtFault(page, 'Nombre', 'Rellena este campo.');
  await type(page, 'Nombre', 'Ana Inventada');
  await tap(page, 'Guardar');
  await expectAtFault(page, 'Altura en cm', 'Debe estar entre 100 y 250.');
  await type(page, 'Altura en cm', '170');

  await pick(page, 'México');
  await expect(shown(page, /elegir de nuevo: Categoría, .*Ubicación/)).toBeInViewport();
  await pick(page, 'España');
  await expect(shown(page, /elegir de nuevo/)).toBeHidden();
  await choose(page, 'Provincia', 'Toledo');
  await expect(shown(page, /está en Madrid, no en Toledo/)).toBeVisible();
  await save(page);
  expect(await meOf(ana)).toMatchObject({ region: 'ES-TO', categoryCode: 'senior', lat: 40.42 });
});

test('a new role drops the old specialty and says so, and a typed one stays as typed', async ({
  server,
  openApp,
}) => {
  const eva = await server.professional({ proRole: 'physio', specialty: 'Punción seca' });
  const page = await openApp(eva, '/profile/edit');
  await page
    .getByRole('radio', { name: /^Entrenador/ })
    .first()
    .click();
  await expect(shown(page, /elegir de nuevo: Especialidad/)).toBeVisible();
  await box(page, 'Especialidad').pressSequentially('attacking play');
  await save(page);
  expect((await meOf(eva)).specialty).toBe('attacking play');
});

test('an offer is pinned at the capital only when the club chooses it', async ({ server, openApp }) => {
  const club = await server.club({ region: 'ES-BA' });
  const page = await openApp(club, '/offer-editor');
  await type(page, 'Descripción', 'Para el segundo tramo de liga.');
  await tap(page, 'Publicar');
  await expect(shown(page, /^Marca dónde se entrena/)).toBeInViewport();
  expect((await club.get('/me/offers')).body.items).toEqual([]);
  await tap(page, 'La capital');
  await tap(page, 'Publicar');
  await expect(shown(page, 'Oferta publicada')).toBeVisible();
});

async function pickPhoto(page: Page) {
  const chooser = page.waitForEvent('filechooser');
  await tap(page, 'Añadir foto');
  await (
    await chooser
  ).setFiles({ name: 'foto.jpg', mimeType: 'image/jpeg', buffer: await picture().toBuffer() });
}

const stallNextUpload = (page: Page) =>
  page.route('**/api/media/**', (route) =>
    route.request().method() === 'PUT' ? undefined : route.fallback(),
  );

test('onboarding goes on without a stalled photo, and keeps the location when a province is chosen', async ({
  server,
  openApp,
}) => {
  const email = 'nuevo@example.com';
  const account = { email, password: PASSWORD, username: 'nuevo', country: 'ES', sport: 'football' };
  await server.visitor.post('/auth/signup', { ...account, accountType: 'club' }).expect(201);
  const club = await server.signIn(email);
  const page = await openApp(club, '/', locatedAt(40.42, -3.7));
  await stallNextUpload(page);
  await type(page, 'Nombre del club', 'CD Inventado');
  await pickPhoto(page);
  await tap(page, 'Seguir sin esta foto');
  await tap(page, 'Continuar');
  await expect(shown(page, 'Tu club')).toBeVisible();
  await tap(page, 'Continuar');
  await tap(page, 'Usar mi ubicación');
  await choose(page, 'Provincia', 'Madrid');
  await page.getByRole('button', { name: 'Empezar', exact: true }).click();
  await expect.poll(() => meOf(club)).toMatchObject({ onboarded: true, photoUrl: null, lat: 40.42 });
});

test('a stalled profile photo fails by itself, and goes at a retry', async ({ server, openApp }) => {
  const page = await openApp(await server.player(), '/api/health');
  await page.clock.install();
  await page.goto('/profile/edit');
  await stallNextUpload(page);
  const sending = page.waitForRequest((request) => request.method() === 'PUT');
  await pickPhoto(page);
  await sending;
  await page.clock.fastForward(31_000);
  await expect(shown(page, /No hay conexión con el servidor/)).toBeVisible();
  await page.unrouteAll();
  await tap(page, 'Reintentar');
  await expect(page.getByRole('button', { name: 'Quitar foto' })).toBeVisible();
});
