import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useSavedSearches } from '../../hooks/useSavedSearches';
import { useSavedSearchTexts } from '../../i18n/saved-searches';
import { IconButton } from '../ui/IconButton';

/** Its badge counts the new matches of them all. */
export function SavedSearchesButton(): ReactElement {
  const t = useSavedSearchTexts();
  const navigation = useNavigation();
  const searches = useSavedSearches().data?.pages[0]?.items ?? [];
  return (
    <IconButton
      icon="albums-outline"
      label={t('title')}
      count={searches.reduce((total, { newCount }) => total + newCount, 0)}
      onPress={() => navigation.navigate('SavedSearches')}
    />
  );
}
