// Turns typed or pasted text into titles. In doubt a line is an item: a dropped step is worse than a stray one.
import { countOf } from '../utils/wording';
import { lengthProblem, LIMITS, LINE_END, tidy, withinRawLimit } from './text';

const TICK = String.raw`[☐☑☒✓✔✅⬜⬛🔲🔳🗹]\ufe0f?|\[[ xX✓✔-]?\](?!\()`;
const BULLET = String.raw`[•◦▪▫◽◾◻◼‣⁃∙·●○■□◆◇►▸➢➤\uf0a7\uf0b7]\ufe0f?`;

// Marks that no title starts or ends with.
const SURE_MARKS = new RegExp(
  String.raw`^(?:(?:${BULLET}|${TICK}|[-*] (?=[\p{L}\[])) ?)+|(?: ?(?:${TICK})){1,3}$`,
  'gu',
);
// Marks that are only marks in a list. A line has one at most, so "- 2. floor windows" keeps its number.
const LIST_MARK =
  /^(?:(?:[-+–—>]|\*+)(?: |$)|[-–—*](?=\p{L}[^*]*$)|(?:[1-9]\d{0,2}[.)]|\(\d\d?\))(?: |$|(?=\p{L}))|\(?[a-z]\) )/u;

const LETTER_BULLET = /^\s*[o§]\t/;
const FLAG_CELL = /^(?:TRUE|FALSE)$/i;
const TABLE_ROW = /^\s*\|.*\|\s*$/;
const LINK = /\[([^[\]]*)\]\([^()\s]*\)|\[\[[^[\]]*\]\[([^[\]]*)\]\]/g;
const EMPHASIS = /\*\*(?=\S)([^*]+)\*\*|`([^`]+)`/g;
const ONLY_PUNCTUATION = /^[\s!-/:-@[-`{-~–—…\u2500-\u257f]*$/;

const withoutMarkup = (text) => text.replace(LINK, '$1$2').replace(EMPHASIS, '$1$2');

/** `text` is the line as written, and `title` what is left without marks and markup. */
function readLine(raw) {
  const cells = raw.replace(LETTER_BULLET, '• ').split(TABLE_ROW.test(raw) ? '|' : '\t');
  const text = tidy(cells.filter((cell) => cells.length === 1 || !FLAG_CELL.test(cell.trim())).join(' '));
  const bare = text.replace(/^#+ /, '').replace(LIST_MARK, '').replace(SURE_MARKS, '');
  return { text, title: tidy(withoutMarkup(bare)), isMarked: bare !== text, indent: raw.search(/\S/) };
}

function isHeading({ text, title, isMarked, indent }, next, underline) {
  if (/^#+ /.test(text) || /^={3,}$/.test(underline?.text) || /^\*+ .* \[\d*(?:\/\d*|%)\]$/.test(text))
    return true;
  if (!next) return false;
  if (title.endsWith(':')) return !isMarked || next.indent > indent;
  return next.isMarked && /^\*\*[^* ][^*]*\*\*$/.test(text);
}

function readLines(rawLines) {
  const lines = rawLines.map(readLine);
  const worded = lines.flatMap((line, index) =>
    ONLY_PUNCTUATION.test(line.title) ? [] : { ...line, underline: lines[index + 1] },
  );
  const items = worded.filter((line, index) => !isHeading(line, worded[index + 1], line.underline));
  // Headings with nothing under them were the items after all.
  const kept = items.length ? items : worded;
  return { lines: kept.map((line) => line.title), headings: worded.length - kept.length };
}

// One line is no list, so a number or a sign at its start is part of it.
function readOneLine(raw = '') {
  const title = tidy(withoutMarkup(tidy(raw).replace(SURE_MARKS, '')));
  return { lines: /^[-*]?$/.test(title) ? [] : [title], headings: 0 };
}

function reasonFor(tooLong, tooMany, isOneLine) {
  if (isOneLine && tooLong.length) return lengthProblem(tooLong[0], LIMITS.title, 'This item');
  const lines = (count, one, many) => `${countOf(count, 'line')} ${count === 1 ? one : many}`;
  return [
    tooLong.length && `${lines(tooLong.length, 'is', 'are')} over the limit of ${LIMITS.title} characters.`,
    tooMany &&
      `${lines(tooMany, 'doesn’t', 'don’t')} fit: the limit is ${LIMITS.items} items in a checklist.`,
  ]
    .filter(Boolean)
    .join(' ');
}

/** The `titles` that fit in `room` more items, the `refused` lines with their `reason`, and the `headings` left out. */
export function readList(text, room) {
  const rawLines = withinRawLimit(text).split(LINE_END).filter(tidy);
  const { lines, headings } = rawLines.length > 1 ? readLines(rawLines) : readOneLine(rawLines[0]);
  const [titles, refused, tooLong] = [[], [], []];
  for (const line of lines) {
    const isTooLong = lengthProblem(line, LIMITS.title) !== null;
    if (isTooLong) tooLong.push(line);
    (isTooLong || titles.length >= room ? refused : titles).push(line);
  }
  const reason = reasonFor(tooLong, refused.length - tooLong.length, rawLines.length === 1);
  return {
    titles,
    refused,
    reason,
    headings,
    isPaste: rawLines.length > 1,
    startsRefused: titles[0] !== lines[0],
  };
}
