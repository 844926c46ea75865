// Fits the large button's words into the room that it has. Letter widths are generous guesses, in ems.

const TITLE = { most: 52, comfortable: 26, least: 12 };
const MARKS = [96, 56];
const LINE_HEIGHT = 1.3;
export const FACE_GAP = 8;

function emsOf(text) {
  return [...text].reduce((sum, letter) => {
    if (/[ .,:'·!fijlrtI]/.test(letter)) return sum + 0.38;
    if (/[a-ln-vx-z\d]/.test(letter)) return sum + 0.62;
    if (/[A-LN-VX-Zà-ÿ]/.test(letter)) return sum + 0.76;
    return sum + (letter.length > 1 ? 1.3 : 1.02);
  }, 0);
}

function linesOf(words, ems) {
  let [lines, used] = [1, 0];
  for (const word of words) {
    if (used > 0 && used + word > ems) [lines, used] = [lines + 1, 0];
    const wraps = Math.ceil(word / (ems - 0.5)) - 1;
    [lines, used] = word > ems ? [lines + wraps, ems] : [lines, used + word + emsOf(' ')];
  }
  return lines;
}

const timeSize = (title) => Math.max(14, title * 0.8);
const ageSize = (title) => Math.max(14, title * 0.56);

function largestTitle(words, width, height) {
  for (let size = TITLE.most; size > TITLE.least; size -= 2) {
    const keepsWordsWhole = size <= TITLE.comfortable || Math.max(...words) * size <= width;
    const needed = (linesOf(words, width / size) * size + timeSize(size) + ageSize(size)) * LINE_HEIGHT;
    if (keepsWordsWhole && needed + FACE_GAP <= height) return size;
  }
  return TITLE.least;
}

/** The most that each line can grow to, and the circle's size. The circle gives way first, down to nothing. */
export function faceSizes(room, title, [time, age]) {
  const padding = room.height < 240 ? 8 : 20;
  const [width, height] = [room.width - 2 * padding - 8, room.height - 2 * padding];
  const words = title.split(' ').map(emsOf);
  const beside = (mark) => largestTitle(words, width, height - (mark && mark + 2 * FACE_GAP));
  const mark = MARKS.find((size) => height > 2.5 * size && beside(size) >= TITLE.comfortable) ?? 0;
  const largest = beside(mark);
  return {
    padding,
    mark,
    title: largest,
    time: Math.min(timeSize(largest), width / emsOf(time)),
    age: Math.min(ageSize(largest), width / emsOf(age)),
  };
}
