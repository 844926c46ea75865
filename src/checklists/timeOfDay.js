import { Refusal } from './refusal';
import { tidy } from './text';

export const MINUTES_A_DAY = 24 * 60;
const TYPED = /^(\d{1,2}?)(?: ?[:.,h ]? ?(\d{2}))?(?: ?h| ?([ap])\.?(?: ?m\.?)?)?$/;
const WORDS = new Map([
  ['noon', MINUTES_A_DAY / 2],
  ['midday', MINUTES_A_DAY / 2],
  ['midnight', 0],
]);

export const minutesOf = (time) => Number(time.slice(0, 2)) * 60 + Number(time.slice(3));

export function timeOf(minutes) {
  const wrapped = (minutes + MINUTES_A_DAY) % MINUTES_A_DAY;
  return [Math.floor(wrapped / 60), wrapped % 60].map((part) => String(part).padStart(2, '0')).join(':');
}

/** Minutes into the day, up to 24:00, from a time as people write it: 6, 6:00, 06.00, 0600, 18h30, 6 pm, noon. */
export function readMinutes(text) {
  const typed = tidy(text).normalize('NFKC').toLowerCase();
  if (WORDS.has(typed)) return WORDS.get(typed);
  const match = TYPED.exec(typed);
  if (!match) throw new Refusal('Write a time such as 6:00, 18:30 or 6 pm.');

  const [hour, minute, half] = [Number(match[1]), Number(match[2] ?? 0), match[3]];
  if (minute > 59) throw new Refusal('Minutes go from 00 to 59.');
  if (half && (hour < 1 || hour > 12)) throw new Refusal('With am or pm, hours go from 1 to 12.');
  if (hour * 60 + minute > MINUTES_A_DAY) throw new Refusal('Hours go from 0 to 23.');
  return (half ? (hour % 12) + (half === 'p' ? 12 : 0) : hour) * 60 + minute;
}
