import { currentLocale, useLocaleKey, type Locale } from '../i18n/setup';

export function useLocale(): Locale {
  useLocaleKey();
  return currentLocale();
}
