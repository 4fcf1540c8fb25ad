import type { Page } from '@playwright/test';
import { applyTo, publishOffer } from '../backend/test/offers';
import { expect, shown, test } from './fixtures';
import { tap } from './steps';

const openTab = (page: Page, name: string) => page.getByRole('tab', { name }).click();

/** As a link or the browser's history does, without loading the page again. */
const follow = (page: Page, path: string) =>
  page.evaluate((target) => {
    history.pushState(null, '', target);
    dispatchEvent(new PopStateEvent('popstate'));
  }, path);

test('the feed, the offers and a badge are current on return, or say that they are not', async ({
  server,
  openApp,
}) => {
  const [ana, club] = [await server.player(), await server.club()];
  await ana.post('/posts', { text: 'La primera' }).expect(201);
  await publishOffer(club, { title: 'Central zurda' });
  await club.put(`/follows/${ana.id}`);
  const page = await openApp(ana);
  await expect(page.getByRole('button', { name: 'Notificaciones (1)' })).toBeVisible();
  await openTab(page, 'Ofertas');
  await expect(shown(page, 'Central zurda')).toBeVisible();

  await ana.post('/posts', { text: 'La segunda' }).expect(201);
  await ana.post('/notifications/read', { upToId: (await ana.get('/notifications')).body.items[0].id });
  await openTab(page, 'Inicio');
  await expect(page.getByRole('article')).toHaveText([/La segunda/, /La primera/]);
  await expect(page.getByRole('button', { name: 'Notificaciones', exact: true })).toBeVisible();

  await publishOffer(club, { title: 'Lateral diestra' });
  await page.route(/\/api\/offers\?/, (route) => route.fulfill({ status: 500 }));
  await openTab(page, 'Ofertas');
  await expect(shown(page, /^No se pudo actualizar/)).toBeVisible();
  await page.unrouteAll();
  await tap(page, 'Reintentar');
  await expect(shown(page, 'Lateral diestra')).toBeVisible();
});

test('a new search starts at the top, and offline shows no results of the last', async ({
  server,
  openApp,
}) => {
  for (let n = 0; n < 14; n++) await server.player({ displayName: `Ana Inventada ${n}` });
  const page = await openApp(await server.club(), '/search?q=ana');
  const rows = shown(page, /^Ana Inventada \d+$/);
  await expect(rows.nth(11)).toBeAttached();
  await rows.first().hover();
  await page.mouse.wheel(0, 600);
  await expect(rows.first()).not.toBeInViewport();
  await page.getByRole('textbox').or(page.getByRole('searchbox')).fill('inventada');
  await expect(rows.first()).toBeInViewport();

  await page.context().setOffline(true);
  await page.getByRole('textbox').or(page.getByRole('searchbox')).fill('beatriz');
  await expect(shown(page, /^No hay conexión con el servidor/)).toBeVisible();
  await expect(rows).toHaveCount(0);
});

test('a new follower shows on going back to the profile', async ({ server, openApp }) => {
  const [ana, fan] = [await server.player(), await server.player()];
  const page = await openApp(ana, '/profile');
  await tap(page, 'Ajustes');
  await fan.put(`/follows/${ana.id}`);
  await tap(page, 'Volver');
  await expect(shown(page, /^Seguidor$/)).toBeVisible();
});

test('an application that arrives during a chat is seen only on going back', async ({ server, openApp }) => {
  const [club, ana] = [await server.club(), await server.player()];
  const bea = await server.player({ displayName: 'Bea Inventada' });
  const offerId = await publishOffer(club);
  const { conversationId } = await applyTo(ana, offerId);
  const seenAt = async () => (await bea.get('/me/applications')).body.items[0].seenAt;
  const page = await openApp(club, `/offers/${offerId}/applications`);
  await page.getByRole('tab', { name: /^Pendientes 1/ }).waitFor();
  await follow(page, `/chats/${conversationId}`);
  await applyTo(bea, offerId);
  // Events arrive in order, so the app has heard of the application by now.
  await ana.post(`/conversations/${conversationId}/messages`, { body: 'Sigo aquí', clientId: ana.id });
  await expect(shown(page, 'Sigo aquí')).toBeVisible();
  expect(await seenAt()).toBeNull();

  await page.goBack();
  await expect(shown(page, 'Bea Inventada')).toBeVisible();
  expect(await seenAt()).not.toBeNull();
});

test('a message is read once it is in view, also offline', async ({ server, openApp }) => {
  const [ana, bea] = [await server.player(), await server.player({ displayName: 'Bea Inventada' })];
  const { id } = (await bea.post('/conversations', { userId: ana.id })).body;
  const write = (body: string) =>
    bea.post(`/conversations/${id}/messages`, { body, clientId: body }).expect(201);
  const unread = async () => (await ana.get('/me/unread')).body.messages;
  for (let n = 0; n < 18; n++) await write(`Mensaje ${n}`);
  const page = await openApp(ana, `/chats/${id}`);
  await expect.poll(unread).toBe(0);

  await shown(page, 'Mensaje 0').scrollIntoViewIfNeeded();
  await expect(shown(page, 'Mensaje 17')).not.toBeInViewport();
  await write('Uno nuevo');
  await expect(page.getByText('Uno nuevo')).toBeAttached();
  await write('Otro nuevo');
  await expect(page.getByText('Otro nuevo')).toBeAttached();
  expect(await unread()).toBe(2);

  await page.context().setOffline(true);
  await expect(shown(page, /^Sin conexión$/)).toBeVisible();
  await shown(page, 'Otro nuevo').evaluate((bubble) => bubble.scrollIntoView({ block: 'center' }));
  await page.waitForFunction(() => Object.keys(localStorage).some((key) => key.includes('.read.')));
  await tap(page, 'Volver');
  await page.context().setOffline(false);
  await expect.poll(unread).toBe(0);
});

test('a link shows over an open sheet and over a question', async ({ server, openApp }) => {
  const bea = await server.player({ bio: 'Central con salida' });
  const page = await openApp(await server.player(), '/find');
  await tap(page, /^Filtros/);
  await expect(page.getByRole('dialog')).toBeVisible();
  await follow(page, `/u/${bea.username}`);
  await expect(shown(page, 'Central con salida')).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);

  await tap(page, 'Más opciones');
  await tap(page, 'Bloquear');
  await expect(shown(page, /^¿Bloquear a/)).toBeVisible();
  await follow(page, '/settings');
  await expect(page.getByRole('button', { name: 'Cuentas bloqueadas' })).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);
});
