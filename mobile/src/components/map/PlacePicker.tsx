import { regionOf } from '@cantera/domain/catalog/regions';
import type { Point } from '@cantera/domain/geography/distance';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useLocating } from '../../hooks/useDevicePosition';
import { useMapTexts } from '../../i18n/map';
import { Button } from '../ui/Button';
import { Column, Row } from '../ui/Layout';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';
import { hasMap } from './has-map';
import { MapFrame } from './MapFrame';

interface Props {
  /** The region that the map starts on. */
  region: string;
  value: Point | null;
  onChange: (point: Point) => void;
}

/** A map that takes a tap. It loads on demand, and the two buttons choose a place without it. */
export function PlacePicker({ region, value, onChange }: Props): ReactElement {
  const t = useMapTexts();
  const { locate, locating } = useLocating(onChange);
  const { lat, lng } = regionOf(region);
  return (
    <Column gap="sm">
      {hasMap() ? (
        <MapFrame
          use="field"
          label={t('pickerMap')}
          area={{ region }}
          pins={value ? [{ lat: value.lat, lng: value.lng, id: 'place', label: t('chosenPlace') }] : []}
          onPress={onChange}
          style={styles.map}
        />
      ) : (
        <Notice message={t('pickWithoutMap')} />
      )}
      <Row>
        <Button
          grow
          compact
          variant="secondary"
          icon="locate"
          label={t('useMyPosition')}
          busy={locating}
          onPress={locate}
        />
        <Button
          grow
          compact
          variant="secondary"
          icon="business-outline"
          label={t('useCapital')}
          onPress={() => onChange({ lat, lng })}
        />
      </Row>
      {value && (
        <Text variant="caption" ink="muted" aria-live="polite">
          {t('placedAt', { latitude: value.lat.toFixed(3), longitude: value.lng.toFixed(3) })}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ map: { height: 260 } });
