import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Screen } from '../../components/layout/Screen';
import { NotificationBell } from '../../components/notifications/NotificationBell';
import { ProfileView } from '../../components/profile/ProfileView';
import { IconButton } from '../../components/ui/IconButton';
import { Loaded } from '../../components/ui/Loaded';
import { useMe } from '../../hooks/useMe';
import { useProfile } from '../../hooks/useProfile';
import { useProfileTexts } from '../../i18n/profile';
import { useSwitcherTexts } from '../../i18n/switcher';

export default function OwnProfileScreen(): ReactElement {
  const t = useProfileTexts();
  const switcher = useSwitcherTexts();
  const navigation = useNavigation();
  const query = useProfile(useMe().username);
  const actions = (
    <>
      <IconButton
        icon="people-outline"
        label={switcher('switchAccount')}
        onPress={() => navigation.navigate('AccountSwitcher')}
      />
      <IconButton
        icon="settings-outline"
        label={t('settings')}
        onPress={() => navigation.navigate('Settings')}
      />
      <NotificationBell />
    </>
  );
  return (
    <Screen title={t('title')} actions={actions}>
      <Loaded query={query}>{(profile) => !profile.restricted && <ProfileView profile={profile} />}</Loaded>
    </Screen>
  );
}
