import type { Page } from '../common/replies';
import type { Card } from '../profiles/replies';

export interface SearchPage extends Page<Card> {
  /** When `q` finds no one: a spelling that would. */
  suggestion?: string;
  /** For a club that is not verified, whoever matches: minors are shown to verified clubs. */
  minorsHidden?: true;
}

/** The one filter whose removal would find most, and how many, up to `MOST_COUNTED`. Null if none finds any. */
export interface Widening<FilterName> {
  filter: FilterName | null;
  count: number;
}
