import { shownSort, sortsFor } from '@cantera/domain/search/editing';
import { useState, type ReactElement } from 'react';
import { useSearchTexts } from '../../i18n/search';
import { OptionSheet } from '../form/OptionSheet';
import { Button } from '../ui/Button';
import type { FilterProps } from './filter-props';

export function SortButton({ target, filters, onChange }: FilterProps): ReactElement {
  const t = useSearchTexts();
  const [open, setOpen] = useState(false);
  const sort = shownSort(target, filters);
  const options = sortsFor(target, filters).map((value) => ({
    value,
    label: t(`sort-${value}`),
    hint: value === 'best' ? t('bestHint') : undefined,
  }));
  return (
    <>
      <Button
        compact
        variant="ghost"
        icon="swap-vertical"
        label={t(`sort-${sort}`)}
        aria-label={`${t('sort')}: ${t(`sort-${sort}`)}`}
        onPress={() => setOpen(true)}
      />
      {open && (
        <OptionSheet
          title={t('sort')}
          options={options}
          value={sort}
          onChoose={(chosen) => onChange({ sort: chosen })}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
