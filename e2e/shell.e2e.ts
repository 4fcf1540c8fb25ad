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
