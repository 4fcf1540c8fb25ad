import { onDemand, type RouteTable } from '../route-table';

export type ProfileParams = {
  Profile: { username: string };
  ProfileEdit: undefined;
  ShareProfile: undefined;
  AccountSwitcher: undefined;
};

export const PROFILE_ROUTES: RouteTable<ProfileParams> = {
  Profile: onDemand('u/:username', () => import('../../screens/Profile/ProfileScreen')),
  ProfileEdit: onDemand('profile/edit', () => import('../../screens/Profile/ProfileEditScreen')),
  ShareProfile: onDemand('profile/share', () => import('../../screens/Sharing/ShareProfileScreen')),
  AccountSwitcher: onDemand('accounts', () => import('../../screens/Accounts/AccountSwitcherScreen')),
};
