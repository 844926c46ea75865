// "Did I?", in words.
import { ageText, agoText, capitalised, countOf, dayAndTime, timeSinceToday } from '../utils/wording';
import { latestTick, oldTicks, standingOf, tickTime } from './freshness';
import { confirmedCount, isComplete } from './progress';

const UNSURE = 'time unsure, as the clock changed';

const timeAndAge = (at, now) => `${timeSinceToday(at, now)} · ${agoText(at, now)}`;

/** A tick's time and its age: `['Confirmed 07:41', '25 min ago']`. */
export function tickWords(item, standing, now) {
  const at = tickTime(item, now);
  const [time, age] = at === null ? ['', UNSURE] : [` ${timeSinceToday(at, now)}`, agoText(at, now)];
  return [`Confirmed${time}`, standing === 'old' ? `${age} · old` : age];
}

export const tickLine = (item, standing, now) => tickWords(item, standing, now).join(' · ');

/** What a finished checklist says, or null while an item is open. */
export function verdictOf(list, now) {
  if (!isComplete(list)) return null;
  const latest = latestTick(list.items, now);
  const standing = latest ? standingOf(list, latest, now) : 'old';
  return {
    standing,
    title: standing === 'fresh' ? "You're set" : 'You were set',
    when: latest ? timeAndAge(tickTime(latest, now), now) : UNSURE,
  };
}

/** How many ticks are old, and how old, or null with none. */
export function oldTicksNotice(list, now) {
  const old = oldTicks(list, now);
  if (!old.length) return null;
  const subject = `${countOf(old.length, 'tick')} ${old.length === 1 ? 'is' : 'are'}`;
  const times = old.map((item) => tickTime(item, now));
  if (times.includes(null)) return `${subject} old or dated by a wrong clock`;
  const [least, most] = [Math.max(...times), Math.min(...times)].map((at) => ageText(at, now));
  return `${subject} ${least === most ? least : `${least} to ${most}`} old`;
}

export const countText = (items) => `${confirmedCount({ items })} / ${items.length}`;

/** Dated by its ticks: the reset that cleared them may have come days later. */
function roundTime(round, now) {
  const latest = latestTick(round, now);
  return latest ? dayAndTime(tickTime(latest, now), now) : 'time unsure';
}

export const lastRoundLine = ({ lastRound }, now) =>
  lastRound ? `Last round: ${countText(lastRound)}, ${roundTime(lastRound, now)}` : null;

/** What the card shows of a checklist's ticks as they stand. */
export function currentRound(list, now) {
  const heading = verdictOf(list, now) ?? { standing: 'old', title: `${countText(list.items)} confirmed` };
  return { ...heading, entries: list.items.map((item) => ({ item, standing: standingOf(list, item, now) })) };
}

/** What the card shows of the last round: first what was missed, and no tick that could pass for today's. */
export function clearedRound({ lastRound }, now) {
  const entries = lastRound.map((item) => ({ item, standing: item.confirmed ? 'cleared' : 'missed' }));
  return {
    standing: 'old',
    title: `Last round: ${countText(lastRound)}`,
    when: `${capitalised(roundTime(lastRound, now))}. These ticks were cleared, and no longer count.`,
    entries: [
      ...entries.filter(({ item }) => !item.confirmed),
      ...entries.filter(({ item }) => item.confirmed),
    ],
  };
}
