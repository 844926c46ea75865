import * as fc from 'fast-check';
import { oldTicksNotice, tickLine, verdictOf } from '../../src/checklists/answers';
import { unconfirmItem } from '../../src/checklists/confirmations';
import { crossFence } from '../../src/checklists/crossings';
import { setResetRule } from '../../src/checklists/editing';
import { standingOf, undoableTick } from '../../src/checklists/freshness';
import { checklist, daily, DAY, fence, HOUR, iso, MINUTE, ON_OPEN, weekly } from '../support/data';
import { appWith, NOON } from './support/app';

const NONE = { kind: 'none', time: null, weekday: null };
const start = (fields, now = NOON) => appWith([checklist({ at: now, ...fields })], {}, now);
const standings = (app) => app.list.items.map((item) => standingOf(app.list, item, app.now));
const undoTitle = (app) => undoableTick(app.list, app.now)?.title;

test('a tick is old after 4 hours, and still counts', () => {
  const app = start({ size: 1, confirmed: 1 });
  app.wait(4 * HOUR);
  expect([standings(app), verdictOf(app.list, app.now).title]).toEqual([['fresh'], "You're set"]);
  app.wait(1);
  expect([standings(app), app.ticks]).toEqual([['old'], '1']);
  expect(verdictOf(app.list, app.now)).toMatchObject({ title: 'You were set', when: '12:00 · 4 h ago' });
});

test('on a weekly list a tick stands for its own week, and no other', () => {
  const app = start({ size: 2, confirmed: 1 }, NOON - 26 * DAY);
  app.at(NOON);
  app.do(setResetRule, weekly(1, '04:00'));
  app.confirm(1);
  app.wait(4 * DAY);
  expect(standings(app)).toEqual(['old', 'fresh']);
});

test('the last 3 of 60 after 26 days are set, and the other 57 are named as old', () => {
  const app = start({ size: 60, confirmed: 57 });
  app.wait(26 * DAY);
  app.confirm(57, 58, 59);
  expect([verdictOf(app.list, app.now).title, oldTicksNotice(app.list, app.now)]).toEqual([
    "You're set",
    '57 ticks are 26 days old',
  ]);
  app.wait(5 * HOUR);
  expect(oldTicksNotice(app.list, app.now)).toBe('60 ticks are 5 h to 26 days old');
});

test('Undo is for a tick under 5 minutes old, and then for the one before', () => {
  const app = start();
  app.confirm(2);
  app.wait(MINUTE);
  app.confirm(0);
  expect(undoTitle(app)).toBe('Item 1');
  app.do(unconfirmItem, { itemId: app.list.items[0].id });
  app.wait(4 * MINUTE - 1);
  expect(undoTitle(app)).toBe('Item 3');
  app.wait(1);
  expect(undoTitle(app)).toBeUndefined();
});

test('Undo names the tick last made after the clock has gone back, and still ends on time', () => {
  const app = start();
  app.confirm(2);
  app.wait(-30 * MINUTE);
  app.confirm(0);
  app.restart();
  expect(undoTitle(app)).toBe('Item 1');
  app.wait(-10 * MINUTE);
  expect(undoTitle(app)).toBe('Item 1');
  app.wait(5 * MINUTE);
  expect(undoTitle(app)).toBeUndefined();
});

describe('after a clock that ran fast', () => {
  function tickedADayAhead(resetRule) {
    const app = start({ size: 1, resetRule });
    app.at('2027-01-07T22:00Z');
    app.confirm(0);
    app.at('2027-01-07T08:00Z');
    return app;
  }

  test.each([daily('06:00'), weekly(1, '06:00')])('a $kind list clears the tick', (rule) => {
    expect(tickedADayAhead(rule).ticks).toBe('0');
  });

  test.each([NONE, ON_OPEN])('with the rule $kind it is old, even once the clock catches up', (rule) => {
    const app = tickedADayAhead(rule);
    app.at('2027-01-07T22:01Z');
    expect([standings(app), undoTitle(app), verdictOf(app.list, app.now).title]).toEqual([
      ['old'],
      undefined,
      'You were set',
    ]);
    expect(tickLine(app.list.items[0], 'old', app.now)).toMatch('time unsure');
  });

  test('an item that is confirmed again is fresh, with its time', () => {
    const app = tickedADayAhead(NONE);
    app.do(unconfirmItem, { itemId: app.list.items[0].id });
    app.confirm(0);
    expect(standings(app)).toEqual(['fresh']);
  });

  test('a tick up to an hour ahead stays', () => {
    const app = start({ size: 1, confirmed: 1, resetRule: daily('06:00') });
    app.wait(-HOUR);
    expect(standings(app)).toEqual(['fresh']);
  });

  test.each(['lastResetAt', 'ruleChangedAt'])('a future %s holds back no reset', (field) => {
    const fields = { size: 1, confirmed: 1, resetRule: daily('06:00'), at: NOON - DAY };
    expect(start({ ...fields, [field]: iso(NOON + 400 * DAY) }).ticks).toBe('0');
  });

  test('a future time inside a fence gives no alert for an exit from before the reset', () => {
    const geo = fence({ lastInsideAt: iso(NOON + DAY) });
    const app = start({ confirmed: 4, resetRule: daily('06:00'), at: NOON - DAY, geo });
    app.do(crossFence, { side: 'outside', isLate: true });
    expect(app.alerts).toEqual([]);
  });
});

test('whatever the rule and the clock do, nothing is fresh or set without a tick of the last 4 hours or this week', () => {
  const rules = fc.constantFrom(NONE, ON_OPEN, daily('04:00'), weekly(1, '04:00'));
  const steps = fc.array(
    fc.tuple(
      fc.constantFrom('tick', 'tick', 'tick', 'wait', 'days', 'back', 'restart', 'rule'),
      fc.nat(400),
      rules,
    ),
    { minLength: 20, maxLength: 60 },
  );
  const seen = new Set();
  fc.assert(
    fc.property(rules, steps, (resetRule, run) => {
      const app = start({ size: 2, resetRule });
      for (const [kind, amount, rule] of run) {
        ({
          tick: () => app.confirm(amount % 2),
          wait: () => app.wait(amount * MINUTE),
          days: () => app.wait(amount * HOUR),
          back: () => app.wait(-amount * MINUTE),
          restart: () => app.restart(),
          rule: () => app.do(setResetRule, rule),
        })[kind]();
        const longest = app.list.resetRule.kind === 'weekly' ? 7 * DAY + HOUR : 4 * HOUR;
        const ages = app.list.items.map((item) => app.now - Date.parse(item.confirmedAt));
        const mayBeFresh = ages.map((age) => age >= -HOUR && age <= longest);
        standings(app).forEach((standing, index) =>
          expect(standing !== 'fresh' || mayBeFresh[index]).toBe(true),
        );
        const title = verdictOf(app.list, app.now)?.title;
        expect(title === "You're set").toBe(app.ticks === '11' && standings(app).includes('fresh'));
        seen.add(title);
      }
    }),
  );
  expect(seen.size).toBe(3);
});
