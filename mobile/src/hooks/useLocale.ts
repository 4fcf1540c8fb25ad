import { useTranslation } from 'react-i18next';
import { currentLocale, i18n, type Locale } from '../i18n/setup';

export function useLocale(): Locale {
  useTranslation('common', { i18n });
  return currentLocale();
}
