import { useEffect, useState } from 'react';
import { afterFrame } from '../utils/async';

let loaded = null;

/** Never rejects. In a browser this is a file of its own, and a fetch that failed is tried again the next time. */
export async function loadMotion() {
  loaded = await import('./motion').catch(() => null);
  return loaded;
}

/**
 * The parts that drag and animate, or null until they have loaded. Reanimated and gesture-handler take longer
 * to start than all the rest of a screen, so they wait until it is drawn and takes taps.
 */
export default function useMotion() {
  const [motion, setMotion] = useState(loaded);
  useEffect(() => (motion ? undefined : afterFrame(() => loadMotion().then(setMotion))), [motion]);
  return motion;
}
