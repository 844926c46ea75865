import { patch } from '../utils/immutable';
import { DEFAULT_PREFERENCES } from './preferences';

// While a key can't be read, the user works on the defaults. That work joins what the key turns out to hold.
const MERGES = {
  checklists(stored, meanwhile) {
    const added = meanwhile.filter((list) => !stored.some(({ id }) => id === list.id));
    if (!added.length) return stored;
    const first = (stored.at(-1)?.order ?? -1) + 1;
    return [...stored, ...added.map((list, index) => ({ ...list, order: first + index }))];
  },
  preferences(stored, meanwhile) {
    const changed = Object.entries(meanwhile).filter(([name, value]) => value !== DEFAULT_PREFERENCES[name]);
    return patch(stored, Object.fromEntries(changed));
  },
  entitlement: (stored, meanwhile) =>
    meanwhile?.proPurchased
      ? { ...meanwhile, ...stored, proPurchased: true, purchaseToken: meanwhile.purchaseToken }
      : stored,
};

/** Takes in what was read from one key. */
export function adopt(state, section, { value, isDamaged, unread }) {
  const { [section]: wasUnread, ...stillUnread } = state.unread;
  if (unread) return { ...state, unread: { ...stillUnread, [section]: unread } };
  return {
    ...state,
    [section]: wasUnread ? MERGES[section](value, state[section]) : value,
    unread: stillUnread,
    damaged: isDamaged ? [...new Set([...state.damaged, section])] : state.damaged,
  };
}

export const acknowledgeDamage = (state) => ({ ...state, damaged: [] });
