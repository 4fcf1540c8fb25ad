import type { ProfilePage } from '@cantera/domain/profiles/replies';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useMe } from '../../hooks/useMe';
import { useProfileTexts } from '../../i18n/profile';
import { space } from '../../theme';
import { MessageButton } from '../chat/MessageButton';
import { CareerSection } from '../history/CareerSection';
import { OpensLeft } from '../plans/OpensLeft';
import { FollowButton } from '../posts/FollowButton';
import { ProfilePosts } from '../posts/ProfilePosts';
import { FigureStrip } from '../ui/FigureStrip';
import { Column, Row } from '../ui/Layout';
import { OwnActions } from './OwnActions';
import { ProfileHeader } from './ProfileHeader';
import { SportFacts } from './SportFacts';

/** A whole profile, one's own or another's. */
export function ProfileView({ profile }: { profile: ProfilePage }): ReactElement {
  const t = useProfileTexts();
  const navigation = useNavigation();
  const me = useMe();
  const own = profile.id === me.id;
  const member = me.accountType !== 'moderator';
  const opening = (list: 'followers' | 'following'): (() => void) | undefined =>
    member ? () => navigation.navigate('FollowList', { userId: profile.id, list }) : undefined;

  const header = (
    <Column style={styles.header}>
      <ProfileHeader profile={profile} />
      {own && <OwnActions />}
      {!own && member && (
        <Row>
          <MessageButton userId={profile.id} />
          <FollowButton profile={profile} />
        </Row>
      )}
      {me.accountType === 'club' && profile.accountType !== 'club' && <OpensLeft />}
      <FigureStrip
        figures={[
          {
            label: t('followers', { count: profile.followerCount }),
            value: profile.followerCount,
            onPress: opening('followers'),
          },
          { label: t('following'), value: profile.followingCount, onPress: opening('following') },
        ]}
      />
      <SportFacts profile={profile} />
      <CareerSection profile={profile} />
    </Column>
  );
  return <ProfilePosts profile={profile} header={header} />;
}

const styles = StyleSheet.create({ header: { padding: space.md } });
