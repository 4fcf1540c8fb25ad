import type { RestrictedProfile } from '@cantera/domain/profiles/replies';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useMe } from '../../hooks/useMe';
import { useShieldTexts } from '../../i18n/shield';
import { space } from '../../theme';
import { FollowButton } from '../posts/FollowButton';
import { AccountName } from '../profile/AccountName';
import { Avatar } from '../ui/Avatar';
import { Column, Row } from '../ui/Layout';
import { NothingHere } from '../ui/NothingHere';
import { Text } from '../ui/Text';

/** A minor's profile as an outsider gets it, with the ways into their circle. */
export function RestrictedProfileView({ profile }: { profile: RestrictedProfile }): ReactElement {
  const t = useShieldTexts();
  const navigation = useNavigation();
  const isClub = useMe().accountType === 'club';
  const wayIn = isClub ? 'forClub' : profile.following ? 'forFollower' : 'forPerson';
  return (
    <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
      <Row gap="md">
        <Avatar account={profile} size={88} />
        <Column grow gap="xs">
          <AccountName account={profile} variant="title" whole />
          <Text variant="small" ink="muted">
            @{profile.username}
          </Text>
        </Column>
      </Row>
      <Row>
        <FollowButton profile={profile} />
      </Row>
      <NothingHere
        icon="lock-closed-outline"
        title={t('title')}
        hint={`${t('why')} ${t(wayIn)}`}
        action={
          isClub ? { label: t('getVerified'), onPress: () => navigation.navigate('Verification') } : undefined
        }
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { padding: space.md, gap: space.md } });
