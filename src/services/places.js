import * as Location from 'expo-location';
import { Platform } from 'react-native';
import { createQueue, TIMED_OUT, withTimeout } from '../utils/async';
import { isOffline } from './network';

const SEARCH_TIMEOUT_MS = 5000;
const FIX_TIMEOUT_MS = 15000;

// The call blocks Expo's shared thread on Android, so only one is in flight and overtaken ones are skipped.
const inTurn = createQueue();
let latestText;

export const PlaceSearch = {
  /** The web has no geocoder, and would answer "no match" to everything. */
  exists: Platform.OS !== 'web',

  /** Resolves to `{ places, isAvailable }`. The platform's geocoder is all that sees the text. */
  async suggest(text) {
    const unavailable = { places: [], isAvailable: false };
    latestText = text;
    if (!PlaceSearch.exists || (await isOffline())) return unavailable;
    const lookUp = inTurn(() => (text === latestText ? Location.geocodeAsync(text) : []));
    const results = await withTimeout(lookUp, SEARCH_TIMEOUT_MS).catch(() => null);
    if (!results || results === TIMED_OUT) return unavailable;
    // Results carry no name, and asking for one would upload the position.
    return {
      places: results.map(({ latitude, longitude }) => ({ label: text, latitude, longitude })),
      isAvailable: true,
    };
  },
};

/** Resolves to a point and its accuracy, or to null if the device won't give one. May ask for permission. */
export async function currentPosition() {
  try {
    if (!(await Location.requestForegroundPermissionsAsync()).granted) return null;
    // On the web, the default would accept a fix of any age.
    const fix = Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High, maximumAge: 0 });
    const { coords } = await withTimeout(fix, FIX_TIMEOUT_MS);
    return coords ?? null;
  } catch {
    return null;
  }
}
