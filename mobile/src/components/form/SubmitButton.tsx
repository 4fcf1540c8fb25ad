import type { ReactElement } from 'react';
import type { Form } from '../../hooks/useForm';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';

interface Props {
  form: Pick<Form<object>, 'submit' | 'submitting' | 'failure' | 'notice'>;
  label: string;
  disabled?: boolean;
}

/** A form's main button, under the reason why its last try failed. */
export function SubmitButton({ form, label, disabled }: Props): ReactElement {
  return (
    <>
      <Notice announced tone="warning" message={form.notice} />
      <Notice tone="error" message={form.failure} />
      <Button label={label} busy={form.submitting} disabled={disabled} onPress={form.submit} />
    </>
  );
}
