export const space = { xs: 4, sm: 8, md: 16, lg: 24, xl: 32 } as const;

export const radius = { sm: 8, button: 14, md: 16, lg: 24, pill: 999 } as const;

export const TOUCH_TARGET = 44;

/** The width of the centred column on screens wider than a phone. */
export const COLUMN_WIDTH = 520;

export const centredColumn = { width: '100%', maxWidth: COLUMN_WIDTH, alignSelf: 'center' } as const;

/** The most that a screen with a table takes. */
export const TABLE_WIDTH = 1440;

export const PULSE = { faintest: 0.4, fadeMs: 700 };
