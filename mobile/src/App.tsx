import { focusManager } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useSyncExternalStore, type ReactElement } from 'react';
import { AppState, StyleSheet, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { FaultBoundary } from './components/layout/FaultBoundary';
import { GestureRoot } from './components/layout/GestureRoot';
import { Overlays } from './components/layout/Overlays';
import { TapShield } from './components/ui/TapShield';
import { useFontsReady } from './hooks/useFontsReady';
import { Root } from './navigation/Root';
import { watchConnectivity } from './services/connectivity';
import { useAccounts } from './store/accounts';
import { palette } from './theme';

function watchForeground(): () => void {
  const subscription = AppState.addEventListener('change', (state) =>
    focusManager.setFocused(state === 'active'),
  );
  return () => subscription.remove();
}

export function App(): ReactElement {
  const fontsReady = useFontsReady();
  const accountsLoaded = useSyncExternalStore(
    useAccounts.persist.onFinishHydration,
    useAccounts.persist.hasHydrated,
  );
  useEffect(() => watchConnectivity(), []);
  useEffect(() => watchForeground(), []);
  const ready = accountsLoaded && fontsReady;

  return (
    <GestureRoot style={styles.page}>
      <StatusBar style="light" />
      <SafeAreaProvider>
        <View role="main" style={styles.page}>
          <FaultBoundary>{ready && <Root />}</FaultBoundary>
          <Overlays />
        </View>
        <TapShield />
      </SafeAreaProvider>
    </GestureRoot>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: palette.ground },
});
