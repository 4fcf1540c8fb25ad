import type { Language } from '@cantera/domain/common/wording';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSettingsTexts } from '../../i18n/settings';
import { usePreferences } from '../../store/preferences';
import { space } from '../../theme';
import type { Option } from '../../utils/option';
import { ChoiceField } from '../form/ChoiceField';
import { Column } from '../ui/Layout';

export function LanguageRow(): ReactElement {
  const t = useSettingsTexts();
  const chosen = usePreferences(({ language }) => language) ?? 'device';
  // Each language is named in itself, so that it can be found from the other.
  const options: Option<Language | 'device'>[] = [
    { value: 'device', label: t('deviceLanguage') },
    { value: 'es', label: 'Español' },
    { value: 'en', label: 'English' },
  ];
  return (
    <Column style={styles.row}>
      <ChoiceField
        label={t('language')}
        options={options}
        value={chosen}
        onChange={(value) => usePreferences.setState({ language: value === 'device' ? null : value })}
      />
    </Column>
  );
}

const styles = StyleSheet.create({ row: { paddingHorizontal: space.md, paddingVertical: 12 } });
