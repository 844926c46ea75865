import { startTransition, useState } from 'react';
import useTimer from './useTimer';

const SCREENFUL = 12;
const BATCH = 15;
const PAUSE_MS = 30;

/** How many of `total` rows to draw. A long list shows its first rows at once, and the rest in batches. */
export default function useDrawnCount(total) {
  const [count, setCount] = useState(SCREENFUL);
  // One more than there are, so that a row that is added shows at once.
  const wanted = total + 1;
  // As a transition, a batch gives way to a tap or a key.
  const drawMore = () => startTransition(() => setCount(Math.min(count + BATCH, wanted)));
  useTimer(count < wanted && count, PAUSE_MS, drawMore);
  return count;
}
