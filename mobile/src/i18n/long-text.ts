import { defineTexts } from './define-texts';

export const useLongTextTexts = defineTexts('long-text', {
  es: { more: 'Ver más', less: 'Ver menos' },
  en: { more: 'Show more', less: 'Show less' },
});
