import type { Page } from '@playwright/test';
import { ALERTED } from '../backend/test/matches';
import { publishOffer } from '../backend/test/offers';
import { expect, locatedAt, shown, test } from './fixtures';
import { tap, type } from './steps';

const WOMAN = { branch: 'women' };
const KEEPER = { ...WOMAN, positionCode: 'goalkeeper' };

const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });
/** Every person in these tests has this surname. */
const results = (page: Page) => shown(page, /Inventad[ao]$/);

test("with no filter touched, a women's club sees women of its sport and region, the available and confirmed first", async ({
  server,
  openApp,
}) => {
  const club = await server.club({ ...WOMAN, displayName: 'CD Inventado' });
  const former = await server.club({ verified: true, displayName: 'UD Ribera', region: 'ES-B' });
  await server.player({ ...KEEPER, displayName: 'Ocupada Inventada' });
  await server.player({ ...KEEPER, displayName: 'Libre Inventada', available: true });
  await server.player({ displayName: 'Profesional Inventada', categoryCode: 'liga_f', verified: true });
  const confirmed = await server.player({ ...KEEPER, displayName: 'Confirmada Inventada', available: true });
  const spell = { kind: 'club', name: 'UD Ribera', season: '2021/22', clubId: former.id };
  const { id } = (await confirmed.post('/me/history', spell).expect(201)).body;
  await confirmed.post(`/me/history/${id}/confirmation`);
  await former.patch(`/confirmations/${id}`, { confirmation: 'confirmed' }).expect(200);
  await server.player({ displayName: 'Hombre Inventado', branch: 'men', available: true });
  await server.player({ ...WOMAN, displayName: 'Tapatía Inventada', country: 'MX', region: 'MX-JAL' });
  await server.player({ ...WOMAN, displayName: 'Balonmanista Inventada', sport: 'handball' });

  const page = await openApp(club, '/search');
  const women = ['Confirmada', 'Libre', 'Profesional', 'Ocupada'].map((name) => `${name} Inventada`);
  await expect(results(page)).toHaveText(women);
  await expect(shown(page, /^Portera · /)).toHaveCount(3);

  await button(page, 'Quitar «Femenino»').click();
  await expect(results(page)).toHaveCount(5);
  await page.reload();
  await expect(results(page)).toHaveCount(5);
});

test("a goalkeeper's offers start with what she could take, a later one finds her, and one tap applies", async ({
  server,
  openApp,
}) => {
  const [club, later] = [
    await server.club({ plan: 'star' }),
    await server.club({ displayName: 'UD Ribera' }),
  ];
  await publishOffer(club, { ...KEEPER, title: 'Puesto de portera' });
  await publishOffer(club, { branch: 'men', positionCode: 'goalkeeper', title: 'Puesto de portero' });
  await publishOffer(club, { ...WOMAN, positionCode: 'striker', title: 'Puesto de delantera' });
  await expect.poll(() => server.db.source.query('SELECT * FROM pending_alerts')).toEqual([]);
  const ana = await server.player({ ...KEEPER, ...ALERTED });

  const page = await openApp(ana, '/offers');
  await expect(shown(page, /^(Para ti|Otras ofertas|Puesto de .*)$/)).toHaveText([
    'Para ti',
    'Puesto de portera',
    'Otras ofertas',
    'Puesto de delantera',
    'Puesto de portero',
  ]);

  const offerId = await publishOffer(later, { ...KEEPER, title: 'Portera titular', place: 'Getafe' });
  await tap(page, 'Notificaciones (1)');
  await shown(page, 'Ha publicado una oferta para ti').click();
  await expect(shown(page, 'Getafe · Madrid')).toBeVisible();
  expect((await ana.get('/me')).body.usage.offerOpens).toBe(0);
  await button(page, 'Inscribirme').click();
  await expect(shown(page, 'Candidatura enviada')).toBeVisible();
  expect((await ana.get('/me/applications')).body.items).toMatchObject([{ offerId }]);
});

test('a saved search tells the club of a newcomer, and opening it clears the count', async ({
  server,
  openApp,
}) => {
  const club = await server.club({ ...WOMAN, ...ALERTED });
  const page = await openApp(club, '/search');
  await button(page, 'Guardar búsqueda').click();
  await type(page, 'Nombre de la búsqueda', 'Madrileñas');
  await button(page, 'Guardar').click();
  await expect(button(page, 'Guardada')).toBeVisible();

  await server.player({ ...KEEPER, displayName: 'Nueva Inventada' });
  await tap(page, 'Búsquedas guardadas (1)');
  await shown(page, '1 novedad').click();
  await expect(results(page)).toHaveText(['Nueva Inventada']);
  await button(page, 'Volver').click();
  await expect(shown(page, 'Madrileñas')).toBeVisible();
  await expect(shown(page, '1 novedad')).toHaveCount(0);

  await button(page, 'Eliminar «Madrileñas»').click();
  await button(page, 'Eliminar').click();
  await expect(shown(page, 'Aún no has guardado ninguna')).toBeVisible();
});

test("pins that cover each other are one until a tap parts them, and a club's page lists its offers", async ({
  server,
  openApp,
}) => {
  const club = await server.club({ plan: 'star' });
  await publishOffer(club, { title: 'En el centro' });
  await publishOffer(club, { title: 'También en el centro' });
  await publishOffer(club, { title: 'En Getafe', lat: 40.36, lng: -3.72 });
  const page = await openApp(await server.player(), '/offers', locatedAt(40.42, -3.7));
  await expect(button(page, 'Quitar «Hasta 50 km de Madrid»')).toBeVisible();
  await button(page, 'Mapa').click();
  await button(page, '3 ofertas aquí').click();
  await expect(button(page, 'En Getafe')).toBeVisible();
  await button(page, '2 ofertas aquí').click();
  await expect(shown(page, /en el centro$/i)).toHaveCount(2);

  await page.goto(`/u/${club.username}`);
  await expect(shown(page, /^(También en|En) /)).toHaveText([
    'En Getafe',
    'También en el centro',
    'En el centro',
  ]);
});
