import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';

export const FENCE_TASK = 'leaving-alerts';

/** Replaces all the regions that the system watches. Resolves to whether it took them. */
export async function registerRegions(regions) {
  try {
    // An empty array throws, and so does stopGeofencingAsync without background permission.
    if (regions.length) await Location.startGeofencingAsync(FENCE_TASK, regions);
    else if (await TaskManager.isTaskRegisteredAsync(FENCE_TASK))
      await TaskManager.unregisterTaskAsync(FENCE_TASK);
    return true;
  } catch {
    return false;
  }
}

/** Resolves to the way to stop, or to null if location is off, which the banner already tells. */
export function watchPosition(onFix, onError) {
  const options = {
    accuracy: Location.Accuracy.High,
    distanceInterval: 20,
    mayShowUserSettingsDialog: false,
  };
  return Location.watchPositionAsync(options, ({ coords }) => onFix(coords), onError).then(
    (subscription) => () => subscription.remove(),
    () => null,
  );
}
