import type { Page } from '@playwright/test';
import { cutOffServer, expect, shown, test, type TestServer } from './fixtures';

async function pair(server: TestServer) {
  const ana = await server.player({ displayName: 'Ana Inventada' });
  const club = await server.club({ displayName: 'CD Inventado' });
  const { id } = (await ana.post('/conversations', { userId: club.id })).body;
  const messages = `/conversations/${id}/messages`;
  const received = async () => (await club.get(messages)).body.items.map(({ body }) => body).reverse();
  return { ana, club, path: `/chats/${id}`, messages, received };
}

async function write(page: Page, body: string, button = 'Enviar') {
  await page.getByRole('textbox', { name: 'Mensaje' }).fill(body);
  await page.getByRole('button', { name: button, exact: true }).click();
}

async function startEditing(page: Page, body: string) {
  await page.getByRole('button', { name: body }).click({ delay: 700 });
  await page.getByRole('button', { name: 'Editar', exact: true }).click();
}

test('acceptance check 4: an unread message can be edited, and a read one cannot', async ({
  server,
  openApp,
}) => {
  const { ana, club, path } = await pair(server);
  const [sender, recipient] = [await openApp(ana, path), await openApp(club, '/chats')];
  await write(sender, 'Llego a las 5');
  await expect(recipient.getByRole('tab', { name: /Chats/ })).toContainText('1');

  await startEditing(sender, 'Llego a las 5');
  await write(sender, 'Llego a las 6', 'Guardar');
  await expect(shown(sender, /editado/)).toBeVisible();

  await startEditing(sender, 'Llego a las 6');
  await shown(recipient, 'Llego a las 6').click();
  await expect(sender.getByRole('img', { name: 'Leído' })).toBeVisible();
  await write(sender, 'Llego a las 7', 'Guardar');
  await expect(shown(sender, 'El mensaje ya se ha leído y no se puede editar.')).toBeVisible();
  await expect(sender.getByRole('button', { name: 'Llego a las 6' })).toHaveCount(0);
  await expect(shown(recipient, 'Llego a las 6')).toBeVisible();
});

test('five messages typed offline, with a restart in between, arrive once each and in order', async ({
  server,
  openApp,
}) => {
  const { ana, path, received } = await pair(server);
  const bodies = ['Uno', 'Dos', 'Tres', 'Cuatro', 'Cinco'];
  const page = await openApp(ana, path);
  await expect(shown(page, 'Aún no hay mensajes')).toBeVisible();
  await page.waitForFunction(() => Object.values(localStorage).some((stored) => stored.includes('threads')));

  // Not Chromium's offline mode, which lets a page send as it unloads.
  const restore = await cutOffServer(page);
  await page.reload();
  await expect(shown(page, 'Sin conexión')).toBeVisible();
  for (const body of bodies.slice(0, 3)) await write(page, body);
  await page.reload();
  for (const body of bodies.slice(3)) await write(page, body);
  await expect(page.getByRole('img', { name: 'Pendiente de enviar' })).toHaveCount(5);
  expect(await received()).toEqual([]);

  await page.getByRole('button', { name: 'Volver' }).click();
  restore();
  await expect.poll(received, { timeout: 20_000 }).toEqual(bodies);
  await page.goto(path);
  await expect(page.getByRole('img', { name: 'Enviado' })).toHaveCount(5);
  expect(await received()).toEqual(bodies);
});

test('a send whose reply was lost is not doubled', async ({ server, openApp }) => {
  const { ana, path, received } = await pair(server);
  const page = await openApp(ana, '/chats');
  let sends = 0;
  await page.routeWebSocket(/socket\.io/, (socket) => socket.close());
  await page.route('**/messages', async (route) => {
    if (route.request().method() !== 'POST' || ++sends > 1) return route.continue();
    await route.fetch();
    await route.abort();
  });
  await page.goto(path);
  await write(page, 'Solo una vez');
  await expect.poll(() => sends, { timeout: 20_000 }).toBe(2);
  await expect(page.getByRole('img', { name: 'Enviado' })).toHaveCount(1);
  await expect(shown(page, 'Solo una vez')).toHaveCount(1);
  expect(await received()).toEqual(['Solo una vez']);
});

test('a notification arrives live and opens its thread, which scrolls back to the start', async ({
  server,
  openApp,
}) => {
  const { ana, club, messages } = await pair(server);
  await ana.post(messages, { body: 'Hola' });
  const page = await openApp(ana, '/chats');
  await expect(shown(page, 'CD Inventado')).toBeVisible();
  for (let number = 1; number <= 65; number++) await club.post(messages, { body: `Mensaje ${number}.` });
  await page.getByRole('button', { name: 'Notificaciones (1)' }).click();
  await shown(page, 'Te ha enviado un mensaje').click();
  await shown(page, 'Mensaje 65.').hover();
  await expect(async () => {
    await page.mouse.wheel(0, -600);
    await expect(shown(page, 'Mensaje 1.')).toBeInViewport({ timeout: 300 });
  }).toPass({ timeout: 20_000 });
  expect((await ana.get('/me/unread')).body).toEqual({ messages: 0, notifications: 0 });
});

test('a chat outlives its access token', async ({ server, openApp }) => {
  const { ana, club, path, messages } = await pair(server);
  const page = await openApp(ana, path);
  await expect(shown(page, 'Aún no hay mensajes')).toBeVisible();
  await club.post(messages, { body: 'Antes' });
  await expect(shown(page, 'Antes')).toBeVisible();
  server.clock.advance(16 * 60_000);
  await write(page, 'Sigo aquí');
  await expect(page.getByRole('img', { name: 'Enviado' })).toBeVisible();
  await club.post(messages, { body: 'Después' });
  await expect(shown(page, 'Después')).toBeVisible();
});

test('a fault on the server keeps the order, and the chat list marks the message that waits', async ({
  server,
  openApp,
}) => {
  const { ana, club, path, messages, received } = await pair(server);
  await club.post(messages, { body: 'Hola' });
  const page = await openApp(ana, '/chats');
  let failing = true;
  await page.routeWebSocket(/socket\.io/, (socket) => socket.close());
  await page.route('**/messages', (route) =>
    failing && route.request().postDataJSON()?.body === 'Uno'
      ? route.fulfill({
          status: 500,
          json: { statusCode: 500, code: 'server_fault', message: 'Algo ha fallado.' },
        })
      : route.continue(),
  );
  await page.goto(path);
  for (const body of ['Uno', 'Dos', 'Tres']) await write(page, body);
  await expect(shown(page, 'No se ha enviado. Algo ha fallado.')).toBeVisible();
  await page.goto('/chats');
  await expect(shown(page, 'Hay un mensaje sin enviar')).toBeVisible();
  expect(await received()).toEqual(['Hola']);
  failing = false;
  await expect.poll(received, { timeout: 30_000 }).toEqual(['Hola', 'Uno', 'Dos', 'Tres']);
  await expect(shown(page, 'Tú: Tres')).toBeVisible();
});
