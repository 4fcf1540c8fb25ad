import { onDemand, type RouteTable } from '../route-table';

export type SettingsParams = {
  Settings: undefined;
  Subscription: { returnAfterPurchase?: boolean } | undefined;
  Verification: undefined;
  Report: { targetType: 'user' | 'post' | 'comment'; targetId: string };
};

export const SETTINGS_ROUTES: RouteTable<SettingsParams> = {
  Settings: onDemand('settings', () => import('../../screens/Settings/SettingsScreen')),
  Subscription: onDemand('subscription', () => import('../../screens/Subscription/SubscriptionScreen')),
  Verification: onDemand('verification', () => import('../../screens/Verification/VerificationScreen')),
  Report: onDemand('report/:targetType/:targetId', () => import('../../screens/Reports/ReportScreen')),
};
