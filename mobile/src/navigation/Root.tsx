import type { Country } from '@cantera/domain/catalog/enums';
import { QueryClientProvider, useIsRestoring, useQuery, useQueryClient } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useEffect, useLayoutEffect, useState, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { Screen } from '../components/layout/Screen';
import { Button } from '../components/ui/Button';
import { Loaded } from '../components/ui/Loaded';
import { MeContext, meQuery } from '../hooks/useMe';
import { feedQuery } from '../hooks/usePosts';
import { deviceCountry, deviceLanguage, setLocale } from '../i18n/setup';
import { useSwitcherTexts } from '../i18n/switcher';
import { createQueryClient, persistenceFor } from '../services/query-cache';
import { describeAccount, savedAccount, switchAccount } from '../services/session';
import { useAccounts } from '../store/accounts';
import { usePreferences } from '../store/preferences';
import { StageNavigator } from './StageNavigator';

function useWordingOf(country: Country = deviceCountry()): void {
  const language = usePreferences((preferences) => preferences.language) ?? deviceLanguage();
  useLayoutEffect(() => {
    setLocale(language, country);
    if (Platform.OS === 'web') document.documentElement.lang = language;
  }, [language, country]);
}

function Visitor(): ReactElement {
  const [queries] = useState(createQueryClient);
  useWordingOf();
  return (
    <QueryClientProvider client={queries}>
      <StageNavigator stage="visitor" />
    </QueryClientProvider>
  );
}

/** Asks for the feed beside the account, instead of after it. */
function useEarlyFeed(userId: string): void {
  const queries = useQueryClient();
  const isRestoring = useIsRestoring();
  useEffect(() => {
    if (!isRestoring && savedAccount(userId)?.details?.accountType !== 'moderator')
      void queries.prefetchInfiniteQuery(feedQuery);
  }, [queries, isRestoring, userId]);
}

function Member({ userId }: { userId: string }): ReactElement | null {
  const t = useSwitcherTexts();
  const query = useQuery(meQuery);
  const me = query.data;
  const isRestoring = useIsRestoring();
  useEarlyFeed(userId);
  useWordingOf(me?.country);
  useEffect(() => me && describeAccount(me), [me]);
  if (isRestoring) return null;
  if (!me) {
    const wayOut = (query.isError || query.isPaused) && (
      <Button variant="secondary" label={t('switchAccount')} onPress={() => switchAccount(null)} />
    );
    return (
      <Screen title="Cantera" footer={wayOut}>
        <Loaded query={query}>{() => null}</Loaded>
      </Screen>
    );
  }
  const stage = me.onboarded ? 'member' : 'onboarding';
  return (
    <MeContext value={me}>
      <StageNavigator key={stage} stage={stage} />
    </MeContext>
  );
}

/** Each account has a cache of its own, which goes when the account is switched away from. */
function Account({ userId }: { userId: string }): ReactElement {
  const [queries] = useState(createQueryClient);
  const [persistence] = useState(() => persistenceFor(userId));
  useEffect(() => () => queries.clear(), [queries]);
  return (
    // What was restored from the device is shown at once, but never taken as fresh.
    <PersistQueryClientProvider
      client={queries}
      persistOptions={persistence}
      onSuccess={() => void queries.invalidateQueries({ refetchType: 'none' })}
    >
      <Member userId={userId} />
    </PersistQueryClientProvider>
  );
}

export function Root(): ReactElement {
  const activeId = useAccounts((accounts) => accounts.activeId);
  return activeId ? <Account key={activeId} userId={activeId} /> : <Visitor />;
}
