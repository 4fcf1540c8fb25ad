import { createContext } from 'react';

/** Whether a screen is one of the tabs, and so lies above the tab bar. */
export const InTabContext = createContext(false);
