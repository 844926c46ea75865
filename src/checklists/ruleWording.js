// What Home and the editor say about how a checklist resets.
import { isWatched } from './fences';
import { isScheduled, kindOf, RESET_KINDS } from './resetKinds';
import { nextResetText } from './resets';

// The words for None would be untrue of a checklist that its place resets.
const ON_RETURN_ONLY = {
  describe: () => 'Resets when you come back',
  note: 'Ticks stay until you come back, or reset them.',
};

function wordsFor(list) {
  const kind = kindOf(list.resetRule);
  return kind === RESET_KINDS.none && isWatched(list) && list.geo.resetsOnReturn ? ON_RETURN_ONLY : kind;
}

export const ruleTitle = (list) => wordsFor(list).describe(list.resetRule);

export const ruleNote = (list, now) =>
  wordsFor(list).note ?? `Next reset: ${nextResetText(list.resetRule, now)}`;

export function ruleSummary(list, now) {
  const rule = list.resetRule;
  return isScheduled(rule) ? `${kindOf(rule).name} · resets ${nextResetText(rule, now)}` : ruleTitle(list);
}
