import { useEffect, useState } from 'react';
import { preference } from '../checklists/preferences';
import { useStore } from '../hooks/useStore';
import useTimer from '../hooks/useTimer';
import { preloadSound } from '../services/sound';
import { dayAndTime } from '../utils/wording';

const WARM_UP_MS = 200;

let parts = null;

async function loadParts() {
  ({ parts } = await import('./deferredParts'));
}

/** A component that loads when first drawn. React.lazy would hold it back for 300 ms, however soon it came. */
export function deferred(name) {
  return function Deferred(props) {
    const [loading, setLoading] = useState(parts ? 'done' : 'waiting');
    useEffect(() => {
      if (loading === 'waiting') loadParts().then(() => setLoading('done'), setLoading);
    }, [loading]);
    if (loading === 'waiting') return null;
    if (loading !== 'done') throw loading;
    const Part = parts[name]();
    return <Part {...props} />;
  };
}

/** Once Home is up, readies the confirm sound, the clock's wording and the other view. */
export function useWarmUp() {
  const soundId = useStore((state) => preference(state, 'soundId'));
  useTimer(soundId, WARM_UP_MS, () => preloadSound(soundId));
  // Intl is slow to start, and would otherwise start on the first tick.
  useTimer(true, WARM_UP_MS, () => dayAndTime(Date.now(), Date.now()));
  // A failure here shows when the part is needed.
  useTimer(true, WARM_UP_MS, () => loadParts().catch(() => {}));
}
