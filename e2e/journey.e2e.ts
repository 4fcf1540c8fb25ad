import type { Page } from '@playwright/test';
import { expect, locatedAt, shown, test } from './fixtures';
import { choose, pick, signUp, tap, type } from './steps';

const CAREER = `2016-2019\tCD Las Acacias\tInfantil
2019/20 - 2021/22\tAtlético Valdeolmo\tJuvenil
2021\tSelección de Madrid sub-17
2022-act.\tUnión La Ribera\tRegional Preferente
Palmarés
Campeona Copa Primavera 2020-21`;

const openTab = (page: Page, name: string) => page.getByRole('tab', { name }).click();

/** JOURNEY_SHOTS names a folder for the README's pictures. */
async function capture(page: Page, name: string) {
  if (!process.env.JOURNEY_SHOTS) return;
  await expect(page.getByRole('alert')).toHaveCount(0);
  await page.screenshot({ path: `${process.env.JOURNEY_SHOTS}/${name}.png` });
}

test('a new club publishes an offer, a new player applies, and the club finds and shortlists her', async ({
  openApp,
}) => {
  const club = await openApp(null);
  await signUp(club, 'Club', 'Fútbol', 'España', 'cd_el_molino');
  await type(club, 'Nombre del club', 'CD El Molino');
  await tap(club, 'Continuar');
  await choose(club, 'Categoría', 'Sénior');
  await tap(club, 'Continuar');
  await choose(club, 'Provincia', 'Madrid');
  await tap(club, 'Empezar');
  await openTab(club, 'Candidaturas');
  await club.getByRole('button', { name: 'Nueva oferta' }).first().click();
  await type(club, 'Título', 'Portera para el primer equipo');
  await type(
    club,
    'Descripción',
    'Entrenamos lunes, miércoles y viernes a las 20:00. Incorporación inmediata.',
  );
  await type(club, 'Condiciones', 'Ficha, equipación y ayuda para transporte');
  await choose(club, 'Posición', 'Portero');
  await tap(club, 'La capital');
  await tap(club, 'Publicar');
  await expect(shown(club, '1 de 2 ofertas abiertas')).toBeVisible();

  const player = await openApp(null, '/', locatedAt(40.33, -3.76));
  await signUp(player, 'Jugador/a', 'Fútbol', 'España', 'ana_gk');
  await type(player, 'Nombre', 'Ana Ejemplo');
  await tap(player, 'Continuar');
  await pick(player, 'Portero');
  await type(player, 'Fecha de nacimiento', `${new Date().getFullYear() - 21}-01-01`);
  await choose(player, 'Categoría', 'Regional Preferente');
  await tap(player, 'Continuar');
  await tap(player, 'Usar mi ubicación');
  await choose(player, 'Provincia', 'Madrid');
  await tap(player, /^Empezar$/);

  await openTab(player, 'Perfil');
  await tap(player, 'Pegar lista');
  await type(player, 'Tu lista', CAREER);
  await tap(player, 'Revisar');
  await tap(player, /^Guardar/);

  await openTab(player, 'Ofertas');
  await expect(shown(player, /^Madrid · a 1\d km/)).toBeVisible();
  await shown(player, 'Portera para el primer equipo').click();
  await tap(player, 'Inscribirme');
  await expect(player.getByRole('button', { name: 'Inscrito/a' })).toBeVisible();
  await capture(player, 'offer');

  await openTab(club, 'Buscar');
  await tap(club, /^Posición/);
  await club
    .getByRole('dialog')
    .getByRole('button', { name: /^Portero/ })
    .click();
  await expect(shown(club, 'CD El Molino')).toHaveCount(0);
  await capture(club, 'search');
  await shown(club, 'Ana Ejemplo').click();
  await shown(club, 'CD Las Acacias').evaluate((spell) => spell.scrollIntoView({ block: 'end' }));
  await capture(club, 'profile');
  await tap(club, 'Volver');
  await openTab(club, 'Candidaturas');
  await shown(club, 'Portera para el primer equipo').click();
  await expect(shown(club, 'Ana Ejemplo')).toBeVisible();
  await capture(club, 'applications');
  await tap(club, 'Preseleccionar');

  await player.goto('/my-applications');
  await expect(shown(player, 'Preseleccionada')).toBeVisible();
});
