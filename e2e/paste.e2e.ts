import type { Page } from '@playwright/test';
import { expect, shown, test, type Actor } from './fixtures';
import { tap } from './steps';

const box = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });
const done = (page: Page) => page.getByRole('button', { name: 'Listo', exact: true }).click();
const entriesOf = async (owner: Actor) => (await owner.get('/me/history')).body.items;

async function review(page: Page, text: string) {
  await box(page, 'Tu lista').fill(text);
  await tap(page, 'Revisar');
}

test('a review accepts a doubt, gives an end, and turns a skipped line into an entry', async ({
  server,
  openApp,
}) => {
  const player = await server.player();
  const page = await openApp(player, '/history/paste');
  await review(page, 'Total\nRío Añil, 2015, 2021\n2000–?\tCD Ribera\t130\t(9)');
  await tap(page, 'Es correcto: línea 2');

  await tap(page, 'Corregir 1 línea');
  await box(page, 'Hasta').fill('2004');
  await done(page);

  await tap(page, 'Convertir la línea 1 en entrada');
  await box(page, 'Desde').fill('2008/09');
  await tap(page, 'Categoría:');
  await page.getByRole('dialog').last().getByLabel('Buscar').fill('Segunda B');
  await tap(page, 'Segunda División B');
  await done(page);

  await tap(page, 'Guardar 3 entradas');
  await expect(shown(page, '3 entradas guardadas')).toBeVisible();
  expect(await entriesOf(player)).toMatchObject([
    { name: 'Río Añil', season: '2015', endSeason: '2021' },
    { name: 'Total', season: '2008/09', categoryCode: 'segunda_division_b' },
    { name: 'CD Ribera', season: '2000', endSeason: '2004' },
  ]);
  expect((await player.get('/me/stats')).body.items).toMatchObject([{ value: 130 }, { value: 9 }]);
});

test('a review links a spell without losing its trophy, splits a row and adds one', async ({
  server,
  openApp,
}) => {
  const [player, club] = await Promise.all([server.player(), server.club({ displayName: 'Ribera Alta CF' })]);
  const page = await openApp(player, '/history/paste');
  await review(page, 'Ribera 2015-2018\nCopa del Valle 2016 con el Ribera\nPáramo y Olmo 2005-2012');

  await tap(page, /^Ribera 2015/);
  await box(page, 'Club').click();
  await tap(page, /^Ribera Alta CF/);
  await done(page);
  await expect(shown(page, 'Con Ribera Alta CF')).toBeVisible();

  await tap(page, /^Páramo y Olmo/);
  await box(page, 'Club').fill('Páramo');
  await box(page, 'Hasta').fill('2008');
  await tap(page, 'Dividir en dos');
  await expect(box(page, 'Desde')).toHaveValue('2009');
  await box(page, 'Club').fill('Olmo');
  await done(page);

  await tap(page, 'Añadir una entrada');
  await box(page, 'Club').fill('Cañada');
  await box(page, 'Desde').fill('2001');
  await done(page);

  await tap(page, 'Guardar 5 entradas');
  await expect(shown(page, '5 entradas guardadas')).toBeVisible();
  const entries = await entriesOf(player);
  expect(entries).toMatchObject([
    { name: 'Ribera Alta CF', clubId: club.id },
    { name: 'Copa del Valle', spellId: entries[0].id },
    { name: 'Olmo', season: '2009', endSeason: '2012' },
    { name: 'Páramo', season: '2005', endSeason: '2008' },
    { name: 'Cañada', season: '2001' },
  ]);
});
