import type { OpenedProfile } from '@cantera/domain/profiles/replies';
import type { ReactElement } from 'react';
import { useToggleFollow } from '../../hooks/useFollows';
import { usePostTexts } from '../../i18n/posts';
import { Button } from '../ui/Button';

export function FollowButton({
  profile,
  wordsOnly,
}: {
  profile: OpenedProfile;
  wordsOnly?: boolean;
}): ReactElement {
  const t = usePostTexts();
  const [following, toggle] = useToggleFollow(profile);
  return following ? (
    <Button
      compact
      grow
      variant="secondary"
      icon={wordsOnly ? undefined : 'checkmark'}
      label={t('following')}
      onPress={toggle}
    />
  ) : (
    <Button
      compact
      grow
      variant="outline"
      icon={wordsOnly ? undefined : 'person-add-outline'}
      label={t('follow')}
      onPress={toggle}
    />
  );
}
