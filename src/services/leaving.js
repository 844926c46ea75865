import { AppState } from 'react-native';
import { crossFence, dismissLeaving } from '../checklists/fences';
import { findList } from '../checklists/state';
import { notifyLeaving } from './notifications';
import { apply, getState, save } from './store';

async function alertInBackground(listId) {
  // An alert that can't be sent stays in the store, and shows when the app is next on screen.
  if (await notifyLeaving(findList(getState(), listId))) apply(dismissLeaving, { listIds: [listId] });
}

/** Serves both the background task and the position watcher. */
export async function reportSide(listId, side, isLate = false) {
  const before = getState().leavingIds;
  apply(crossFence, { listId, side, isLate });
  const isLeaving = getState().leavingIds !== before && getState().leavingIds.includes(listId);
  await Promise.all([save(), isLeaving && AppState.currentState !== 'active' && alertInBackground(listId)]);
}
