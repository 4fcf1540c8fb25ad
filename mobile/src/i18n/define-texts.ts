import type { Catalogue } from '@cantera/domain/wording/locale';
import { useTranslation } from 'react-i18next';
import { i18n } from './setup';

type KeyOf<Texts> = keyof Texts extends infer Key
  ? Key extends `${infer Stem}_${'one' | 'other'}`
    ? Stem
    : Key
  : never;

/** i18next would take a value named `lng` for the language. */
type Values = Record<string, string | number> & { lng?: never };

export type Translate<Key> = (key: Key, values?: Values) => string;

interface TextsHook<Key> {
  (): Translate<Key>;
  /** For work that runs with no screen open. */
  outsideScreens: Translate<Key>;
}

/** Registers an area's texts, which then load with its screens, and gives the hook that reads them. */
export function defineTexts<Spanish extends Record<string, string>>(
  area: string,
  { es, mx = {}, en }: Catalogue<Spanish>,
): TextsHook<KeyOf<Spanish>> {
  i18n
    .addResourceBundle('es', area, es)
    .addResourceBundle('es-MX', area, mx)
    .addResourceBundle('en', area, en);
  function useTexts(): Translate<KeyOf<Spanish>> {
    return useTranslation(area, { i18n }).t as unknown as Translate<KeyOf<Spanish>>;
  }
  useTexts.outsideScreens = i18n.getFixedT(null, area) as unknown as Translate<KeyOf<Spanish>>;
  return useTexts;
}
