import { unlockPro } from '../checklists/entitlement';
import { TIMED_OUT, withTimeout } from '../utils/async';
import { Billing } from './billing';
import { apply, save } from './store';

const TIMEOUT_MS = 10000;

const pending = {};

async function complete(kind) {
  const result = await Billing[kind]();
  if (!result.ok) return result.reason;
  apply(unlockPro, result);
  await save();
  return 'unlocked';
}

/**
 * `kind` is 'buy' or 'restore'. Resolves to 'unlocked', 'cancelled', 'offline', 'failed' or 'timedOut'.
 * A second call joins the first, and a success that comes after the timeout still unlocks.
 */
export function askStore(kind) {
  pending[kind] ??= withTimeout(complete(kind), TIMEOUT_MS)
    .then(
      (outcome) => (outcome === TIMED_OUT ? 'timedOut' : outcome),
      () => 'failed',
    )
    .finally(() => delete pending[kind]);
  return pending[kind];
}

/** Resolves to the price, or to null if the store doesn't give one in time. */
export async function fetchPrice() {
  const price = await withTimeout(Billing.getPrice(), TIMEOUT_MS).catch(() => null);
  return price === TIMED_OUT ? null : price;
}
