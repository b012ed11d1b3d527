import { registerRootComponent } from 'expo';

import { startUp } from './src/actions/startup.actions';
import { App } from './src/App';

registerRootComponent(App);
// The database opens on its own thread while React starts.
void startUp();
