import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';
import { palette, typeScale, type TextVariant } from '../../theme';

export type Ink = 'text' | 'muted' | 'accentText' | 'onAccent' | 'error' | 'success' | 'warning' | 'info';

interface Props extends TextProps {
  variant?: TextVariant;
  ink?: Ink;
  centered?: boolean;
}

export function Text({ variant = 'body', ink = 'text', centered, style, ...props }: Props): ReactElement {
  return (
    <NativeText
      {...props}
      style={[typeScale[variant], { color: palette[ink] }, centered && { textAlign: 'center' }, style]}
    />
  );
}
