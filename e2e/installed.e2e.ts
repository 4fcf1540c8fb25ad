import type { Page } from '@playwright/test';
import express from 'express';
import { cpSync, readdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import type { Server } from 'node:http';
import { join } from 'node:path';
import { publishOffer } from '../backend/test/offers';
import { writeServiceWorker } from '../scripts/service-worker';
import { expect, shown, test, type TestServer } from './fixtures';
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
  await page.reload();
  await expect(shown(page, 'Central zurda')).toBeVisible();
  await page.goto('/');
  await expect(shown(page, 'Entreno de hoy')).toBeVisible();
  await expect(shown(page, /^Sin conexión$/)).toBeVisible();
  await page.goto('/settings');
  await expect(page.getByRole('button', { name: 'Cuentas bloqueadas' })).toBeVisible();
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
  await page.goto('/');
  await expect(page.getByRole('article')).toHaveText([/Cosas de Bea/]);
  expect(await storedText(page)).not.toContain('Cosas de Ana');
  const built = readdirSync(BUILD, { recursive: true }).map((name) => `/${name}`);
  expect(built).toEqual(expect.arrayContaining(await cachedPaths(page)));
});
