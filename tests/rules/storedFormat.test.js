import { DEFAULT_PREFERENCES } from '../../src/checklists/preferences';
import { decode, keyOf, SECTIONS } from '../../src/checklists/storedFormat';
import { encode } from '../../src/checklists/storedText';
import sample from '../fixtures/format-1.json';
import { wrap } from '../support/data';

// The sample was written by the app. Never change it: every later release must open it whole.
test.each(SECTIONS)('the sample of format 1 opens whole: %s', (section) => {
  const text = sample[keyOf(section)];
  const { value, losses } = decode(section, text);
  expect(losses).toBeUndefined();
  expect(JSON.parse(encode(section, value)).data).toEqual(JSON.parse(text).data);
});

test.each(['', '{', 'null', '[]', '{"data":[]}', '{"version":1,"data":7}', '{"version":"1","data":[]}'])(
  '%j is damage',
  (text) => {
    expect(SECTIONS.map((section) => Boolean(decode(section, text).losses))).toEqual([true, true, true]);
  },
);

test('a missing or unknown preference takes its default', () => {
  expect(decode('preferences', wrap({ theme: 'forest', soundId: 'gong', actions: [null] }))).toEqual({
    value: { ...DEFAULT_PREFERENCES, theme: 'forest' },
  });
});
