import { RADIUS_KM } from '@cantera/domain/geography/distance';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useMapTexts } from '../../i18n/map';
import { Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { SliderTrack } from './SliderTrack';

const STEP_KM = 5;

interface Props {
  value: number;
  /** Called at each step of a drag: debounce what it fetches. */
  onChange: (radiusKm: number) => void;
}

export function RadiusSlider({ value, onChange }: Props): ReactElement {
  const t = useMapTexts();
  const valueText = t('kilometres', { count: value });
  return (
    <Row>
      <Text variant="label">{t('radius')}</Text>
      <SliderTrack
        {...RADIUS_KM}
        step={STEP_KM}
        label={t('radius')}
        value={value}
        valueText={valueText}
        onChange={onChange}
      />
      <Text variant="label" ink="accentText" style={styles.value}>
        {valueText}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ value: { minWidth: 56, textAlign: 'right' } });
