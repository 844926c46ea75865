import { AppState } from 'react-native';
import { leaveApp, openApp, refreshClock } from '../checklists/settle';
import { MINUTE, refreshZone } from '../utils/wallClock';
import { followFences, syncFences } from './fenceSync';
import { expectCatchUp } from './leaving';
import { onWriteElsewhere } from './otherWindows';
import { apply, load, reload, save } from './store';

/**
 * Keeps the store true while the app is mounted, and returns the way to stop.
 * `onOpened` comes once the checklists are fit to draw. iOS mounts the app on background launches too,
 * so that waits for the first time in the foreground.
 */
export function runLifecycle(onOpened) {
  let hasOpened = false;
  let timer;

  // Boundaries fall on whole minutes, and a short timer also notices a changed clock or zone.
  function beat() {
    clearTimeout(timer);
    refreshZone();
    apply(refreshClock);
    timer = setTimeout(beat, MINUTE - (Date.now() % MINUTE));
  }

  async function follow(status) {
    if (status === 'active') {
      expectCatchUp();
      beat();
      if (!hasOpened) apply(openApp);
      hasOpened = true;
      await load();
      onOpened();
      syncFences();
    } else if (hasOpened) {
      save();
      if (status !== 'background') return;
      apply(leaveApp);
      clearTimeout(timer);
      syncFences();
    }
  }

  const subscription = AppState.addEventListener('change', follow);
  const stops = [followFences(), onWriteElsewhere(reload)];
  follow(AppState.currentState);
  return () => {
    subscription.remove();
    stops.forEach((stop) => stop());
    follow('background');
  };
}
