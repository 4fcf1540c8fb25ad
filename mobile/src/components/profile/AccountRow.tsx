import type { Card } from '@cantera/domain/profiles/replies';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useCatalog } from '../../hooks/useCatalog';
import { useSportTexts } from '../../i18n/sport';
import { dotted } from '../../utils/text';
import { Avatar } from '../ui/Avatar';
import { ListRow, type ListRowProps } from '../ui/ListRow';
import { AccountName } from './AccountName';

/** A person or club in a list. Unless told otherwise, a tap opens the profile. */
export function AccountRow({ card, ...row }: { card: Card } & Partial<ListRowProps>): ReactElement {
  const t = useSportTexts();
  const labels = useCatalog();
  const navigation = useNavigation();
  const place =
    card.distanceKm === undefined ? labels.region(card.region) : t('km', { count: card.distanceKm });
  return (
    <ListRow
      leading={<Avatar account={card} />}
      title={<AccountName account={card} />}
      subtitle={dotted(
        labels.occupation(card),
        card.age !== undefined && t('years', { count: card.age }),
        place,
      )}
      onPress={() => navigation.navigate('Profile', { username: card.username })}
      {...row}
    />
  );
}
