import * as fc from 'fast-check';
import { DEFAULT_PREFERENCES } from '../../src/checklists/preferences';
import { decode, keyOf, SECTIONS } from '../../src/checklists/storedFormat';
import { encode } from '../../src/checklists/storedText';
import sample from '../fixtures/format-1.json';
import { checklist, daily, fence, wrap } from '../support/data';
import { appWith } from './support/app';

// The sample was written by the app. Never change it: every later release must open it whole.
test.each(SECTIONS)('the sample of format 1 opens whole: %s', (section) => {
  const text = sample[keyOf(section)];
  const { value, isDamaged } = decode(section, text);
  expect(isDamaged).toBeFalsy();
  expect(JSON.parse(encode(section, value)).data).toEqual(JSON.parse(text).data);
});

test.each(['', '{', 'null', '[]', '{"data":[]}', '{"version":1,"data":7}', '{"version":"1","data":[]}'])(
  '%j is damage',
  (text) => {
    expect(SECTIONS.map((section) => decode(section, text).isDamaged)).toEqual([true, true, true]);
  },
);

test('a missing or unknown preference takes its default', () => {
  expect(decode('preferences', wrap({ theme: 'forest', soundId: 'gong', actions: [null] }))).toEqual({
    value: { ...DEFAULT_PREFERENCES, theme: 'forest' },
  });
});

test('a tick that is not plainly true, or an id used twice, is damage', () => {
  const [vague, twice] = [checklist(), checklist()];
  vague.items[0].confirmed = 'false';
  twice.items[1].id = twice.items[0].id;
  expect(decode('checklists', wrap([vague, twice]))).toEqual({ value: [], isDamaged: true });
});

test('whatever one field of a checklist holds, the app opens and the other checklists are whole', () => {
  const sound = checklist({ at: 0, order: -1e300 });
  const model = checklist({
    resetRule: daily('06:00'),
    geo: fence(),
    lastUsedAt: null,
    ruleChangedAt: null,
    autoReset: null,
  });
  const paths = [model, model.resetRule, model.geo, model.items[0]].flatMap((part, index) =>
    Object.keys(part).map((key) => [index, key]),
  );
  fc.assert(
    fc.property(fc.constantFrom(...paths), fc.jsonValue(), ([index, key], value) => {
      const list = structuredClone(model);
      [list, list.resetRule, list.geo, list.items[0]][index][key] = value;
      expect(appWith([sound, list]).state.checklists).toContainEqual(sound);
    }),
    { numRuns: 500 },
  );
});
