import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextStyle } from 'react-native';
import glyphs from '../../../assets/fonts/icons.json';
import { ICON_FONT } from '../../theme';
import { inks, type Ink } from './Text';

/** Only the Ionicons in use are shipped. After naming another, run `npm run assets`. */
export type IconName = keyof typeof glyphs;

interface Props {
  name: IconName;
  size?: number;
  ink?: Ink;
  /** Without one, the icon is decoration and screen readers skip it. */
  label?: string;
}

const sizes: Record<number, TextStyle> = {};

const styleOf = (size: number): TextStyle =>
  (sizes[size] ??= StyleSheet.create({
    icon: {
      width: size,
      height: size,
      flexShrink: 0,
      fontFamily: ICON_FONT,
      fontSize: size,
      lineHeight: size,
      userSelect: 'none',
    },
  }).icon);

/** One character of the icon font. */
export function Icon({ name, size = 20, ink = 'text', label }: Props): ReactElement {
  const access = label
    ? ({ accessible: true, role: 'img', 'aria-label': label } as const)
    : { accessible: false, 'aria-hidden': true };
  return (
    <Text {...access} allowFontScaling={false} style={[styleOf(size), inks[ink]]}>
      {String.fromCodePoint(glyphs[name])}
    </Text>
  );
}
