export const LANGUAGES = ['es', 'en'] as const;
export type Language = (typeof LANGUAGES)[number];

/** One text in every language. */
export type Wording = Record<Language, string>;
