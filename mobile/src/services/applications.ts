import type { Page } from '@cantera/domain/common/replies';
import type { ApplicationInput, ApplicationsQuery } from '@cantera/domain/applications/inputs';
import type {
  Application,
  ReceivedApplicationsPage,
  SentApplication,
} from '@cantera/domain/applications/replies';
import type { ApplicationReceipt } from '@cantera/domain/offers/replies';
import type { ApplicationStatus } from '@cantera/domain/applications/statuses';
import { api } from './api';
import { offerPath } from './offers';

export const sendApplication = (offerId: string, input: ApplicationInput): Promise<ApplicationReceipt> =>
  api.create(`${offerPath(offerId)}/applications`, input);

export const fetchReceivedApplications = (
  offerId: string,
  query: ApplicationsQuery,
): Promise<ReceivedApplicationsPage> => api.get(`${offerPath(offerId)}/applications`, query);

export const fetchSentApplications = (cursor?: string): Promise<Page<SentApplication>> =>
  api.get('/me/applications', { cursor });

export const changeApplication = (id: string, status: ApplicationStatus): Promise<Application> =>
  api.patch(`/applications/${id}`, { status });
