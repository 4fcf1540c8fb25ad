export const COUNTRIES = ['ES', 'MX'] as const;
export type Country = (typeof COUNTRIES)[number];

export const SPORTS = [
  'football',
  'basketball',
  'futsal',
  'roller_hockey',
  'volleyball',
  'handball',
  'baseball',
  'american_football',
] as const;
export type Sport = (typeof SPORTS)[number];

export const SIGN_UP_ACCOUNT_TYPES = ['player', 'professional', 'club'] as const;
export type SignUpAccountType = (typeof SIGN_UP_ACCOUNT_TYPES)[number];
export type AccountType = SignUpAccountType | 'moderator';

export const PRO_ROLES = [
  'coach',
  'assistant_coach',
  'analyst',
  'physio',
  'psychologist',
  'nutritionist',
] as const;
export type ProRole = (typeof PRO_ROLES)[number];

/** What an offer can ask for. */
export const TARGET_ROLES = ['player', ...PRO_ROLES] as const;
export type TargetRole = (typeof TARGET_ROLES)[number];

/** What a search can ask for. */
export const ROLES = [...TARGET_ROLES, 'club'] as const;
export type Role = (typeof ROLES)[number];

export const LEVELS = ['amateur', 'regional', 'national', 'semi_pro'] as const;
export type Level = (typeof LEVELS)[number];

export const BRANCHES = ['men', 'women', 'mixed'] as const;
export type Branch = (typeof BRANCHES)[number];

export const DOMINANT_SIDES = ['right', 'left', 'both'] as const;
export type DominantSide = (typeof DOMINANT_SIDES)[number];
