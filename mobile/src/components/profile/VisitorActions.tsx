import type { ProfilePage } from '@cantera/domain/profiles/replies';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { useMe } from '../../hooks/useMe';
import { MessageButton } from '../chat/MessageButton';
import { FollowButton } from '../posts/FollowButton';
import { RevokeBadgeButton } from '../staff/RevokeBadgeButton';
import { Row } from '../ui/Layout';
import { ProspectButtons } from '../watchlist/ProspectButtons';

/** Below this width, a club's four buttons leave no room for an icon beside a word. */
const ROOM_FOR_FOUR = 384;

export function VisitorActions({ profile }: { profile: ProfilePage }): ReactElement {
  const { accountType } = useMe();
  const isTight = useWindowDimensions().width < ROOM_FOR_FOUR && accountType === 'club';
  if (accountType === 'moderator') return <RevokeBadgeButton account={profile} />;
  return (
    <Row>
      <MessageButton userId={profile.id} wordsOnly={isTight} />
      <FollowButton profile={profile} wordsOnly={isTight} />
      <ProspectButtons card={profile} />
    </Row>
  );
}
