import { USERNAME_PATTERN } from '@cantera/domain/accounts/username';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useSearchTexts } from '../../i18n/search';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';

/** The way to a team-mate whom no search lists. It shows whether or not the name exists, and so tells nothing. */
export function OpenUsernameRow({ typed }: { typed: string }): ReactElement | null {
  const t = useSearchTexts();
  const navigation = useNavigation();
  const text = typed.trim().toLowerCase();
  const username = text.slice(1);
  if (!text.startsWith('@') || !USERNAME_PATTERN.test(username)) return null;
  return (
    <ListRow
      icon="at"
      title={t('openUsername', { username })}
      trailing={<Icon name="chevron-forward" ink="muted" />}
      onPress={() => navigation.navigate('Profile', { username })}
    />
  );
}
