import { mapSame, patch } from '../utils/immutable';
import { DEFAULT_PREFERENCES } from './preferences';

export const INITIAL_STATE = {
  // Stored.
  checklists: [],
  preferences: DEFAULT_PREFERENCES,
  entitlement: null,

  // Why a stored section hasn't been read: 'pending', 'failed' or 'newer'. Such a section is never written.
  unread: { checklists: 'pending', preferences: 'pending', entitlement: 'pending' },
  // What damage cost each section, until the user has seen it. And the checklists made while one was unread.
  losses: {},
  madeUnreadIds: [],
  isUnsaved: false,

  // Kept up by `settle`. `now` is true to the minute.
  now: 0,
  isPro: true,
  isOpening: false,
  wasOpened: false,

  // Home: the tab picked, the item that the user is at, and the deadlines of the large button's advance.
  pickedId: null,
  cursorId: null,
  movesAt: null,
  readyAt: null,
  scrollRequests: 0,

  // The taps under way, the single tap that last moved the button on, and the answer to a tap that changed nothing.
  bursts: {},
  movedOn: null,
  hint: null,

  // The editor: what Undo can take back, the item under a rename as it was, and the lines that a paste refused.
  edits: [],
  renaming: null,
  leftOver: null,

  // What the system allows, and the fences that have reported "inside" since the app came on screen.
  access: null,
  followedIds: [],

  hasJustUnlocked: false,
};

export const findList = (state, listId) => state.checklists.find((list) => list.id === listId);

export const findItem = (list, itemId) => list?.items.find((item) => item.id === itemId);

export function changeList(state, listId, change) {
  return patch(state, {
    checklists: mapSame(state.checklists, (list) => (list.id === listId ? change(list) : list)),
  });
}
