import { roughPoint, type Point } from '@cantera/domain/geography/distance';
import type { Place } from '@cantera/domain/matching/replies';
import { skipToken, useQuery } from '@tanstack/react-query';
import { fetchPlace } from '../services/places';
import { queryKeys } from '../services/query-keys';

/** The region and nearest city of a point. Undefined until the server has said. */
export function usePlace(point: Point | null): Place | undefined {
  const rough = point && roughPoint(point);
  return useQuery({
    queryKey: queryKeys.place(rough),
    queryFn: rough ? () => fetchPlace(rough) : skipToken,
    staleTime: Infinity,
  }).data;
}
