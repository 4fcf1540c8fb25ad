import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import MapView, {
  Circle,
  Marker,
  PROVIDER_GOOGLE,
  type LatLng,
  type MapStyleElement,
  type Region,
} from 'react-native-maps';
import type { Point } from '@cantera/domain/geography/distance';
import { palette } from '../../theme';
import { boundsOf, keyOf, type Bounds } from './area-bounds';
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

export default function MapCanvas({ label, area, pins, onPinPress, onPress, use }: MapProps): ReactElement {
  const map = useRef<MapView>(null);
  const framed = toRegion(boundsOf(area, pins));
  const frame = useEffectEvent(() => map.current?.animateToRegion(framed));
  const areaKey = keyOf(area);
  // A map drops what it is told before it is ready.
  const [ready, setReady] = useState(false);
  useEffect(() => {
    if (ready) frame();
  }, [areaKey, ready]);

  const pick = ({ latitude, longitude }: LatLng): void => onPress?.({ lat: latitude, lng: longitude });
  return (
    <MapView
      ref={map}
      provider={PROVIDER_GOOGLE}
      accessibilityLabel={label}
      initialRegion={framed}
      onMapReady={() => setReady(true)}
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
      {pins.map((pin) => (
        <Marker
          // Android does not repaint a marker whose colour changes.
          key={`${pin.id} ${pin.selected}`}
          coordinate={toLatLng(pin)}
          accessibilityLabel={pin.label}
          pinColor={pin.selected ? palette.info : palette.accent}
          onPress={() => onPinPress?.(pin.id)}
        />
      ))}
    </MapView>
  );
}
