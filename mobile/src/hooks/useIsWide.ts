import { useWindowDimensions } from 'react-native';

const TABLES_FROM = 900;

/** Whether the window has room for a table with a pane beside it. */
export const useIsWide = (): boolean => useWindowDimensions().width >= TABLES_FROM;
