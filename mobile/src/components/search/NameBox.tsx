import { NAME_MAX } from '@cantera/domain/profiles/limits';
import type { ReactElement } from 'react';
import { useSearchTexts } from '../../i18n/search';
import { TextBox } from '../form/TextBox';
import { IconButton } from '../ui/IconButton';

export function NameBox({
  value,
  onChange,
}: {
  value: string;
  onChange: (name: string) => void;
}): ReactElement {
  const t = useSearchTexts();
  return (
    <TextBox
      icon="search"
      label={t('name')}
      placeholder={t('name')}
      value={value}
      onChange={onChange}
      maxLength={NAME_MAX}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      trailing={
        value !== '' && (
          <IconButton
            bare
            icon="close-circle"
            ink="muted"
            label={t('clearName')}
            onPress={() => onChange('')}
          />
        )
      }
    />
  );
}
