import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { palette } from '../../theme';
import type { Ink } from './Text';

export type IconName = keyof typeof Ionicons.glyphMap;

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
