import { expect, test } from './fixtures';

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
