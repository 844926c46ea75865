import * as fc from 'fast-check';
import { clearedRound, lastRoundLine } from '../../src/checklists/answers';
import { resetList } from '../../src/checklists/confirmations';
import { crossFence } from '../../src/checklists/crossings';
import { unlockPro } from '../../src/checklists/entitlement';
import { noteAccess, setResetOnReturn } from '../../src/checklists/fences';
import { deleteItem, moveItem, renameItem } from '../../src/checklists/itemEditing';
import { lastResetText } from '../../src/checklists/resets';
import { listText } from '../../src/checklists/storedText';
import { checklist, daily, DAY, fence, HOUR, MINUTE, ON_OPEN, trialFrom, weekly } from '../support/data';
import { appWith, NOON } from './support/app';

const FRIDAY = Date.parse('2027-01-01T18:00Z');

test('Friday’s ticks, opened on Monday, are dated Friday, and the reset by its own time', () => {
  const app = appWith(
    [checklist({ size: 3, confirmed: 3, resetRule: daily('06:00'), at: FRIDAY })],
    {},
    FRIDAY,
  );
  expect([lastRoundLine(app.list, app.now), lastResetText(app.list, app.now)]).toEqual([null, null]);
  app.at('2027-01-04T08:00Z');
  expect(lastRoundLine(app.list, app.now)).toMatch(/^Last round: 3 \/ 3, Fri,? 1 Jan 18:00$/);
  expect(lastResetText(app.list, app.now)).toBe('Last reset today 06:00');
  app.do(resetList);
  expect(lastResetText(app.list, app.now)).toBe('Last reset today 08:00');
});

test('a tick that a wrong clock dated has no time in the last round', () => {
  const app = appWith([checklist({ size: 2, confirmed: 1, resetRule: daily('06:00'), at: NOON + DAY })]);
  app.restart();
  app.wait(2 * DAY);
  expect(lastRoundLine(app.list, app.now)).toBe('Last round: 1 / 2, time unsure');
  expect(clearedRound(app.list, app.now).entries.map(({ standing }) => standing)).toEqual([
    'missed',
    'cleared',
  ]);
});

test('after any reset the last round equals the ticks that it cleared, whatever is edited or restarted later', () => {
  const KINDS = ['tick', 'tick', 'tick', 'reset', 'wait', 'restart', 'rename', 'move', 'delete'];
  const rules = fc.constantFrom(ON_OPEN, daily('04:00'), weekly(4, '18:00'));
  const steps = fc.array(fc.tuple(fc.constantFrom(...KINDS), fc.nat(30)), { minLength: 20, maxLength: 60 });
  let rounds = 0;
  fc.assert(
    fc.property(rules, steps, (resetRule, run) => {
      const app = appWith([checklist({ size: 8, resetRule, at: NOON })]);
      let expected;
      for (const [kind, pick] of run) {
        const before = app.list.items.map(({ title, confirmed, confirmedAt }) => ({
          title,
          confirmed,
          confirmedAt,
        }));
        const index = pick % before.length;
        const itemId = app.list.items[index].id;
        ({
          tick: () => app.confirm(index),
          reset: () => app.do(resetList),
          wait: () => app.wait(pick * HOUR + 1),
          restart: () => app.restart(),
          rename: () => app.do(renameItem, { itemId, text: `Item ${pick % 5}` }),
          move: () => app.do(moveItem, { itemId, to: pick % 3 }),
          delete: () => app.do(deleteItem, { itemId }),
        })[kind]();
        const wasCleared = before.some((item) => item.confirmed) && !app.ticks.includes('1');
        if (wasCleared && ['reset', 'wait', 'restart'].includes(kind))
          [expected, rounds] = [before, rounds + 1];
        expect(app.list.lastRound).toEqual(expected);
      }
    }),
  );
  expect(rounds).toBeGreaterThan(300);
});

test.each([
  [1, 'x'],
  [100, 'x'],
  [100, '鍵'.repeat(80)],
])('a full store of %i-item lists stays under 2 MB with every tick and a last round (%#)', (size, title) => {
  const titles = Array.from({ length: size }, (_, index) => (title === 'x' ? `${index}` : title));
  const app = appWith([
    checklist({ name: 'A', titles, resetRule: daily('04:00'), at: NOON, lastUsedAt: null }),
  ]);
  const bytes = () => Buffer.byteLength(listText(app.list));
  const atTheLimit = bytes();
  for (const wait of [DAY, 0]) {
    for (const index of titles.keys()) {
      app.confirm(index);
      app.wait(2 * MINUTE);
    }
    app.wait(wait);
  }
  expect([app.ticks.includes('0'), app.list.lastRound.length]).toEqual([false, size]);
  // Only the five active checklists remember their last tick.
  app.state.checklists[0] = { ...app.list, lastTickId: undefined };
  expect((bytes() / atTheLimit) * 1_500_000).toBeLessThan(2_000_000);
});

describe('reset when I come back', () => {
  function leftHome({ isOn = true, options } = {}) {
    const app = appWith([checklist({ size: 2, at: NOON, geo: fence() })], options);
    if (isOn) app.do(setResetOnReturn, { resetsOnReturn: true });
    app.do(crossFence, { side: 'inside' });
    app.confirm(0);
    app.wait(MINUTE);
    app.do(crossFence, { side: 'outside' });
    app.restart();
    return app;
  }

  test.each([
    ['is off by default', false, HOUR, '10'],
    ['waits for 10 minutes away', true, 10 * MINUTE - 1, '10'],
    ['clears the ticks after that', true, 10 * MINUTE, '00'],
  ])('%s', (_, isOn, away, ticks) => {
    const app = leftHome({ isOn });
    app.wait(away);
    app.do(crossFence, { side: 'inside' });
    expect(app.ticks).toBe(ticks);
  });

  test('keeps a tick of the last 10 minutes, and resets once however often "inside" is repeated', () => {
    const app = leftHome();
    app.wait(HOUR);
    app.confirm(1);
    app.wait(10 * MINUTE);
    app.do(crossFence, { side: 'inside' });
    app.wait(HOUR);
    app.restart();
    app.do(crossFence, { side: 'inside' });
    expect([app.ticks, app.list.lastRound.map((item) => item.confirmed)]).toEqual(['01', [true, false]]);
  });

  test('clears a tick that a wrong clock dated', () => {
    const app = leftHome();
    app.wait(DAY);
    app.confirm(1);
    app.wait(HOUR - DAY);
    app.do(crossFence, { side: 'inside' });
    expect(app.ticks).toBe('00');
  });

  test('is not held back by a time of leaving in the future', () => {
    const app = leftHome();
    app.state.checklists[0] = { ...app.list, geo: { ...app.list.geo, leftAt: '2030-01-01T00:00:00.000Z' } };
    app.wait(HOUR);
    app.do(crossFence, { side: 'inside' });
    expect(app.ticks).toBe('00');
  });

  test('stops with the fence when the trial ends, and a purchase does not make up for it', () => {
    const app = leftHome({ options: { entitlement: trialFrom(6, NOON) } });
    app.wait(2 * DAY);
    app.do(crossFence, { side: 'inside' });
    app.do(unlockPro, { token: 'paid' });
    app.do(noteAccess, { location: 'always' });
    app.do(crossFence, { side: 'inside' });
    expect(app.ticks).toBe('10');
  });
});
