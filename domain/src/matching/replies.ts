import type { Offer } from '../offers/replies';

/** An offer without the texts that cost an open. */
export type OfferPreview = Omit<Offer, 'description' | 'requirements'>;

export interface Place {
  region: string;
  /** A listed city of that region, if one is near. */
  city: string | null;
}
