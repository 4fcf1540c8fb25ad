import type {
  ApplicationInput,
  ApplicationsQuery,
  DecisionsInput,
  SentApplicationsQuery,
  TrialAnswerInput,
} from '@cantera/domain/applications/inputs';
import type {
  Application,
  ReceivedApplicationsPage,
  SentApplication,
} from '@cantera/domain/applications/replies';
import type { Page } from '@cantera/domain/common/replies';
import type { HistoryEntry } from '@cantera/domain/history/replies';
import type { ApplicationReceipt } from '@cantera/domain/offers/replies';
import { api } from './api';
import { offerPath } from './offers';

export const sendApplication = (offerId: string, input: ApplicationInput): Promise<ApplicationReceipt> =>
  api.create(`${offerPath(offerId)}/applications`, input);

export const fetchReceivedApplications = (
  offerId: string,
  query: ApplicationsQuery,
): Promise<ReceivedApplicationsPage> => api.get(`${offerPath(offerId)}/applications`, query);

export const fetchApplicantsCsv = (offerId: string): Promise<string> =>
  api.get(`${offerPath(offerId)}/applications/export`);

/** With no key: a repeat changes nothing anyway, and a kept key would swallow the same decision made again after an undo. */
export const sendDecisions = (offerId: string, input: DecisionsInput): Promise<void> =>
  api.post(`${offerPath(offerId)}/decisions`, input);

export const fetchSentApplications = (query: SentApplicationsQuery): Promise<Page<SentApplication>> =>
  api.get('/me/applications', query);

export const withdrawApplication = (id: string): Promise<Application> =>
  api.patch(`/applications/${id}`, { status: 'withdrawn' });

export const answerTrial = (id: string, input: TrialAnswerInput): Promise<Application> =>
  api.post(`/applications/${id}/trial`, input);

export const fetchTrialCalendar = (id: string): Promise<string> => api.get(`/applications/${id}/trial.ics`);

export const addSignedSpell = (id: string): Promise<HistoryEntry> => api.create(`/applications/${id}/spell`);
