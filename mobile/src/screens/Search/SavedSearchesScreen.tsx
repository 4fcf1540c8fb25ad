import { MOST_SAVED_SEARCHES } from '@cantera/domain/matching/limits';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Screen } from '../../components/layout/Screen';
import { SavedSearchRow } from '../../components/search/SavedSearchRow';
import { NothingHere } from '../../components/ui/NothingHere';
import { PagedList } from '../../components/ui/PagedList';
import { Text } from '../../components/ui/Text';
import { useSavedSearches } from '../../hooks/useSavedSearches';
import { useSavedSearchTexts } from '../../i18n/saved-searches';
import { space } from '../../theme';

export default function SavedSearchesScreen(): ReactElement {
  const t = useSavedSearchTexts();
  const searches = useSavedSearches();
  const used = searches.data?.pages[0]?.items.length ?? 0;
  return (
    <Screen title={t('title')}>
      <PagedList
        query={searches}
        renderItem={(search) => <SavedSearchRow search={search} />}
        empty={<NothingHere icon="albums-outline" title={t('emptyTitle')} hint={t('emptyHint')} />}
        footer={
          <Text variant="caption" ink="muted" centered style={styles.used}>
            {t('used', { used, most: MOST_SAVED_SEARCHES })}
          </Text>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ used: { padding: space.md } });
