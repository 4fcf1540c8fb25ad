import type { Page } from '@cantera/domain/common/replies';
import type { ReportDecision, ReportInput } from '@cantera/domain/moderation/inputs';
import type { FiledReport, QueuedReport, ReportStatus, Suspension } from '@cantera/domain/moderation/replies';
import { api } from './api';

export const fileReport = (input: ReportInput): Promise<FiledReport> => api.create('/reports', input);

export const fetchReports = (status: ReportStatus, cursor?: string): Promise<Page<QueuedReport>> =>
  api.get('/staff/reports', { status, cursor });

export const decideReport = (id: string, decision: ReportDecision): Promise<QueuedReport> =>
  api.patch(`/staff/reports/${id}`, decision);

export const fetchSuspensions = (cursor?: string): Promise<Page<Suspension>> =>
  api.get('/staff/suspensions', { cursor });

export const liftSuspension = (userId: string): Promise<void> => api.delete(`/staff/suspensions/${userId}`);
