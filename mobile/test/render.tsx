import type { Card, OwnProfile } from '@cantera/domain/profiles/replies';
import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { QueryClientProvider } from '@tanstack/react-query';
import { render } from '@testing-library/react-native';
import { Overlays } from '../src/components/layout/Overlays';
import { MeContext } from '../src/hooks/useMe';
import { reportReachable } from '../src/services/connectivity';
import { createQueryClient } from '../src/services/query-cache';
import { beginSession } from '../src/services/session';
import { useOverlays } from '../src/store/overlays';
import { resetScript, serve } from './scripted-server';

export const aCard = (fields: Partial<Card> = {}): Card => ({
  id: '00000000-0000-4000-8000-000000000001',
  username: 'ana_gk',
  displayName: 'Ana Ruiz',
  accountType: 'player',
  verified: false,
  photoUrl: null,
  thumbnailUrl: null,
  sport: 'football',
  country: 'ES',
  region: 'ES-M',
  positionCode: 'goalkeeper',
  proRole: null,
  specialty: null,
  categoryCode: 'senior',
  level: 'regional',
  branch: 'women',
  available: true,
  age: 21,
  ...fields,
});

export const anAccount = (fields: Partial<OwnProfile> = {}): OwnProfile => ({
  ...aCard(),
  bio: null,
  heightCm: null,
  dominantSide: null,
  email: 'ana@example.com',
  birthDate: '2005-03-01',
  lat: null,
  lng: null,
  onboarded: true,
  plan: 'free',
  planRenewsAt: null,
  planRenews: false,
  usage: { month: '2027-01', profileOpens: 0, offerOpens: 0, openLimit: 10 },
  mutedNotifications: [],
  ...fields,
});

const Stack = createNativeStackNavigator();
const queryClients = [];

afterEach(() => {
  for (const queries of queryClients.splice(0)) queries.clear();
  resetScript();
  reportReachable(true);
  useOverlays.setState({ toast: null, question: null });
});

/** Renders one screen in Spanish for a signed-in account. `navigated` gets each action that leaves it. */
export async function renderScreen(Screen, { me = anAccount(), params = undefined, name = 'Tested' } = {}) {
  await beginSession({ user: me, accessToken: 'access', refreshToken: 'refresh' });
  serve({ 'GET /me': me });
  const queries = createQueryClient();
  queries.setDefaultOptions({
    queries: { retry: false, gcTime: Infinity },
    mutations: { gcTime: Infinity, networkMode: 'always' },
  });
  queryClients.push(queries);
  const navigated = jest.fn();
  const navigation = createNavigationContainerRef();
  render(
    <QueryClientProvider client={queries}>
      <MeContext value={me}>
        <NavigationContainer
          ref={navigation}
          onUnhandledAction={({ type, payload }) => navigated({ type, ...payload })}
        >
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            <Stack.Screen name={name} component={Screen} initialParams={params} />
          </Stack.Navigator>
        </NavigationContainer>
        <Overlays />
      </MeContext>
    </QueryClientProvider>,
  );
  return { navigated, navigation, queries };
}
