import { useRef, type ReactElement } from 'react';
import type { TextInput } from 'react-native';
import { Field, type FieldProps } from './Field';
import { TextBox, type TextBoxProps } from './TextBox';

export function TextField({ optional, hint, error, ...box }: FieldProps & TextBoxProps): ReactElement {
  const own = useRef<TextInput>(null);
  const input = box.ref ?? own;
  return (
    <Field label={box.label} optional={optional} hint={hint} error={error} input={input}>
      {(described) => <TextBox {...box} {...described} ref={input} invalid={Boolean(error)} />}
    </Field>
  );
}
