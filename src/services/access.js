// What the system lets the app do about location and notifications.
import * as Location from 'expo-location';
import { Platform } from 'react-native';
import { askToNotify, canNotify } from './notifications';

// A browser reports background access whenever it has foreground access, but has no geofencing.
const HAS_BACKGROUND = Platform.OS !== 'web';

async function locationLevel() {
  const foreground = await Location.getForegroundPermissionsAsync();
  if (!foreground.granted) return 'denied';
  if (foreground.android?.accuracy === 'coarse') return 'approximate';
  return HAS_BACKGROUND && (await Location.getBackgroundPermissionsAsync()).granted ? 'always' : 'whileUsing';
}

/** Never prompts, so it is safe on every return to the foreground. */
export async function readAccess() {
  const [location, servicesOn, notifies] = await Promise.all([
    locationLevel(),
    Location.hasServicesEnabledAsync(),
    canNotify(),
  ]);
  return { location, servicesOn, canNotify: notifies };
}

export async function askForAccess() {
  const { granted } = await Location.requestForegroundPermissionsAsync();
  if (granted && HAS_BACKGROUND) await Location.requestBackgroundPermissionsAsync();
  if (granted) await askToNotify();
  return readAccess();
}
