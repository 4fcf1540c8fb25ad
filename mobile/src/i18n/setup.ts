import type { Country } from '@cantera/domain/catalog/enums';
import type { Language } from '@cantera/domain/common/wording';
import { tagOf, type Locale as WordingLocale } from '@cantera/domain/wording/locale';
import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { useSyncExternalStore } from 'react';

/** Spain's other languages fall back to Spanish, and the rest of the world's to English. */
export function deviceLanguage(): Language {
  return ['es', 'ca', 'gl', 'eu'].includes(getLocales()[0].languageCode ?? '') ? 'es' : 'en';
}

export function deviceCountry(): Country {
  return getLocales()[0].regionCode === 'MX' ? 'MX' : 'ES';
}

export const i18n = createInstance();
void i18n.init({
  lng: `${deviceLanguage()}-${deviceCountry()}`,
  fallbackLng: 'es',
  resources: {},
  initAsync: false,
  // React draws every value as text.
  interpolation: { escapeValue: false },
});

const listeners = new Set<() => void>();
i18n.on('languageChanged', () => listeners.forEach((notify) => notify()));

export interface Locale extends WordingLocale {
  tag: string;
}

export function currentLocale(): Locale {
  const [language, country] = i18n.language.split('-') as [Language, Country];
  return { language, country, tag: tagOf({ language, country }) };
}

function onLocaleChange(notify: () => void): () => void {
  listeners.add(notify);
  return () => listeners.delete(notify);
}

/** Nearly every component calls this, and react-i18next's hook costs more than most of them. */
export const useLocaleKey = (): string => useSyncExternalStore(onLocaleChange, () => i18n.language);

export function setLocale(language: Language, country: Country): void {
  if (i18n.language !== `${language}-${country}`) void i18n.changeLanguage(`${language}-${country}`);
}
