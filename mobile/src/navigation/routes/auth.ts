import { onDemand, type RouteTable } from '../route-table';

export type VisitorParams = {
  Welcome: undefined;
  SignIn: undefined;
  SignUp: undefined;
};

export const VISITOR_ROUTES: RouteTable<VisitorParams> = {
  Welcome: onDemand('welcome', () => import('../../screens/Auth/WelcomeScreen')),
  SignIn: onDemand('sign-in', () => import('../../screens/Auth/SignInScreen')),
  SignUp: onDemand('sign-up', () => import('../../screens/Auth/SignUpScreen')),
};
