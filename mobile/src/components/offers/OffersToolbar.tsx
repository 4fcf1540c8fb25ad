import { roughPoint, type Point } from '@cantera/domain/geography/distance';
import { activeFilters, FIRST_RADIUS_KM } from '@cantera/domain/search/editing';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useDevicePosition, useLocating } from '../../hooks/useDevicePosition';
import { useOfferTexts } from '../../i18n/offers';
import { useSearchTexts } from '../../i18n/search';
import { palette, space } from '../../theme';
import { hasMap } from '../map/has-map';
import type { FilterProps } from '../search/filter-props';
import { FilterSheet } from '../search/FilterSheet';
import { SavedSearchesButton } from '../search/SavedSearchesButton';
import { Chip } from '../ui/Chip';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/Layout';

interface Props extends FilterProps {
  onMap: boolean;
  onSwitchView: () => void;
}

/** Stays in view over the list and the map. */
export function OffersToolbar({ onMap, onSwitchView, ...editing }: Props): ReactElement {
  const t = useOfferTexts();
  const searchText = useSearchTexts();
  const [filtering, setFiltering] = useState(false);
  const device = useDevicePosition();
  const searchAround = (point: Point): void =>
    editing.onChange({ ...roughPoint(point), radiusKm: FIRST_RADIUS_KM, region: null });
  const { locate, locating } = useLocating(searchAround);
  return (
    <Row style={styles.bar}>
      <Row grow wrap gap="none" style={styles.chips}>
        {hasMap() && (
          <Chip
            icon={onMap ? 'list' : 'map-outline'}
            label={t(onMap ? 'showList' : 'showMap')}
            onPress={onSwitchView}
          />
        )}
        {!editing.filters.radiusKm && (
          <Chip
            icon="locate"
            label={t('nearMe')}
            disabled={locating}
            onPress={() => (device ? searchAround(device) : locate())}
          />
        )}
      </Row>
      <SavedSearchesButton />
      <IconButton
        icon="options-outline"
        label={searchText('filters')}
        count={activeFilters(editing.filters).length}
        onPress={() => setFiltering(true)}
      />
      {filtering && <FilterSheet {...editing} section="all" onClose={() => setFiltering(false)} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: {
    alignItems: 'flex-start',
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: palette.hairline,
  },
  chips: { columnGap: space.sm },
});
