import type { Point } from '@cantera/domain/geography/distance';
import Supercluster from 'supercluster';
import { TOUCH_TARGET } from '../../theme';
import type { MapPin } from './map-props';

/** Both maps draw the world 256 points wide at zoom 0. */
export const WORLD_POINTS = 256;
/** Pins that still cover each other here, such as one club's, stay together. */
export const CLOSEST_ZOOM = 13;

export interface PinCluster extends Point {
  pins: MapPin[];
  selected: boolean;
  /** The zoom at which it comes apart, if it ever does. */
  splitsAt?: number;
}

/** Groups the pins that would cover each other at a zoom. A pin alone is a cluster of one. */
export function clusterPins(pins: MapPin[], zoom: number): PinCluster[] {
  const index = new Supercluster<MapPin>({
    radius: TOUCH_TARGET,
    extent: WORLD_POINTS,
    maxZoom: CLOSEST_ZOOM,
  });
  index.load(
    pins.map((pin) => ({
      type: 'Feature',
      properties: pin,
      geometry: { type: 'Point', coordinates: [pin.lng, pin.lat] },
    })),
  );
  return index
    .getClusters([-180, -90, 180, 90], Math.min(zoom, CLOSEST_ZOOM))
    .map(({ geometry, properties }) => {
      const [lng = 0, lat = 0] = geometry.coordinates;
      if (!('cluster_id' in properties))
        return { lat, lng, pins: [properties], selected: !!properties.selected };
      const members = index.getLeaves(properties.cluster_id, Infinity).map((leaf) => leaf.properties);
      const splitsAt = index.getClusterExpansionZoom(properties.cluster_id);
      return {
        lat,
        lng,
        pins: members,
        selected: members.some(({ selected }) => selected),
        ...(splitsAt <= CLOSEST_ZOOM && { splitsAt }),
      };
    });
}

export const labelOf = ({ pins }: PinCluster, countText: (count: number) => string): string =>
  pins.length > 1 ? countText(pins.length) : (pins[0]?.label ?? '');
