import { ALERT_STYLES } from './fences';
import { isOnEarth } from './geography';
import { CHOICES, DEFAULT_PREFERENCES, numberedActions } from './preferences';
import { isScheduled, kindOf, RESET_KINDS } from './resetKinds';
import { unpackRound } from './rounds';
import { INITIAL_STATE } from './state';
import { VERSION } from './storedText';

export const SECTIONS = ['checklists', 'preferences', 'entitlement'];

export const keyOf = (section) => `lcr:${section}`;

const isObject = (value) => typeof value === 'object' && value !== null && !Array.isArray(value);
const isText = (value) => typeof value === 'string';
const isFlag = (value) => typeof value === 'boolean';
const isStamp = (value) => isText(value) && /^\d{4}-/.test(value) && !Number.isNaN(Date.parse(value));
const between = (min, max) => (value) => Number.isFinite(value) && value >= min && value <= max;
const oneOf = (values) => (value) => values.includes(value);
const orNull = (check) => (value) => value === null || check(value);
const optional = (check) => (value) => value === undefined || value === null || check(value);
const hasUniqueIds = (values) => new Set(values.map(({ id }) => id)).size === values.length;

function shape(fields) {
  const checks = Object.entries(fields);
  return (value) => isObject(value) && checks.every(([name, check]) => check(value[name]));
}

const isItem = shape({
  id: isText,
  title: isText,
  position: Number.isFinite,
  confirmed: isFlag,
  confirmedAt: orNull(isStamp),
});

const isRule = (rule) =>
  Object.keys(RESET_KINDS).includes(rule?.kind) &&
  (!isScheduled(rule) || (isText(rule.time) && /^([01]\d|2[0-3]):[0-5]\d$/.test(rule.time))) &&
  (!kindOf(rule).hasWeekday || [0, 1, 2, 3, 4, 5, 6].includes(rule.weekday));

const hasFenceFields = shape({
  latitude: Number.isFinite,
  longitude: Number.isFinite,
  radiusM: between(1, Infinity),
  label: isText,
  alertStyle: oneOf(ALERT_STYLES),
  volume: between(0, 1),
  armed: isFlag,
  lastInsideAt: orNull(isStamp),
});

const isChecklist = shape({
  id: isText,
  name: isText,
  items: (items) => Array.isArray(items) && items.every(isItem) && hasUniqueIds(items),
  isActive: isFlag,
  order: Number.isFinite,
  sequential: isFlag,
  resetRule: isRule,
  lastResetAt: isStamp,
  geo: orNull((geo) => hasFenceFields(geo) && isOnEarth(geo)),
  createdAt: isStamp,
  updatedAt: isStamp,
  lastUsedAt: optional(isStamp),
  ruleChangedAt: optional(isStamp),
  resetDueAt: optional(isStamp),
});

const isEntitlement = shape({
  trialStartedAt: isStamp,
  proPurchased: isFlag,
  purchaseToken: optional(isText),
});

const isAction = shape({ id: isText, enabled: isFlag, order: Number.isFinite });

const sortedBy = (field, values) => [...values].sort((a, b) => a[field] - b[field]);

function readChecklists(data) {
  if (!Array.isArray(data)) return null;
  const sound = new Map(data.filter(isChecklist).map((list) => [list.id, list]));
  const value = sortedBy('order', sound.values()).map((list) => ({
    ...list,
    items: sortedBy('position', list.items),
    lastRound: (list.lastRound && unpackRound(list.lastRound, list.items)) ?? undefined,
  }));
  return { value, isDamaged: value.length < data.length };
}

function readPreferences(data) {
  if (!isObject(data)) return null;
  const value = { ...DEFAULT_PREFERENCES };
  for (const name of Object.keys(CHOICES)) if (CHOICES[name].includes(data[name])) value[name] = data[name];
  if (isText(data.appName) && data.appName.trim()) value.appName = data.appName;
  if (Array.isArray(data.dismissed)) value.dismissed = data.dismissed.filter(isText);
  const stored = Array.isArray(data.actions) ? data.actions.filter(isAction) : [];
  const actions = value.actions.map((action) => stored.find(({ id }) => id === action.id) ?? action);
  return { value: { ...value, actions: numberedActions(sortedBy('order', actions)) } };
}

const READERS = {
  checklists: readChecklists,
  preferences: readPreferences,
  entitlement: (data) => (isEntitlement(data) ? { value: data } : null),
};

function parsed(text) {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

/** `{ value, isDamaged }` with all that is sound in a key's text, or `{ unread: 'newer' }`. */
export function decode(section, text) {
  const value = INITIAL_STATE[section];
  if (text === null) return { value };
  const { version, data } = parsed(text) ?? {};
  if (Number.isInteger(version) && version > VERSION) return { unread: 'newer' };
  return (version === VERSION && READERS[section](data)) || { value, isDamaged: true };
}
