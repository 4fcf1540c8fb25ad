import createIconSet from '@expo/vector-icons/createIconSet';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import glyphs from '../../../assets/fonts/icons.json';
import font from '../../../assets/fonts/Ionicons.ttf';
import { palette } from '../../theme';
import type { Ink } from './Text';

/** Only the Ionicons in use are shipped. After naming another, run `npm run assets`. */
export type IconName = keyof typeof glyphs;

const Ionicons = createIconSet<IconName, 'Ionicons'>(glyphs, 'Ionicons', font);

interface Props {
  name: IconName;
  size?: number;
  ink?: Ink;
  /** Without one, the icon is decoration and screen readers skip it. */
  label?: string;
}

export function Icon({ name, size = 20, ink = 'text', label }: Props): ReactElement {
  const access = label
    ? ({ accessible: true, role: 'img', 'aria-label': label } as const)
    : { 'aria-hidden': true };
  return (
    <View {...access} style={{ width: size, height: size }}>
      <Ionicons name={name} size={size} color={palette[ink]} style={{ lineHeight: size }} />
    </View>
  );
}
