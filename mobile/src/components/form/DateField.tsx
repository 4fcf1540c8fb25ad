import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { useState, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { useDates } from '../../hooks/useDates';
import { useLocale } from '../../hooks/useLocale';
import { useCommonTexts } from '../../i18n/common';
import { deviceDate } from '../../utils/plain-date';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import type { DateFieldProps } from './date-field-props';
import { PickerBox } from './PickerBox';

export function DateField({
  mode = 'date',
  value,
  onChange,
  startAt,
  ...field
}: DateFieldProps): ReactElement {
  const t = useCommonTexts();
  const dates = useDates();
  const { tag } = useLocale();
  const [spinning, setSpinning] = useState<Date>();
  const isTime = mode === 'time';

  const choose = (date: Date): void => {
    setSpinning(undefined);
    onChange(isTime ? lightFormat(date, 'HH:mm') : deviceDate(date));
  };
  const open = (): void => {
    const start = value || startAt;
    const date = start ? parseISO(isTime ? `${deviceDate()}T${start}` : start) : new Date();
    if (Platform.OS === 'android')
      DateTimePickerAndroid.open({ mode, value: date, onValueChange: (_event, picked) => choose(picked) });
    else setSpinning(date);
  };

  return (
    <>
      <PickerBox
        {...field}
        icon={isTime ? 'time-outline' : 'calendar-outline'}
        shown={value ? (isTime ? value : dates.day(value)) : undefined}
        onPress={open}
      />
      {spinning && (
        <Sheet
          title={field.label}
          onClose={() => setSpinning(undefined)}
          footer={<Button label={t('done')} onPress={() => choose(spinning)} />}
        >
          <DateTimePicker
            mode={mode}
            display="spinner"
            themeVariant="dark"
            locale={tag}
            value={spinning}
            onValueChange={(_event, picked) => setSpinning(picked)}
          />
        </Sheet>
      )}
    </>
  );
}
