import { registerRootComponent } from 'expo';
import { App } from './src/App';
import { isOnKeptScreen, loadFirstScreen } from './src/navigation/addressed-screen';
import { keepAppOnDevice } from './src/services/keep-app';
import { keepLastScreen } from './src/services/last-screen/keep';
import { resumeSession } from './src/services/session';
import { loadSharedCodeOnDemand } from './src/services/shared-code';
import { loadFonts } from './src/services/web-fonts';
import { useAccounts } from './src/store/accounts';

// The network is idle while the app starts. Later, the fonts would hold up the feed.
loadFonts();
loadSharedCodeOnDemand();
resumeSession();
keepAppOnDevice();
// The request for a token leaves first, and the rest starts while it travels.
setTimeout(() => {
  loadFirstScreen(useAccounts.getState().activeId ? 'member' : 'visitor');
  registerRootComponent(App);
  keepLastScreen(document.getElementById('root') as Element, isOnKeptScreen);
});
