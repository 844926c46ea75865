import { preference } from '../checklists/preferences';
import { preloadHaptics } from '../services/haptics';
import { preloadSound } from '../services/sound';
import { dayAndTime } from '../utils/wording';
import { useStore } from './useStore';
import useTimer from './useTimer';

const WARM_UP_MS = 200;

/** Once Home is up, readies the confirm sound, the haptics and the clock's wording, and runs `loadMore`. */
export default function useWarmUp(loadMore) {
  const soundId = useStore((state) => preference(state, 'soundId'));
  useTimer(soundId, WARM_UP_MS, () => preloadSound(soundId));
  // Intl is slow to start, and would otherwise start on the first tick.
  useTimer(true, WARM_UP_MS, () => dayAndTime(Date.now(), Date.now()));
  useTimer(true, WARM_UP_MS, preloadHaptics);
  useTimer(true, WARM_UP_MS, loadMore);
}
