import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import { itemsOf, messagesOf, moreApplicants, statusNews } from '../backend/test/applications';
import { applyTo, NEXT_YEAR, publishOffer } from '../backend/test/offers';
import { expect, shown, test } from './fixtures';
import { tap, type } from './steps';

const LAPTOP = { viewport: { width: 1280, height: 800 } };

const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });
const inSheet = (page: Page, name: string) =>
  page.getByRole('dialog').getByRole('button', { name, exact: true }).click();
const openTab = (page: Page, name: string) => page.getByRole('tab', { name, exact: true }).click();

async function download(page: Page, name: string) {
  const [file] = await Promise.all([page.waitForEvent('download'), tap(page, name)]);
  return readFile(await file.path(), 'utf8');
}

test('the whole job: invite, apply, trial, sign, add to the career, close, and be found', async ({
  server,
  openApp,
}) => {
  test.slow();
  const club = await server.club({ displayName: 'CD Ribera', verified: true });
  const ana = await server.player({ displayName: 'Ana Inventada', available: true });
  await ana
    .post('/me/history', { kind: 'club', name: 'UD Páramo', season: '2019/20', current: true })
    .expect(201);
  const offerId = await publishOffer(club);

  const director = await openApp(club, `/u/${ana.username}`);
  await tap(director, 'Invitar a Ana Inventada');
  await tap(director, /Portera para el primer equipo/);
  await expect(shown(director, 'Invitación enviada a Ana Inventada')).toBeVisible();

  const player = await openApp(ana, '/notifications');
  await tap(player, /Te invita.*Portera para el primer equipo/);
  await tap(player, 'Inscribirme');
  await expect(shown(player, 'Candidatura enviada')).toBeVisible();

  await director.goto('/notifications');
  await tap(director, /Ha enviado una candidatura.*Portera para el primer equipo/);
  await tap(director, 'Preseleccionar');
  await openTab(director, 'Preselección 1');
  await tap(director, 'Citar a prueba');
  await type(director, 'Día', '2020-02-10');
  await type(director, 'Hora', '18:30');
  await type(director, 'Lugar', 'Campo municipal');
  await inSheet(director, 'Citar a prueba');
  await expect(shown(director, /^Ese día y esa hora ya han pasado/)).toBeVisible();
  await type(director, 'Día', `${NEXT_YEAR}-02-10`);
  await inSheet(director, 'Citar a prueba');
  await expect(shown(director, 'Cita enviada')).toBeVisible();

  await player.goto('/notifications');
  await tap(player, /Te cita a una prueba/);
  await expect(shown(player, `10 feb ${NEXT_YEAR}, 18:30`)).toBeVisible();
  await player.getByRole('radio', { name: 'Asistiré' }).click();
  expect(await download(player, 'Añadir al calendario')).toContain(`DTSTART:${NEXT_YEAR}0210T173000Z`);

  await director.goto('/notifications');
  await tap(director, /Irá a la prueba/);
  await expect(shown(director, 'Asistirán: 1')).toBeVisible();
  await tap(director, 'Fichar');
  await inSheet(director, 'Fichar');

  await tap(player, 'Añadir a mi trayectoria');
  await expect(shown(player, /CD Ribera ya aparece como confirmada/)).toBeVisible();
  await inSheet(player, 'Guardar');
  await expect(player.getByRole('dialog')).toHaveCount(0);
  expect(await itemsOf(ana, '/me/history')).toMatchObject([
    { name: 'CD Ribera', current: true, confirmation: 'confirmed' },
    { name: 'UD Páramo', current: false },
  ]);
  expect((await ana.get('/me')).body.available).toBe(false);

  const [other] = await moreApplicants(server, offerId, 1, { displayName: 'Bea Inventada' });
  await button(director, 'Más opciones').first().click();
  await inSheet(director, 'Cerrar oferta');
  await director.getByRole('switch', { name: 'Descartar al resto' }).click();
  await type(director, 'Mensaje', 'La plaza está cubierta.');
  await inSheet(director, 'Cerrar oferta');
  await expect(director.getByRole('tab', { name: 'Descartadas 1' })).toBeAttached();
  expect(await statusNews(other.player)).toEqual(['offerClosed']);
  expect(await messagesOf(other.player, other.conversationId)).toEqual(['La plaza está cubierta.']);

  const scout = await openApp(await server.club(), '/search');
  await expect(shown(scout, /Inventada$/)).toHaveCount(2);
  await tap(scout, /^Filtros/);
  await scout.getByRole('switch', { name: 'Confirmado por un club' }).click();
  await tap(scout, 'Ver resultados');
  await expect(shown(scout, /Inventada$/)).toHaveText(['Ana Inventada']);
});

test('a club answers 20 applicants in 8 taps, and can take it back', async ({ server, openApp }) => {
  const club = await server.club();
  const offerId = await publishOffer(club);
  const applicants = await moreApplicants(server, offerId, 20);
  const page = await openApp(club, `/offers/${offerId}/applications`);

  for (const index of [0, 1, 2])
    await page
      .getByRole('checkbox', { name: /^Seleccionar a / })
      .nth(index)
      .click();
  await button(page, 'Preseleccionar').last().click();
  await inSheet(page, 'Preseleccionar');
  await page.getByRole('checkbox', { name: 'Seleccionar todas (17)' }).click();
  await button(page, 'Descartar').last().click();
  await type(page, 'Mensaje', 'Gracias por presentarte.');
  await inSheet(page, 'Descartar');

  await expect(page.getByRole('tab')).toContainText(['Pendientes 0', 'Preselección 3', 'Descartadas 17']);
  await tap(page, 'Deshacer');
  await expect(page.getByRole('tab', { name: 'Pendientes 17' })).toBeVisible();
  expect(await messagesOf(applicants[0].player, applicants[0].conversationId)).toEqual([
    'Gracias por presentarte.',
  ]);
});

test('on a laptop, applicants are a table that works by keyboard and exports', async ({
  server,
  openApp,
}) => {
  const club = await server.club();
  const offerId = await publishOffer(club, { positionCode: 'goalkeeper' });
  const keeper = { positionCode: 'goalkeeper', heightCm: 181, dominantSide: 'left', lat: 40.6, lng: -3.7 };
  for (const fields of [{ displayName: 'Ana Inventada', ...keeper }, { displayName: 'Bea Inventada' }])
    await applyTo(await server.player(fields), offerId);
  const page = await openApp(club, `/offers/${offerId}/applications`, LAPTOP);

  await expect(page.getByRole('row')).toContainText([
    /Encaje/,
    /Ana Inventada.*3\/3.*181 cm.*Izquierdo.*20 km/,
    /Bea Inventada.*No cumple: posición.*2\/3/,
  ]);
  expect(
    (await new AxeBuilder({ page }).setLegacyMode().include('[role=table]').analyze()).violations,
  ).toEqual([]);
  await page.getByRole('checkbox', { name: 'Seleccionar a Ana Inventada' }).focus();
  for (const key of ['ArrowDown', 'Space']) await page.keyboard.press(key);
  await expect(page.getByRole('checkbox', { checked: true })).toHaveAccessibleName(
    'Seleccionar a Bea Inventada',
  );
  await button(page, 'Descartar').press('Enter');
  await page.getByRole('dialog').getByRole('button', { name: 'Descartar' }).press('Enter');
  await expect(page.getByRole('rowheader')).toHaveText([/Ana Inventada/]);

  expect(await download(page, 'Exportar CSV')).toMatch(
    /^\uFEFFNombre,.*\r\nAna Inventada,.*\r\nBea Inventada,.*,Descartada,/,
  );
});

test("a club watches someone from a laptop's search, and finds the note on a phone", async ({
  server,
  openApp,
}) => {
  const club = await server.club();
  await server.player({ displayName: 'Ana Inventada', heightCm: 181 });
  const laptop = await openApp(club, '/search', LAPTOP);
  await expect(laptop.getByRole('row', { name: /Ana Inventada.*181 cm/ })).toBeVisible();
  await tap(laptop, 'Poner en seguimiento a Ana Inventada');
  await tap(laptop, 'Añadir nota');
  await type(laptop, 'Nota privada', 'Verla el sábado');
  await inSheet(laptop, 'Cerrar');
  await inSheet(laptop, 'Cancelar');
  await inSheet(laptop, 'Guardar');
  await expect(laptop.getByRole('row', { name: /Verla el sábado/ })).toBeVisible();

  const phone = await openApp(await server.signIn(club.email), '/applications');
  await tap(phone, 'En seguimiento');
  await tap(phone, 'Nota sobre Ana Inventada');
  await inSheet(phone, 'Quitar del seguimiento');
  await expect(shown(phone, 'Aún no sigues de cerca a nadie')).toBeVisible();
  await tap(phone, 'Deshacer');
  await expect(shown(phone, 'Verla el sábado')).toBeVisible();
  expect((await club.get('/me')).body.usage.profileOpens).toBe(0);
});
