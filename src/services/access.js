// What the system lets the app do about location and notifications.
import * as Location from 'expo-location';
import { Platform } from 'react-native';
import { RADIUS } from '../checklists/fences';
import { MINUTE } from '../utils/wallClock';
import { askToNotify, canNotify } from './notifications';

// A browser reports background access whenever it has foreground access, but has no geofencing.
const HAS_BACKGROUND = Platform.OS !== 'web';

async function locationLevel() {
  const foreground = await Location.getForegroundPermissionsAsync();
  if (!foreground.granted) return 'denied';
  if (foreground.android?.accuracy === 'coarse') return 'approximate';
  return HAS_BACKGROUND && (await Location.getBackgroundPermissionsAsync()).granted ? 'always' : 'whileUsing';
}

/** A recent position that the system already has, or null. It waits for no fix. */
export async function lastKnownFix() {
  const position = await Location.getLastKnownPositionAsync({ maxAge: 30 * MINUTE }).catch(() => null);
  return position?.coords ?? null;
}

/** Never prompts, so it is safe on every return to the foreground. */
export async function readAccess() {
  const [location, servicesOn, notifies, fix] = await Promise.all([
    locationLevel(),
    Location.hasServicesEnabledAsync(),
    canNotify(),
    // iOS doesn't report its Precise Location setting, but without it every position is kilometres wide.
    Platform.OS === 'ios' && lastKnownFix(),
  ]);
  return { location, servicesOn, canNotify: notifies, isVague: fix?.accuracy > RADIUS.max };
}

async function askForBackground(explain) {
  const { granted, canAskAgain } = await Location.getBackgroundPermissionsAsync();
  if (!granted && canAskAgain && (await explain())) await Location.requestBackgroundPermissionsAsync();
}

/** `explain` comes before the system asks for background location, and resolves to whether it may. */
export async function askForAccess(explain) {
  const { granted } = await Location.requestForegroundPermissionsAsync();
  if (granted && HAS_BACKGROUND) await askForBackground(explain);
  if (granted) await askToNotify();
  return readAccess();
}
