import type { Page } from '@playwright/test';
import express from 'express';
import { cpSync, readdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import type { Server } from 'node:http';
import { join } from 'node:path';
import { publishOffer } from '../backend/test/offers';
import { writeServiceWorker } from '../scripts/service-worker';
import { expect, locatedAt, shown, test, type TestServer } from './fixtures';
import { tap } from './steps';

const INSTALLING = { serviceWorkers: 'allow' } as const;
const BUILD = join(__dirname, '../mobile/dist');

const whenInstalled = (page: Page) => page.waitForFunction(() => navigator.serviceWorker.controller);
const storedText = (page: Page) => page.evaluate(() => JSON.stringify(localStorage));
const cachedPaths = (page: Page) =>
  page.evaluate(async () => {
    const requests = await Promise.all(
      (await caches.keys()).map(async (name) => (await caches.open(name)).keys()),
    );
    return requests.flat().map(({ url }) => new URL(url).pathname);
  });

/** Opens a path until the app itself shows, and gives the text of the still that covered it meanwhile, if any. */
async function launch(page: Page, path: string): Promise<string | undefined> {
  const watcher = await page.addInitScript(() => {
    new MutationObserver(() => {
      window.name ||= document.getElementById('last-screen')?.shadowRoot.lastChild.textContent ?? '';
    }).observe(document, { subtree: true, childList: true });
    window.name = '';
  });
  await page.goto(path);
  await expect(page.locator('#last-screen')).not.toBeAttached();
  await expect(page.getByRole('heading').first()).toBeVisible();
  await watcher.dispose();
  return (await page.evaluate(() => window.name)) || undefined;
}

/** Serves the next release in place of the build: every script has a new name, and the old ones are gone. */
function release(server: TestServer, folder: string) {
  cpSync(BUILD, folder, { recursive: true, filter: (path) => !/\.(br|gz)$/.test(path) });
  const renamed = (text: string) => text.replace(/(-[0-9a-f]{32})\.js/g, '$1.next.js');
  for (const name of readdirSync(folder, { recursive: true, encoding: 'utf8' })) {
    if (!/\.(js|html)$/.test(name)) continue;
    const file = join(folder, name);
    writeFileSync(file, renamed(readFileSync(file, 'utf8')));
    renameSync(file, renamed(file));
  }
  writeServiceWorker(folder);

  const http: Server = server.app.getHttpServer();
  const [current] = http.listeners('request');
  const next = express()
    .use(express.static(folder))
    .use('/_expo', (_request, response) => void response.sendStatus(404))
    .use((request, response) => current(request, response));
  http.removeAllListeners('request').on('request', (request, response) => {
    (/^\/(api|socket\.io)/.test(request.url) ? current : next)(request, response);
  });
}

test('the app can be installed, and launches offline on its last content', async ({ server, openApp }) => {
  const ana = await server.player();
  await ana.post('/posts', { text: 'Entreno de hoy' }).expect(201);
  await publishOffer(await server.club(), { title: 'Central zurda' });
  const page = await openApp(ana, '/offers', INSTALLING);
  await whenInstalled(page);
  const devTools = await page.context().newCDPSession(page);
  const { errors, data } = await devTools.send('Page.getAppManifest');
  expect(errors).toEqual([]);
  for (const { src } of JSON.parse(data).icons)
    expect((await page.request.get(src)).headers()['content-type']).toBe('image/png');
  await expect.poll(() => storedText(page)).toMatch(/(?=.*Entreno de hoy)(?=.*Central zurda)/);

  await devTools.send('Network.clearBrowserCache');
  await page.context().setOffline(true);
  await launch(page, '/offers');
  await expect(shown(page, 'Central zurda')).toBeVisible();
  await launch(page, '/');
  await expect(shown(page, 'Entreno de hoy')).toBeVisible();
  await expect(shown(page, /^Sin conexión$/)).toBeVisible();
  await page.goto('/settings');
  await expect(page.getByRole('button', { name: 'Cuentas bloqueadas' })).toBeVisible();
});

test('a return shows a still of the last screen, once and at its own address', async ({
  server,
  openApp,
}) => {
  const ana = await server.player();
  const text = 'Gol <img src=x> &amp; fiesta';
  await ana.post('/posts', { text }).expect(201);
  const page = await openApp(ana, '/', INSTALLING);
  await whenInstalled(page);
  await tap(page, /^Me gusta/);
  await page.getByRole('tab', { name: 'Perfil' }).click();
  await expect(page.getByRole('button', { name: 'Editar perfil' })).toBeVisible();
  await page.getByRole('tab').first().click();

  const still = await launch(page, '/');
  expect(still).toContain(text);
  expect(still).not.toContain('Editar perfil');
  expect(await storedText(page)).not.toContain('last-screen');
  await expect(page.getByRole('article')).toContainText(text);

  expect(await launch(page, '/settings/recovery')).toBeUndefined();
  // A screen that is not kept for showing offline leaves none.
  expect(await launch(page, '/settings/recovery')).toBeUndefined();
  expect(await launch(page, '/')).toBeUndefined();
});

test('a window that is left after another has switched account stores no still', async ({
  server,
  openApp,
}) => {
  const [ana, bea] = [await server.player(), await server.player()];
  await ana.post('/posts', { text: 'Cosas de Ana' }).expect(201);
  const page = await openApp([ana, bea], '/', INSTALLING);
  await whenInstalled(page);
  await expect(shown(page, 'Cosas de Ana')).toBeVisible();

  const other = await page.context().newPage();
  await other.goto('/accounts');
  await tap(other, new RegExp(`^(?!Cerrar).*${bea.username}`));
  await expect.poll(() => storedText(page)).toMatch(new RegExp(`activeId\\W+${bea.id}`));
  await page.goto('/api/health');
  expect(await storedText(page)).not.toContain('last-screen');
  expect(await launch(page, '/')).toBeUndefined();
});

test('the last offers show while the device is found, and none are asked for until it is', async ({
  server,
  openApp,
}) => {
  await publishOffer(await server.club(), { title: 'Central zurda' });
  const page = await openApp(await server.player(), '/offers', locatedAt(40.4321, -3.7038));
  await expect.poll(() => storedText(page)).toContain('Central zurda');
  expect(await storedText(page)).not.toContain('40.4321');

  await page.addInitScript(() => {
    const find = navigator.geolocation.getCurrentPosition.bind(navigator.geolocation);
    navigator.geolocation.getCurrentPosition = (...args) => addEventListener('found', () => find(...args));
  });
  const searches: string[] = [];
  page.on('request', (request) => request.url().includes('/api/offers?') && searches.push(request.url()));
  await page.context().setGeolocation({ latitude: 41.39, longitude: 2.17 });
  await Promise.all([page.waitForResponse('**/api/me/searches'), page.reload()]);
  await expect(shown(page, 'Central zurda')).toBeVisible();
  expect(searches).toEqual([]);

  await page.evaluate(() => dispatchEvent(new Event('found')));
  await expect(shown(page, 'Central zurda')).toBeHidden();
  await expect.poll(() => searches[0]).toContain('lat=41.');
});

test('a new release is there at the next launch, and breaks no open screen', async ({
  server,
  openApp,
}, info) => {
  const page = await openApp(await server.player(), '/profile', INSTALLING);
  await whenInstalled(page);
  const nextScript = page.locator('script[src$=".next.js"]').first();

  release(server, info.outputPath('next'));
  await page.evaluate(async () => {
    const replaced = new Promise((resolve) => (navigator.serviceWorker.oncontrollerchange = resolve));
    await (await navigator.serviceWorker.ready).update();
    await replaced;
  });
  await (await page.context().newCDPSession(page)).send('Network.clearBrowserCache');
  await tap(page, 'Editar perfil');
  await expect(page.getByRole('textbox', { name: 'Nombre' })).toBeVisible();
  await expect(nextScript).not.toBeAttached();

  await page.context().setOffline(true);
  await page.goto('/settings');
  await expect(page.getByRole('button', { name: 'Cuentas bloqueadas' })).toBeVisible();
  await expect(nextScript).toBeAttached();
});

test("the worker keeps the app's files alone, so nothing of one account reaches the next", async ({
  server,
  openApp,
}) => {
  const [ana, bea] = [await server.player(), await server.player()];
  await ana.post('/posts', { text: 'Cosas de Ana' }).expect(201);
  await bea.post('/posts', { text: 'Cosas de Bea' }).expect(201);
  const offerId = await publishOffer(await server.club());
  const page = await openApp([ana, bea], '/', INSTALLING);
  await whenInstalled(page);
  for (const path of ['/api/health', `/o/${offerId}`, '/s/unknown', '/socket.io/'])
    expect((await page.goto(path)).fromServiceWorker(), path).toBe(false);
  expect((await page.goto('/')).fromServiceWorker()).toBe(true);
  await expect.poll(() => storedText(page)).toContain('Cosas de Ana');

  await page.goto('/accounts');
  await tap(page, new RegExp(`^(?!Cerrar).*${bea.username}`));
  await expect.poll(() => storedText(page)).toContain('Cosas de Bea');
  await page.context().setOffline(true);
  await launch(page, '/');
  await expect(page.getByRole('article')).toHaveText([/Cosas de Bea/]);
  expect(await storedText(page)).not.toContain('Cosas de Ana');
  const built = readdirSync(BUILD, { recursive: true }).map((name) => `/${name}`);
  expect(built).toEqual(expect.arrayContaining(await cachedPaths(page)));
});
