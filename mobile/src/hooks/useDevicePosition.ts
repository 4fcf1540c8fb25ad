import { roughPoint, type Point } from '@cantera/domain/geography/distance';
import { queryOptions, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useMapTexts } from '../i18n/map';
import { findDevice } from '../services/location';
import { KEPT_OFFLINE } from '../services/query-cache';
import { queryKeys } from '../services/query-keys';
import { flashMessage } from '../store/overlays';

const positionQuery = queryOptions({
  queryKey: queryKeys.devicePosition,
  // Rounded, so that neither the server nor the device's storage learns of a home, and a few steps start no new search.
  queryFn: () => findDevice('ifGranted').then((point) => point && roughPoint(point)),
  networkMode: 'always',
  ...KEPT_OFFLINE,
});

/** Undefined while it is looked for, and null without permission. It never shows the system's prompt. */
export function useDevicePosition(): Point | null | undefined {
  const { data, isFetching, isFetchedAfterMount } = useQuery(positionQuery);
  return isFetching && !isFetchedAfterMount ? undefined : data;
}

/** As `useDevicePosition`, but until the device answers it is the last position found. */
export const useLastPosition = (): Point | null | undefined => useQuery(positionQuery).data;

/** For a button that asks for the permission, and says so if no position comes. */
export function useLocating(onFound?: (point: Point) => void): { locate: () => void; locating: boolean } {
  const t = useMapTexts();
  const queries = useQueryClient();
  const { mutate, isPending } = useMutation({
    mutationFn: () => findDevice('ask'),
    onSuccess: (point) => {
      if (!point) return flashMessage({ message: t('noPosition'), tone: 'error' });
      queries.setQueryData(positionQuery.queryKey, roughPoint(point));
      onFound?.(point);
    },
  });
  return { locate: () => mutate(), locating: isPending };
}
