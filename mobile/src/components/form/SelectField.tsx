import { useState, type ReactElement } from 'react';
import { useCommonTexts } from '../../i18n/common';
import type { OptionFieldProps } from './ChoiceField';
import { OptionSheet } from './OptionSheet';
import { PickerBox } from './PickerBox';

/** Many options, in a sheet that can be searched. */
export function SelectField<Value extends string>({
  options,
  value,
  onChange,
  clearable,
  ...field
}: OptionFieldProps<Value>): ReactElement {
  const t = useCommonTexts();
  const [open, setOpen] = useState(false);
  const noneLabel = field.optional || clearable ? t('unspecified') : undefined;
  return (
    <>
      <PickerBox
        {...field}
        shown={options.find((option) => option.value === value)?.label}
        onPress={() => setOpen(true)}
      />
      {open && (
        <OptionSheet
          title={field.label}
          options={options}
          value={value}
          noneLabel={noneLabel}
          onChoose={onChange}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
