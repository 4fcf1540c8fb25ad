import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useCommonTexts } from '../../i18n/common';
import { palette, radius, space } from '../../theme';
import { Column } from '../ui/Layout';
import { Text } from '../ui/Text';

export interface FieldProps {
  label: string;
  optional?: boolean;
  hint?: string;
  error?: string;
}

/** A control with its label above, and its error or hint below. */
export function Field({
  label,
  optional,
  hint,
  error,
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  const t = useCommonTexts();
  return (
    <Column gap="xs">
      <Text variant="label">
        {label}
        {optional && <Text variant="small" ink="muted">{` (${t('optional')})`}</Text>}
      </Text>
      {children}
      {error || hint ? (
        <Text variant="small" ink={error ? 'error' : 'muted'} role={error ? 'alert' : undefined}>
          {error ?? hint}
        </Text>
      ) : null}
    </Column>
  );
}

export const boxStyles = StyleSheet.create({
  box: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.panel,
  },
  focused: { borderColor: palette.accent },
  invalid: { borderColor: palette.error },
});
