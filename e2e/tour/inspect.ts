import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { expect, locatedAt, test } from '../fixtures';

const MADRID = locatedAt(40.42, -3.7);
const MEXICO_CITY = locatedAt(19.43, -99.13);

const DEVICES = {
  'es-390': { locale: 'es-ES', viewport: { width: 390, height: 844 }, ...MADRID },
  'en-360': { locale: 'en-US', viewport: { width: 360, height: 640 }, ...MADRID },
  'mx-360': { locale: 'es-MX', viewport: { width: 360, height: 640 }, ...MEXICO_CITY },
  'es-desktop': { locale: 'es-ES', viewport: { width: 1280, height: 800 }, ...MADRID },
};

type DeviceName = keyof typeof DEVICES;

// TOUR_SHOTS names a folder for a screenshot of each stop, and tours on every device.
const shots = process.env.TOUR_SHOTS;

export const devices = (...usual: DeviceName[]) =>
  (shots ? (Object.keys(DEVICES) as DeviceName[]) : usual).map((name) => ({
    name,
    options: DEVICES[name],
    country: DEVICES[name].locale === 'es-MX' ? ('MX' as const) : ('ES' as const),
  }));

/** Text that leaves the window or its own box sideways. Maps and strips that scroll sideways may. */
function textCutOff(): string[] {
  const mayOverflow = (element: Element | null): boolean =>
    element !== null &&
    (element.matches('.leaflet-container') ||
      getComputedStyle(element).overflowX === 'auto' ||
      mayOverflow(element.parentElement));
  const leaves = (element: Element, box: Element | null): boolean => {
    if (!box) return false;
    const [inner, outer] = [element.getBoundingClientRect(), box.getBoundingClientRect()];
    const sticksOut = outer.width > 0 && (inner.left < outer.left - 9 || inner.right > outer.right + 9);
    return sticksOut || leaves(element, box.parentElement);
  };
  return [...document.querySelectorAll('[dir="auto"]')]
    .filter((text) => text.checkVisibility() && !mayOverflow(text) && leaves(text, text.parentElement))
    .map((text) => `cut off: ${text.textContent.slice(0, 60)}`);
}

const UNTRANSLATED = /\{\{\w+|\bundefined\b|\bNaN\b|\b[a-z]+[A-Z][a-z]+\b/g;
const FAILED = /No se pudo cargar|Could not load|No disponible|Not available/g;

/** Reports serious axe-core faults, and text that is cut off, untranslated or an error. The tour goes on. */
export async function inspect(page: Page, stop: string) {
  await expect(page.getByRole('progressbar', { name: /Cargando|Loading/ })).toHaveCount(0);
  await page.waitForFunction(() => document.getAnimations().length === 0);
  if (shots)
    await page.screenshot({ path: `${shots}/${`${test.info().title} ${stop}`.replace(/\W+/g, '-')}.png` });
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
  const text = await page.locator('body').innerText();
  const faults = [
    ...serious.map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`),
    ...[UNTRANSLATED, FAILED].flatMap((pattern) => text.match(pattern) ?? []),
    ...(await page.evaluate(textCutOff)),
  ];
  expect.soft(faults, stop).toEqual([]);
}
