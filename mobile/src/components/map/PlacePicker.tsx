import type { Point } from '@cantera/domain/geography/distance';
import type { ReactElement } from 'react';

interface Props {
  /** The region that the map starts on. */
  region: string;
  value: Point | null;
  onChange: (point: Point) => void;
}

/** A map that takes a tap. It loads on demand. */
export function PlacePicker(_props: Props): ReactElement | null {
  return null;
}
