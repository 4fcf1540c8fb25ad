import type { Page } from '@playwright/test';
import { clipPath } from '../backend/test/clips';
import { expect, shown, test } from './fixtures';

const MINUTE = 60_000;
const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true }).filter({ visible: true });
const textBox = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });

async function publishClip(page: Page) {
  await button(page, 'Nueva publicación').click();
  await textBox(page, 'Texto').fill('Parada del domingo');
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    button(page, 'Añadir vídeo').click(),
  ]);
  await chooser.setFiles(clipPath('sound.webm'));
  await expect(shown(page, 'sound.webm')).toBeVisible();
  await button(page, 'Publicar').click();
}

test('acceptance check 3: a post is edited at 10 minutes, and Edit is gone at 16', async ({
  server,
  openApp,
}) => {
  const ana = await server.player();
  await ana.post('/posts', { text: 'Primera versión' });
  server.clock.advance(10 * MINUTE);
  const page = await openApp(ana, '/api/health');
  await page.clock.install();
  await page.goto('/');
  await button(page, 'Más opciones').click();
  await button(page, 'Editar').click();
  await textBox(page, 'Texto').fill('Busco <18 años y >1,80 m <script>');
  await button(page, 'Guardar').click();
  await expect(shown(page, /editada/)).toBeVisible();
  await expect(page.getByRole('article')).toContainText('Busco <18 años y >1,80 m <script>');

  await button(page, 'Más opciones').click();
  await expect(button(page, 'Editar')).toBeVisible();
  server.clock.advance(6 * MINUTE);
  await page.clock.fastForward(6 * MINUTE);
  await expect(button(page, 'Editar')).toBeHidden();
  await expect(button(page, 'Eliminar')).toBeVisible();
});

test('acceptance check 8: a blocked account cannot find or message the blocker, and the follows go', async ({
  server,
  openApp,
}) => {
  const ana = await server.player({ displayName: 'Ana Inventada' });
  const bea = await server.player({ displayName: 'Bea Inventada' });
  await server.player({ displayName: 'Eva Inventada' });
  await ana.put(`/follows/${bea.id}`);
  await bea.put(`/follows/${ana.id}`);
  const { body: chat } = await bea.post('/conversations', { userId: ana.id });
  const page = await openApp(ana, `/chats/${chat.id}`);
  await button(page, 'Más opciones').first().click();
  await button(page, 'Bloquear').click();
  await expect(shown(page, '¿Bloquear a Bea Inventada?')).toBeVisible();
  await button(page, 'Bloquear').click();
  await expect(shown(page, 'Cuenta bloqueada')).toBeVisible();

  const blocked = await openApp(bea, '/find?q=inventada');
  await expect(shown(blocked, 'Eva Inventada')).toBeVisible();
  await expect(shown(blocked, 'Ana Inventada')).toBeHidden();
  expect(
    (await bea.post(`/conversations/${chat.id}/messages`, { body: 'Hola', clientId: crypto.randomUUID() }))
      .status,
  ).toBe(404);

  await page.goto('/settings/blocked');
  await button(page, 'Desbloquear a Bea Inventada').click();
  await expect(shown(page, 'Sin bloqueo')).toBeVisible();
  expect((await ana.get(`/profiles/${bea.username}`)).body).toMatchObject({
    followerCount: 0,
    followingCount: 0,
  });
});

test('acceptance check 12: a mention opens the profile and notifies', async ({ server, openApp }) => {
  const ana = await server.player({ username: 'ana_gk', displayName: 'Ana Inventada' });
  const page = await openApp(await server.player());
  await button(page, 'Nueva publicación').click();
  await textBox(page, 'Texto').pressSequentially('Ni @nadie para como @ana_');
  await button(page, /@ana_gk/).click();
  await expect(textBox(page, 'Texto')).toHaveValue('Ni @nadie para como @ana_gk ');
  await button(page, 'Publicar').click();
  await button(page, 'Comentarios (0)').click();
  await textBox(page, 'Comentario').fill('Qué partido');
  await button(page, 'Enviar comentario').click();
  await expect(textBox(page, 'Comentario')).toHaveValue('');
  await expect(shown(page, 'Qué partido')).toBeVisible();
  await button(page, 'Volver').click();
  await expect(button(page, 'Comentarios (1)')).toBeVisible();

  await expect(page.getByRole('article').getByRole('link')).toHaveText(['@ana_gk']);
  await page.getByRole('link', { name: '@ana_gk' }).click();
  await expect(page).toHaveURL(/\/u\/ana_gk$/);
  expect((await ana.get('/notifications')).body.items).toMatchObject([{ type: 'mention' }]);
});

test('a video uploads with progress, and its player seeks', async ({ server, openApp }) => {
  const page = await openApp(await server.player());
  const sawProgress = expect(page.getByRole('progressbar', { name: 'Subiendo el vídeo' })).toHaveAttribute(
    'aria-valuenow',
    '100',
  );
  await page.route('**/complete', (route) => sawProgress.then(() => route.continue()));
  await Promise.all([publishClip(page), sawProgress]);
  await button(page, 'Ver vídeo (0:08)').click();
  const video = page.locator('video[controls]');
  await expect(video).toHaveJSProperty('readyState', 4);
  const reached = await video.evaluate(async (player: HTMLVideoElement) => {
    player.currentTime = 6;
    await new Promise((resolve) => player.addEventListener('seeked', resolve));
    return player.currentTime;
  });
  expect(reached).toBe(6);
});

test('Retry sends a video again after a cut connection, and others see no player meanwhile', async ({
  server,
  openApp,
}) => {
  const [ana, bea] = [await server.player(), await server.player()];
  await bea.put(`/follows/${ana.id}`);
  const page = await openApp(ana);
  await page.route('**/content', (route) => route.abort('connectionreset'), { times: 1 });
  await publishClip(page);
  await expect(shown(page, 'No se pudo subir el vídeo.')).toBeVisible();
  await button(page, 'Listo').click();

  const follower = await openApp(bea);
  await expect(shown(follower, 'Parada del domingo')).toBeVisible();
  await expect(button(follower, /Ver vídeo|Reintentar/)).toBeHidden();

  await button(page, 'Reintentar').click();
  await expect(button(page, 'Ver vídeo (0:08)')).toBeVisible();
});
