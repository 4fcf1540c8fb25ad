import type { QueuedReport, ReportStatus, Suspension } from '@cantera/domain/moderation/replies';
import type { QueuedVerification } from '@cantera/domain/verification/replies';
import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { fetchReports, fetchSuspensions } from '../services/moderation';
import { queryKeys } from '../services/query-keys';
import { fetchPrivateImage, fetchVerificationQueue } from '../services/verification';
import { refreshQueries } from './refresh-queries';
import { usePages, type Pages } from './usePages';

export const useVerificationQueue = (): Pages<QueuedVerification> =>
  usePages(queryKeys.verificationQueue, fetchVerificationQueue);

export const useReportQueue = (status: ReportStatus): Pages<QueuedReport> =>
  usePages(queryKeys.reportQueue(status), (cursor) => fetchReports(status, cursor));

export const useSuspensions = (): Pages<Suspension> => usePages(queryKeys.suspensions, fetchSuspensions);

/** The image stays in memory only while it is shown. */
export const usePrivateImage = (path: string): UseQueryResult<string> =>
  useQuery({
    queryKey: queryKeys.privateImage(path),
    queryFn: () => fetchPrivateImage(path),
    staleTime: Infinity,
    gcTime: 0,
  });

export function useRefreshQueues(): () => void {
  const queries = useQueryClient();
  return () => refreshQueries(queries, queryKeys.staffQueues, queryKeys.profiles);
}
