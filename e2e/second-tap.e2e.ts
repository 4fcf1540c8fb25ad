import type { Locator, Page } from '@playwright/test';
import { applyTo, publishOffer } from '../backend/test/offers';
import { expect, shown, test } from './fixtures';
import { tap, type } from './steps';

const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });

/** Two taps on one spot of the screen, whatever has come to be there by the second. */
async function doubleTap(target: Locator) {
  await target.click({ trial: true });
  const { x, y, width, height } = await target.boundingBox();
  await target.page().mouse.click(x + width / 2, y + height / 2, { clickCount: 2, delay: 60 });
}

test('a double tap rejects one applicant, whose row stays with Undo', async ({ server, openApp }) => {
  const club = await server.club();
  const offerId = await publishOffer(club);
  for (const displayName of ['Ana Inventada', 'Bea Inventada'])
    await applyTo(await server.player({ displayName }), offerId);
  const statuses = async () =>
    (await club.get(`/offers/${offerId}/applications`)).body.items.map(({ status }) => status).sort();
  const page = await openApp(club, `/offers/${offerId}/applications`);
  const names = shown(page, /^(Ana|Bea) Inventada$/);
  await expect(names).toHaveCount(2);
  const order = await names.allTextContents();

  await doubleTap(button(page, /^(Rechazar|Descartar)/).first());
  await expect(page.getByRole('tab', { name: /^Pendientes 1/ })).toBeVisible();
  await expect(names).toHaveText(order);
  expect(await statuses()).toEqual(['rejected', 'submitted']);

  await tap(page, 'Deshacer');
  await expect.poll(statuses).toEqual(['submitted', 'submitted']);
});

test('a double tap unblocks one account, whose row stays until the list is left', async ({
  server,
  openApp,
}) => {
  const ana = await server.player();
  for (const displayName of ['Bea Inventada', 'Eva Inventada'])
    await ana.put(`/blocks/${(await server.player({ displayName })).id}`);
  const blockedCount = async () => (await ana.get('/blocks')).body.items.length;
  const page = await openApp(ana, '/settings');
  await tap(page, 'Cuentas bloqueadas');
  const names = shown(page, /^(Bea|Eva) Inventada$/);
  await expect(names).toHaveCount(2);
  const order = await names.allTextContents();

  const reread = page.waitForResponse('**/api/blocks');
  await doubleTap(button(page, /^Desbloquear/).first());
  await reread;
  await expect(shown(page, 'Sin bloqueo')).toHaveCount(1);
  await expect(names).toHaveText(order);
  expect(await blockedCount()).toBe(1);

  await tap(page, 'Deshacer');
  await expect.poll(blockedCount).toBe(2);
  await button(page, `Desbloquear a ${order[0]}`).click();
  await expect(shown(page, 'Sin bloqueo')).toBeVisible();
  await tap(page, 'Volver');
  await tap(page, 'Cuentas bloqueadas');
  await expect(names).toHaveText([order[1]]);
});

test('a double tap on Publish posts once and reaches no tab, and one on a list leaves it open', async ({
  server,
  openApp,
}) => {
  const ana = await server.player();
  const page = await openApp(ana);
  await tap(page, 'Nueva publicación');
  await type(page, 'Texto', 'Una sola vez');
  await doubleTap(button(page, 'Publicar'));
  await expect(page.getByRole('article')).toHaveText([/Una sola vez/]);
  await expect(page.getByRole('tab', { name: 'Inicio' })).toHaveAttribute('aria-selected', 'true');

  await page.goto('/profile/edit');
  await doubleTap(button(page, /^Deporte:/));
  await page.getByRole('dialog').getByRole('button', { name: 'Baloncesto', exact: true }).click();
  await expect(button(page, 'Deporte: Baloncesto')).toBeVisible();
});
