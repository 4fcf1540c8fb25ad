import type { Branch, Level, Role, Sport } from '../catalog/enums';

export interface SearchFilters {
  q?: string;
  sport?: Sport;
  role?: Role;
  position?: string;
  specialty?: string;
  ageMin?: number;
  ageMax?: number;
  region?: string;
  lat?: number;
  lng?: number;
  radiusKm?: number;
  category?: string;
  level?: Level;
  branch?: Branch;
  available?: boolean;
  verified?: boolean;
  federated?: boolean;
  confirmed?: boolean;
  hasTitle?: boolean;
  playedAt?: string;
}

export const SEARCH_AGES = { min: 0, max: 120 } as const;
