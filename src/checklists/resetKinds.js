// All that differs between the kinds of reset rule.
import { patch } from '../utils/immutable';
import { WEEKDAYS } from '../utils/wording';

export const RESET_KINDS = {
  none: {
    name: 'None',
    describe: () => 'No automatic reset',
    note: 'Ticks stay until you reset them.',
  },
  daily: {
    name: 'Daily',
    describe: ({ time }) => `Resets daily at ${time}`,
    everyDays: 1,
  },
  weekly: {
    name: 'Weekly',
    describe: ({ time, weekday }) => `Resets on ${WEEKDAYS[weekday]}s at ${time}`,
    everyDays: 7,
    hasWeekday: true,
    keepsTicksFresh: true,
  },
  onOpen: {
    name: 'On app open',
    describe: () => 'Resets on app open',
    note: 'Ticks clear when the app starts afresh: after you close it, or the phone does. Coming back from another app isn’t an opening.',
    clearsOnOpening: true,
  },
};

export const NO_RESET = { kind: 'none', time: null, weekday: null };

export const kindOf = (rule) => RESET_KINDS[rule.kind];

export const isScheduled = (rule) => Boolean(kindOf(rule).everyDays);

export const describeRule = (rule) => kindOf(rule).describe(rule);

/** The rule with `fields` changed. A time and weekday stay on a kind that has no use for them, for the way back. */
export function changedRule(rule, fields) {
  const { kind, time, weekday } = { ...rule, ...fields };
  const { everyDays, hasWeekday } = RESET_KINDS[kind];
  return patch(rule, {
    kind,
    time: time ?? (everyDays ? '04:00' : null),
    weekday: weekday ?? (hasWeekday ? 1 : null),
  });
}

/** The rule that a new checklist starts on: its template's, or daily. */
export const startingRule = (template) => changedRule(NO_RESET, template?.resetRule ?? { kind: 'daily' });
