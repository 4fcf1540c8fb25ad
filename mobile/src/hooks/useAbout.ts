import type { AboutReply } from '@cantera/domain/catalog/replies';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { fetchAbout } from '../services/about';
import { queryKeys } from '../services/query-keys';

/** The operator's settings. They need no account. */
export function useAbout(): UseQueryResult<AboutReply> {
  return useQuery({ queryKey: queryKeys.about, queryFn: fetchAbout, staleTime: Infinity });
}
