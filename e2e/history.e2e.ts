import { readFile } from 'node:fs/promises';
import type { Locator, Page } from '@playwright/test';
import { expect, shown, test, type Actor } from './fixtures';

const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });
const box = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });
const entriesOf = async (owner: Actor) => (await owner.get('/me/history')).body.items;
const addSpell = async (owner: Actor, fields = {}) =>
  (
    await owner
      .post('/me/history', { kind: 'club', name: 'CD Ribera', season: '2018/19', ...fields })
      .expect(201)
  ).body;

async function openEntry(page: Page, name = 'CD Ribera') {
  await button(page, new RegExp(`^${name}`)).click();
  await expect(box(page, 'Club')).toHaveValue(name);
}

async function tapInTurn(targets: Locator[]) {
  for (const target of targets) await target.click();
  return targets.length;
}

test('a paste survives a restart, has one row mended, and is saved and exported', async ({
  server,
  openApp,
}) => {
  const player = await server.player();
  const page = await openApp(player, '/history');
  await button(page, 'Pegar lista').first().click();
  await box(page, 'Tu lista').fill(
    'Temporada\tClub\n2019-20\tCD Ribera\n01/12/2011\tUD Páramo\n2021-22\tAtlético Cañada',
  );
  await button(page, 'Revisar').click();
  await expect(shown(page, 'Omitida: nombres de columnas')).toBeVisible();

  await page.reload();
  await button(page, 'Corregir 1 línea').click();
  await box(page, 'Desde').fill('2011/12');
  await button(page, 'Listo').click();
  await button(page, 'Guardar 3 entradas').click();
  await expect(shown(page, '3 entradas guardadas')).toBeVisible();
  expect((await entriesOf(player)).map(({ season }) => season)).toEqual(['2021/22', '2019/20', '2011/12']);

  await page.goto('/history');
  const download = page.waitForEvent('download');
  await button(page, 'Exportar CSV').click();
  expect(await readFile(await (await download).path(), 'utf8')).toMatch(/^\uFEFF[^]*UD Páramo/);
});

test('an entry is edited, taken back to an earlier version, deleted and brought back', async ({
  server,
  openApp,
}) => {
  const player = await server.player();
  await addSpell(player);
  const page = await openApp(player, '/history');
  await openEntry(page);
  await box(page, 'Desde').fill('2018-19 a 2020-21');
  await button(page, 'Guardar').click();
  await expect(button(page, /^CD Ribera 2018\/19 – 2020\/21/)).toBeVisible();

  await button(page, 'Opciones de CD Ribera').click();
  await button(page, 'Versiones anteriores').click();
  await button(page, 'Restaurar esta versión').click();
  await expect(button(page, /^CD Ribera 2018\/19 Declarado/)).toBeVisible();

  await button(page, 'Opciones de CD Ribera').click();
  await button(page, 'Eliminar').click();
  await expect(shown(page, 'Tu trayectoria, en un minuto')).toBeVisible();
  await button(page, 'Deshacer').click();
  await expect(button(page, /^CD Ribera/)).toBeVisible();
});

test('two devices that change one entry see both versions and choose', async ({ server, openApp }) => {
  const player = await server.player();
  await addSpell(player);
  const phone = await openApp(player, '/history');
  const tablet = await openApp(await server.signIn(player.email), '/history');
  await openEntry(phone);
  await openEntry(tablet);
  await box(tablet, 'Club').fill('CD Ribera B');
  await button(tablet, 'Guardar').click();
  await expect(shown(tablet, 'Guardado')).toBeVisible();

  await box(phone, 'Club').fill('CD Ribera Alta');
  await button(phone, 'Guardar').click();
  await expect(phone.getByRole('group', { name: 'La guardada' })).toContainText('CD Ribera B');
  await expect(phone.getByRole('group', { name: 'La tuya' })).toContainText('CD Ribera Alta');
  await button(phone, 'Quedarme con la mía').click();
  await expect(button(phone, /^CD Ribera Alta/)).toBeVisible();
  expect(await entriesOf(player)).toMatchObject([{ name: 'CD Ribera Alta', version: 3 }]);
});

test('a club confirms a spell, and an edit loses the mark after a warning', async ({ server, openApp }) => {
  const club = await server.club({ displayName: 'Atlético Cañada', verified: true });
  const player = await server.player({ displayName: 'Ana Ruiz' });
  const page = await openApp(player, '/history');
  await button(page, 'Añadir club').click();
  await box(page, 'Club').fill('canada');
  await button(page, /Vincular con Atlético Cañada/).click();
  await button(page, 'Guardar').click();
  await button(page, 'Pedir confirmación a Atlético Cañada').click();
  await expect(shown(page, 'Esperando al club')).toBeVisible();

  const queue = await openApp(club, '/confirmations');
  await button(queue, 'Confirmar').click();
  await expect(button(page, /^Atlético Cañada.*Confirmado/)).toBeVisible();
  await queue.goto('/profile');
  await expect(shown(queue, 'Miembros actuales')).toBeVisible();

  await openEntry(page, 'Atlético Cañada');
  await box(page, 'Desde').fill('2015/16');
  await expect(shown(page, /se pierde la confirmación/)).toBeVisible();
  await button(page, 'Guardar').click();
  await button(page, 'Cambiar igualmente').click();
  await expect(button(page, /^Atlético Cañada.*Declarado/)).toBeVisible();
});

test('a federated edit reaches the moderator, and the badge stays', async ({ server, openApp }) => {
  const player = await server.player();
  await addSpell(player, { federated: true });
  await server.setProfile(player.id, { verified: true });
  const page = await openApp(player, '/history');
  await openEntry(page);
  await box(page, 'Desde').fill('2016/17');
  await button(page, 'Guardar').click();
  await expect(shown(page, 'Guardado')).toBeVisible();

  const staff = await openApp(await server.moderator(), '/staff/alerts');
  await expect(staff.getByRole('group', { name: 'Antes' })).toContainText('2018/19');
  await expect(staff.getByRole('group', { name: 'Después' })).toContainText('2016/17');
  await button(staff, 'Cerrar alerta').click();
  await expect(shown(staff, 'Alerta cerrada')).toBeVisible();
  await page.goto('/profile');
  await expect(page.getByRole('img', { name: 'Cuenta verificada' }).first()).toBeVisible();
});

test('from the profile, a pasted career of 12 lines and one more spell each take at most 5 taps', async ({
  server,
  openApp,
}) => {
  const page = await openApp(await server.player(), '/profile', {
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  const lines = Array.from(
    { length: 12 },
    (_, index) => `${2010 + index}-${11 + index}\tCD Pueblo ${'ABCDEFGHIJKL'[index]}`,
  );
  await page.evaluate((text) => navigator.clipboard.writeText(text), lines.join('\n'));

  const pasteTaps = await tapInTurn(
    ['Pegar lista', 'Pegar del portapapeles'].map((name) => button(page, name)),
  );
  await expect(box(page, 'Tu lista')).not.toBeEmpty();
  const saveTaps = await tapInTurn(['Revisar', 'Guardar 12 entradas'].map((name) => button(page, name)));
  // The last club is in the summary too.
  await expect(shown(page, /^CD Pueblo [A-L]$/)).toHaveCount(12 + 1);
  await expect(page).toHaveURL(/\/profile$/);
  expect(pasteTaps + saveTaps).toBeLessThanOrEqual(5);

  await button(page, 'Añadir club').click();
  await expect(box(page, 'Club')).toBeFocused();
  await expect(box(page, 'Desde')).toHaveValue('2022/23');
  await page.keyboard.type('UD Páramo');
  await button(page, 'Guardar').click();
  await expect(page).toHaveURL(/\/profile$/);
  await expect(shown(page, /^UD Páramo$/).first()).toBeVisible();
});

test("a season's stats show on the profile", async ({ server, openApp }) => {
  const player = await server.player();
  await addSpell(player);
  const page = await openApp(player, '/profile');
  await button(page, 'Estadísticas').click();
  await button(page, 'Añadir temporada').click();
  await box(page, 'Temporada').fill('18/19');
  await box(page, 'Acierto en el pase').fill('81,5');
  await button(page, 'Guardar').click();
  await expect(button(page, /2018\/19.*81,5/)).toBeVisible();
  await button(page, 'Volver').click();
  await expect(page).toHaveURL(/\/profile$/);
  await expect(shown(page, '81,5').first()).toBeVisible();
});
