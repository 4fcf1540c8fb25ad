/** The pages that need no account. */
export const offerPagePath = (offerId: string): string => `/o/${offerId}`;
export const profilePagePath = (token: string): string => `/s/${token}`;
export const isPublicPagePath = (path: string): boolean => /^\/[os](\/|$)/i.test(path);

/** A link's picture when the account has no photo. It is the web app's icon. */
export const SHARE_PICTURE_PATH = '/icons/512.png';
