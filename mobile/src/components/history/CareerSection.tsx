import type { ProfilePage } from '@cantera/domain/profiles/replies';
import type { ReactElement } from 'react';

/** Timeline, trophies and stats on a profile; a club's cabinet and members. */
export function CareerSection(_props: { profile: ProfilePage }): ReactElement | null {
  return null;
}
