export const ENTRY_KINDS = ['club', 'trophy', 'qualification'] as const;
export type EntryKind = (typeof ENTRY_KINDS)[number];

export const SPELL_TYPES = ['team', 'loan', 'selection'] as const;
export type SpellType = (typeof SPELL_TYPES)[number];

export const TROPHY_RESULTS = ['champion', 'runner_up', 'third', 'promotion', 'individual'] as const;
export type TrophyResult = (typeof TROPHY_RESULTS)[number];

export type Confirmation = 'none' | 'pending' | 'confirmed' | 'declined';

/** What a club can answer. `none` takes a confirmation back, and `pending` undoes an answer. */
export const CLUB_ANSWERS = ['confirmed', 'declined', 'none', 'pending'] as const;
export type ClubAnswer = (typeof CLUB_ANSWERS)[number];
