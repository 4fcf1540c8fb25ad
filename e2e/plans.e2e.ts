import { millisecondsInDay } from 'date-fns/constants';
import { publishOffer } from '../backend/test/offers';
import { expect, shown, test } from './fixtures';
import { tap } from './steps';

test('a plan is bought, restored on another device, renewed, cancelled, and its end is explained', async ({
  server,
  openApp,
}) => {
  const club = await server.club();
  const page = await openApp(club, '/subscription');
  await tap(page, 'Elegir Star');
  await expect(shown(page, /^Se renueva el /)).toBeVisible();
  for (let count = 0; count < 12; count++) await publishOffer(club);

  const second = await openApp(await server.signIn(club.email), '/subscription');
  await tap(second, 'Restaurar compra');
  await expect(shown(second, 'Ya tienes el plan Star')).toBeVisible();
  await second.close();

  server.clock.advance(31 * millisecondsInDay);
  await page.reload();
  await expect.poll(async () => (await club.get('/me')).body.plan).toBe('star');
  await tap(page, 'Cancelar la suscripción');
  await tap(page, 'Dejar de renovar');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(shown(page, /^Termina el .*Tus ofertas abiertas siguen abiertas/)).toBeVisible();

  server.clock.advance(31 * millisecondsInDay);
  await page.goto('/applications');
  await expect(shown(page, /^Tienes 12 ofertas abiertas y tu plan actual permite 2\./)).toBeVisible();
  expect((await club.get('/me')).body.plan).toBe('free');
});
