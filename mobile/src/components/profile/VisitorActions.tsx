import type { ProfilePage } from '@cantera/domain/profiles/replies';
import type { ReactElement } from 'react';
import { useMe } from '../../hooks/useMe';
import { MessageButton } from '../chat/MessageButton';
import { FollowButton } from '../posts/FollowButton';
import { RevokeBadgeButton } from '../staff/RevokeBadgeButton';
import { Row } from '../ui/Layout';
import { ProspectButtons } from '../watchlist/ProspectButtons';

export function VisitorActions({ profile }: { profile: ProfilePage }): ReactElement {
  if (useMe().accountType === 'moderator') return <RevokeBadgeButton account={profile} />;
  return (
    <Row>
      <MessageButton userId={profile.id} />
      <FollowButton profile={profile} />
      <ProspectButtons card={profile} />
    </Row>
  );
}
