import type { ProfilePage } from '@cantera/domain/profiles/replies';
import type { ReactElement } from 'react';

export function FollowButton(_props: { profile: ProfilePage }): ReactElement | null {
  return null;
}
