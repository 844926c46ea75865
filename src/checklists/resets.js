import { mapSame, patch } from '../utils/immutable';
import { toIso } from '../utils/wallClock';
import { dayAndTime, moment } from '../utils/wording';
import { boundariesAround, isScheduled } from './boundaries';
import { confirmedCount, untick } from './progress';

export const RESET_KINDS = ['none', 'daily', 'weekly', 'onOpen'];
export const NO_RESET = { kind: 'none', time: null, weekday: null };

export function cleared(list, now, autoReset) {
  return { ...list, items: mapSame(list.items, untick), lastResetAt: toIso(now), autoReset };
}

// A stamp in the future comes from a clock that was wrong. Left there, it would hold back resets.
function withoutFutureStamps(list, now) {
  let settled = list;
  for (const field of ['lastResetAt', 'ruleChangedAt', 'lastUsedAt']) {
    if (list[field] && Date.parse(list[field]) > now) settled = patch(settled, { [field]: toIso(now) });
  }
  return settled;
}

function dueAt({ resetRule, lastResetAt, ruleChangedAt }, now, isOpening) {
  if (resetRule.kind === 'onOpen') return isOpening ? now : null;
  if (!isScheduled(resetRule)) return null;
  const { latest } = boundariesAround(resetRule, now);
  return latest > Date.parse(lastResetAt) && latest > Date.parse(ruleChangedAt ?? lastResetAt)
    ? latest
    : null;
}

export function settleReset(stored, now, isOpening) {
  const list = withoutFutureStamps(stored, now);
  const at = dueAt(list, now, isOpening);
  if (at === null) return list;
  const confirmed = confirmedCount(list);
  return cleared(list, now, confirmed ? { at: toIso(at), confirmed, total: list.items.length } : undefined);
}

/** The rule with `fields` changed, holding just the fields that its kind uses. */
export function changedRule(rule, fields) {
  const next = { ...rule, ...fields };
  return patch(rule, {
    kind: next.kind,
    time: isScheduled(next) ? (next.time ?? '04:00') : null,
    weekday: next.kind === 'weekly' ? (next.weekday ?? 1) : null,
  });
}

export const nextResetText = (rule, now) => dayAndTime(boundariesAround(rule, now).next, now);

export function ruleSummary(rule, now) {
  if (!isScheduled(rule)) return rule.kind === 'onOpen' ? 'Resets on app open' : 'No automatic reset';
  const rhythm = rule.kind === 'daily' ? 'Daily' : 'Weekly';
  return `${rhythm} · resets ${nextResetText(rule, now)}`;
}

export function autoResetText({ at, confirmed, total }, now) {
  return `Reset ${moment(Date.parse(at), now, 'at ')}, was ${confirmed} / ${total}`;
}
