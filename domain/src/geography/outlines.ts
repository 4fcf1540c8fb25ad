import type { FeatureCollection, MultiPolygon, Polygon } from 'geojson';
import cities from './data/cities.json';
import outlines from './data/region-outlines.json';

export interface City {
  name: string;
  region: string;
  lat: number;
  lng: number;
  /** Dated: good for ranking labels, not for quoting. */
  population: number;
}

export const CITIES: City[] = cities;
export const REGION_OUTLINES = outlines as FeatureCollection<Polygon | MultiPolygon, { code: string }>;
