import { registerRootComponent } from 'expo';
import { loadAsync } from 'expo-font';
import { App } from './src/App';
import { keepAppOnDevice } from './src/services/keep-app';
import { resumeSession } from './src/services/session';
import { loadSharedCodeOnDemand } from './src/services/shared-code';
import { FONT_FILES } from './src/theme';

// The network is idle while the app starts. Later, the fonts would hold up the feed. Text shows without them.
loadAsync(FONT_FILES).catch(() => undefined);
loadSharedCodeOnDemand();
resumeSession();
keepAppOnDevice();
// The request for a token leaves first, and React starts while it travels.
setTimeout(() => registerRootComponent(App));
