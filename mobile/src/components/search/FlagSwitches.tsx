import type { ReactElement } from 'react';
import { useSearchTexts } from '../../i18n/search';
import { SwitchField } from '../form/SwitchField';
import type { FilterProps } from './filter-props';

interface Props extends FilterProps {
  flags: ('forMe' | 'available' | 'relocates' | 'verified' | 'federated' | 'confirmed' | 'hasTitle')[];
}

export function FlagSwitches({ flags, filters, onChange }: Props): ReactElement[] {
  const t = useSearchTexts();
  return flags.map((flag) => (
    <SwitchField
      key={flag}
      label={t(flag)}
      value={Boolean(filters[flag])}
      onChange={(on) => onChange({ [flag]: on })}
    />
  ));
}
