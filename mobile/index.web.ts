import { registerRootComponent } from 'expo';
import { App } from './src/App';
import { resumeSession } from './src/services/session';
import { loadSharedCodeOnDemand } from './src/services/shared-code';

loadSharedCodeOnDemand();
resumeSession();
// The request for a token leaves first, and React starts while it travels.
setTimeout(() => registerRootComponent(App));
