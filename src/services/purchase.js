import { unlockPro } from '../checklists/entitlement';
import { TIMED_OUT, withTimeout } from '../utils/async';
import { Billing } from './billing';
import { apply, save } from './store';

const TIMEOUT_MS = 10000;

const pending = {};

async function complete(kind) {
  const result = await Billing[kind]();
  if (!result.ok) return result.hasNoPurchase ? 'noPurchase' : result.reason;
  apply(unlockPro, result);
  await save();
  return 'unlocked';
}

/**
 * `kind` is 'buy' or 'restore'. Resolves to 'unlocked', 'noPurchase', 'cancelled', 'offline', 'failed' or 'timedOut'.
 * A call joins one that the store has yet to answer, even after a timeout, and a late success still unlocks.
 */
export async function askStore(kind) {
  pending[kind] ??= complete(kind)
    .catch(() => 'failed')
    .finally(() => delete pending[kind]);
  const outcome = await withTimeout(pending[kind], TIMEOUT_MS);
  return outcome === TIMED_OUT ? 'timedOut' : outcome;
}

/** Resolves to the price, or to null if the store doesn't give one in time. */
export async function fetchPrice() {
  const price = await withTimeout(Billing.getPrice(), TIMEOUT_MS).catch(() => null);
  return price === TIMED_OUT ? null : price;
}
