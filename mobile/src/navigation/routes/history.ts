import { onDemand, type RouteTable } from '../route-table';

export type HistoryParams = {
  HistoryEditor: undefined;
  ConfirmationQueue: undefined;
};

export const HISTORY_ROUTES: RouteTable<HistoryParams> = {
  HistoryEditor: onDemand('history', () => import('../../screens/History/HistoryEditorScreen')),
  ConfirmationQueue: onDemand('confirmations', () => import('../../screens/History/ConfirmationQueueScreen')),
};
