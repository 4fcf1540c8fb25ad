import { registerRootComponent } from 'expo';
import { App } from './src/App';
import { loadSharedCodeOnDemand } from './src/services/shared-code';

loadSharedCodeOnDemand();
registerRootComponent(App);
