// A stand-in for the app stores' billing. It takes no money. A real store replaces this file alone.
import AsyncStorage from '@react-native-async-storage/async-storage';
import uuid from 'react-native-uuid';

// Apart from the app's own keys, as a store's record would be.
const PURCHASE_KEY = 'billing-stand-in:purchase';
// Set this key to "cancelled", "offline", "failed" or "slow" to try those outcomes.
const OUTCOME_KEY = 'billing-stand-in:outcome';

const DELAY_MS = 600;
const SLOW_DELAY_MS = 15000;

async function answer(findToken) {
  const outcome = await AsyncStorage.getItem(OUTCOME_KEY);
  await new Promise((resolve) => setTimeout(resolve, outcome === 'slow' ? SLOW_DELAY_MS : DELAY_MS));
  if (['cancelled', 'offline', 'failed'].includes(outcome)) return { ok: false, reason: outcome };
  const token = await findToken(await AsyncStorage.getItem(PURCHASE_KEY));
  return token ? { ok: true, token } : { ok: false, reason: 'failed', hasNoPurchase: true };
}

export const Billing = {
  /** Shown on the paywall. A real store has none. */
  disclaimer: 'This build uses a stand-in for the store. It takes no money.',

  getPrice: async () => '$4.99',

  buy: () =>
    answer(async (owned) => {
      const token = owned ?? `stand-in-${uuid.v4()}`;
      await AsyncStorage.setItem(PURCHASE_KEY, token);
      return token;
    }),

  restore: () => answer((owned) => owned),
};
