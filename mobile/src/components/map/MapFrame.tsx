import { Component, type ReactElement, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View, type ViewStyle } from 'react-native';
import { useCommonTexts } from '../../i18n/common';
import { useMapTexts } from '../../i18n/map';
import { palette, radius } from '../../theme';
import { loadedOnDemand } from '../ui/loaded-on-demand';
import { Text } from '../ui/Text';
import type { MapProps } from './map-props';

function Waiting(): ReactElement {
  return <ActivityIndicator aria-label={useCommonTexts()('loading')} color={palette.accent} />;
}

const MapCanvas = loadedOnDemand(() => import('./MapCanvas'), Waiting).Component;

/** A map that crashes, or cannot be downloaded, takes nothing else with it. */
class MapBoundary extends Component<{ fallback: ReactNode; children: ReactNode }, { failed: boolean }> {
  state = { failed: false };

  static getDerivedStateFromError(): { failed: boolean } {
    return { failed: true };
  }

  render(): ReactNode {
    return this.state.failed ? this.props.fallback : this.props.children;
  }
}

/** Loads the platform's map on demand. Draw it only where `hasMap()`. */
export function MapFrame({ style, ...map }: MapProps & { style: ViewStyle }): ReactElement {
  const t = useMapTexts();
  const failure = (
    <Text ink="muted" centered>
      {t('unavailable')}
    </Text>
  );
  return (
    <View style={[styles.frame, map.use !== 'screen' && styles.rounded, style]}>
      <MapBoundary fallback={failure}>
        <MapCanvas {...map} />
      </MapBoundary>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { justifyContent: 'center', overflow: 'hidden', backgroundColor: palette.mapSea },
  rounded: { borderRadius: radius.md, borderWidth: 1, borderColor: palette.hairline },
});
