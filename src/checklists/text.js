import { Refusal } from './refusal';

/** `raw` is for text as it comes, before any tidying. */
export const LIMITS = { name: 40, title: 80, items: 100, appName: 24, raw: 50_000 };

export const TOO_MUCH_TEXT =
  'That is too much text at once, so none of it was taken. The limit is 50,000 characters.';

export const LINE_END = /\r\n|[\n\r\v\f\u0085\u2028\u2029]/;

// A terminal's colour codes, and characters that only get in the way.
const INVISIBLE =
  /\u001b\[[\d;]*m|[\u0000-\u0008\u000e-\u001f\u007f-\u0084\u0086-\u009f\u00ad\u200b\u2060\ufeff]/g;
const VISIBLE = /[^\s\p{Default_Ignorable_Code_Point}\p{M}\u2800]/u;
// What a reader sees as one character, up to a length that no real one reaches. Hermes has no Intl.Segmenter.
const CHARACTER =
  /[\u{1f1e6}-\u{1f1ff}]{2}|.(?:[\p{M}\u{1f3fb}-\u{1f3ff}\u{e0020}-\u{e007f}]|\u200d.){0,10}/gu;

// Normalising a heap of marks takes quadratic time, and a line this long is refused anyway.
const PAST_ANY_TITLE = 4000;

export const charactersOf = (text) => text.match(CHARACTER) ?? [];

export function withinRawLimit(text) {
  if (text.length > LIMITS.raw) throw new Refusal(TOO_MUCH_TEXT);
  return text;
}

/** The text on one line with single spaces, or '' if none of it can be seen. */
export function tidy(text) {
  const line = withinRawLimit(text)
    .replace(INVISIBLE, '')
    .replace(/[\s\u0085]+/g, ' ')
    .trim();
  if (!VISIBLE.test(line)) return '';
  return line.length > PAST_ANY_TITLE ? line : line.normalize('NFC');
}

/** Why `text` is too long, or null if it isn't. */
export function lengthProblem(text, limit, subject) {
  const length = text.length > limit ? charactersOf(text).length : text.length;
  return length > limit ? `${subject} has ${length} characters. The limit is ${limit}.` : null;
}

export function readName(text, limit) {
  const name = tidy(text);
  const problem = name ? lengthProblem(name, limit, 'The name') : 'The name can’t be empty.';
  if (problem) throw new Refusal(problem);
  return name;
}
