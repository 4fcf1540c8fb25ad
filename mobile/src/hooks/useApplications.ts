import type { ApplicationInput } from '@cantera/domain/applications/inputs';
import type {
  Application,
  ReceivedApplication,
  ReceivedApplicationsPage,
  SentApplication,
} from '@cantera/domain/applications/replies';
import type { ApplicationStatus } from '@cantera/domain/applications/statuses';
import { useNavigation } from '@react-navigation/native';
import { keepPreviousData, useQueryClient } from '@tanstack/react-query';
import { useApplicationTexts } from '../i18n/applications';
import {
  changeApplication,
  fetchReceivedApplications,
  fetchSentApplications,
  sendApplication,
} from '../services/applications';
import { queryKeys } from '../services/query-keys';
import { replyOf } from '../services/refusal';
import { flashMessage } from '../store/overlays';
import { refreshQueries } from './refresh-queries';
import { useErrorToast } from './useErrorMessage';
import { amendOffer } from './useOffers';
import { changeListed, usePages, type Pages } from './usePages';

/** No event tells that a club has seen one, so the list is read again at each visit. */
export const useSentApplications = (): Pages<SentApplication> =>
  usePages(queryKeys.sentApplications, fetchSentApplications, { staleTime: 0 });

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
    staleTime: 0,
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
      refreshQueries(
        queries,
        queryKeys.offers,
        queryKeys.sentApplications,
        queryKeys.conversations,
        queryKeys.me,
      );
    }
  };
}

/** Shows the new status at once, and resolves to whether the server took it. */
export function useChangeStatus(): (application: Application, status: ApplicationStatus) => Promise<boolean> {
  const queries = useQueryClient();
  const showError = useErrorToast();
  return async (application, status) => {
    const show = (shown: ApplicationStatus): void =>
      changeListed<Application>(queries, queryKeys.applications, (items) =>
        items.map((item) => (item.id === application.id ? { ...item, status: shown } : item)),
      );
    show(status);
    try {
      await changeApplication(application.id, status);
      if (status === 'withdrawn')
        amendOffer(queries, application.offerId, { applied: false, application: null });
      return true;
    } catch (error) {
      show(application.status);
      showError(error);
      return false;
    } finally {
      refreshQueries(queries, queryKeys.applications, queryKeys.clubOffers);
    }
  };
}
