import { Platform, type TextStyle } from 'react-native';
import extraBold from '../../assets/fonts/Inter-ExtraBold.ttf';
import regular from '../../assets/fonts/Inter-Regular.ttf';
import semiBold from '../../assets/fonts/Inter-SemiBold.ttf';
import icons from '../../assets/fonts/Ionicons.ttf';

const TEXT_FONTS = { InterRegular: regular, InterSemiBold: semiBold, InterExtraBold: extraBold };
export const ICON_FONT = 'Ionicons';
export const FONT_FILES = { [ICON_FONT]: icons, ...TEXT_FONTS };

function face(font: keyof typeof TEXT_FONTS, fontSize: number, lineHeight: number): TextStyle {
  // The web draws text before the fonts have arrived.
  return {
    fontFamily: Platform.OS === 'web' ? `${font}, system-ui, sans-serif` : font,
    fontSize,
    lineHeight,
  };
}

export const typeScale = {
  display: face('InterExtraBold', 28, 34),
  title: face('InterExtraBold', 22, 28),
  heading: face('InterExtraBold', 17, 24),
  strong: face('InterSemiBold', 16, 22),
  body: face('InterRegular', 16, 22),
  label: face('InterSemiBold', 14, 20),
  small: face('InterRegular', 14, 20),
  tag: face('InterSemiBold', 12, 16),
  caption: face('InterRegular', 12, 16),
};
export type TextVariant = keyof typeof typeScale;
