import type { ReactElement } from 'react';
import { Screen } from '../../components/layout/Screen';
import { ProfileMenu } from '../../components/profile/ProfileMenu';
import { ProfileView } from '../../components/profile/ProfileView';
import { RestrictedProfileView } from '../../components/shield/RestrictedProfileView';
import { Loaded, showableData } from '../../components/ui/Loaded';
import { useMe } from '../../hooks/useMe';
import { useProfile } from '../../hooks/useProfile';
import { useProfileTexts } from '../../i18n/profile';
import type { ScreenProps } from '../../navigation/types';

export default function ProfileScreen({ route }: ScreenProps<'Profile'>): ReactElement {
  const t = useProfileTexts();
  const me = useMe();
  const query = useProfile(route.params.username);
  const shown = showableData(query);
  const menu = shown && shown.id !== me.id && me.accountType !== 'moderator' && (
    <ProfileMenu profile={shown} />
  );
  return (
    <Screen title={t('title')} actions={menu}>
      <Loaded query={query}>
        {(profile) =>
          profile.restricted ? <RestrictedProfileView profile={profile} /> : <ProfileView profile={profile} />
        }
      </Loaded>
    </Screen>
  );
}
