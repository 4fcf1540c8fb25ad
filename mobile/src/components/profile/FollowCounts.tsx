import type { ProfilePage } from '@cantera/domain/profiles/replies';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useMe } from '../../hooks/useMe';
import { useProfileTexts } from '../../i18n/profile';
import { FigureStrip } from '../ui/FigureStrip';

export function FollowCounts({ profile }: { profile: ProfilePage }): ReactElement {
  const t = useProfileTexts();
  const navigation = useNavigation();
  const isMember = useMe().accountType !== 'moderator';
  const { id: userId, followerCount, followingCount } = profile;
  const opening = (list: 'followers' | 'following'): (() => void) | undefined =>
    isMember ? () => navigation.navigate('FollowList', { userId, list }) : undefined;
  return (
    <FigureStrip
      figures={[
        {
          label: t('followers', { count: followerCount }),
          value: followerCount,
          onPress: opening('followers'),
        },
        { label: t('following'), value: followingCount, onPress: opening('following') },
      ]}
    />
  );
}
