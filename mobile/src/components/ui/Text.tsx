import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps, type TextStyle } from 'react-native';
import { palette, typeScale, type TextVariant } from '../../theme';

const INKS = ['text', 'muted', 'accentText', 'onAccent', 'error', 'success', 'warning', 'info'] as const;
export type Ink = (typeof INKS)[number];

interface Props extends TextProps {
  variant?: TextVariant;
  ink?: Ink;
  centered?: boolean;
}

export function Text({ variant = 'body', ink = 'text', centered, style, ...props }: Props): ReactElement {
  return (
    <NativeText
      {...props}
      style={[styles.text, variants[variant], inks[ink], centered && styles.centered, style]}
    />
  );
}

// On the web a style from a sheet is a class, and any other is worked out again for each element.
const variants = StyleSheet.create(typeScale);
export const inks = StyleSheet.create(
  Object.fromEntries(INKS.map((ink) => [ink, { color: palette[ink] }])) as Record<Ink, TextStyle>,
);

const styles = StyleSheet.create({
  // A browser would otherwise keep text as wide as its longest word, and push it out of its row.
  text: { minWidth: 0 },
  centered: { textAlign: 'center' },
});
