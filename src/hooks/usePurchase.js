import { useState } from 'react';
import { askStore } from '../services/purchase';

const PROBLEMS = {
  noPurchase: 'No earlier purchase was found for this store account.',
  cancelled: 'You cancelled, so nothing has changed.',
  offline: 'The store can’t be reached. Check your connection and try again.',
  timedOut: 'The store is taking too long. If it goes through later, Pro unlocks by itself.',
};
const FAILURES = {
  buy: 'The purchase failed. Please try again.',
  restore: 'The store couldn’t check your purchases. Please try again.',
};

/** `ask('buy')` or `ask('restore')`, with its progress and any problem in words. */
export default function usePurchase() {
  const [status, setStatus] = useState({});
  async function ask(kind) {
    setStatus({ isBusy: true });
    const outcome = await askStore(kind);
    setStatus(
      outcome === 'unlocked' ? { isUnlocked: true } : { problem: PROBLEMS[outcome] ?? FAILURES[kind] },
    );
  }
  return { ...status, ask };
}
