export const OFFER_TITLE_MAX = 120;
export const OFFER_TERMS_MAX = 300;
/** The description, and the requirements. */
export const OFFER_TEXT_MAX = 4000;
export const OFFER_AGES = { min: 5, max: 100 } as const;
/** How far outside its region's outline an offer's pin may be. */
export const PIN_SLACK_KM = 50;
