import { addDays } from 'date-fns/addDays';
import { setDay } from 'date-fns/setDay';
import { dayAt, instantOn, perZone, startOfMinute } from '../utils/wallClock';
import { kindOf } from './resetKinds';
import { minutesOf } from './timeOfDay';

// Two steps each way, since a clock change can push a boundary into the next day.
const STEPS = [-2, -1, 0, 1, 2];

/** The latest boundary at or before `now`, and the first one after it, for a daily or weekly rule. */
export function boundariesAround(rule, now) {
  const { kind, time, weekday } = rule;
  return perZone(`${kind} ${time} ${weekday} ${startOfMinute(now)}`, () => {
    const { everyDays, hasWeekday } = kindOf(rule);
    const anchor = hasWeekday ? setDay(dayAt(now), weekday) : dayAt(now);
    // Days are stepped first and the time set last: the other order drifts on clock-change days.
    const instants = STEPS.map((step) => instantOn(addDays(anchor, step * everyDays), minutesOf(time)));
    const next = instants.findIndex((instant) => instant > now);
    return { latest: instants[next - 1], next: instants[next] };
  });
}
