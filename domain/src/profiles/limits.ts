/** Display, club and trophy names. */
export const NAME_MAX = 120;
export const BIO_MAX = 1000;
export const HEIGHT_CM = { min: 100, max: 250 } as const;
