import type { Point } from '@cantera/domain/geography/distance';

export type MapArea = { region: string } | { centre: Point; radiusKm: number };

export interface MapPin extends Point {
  id: string;
  label: string;
  /** How many things are at this spot. */
  count?: number;
  selected?: boolean;
}

export interface MapProps {
  label: string;
  /** What the map frames. A radius is drawn as a circle. */
  area: MapArea;
  pins: MapPin[];
  onPinPress?: (id: string) => void;
  onPress?: (point: Point) => void;
  /** `picture` takes no gestures, and `field` leaves the mouse wheel to the page around it. */
  use: 'picture' | 'field' | 'screen';
}
