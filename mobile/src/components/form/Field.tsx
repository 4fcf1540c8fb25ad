import { useId, type ReactElement, type ReactNode, type RefObject } from 'react';
import { StyleSheet, type TextInput } from 'react-native';
import { useCommonTexts } from '../../i18n/common';
import { palette, radius, space } from '../../theme';
import { Column } from '../ui/Layout';
import { Text } from '../ui/Text';
import { useFieldFault } from './useFieldFault';

export interface FieldProps {
  label: string;
  optional?: boolean;
  hint?: string;
  error?: string;
}

interface Props extends FieldProps {
  /** A function gets the props that tie its control to the error or hint, for screen readers. */
  children: ReactNode | ((described: { 'aria-describedby'?: string }) => ReactNode);
  input?: RefObject<TextInput | null>;
}

/** A control with its label above, and its error or hint below. */
export function Field({ label, optional, hint, error, input, children }: Props): ReactElement {
  const t = useCommonTexts();
  const id = useId();
  const ref = useFieldFault(label, error, input);
  return (
    <Column ref={ref} collapsable={false} gap="xs">
      <Text variant="label">
        {label}
        {optional && <Text variant="small" ink="muted">{` (${t('optional')})`}</Text>}
      </Text>
      {typeof children === 'function' ? children(error || hint ? { 'aria-describedby': id } : {}) : children}
      {error || hint ? (
        <Text id={id} variant="small" ink={error ? 'error' : 'muted'} role={error ? 'alert' : undefined}>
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
