import * as fc from 'fast-check';
import { standingOf } from '../../src/checklists/freshness';
import { damageNotice } from '../../src/checklists/notices';
import { decode } from '../../src/checklists/storedFormat';
import { checklist, daily, fence, iso, PRO, stored, wrap } from '../support/data';
import { appOn, appWith, NOON } from './support/app';

const whole = (fields) =>
  checklist({
    confirmed: 2,
    at: NOON,
    resetRule: daily('06:00'),
    geo: fence({ lastInsideAt: iso(NOON), exited: true, leftAt: iso(NOON), resetsOnReturn: true }),
    lastUsedAt: iso(NOON),
    ruleChangedAt: iso(NOON),
    resetDueAt: iso(NOON),
    lastTickId: 'gone',
    lastRound: { titles: [0, 'Old'], times: [NOON, null] },
    ...fields,
  });
const told = (app) => damageNotice(app.state)?.line;

test('whatever one field holds, it costs that field: no list, no other title and no other tick', () => {
  const [sibling, model] = [checklist({ at: NOON, order: -1e300 }), whole()];
  const partsOf = (list) => [list, list.resetRule, list.geo, list.lastRound, list.items[0], list.items[3]];
  const paths = partsOf(model).flatMap((part, index) => Object.keys(part).map((key) => [index, key]));
  const values = fc.oneof(
    fc.jsonValue(),
    fc.constantFrom(undefined, '', 'x', -1, 1e99, sibling.id, model.items[1].id),
  );
  fc.assert(
    fc.property(
      fc.constantFrom(...paths.filter(([, key]) => key !== 'items')),
      values,
      ([index, key], value) => {
        const list = structuredClone(model);
        partsOf(list)[index][key] = value;
        const app = appWith([sibling, list]);
        app.restart();
        const [first, second] = app.state.checklists.toSorted((a, b) => (b.geo === null) - (a.geo === null));
        expect([app.state.checklists.length, first.id === second.id]).toEqual([2, false]);
        expect(app.state.checklists).toContainEqual(sibling);

        const opened = app.state.checklists.find((found) =>
          found.items.some(({ id }) => id === model.items[2].id),
        );
        const harmed = { 4: 'Item 1', 5: 'Item 4' }[index];
        expect(new Set(opened.items.map(({ id }) => id)).size).toBe(4);
        for (const { title, confirmed } of model.items.filter(
          (item) => item.title !== harmed || key !== 'title',
        )) {
          const standing = standingOf(
            opened,
            opened.items.find((item) => item.title === title),
            NOON,
          );
          if (title !== harmed || !confirmed) expect(standing).toBe(confirmed ? 'fresh' : 'open');
        }
      },
    ),
    { numRuns: 2000 },
  );
});

test.each([
  ['a tick’s time', (list) => (list.items[0].confirmedAt = 'x'), '0100', 'Damaged data cost 1 tick'],
  ['a tick with no time', (list) => (list.items[0].confirmedAt = null), '0100', 'Damaged data cost 1 tick'],
  [
    'a tick not plainly true',
    (list) => (list.items[0].confirmed = 'true'),
    '0100',
    'Damaged data cost 1 tick',
  ],
  ['a title', (list) => (list.items[0].title = null), '0100', 'Damaged data cost 1 item’s title and 1 tick'],
  ['a rule', (list) => (list.resetRule.time = '25:00'), '1100', 'Damaged data cost 1 reset rule'],
  ['a place', (list) => (list.geo.latitude = 91), '1100', 'Damaged data cost 1 place'],
  ['an item', (list) => (list.items[3] = null), '110', 'Damaged data cost 1 item'],
  ['a detail', (list) => (list.order = 'x'), '1100', 'Damaged data was repaired'],
])('damage to %s is told as what it cost', (_, harm, ticks, line) => {
  const list = whole();
  harm(list);
  const app = appWith([list]);
  expect([app.ticks, told(app)]).toEqual([ticks, line]);
});

test('text that was cut off gives up every title that it still holds, all open', () => {
  const keys = stored([whole({ name: 'Say "hi"' }), whole({ name: 'Second', order: 1 })]);
  const text = keys['lcr:checklists'];
  const app = appOn({ ...keys, 'lcr:checklists': text.slice(0, text.lastIndexOf('Item 3') + 3) });
  expect(app.state.checklists.map(({ name, items }) => [name, items.length])).toEqual([
    ['Say "hi"', 4],
    ['Second', 2],
  ]);
  expect([app.ticks, told(app)]).toEqual(['0000', 'Damaged data cost everything but names and titles']);
});

test('with nothing to save, the notice does not say that the rest is here', () => {
  const app = appOn({ ...stored([]), 'lcr:checklists': 'oops' });
  expect(damageNotice(app.state)).toEqual({
    line: 'Damaged data cost all your checklists',
    text: expect.not.stringMatching(/rest/),
  });
});

test.each(['trialStartedAt', 'proPurchased', 'purchaseToken'])('a purchase outlasts a bad %s', (field) => {
  expect(decode('entitlement', wrap({ ...PRO, [field]: 7 })).value.proPurchased).toBe(true);
});
