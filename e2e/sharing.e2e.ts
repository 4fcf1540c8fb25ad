import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import { publishOffer } from '../backend/test/offers';
import { expect, PASSWORD, shown, test } from './fixtures';
import { choose, pick, signUp, tap, type } from './steps';
import { setCrowdedScene } from './tour/crowded-scene';
import { inspect } from './tour/inspect';

const WITH_CLIPBOARD = { permissions: ['clipboard-read', 'clipboard-write'] };
const clipboardOf = (page: Page) => page.evaluate(() => navigator.clipboard.readText());

test('a newcomer goes from an offer’s link to an application, through sign-up and a reload', async ({
  server,
  openApp,
}) => {
  const club = await server.club();
  const offerId = await publishOffer(club);
  const clubsPage = await openApp(club, `/offers/${offerId}`, WITH_CLIPBOARD);
  await tap(clubsPage, 'Compartir la oferta');
  await expect(shown(clubsPage, 'Enlace copiado')).toBeVisible();

  const page = await openApp(null, await clipboardOf(clubsPage));
  await page.getByRole('link', { name: 'Ver la oferta' }).click();
  await signUp(page, 'Jugador/a', 'Baloncesto');
  await expect(shown(page, 'Paso 1')).toBeVisible();
  await page.reload();
  await type(page, 'Nombre', 'Nuria Inventada');
  await tap(page, 'Continuar');
  await pick(page, 'Base');
  await type(page, 'Fecha de nacimiento', '2004-03-27');
  await tap(page, 'Continuar');
  await choose(page, 'Provincia', 'Madrid');
  await tap(page, 'Empezar sin ubicación');

  await expect(page).toHaveURL(new RegExp(`/offers/${offerId}$`));
  await tap(page, 'Inscribirme');
  const applicants = async () => (await club.get(`/offers/${offerId}/applications`)).body.items;
  await expect.poll(applicants).toMatchObject([{ applicant: { displayName: 'Nuria Inventada' } }]);
});

test('public pages pass axe-core, and read and fit a phone with scripts off', async ({ server, openApp }) => {
  const { player, club, offer } = await setCrowdedScene(server, 'ES');
  const pages = {
    offer: [`/o/${offer.id}`, 'Mediocentro defensiva con experiencia'],
    cv: [(await player.post('/me/share')).body.url, 'María de los Ángeles'],
    club: [(await club.post('/me/share')).body.url, 'Real Club Deportivo Inventado'],
    missing: ['/s/0', 'No existe'],
  };
  const [page, plain] = [
    await openApp(null, '/s/0'),
    await openApp(null, '/s/0', { javaScriptEnabled: false }),
  ];
  for (const [name, [url, heading]] of Object.entries(pages)) {
    await plain.goto(url);
    await expect(plain.getByRole('heading', { level: 1 })).toContainText(heading);
    await page.goto(url);
    await inspect(page, name);
    expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);
    expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(390);
  }
  await page.goto(pages.offer[0]);
  const picture = await page.request.get(await page.locator('[property="og:image"]').getAttribute('content'));
  expect(picture.headers()['content-type']).toBe('image/png');
});

test('a player sees what her page will show, makes its link and turns it off', async ({
  server,
  openApp,
}) => {
  const page = await openApp(
    await server.player({ displayName: 'Ana Inventada' }),
    '/profile',
    WITH_CLIPBOARD,
  );
  await expect(shown(page, 'Ana Inventada')).toBeVisible();
  await inspect(page, 'own profile');
  await tap(page, 'Compartir');
  await expect(page.getByRole('button', { name: 'Crear enlace' })).toBeVisible();
  await expect(shown(page, 'Qué muestra')).toBeVisible();
  await inspect(page, 'before the link');
  await tap(page, 'Crear enlace');
  await tap(page, 'Compartir enlace');
  await expect(shown(page, 'Enlace copiado')).toBeVisible();
  await inspect(page, 'with the link');
  const url = await clipboardOf(page);
  expect(await (await page.request.get(url)).text()).toContain('<h1>Ana Inventada');

  await tap(page, 'Desactivar');
  await page.getByRole('dialog').getByRole('button', { name: 'Desactivar' }).click();
  await expect(page.getByRole('button', { name: 'Crear enlace' })).toBeVisible();
  expect((await page.request.get(url)).status()).toBe(404);
});

test('a player invites her club, and links her spell once it is verified', async ({ server, openApp }) => {
  const player = await server.player();
  await player.post('/me/history', { kind: 'club', name: 'C.D. Ribera', season: '2019/20' }).expect(201);
  const page = await openApp(player, '/history', WITH_CLIPBOARD);
  await tap(page, 'Opciones de C.D. Ribera');
  await tap(page, 'Invitar al club');
  await expect(shown(page, 'Mensaje copiado')).toBeVisible();
  const [message, url] = (await clipboardOf(page)).split('\n');
  expect(message).toContain('C.D. Ribera');
  await expect((await openApp(null, url)).getByRole('radio', { name: 'Club', exact: true })).toBeChecked();

  const club = await server.club({ displayName: 'Club Deportivo Ribera', verified: true });
  await page.reload();
  await expect(shown(page, 'Está en Cantera')).toBeVisible();
  await inspect(page, 'a matching club');
  await tap(page, 'Vincular y pedir');
  await expect(shown(page, 'Esperando al club')).toBeVisible();
  await expect(shown(page, 'Está en Cantera')).toHaveCount(0);
  expect((await club.get('/me/confirmations')).body.items).toHaveLength(1);
});

test('a code from the first steps ticks its step off, and recovers the account', async ({
  server,
  openApp,
}) => {
  const player = await server.player();
  const page = await openApp(player);
  await expect(shown(page, '0 de 4')).toBeVisible();
  await inspect(page, 'first steps');
  await tap(page, 'Guarda un código');
  await type(page, 'Contraseña', PASSWORD);
  await tap(page, 'Crear código');
  const code = await shown(page, /^(\w{4}-){4}\w{4}$/).innerText();
  await inspect(page, 'a new code');
  const download = page.waitForEvent('download');
  await tap(page, /^Guardar$/);
  expect(await readFile(await (await download).path(), 'utf8')).toContain(code);
  await tap(page, 'Ya lo he guardado');
  await expect(shown(page, '1 de 4')).toBeVisible();

  const other = await openApp(null, '/sign-in');
  await tap(other, 'olvidado la contraseña');
  await type(other, 'Código de recuperación', code.toLowerCase());
  await type(other, 'Correo electrónico', player.email);
  await type(other, 'Contraseña nueva', 'la clave nueva');
  await inspect(other, 'recovery');
  await tap(other, 'Cambiar la contraseña y entrar');
  await expect(shown(other, '0 de 4')).toBeVisible();
});
