import { homeRegion } from '@cantera/domain/catalog/regions';
import { pointOf } from '@cantera/domain/geography/distance';
import { regionAround, removing } from '@cantera/domain/search/editing';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useMe } from '../../hooks/useMe';
import { useSearchTexts } from '../../i18n/search';
import { space } from '../../theme';
import { Button } from '../ui/Button';
import { Column } from '../ui/Layout';
import { Text } from '../ui/Text';
import type { FilterProps } from './filter-props';

/** Ends a search by distance with the way to those who share no location. */
export function RegionLink({ filters, onChange }: FilterProps): ReactElement | null {
  const t = useSearchTexts();
  const me = useMe();
  const centre = pointOf(filters);
  if (!centre) return null;
  const { code, name } = regionAround(centre, homeRegion({ ...me, region: filters.region ?? me.region }));
  return (
    <Column gap="xs" style={styles.link}>
      <Text variant="small" ink="muted" centered>
        {t('radiusHint')}
      </Text>
      <Button
        variant="ghost"
        icon="map-outline"
        label={t('searchRegion', { region: name })}
        onPress={() => onChange({ ...removing('radius'), region: code })}
      />
    </Column>
  );
}

const styles = StyleSheet.create({ link: { padding: space.md } });
