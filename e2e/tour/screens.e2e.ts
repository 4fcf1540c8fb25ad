import { test } from '../fixtures';
import { setCrowdedScene, type CrowdedScene } from './crowded-scene';
import { devices, inspect } from './inspect';

const MEMBER_SCREENS = [
  '/',
  '/chats',
  '/profile',
  '/profile/edit',
  '/profile/share',
  '/notifications',
  '/history',
  '/verification',
  '/subscription',
  '/settings',
];

const TOURS: Record<string, (scene: CrowdedScene) => string[]> = {
  visitor: () => ['/welcome', '/sign-in', '/sign-up', '/recover', '/legal/terms', '/legal/privacy'],
  player: ({ club, offer, freshOffer, post, entry, application }) => [
    ...MEMBER_SCREENS,
    ...[
      '/offers',
      `/offers/${offer.id}`,
      `/offers/${freshOffer.id}`,
      '/my-applications',
      '/find',
      `/offers/${freshOffer.id}/card`,
      `/find-offers?clubId=${club.id}`,
      '/saved-searches',
      `/u/${club.username}`,
    ],
    ...[
      '/history/new/club',
      '/history/new/trophy',
      '/history/new/qualification',
      '/history/deleted',
      `/history/entries/${entry.id}`,
      `/history/entries/${entry.id}/versions`,
    ],
    ...[
      '/history/paste',
      '/stats',
      '/stats/season',
      `/stats/season?spellId=${entry.id}`,
      '/compose',
      `/posts/${post.id}`,
      `/chats/${application.conversationId}`,
    ],
    ...[`/network/${club.id}/followers`, `/report/user/${club.id}`, '/accounts'],
    ...['blocked', 'notifications', 'password', 'recovery', 'delete', 'credits'].map(
      (page) => `/settings/${page}`,
    ),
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
    ...['/watchlist', '/confirmations', `/u/${player.username}`],
  ],
  moderator: ({ player }) => [
    '/staff/verifications',
    '/staff/alerts',
    '/staff/reports',
    '/settings',
    `/u/${player.username}`,
  ],
};

for (const { name, options, country } of devices('es-390', 'en-360')) {
  for (const [who, screensOf] of Object.entries(TOURS)) {
    test(`${name}: every screen of a ${who}`, async ({ server, openApp }) => {
      test.slow();
      const scene = await setCrowdedScene(server, country);
      const page = await openApp(scene[who] ?? null, '/', options);
      for (const [index, path] of screensOf(scene).entries()) {
        await page.goto(path, { waitUntil: 'networkidle' });
        await inspect(page, `${String(index).padStart(2, '0')} ${path}`);
      }
    });
  }
}
