import { registerRootComponent } from 'expo';
import { App } from './src/App';
import './src/services/background-check';
import { resumeSession } from './src/services/session';

resumeSession();
registerRootComponent(App);
