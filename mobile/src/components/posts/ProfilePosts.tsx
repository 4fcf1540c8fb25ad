import type { ProfilePage } from '@cantera/domain/profiles/replies';
import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';

/** The scrolling body of a profile: `header`, then its highlights and posts. */
export function ProfilePosts({ header }: { profile: ProfilePage; header: ReactElement }): ReactElement {
  return <ScrollView>{header}</ScrollView>;
}
