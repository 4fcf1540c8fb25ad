import { onDemand, type RouteTable } from '../route-table';

export type VisitorParams = {
  Welcome: undefined;
  /** With the saved account whose session has ended, if that is why it is shown. */
  SignIn: { userId?: string } | undefined;
  /** An invitation to a club names that type. */
  SignUp: { accountType?: string } | undefined;
  Recover: undefined;
};

export const VISITOR_ROUTES: RouteTable<VisitorParams> = {
  Welcome: onDemand('welcome', () => import('../../screens/Auth/WelcomeScreen')),
  SignIn: onDemand('sign-in', () => import('../../screens/Auth/SignInScreen')),
  SignUp: onDemand('sign-up', () => import('../../screens/Auth/SignUpScreen')),
  Recover: onDemand('recover', () => import('../../screens/Auth/RecoverScreen')),
};
