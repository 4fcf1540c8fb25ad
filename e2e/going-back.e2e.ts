import type { Page } from '@playwright/test';
import { applyTo, publishOffer } from '../backend/test/offers';
import { expect, shown, test } from './fixtures';
import { tap } from './steps';

const QUIET_MS = 700;

/** Gives a function that waits until the API calls stop, and lists those made since it was last called. */
function watchCalls(page: Page) {
  const paths: string[] = [];
  page.on('request', (request) => paths.push(new URL(request.url()).pathname));
  return async () => {
    for (let seen = -1; seen < paths.length; await page.waitForTimeout(QUIET_MS)) seen = paths.length;
    return paths.splice(0).filter((path) => path.startsWith('/api/') && path !== '/api/health');
  };
}

test('going back reads nothing that is fresh, and a tab or an old list is read again', async ({
  server,
  openApp,
}) => {
  const [ana, club] = [await server.player(), await server.club({ displayName: 'CD Inventado' })];
  await applyTo(ana, await publishOffer(club));
  await ana.post('/posts', { text: 'Hola' }).expect(201);
  const page = await openApp(ana);
  const start = Date.now();
  await page.clock.setFixedTime(start);
  const calls = watchCalls(page);
  const openTab = (name: string) => page.getByRole('tab', { name }).click();
  const openChat = () => tap(page, /^CD Inventado/);

  for (const [tab, goIn] of [
    ['Inicio', () => tap(page, /coment/i)],
    ['Ofertas', () => shown(page, 'Portera para el primer equipo').click()],
    ['Chats', openChat],
    ['Perfil', () => tap(page, 'Ajustes')],
  ] as const) {
    await openTab(tab);
    await goIn();
    await calls();
    await tap(page, 'Volver');
    expect(await calls(), tab).toEqual([]);
  }

  await openTab('Chats');
  expect(await calls()).toEqual(['/api/conversations']);
  await openChat();
  await calls();
  await page.clock.setFixedTime(start + 60_000);
  await tap(page, 'Volver');
  expect(await calls()).toEqual(['/api/conversations']);
});

test('a new follower shows on going back to the profile', async ({ server, openApp }) => {
  const [ana, fan] = [await server.player(), await server.player()];
  const page = await openApp(ana, '/profile');
  // The app reads its notifications once the socket is open.
  await page.waitForResponse(/\/api\/notifications/);
  await tap(page, 'Ajustes');
  await fan.put(`/follows/${ana.id}`);
  await tap(page, 'Volver');
  await expect(shown(page, /^Seguidor$/)).toBeVisible();
});
