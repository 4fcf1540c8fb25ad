import { onDemand, type RouteTable } from '../route-table';

export type ProfileParams = {
  Profile: { username: string };
  ProfileEdit: undefined;
  AccountSwitcher: undefined;
};

export const PROFILE_ROUTES: RouteTable<ProfileParams> = {
  Profile: onDemand('u/:username', () => import('../../screens/Profile/ProfileScreen')),
  ProfileEdit: onDemand('profile/edit', () => import('../../screens/Profile/ProfileEditScreen')),
  AccountSwitcher: onDemand('accounts', () => import('../../screens/Accounts/AccountSwitcherScreen')),
};
