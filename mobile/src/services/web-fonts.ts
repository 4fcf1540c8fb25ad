import { FONT_FILES } from '../theme';

/** expo-font would measure text until each font has arrived, which holds up the first screen. Text shows without them. */
export function loadFonts(): void {
  for (const [family, url] of Object.entries(FONT_FILES)) {
    new FontFace(family, `url(${url})`).load().then(
      (font) => document.fonts.add(font),
      () => undefined,
    );
  }
}
