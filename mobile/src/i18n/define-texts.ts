import type { Catalogue } from '@cantera/domain/wording/locale';
import { i18n, useLocaleKey } from './setup';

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

/** A text with no values is looked up once, since a list asks for it on every row. */
function translatorOf<Key>(locale: string, area: string): Translate<Key> {
  const translate = i18n.getFixedT(locale, area) as unknown as Translate<Key>;
  const plain = new Map<Key, string>();
  return (key, values) => {
    const text = values ? translate(key, values) : (plain.get(key) ?? translate(key));
    if (!values) plain.set(key, text);
    return text;
  };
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
  const translators: Record<string, Translate<KeyOf<Spanish>>> = {};
  function useTexts(): Translate<KeyOf<Spanish>> {
    const locale = useLocaleKey();
    return (translators[locale] ??= translatorOf(locale, area));
  }
  useTexts.outsideScreens = i18n.getFixedT(null, area) as unknown as Translate<KeyOf<Spanish>>;
  return useTexts;
}
