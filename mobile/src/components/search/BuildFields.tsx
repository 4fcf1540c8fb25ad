import { DOMINANT_SIDES } from '@cantera/domain/catalog/enums';
import type { ReactElement } from 'react';
import { useProfileTexts } from '../../i18n/profile';
import { useSearchTexts } from '../../i18n/search';
import { useSportTexts } from '../../i18n/sport';
import { ChoiceField } from '../form/ChoiceField';
import { SelectField } from '../form/SelectField';
import type { FilterProps } from './filter-props';

const HEIGHTS_CM = Array.from({ length: 13 }, (_, step) => 150 + 5 * step);

/** Height and dominant side, which only players state. */
export function BuildFields({ filters, onChange }: FilterProps): ReactElement {
  const t = useSearchTexts();
  const profileText = useProfileTexts();
  const terms = useSportTexts();
  const heights = [...new Set([...HEIGHTS_CM, filters.heightMin ?? []].flat())].sort((a, b) => a - b);
  return (
    <>
      <SelectField
        clearable
        label={t('heightMin')}
        options={heights.map((count) => ({ value: String(count), label: t('heightFrom', { count }) }))}
        value={filters.heightMin?.toString()}
        onChange={(height) => onChange({ heightMin: height ? Number(height) : null })}
      />
      <ChoiceField
        clearable
        label={profileText('dominantSide')}
        options={DOMINANT_SIDES.map((value) => ({ value, label: terms(value) }))}
        value={filters.dominantSide}
        onChange={(dominantSide) => onChange({ dominantSide })}
      />
    </>
  );
}
