import { useState, type CSSProperties, type ReactElement } from 'react';
import { View } from 'react-native';
import { palette, typeScale } from '../../theme';
import type { DateFieldProps } from './date-field-props';
import { boxStyles, Field } from './Field';

export function DateField({ mode = 'date', value, onChange, ...field }: DateFieldProps): ReactElement {
  const [focused, setFocused] = useState(false);
  return (
    <Field {...field}>
      {(described) => (
        <View
          style={[boxStyles.box, focused && boxStyles.focused, Boolean(field.error) && boxStyles.invalid]}
        >
          <input
            {...described}
            type={mode}
            aria-label={field.label}
            max={mode === 'date' ? '2999-12-31' : undefined}
            value={value}
            onChange={(event) => onChange(event.target.value)}
            onFocus={() => setFocused(true)}
            onBlur={() => setFocused(false)}
            style={input}
          />
        </View>
      )}
    </Field>
  );
}

const input: CSSProperties = {
  flex: 1,
  height: 50,
  border: 0,
  background: 'none',
  color: palette.text,
  fontFamily: typeScale.body.fontFamily,
  fontSize: typeScale.body.fontSize,
};
