// Reads stored checklists so that one bad field costs that field alone. `lose(kind)` hears of each loss.
import { toIso } from '../utils/wallClock';
import { ALERT_STYLES, DEFAULT_FENCE, RADIUS } from './fences';
import { untick } from './progress';
import { isScheduled, kindOf, NO_RESET, RESET_KINDS } from './resetKinds';
import { unpackRound } from './rounds';
import {
  between,
  isFlag,
  isObject,
  isStamp,
  isText,
  isWords,
  oneOf,
  optional,
  orNull,
  repairer,
  shape,
  sortedBy,
} from './storedChecks';
import { LIMITS } from './text';

const NO_TITLE = 'Unreadable item';

const byPlace = (_, place) => place;
const ignore = () => {};

const isTime = (time) => isText(time) && /^([01]\d|2[0-3]):[0-5]\d$/.test(time);
const isWeekday = oneOf([0, 1, 2, 3, 4, 5, 6]);

const isRule = (rule) =>
  Object.keys(RESET_KINDS).includes(rule?.kind) &&
  (isScheduled(rule) ? isTime : optional(isTime))(rule.time) &&
  (kindOf(rule).hasWeekday ? isWeekday : optional(isWeekday))(rule.weekday);

const repairItem = repairer({
  id: [isText, (_, place) => `repaired.${place}`],
  title: [isWords, ({ title }) => (Number.isFinite(title) ? String(title) : NO_TITLE), 'titles'],
  position: [Number.isFinite, byPlace],
});

const repairFence = repairer({
  radiusM: [between(RADIUS.min, RADIUS.max), DEFAULT_FENCE.radiusM],
  label: [isText, 'Saved place'],
  alertStyle: [oneOf(ALERT_STYLES), DEFAULT_FENCE.alertStyle],
  volume: [between(0, 1), DEFAULT_FENCE.volume],
  armed: [isFlag, true],
  lastInsideAt: [orNull(isStamp), null],
  exited: [optional(isFlag), true],
  leftAt: [optional(isStamp), undefined],
  alert: [optional(shape({ itemIds: Array.isArray, isNotified: isFlag })), undefined],
  resetsOnReturn: [optional(isFlag), undefined],
});

// With this for a last reset, a boundary clears just the ticks that it should.
const firstTickAt = ({ items }) =>
  items
    .map((item) => item.confirmedAt)
    .filter(Boolean)
    .sort()[0] ?? toIso(0);

const repairList = repairer({
  id: [isText, (_, place) => `repaired-${place}`],
  name: [isWords, 'Unnamed checklist', 'names'],
  isActive: [isFlag, true],
  order: [Number.isFinite, byPlace],
  sequential: [isFlag, false],
  resetRule: [isRule, NO_RESET, 'rules'],
  geo: [orNull(shape({ latitude: between(-90, 90), longitude: between(-180, 180) })), null, 'places'],
  lastResetAt: [isStamp, firstTickAt],
  createdAt: [isStamp, (list) => list.lastResetAt],
  updatedAt: [isStamp, (list) => list.lastResetAt],
  lastUsedAt: [optional(isStamp), undefined],
  ruleChangedAt: [optional(isStamp), undefined],
  resetDueAt: [optional(isStamp), undefined],
  waiting: [
    optional(shape({ text: (text) => isText(text) && text.length <= LIMITS.raw, batchId: isText })),
    undefined,
  ],
});

function withOwnIds(values, lose) {
  const taken = new Set();
  return values.map((value) => {
    let { id } = value;
    while (taken.has(id)) id += '+';
    taken.add(id);
    if (id === value.id) return value;
    lose('details');
    return { ...value, id };
  });
}

/** A tick stands only if it is plainly true, has its time, and vouches for words that can be read. */
function readItem(stored, lose, place) {
  const item = repairItem(stored, lose, place);
  if (item.confirmed === false && item.confirmedAt === null) return item;
  if (item.confirmed === true && isStamp(item.confirmedAt) && item.title === stored.title) return item;
  lose(item.confirmed === true || isStamp(item.confirmedAt) ? 'ticks' : 'details');
  return untick(item);
}

function readItems(stored, lose) {
  const entries = Array.isArray(stored) ? stored : (salvage(JSON.stringify(stored) ?? '')[0]?.items ?? []);
  if (entries !== stored) lose('itemLists');
  const items = entries.flatMap((entry, place) => {
    if (isObject(entry) || isWords(entry))
      return readItem(isObject(entry) ? entry : { title: entry }, lose, place);
    lose('items');
    return [];
  });
  return sortedBy('position', withOwnIds(items, lose));
}

function readList(stored, lose, place) {
  if (!isObject(stored) || !(isWords(stored.name) || stored.items?.length > 0)) {
    lose('lists');
    return [];
  }
  const list = repairList({ ...stored, items: readItems(stored.items, lose) }, lose, place);
  const titleAt = (index) => (isWords(stored.items?.[index]?.title) ? stored.items[index].title : NO_TITLE);
  const lastRound = stored.lastRound ? unpackRound(stored.lastRound, titleAt) : undefined;
  if (lastRound === null) lose('rounds');
  return { ...list, geo: list.geo && repairFence(list.geo, lose), lastRound: lastRound ?? undefined };
}

/** The names and titles that broken JSON still holds, in the shape of checklists. */
function salvage(text) {
  const lists = [];
  for (const [, field, quoted] of text.matchAll(
    /"(name|title)":("(?:[^"\\\u0000-\u001f]|\\["\\/bfnrt]|\\u[\da-f]{4})*")/g,
  )) {
    if (field === 'name' || !lists.length) lists.push({ items: [] });
    if (field === 'name') lists.at(-1).name = JSON.parse(quoted);
    else lists.at(-1).items.push({ title: JSON.parse(quoted) });
  }
  return lists;
}

export function readChecklists(data, lose, text) {
  if (Array.isArray(data)) {
    const lists = data.flatMap((stored, place) => readList(stored, lose, place));
    return sortedBy('order', withOwnIds(lists, lose));
  }
  const lists = readChecklists(salvage(text), ignore);
  lose(lists.length ? 'allButTitles' : 'allLists');
  return lists;
}
