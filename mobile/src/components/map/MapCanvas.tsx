import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import MapView, {
  Circle,
  PROVIDER_GOOGLE,
  type LatLng,
  type MapStyleElement,
  type Region,
} from 'react-native-maps';
import type { Point } from '@cantera/domain/geography/distance';
import { palette } from '../../theme';
import { boundsOf, keyOf, type Bounds } from './area-bounds';
import { ClusterMarker } from './ClusterMarker';
import { clusterPins, WORLD_POINTS, type PinCluster } from './clusters';
import type { MapProps } from './map-props';

const MARGIN = 1.1;

const DARK: MapStyleElement[] = [
  { elementType: 'geometry', stylers: [{ color: palette.mapLand }] },
  { elementType: 'labels.text.fill', stylers: [{ color: palette.muted }] },
  { elementType: 'labels.text.stroke', stylers: [{ color: palette.ground }] },
  { featureType: 'road', elementType: 'geometry', stylers: [{ color: palette.mapBorder }] },
  { featureType: 'water', elementType: 'geometry', stylers: [{ color: palette.mapSea }] },
];

const toLatLng = ({ lat, lng }: Point): LatLng => ({ latitude: lat, longitude: lng });

const toRegion = ({ south, west, north, east }: Bounds): Region => ({
  latitude: (south + north) / 2,
  longitude: (west + east) / 2,
  latitudeDelta: (north - south) * MARGIN,
  longitudeDelta: (east - west) * MARGIN,
});

const zoomOf = (shownDegrees: number, width: number): number =>
  Math.log2((360 * width) / (WORLD_POINTS * shownDegrees));

export default function MapCanvas({ label, area, pins, onPinsPress, onPress, use }: MapProps): ReactElement {
  const map = useRef<MapView>(null);
  const framed = toRegion(boundsOf(area, pins));
  const frame = useEffectEvent(() => map.current?.animateToRegion(framed));
  const areaKey = keyOf(area);
  // A map drops what it is told before it is ready.
  const [ready, setReady] = useState(false);
  useEffect(() => {
    if (ready) frame();
  }, [areaKey, ready]);

  const { width } = useWindowDimensions();
  const [shownDegrees, setShownDegrees] = useState(framed.longitudeDelta);
  const press = (cluster: PinCluster): void =>
    cluster.splitsAt
      ? // A little past the zoom that parts it, which the map's rounding could otherwise miss.
        map.current?.animateCamera({ center: toLatLng(cluster), zoom: cluster.splitsAt + 0.25 })
      : onPinsPress?.(cluster.pins.map(({ id }) => id));

  const pick = ({ latitude, longitude }: LatLng): void => onPress?.({ lat: latitude, lng: longitude });
  return (
    <MapView
      ref={map}
      provider={PROVIDER_GOOGLE}
      accessibilityLabel={label}
      initialRegion={framed}
      onMapReady={() => setReady(true)}
      onRegionChangeComplete={({ longitudeDelta }) => setShownDegrees(longitudeDelta)}
      customMapStyle={DARK}
      scrollEnabled={use !== 'picture'}
      zoomEnabled={use !== 'picture'}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onPress={({ nativeEvent }) => nativeEvent.action !== 'marker-press' && pick(nativeEvent.coordinate)}
      // A tap on a named place, such as a stadium, does not reach `onPress`.
      onPoiClick={({ nativeEvent }) => pick(nativeEvent.coordinate)}
      style={StyleSheet.absoluteFill}
    >
      {'centre' in area && (
        <Circle
          center={toLatLng(area.centre)}
          radius={area.radiusKm * 1000}
          strokeColor={palette.accent}
          fillColor={palette.accentWash}
        />
      )}
      {clusterPins(pins, zoomOf(shownDegrees, width)).map((cluster) => (
        <ClusterMarker
          // Android does not repaint a marker whose colour or count changes.
          key={`${cluster.pins[0]?.id} ${cluster.pins.length} ${cluster.selected}`}
          cluster={cluster}
          onPress={() => press(cluster)}
        />
      ))}
    </MapView>
  );
}
