import { expect, shown, test } from './fixtures';

test('each account type gets its own tabs, in its own wording', async ({ server, openApp }) => {
  const player = await openApp(await server.player());
  await expect(player.getByRole('tablist').last().getByRole('tab')).toHaveText([
    /Inicio/,
    /Ofertas/,
    /Chats/,
    /Perfil/,
  ]);

  const club = await openApp(await server.club({ country: 'MX' }));
  await expect(club.getByRole('tablist').last().getByRole('tab')).toHaveText([
    /Inicio/,
    /Buscar/,
    /Solicitudes/,
    /Chats/,
    /Perfil/,
  ]);

  const moderator = await openApp(await server.moderator(), '/', { locale: 'en-US' });
  await expect(moderator.getByRole('tablist').last().getByRole('tab')).toHaveText([
    /Verifications/,
    /Alerts/,
    /Reports/,
  ]);
});

test('a long form replaces its skeleton on a slow phone', async ({ server, openApp }) => {
  const page = await openApp(await server.player(), '/profile');
  const edit = page.getByRole('button', { name: 'Editar perfil' });
  await edit.waitFor();
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Emulation.setCPUThrottlingRate', { rate: 6 });
  await edit.click();
  await expect(page.getByRole('textbox', { name: 'Nombre' })).toBeVisible({ timeout: 60_000 });
});

test('a reply that arrives after the network is lost leaves the app offline', async ({ server, openApp }) => {
  const ana = await server.player();
  const page = await openApp(ana, '/profile');
  await page.route(
    '**/api/conversations',
    async (route) => {
      const response = await route.fetch();
      await page.context().setOffline(true);
      await expect(shown(page, 'Sin conexión').last()).toBeVisible();
      await route.fulfill({ response });
    },
    { times: 1 },
  );
  await page.getByRole('tab', { name: 'Chats' }).click();
  await expect(shown(page, 'Aún no tienes chats')).toBeVisible();
  expect(await shown(page, 'Sin conexión').count()).toBeGreaterThan(0);
});

test('a screen waits for the code that screens share, however late that comes', async ({
  server,
  openApp,
}) => {
  const page = await openApp(await server.player(), '/api/health');
  const drawn = page.waitForResponse('**/api/feed').then(() => page.waitForTimeout(1000));
  await page.route('**/__common-*', (route) => drawn.then(() => route.continue()));
  await page.goto('/profile/edit');
  await expect(page.getByRole('textbox', { name: 'Nombre' })).toBeVisible();
});

test('a screen that a link puts beneath another is built on going back to it', async ({
  server,
  openApp,
}) => {
  const ana = await server.player();
  await ana.post('/posts', { text: 'Entreno de hoy' }).expect(201);
  const page = await openApp(ana, '/settings');
  await expect(page.getByRole('button', { name: 'Cuentas bloqueadas' })).toBeVisible();
  await expect(page.getByText('Inicio')).toHaveCount(0);
  await page.getByRole('button', { name: 'Volver' }).click();
  await expect(shown(page, 'Entreno de hoy')).toBeVisible();
  await expect(page).toHaveURL('/');

  // A tab that is left takes no focus, and is as it was on coming back.
  await page.getByRole('tab', { name: 'Chats' }).click();
  await expect(page.getByText('Entreno de hoy')).toBeHidden();
  await page.goBack();
  await expect(shown(page, 'Entreno de hoy')).toBeVisible();
});
