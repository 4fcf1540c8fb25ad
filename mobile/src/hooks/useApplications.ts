import type { ApplicationInput } from '@cantera/domain/applications/inputs';
import type {
  Application,
  ReceivedApplication,
  ReceivedApplicationsPage,
  SentApplication,
} from '@cantera/domain/applications/replies';
import type { ApplicationStatus } from '@cantera/domain/applications/statuses';
import { useNavigation } from '@react-navigation/native';
import { keepPreviousData, useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { useApplicationTexts } from '../i18n/applications';
import { fetchReceivedApplications, fetchSentApplications, sendApplication } from '../services/applications';
import { KEPT_OFFLINE } from '../services/query-cache';
import { queryKeys } from '../services/query-keys';
import { replyOf } from '../services/refusal';
import { flashMessage } from '../store/overlays';
import { refreshQueries } from './refresh-queries';
import { useErrorToast } from './useErrorMessage';
import { amendOffer } from './useOffers';
import { changeListed, usePages, type Pages } from './usePages';

export const useSentApplications = (offerId: string | undefined): Pages<SentApplication> =>
  usePages(
    queryKeys.sentApplications(offerId),
    (cursor) => fetchSentApplications({ offerId, cursor }),
    KEPT_OFFLINE,
  );

export function useReceivedApplications(
  offerId: string,
  status: ApplicationStatus,
): Pages<ReceivedApplication, ReceivedApplicationsPage> {
  const queries = useQueryClient();
  const fetchPage = async (cursor?: string): Promise<ReceivedApplicationsPage> => {
    const page = await fetchReceivedApplications(offerId, { status, cursor });
    // Listing them has marked them as seen.
    if (page.items.some(({ seenAt }) => !seenAt)) refreshQueries(queries, queryKeys.clubOffers);
    return page;
  };
  return usePages(queryKeys.receivedApplications(offerId, status), fetchPage, {
    placeholderData: keepPreviousData,
  });
}

/** Shows "Applied" at once. On a failure it takes that back and throws. */
export function useApply(offerId: string): (input: ApplicationInput) => Promise<void> {
  const t = useApplicationTexts();
  const queries = useQueryClient();
  const navigation = useNavigation();
  return async (input) => {
    amendOffer(queries, offerId, { applied: true });
    try {
      const application = await sendApplication(offerId, input);
      amendOffer(queries, offerId, { applied: true, application });
      const openChat = (): void =>
        navigation.navigate('Thread', { conversationId: application.conversationId });
      flashMessage({ message: t('sentToast'), action: { label: t('openChat'), onPress: openChat } });
    } catch (error) {
      const isClosed = replyOf(error)?.code === 'offer_closed';
      amendOffer(queries, offerId, { applied: false, ...(isClosed && { status: 'closed' }) });
      throw error;
    } finally {
      // Also after a failure: the application may have been made, and only its reply lost.
      refreshQueries(queries, queryKeys.offers, queryKeys.sentLists, queryKeys.conversations, queryKeys.me);
    }
  };
}

/** An applicant's change to one of their applications. The list shows the server's answer at once. */
export function useOwnChange<Input>(
  send: (input: Input) => Promise<Application>,
): UseMutationResult<Application, unknown, Input> {
  const queries = useQueryClient();
  return useMutation({
    mutationFn: (input: Input) => send(input),
    onSuccess: (changed) => {
      changeListed<Application>(queries, queryKeys.sentLists, (items) =>
        items.map((item) => (item.id === changed.id ? { ...item, ...changed } : item)),
      );
      if (changed.status === 'withdrawn')
        amendOffer(queries, changed.offerId, { applied: false, application: null });
    },
    onError: useErrorToast(),
    onSettled: () => refreshQueries(queries, queryKeys.applications, queryKeys.conversations),
  });
}
