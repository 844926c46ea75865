import { startTransition, useState } from 'react';
import useTimer from './useTimer';

const SCREENFUL = 12;
const BATCH = 15;
const PAUSE_MS = 30;

/** How many of `total` rows to draw. A long list shows its first rows at once, and the rest in batches. */
export default function useDrawnCount(total) {
  const [count, setCount] = useState(total > SCREENFUL ? SCREENFUL : Infinity);
  // As a transition, a batch gives way to a tap or a key.
  const drawMore = () => startTransition(() => setCount(count + BATCH < total ? count + BATCH : Infinity));
  useTimer(count < Infinity && count, PAUSE_MS, drawMore);
  return count;
}
