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

// A checklist made on trust must not take the one free tab from the user's real one. With Pro it gets its tab back.
function withRealListsFirst(state) {
  const { unread, checklists, madeUnreadIds } = state;
  if (!madeUnreadIds.length || unread.checklists || unread.entitlement) return state;
  const isNew = (list) => madeUnreadIds.includes(list.id);
  const hasRealTab = checklists.some((list) => list.isActive && !isNew(list));
  const stepBack = (list) =>
    hasRealTab && isNew(list) && list.isActive ? { ...list, isActive: false, wasActive: true } : list;
  return { ...state, checklists: checklists.map(stepBack), madeUnreadIds: [] };
}

/** Takes in what was read from one key. */
export function adopt(state, section, { value, losses, unread }) {
  const { [section]: wasUnread, ...stillUnread } = state.unread;
  if (unread) return { ...state, unread: { ...stillUnread, [section]: unread } };
  return withRealListsFirst({
    ...state,
    [section]: wasUnread ? MERGES[section](value, state[section]) : value,
    unread: stillUnread,
    losses: patch(state.losses, { [section]: losses }),
  });
}

export const acknowledgeDamage = (state) => ({ ...state, losses: {} });
