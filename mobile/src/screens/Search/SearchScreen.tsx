import { activeFilters, changeFilters, type FilterChanges } from '@cantera/domain/search/editing';
import { useRoute } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Screen } from '../../components/layout/Screen';
import { NotificationBell } from '../../components/notifications/NotificationBell';
import { OpensLeft } from '../../components/plans/OpensLeft';
import { FilterChips } from '../../components/search/FilterChips';
import { FilterSheet, type FilterSection } from '../../components/search/FilterSheet';
import { NameBox } from '../../components/search/NameBox';
import { NoResults } from '../../components/search/NoResults';
import { RegionLink } from '../../components/search/RegionLink';
import { ResultRow } from '../../components/search/ResultRow';
import { IconButton } from '../../components/ui/IconButton';
import { Column, Row } from '../../components/ui/Layout';
import { PagedList } from '../../components/ui/PagedList';
import { Skeleton } from '../../components/ui/Skeleton';
import { useDebounced } from '../../hooks/useDebounced';
import { useMe } from '../../hooks/useMe';
import { filtersFromParams, useSearch } from '../../hooks/useSearch';
import { useCommonTexts } from '../../i18n/common';
import { useSearchTexts } from '../../i18n/search';
import { space } from '../../theme';

/** The club's tab, which starts on its own sport, and the screen that anyone opens over the tabs. */
export default function SearchScreen(): ReactElement {
  const t = useSearchTexts();
  const common = useCommonTexts();
  const me = useMe();
  const { name: route, params } = useRoute();
  const isTab = route === 'SearchTab';
  const [typed, setTyped] = useState(() => filtersFromParams(params ?? (isTab ? { sport: me.sport } : {})));
  const [section, setSection] = useState<FilterSection>();
  const filters = changeFilters(typed, { q: useDebounced(typed.q?.trim()) });
  const query = useSearch(filters);
  const editing = {
    filters,
    onChange: (changes: FilterChanges) => setTyped((current) => changeFilters(current, changes)),
  };

  return (
    <Screen title={common('search')} actions={isTab && <NotificationBell />}>
      <Row style={styles.bar}>
        <Column grow>
          <NameBox value={typed.q ?? ''} onChange={(q) => editing.onChange({ q })} />
        </Column>
        <IconButton
          icon="options-outline"
          label={t('filters')}
          count={activeFilters(filters).length}
          onPress={() => setSection('all')}
          style={styles.filtersButton}
        />
      </Row>
      <PagedList
        query={query}
        keyboardDismissMode="on-drag"
        header={
          <>
            <FilterChips {...editing} onOpen={setSection} />
            {me.accountType === 'club' && (
              <View style={styles.bar}>
                <OpensLeft />
              </View>
            )}
          </>
        }
        renderItem={(card) => <ResultRow card={card} showSport={!filters.sport} />}
        empty={query.isPlaceholderData ? <Skeleton /> : <NoResults {...editing} />}
        footer={<RegionLink {...editing} />}
      />
      {section && (
        <FilterSheet
          section={section}
          filters={typed}
          onDone={(chosen) => {
            setTyped({ ...chosen, q: typed.q });
            setSection(undefined);
          }}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: space.md, paddingVertical: space.xs },
  filtersButton: { minWidth: 54, alignSelf: 'stretch' },
});
