export const TEXT_FORMATS = {
  // Decoding a reply strips its byte-order mark, without which Excel misreads accents.
  csv: { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text', mark: '\uFEFF' },
  txt: { mimeType: 'text/plain', UTI: 'public.plain-text', mark: '\uFEFF' },
  ics: { mimeType: 'text/calendar', UTI: 'com.apple.ical.ics', mark: '' },
};

export type TextFormat = keyof typeof TEXT_FORMATS;

export const contentOf = (format: TextFormat, text: string): string =>
  text.replace(/^\uFEFF?/, TEXT_FORMATS[format].mark);
