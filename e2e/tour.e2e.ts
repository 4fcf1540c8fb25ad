import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { setScene, type Scene } from '../backend/test/routes/scene';
import { expect, locatedAt, test } from './fixtures';

const MEMBER_SCREENS = [
  '/',
  '/chats',
  '/profile',
  '/profile/edit',
  '/notifications',
  '/history',
  '/verification',
  '/subscription',
  '/settings',
];

const TOURS: Record<string, (scene: Scene) => string[]> = {
  visitor: () => ['/welcome', '/sign-in', '/sign-up', '/legal/terms', '/legal/privacy'],
  player: ({ club, offer, freshOffer, post, entry, application }) => [
    ...MEMBER_SCREENS,
    ...[
      '/offers',
      `/offers/${offer.id}`,
      `/offers/${freshOffer.id}`,
      '/my-applications',
      '/find',
      `/u/${club.username}`,
    ],
    ...[
      '/history/new/club',
      '/history/new/trophy',
      `/history/entries/${entry.id}`,
      `/history/entries/${entry.id}/versions`,
    ],
    ...[
      '/history/paste',
      '/stats',
      '/stats/season',
      '/compose',
      `/posts/${post.id}`,
      `/chats/${application.conversationId}`,
    ],
    ...[`/network/${club.id}/followers`, `/report/user/${club.id}`, '/accounts'],
    ...['blocked', 'password', 'delete', 'credits'].map((page) => `/settings/${page}`),
  ],
  physio: () => ['/profile', '/profile/edit', '/offers', '/history', '/history/new/club'],
  club: ({ player, offer }) => [
    ...MEMBER_SCREENS,
    ...[
      '/search',
      '/applications',
      `/offers/${offer.id}`,
      `/offers/${offer.id}/applications`,
      '/offer-editor',
    ],
    ...['/confirmations', `/u/${player.username}`],
  ],
  moderator: ({ player }) => [
    '/staff/verifications',
    '/staff/alerts',
    '/staff/reports',
    '/settings',
    `/u/${player.username}`,
  ],
};

const DEVICES = {
  'es-390': { locale: 'es-ES', viewport: { width: 390, height: 844 } },
  'en-360': { locale: 'en-US', viewport: { width: 360, height: 640 } },
  'es-desktop': { locale: 'es-ES', viewport: { width: 1280, height: 800 } },
};

async function faultsOn(page: Page) {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
  const text = await page.locator('body').innerText();
  const untranslated =
    text.match(
      /\{\{\w+|\bundefined\b|\bNaN\b|\b[a-z]+[A-Z][a-z]+\b|No se pudo cargar|Could not load|No disponible|Not available/g,
    ) ?? [];
  return [...serious.map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`), ...untranslated];
}

// TOUR_SHOTS names a folder for a screenshot of each screen, and adds the desktop.
const shots = process.env.TOUR_SHOTS;

for (const [device, options] of Object.entries(DEVICES).slice(0, shots ? 3 : 2)) {
  for (const [who, screensOf] of Object.entries(TOURS)) {
    test(`every screen of a ${who} loads, translated and accessible, on ${device}`, async ({
      server,
      openApp,
    }) => {
      test.slow();
      const scene = await setScene(server);
      const account =
        who === 'physio'
          ? await server.professional({ displayName: 'Iván Soto', specialty: 'return_to_play' })
          : scene[who];
      const page = await openApp(account ?? null, '/', { ...options, ...locatedAt(40.42, -3.7) });
      const faults = [];
      for (const [index, path] of screensOf(scene).entries()) {
        await page.goto(path, { waitUntil: 'networkidle' });
        await expect(page.getByRole('progressbar', { name: /Cargando|Loading/ })).toHaveCount(0);
        if (shots)
          await page.screenshot({ path: `${shots}/${device}-${who}-${String(index).padStart(2, '0')}.png` });
        faults.push(...(await faultsOn(page)).map((fault) => `${path}: ${fault}`));
      }
      expect(faults).toEqual([]);
    });
  }
}
