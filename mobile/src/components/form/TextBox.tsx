import { useState, type ReactElement, type ReactNode, type RefObject } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { palette, space, typeScale } from '../../theme';
import { Icon, type IconName } from '../ui/Icon';
import { boxStyles } from './Field';

export interface TextBoxProps extends Omit<TextInputProps, 'onChange' | 'value'> {
  label: string;
  value: string;
  onChange: (text: string) => void;
  invalid?: boolean;
  icon?: IconName;
  trailing?: ReactNode;
  ref?: RefObject<TextInput | null>;
}

/** A text input whose label only screen readers get: for search boxes and message bars. */
export function TextBox({
  label,
  onChange,
  invalid,
  icon,
  trailing,
  style,
  onFocus,
  onBlur,
  ...props
}: TextBoxProps): ReactElement {
  const [focused, setFocused] = useState(false);
  return (
    <View
      style={[
        boxStyles.box,
        focused && boxStyles.focused,
        invalid && boxStyles.invalid,
        Boolean(trailing) && styles.withTrailing,
      ]}
    >
      {icon && <Icon name={icon} ink="muted" />}
      <TextInput
        aria-label={label}
        aria-invalid={invalid}
        placeholderTextColor={palette.muted}
        keyboardAppearance="dark"
        {...props}
        onChangeText={onChange}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, props.multiline && styles.multiline, style]}
      />
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  input: { ...typeScale.body, flex: 1, minWidth: 0, paddingVertical: 14, color: palette.text },
  multiline: { minHeight: 112, textAlignVertical: 'top' },
  withTrailing: { paddingRight: space.xs },
});
