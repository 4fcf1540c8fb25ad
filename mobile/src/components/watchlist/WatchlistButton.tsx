import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useWatchTexts } from '../../i18n/watchlist';
import { IconButton } from '../ui/IconButton';

export function WatchlistButton(): ReactElement {
  const t = useWatchTexts();
  const navigation = useNavigation();
  return (
    <IconButton icon="bookmark-outline" label={t('title')} onPress={() => navigation.navigate('Watchlist')} />
  );
}
