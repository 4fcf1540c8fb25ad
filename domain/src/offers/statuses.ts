const OFFER_STATUSES = ['draft', 'open', 'closed'] as const;
export type OfferStatus = (typeof OFFER_STATUSES)[number];

/** The parts of a club's list of offers. `deleted` holds the deleted ones that had applications. */
export const OFFER_SHELVES = [...OFFER_STATUSES, 'deleted'] as const;
export type OfferShelf = (typeof OFFER_SHELVES)[number];
