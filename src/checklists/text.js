import { Refusal } from './refusal';

export const LIMITS = { name: 40, title: 80, items: 100, appName: 24 };

export const LINE_END = /\r\n|[\n\r\v\f\u0085\u2028\u2029]/;

const INVISIBLE = /[\u0000-\u0008\u000e-\u001f\u007f-\u0084\u0086-\u009f\u00ad\u200b\u2060\ufeff]/g;
const ONLY_MARKS = /^[\s\u200c-\u200f\u202a-\u202e\u2066-\u2069\ufe0f]*$/;
// A dash, star or number needs a space after it, or "-18° freezer" and "1.5 l water" would lose their start.
const BULLETS =
  /^(?:[•◦▪▫‣⁃∙·●○■□☐☑☒✓✔\uf0a7\uf0b7](?!\ufe0f) ?|(?:[-*+–—]|\(?\d{1,3}[.)]|\[[ xX]?\])(?: |$))+/;
// What a reader sees as one character. Hermes has no Intl.Segmenter.
const CHARACTER = /[\u{1f1e6}-\u{1f1ff}]{2}|.(?:[\p{M}\u{1f3fb}-\u{1f3ff}\u{e0020}-\u{e007f}]|\u200d.)*/gu;

export const charactersOf = (text) => text.match(CHARACTER) ?? [];

export function tidy(text) {
  const line = text
    .replace(INVISIBLE, '')
    .replace(/[\s\u0085]+/g, ' ')
    .trim()
    .normalize('NFC');
  return ONLY_MARKS.test(line) ? '' : line;
}

function withinLimit(text, limit, subject) {
  const length = text.length > limit ? charactersOf(text).length : text.length;
  if (length > limit) throw new Refusal(`${subject} has ${length} characters. The limit is ${limit}.`);
  return text;
}

export function readName(text, limit) {
  const name = tidy(text);
  if (!name) throw new Refusal('The name can’t be empty.');
  return withinLimit(name, limit, 'The name');
}

/** One title for each line that holds text. `room` is how many items the checklist can still take. */
export function readTitles(text, room) {
  const lines = text.split(LINE_END);
  const titles = [];
  lines.forEach((line, index) => {
    const title = tidy(line).replace(BULLETS, '');
    if (!title) return;
    const subject = lines.length > 1 ? `Line ${index + 1}` : 'This item';
    if (titles.length >= room) {
      throw new Refusal(`${subject} doesn’t fit. The limit is ${LIMITS.items} items in a checklist.`);
    }
    titles.push(withinLimit(title, LIMITS.title, subject));
  });
  if (!titles.length) throw new Refusal('An item needs some text, such as “Stove off”.');
  return titles;
}
