import { useState } from 'react';
import useTimer from './useTimer';

const SCREENFUL = 10;
const BATCH = 15;
const PAUSE_MS = 30;

/** How many of `total` rows to draw. A long list shows its first rows at once, and the rest in batches. */
export default function useDrawnCount(total) {
  const [count, setCount] = useState(total > SCREENFUL ? SCREENFUL : Infinity);
  useTimer(count < Infinity && count, PAUSE_MS, () =>
    setCount(count + BATCH < total ? count + BATCH : Infinity),
  );
  return count;
}
