import { LAST_SCREEN_KEY } from '../../store/storage-keys';
import { currentOccasion, hasContent, type Still } from './still';

/** After that the app's own loading or error state says more. */
const LONGEST_MS = 5000;

/** It is dimmed, as a control is that cannot be used. */
const FRAME_CSS = `
  :host { position: fixed; inset: 0; z-index: 1; background: inherit }
  #still { display: flex; height: 100%; opacity: 0.7 }`;

const styleOf = (css: string): HTMLElement =>
  Object.assign(document.createElement('style'), { textContent: css });

/** Covers `root` with the still of the last screen, until the app has drawn that screen. False if there is none. */
export function showLastScreen(root: Element): boolean {
  const stored = localStorage.getItem(LAST_SCREEN_KEY);
  // It is shown once, so that it can never be older than what was last seen.
  localStorage.removeItem(LAST_SCREEN_KEY);
  const still = JSON.parse(stored ?? 'null') as Still | null;
  if (still?.occasion !== currentOccasion() || still.lapsesAt < Date.now()) return false;

  const cover = Object.assign(document.createElement('div'), { id: 'last-screen' });
  cover.append(styleOf(still.fontCss));
  cover
    .attachShadow({ mode: 'open' })
    .append(
      styleOf(still.css + FRAME_CSS),
      Object.assign(document.createElement('div'), { id: 'still', inert: true, innerHTML: still.html }),
    );
  root.after(cover);

  const drawing = new MutationObserver(() => hasContent(root) && lift());
  function lift(): void {
    drawing.disconnect();
    cover.remove();
  }
  drawing.observe(root, { subtree: true, childList: true });
  setTimeout(lift, LONGEST_MS);
  return true;
}
