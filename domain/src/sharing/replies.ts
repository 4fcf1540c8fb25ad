import type { Card } from '../profiles/replies';

/** The address of an account's public page. It is null until the owner makes one, and once they revoke it. */
export interface ShareLink {
  url: string | null;
}

export type FirstStepName = 'photo' | 'career' | 'offers' | 'firstOffer' | 'verification' | 'recoveryCode';

export interface FirstStepList {
  items: { name: FirstStepName; done: boolean }[];
}

/** A verified club whose name is that of some spells that are linked to no club. */
export interface ClubMatch {
  club: Card;
  entryIds: string[];
}

export interface ClubMatchList {
  items: ClubMatch[];
}
