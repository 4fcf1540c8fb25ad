import { useState } from 'react';
import { useCommonTexts } from '../i18n/common';
import type { Form } from './useForm';

export interface Dependency<Values> {
  label: string;
  /** Whether the value that the field had in `before` is valid beside the other fields of `now`. */
  fits: (before: Values, now: Values) => boolean;
}

export type Dependencies<Values> = { [Name in keyof Values]?: Dependency<Values> };

/**
 * For fields whose choices depend on others. After each change, a value that still fits is kept. One that does not
 * is set aside, which the form's `notice` says, and comes back if the change is taken back.
 */
export function useDependentFields<Values extends object>(
  form: Form<Values>,
  dependencies: Dependencies<Values>,
): Form<Values> {
  type Name = keyof Values;
  const t = useCommonTexts();
  /** For each field set aside, the form's values just before. */
  const [aside, setAside] = useState<Partial<Record<Name, Values>>>({});
  const entries = Object.entries(dependencies) as [Name, Dependency<Values>][];

  function change(asked: Partial<Values>): void {
    const changes: Partial<Record<Name, unknown>> = { ...asked };
    const asideChanges: typeof aside = {};
    for (const [name, { fits }] of entries) {
      const now = { ...form.values, ...changes };
      const earlier: Values | undefined = aside[name];
      if (name in asked) asideChanges[name] = undefined;
      else if (earlier && fits(earlier, now))
        [changes[name], asideChanges[name]] = [earlier[name], undefined];
      else if (form.values[name] && !fits(form.values, now))
        [changes[name], asideChanges[name]] = [null, form.values];
    }
    form.change(changes as Partial<Values>);
    setAside((known) => ({ ...known, ...asideChanges }));
  }

  const fields = entries.flatMap(([name, { label }]) => (aside[name] ? [label] : [])).join(', ');
  return {
    ...form,
    change,
    field: (name) => ({
      ...form.field(name),
      onChange: (value) => change({ [name]: value } as object),
    }),
    notice: fields ? t('setAside', { fields }) : undefined,
  };
}
