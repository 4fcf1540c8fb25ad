import { useFonts } from 'expo-font';
import { FONT_FILES } from '../theme';

/** A phone draws no text until its fonts have loaded, or have failed to. */
export function useFontsReady(): boolean {
  const [loaded, error] = useFonts(FONT_FILES);
  return loaded || error !== null;
}
