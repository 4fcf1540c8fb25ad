/** A browser draws text in its own font until `loadFonts` has brought the app's. */
export const useFontsReady = (): boolean => true;
