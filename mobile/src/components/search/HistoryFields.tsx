import { NAME_MAX } from '@cantera/domain/profiles/limits';
import type { ReactElement } from 'react';
import { useSearchTexts } from '../../i18n/search';
import { SwitchField } from '../form/SwitchField';
import { TextField } from '../form/TextField';
import { Text } from '../ui/Text';
import type { FilterProps } from './filter-props';

export function HistoryFields({ filters, onChange }: FilterProps): ReactElement {
  const t = useSearchTexts();
  return (
    <>
      <Text variant="heading" role="heading" aria-level={3}>
        {t('history')}
      </Text>
      <TextField
        label={t('playedAt')}
        placeholder={t('clubName')}
        hint={filters.playedAt && t('sameSpell')}
        maxLength={NAME_MAX}
        autoCorrect={false}
        value={filters.playedAt ?? ''}
        onChange={(playedAt) => onChange({ playedAt: playedAt.trimStart() })}
      />
      {(['federated', 'confirmed', 'hasTitle'] as const).map((flag) => (
        <SwitchField
          key={flag}
          label={t(flag)}
          value={Boolean(filters[flag])}
          onChange={(on) => onChange({ [flag]: on })}
        />
      ))}
    </>
  );
}
