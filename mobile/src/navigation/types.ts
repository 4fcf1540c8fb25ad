import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { VisitorParams } from './routes/auth';
import type { ChatParams } from './routes/chat';
import type { HistoryParams } from './routes/history';
import type { OfferParams } from './routes/offers';
import type { PostParams } from './routes/posts';
import type { ProfileParams } from './routes/profile';
import type { SearchParams } from './routes/search';
import type { SettingsParams } from './routes/settings';
import type { TabParams } from './routes/tabs';

export type RootParams = VisitorParams &
  ChatParams &
  HistoryParams &
  OfferParams &
  PostParams &
  ProfileParams &
  SearchParams &
  SettingsParams & {
    Tabs: NavigatorScreenParams<TabParams> | undefined;
    Onboarding: undefined;
    Legal: { page: 'terms' | 'privacy' };
  };

export type ScreenProps<Name extends keyof RootParams> = NativeStackScreenProps<RootParams, Name>;

declare global {
  // React Navigation reads the type of `useNavigation()` from this namespace.
  // eslint-disable-next-line @typescript-eslint/no-namespace
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RootParams {}
  }
}
