import type { AccountType } from '@cantera/domain/catalog/enums';
import type { IconName } from '../../components/ui/Icon';
import type { useCommonTexts } from '../../i18n/common';
import FeedScreen from '../../screens/Feed/FeedScreen';
import { onDemand, type Route } from '../route-table';

interface Tab extends Route {
  label: Parameters<ReturnType<typeof useCommonTexts>>[0];
  icons: [idle: IconName, active: IconName];
}

export const TABS: Record<TabName, Tab> = {
  Feed: { label: 'feedTab', icons: ['home-outline', 'home'], path: '', screen: FeedScreen },
  Offers: {
    label: 'offersTab',
    icons: ['megaphone-outline', 'megaphone'],
    ...onDemand('offers', () => import('../../screens/Offers/OffersScreen')),
  },
  SearchTab: {
    label: 'search',
    icons: ['search-outline', 'search'],
    ...onDemand('search', () => import('../../screens/Search/SearchScreen')),
  },
  ClubOffers: {
    label: 'applicationsTab',
    icons: ['clipboard-outline', 'clipboard'],
    ...onDemand('applications', () => import('../../screens/Applications/ClubOffersScreen')),
  },
  Chats: {
    label: 'chatsTab',
    icons: ['chatbubbles-outline', 'chatbubbles'],
    ...onDemand('chats', () => import('../../screens/Chat/ChatsScreen')),
  },
  OwnProfile: {
    label: 'profileTab',
    icons: ['person-outline', 'person'],
    ...onDemand('profile', () => import('../../screens/Profile/OwnProfileScreen')),
  },
  VerificationQueue: {
    label: 'verificationsTab',
    icons: ['shield-checkmark-outline', 'shield-checkmark'],
    ...onDemand('staff/verifications', () => import('../../screens/Staff/VerificationQueueScreen')),
  },
  HistoryAlerts: {
    label: 'alertsTab',
    icons: ['time-outline', 'time'],
    ...onDemand('staff/alerts', () => import('../../screens/Staff/HistoryAlertsScreen')),
  },
  ReportQueue: {
    label: 'reportsTab',
    icons: ['flag-outline', 'flag'],
    ...onDemand('staff/reports', () => import('../../screens/Staff/ReportQueueScreen')),
  },
};

export type TabName =
  | 'Feed'
  | 'Offers'
  | 'SearchTab'
  | 'ClubOffers'
  | 'Chats'
  | 'OwnProfile'
  | 'VerificationQueue'
  | 'HistoryAlerts'
  | 'ReportQueue';
export type TabParams = Record<TabName, undefined>;

const CANDIDATE_TABS: TabName[] = ['Feed', 'Offers', 'Chats', 'OwnProfile'];

export const TABS_BY_ACCOUNT: Record<AccountType, TabName[]> = {
  player: CANDIDATE_TABS,
  professional: CANDIDATE_TABS,
  club: ['Feed', 'SearchTab', 'ClubOffers', 'Chats', 'OwnProfile'],
  moderator: ['VerificationQueue', 'HistoryAlerts', 'ReportQueue'],
};
