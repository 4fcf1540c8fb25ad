import { regionOf } from '@cantera/domain/catalog/regions';
import { pointOf } from '@cantera/domain/geography/distance';
import { removing } from '@cantera/domain/search/editing';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { usePlace } from '../../hooks/usePlace';
import { useSearchTexts } from '../../i18n/search';
import { space } from '../../theme';
import { Button } from '../ui/Button';
import { Column } from '../ui/Layout';
import { Text } from '../ui/Text';
import type { FilterProps } from './filter-props';

/** Ends a search by distance with the way to those who share no location: the region that holds its centre. */
export function RegionLink({ filters, onChange }: FilterProps): ReactElement | null {
  const t = useSearchTexts();
  const region = usePlace(pointOf(filters))?.region;
  if (!region) return null;
  return (
    <Column gap="xs" style={styles.link}>
      <Text variant="small" ink="muted" centered>
        {t('radiusHint')}
      </Text>
      <Button
        variant="ghost"
        icon="map-outline"
        label={t('searchRegion', { region: regionOf(region).name })}
        onPress={() => onChange({ ...removing('radius'), region })}
      />
    </Column>
  );
}

const styles = StyleSheet.create({ link: { padding: space.md } });
