import type { Page } from '@playwright/test';
import { picture } from '../backend/test/uploads';
import { expect, shown, test } from './fixtures';

const storedCache = (page: Page, userId: string) =>
  page.evaluate((key) => localStorage.getItem(key) ?? '', `cantera.${userId}.queries`);

test('acceptance check 2: a club that opens a profile twice causes one notification', async ({
  server,
  openApp,
}) => {
  const player = await server.player({ bio: 'Portera con reflejos' });
  const clubPage = await openApp(await server.club(), `/u/${player.username}`);
  await expect(shown(clubPage, 'Portera con reflejos')).toBeVisible();
  server.clock.advance(50 * 60_000);
  const reopened = clubPage.waitForResponse((reply) => reply.url().includes('/api/profiles/') && reply.ok());
  await clubPage.reload();
  await reopened;

  const playerPage = await openApp(player, '/notifications');
  await expect(shown(playerPage, 'Un club ha visto tu perfil')).toHaveCount(1);
});

test('acceptance check 10: a free club’s 11th profile shows the upgrade prompt, and opens once it pays', async ({
  server,
  openApp,
}) => {
  const club = await server.club();
  for (let opened = 0; opened < 9; opened++)
    await club.get(`/profiles/${(await server.player()).username}`).expect(200);
  const [tenth, eleventh] = [await server.player(), await server.player({ bio: 'Extremo zurdo' })];
  const page = await openApp(club, `/u/${tenth.username}`);
  await expect(shown(page, 'Te quedan 0 de 10 perfiles este mes')).toBeVisible();

  await page.goto(`/u/${eleventh.username}`);
  await expect(shown(page, 'Has llegado al límite de tu plan')).toBeVisible();
  await expect(page.getByText('Extremo zurdo')).toHaveCount(0);
  await page.getByRole('button', { name: 'Ver planes' }).click();
  await expect(page).toHaveURL(/subscription/);
  await server.setProfile(club.id, { plan: 'gold' });
  await page.goBack();
  await expect(shown(page, 'Extremo zurdo')).toBeVisible();
});

test('a profile is edited with a photo, and bad input loses nothing', async ({ server, openApp }) => {
  const player = await server.player({ positionCode: 'goalkeeper', lat: 40.4, lng: -3.7 });
  const page = await openApp(player, '/profile');
  await page.getByRole('button', { name: 'Editar perfil' }).click();
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Añadir foto' }).click();
  await (
    await chooser
  ).setFiles({ name: 'foto.jpg', mimeType: 'image/jpeg', buffer: await picture().toBuffer() });
  await expect(page.getByRole('button', { name: 'Quitar foto' })).toBeVisible();
  await page.getByLabel('Presentación').fill('Busco equipo');
  await page.getByLabel('Altura en cm').fill('18');
  await page.getByRole('button', { name: 'Quitar ubicación' }).click();
  await page.getByRole('button', { name: 'Guardar' }).click();
  await expect(shown(page, 'Debe estar entre 100 y 250.')).toBeVisible();

  await page.getByRole('button', { name: 'Volver' }).click();
  await page.getByRole('button', { name: 'Cancelar' }).click();
  await page.getByLabel('Altura en cm').fill('181');
  await page.getByRole('button', { name: 'Guardar' }).click();
  await expect(shown(page, '181 cm')).toBeVisible();
  const { body } = await player.get('/me');
  expect(body).toMatchObject({ bio: 'Busco equipo', positionCode: 'goalkeeper', lat: null });
  await expect(page.locator(`img[src$="${body.photoUrl}"]`)).toBeVisible();
});

test('the feed, chats and a profile show under the offline banner after a restart', async ({
  server,
  openApp,
}) => {
  const ana = await server.player();
  const bea = await server.player({ displayName: 'Bea Inventada', bio: 'Central con salida' });
  await ana.post('/posts', { text: 'Entreno de hoy' }).expect(201);
  const { body: chat } = await bea.post('/conversations', { userId: ana.id });
  await bea.post(`/conversations/${chat.id}/messages`, { body: 'Nos vemos el martes', clientId: bea.id });
  const screens = {
    '/': 'Entreno de hoy',
    '/chats': 'Nos vemos el martes',
    [`/u/${bea.username}`]: 'Central con salida',
  };
  const page = await openApp(ana);
  for (const [path, text] of Object.entries(screens)) {
    await page.goto(path);
    await expect.poll(() => storedCache(page, ana.id)).toContain(text);
  }

  await page.route('**/api/**', (route) => route.abort());
  for (const [path, text] of Object.entries(screens)) {
    await page.goto(path);
    await expect(shown(page, text)).toBeVisible();
    await expect(shown(page, /^Sin conexión$/).first()).toBeVisible();
  }
  await page.unrouteAll();
  await expect(shown(page, /^Sin conexión$/)).toHaveCount(0);
});

test('a tab that was never opened still opens after the network is lost', async ({ server, openApp }) => {
  const page = await openApp(await server.player());
  // The last screen that the app downloads ahead of need.
  await (await page.waitForResponse(/\/WelcomeScreen-/)).finished();
  await page.context().setOffline(true);
  await page.getByRole('tab', { name: 'Perfil' }).click();
  await expect(page.getByRole('button', { name: 'Cambiar de cuenta' })).toBeVisible();
  await expect(shown(page, 'No hay conexión con el servidor')).toBeVisible();
});

test('a moderator sees a profile without member actions', async ({ server, openApp }) => {
  const player = await server.player({ bio: 'Mediocentro' });
  const page = await openApp(await server.moderator(), `/u/${player.username}`);
  await expect(shown(page, 'Ficha deportiva')).toBeVisible();
  await expect(page.getByRole('button', { name: /Mensaje|Seguir|Más opciones/ })).toHaveCount(0);
});
