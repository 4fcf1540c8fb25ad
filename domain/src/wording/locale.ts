import type { Country } from '../catalog/enums';
import type { PlainDate, Instant } from '../common/replies';
import type { Language } from '../common/wording';

// How profiles, offers and careers read, for the app and for the server's public pages.

export interface Locale {
  language: Language;
  country: Country;
}

/** For `Intl`, such as `es-MX`. */
export const tagOf = ({ language, country }: Locale): string =>
  language === 'en' ? 'en-GB' : `${language}-${country}`;

export interface Catalogue<Spanish> {
  es: Spanish;
  /** Only the texts that Mexico words differently. */
  mx?: Partial<Record<keyof NoInfer<Spanish>, string>>;
  en: Record<keyof NoInfer<Spanish>, string>;
}

/** Checks that each text is there in every language. */
export const catalogue = <Spanish extends Record<string, string>>(
  texts: Required<Catalogue<Spanish>>,
): Required<Catalogue<Spanish>> => texts;

/** Reads a catalogue, filling each `{{name}}` as the app's i18next does. */
export function textsIn<Spanish extends Record<string, string>>(
  { es, mx, en }: Catalogue<Spanish>,
  { language, country }: Locale,
): (key: keyof Spanish, values?: Record<string, string | number>) => string {
  return (key, values) => {
    const text = language === 'en' ? en[key] : ((country === 'MX' ? mx?.[key] : undefined) ?? es[key]);
    return values ? text.replace(/\{\{(\w+)\}\}/g, (_, name: string) => String(values[name])) : text;
  };
}

/** Joins the parts that are there: "Portero · 21 años · Madrid". */
export const dotted = (...parts: (string | false | null | undefined)[]): string =>
  parts.filter(Boolean).join(' · ');

const dayFormats = new Map<string, Intl.DateTimeFormat>();

/** A plain date reads the same in every zone; an instant reads in the device's. */
export function dayLabel(date: PlainDate | Instant, locale: Locale): string {
  const tag = tagOf(locale);
  const timeZone = date.includes('T') ? undefined : 'UTC';
  const key = `${tag} ${timeZone}`;
  // Making a format costs about as much as the rest of a public page, or of a list's row.
  const format =
    dayFormats.get(key) ??
    new Intl.DateTimeFormat(tag, { day: 'numeric', month: 'short', year: 'numeric', timeZone });
  dayFormats.set(key, format);
  return format.format(new Date(date));
}
