import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useStaffTexts } from '../../i18n/staff';
import { IconButton } from '../ui/IconButton';

/** Moderators have no profile tab to reach Settings from. */
export function SettingsButton(): ReactElement {
  const t = useStaffTexts();
  const navigation = useNavigation();
  return (
    <IconButton
      icon="settings-outline"
      label={t('settings')}
      onPress={() => navigation.navigate('Settings')}
    />
  );
}
