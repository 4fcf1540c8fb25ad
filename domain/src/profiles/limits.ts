/** Display, club and trophy names. */
export const NAME_MAX = 120;
export const BIO_MAX = 1000;
