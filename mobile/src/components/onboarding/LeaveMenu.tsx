import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useMe } from '../../hooks/useMe';
import { useSignOut } from '../../hooks/useSignOut';
import { useSettingsTexts } from '../../i18n/settings';
import { useSwitcherTexts } from '../../i18n/switcher';
import { switchAccount } from '../../services/session';
import { MenuButton } from '../ui/MenuButton';

/** The ways out for an account that has not reached the tabs yet. */
export function LeaveMenu(): ReactElement {
  const t = useSwitcherTexts();
  const settings = useSettingsTexts();
  const navigation = useNavigation();
  const { id, username } = useMe();
  const signOut = useSignOut();
  return (
    <MenuButton
      title={`@${username}`}
      actions={[
        { label: t('switchAccount'), icon: 'swap-horizontal', onPress: () => switchAccount(null) },
        {
          label: t('signOut'),
          icon: 'log-out-outline',
          destructive: true,
          onPress: () => void signOut({ userId: id, username }),
        },
        {
          label: settings('deleteAccount'),
          icon: 'trash-outline',
          destructive: true,
          onPress: () => navigation.navigate('DeleteAccount'),
        },
      ]}
    />
  );
}
