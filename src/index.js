import { registerRootComponent } from 'expo';
import App from './App';
import { defineFenceTask } from './services/fenceTask';

// Here, because Android may start the bundle with no screen, and drops a task that it finds undefined.
defineFenceTask();
registerRootComponent(App);
