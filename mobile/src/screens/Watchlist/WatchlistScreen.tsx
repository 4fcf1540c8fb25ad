import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { PeopleList } from '../../components/comparison/PeopleList';
import { Screen } from '../../components/layout/Screen';
import { NothingHere } from '../../components/ui/NothingHere';
import { useIsWide } from '../../hooks/useIsWide';
import { useWatchlist } from '../../hooks/useWatchlist';
import { useWatchTexts } from '../../i18n/watchlist';

export default function WatchlistScreen(): ReactElement {
  const t = useWatchTexts();
  const navigation = useNavigation();
  const query = useWatchlist();
  const search = (): void => navigation.navigate('Tabs', { screen: 'SearchTab' }, { pop: true });
  return (
    <Screen wide={useIsWide()} title={t('title')}>
      <PeopleList
        label={t('title')}
        query={query}
        empty={
          <NothingHere
            icon="bookmark-outline"
            title={t('empty')}
            hint={t('emptyHint')}
            action={{ label: t('findPeople'), onPress: search }}
          />
        }
      />
    </Screen>
  );
}
