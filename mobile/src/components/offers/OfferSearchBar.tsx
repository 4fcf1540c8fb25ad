import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useCatalog } from '../../hooks/useCatalog';
import { useLocating } from '../../hooks/useDevicePosition';
import type { OfferFilters, OfferSearch } from '../../hooks/useOfferSearch';
import { useOfferTexts } from '../../i18n/offers';
import { useSportTexts } from '../../i18n/sport';
import { palette, space, TOUCH_TARGET } from '../../theme';
import { RadiusSlider } from '../form/RadiusSlider';
import { Button } from '../ui/Button';
import { Chip } from '../ui/Chip';
import { Column, Row } from '../ui/Layout';
import { Fact } from './Fact';

interface Props {
  search: OfferSearch;
  onOpenFilters: () => void;
  /** Stays in view beside the filters. */
  trailing: ReactNode;
}

/** The filters in force, each removed by a tap, over the radius or the region. */
export function OfferSearchBar({ search, onOpenFilters, trailing }: Props): ReactElement {
  const t = useOfferTexts();
  const names = useSportTexts();
  const labels = useCatalog();
  const { filters, setFilters, area } = search;
  const { sport, role, level, branch } = filters;
  const clearRegion = (): void => setFilters({ ...filters, region: null });
  const { locate, locating } = useLocating(clearRegion);

  const inForce: [label: string | null | undefined, removal: OfferFilters][] = [
    [sport && labels.sport(sport), { sport: null, position: null, category: null }],
    [role && names(role), { role: null }],
    [sport && labels.position(sport, filters.position), { position: null }],
    [sport && labels.category(sport, filters.category), { category: null }],
    [level && names(level), { level: null }],
    [branch && names(branch), { branch: null }],
    [labels.region(filters.region), { region: null }],
  ];
  return (
    <Column gap="none" style={styles.bar}>
      <Row style={styles.filters}>
        <Row grow wrap gap="none" style={styles.chips}>
          <Chip icon="options-outline" label={t('filters')} onPress={onOpenFilters} />
          {inForce.map(
            ([label, removal]) =>
              label && (
                <Chip
                  key={Object.keys(removal)[0]}
                  selected
                  label={label}
                  aria-label={t('removeFilter', { name: label })}
                  trailingIcon="close"
                  onPress={() => setFilters({ ...filters, ...removal })}
                />
              ),
          )}
        </Row>
        {trailing}
      </Row>
      {area && 'centre' in area && <RadiusSlider value={search.radiusKm} onChange={search.setRadiusKm} />}
      {area && 'region' in area && (
        <Row style={styles.region}>
          <Fact
            icon="location-outline"
            ink="text"
            text={t('inRegion', { region: labels.region(area.region) ?? '' })}
          />
          <Button
            compact
            variant="ghost"
            icon="locate"
            label={t('nearMe')}
            busy={locating}
            onPress={search.hasPosition ? clearRegion : locate}
          />
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: 2 * TOUCH_TARGET,
    paddingHorizontal: space.md,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: palette.hairline,
  },
  filters: { alignItems: 'flex-start' },
  chips: { columnGap: space.sm },
  region: { justifyContent: 'space-between' },
});
