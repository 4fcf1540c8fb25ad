import { registerRootComponent } from 'expo';
import { App } from './src/App';
import { resumeSession } from './src/services/session';

resumeSession();
registerRootComponent(App);
