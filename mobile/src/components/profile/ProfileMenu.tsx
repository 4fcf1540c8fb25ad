import type { OpenedProfile } from '@cantera/domain/profiles/replies';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useBlockAccount } from '../../hooks/useBlockAccount';
import { useProfileTexts } from '../../i18n/profile';
import { MenuButton } from '../ui/MenuButton';

export function ProfileMenu({ profile }: { profile: OpenedProfile }): ReactElement {
  const t = useProfileTexts();
  const navigation = useNavigation();
  const blockAccount = useBlockAccount();
  const report = (): void => navigation.navigate('Report', { targetType: 'user', targetId: profile.id });
  const block = async (): Promise<void> => {
    if ((await blockAccount(profile)) && navigation.isFocused()) navigation.goBack();
  };
  return (
    <MenuButton
      title={profile.displayName}
      actions={[
        { label: t('report'), icon: 'flag-outline', onPress: report },
        { label: t('block'), icon: 'ban-outline', destructive: true, onPress: () => void block() },
      ]}
    />
  );
}
