import { regionOf } from '@cantera/domain/catalog/regions';
import { CITIES, REGION_OUTLINES } from '@cantera/domain/geography/outlines';
import { regionsIn } from '@cantera/domain/search/filters';
import {
  circle,
  circleMarker,
  divIcon,
  geoJSON,
  layerGroup,
  marker,
  type LayerGroup,
  type Map as LeafletMap,
  type Marker,
} from 'leaflet';
import { palette, TOUCH_TARGET, typeScale } from '../../theme';
import type { PinCluster } from './clusters';
import type { MapArea } from './map-props';

/** The room in pixels that a city's name keeps to itself. */
const NAME_BOX = { x: 96, y: 30 };
const LARGEST_FIRST = [...CITIES].sort((a, b) => b.population - a.population);

/** Leaflet reads a string as HTML, so text reaches it only inside an element. */
function element(text: string, style: Partial<CSSStyleDeclaration>): HTMLElement {
  const made = Object.assign(document.createElement('div'), { textContent: text });
  Object.assign(made.style, { fontFamily: typeScale.tag.fontFamily, fontSize: '12px' }, style);
  return made;
}

const MID_ATLANTIC_LNG = -40;

/** Only a country on the map's side of the ocean is drawn, which halves the work. */
const isInCountryShown = (map: LeafletMap, region: string): boolean =>
  regionOf(region).country === 'MX'
    ? map.getBounds().getWest() < MID_ATLANTIC_LNG
    : map.getBounds().getEast() > MID_ATLANTIC_LNG;

export function areaLayer(map: LeafletMap, area: MapArea): LayerGroup {
  const land = geoJSON(REGION_OUTLINES, {
    filter: ({ properties }) => isInCountryShown(map, properties.code),
    interactive: false,
    style: { color: palette.mapBorder, weight: 1, fillColor: palette.mapLand, fillOpacity: 1 },
  });
  const accent = { color: palette.accent, weight: 1.5, fillOpacity: 0.06 };
  if ('region' in area) {
    const isFramed = ({ properties }: { properties: { code: string } }): boolean =>
      regionsIn(area.region).includes(properties.code);
    return layerGroup([
      land,
      geoJSON(REGION_OUTLINES, { interactive: false, filter: isFramed, style: accent }),
    ]);
  }
  const here = { radius: 6, color: palette.text, weight: 2, fillColor: palette.info, fillOpacity: 1 };
  return layerGroup([
    land,
    circle(area.centre, {
      ...accent,
      interactive: false,
      radius: area.radiusKm * 1000,
      className: 'map-radius',
    }),
    circleMarker(area.centre, { ...here, interactive: false }),
  ]);
}

/** The largest cities whose names do not overlap at the map's zoom. */
export function cityLayer(map: LeafletMap): LayerGroup {
  const taken: { x: number; y: number }[] = [];
  const names = LARGEST_FIRST.flatMap((city) => {
    if (!isInCountryShown(map, city.region)) return [];
    const at = map.project(city);
    if (taken.some(({ x, y }) => Math.abs(x - at.x) < NAME_BOX.x && Math.abs(y - at.y) < NAME_BOX.y))
      return [];
    taken.push(at);
    const html = element(city.name, { color: palette.muted, textAlign: 'center', whiteSpace: 'nowrap' });
    html.ariaHidden = 'true';
    const icon = divIcon({ html, className: '', iconSize: [200, 16], iconAnchor: [100, -12] });
    return [
      circleMarker(city, {
        interactive: false,
        radius: 2,
        stroke: false,
        fillColor: palette.muted,
        fillOpacity: 1,
      }),
      marker(city, { icon, interactive: false, keyboard: false, zIndexOffset: -1000 }),
    ];
  });
  return layerGroup(names);
}

export function clusterMarker(cluster: PinCluster, label: string, onPress?: () => void): Marker {
  const { pins, selected } = cluster;
  const size = selected || pins.length > 1 ? 32 : 24;
  const html = element(pins.length > 1 ? String(pins.length) : '', {
    display: 'grid',
    placeContent: 'center',
    boxSizing: 'border-box',
    width: `${size}px`,
    height: `${size}px`,
    margin: `${(TOUCH_TARGET - size) / 2}px`,
    border: `2px solid ${selected ? palette.text : palette.ground}`,
    borderRadius: '50%',
    background: palette.accent,
    boxShadow: `0 0 0 4px ${palette.accentGlow}`,
    color: palette.onAccent,
  });
  const icon = divIcon({ html, className: '', iconSize: [TOUCH_TARGET, TOUCH_TARGET] });
  const pressable = onPress !== undefined;
  const made = marker(cluster, {
    icon,
    title: label,
    interactive: pressable,
    keyboard: pressable,
    zIndexOffset: selected ? 1000 : 0,
  });
  if (pressable) {
    made.on('add', () => made.getElement()?.setAttribute('aria-label', label));
    made
      .on('click', onPress)
      .on('keypress', ({ originalEvent }) => ['Enter', ' '].includes(originalEvent.key) && onPress());
  }
  return made;
}
