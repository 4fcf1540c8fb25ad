import type { ReportTarget } from '@cantera/domain/moderation/replies';
import { onDemand, type RouteTable } from '../route-table';

export type SettingsParams = {
  Settings: undefined;
  NotificationSettings: undefined;
  ChangePassword: undefined;
  RecoveryCode: undefined;
  DeleteAccount: undefined;
  Credits: undefined;
  Subscription: { returnAfterPurchase?: boolean } | undefined;
  Verification: undefined;
  Report: { targetType: ReportTarget; targetId: string; conversationId?: string };
};

export const SETTINGS_ROUTES: RouteTable<SettingsParams> = {
  Settings: onDemand('settings', () => import('../../screens/Settings/SettingsScreen')),
  NotificationSettings: onDemand(
    'settings/notifications',
    () => import('../../screens/Settings/NotificationSettingsScreen'),
  ),
  ChangePassword: onDemand('settings/password', () => import('../../screens/Settings/ChangePasswordScreen')),
  RecoveryCode: onDemand('settings/recovery', () => import('../../screens/Settings/RecoveryCodeScreen')),
  DeleteAccount: onDemand('settings/delete', () => import('../../screens/Settings/DeleteAccountScreen')),
  Credits: onDemand('settings/credits', () => import('../../screens/Settings/CreditsScreen')),
  Subscription: onDemand('subscription', () => import('../../screens/Subscription/SubscriptionScreen')),
  Verification: onDemand('verification', () => import('../../screens/Verification/VerificationScreen')),
  Report: onDemand('report/:targetType/:targetId', () => import('../../screens/Reports/ReportScreen')),
};
