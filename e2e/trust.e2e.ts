import type { Page } from '@playwright/test';
import { picture } from '../backend/test/uploads';
import { expect, PASSWORD, shown, test } from './fixtures';

const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });
const confirm = (page: Page, name: string) =>
  page.getByRole('dialog').getByRole('button', { name, exact: true }).click();

async function sendDocument(page: Page) {
  const choosing = page.waitForEvent('filechooser');
  await button(page, 'Elegir foto').click();
  await (
    await choosing
  ).setFiles({ name: 'dni.jpg', mimeType: 'image/jpeg', buffer: await picture().toBuffer() });
  await expect(button(page, 'Cambiar foto')).toBeVisible();
  await page.getByLabel('Número de licencia federativa').fill('LIC-0001');
  await button(page, 'Solicitar verificación').click();
  await expect(shown(page, 'Solicitud en revisión')).toBeVisible();
}

test('a verification is rejected, sent again and approved, and the badge shows', async ({
  server,
  openApp,
}) => {
  const page = await openApp(await server.player({ displayName: 'Ana Inventada' }), '/verification');
  await sendDocument(page);
  const staff = await openApp(await server.moderator());
  await expect(staff.getByRole('img', { name: 'Documento de identidad' })).toHaveJSProperty(
    'naturalWidth',
    800,
  );
  await button(staff, 'Rechazar').click();
  await confirm(staff, 'Enviar rechazo');
  await expect(shown(staff, 'Rellena este campo.')).toBeVisible();
  await staff.getByLabel('Motivo').fill('La foto está borrosa');
  await confirm(staff, 'Enviar rechazo');
  await expect(shown(staff, 'Solicitud rechazada')).toBeVisible();

  await page.reload();
  await expect(shown(page, /La foto está borrosa/)).toBeVisible();
  await sendDocument(page);
  await staff.reload();
  await button(staff, 'Aprobar').click();
  await expect(shown(staff, 'Solicitud aprobada')).toBeVisible();
  await page.goto('/profile');
  await expect(page.getByRole('img', { name: 'Cuenta verificada' })).toBeVisible();
});

test('a reported post reaches the moderator, who removes it', async ({ server, openApp }) => {
  const [ana, author] = [await server.player(), await server.player()];
  const { id } = (await author.post('/posts', { text: 'Un insulto inventado' })).body;
  const page = await openApp(ana, `/posts/${id}`);
  await button(page, /^Más opciones/).click();
  await confirm(page, 'Denunciar');
  await page.getByLabel('Motivo').fill('Insulta a una compañera');
  await button(page, 'Enviar denuncia').click();
  await expect(shown(page, /Denuncia enviada/)).toBeVisible();

  const staff = await openApp(await server.moderator());
  await staff.getByRole('tab', { name: 'Denuncias' }).click();
  await expect(shown(staff, 'Un insulto inventado')).toBeVisible();
  await expect(shown(staff, 'Insulta a una compañera')).toBeVisible();
  await button(staff, 'Retirar').click();
  await staff.getByLabel('Motivo').fill('Insultos');
  await confirm(staff, 'Retirar');
  await expect(shown(staff, 'Contenido retirado')).toBeVisible();
  await page.reload();
  await expect(shown(page, 'No disponible')).toBeVisible();
});

test('a moderator suspends an account and lifts the suspension', async ({ server, openApp }) => {
  const [ana, club] = [await server.player(), await server.club()];
  await ana.post('/reports', { targetType: 'user', targetId: club.id, reason: 'Cobra por las pruebas' });
  const staff = await openApp(await server.moderator(), '/staff/reports');
  await button(staff, 'Suspender cuenta').click();
  await staff.getByLabel('Motivo').fill('Cobra por las pruebas');
  await confirm(staff, 'Suspender cuenta');
  await expect(shown(staff, 'Cuenta suspendida')).toBeVisible();
  await ana.get(`/profiles/${club.username}`).expect(404);
  await staff.getByRole('tab', { name: 'Suspensiones' }).click();
  await button(staff, 'Levantar').click();
  await confirm(staff, 'Levantar suspensión');
  await expect(shown(staff, 'Levantada')).toBeVisible();
  await ana.get(`/profiles/${club.username}`).expect(200);
});

test('acceptance check 10: the 11th profile shows the upgrade prompt, and opens after a Gold test purchase', async ({
  server,
  openApp,
}) => {
  const club = await server.club();
  for (let opened = 0; opened < 10; opened++)
    await club.get(`/profiles/${(await server.player()).username}`).expect(200);
  const eleventh = await server.player({ bio: 'Portera con buen juego de pies' });
  const page = await openApp(club, `/u/${eleventh.username}`);
  await button(page, 'Ver planes').click();
  await expect(shown(page, 'Perfiles abiertos este mes: 10 de 10')).toBeVisible();
  await expect(shown(page, /compra de prueba/)).toBeVisible();
  await button(page, 'Elegir Gold').click();
  await expect(shown(page, 'Portera con buen juego de pies')).toBeVisible();
  expect((await club.get('/me')).body.plan).toBe('gold');
});

test('a toggle silences its notification and no other', async ({ server, openApp }) => {
  const [ana, club] = [await server.player(), await server.club({ displayName: 'CD Inventado' })];
  const page = await openApp(ana, '/settings');
  await button(page, 'Notificaciones').click();
  await page.getByRole('switch', { name: 'Nuevos seguidores' }).click();
  await expect.poll(async () => (await ana.get('/me')).body.mutedNotifications).toEqual(['match', 'follow']);
  await club.put(`/follows/${ana.id}`);
  await club.get(`/profiles/${ana.username}`);
  await page.goto('/chats');
  await expect(button(page, 'Notificaciones (1)')).toBeVisible();
  expect((await ana.get('/notifications')).body.items).toMatchObject([{ type: 'view' }]);
});

test('after deleting an account, the other person\'s chat shows "Deleted user"', async ({
  server,
  openApp,
}) => {
  const [ana, club] = [await server.player({ displayName: 'Ana Inventada' }), await server.club()];
  const { id } = (await ana.post('/conversations', { userId: club.id })).body;
  await club.post(`/conversations/${id}/messages`, { body: 'Te esperamos' });
  const page = await openApp(ana, '/settings');
  await button(page, 'Eliminar cuenta').click();
  const password = page.getByLabel('Contraseña', { exact: true });
  await password.fill('no es esta');
  await button(page, 'Eliminar mi cuenta').click();
  await expect(shown(page, 'La contraseña no es correcta.')).toBeVisible();
  await password.fill(PASSWORD);
  await button(page, 'Eliminar mi cuenta').click();
  await expect(shown(page, 'Tu cuenta se ha eliminado')).toBeVisible();
  await expect(button(page, 'Eliminar mi cuenta')).toHaveCount(0);

  const other = await openApp(club, '/chats', { locale: 'en-GB' });
  await expect(shown(other, 'Deleted user')).toBeVisible();
  await expect(shown(other, 'Ana Inventada')).toHaveCount(0);
});
