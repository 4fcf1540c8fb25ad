import type { Page } from '@playwright/test';
import { PASSWORD } from './fixtures';

export const tap = (page: Page, name: string | RegExp) => page.getByRole('button', { name }).click();
export const pick = (page: Page, name: string) => page.getByRole('radio', { name, exact: true }).click();
export const type = (page: Page, name: string, text: string) =>
  page.getByLabel(name, { exact: true }).filter({ visible: true }).fill(text);

export async function choose(page: Page, field: string, option: string) {
  await tap(page, `${field}:`);
  await page.getByRole('dialog').getByRole('button', { name: option, exact: true }).click();
}

export async function signUp(
  page: Page,
  accountType: string,
  sport: string,
  country = 'España',
  username = 'nuevo',
) {
  await tap(page, 'Crear cuenta');
  await pick(page, accountType);
  await pick(page, country);
  await choose(page, 'Deporte', sport);
  await type(page, 'Correo electrónico', `${username}@example.com`);
  await type(page, 'Contraseña', PASSWORD);
  await type(page, 'Nombre de usuario', username);
  if (accountType !== 'Jugador/a') await page.getByRole('switch').click();
  await tap(page, 'Crear cuenta');
}
