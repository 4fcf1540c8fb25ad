import { useEffect } from 'react';
import { useMe } from '../hooks/useMe';
import { useOnline } from '../hooks/useOnline';

/** Long enough for the first screen to have the network to itself. */
const HEAD_START_MS = 2000;

type Load = () => Promise<unknown>;

const MEMBER_SCREENS: Load[] = [
  () => import('../screens/Chat/ChatsScreen'),
  () => import('../screens/Chat/ThreadScreen'),
  () => import('../screens/Profile/OwnProfileScreen'),
  () => import('../screens/Profile/ProfileScreen'),
  () => import('../screens/Feed/PostDetailScreen'),
  () => import('../screens/Search/SearchScreen'),
  () => import('../screens/Notifications/NotificationsScreen'),
  () => import('../screens/Accounts/AccountSwitcherScreen'),
  () => import('../screens/Auth/WelcomeScreen'),
];
const CLUB_TAB: Load = () => import('../screens/Applications/ClubOffersScreen');
const CANDIDATE_TAB: Load = () => import('../screens/Offers/OffersScreen');

async function loadInTurn(screens: Load[]): Promise<void> {
  for (const load of screens) await load();
}

/** Downloads the tabs and the screens that work offline, so that they open after the connection is lost. */
export function ScreenPreloader(): null {
  const { accountType } = useMe();
  const online = useOnline();
  useEffect(() => {
    if (!online || accountType === 'moderator') return undefined;
    const screens = [...MEMBER_SCREENS, accountType === 'club' ? CLUB_TAB : CANDIDATE_TAB];
    // What fails now is tried again on reconnecting.
    const timer = setTimeout(() => void loadInTurn(screens).catch(() => undefined), HEAD_START_MS);
    return () => clearTimeout(timer);
  }, [online, accountType]);
  return null;
}
