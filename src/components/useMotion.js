import { useEffect, useState } from 'react';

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
  useEffect(() => {
    if (motion) return undefined;
    let timer;
    const frame = requestAnimationFrame(() => {
      timer = setTimeout(() => loadMotion().then(setMotion));
    });
    return () => {
      cancelAnimationFrame(frame);
      clearTimeout(timer);
    };
  }, [motion]);
  return motion;
}
