import type { Point } from '@cantera/domain/geography/distance';
import type { Place } from '@cantera/domain/matching/replies';
import { api } from './api';

export const fetchPlace = (point: Point): Promise<Place> => api.get('/place', point);
