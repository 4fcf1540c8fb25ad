import type { Page } from '@playwright/test';
import { addEntry, asked, confirmed } from '../backend/test/history';
import { expect, shown, test } from './fixtures';

const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });
const box = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });

test('a club reads a player on the first screen, and followers come after the career', async ({
  server,
  openApp,
}) => {
  const player = await server.player({
    displayName: 'Ana Ruiz de la Fuente',
    positionCode: 'goalkeeper',
    heightCm: 178,
    dominantSide: 'left',
    available: true,
    bio: 'Portera con buen juego de pies. '.repeat(20),
  });
  const club = await server.club({ displayName: 'Atlético Cañada', verified: true });
  const spell = await confirmed(player, club, { season: '2022/23', current: true, federated: true });
  await addEntry(player, { kind: 'trophy', name: 'Copa del Valle' });
  await addEntry(player, { kind: 'trophy', name: 'Liga del Norte', result: 'runner_up' });
  const codes = ['matches_played', 'starts', 'minutes_played', 'assists', 'clean_sheets', 'goals_conceded'];
  const values = codes.map((metricCode) => ({ metricCode, value: 12 }));
  await player.put('/me/stats', { season: '2023/24', spellId: spell.id, values }).expect(200);

  const page = await openApp(await server.club(), `/u/${player.username}`);
  const glance = page.getByRole('group', { name: 'Resumen de la trayectoria' });
  await expect(glance).toContainText(
    /Club actual.*Atlético Cañada.*Confirmado.*Federado.*1 club.*1 título.*2023\/24.*12/,
  );
  await expect(glance).toBeInViewport({ ratio: 1 });
  for (const fact of [/^Porter[oa]$/, 'Edad', '178 cm', 'Izquierdo', 'Disponible'])
    await expect(shown(page, fact).first()).toBeInViewport({ ratio: 1 });
  await expect(shown(page, 'Seguidores')).not.toBeInViewport();
});

test('a transfer in January has a line of stats for each club', async ({ server, openApp }) => {
  const player = await server.player();
  const autumn = await addEntry(player, { name: 'CD Ribera', season: '2020/21 - 2022/23' });
  const spring = await addEntry(player, { name: 'UD Páramo', season: '2022/23' });
  const page = await openApp(player, '/history');
  await button(page, 'Opciones de UD Páramo').click();
  await button(page, 'Añadir estadísticas').click();
  await box(page, 'Goles').fill('4');
  await button(page, 'Guardar').click();

  await button(page, 'Estadísticas').click();
  await button(page, 'Añadir temporada').click();
  await box(page, 'Temporada').fill('22/23');
  await box(page, 'Minutos jugados').fill('2.000');
  await button(page, 'Guardar').click();
  await expect(shown(page, 'Elige el club de estas cifras.')).toBeVisible();
  await page.getByRole('radio', { name: 'CD Ribera' }).click();
  await button(page, 'Guardar').click();
  await expect(button(page, /^2022\/23 · CD Ribera 2000/)).toBeVisible();
  expect((await player.get('/me/stats')).body.items).toMatchObject([
    { spellId: autumn.id, value: 2000 },
    { spellId: spring.id, value: 4 },
  ]);
});

test('two entries deleted in a row both come back', async ({ server, openApp }) => {
  const player = await server.player();
  const names = ['CD Ribera', 'UD Páramo'];
  for (const name of names) await addEntry(player, { name });
  const page = await openApp(player, '/history');
  for (const name of names) {
    await button(page, `Opciones de ${name}`).click();
    await button(page, 'Eliminar').click();
    await expect(button(page, `Opciones de ${name}`)).toBeHidden();
  }
  await button(page, 'Entradas eliminadas (2)').click();
  for (const name of names) await button(page, `Recuperar ${name}`).click();
  await expect(shown(page, /^Se recuperó/)).toHaveCount(names.length);
  await button(page, 'Volver').click();
  for (const name of names) await expect(button(page, `Opciones de ${name}`)).toBeVisible();
});

test("a coach's qualification comes before the career, with no player's metrics", async ({
  server,
  openApp,
}) => {
  const coach = await server.professional({ proRole: 'coach' });
  await addEntry(coach, { role: 'coach' });
  const page = await openApp(coach, '/profile');
  await button(page, 'Añadir titulación').click();
  await box(page, 'Titulación').fill('Licencia UEFA B');
  await box(page, 'Año').fill('2019');
  await button(page, 'Guardar').click();
  await expect(page).toHaveURL(/\/profile$/);
  await expect(shown(page, /^(Licencia UEFA B|Último club)$/)).toHaveText(['Licencia UEFA B', 'Último club']);
  await expect(button(page, 'Estadísticas')).toHaveCount(0);
});

test('a club undoes a refusal, and takes a confirmation back during a block', async ({ server, openApp }) => {
  const player = await server.player({ displayName: 'Ana Ruiz' });
  const club = await server.club({ verified: true });
  await asked(player, club);
  const page = await openApp(club, '/confirmations');
  await button(page, 'Rechazar').click();
  await button(page, 'Deshacer').click();
  await button(page, 'Confirmar').click();
  await expect(shown(page, 'Entrada confirmada')).toBeVisible();

  await player.put(`/blocks/${club.id}`).expect(204);
  await player.patch('/me', { displayName: 'Otro Nombre' }).expect(200);
  await page.getByRole('tab', { name: 'Confirmadas' }).click();
  await button(page, 'Retirar confirmación').click();
  await expect(shown(page, /^Ana Ruiz perderá la marca.*sin recibir/)).toBeVisible();
  await button(page, 'Retirar confirmación').last().click();
  await expect(shown(page, 'Confirmación retirada')).toBeVisible();
  expect((await player.get('/me/history')).body.items).toMatchObject([{ confirmation: 'none' }]);
});
