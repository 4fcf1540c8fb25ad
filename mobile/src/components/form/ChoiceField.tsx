import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../../theme';
import type { Option } from '../../utils/option';
import { Chip } from '../ui/Chip';
import { Row } from '../ui/Layout';
import { Field, type FieldProps } from './Field';

export interface OptionFieldProps<Value extends string> extends FieldProps {
  options: Option<Value>[];
  value: NoInfer<Value> | null | undefined;
  /** Gets null only when the field is optional or clearable. */
  onChange: (value: NoInfer<Value> | null) => void;
  /** Can be cleared, without saying "optional": for filters. */
  clearable?: boolean;
}

/** A few options, all in view. Tapping the chosen one again clears an optional field. */
export function ChoiceField<Value extends string>({
  options,
  value,
  onChange,
  clearable,
  ...field
}: OptionFieldProps<Value>): ReactElement {
  return (
    <Field {...field}>
      {(described) => (
        <Row {...described} wrap gap="none" role="radiogroup" aria-label={field.label} style={styles.chips}>
          {options.map((option) => (
            <Chip
              key={option.value}
              role="radio"
              label={option.label}
              selected={option.value === value}
              onPress={() =>
                onChange(option.value === value && (field.optional || clearable) ? null : option.value)
              }
            />
          ))}
        </Row>
      )}
    </Field>
  );
}

const styles = StyleSheet.create({ chips: { columnGap: space.sm } });
