import { roughPoint, type Point } from '@cantera/domain/geography/distance';
import { queryOptions, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useMapTexts } from '../i18n/map';
import { findDevice } from '../services/location';
import { queryKeys } from '../services/query-keys';
import { flashMessage } from '../store/overlays';

const positionQuery = queryOptions({
  queryKey: queryKeys.devicePosition,
  queryFn: () => findDevice('ifGranted'),
  networkMode: 'always',
  // Rounded, so that the server is not told of a home, and a few steps do not start a new search.
  select: (point) => point && roughPoint(point),
});

/** Undefined while it is looked for, and null without permission. It never shows the system's prompt. */
export const useDevicePosition = (): Point | null | undefined => useQuery(positionQuery).data;

/** For a button that asks for the permission, and says so if no position comes. */
export function useLocating(onFound?: (point: Point) => void): { locate: () => void; locating: boolean } {
  const t = useMapTexts();
  const queries = useQueryClient();
  const { mutate, isPending } = useMutation({
    mutationFn: () => findDevice('ask'),
    onSuccess: (point) => {
      if (!point) return flashMessage({ message: t('noPosition'), tone: 'error' });
      queries.setQueryData(positionQuery.queryKey, point);
      onFound?.(point);
    },
  });
  return { locate: () => mutate(), locating: isPending };
}
