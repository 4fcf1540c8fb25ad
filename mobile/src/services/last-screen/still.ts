import { ACCOUNTS_KEY } from '../../store/storage-keys';

/** A copy of what the installed web app showed when it was left. */
export interface Still {
  occasion: string;
  lapsesAt: number;
  html: string;
  css: string;
  /** Apart, because a shadow tree cannot declare fonts. */
  fontCss: string;
}

/** As stored, which another window of the app may have changed. */
export function storedAccountId(): string | null | undefined {
  const stored = JSON.parse(localStorage.getItem(ACCOUNTS_KEY) ?? '{}') as {
    state?: { activeId: string | null };
  };
  return stored.state?.activeId;
}

/** A still is shown only to the same account, at the same address and width. */
export const currentOccasion = (): string => JSON.stringify([storedAccountId(), location.href, innerWidth]);

/** Whether a screen is there, with no skeleton in it. */
export const hasContent = (root: Element): boolean =>
  root.querySelector('[role=heading]') !== null && root.querySelector('[aria-busy=true]') === null;
