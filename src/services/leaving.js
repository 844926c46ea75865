// Takes each report of a fence's side to the rule, and keeps the notification tray in step with the alerts.
import { AppState } from 'react-native';
import {
  alertLines,
  leftOpenCount,
  noteNotified,
  notificationStyle,
  notifiedIds,
} from '../checklists/alerts';
import { crossFence } from '../checklists/crossings';
import { findList } from '../checklists/state';
import { MINUTE } from '../utils/wallClock';
import { notifyLeaving, withdrawNotification } from './notifications';
import { apply, getState, save } from './store';

// The system may never answer a registration, and a real exit much later must not be taken for that answer.
const ANSWER_MS = 5 * MINUTE;

let catchUp = { until: 0, heardIds: new Set() };
let inTray = [];

/** Watching begins anew, so the next report of each fence tells of the time before, not of a crossing just now. */
export function expectCatchUp(withinMs = ANSWER_MS) {
  catchUp = { until: Date.now() + withinMs, heardIds: new Set() };
}

/** Withdraws each notification whose alert has ended since the last call. */
export function tidyTray() {
  const before = inTray;
  inTray = notifiedIds(getState());
  return Promise.all(before.filter((id) => !inTray.includes(id)).map(withdrawNotification));
}

async function notify(list) {
  const wasSent = await notifyLeaving(list.id, notificationStyle(getState(), list), {
    title: `${list.name}: you left with ${leftOpenCount([list])} open`,
    body: alertLines(list).join('\n'),
  });
  // An alert that can't be sent stays stored, and shows when the app is next on screen.
  if (wasSent) apply(noteNotified, { listId: list.id });
}

/** Serves both the background task and the position watcher. */
export async function reportSide(listId, side, isLongAgo = false) {
  const isCatchingUp = Date.now() < catchUp.until && !catchUp.heardIds.has(listId);
  catchUp.heardIds.add(listId);
  const isOnScreen = AppState.currentState === 'active';
  const list = () => findList(getState(), listId);
  const hadAlert = Boolean(list()?.geo?.alert);

  tidyTray();
  apply(crossFence, { listId, side, isLate: isLongAgo || isCatchingUp, isOnScreen });
  if (!isOnScreen && !hadAlert && list()?.geo?.alert) await notify(list());
  await Promise.all([save(), tidyTray()]);
}
