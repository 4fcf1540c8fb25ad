import { NAME_MAX } from '@cantera/domain/profiles/limits';
import type { ReactElement } from 'react';
import { useSearchTexts } from '../../i18n/search';
import { TextField } from '../form/TextField';
import { Text } from '../ui/Text';
import type { FilterProps } from './filter-props';
import { FlagSwitches } from './FlagSwitches';

export function HistoryFields(editing: FilterProps): ReactElement {
  const { filters, onChange } = editing;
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
      <FlagSwitches flags={['federated', 'confirmed', 'hasTitle']} {...editing} />
    </>
  );
}
