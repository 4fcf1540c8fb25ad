import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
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
      style={[styles.text, typeScale[variant], { color: palette[ink] }, centered && styles.centered, style]}
    />
  );
}

const styles = StyleSheet.create({
  // A browser would otherwise keep text as wide as its longest word, and push it out of its row.
  text: { minWidth: 0 },
  centered: { textAlign: 'center' },
});
