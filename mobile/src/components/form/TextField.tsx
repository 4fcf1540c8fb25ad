import type { ReactElement } from 'react';
import { Field, type FieldProps } from './Field';
import { TextBox, type TextBoxProps } from './TextBox';

export function TextField({ optional, hint, error, ...box }: FieldProps & TextBoxProps): ReactElement {
  return (
    <Field label={box.label} optional={optional} hint={hint} error={error}>
      <TextBox {...box} invalid={Boolean(error)} />
    </Field>
  );
}
