import type { Page } from '@playwright/test';
import { applyTo, NEXT_YEAR, publishOffer } from '../backend/test/offers';
import { expect, locatedAt, shown, test } from './fixtures';

const IN_MADRID = locatedAt(40.42, -3.7);
const TOLEDO = { title: 'Central en Toledo', region: 'ES-TO', lat: 39.86, lng: -4.03 };
const KEEPER = 'Portera para el primer equipo';

const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });

test('acceptance check 6: one tap applies, opens a chat and notifies the club', async ({
  server,
  openApp,
}) => {
  const [club, ana] = [await server.club({ displayName: 'CD Inventado' }), await server.player()];
  const offerId = await publishOffer(club);
  const page = await openApp(ana, '/offers', IN_MADRID);
  await shown(page, KEEPER).click();
  await expect(shown(page, 'Ficha en vigor.')).toBeVisible();
  await button(page, 'Inscribirme').click();
  await expect(button(page, 'Inscrito/a')).toBeVisible();
  await expect(shown(page, 'Candidatura enviada')).toBeVisible();

  expect((await ana.get('/me/applications')).body.items).toMatchObject([{ status: 'submitted' }]);
  expect((await ana.get('/conversations')).body.items).toMatchObject([{ offerId }]);
  expect((await club.get('/notifications')).body.items).toMatchObject([{ type: 'application' }]);

  await button(page, 'Volver').click();
  await expect(shown(page, 'Te quedan 9 de 10 ofertas este mes')).toBeVisible();
  await expect(button(page, 'Inscrito/a')).toBeVisible();
  await page.goto(`/offers/${offerId}`);
  await expect(button(page, 'Inscrito/a')).toBeVisible();
  await button(page, 'Abrir chat').click();
  await expect(page.getByRole('textbox', { name: 'Mensaje' })).toBeVisible();
});

test('acceptance check 7: applying after the last day is refused and makes no application', async ({
  server,
  openApp,
}) => {
  const [club, ana] = [await server.club(), await server.player()];
  const offerId = await publishOffer(club, { closesAt: `${NEXT_YEAR}-01-10` });
  server.clock.set(`${NEXT_YEAR}-01-10T22:58:00Z`);
  const page = await openApp(await server.signIn(ana.email), `/offers/${offerId}`);
  await expect(button(page, 'Inscribirme')).toBeEnabled();
  server.clock.set(`${NEXT_YEAR}-01-10T23:00:00Z`);
  await button(page, 'Inscribirme').click();
  await expect(shown(page, 'Esta oferta está cerrada')).toBeVisible();
  expect(await server.db.source.query('SELECT id FROM applications')).toEqual([]);
});

test("acceptance check 11: with location denied, the profile's region is listed with no radius", async ({
  server,
  openApp,
}) => {
  const [club, ana] = [await server.club(), await server.player({ region: 'ES-TO' })];
  await Promise.all([publishOffer(club), publishOffer(club, TOLEDO)]);
  const page = await openApp(ana, '/offers');
  await expect(shown(page, TOLEDO.title)).toBeVisible();
  await expect(shown(page, KEEPER)).toHaveCount(0);
  await button(page, 'Mapa').click();
  await expect(button(page, TOLEDO.title)).toBeVisible();
  await expect(page.getByRole('slider')).toHaveCount(0);
  await expect(page.locator('.map-radius')).toHaveCount(0);
});

test('the radius widens by keyboard, and a pin of the map leads to applying', async ({ server, openApp }) => {
  const [club, ana] = [await server.club(), await server.player()];
  await Promise.all([publishOffer(club), publishOffer(club, TOLEDO)]);
  const page = await openApp(ana, '/offers', IN_MADRID);
  await expect(shown(page, KEEPER)).toBeVisible();
  await expect(shown(page, TOLEDO.title)).toHaveCount(0);
  await page.getByRole('slider', { name: 'Radio' }).press('End');
  await expect(shown(page, 'Toledo · a 68 km')).toBeVisible();

  await button(page, 'Mapa').click();
  await expect(page.locator('.map-radius')).toBeVisible();
  await button(page, '2 ofertas aquí').click();
  await button(page, TOLEDO.title).click();
  await button(page, 'Inscribirme').click();
  await expect(shown(page, 'Candidatura enviada')).toBeVisible();
});

test('the list works when the map cannot be downloaded', async ({ server, openApp }) => {
  await publishOffer(await server.club());
  const page = await openApp(await server.player(), '/offers');
  await page.route('**/MapCanvas*', (route) => route.abort());
  await expect(shown(page, KEEPER)).toBeVisible();
  await button(page, 'Mapa').click();
  await expect(shown(page, 'El mapa no está disponible.')).toBeVisible();
  await button(page, 'Lista').click();
  await expect(shown(page, KEEPER)).toBeVisible();
});

test('a club publishes an offer, shortlists an applicant, and deletes the offer', async ({
  server,
  openApp,
}) => {
  const [club, ana] = [await server.club(), await server.player({ displayName: 'Ana Inventada' })];
  const page = await openApp(club, '/applications');
  await button(page, 'Nueva oferta').click();
  await page.getByRole('textbox', { name: 'Título' }).fill('Lateral zurda');
  await button(page, 'Publicar').click();
  await expect(shown(page, 'Rellena este campo.')).toBeVisible();
  await page.getByRole('textbox', { name: 'Descripción' }).fill('Para el segundo tramo de liga.');
  await page.getByRole('group', { name: /^Mapa/ }).click({ position: { x: 150, y: 70 } });
  await button(page, 'Publicar').click();
  await expect(shown(page, '1 de 2 ofertas abiertas')).toBeVisible();

  const [offer] = (await ana.get('/offers', { region: 'ES-M' })).body.items;
  expect(offer.lat).toBeGreaterThan(40.6);
  await applyTo(ana, offer.id, 'Puedo empezar el lunes.');
  await shown(page, '1 nueva').click();
  await expect(shown(page, 'Puedo empezar el lunes.')).toBeVisible();
  await button(page, 'Preseleccionar').click();
  await page.getByRole('tab', { name: 'Preselección 1' }).click();
  await expect(button(page, 'Citar a prueba')).toBeVisible();

  const applicant = await openApp(ana, '/my-applications');
  await expect(shown(applicant, 'Preseleccionada')).toBeVisible();

  await button(page, 'Editar').click();
  await page.getByRole('textbox', { name: 'Título' }).fill('Sin guardar');
  await button(page, 'Eliminar oferta').click();
  await button(page, 'Eliminar').click();
  await expect(shown(page, '0 de 2 ofertas abiertas')).toBeVisible();
});

test('applying from a card past the limit shows the upgrade prompt, and the offer after upgrading', async ({
  server,
  openApp,
}) => {
  const [club, ana] = [await server.club({ plan: 'star' }), await server.player()];
  for (let opened = 0; opened < 10; opened++) await ana.get(`/offers/${await publishOffer(club, TOLEDO)}`);
  await publishOffer(club);
  const page = await openApp(ana, '/offers');
  await button(page, 'Inscribirme').click();
  await button(page, 'Ver planes').click();
  await expect(page).not.toHaveURL(/offers/);
  await server.setProfile(ana.id, { plan: 'pro' });
  await button(page, 'Volver').click();
  await expect(shown(page, 'Ficha en vigor.')).toBeVisible();
});

test("a professional's offers start with their own role, and the rest follow", async ({
  server,
  openApp,
}) => {
  const club = await server.club();
  await publishOffer(club, { title: 'Fisio para los partidos', targetRole: 'physio', lat: 40.6 });
  await publishOffer(club);
  const page = await openApp(await server.professional({ proRole: 'physio' }), '/offers', IN_MADRID);
  const titles = shown(page, /^(Fisio|Portera) para/);
  await expect(titles).toHaveText(['Fisio para los partidos', KEEPER]);
  await button(page, 'Quitar «Para mí»').click();
  await expect(titles).toHaveText([KEEPER, 'Fisio para los partidos']);
});
