import type { Page } from '@playwright/test';
import { expect, locatedAt, shown, test } from './fixtures';

const aged = (years: number) => `${new Date().getUTCFullYear() - years}-01-01`;
const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });
/** Every player in these tests has this surname. */
const results = (page: Page) => shown(page, /Inventad[ao]$/);

test('acceptance check 5: football, goalkeeper, 18 to 22 and verified only lists just those', async ({
  server,
  openApp,
}) => {
  const keeper = { positionCode: 'goalkeeper', birthDate: aged(20), verified: true };
  await server.player({ ...keeper, displayName: 'Marta Inventada' });
  await server.player({ ...keeper, displayName: 'Dudosa Inventada', verified: false });
  await server.player({ ...keeper, displayName: 'Mayor Inventada', birthDate: aged(24) });
  await server.player({ ...keeper, displayName: 'Menor Inventada', birthDate: aged(17) });
  await server.player({ ...keeper, displayName: 'Delantera Inventada', positionCode: 'striker' });
  await server.player({ ...keeper, displayName: 'Balonmanista Inventada', sport: 'handball' });

  const page = await openApp(await server.club({ verified: true }), '/search');
  await expect(button(page, 'Quitar «Fútbol»')).toBeVisible();
  await expect(results(page)).toHaveCount(5);
  await button(page, /^Posición/).click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Portero/ })
    .click();
  await button(page, /^Edad/).click();
  await page.getByLabel('Edad mínima').fill('18');
  await page.getByLabel('Edad máxima').fill('22');
  await button(page, 'Ver resultados').click();
  await button(page, 'Solo verificados').click();
  await expect(results(page)).toHaveText(['Marta Inventada']);
});

test('filters and the name are kept on going back from a profile', async ({ server, openApp }) => {
  await server.player({ username: 'inigo', displayName: 'Íñigo Inventado', verified: true });
  await server.player({ displayName: 'Iñigo Otro Inventado' });
  await server.player({ displayName: 'Pau Inventado', verified: true });

  const page = await openApp(await server.club(), '/search');
  await page.getByLabel('Nombre o @usuario').fill('inigo');
  await button(page, 'Solo verificados').click();
  await expect(results(page)).toHaveText(['Íñigo Inventado']);
  for (const goBack of [() => button(page, 'Volver').click(), () => page.goBack()]) {
    await results(page).click();
    await expect(page).toHaveURL(/inigo/);
    await goBack();
    await expect(page.getByLabel('Nombre o @usuario')).toHaveValue('inigo');
    await expect(button(page, 'Quitar «Solo verificados»')).toBeVisible();
    await expect(results(page)).toHaveText(['Íñigo Inventado']);
  }
});

test('a club finds a player by "played at", and is told which filter to relax', async ({
  server,
  openApp,
}) => {
  const player = await server.player({ displayName: 'Marta Inventada' });
  await player.post('/me/history', { kind: 'club', name: 'C.D. Peñalta', season: '2021/22' }).expect(201);
  await server.player({ displayName: 'Pau Inventado' });

  const page = await openApp(await server.club(), '/search');
  await button(page, /^Filtros/).click();
  await page.getByLabel('Jugó en').fill('cd penalta');
  await page.getByRole('switch', { name: 'Con algún título' }).click();
  await button(page, 'Ver resultados').click();
  await shown(page, 'Quitar «Con algún título»').click();
  await expect(results(page)).toHaveText(['Marta Inventada']);
});

test('a search by distance lists the nearest first, and ends with the same search by region', async ({
  server,
  openApp,
}) => {
  await server.player({ displayName: 'Cerca Inventada', lat: 40.44, lng: -3.7 });
  await server.player({ displayName: 'Lejos Inventada', lat: 40.6, lng: -3.7 });
  await server.player({ displayName: 'Discreta Inventada' });

  const page = await openApp(await server.club(), '/search', locatedAt(40.42, -3.7));
  await button(page, /^Zona/).click();
  await page.getByRole('radio', { name: 'Por distancia' }).click();
  await expect(page.getByRole('slider')).toBeVisible();
  await button(page, 'Ver resultados').click();
  await expect(results(page)).toHaveText(['Cerca Inventada', 'Lejos Inventada']);
  await button(page, /Buscar en Madrid/).click();
  await expect(results(page)).toHaveCount(3);
});
