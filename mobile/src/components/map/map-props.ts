import type { Point } from '@cantera/domain/geography/distance';

/** `region` is one code, or several with commas between them. */
export type MapArea = { region: string } | { centre: Point; radiusKm: number };

export interface MapPin extends Point {
  id: string;
  label: string;
  selected?: boolean;
}

export interface MapProps {
  label: string;
  /** What the map frames. A radius is drawn as a circle. */
  area: MapArea;
  pins: MapPin[];
  /** Gets one pin, or several that no zoom would part. A tap on any other cluster zooms in. */
  onPinsPress?: (ids: string[]) => void;
  onPress?: (point: Point) => void;
  /** `picture` takes no gestures, and `field` leaves the mouse wheel to the page around it. */
  use: 'picture' | 'field' | 'screen';
}
