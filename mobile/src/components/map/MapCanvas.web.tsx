import { layerGroup, map as createMap, type LatLng, type Map as LeafletMap } from 'leaflet';
import 'leaflet/dist/leaflet.css';
import { useEffect, useEffectEvent, useRef, useState, type CSSProperties, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useMapTexts } from '../../i18n/map';
import { palette, space } from '../../theme';
import { IconButton } from '../ui/IconButton';
import { Column } from '../ui/Layout';
import { boundsOf, keyOf } from './area-bounds';
import { CLOSEST_ZOOM, clusterPins, labelOf, type PinCluster } from './clusters';
import { areaLayer, cityLayer, clusterMarker } from './leaflet-layers';
import type { MapProps } from './map-props';
import { MapCredits } from './MapCredits';

const ZOOMS = { minZoom: 4, maxZoom: CLOSEST_ZOOM, zoomSnap: 0.25 };

/** Leaflet over the bundled outlines and city names. It asks no host for tiles. */
export default function MapCanvas({ label, area, pins, onPinsPress, onPress, use }: MapProps): ReactElement {
  const t = useMapTexts();
  const container = useRef<HTMLDivElement>(null);
  const map = useRef<LeafletMap>(null);
  const [zoom, setZoom] = useState(0);

  const pick = useEffectEvent((spot: LatLng) => onPress?.({ lat: spot.lat, lng: spot.wrap().lng }));
  const start = useEffectEvent((element: HTMLElement) => {
    const moves = use !== 'picture';
    const made = createMap(element, {
      ...ZOOMS,
      zoomControl: false,
      attributionControl: false,
      // A zoom still in progress throws once the map is removed.
      zoomAnimation: false,
      scrollWheelZoom: use === 'screen',
      dragging: moves,
      touchZoom: moves,
      keyboard: moves,
      doubleClickZoom: use === 'screen',
    });
    let cities = layerGroup();
    made.on('zoomend', () => {
      cities.remove();
      cities = cityLayer(made).addTo(made);
      setZoom(Math.floor(made.getZoom()));
    });
    return made;
  });
  useEffect(() => {
    if (!container.current) return;
    const made = start(container.current);
    made.on('click', ({ latlng }) => pick(latlng));
    made.on('keypress', ({ originalEvent }) => originalEvent.key === 'Enter' && pick(made.getCenter()));
    // A screen under another has no size, and the map keeps the one it had.
    const resizing = new ResizeObserver(() => made.getContainer().clientWidth > 0 && made.invalidateSize());
    resizing.observe(container.current);
    map.current = made;
    return () => {
      resizing.disconnect();
      made.remove();
    };
  }, []);

  const drawArea = useEffectEvent((on: LeafletMap) => {
    const { south, west, north, east } = boundsOf(area, pins);
    on.fitBounds(
      [
        [south, west],
        [north, east],
      ],
      { padding: [space.md, space.md], animate: false },
    );
    return areaLayer(on, area).addTo(on);
  });
  const areaKey = keyOf(area);
  useEffect(() => {
    const layer = map.current && drawArea(map.current);
    return () => void layer?.remove();
  }, [areaKey]);

  const press = useEffectEvent((cluster: PinCluster) =>
    cluster.splitsAt
      ? map.current?.setView(cluster, cluster.splitsAt)
      : onPinsPress?.(cluster.pins.map(({ id }) => id)),
  );
  const drawPins = useEffectEvent((on: LeafletMap) => {
    const markers = clusterPins(pins, on.getZoom()).map((cluster) => {
      const name = labelOf(cluster, (count) => t('pinsHere', { count }));
      return clusterMarker(cluster, name, onPinsPress && (() => press(cluster)));
    });
    return layerGroup(markers).addTo(on);
  });
  const pinsKey = JSON.stringify(pins);
  useEffect(() => {
    const layer = map.current && drawPins(map.current);
    return () => void layer?.remove();
  }, [pinsKey, zoom]);

  return (
    <>
      <div ref={container} role="group" aria-label={label} style={canvas} />
      {use !== 'picture' && (
        <Column gap="xs" style={styles.zoom}>
          <IconButton
            icon="add"
            label={t('zoomIn')}
            onPress={() => map.current?.zoomIn()}
            style={styles.button}
          />
          <IconButton
            icon="remove"
            label={t('zoomOut')}
            onPress={() => map.current?.zoomOut()}
            style={styles.button}
          />
        </Column>
      )}
      <MapCredits />
    </>
  );
}

const canvas: CSSProperties = { position: 'absolute', inset: 0, zIndex: 0, background: palette.mapSea };

const styles = StyleSheet.create({
  zoom: { position: 'absolute', top: space.sm, right: space.sm },
  button: { backgroundColor: palette.raised },
});
