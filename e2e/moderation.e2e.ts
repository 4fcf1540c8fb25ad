import type { Page } from '@playwright/test';
import { clip } from '../backend/test/clips';
import { picture, uploadClip } from '../backend/test/uploads';
import { expect, PASSWORD, shown, test } from './fixtures';

const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true }).filter({ visible: true });
const confirm = (page: Page, name: string) =>
  page.getByRole('dialog').getByRole('button', { name, exact: true }).click();

async function decide(staff: Page, action: string, reason: string) {
  await button(staff, action).click();
  await staff.getByLabel('Motivo').fill(reason);
  await confirm(staff, action);
}

async function sendReport(page: Page, reason: string) {
  await page.getByLabel('Motivo').fill(reason);
  await button(page, 'Enviar denuncia').click();
  await expect(shown(page, /Denuncia enviada/)).toBeVisible();
}

test("an insult under one's post is deleted, and its blocked author reported", async ({
  server,
  openApp,
}) => {
  const [ana, bully] = [await server.player(), await server.player({ displayName: 'Bea Inventada' })];
  const { id } = (await ana.post('/posts', { text: 'Mi partido' })).body;
  await bully.post(`/posts/${id}/comments`, { text: 'Un insulto' });
  const page = await openApp(ana, `/posts/${id}`);
  await expect(shown(page, 'Un insulto')).toBeVisible();
  await button(page, 'Más opciones').last().click();
  await confirm(page, 'Eliminar');
  await expect(shown(page, '¿Eliminar el comentario?')).toBeVisible();
  await confirm(page, 'Eliminar');
  await expect(shown(page, 'Aún no hay comentarios.')).toBeVisible();

  await ana.put(`/blocks/${bully.id}`);
  await page.goto('/settings/blocked');
  await button(page, 'Denunciar a Bea Inventada').click();
  await sendReport(page, 'Insulta');
});

test('a moderator watches a deleted video, suspends its author, who reads why and deletes the account', async ({
  server,
  openApp,
}) => {
  const [ana, author] = [await server.player(), await server.player()];
  const uploadId = (await uploadClip(author, clip('sound.webm'))).body.key;
  const { id } = (await author.post('/posts', { text: 'Una amenaza', uploadId })).body;
  await ana.post('/reports', { targetType: 'post', targetId: id, reason: 'Amenaza' }).expect(201);
  await author.patch(`/posts/${id}`, { text: 'Un saludo', uploadId: null }).expect(200);

  const staff = await openApp(await server.moderator(), '/staff/reports');
  for (const text of ['Una amenaza', 'Editada después', 'Un saludo'])
    await expect(shown(staff, text)).toBeVisible();
  await button(staff, 'Ver vídeo').click();
  await expect(staff.locator('video')).toHaveJSProperty('videoWidth', 160);
  await decide(staff, 'Retirar y suspender', 'Amenazas a una compañera');
  await expect(shown(staff, 'Contenido retirado y cuenta suspendida')).toBeVisible();

  const page = await openApp(null, '/sign-in');
  await page.getByLabel('Correo electrónico').fill(author.email);
  await page.getByLabel('Contraseña', { exact: true }).fill(PASSWORD);
  await button(page, 'Iniciar sesión').click();
  await expect(shown(page, /Amenazas a una compañera/)).toBeVisible();
  await button(page, 'Eliminar mi cuenta').click();
  await confirm(page, 'Eliminar mi cuenta');
  await expect(shown(page, 'Tu cuenta se ha eliminado')).toBeVisible();
  await staff.getByRole('tab', { name: 'Resueltas' }).click();
  await expect(shown(staff, 'Cuenta eliminada')).toBeVisible();
});

test('a report from a chat shows its messages, and the club is told that it lost its badge', async ({
  server,
  openApp,
}) => {
  const [ana, club] = [await server.player(), await server.club({ verified: true })];
  const { id } = (await club.post('/conversations', { userId: ana.id })).body;
  await club.post(`/conversations/${id}/messages`, { body: 'La prueba cuesta 300 euros' });
  const page = await openApp(ana, `/chats/${id}`);
  await button(page, 'Más opciones').first().click();
  await confirm(page, 'Denunciar');
  await expect(shown(page, /últimos 20 mensajes/)).toBeVisible();
  await sendReport(page, 'Cobra por las pruebas');

  const staff = await openApp(await server.moderator(), '/staff/reports');
  await expect(shown(staff, 'La prueba cuesta 300 euros')).toBeVisible();
  await decide(staff, 'Quitar la insignia', 'No representa al club');
  await expect(shown(staff, 'Insignia retirada')).toBeVisible();

  const told = await openApp(club, '/notifications');
  await shown(told, /Motivo: No representa al club/).click();
  await expect(button(told, 'Solicitar verificación')).toBeVisible();
});

test('a minor who gives an older birth date sends an ID photo, and a moderator approves it', async ({
  server,
  openApp,
}) => {
  const ana = await server.player({ birthDate: `${new Date().getFullYear() - 16}-01-01` });
  await ana.patch('/me', { birthDate: '1999-01-01' }).expect(200);
  const page = await openApp(ana, '/profile/edit');
  await button(page, 'Dejar la fecha anterior').click();
  await expect(button(page, 'Enviar documento')).toBeHidden();
  await page.getByLabel('Fecha de nacimiento').fill('2001-02-03');
  await button(page, 'Guardar').click();
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    button(page, 'Elegir foto').click(),
  ]);
  await chooser.setFiles({ name: 'dni.jpg', mimeType: 'image/jpeg', buffer: await picture().toBuffer() });
  await expect(button(page, 'Cambiar foto')).toBeVisible();
  await button(page, 'Enviar documento').click();
  await expect(shown(page, 'Solicitud en revisión')).toBeVisible();

  const staff = await openApp(await server.moderator());
  await expect(shown(staff, /Aprobarla no da la insignia/)).toBeVisible();
  await button(staff, 'Aprobar').click();
  await expect(shown(staff, 'Solicitud aprobada')).toBeVisible();
  expect((await ana.get('/me')).body).toMatchObject({ birthDate: '2001-02-03', verified: false });
});
