import { dayAt, DAY, perZone, startOfMinute } from './wallClock';

const FORMATS = {
  clock: { timeStyle: 'short' },
  day: { weekday: 'short', day: 'numeric', month: 'short' },
  dayAndYear: { day: 'numeric', month: 'short', year: 'numeric' },
};
const NEAR_DAYS = { '-1': 'yesterday', 0: 'today', 1: 'tomorrow' };

export const WEEKDAYS = ['Sunday', 'Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday'];

function inDeviceFormat(name, at) {
  return perZone(`${name} ${startOfMinute(at)}`, () =>
    perZone(name, () => new Intl.DateTimeFormat(undefined, FORMATS[name])).format(at),
  );
}

// Hermes on Android can write the hour after midnight as 24.
const clockTime = (at) => inDeviceFormat('clock', at).replace(/^24/, '00');

function dayName(at, now) {
  const [day, today] = [dayAt(at), dayAt(now)];
  const near = NEAR_DAYS[Math.round((day - today) / DAY)];
  return near ?? inDeviceFormat(day.getFullYear() === today.getFullYear() ? 'day' : 'dayAndYear', at);
}

/** "today 06:00", "tomorrow 06:00" or "Mon 4 Jan 06:00". */
export const dayAndTime = (at, now) => `${dayName(at, now)} ${clockTime(at)}`;

/** As `dayAndTime`, with `todayPrefix` in place of "today". */
export const moment = (at, now, todayPrefix = '') => dayAndTime(at, now).replace('today ', todayPrefix);

export const countOf = (count, noun) => `${count} ${noun}${count === 1 ? '' : 's'}`;

export const capitalised = (word) => word[0].toUpperCase() + word.slice(1);

export function confirmedLine({ confirmedAt }, now) {
  return confirmedAt ? `Confirmed ${moment(Date.parse(confirmedAt), now)}` : 'Confirmed';
}
