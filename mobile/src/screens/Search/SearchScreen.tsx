import { activeFilters } from '@cantera/domain/search/editing';
import { useRoute } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { PeopleList } from '../../components/comparison/PeopleList';
import { SidePane } from '../../components/comparison/SidePane';
import { Screen } from '../../components/layout/Screen';
import { NotificationBell } from '../../components/notifications/NotificationBell';
import { FilterSheet, type FilterSection } from '../../components/search/FilterSheet';
import { NameBox } from '../../components/search/NameBox';
import { NameElsewhereLink } from '../../components/search/NameElsewhereLink';
import { NoResults } from '../../components/search/NoResults';
import { OpenUsernameRow } from '../../components/search/OpenUsernameRow';
import { RegionLink } from '../../components/search/RegionLink';
import { SavedSearchesButton } from '../../components/search/SavedSearchesButton';
import { SearchHeader } from '../../components/search/SearchHeader';
import { IconButton } from '../../components/ui/IconButton';
import { Column, Row } from '../../components/ui/Layout';
import { Skeleton } from '../../components/ui/Skeleton';
import { useIsWide } from '../../hooks/useIsWide';
import { usePeopleSearch } from '../../hooks/useSearch';
import { useCommonTexts } from '../../i18n/common';
import { useSearchTexts } from '../../i18n/search';
import { space } from '../../theme';

/** The club's tab, and the screen that anyone opens over the tabs. */
export default function SearchScreen(): ReactElement {
  const t = useSearchTexts();
  const common = useCommonTexts();
  const isTab = useRoute().name === 'SearchTab';
  const isWide = useIsWide();
  const [section, setSection] = useState<FilterSection>();
  const { results, filters, hasFilters, typedName, onChange } = usePeopleSearch();
  const editing = { target: 'people', filters, onChange } as const;

  const actions = (
    <>
      <SavedSearchesButton />
      {isTab && <NotificationBell />}
    </>
  );
  const empty = (
    <NoResults {...editing} suggestion={results.data?.pages[0]?.suggestion}>
      <NameElsewhereLink filters={filters} />
      <RegionLink {...editing} />
    </NoResults>
  );
  const nameBar = (
    <Row style={styles.bar}>
      <Column grow>
        <NameBox value={typedName} onChange={(q) => onChange({ q })} />
      </Column>
      <IconButton
        icon="options-outline"
        label={t('filters')}
        count={activeFilters(filters).length}
        onPress={() => setSection('all')}
        style={styles.filtersButton}
      />
    </Row>
  );
  const header = hasFilters ? <SearchHeader {...editing} onOpen={setSection} /> : undefined;
  const list = (
    <>
      {nameBar}
      <OpenUsernameRow typed={typedName} />
      <PeopleList
        label={common('search')}
        query={results}
        header={header}
        showSport={!filters.sport}
        showBranch={!filters.branch}
        empty={results.isPlaceholderData ? <Skeleton /> : empty}
        footer={
          <>
            <NameElsewhereLink filters={filters} />
            <RegionLink {...editing} />
          </>
        }
      />
    </>
  );
  return (
    <Screen wide={isWide} title={common('search')} actions={actions}>
      {isWide ? (
        <SidePane flush pane={header}>
          {list}
        </SidePane>
      ) : (
        list
      )}
      {section && <FilterSheet {...editing} section={section} onClose={() => setSection(undefined)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: space.md, paddingVertical: space.xs },
  filtersButton: { minWidth: 54, alignSelf: 'stretch' },
});
