import type { Page } from '@playwright/test';
import { publishOffer } from '../backend/test/offers';
import { expect, shown, test } from './fixtures';
import { tap, type } from './steps';

/** The server gets the POST that `send` makes, and the app never hears back. */
async function loseReply(page: Page, path: string, send: () => Promise<unknown>) {
  let isLost = false;
  await page.route(`**/api${path}`, async (route) => {
    if (isLost || route.request().method() !== 'POST') return route.fallback();
    expect((await route.fetch()).ok()).toBe(true);
    isLost = true;
    await route.abort();
  });
  const reconnected = page.waitForResponse('**/api/health');
  await send();
  await reconnected;
}

test('a post and a comment are made once, with the text of the last try', async ({ server, openApp }) => {
  const ana = await server.player();
  const page = await openApp(ana, '/compose');
  await type(page, 'Texto', 'Con una erata');
  await loseReply(page, '/posts', () => tap(page, 'Publicar'));
  await type(page, 'Texto', 'Sin la errata');
  await tap(page, 'Publicar');
  await expect(page.getByRole('article')).toHaveText([/Sin la errata/]);
  const { items } = (await ana.get('/feed')).body;
  expect(items).toMatchObject([{ text: 'Sin la errata' }]);

  await page.goto(`/posts/${items[0].id}`);
  const box = page.getByRole('textbox');
  await box.fill('Buen partido');
  await loseReply(page, '/posts/*/comments', () => tap(page, /^Enviar/));
  await tap(page, /^Enviar/);
  await expect(box).toHaveValue('');
  expect((await ana.get(`/posts/${items[0].id}/comments`)).body.items).toMatchObject([
    { text: 'Buen partido' },
  ]);
});

test('a history entry is made once', async ({ server, openApp }) => {
  const ana = await server.player();
  const page = await openApp(ana, '/history/new/club');
  await type(page, 'Club', 'CD Ribera');
  const save = () => page.getByRole('button', { name: 'Guardar', exact: true }).click();
  await loseReply(page, '/me/history', save);
  await save();
  await expect(page).not.toHaveURL(/history\/new/);
  expect((await ana.get('/me/history')).body.items).toMatchObject([{ name: 'CD Ribera' }]);
});

test('an offer is made once', async ({ server, openApp }) => {
  const club = await server.club({ lat: 40.42, lng: -3.7 });
  const page = await openApp(club, '/offer-editor');
  await type(page, 'Descripción', 'Para el segundo tramo de liga.');
  await loseReply(page, '/offers', () => tap(page, 'Publicar'));
  await type(page, 'Título', 'Lateral zurda');
  await tap(page, 'Publicar');
  await expect(shown(page, 'Oferta publicada')).toBeVisible();
  expect((await club.get('/me/offers')).body.items).toMatchObject([
    { title: 'Lateral zurda', status: 'open' },
  ]);
});

test('an application is made once, with its note', async ({ server, openApp }) => {
  const [club, ana] = [await server.club(), await server.player()];
  const page = await openApp(ana, `/offers/${await publishOffer(club)}`);
  await loseReply(page, '/offers/*/applications', () => tap(page, 'Inscribirme'));
  await tap(page, /nota/i);
  await page.getByRole('textbox').fill('Puedo empezar el lunes.');
  await tap(page, 'Inscribirme');
  await expect(shown(page, 'Candidatura enviada')).toBeVisible();
  expect((await ana.get('/me/applications')).body.items).toMatchObject([{ note: 'Puedo empezar el lunes.' }]);
});
