import { checkInput, type FieldFaults } from '@cantera/domain/input/check';
import type { InputClass } from '@cantera/domain/input/registry';
import { useFormik, type FormikErrors } from 'formik';
import { useState } from 'react';
import { useCommonTexts } from '../i18n/common';
import { replyOf } from '../services/refusal';
import { useErrorMessage } from './useErrorMessage';
import { useLocale } from './useLocale';

interface FormOptions<Input extends object, Values> {
  /** The class that validates the same request on the server. */
  inputClass: InputClass<Input>;
  initialValues: Values;
  /** Rules beyond the class's own. */
  moreFaults?: (input: Input, values: Values) => FieldFaults;
  /** Gets the tidied input. If it throws, the server's messages appear beside their fields and nothing typed is lost. */
  onSubmit: (input: Input, values: Values) => Promise<unknown>;
}

export interface FieldBinding<Value> {
  value: Value;
  onChange: (value: Value) => void;
  error: string | undefined;
}

export interface Form<Values> {
  values: Values;
  /** Spread it into a field: `<TextField label="…" {...form.field('bio')} />`. */
  field: <Name extends keyof Values & string>(name: Name) => FieldBinding<Values[Name]>;
  change: (changes: Partial<Values>) => void;
  submit: () => void;
  submitting: boolean;
  /** Changed, and neither saved nor being saved. */
  unsaved: boolean;
  /** Why the last submission failed, to show by the button. */
  failure: string | undefined;
}

export function useForm<Input extends object, Values extends object>(
  options: FormOptions<Input, Values>,
): Form<Values> {
  const { inputClass, initialValues, moreFaults, onSubmit } = options;
  const t = useCommonTexts();
  const { language } = useLocale();
  const messageOf = useErrorMessage();
  const [rejection, setRejection] = useState<{ error: unknown; values: Values }>();

  const formik = useFormik<Values>({
    initialValues,
    validate: (values) => {
      const { input, faults } = checkInput(inputClass, values);
      const all = Object.entries({ ...moreFaults?.(input, values), ...faults });
      return Object.fromEntries(all.map(([name, fault]) => [name, fault[language]])) as FormikErrors<Values>;
    },
    onSubmit: async (values, { resetForm }) => {
      setRejection(undefined);
      try {
        await onSubmit(checkInput(inputClass, values).input, values);
        resetForm({ values });
      } catch (error) {
        setRejection({ error, values });
      }
    },
  });

  const { values, setValues } = formik;
  // Typing is not interrupted with errors until the first try at submitting.
  const errors = (formik.submitCount > 0 ? formik.errors : {}) as Record<string, string | undefined>;
  const refusedFields = replyOf(rejection?.error)?.fields ?? {};
  const marked = Object.keys(errors).length > 0 || Object.keys(refusedFields).some((name) => name in values);
  const change: Form<Values>['change'] = (changes) => void setValues({ ...values, ...changes });

  return {
    values,
    change,
    field: (name) => ({
      value: values[name],
      onChange: (value) => void formik.setFieldValue(name, value),
      error: errors[name] ?? (rejection?.values[name] === values[name] ? refusedFields[name] : undefined),
    }),
    submit: () => void (formik.isSubmitting || formik.submitForm()),
    submitting: formik.isSubmitting,
    unsaved: formik.dirty && !formik.isSubmitting,
    failure: marked ? t('checkFields') : rejection && messageOf(rejection.error),
  };
}
