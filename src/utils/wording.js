import { dayAt, DAY, minutesBetween, perZone, startOfMinute } from './wallClock';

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

/** As `dayAndTime`, but today goes without saying. */
export const timeSinceToday = (at, now) => dayAndTime(at, now).replace('today ', '');

export const countOf = (count, noun) => `${count} ${noun}${count === 1 ? '' : 's'}`;

/** "a, b and c". */
export const listed = (words) => [words.slice(0, -1).join(', '), words.at(-1)].filter(Boolean).join(' and ');

export const capitalised = (word) => word[0].toUpperCase() + word.slice(1);

/** "25 min", "5 h" or "26 days". */
export function ageText(at, now) {
  const minutes = minutesBetween(at, now);
  const hours = Math.floor(minutes / 60);
  if (hours >= 48) return countOf(Math.round(hours / 24), 'day');
  return hours > 0 ? `${hours} h` : `${minutes} min`;
}

export const agoText = (at, now) => (minutesBetween(at, now) < 1 ? 'just now' : `${ageText(at, now)} ago`);

function sharedStart(letters, other) {
  const length = letters.findIndex((letter, index) => letter !== other[index]);
  return length === -1 ? letters.length - 1 : length;
}

/** The names, with the start cut off any that would look like another when only `room` letters show. */
export function toldApart(names, room) {
  const spelt = names.map((name) => [...name]);
  return spelt.map((letters, index) => {
    const others = spelt.filter((_, at) => names[at] !== names[index]);
    const shared = Math.max(0, ...others.map((other) => sharedStart(letters, other)));
    if (letters.length <= room || shared < room - 3) return names[index];
    const wordStart = letters.lastIndexOf(' ', shared) + 1;
    return `…${letters.slice(shared - wordStart < room - 3 ? wordStart : shared).join('')}`;
  });
}
