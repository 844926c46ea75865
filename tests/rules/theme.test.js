import { CHOICES } from '../../src/checklists/preferences';
import { palette } from '../../src/utils/theme';

// Each tone of text, and the grounds that it is drawn on.
const GROUNDS = {
  text: ['page', 'card', 'tint', 'doneSoft', 'oldSoft', 'warningSoft'],
  muted: ['page', 'card', 'tint'],
  primary: ['page', 'card', 'tint'],
  done: ['card', 'tint', 'doneSoft'],
  old: ['card', 'tint', 'oldSoft'],
  oldSoft: ['old'],
  danger: ['page', 'card'],
  onPrimary: ['primary', 'danger'],
  onMint: ['mint'],
  onDeep: ['deep'],
};

function luminance(hex) {
  const [red, green, blue] = hex
    .match(/\w\w/g)
    .map((pair) => parseInt(pair, 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue + 0.05;
}

const contrast = (a, b) => Math.max(luminance(a) / luminance(b), luminance(b) / luminance(a));

test('the measure agrees with known values', () => {
  expect(contrast('#ffffff', '#000000')).toBeCloseTo(21);
  expect(contrast('#ffffff', '#43cea2')).toBeCloseTo(1.98, 1);
});

test.each(
  CHOICES.theme.flatMap((theme) => [
    [theme, 'light'],
    [theme, 'dark'],
  ]),
)('%s in %s has a text contrast of 4.5', (theme, scheme) => {
  const colors = palette(theme, scheme);
  const weak = Object.entries(GROUNDS).flatMap(([tone, grounds]) =>
    grounds
      .filter((ground) => [colors[ground]].flat().some((color) => contrast(colors[tone], color) < 4.5))
      .map((ground) => `${tone} on ${ground}`),
  );
  expect(weak).toEqual([]);
});
