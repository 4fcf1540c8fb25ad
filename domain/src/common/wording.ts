export type Language = 'es' | 'en';

/** One text in every language. */
export type Wording = Record<Language, string>;
