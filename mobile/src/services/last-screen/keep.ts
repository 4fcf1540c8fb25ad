import AsyncStorage from '@react-native-async-storage/async-storage';
import { useAccounts } from '../../store/accounts';
import { LAST_SCREEN_KEY } from '../../store/storage-keys';
import { FONT_FILES } from '../../theme';
import { KEPT_FOR_MS } from '../query-cache';
import { currentOccasion, hasContent, storedAccountId, type Still } from './still';

/** Screens that are not in front are left out, and so is a toast. */
function topOf(element: Element): number {
  const isShown = element.role !== 'alert' && getComputedStyle(element).visibility === 'visible';
  return (isShown ? element.getClientRects()[0]?.top : undefined) ?? Infinity;
}

/** What the window would show of an element with every list at its top, as at a launch. */
function copyFirstScreenful(element: Element, scrolledAbove = 0): Element {
  const copy = element.cloneNode() as Element;
  const scrolled = scrolledAbove + element.scrollTop;
  for (const child of element.childNodes) {
    if (!(child instanceof Element)) copy.append(child.cloneNode());
    else if (topOf(child) + scrolled < innerHeight) copy.append(copyFirstScreenful(child, scrolled));
  }
  return copy;
}

function takeStill(root: Element): Still | undefined {
  const copy = copyFirstScreenful(root);
  if (!hasContent(copy)) return undefined;
  const rules = [...document.styleSheets].flatMap((sheet) => (sheet.href ? [] : [...sheet.cssRules]));
  return {
    occasion: currentOccasion(),
    lapsesAt: Date.now() + KEPT_FOR_MS,
    html: copy.innerHTML,
    css: rules.map(({ cssText }) => cssText).join(''),
    fontCss: Object.entries(FONT_FILES)
      .map(([family, url]) => `@font-face { font-family: ${family}; src: url(${url}); font-display: swap }`)
      .join(''),
  };
}

/** Stores a still whenever the installed app is left on a screen that `mayKeep`, and only for as long as it is away. */
export function keepLastScreen(root: Element, mayKeep: () => boolean): void {
  document.addEventListener('visibilitychange', () => {
    const { activeId } = useAccounts.getState();
    const isWanted = document.hidden && navigator.serviceWorker?.controller && mayKeep();
    const still = isWanted && activeId && activeId === storedAccountId() && takeStill(root);
    void AsyncStorage.removeItem(LAST_SCREEN_KEY);
    // With storage full, the next launch only goes without it.
    if (still) AsyncStorage.setItem(LAST_SCREEN_KEY, JSON.stringify(still)).catch(() => undefined);
  });
}
