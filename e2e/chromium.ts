import { chromium, type Browser } from '@playwright/test';
import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

function findChromium(): string {
  const folders = (process.env.PATH ?? '').split(delimiter);
  const onPath = ['chromium', 'chromium-browser', 'google-chrome'].flatMap((name) =>
    folders.map((folder) => join(folder, name)),
  );
  const found = process.env.CHROMIUM ?? onPath.find((path) => existsSync(path));
  if (!found) throw new Error('Install Chromium, or set CHROMIUM to the path of a Chromium-based browser.');
  return found;
}

export const launchChromium = (): Promise<Browser> =>
  chromium.launch({ executablePath: findChromium(), args: ['--disable-quic'] });

/** The local storage of a browser in which these accounts are saved, the first of them active. */
export function signedInStorage(
  origin: string,
  accounts: { id: string; username: string; refreshToken: string }[],
) {
  const state = {
    saved: accounts.map(({ id, username }) => ({ userId: id, username })),
    activeId: accounts[0]?.id ?? null,
  };
  const localStorage = [
    { name: 'cantera.accounts', value: JSON.stringify({ state, version: 0 }) },
    ...accounts.map(({ id, refreshToken }) => ({ name: `cantera.${id}.refresh`, value: refreshToken })),
  ];
  return { cookies: [], origins: [{ origin, localStorage }] };
}
