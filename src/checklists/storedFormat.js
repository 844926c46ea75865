// Reads the text of a storage key.
import { toIso } from '../utils/wallClock';
import { CHOICES, DEFAULT_PREFERENCES, numberedActions } from './preferences';
import { INITIAL_STATE } from './state';
import {
  isFlag,
  isObject,
  isStamp,
  isText,
  isWords,
  optional,
  repairer,
  shape,
  sortedBy,
} from './storedChecks';
import { readChecklists } from './storedLists';
import { VERSION } from './storedText';

export const SECTIONS = ['checklists', 'preferences', 'entitlement'];

export const keyOf = (section) => `lcr:${section}`;

const isAction = shape({ id: isText, enabled: isFlag, order: Number.isFinite });

function readPreferences(data, lose) {
  if (!isObject(data)) {
    lose('settings');
    return DEFAULT_PREFERENCES;
  }
  const value = { ...DEFAULT_PREFERENCES };
  for (const name of Object.keys(CHOICES)) if (CHOICES[name].includes(data[name])) value[name] = data[name];
  if (isWords(data.appName)) value.appName = data.appName;
  if (Array.isArray(data.dismissed)) value.dismissed = data.dismissed.filter(isText);
  const stored = Array.isArray(data.actions) ? data.actions.filter(isAction) : [];
  const actions = value.actions.map((action) => stored.find(({ id }) => id === action.id) ?? action);
  return { ...value, actions: numberedActions(sortedBy('order', actions)) };
}

const repairEntitlement = repairer({
  proPurchased: [isFlag, ({ purchaseToken }) => isWords(purchaseToken)],
  purchaseToken: [optional(isText), null],
  trialStartedAt: [isStamp, toIso(0)],
});

function readEntitlement(data, lose) {
  if (isStamp(data?.trialStartedAt) || data?.proPurchased === true) return repairEntitlement(data, lose);
  lose('entitlement');
  return null;
}

const READERS = { checklists: readChecklists, preferences: readPreferences, entitlement: readEntitlement };

function parsed(text) {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

/**
 * `{ value }` with all that can be read, or `{ unread: 'newer' }`. `isDamaged` tells of damage in this very text,
 * and `losses` counts what that cost, along with any earlier losses that the user has yet to see.
 */
export function decode(section, text) {
  if (text === null) return { value: INITIAL_STATE[section] };
  const { version, data, losses: unseen } = parsed(text) ?? {};
  if (Number.isInteger(version) && version > VERSION) return { unread: 'newer' };

  let losses = isObject(unseen) ? unseen : undefined;
  let isDamaged = false;
  function lose(kind) {
    losses = { ...losses, [kind]: (losses?.[kind] ?? 0) + 1 };
    isDamaged = true;
  }
  if (!Number.isInteger(version) || version < 1) lose('details');
  // Data of an earlier version is to be migrated here, before it is read.
  const value = READERS[section](data, lose, text);
  return isDamaged || losses ? { value, losses, isDamaged } : { value };
}
