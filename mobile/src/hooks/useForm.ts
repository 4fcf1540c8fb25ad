import { checkInput, type FieldFaults } from '@cantera/domain/input/check';
import type { InputClass } from '@cantera/domain/input/registry';
import { useFormik, type FormikErrors } from 'formik';
import { useEffect, useEffectEvent, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useCommonTexts } from '../i18n/common';
import { replyOf } from '../services/refusal';
import { revealFirstFault } from '../store/field-faults';
import { changedFields } from '../utils/changed-fields';
import { useErrorMessage } from './useErrorMessage';
import { useLocale } from './useLocale';

interface FormOptions<Input extends object, Values> {
  /** The class that validates the same request on the server. */
  inputClass: InputClass<Input>;
  initialValues: Values;
  /** The request's field that holds the values, where they are sent as a nested object. */
  sentUnder?: string;
  /** Rules beyond the class's own. */
  moreFaults?: (input: Input, values: Values) => FieldFaults;
  /**
   * Gets the tidied input, and for an edit to send, the part of it that differs from what was last saved.
   * If it throws, the server's messages appear beside their fields and nothing typed is lost.
   */
  onSubmit: (input: Input, values: Values, changes: Partial<Input>) => Promise<unknown>;
}

export interface FieldBinding<Value> {
  value: Value;
  onChange: (value: Value) => void;
  error: string | undefined;
}

export interface Form<Values> {
  values: Values;
  /** As the form opened, or was last saved. */
  saved: Values;
  /** Spread it into a field: `<TextField label="…" {...form.field('bio')} />`. */
  field: <Name extends keyof Values & string>(name: Name) => FieldBinding<Values[Name]>;
  change: (changes: Partial<Values>) => void;
  submit: () => void;
  submitting: boolean;
  /** Changed, and neither saved nor being saved. */
  unsaved: boolean;
  /** Why the last submission failed, to show by the button. */
  failure: string | undefined;
  /** What a change did to other fields, to show there too. */
  notice?: string;
}

export function useForm<Input extends object, Values extends object>(
  options: FormOptions<Input, Values>,
): Form<Values> {
  const { inputClass, initialValues, moreFaults, onSubmit } = options;
  const t = useCommonTexts();
  const { language } = useLocale();
  const messageOf = useErrorMessage();
  const [rejection, setRejection] = useState<{ error: unknown; values: Values }>();
  const [saved, setSaved] = useState(initialValues);
  const [tries, setTries] = useState(0);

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
        const { input } = checkInput(inputClass, values);
        await onSubmit(input, values, changedFields(checkInput(inputClass, saved).input, input));
        setSaved(values);
        resetForm({ values });
      } catch (error) {
        setRejection({ error, values });
      }
    },
  });

  const { values, setValues } = formik;
  // Typing is not interrupted with errors until the first try at submitting.
  const errors = (formik.submitCount > 0 ? formik.errors : {}) as Record<string, string | undefined>;
  const refusedFields = Object.fromEntries(
    Object.entries(replyOf(rejection?.error)?.fields ?? {}).map(([path, text]) => [
      options.sentUnder ? path.replace(`${options.sentUnder}.`, '') : path,
      text,
    ]),
  );
  const marked = Object.keys(errors).length > 0 || Object.keys(refusedFields).some((name) => name in values);
  const change: Form<Values>['change'] = (changes) => void setValues((now) => ({ ...now, ...changes }));
  const failure = marked ? t('checkFields') : rejection && messageOf(rejection.error);

  const showFailure = useEffectEvent(async () => {
    if (failure && !(await revealFirstFault())) AccessibilityInfo.announceForAccessibility(failure);
  });
  useEffect(() => {
    if (tries > 0) void showFailure();
  }, [tries]);

  return {
    values,
    saved,
    change,
    field: (name) => ({
      value: values[name],
      onChange: (value) => void formik.setFieldValue(name, value),
      error: errors[name] ?? (rejection?.values[name] === values[name] ? refusedFields[name] : undefined),
    }),
    submit: () => void (formik.isSubmitting || formik.submitForm().then(() => setTries(tries + 1))),
    submitting: formik.isSubmitting,
    unsaved: formik.dirty && !formik.isSubmitting,
    failure,
  };
}
