import { test as base, expect, type BrowserContextOptions, type Page } from '@playwright/test';
import 'reflect-metadata';
import * as backend from '../backend/dist/testing';
import { launch, type Actor, type TestServer } from '../backend/test/test-server';
import { launchChromium, signedInStorage } from './chromium';

export { expect };
export { PASSWORD, type Actor, type TestServer } from '../backend/test/test-server';

const PHONE: BrowserContextOptions = {
  viewport: { width: 390, height: 844 },
  locale: 'es-ES',
  timezoneId: 'Europe/Madrid',
  // Routes set by a test do not see what a service worker answers.
  serviceWorkers: 'block',
};

export const locatedAt = (latitude: number, longitude: number): BrowserContextOptions => ({
  geolocation: { latitude, longitude },
  permissions: ['geolocation'],
});

/** Opens the app in a browser of its own: for a visitor (null), an account, or several saved accounts. */
type OpenApp = (
  accounts: Actor | Actor[] | null,
  path?: string,
  options?: BrowserContextOptions,
) => Promise<Page>;

/** Each test has the built server to itself, and fails on an uncaught error or a request to an outside host. */
export const test = base.extend<{ server: TestServer; serverEnv: NodeJS.ProcessEnv; openApp: OpenApp }>({
  browser: [
    async ({}, use) => {
      const browser = await launchChromium();
      await use(browser);
      await browser.close();
    },
    { scope: 'worker' },
  ],
  serverEnv: [{}, { option: true }],
  server: async ({ serverEnv }, use) => {
    const server = await launch(backend, serverEnv);
    await use(server);
    await server.stop();
  },
  openApp: async ({ browser, server }, use) => {
    const faults: string[] = [];
    await use(async (accounts, path = '/', options) => {
      const storageState = signedInStorage(server.url, accounts ? [accounts].flat() : []);
      const context = await browser.newContext({ ...PHONE, baseURL: server.url, storageState, ...options });
      context.setDefaultTimeout(20_000);
      context.on('weberror', (fault) => faults.push(fault.error().stack));
      context.on('request', (request) => {
        if (request.url().startsWith('http') && !request.url().startsWith(server.url))
          faults.push(request.url());
      });
      const page = await context.newPage();
      await page.goto(path);
      return page;
    });
    await Promise.all(browser.contexts().map((context) => context.close()));
    expect(faults).toEqual([]);
  },
});

/** Screens under the one in front stay in the page, so text is looked for among what is shown. */
export const shown = (page: Page, text: string | RegExp) => page.getByText(text).filter({ visible: true });

/** The page itself still loads, as an installed app does, but nothing reaches the server. */
export async function cutOffServer(page: Page) {
  let cut = true;
  await page.route('**/api/**', (route) => (cut ? route.abort() : route.continue()));
  await page.routeWebSocket(/socket\.io/, (socket) => (cut ? socket.close() : void socket.connectToServer()));
  return () => void (cut = false);
}
