// The web's early script reads these too, so this file imports nothing.
export const ACCOUNTS_KEY = 'cantera.accounts';
export const LAST_SCREEN_KEY = 'cantera.last-screen';
