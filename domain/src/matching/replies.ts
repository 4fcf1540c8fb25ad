import type { Instant } from '../common/replies';
import type { Offer } from '../offers/replies';
import type { Filters } from '../search/editing';
import type { SearchTarget } from './inputs';

export interface SavedSearch {
  id: string;
  target: SearchTarget;
  name: string | null;
  query: Filters;
  /** Matches that joined, became available or were published since it was last opened, up to `MOST_COUNTED`. */
  newCount: number;
  createdAt: Instant;
}

/** An offer without the texts that cost an open. */
export type OfferPreview = Omit<Offer, 'description' | 'requirements'>;

export interface Place {
  region: string;
  /** A listed city of that region, if one is near. */
  city: string | null;
}
