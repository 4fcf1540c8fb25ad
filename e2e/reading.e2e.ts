import { publishOffer } from '../backend/test/offers';
import { cutOffServer, expect, shown, test } from './fixtures';
import { tap } from './steps';

const VIDEO = 'https://example.com/video';

test('a link opens from a message, a bio and an offer, and a tall text is folded', async ({
  server,
  openApp,
}) => {
  const club = await server.club({ bio: `Nuestros goles: ${VIDEO}⚽` });
  const ana = await server.player();
  const offerId = await publishOffer(club, { description: `Así entrenamos: ${VIDEO}.` });
  const { id } = (await club.post('/conversations', { userId: ana.id })).body;
  await ana.post(`/conversations/${id}/messages`, { body: `Mira ${VIDEO}` });
  await ana.post('/posts', { text: `Arriba${'\n'.repeat(1980)}Abajo` });

  const page = await openApp(ana);
  const height = async () => (await page.getByRole('article').boundingBox()).height;
  await expect(page.getByRole('button', { name: 'Ver más' })).toBeVisible();
  expect(await height()).toBeLessThan(500);
  await tap(page, 'Ver más');
  expect(await height()).toBeGreaterThan(10_000);

  await page.addInitScript(() => (window.open = (url) => void (document.title = `opened ${url}`)));
  for (const path of [`/chats/${id}`, `/u/${club.username}`, `/offers/${offerId}`]) {
    await page.goto(path);
    await page.getByRole('link', { name: VIDEO, exact: true }).click();
    await expect(page).toHaveTitle(`opened ${VIDEO}`);
  }
});

test('a long thread, an offer and the notifications stay readable offline', async ({ server, openApp }) => {
  const [club, ana] = [await server.club(), await server.player({ region: 'ES-TE' })];
  const offerId = await publishOffer(club);
  const { id } = (await club.post('/conversations', { userId: ana.id })).body;
  for (let number = 1; number <= 45; number++)
    await club.post(`/conversations/${id}/messages`, { body: `Mensaje ${number}.` });
  const page = await openApp(ana, '/notifications');
  const stored = (text: string) =>
    page.waitForFunction((text) => Object.values(localStorage).some((value) => value.includes(text)), text);
  async function scrollToFirstMessage() {
    await shown(page, 'Mensaje 45.').hover();
    await expect(async () => {
      await page.mouse.wheel(0, -600);
      await expect(shown(page, 'Mensaje 1.')).toBeInViewport({ timeout: 300 });
    }).toPass({ timeout: 20_000 });
  }

  await shown(page, 'Te ha enviado un mensaje').click();
  await scrollToFirstMessage();
  await tap(page, 'Volver');
  await stored('Mensaje 1.');
  await page.goto(`/offers/${offerId}`);
  await stored('Entrenamos tres tardes');

  await cutOffServer(page);
  await page.reload();
  await expect(shown(page, 'Sin conexión')).toBeVisible();
  await expect(shown(page, 'Entrenamos tres tardes por semana.')).toBeVisible();
  await page.goto('/notifications');
  await shown(page, 'Te ha enviado un mensaje').click();
  await scrollToFirstMessage();
});
