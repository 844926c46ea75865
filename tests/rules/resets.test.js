import * as fc from 'fast-check';
import { boundariesAround } from '../../src/checklists/boundaries';
import { setResetRule } from '../../src/checklists/editing';
import { autoResetText, ruleSummary } from '../../src/checklists/resets';
import { settle } from '../../src/checklists/settle';
import { confirmItem } from '../../src/checklists/ticks';
import { confirmedLine } from '../../src/utils/wording';
import cases from '../fixtures/reset-cases.json';
import { checklist, daily, DAY, iso, manyLists, ON_OPEN, trialFrom } from '../support/data';
import { appWith, NOON, setZone } from './support/app';

const at = Date.parse;
const done = (resetRule, time, fields) =>
  checklist({ size: 2, confirmed: 2, resetRule, at: at(time), ...fields });
const confirmFirst = (app) => app.do(confirmItem, { itemId: app.list.items[0].id });

describe.each([
  ['in its own zone', undefined],
  ['with Date stuck in Sydney', 'Australia/Sydney'],
  ['with Date stuck in Los Angeles', 'America/Los_Angeles'],
])('each reset case, %s', (_, dateZone) => {
  test.each(cases)('$zone: $note', ({ zone, rule, lastResetAt, now, due, nextResetAt }) => {
    setZone(zone, dateZone);
    expect(appWith([done(rule, lastResetAt)], {}, at(now)).ticks).toBe(due ? '00' : '11');
    expect(iso(boundariesAround(rule, at(now)).next)).toBe(nextResetAt);
  });
});

test('a 03:00 rule keeps a 00:30 tick until 03:00, then says what it cleared', () => {
  const app = appWith(
    [checklist({ size: 2, resetRule: daily('03:00'), at: NOON })],
    {},
    at('2027-01-07T00:30Z'),
  );
  confirmFirst(app);
  app.at('2027-01-07T02:59:59.999Z');
  expect(app.ticks).toBe('10');
  app.at('2027-01-07T03:00Z');
  expect(app.ticks).toBe('00');
  expect(autoResetText(app.list.autoReset, app.now)).toBe('Reset at 03:00, was 1 / 2');
});

test('a reset that cleared nothing has no notice', () => {
  expect(appWith([checklist({ resetRule: daily('06:00'), at: NOON - DAY })]).list.autoReset).toBeUndefined();
});

test('inactive checklists reset too', () => {
  expect(appWith([done(daily('06:00'), '2027-01-05T12:00Z', { isActive: false })]).ticks).toBe('00');
});

test('changing a rule wipes nothing, and the next boundary counts', () => {
  const app = appWith([checklist({ size: 2, confirmed: 2, at: NOON - 9 * DAY })]);
  app.do(setResetRule, { kind: 'daily', time: '06:00' });
  app.restart();
  expect(app.ticks).toBe('11');
  app.at('2027-01-07T06:00Z');
  expect(app.ticks).toBe('00');
});

test('an on-open list keeps its ticks until the next start, even with the clock set back', () => {
  const app = appWith([checklist({ size: 2, resetRule: ON_OPEN, at: NOON })]);
  confirmFirst(app);
  app.wait(30 * DAY);
  expect(app.ticks).toBe('10');
  app.now = NOON - DAY;
  app.restart();
  expect(app.ticks).toBe('00');
});

test('stamps from a clock that ran ahead are pulled back, so resets keep coming', () => {
  const app = appWith([
    done(daily('06:00'), '2030-01-01T00:00Z', { ruleChangedAt: '2030-01-01T00:00:00.000Z' }),
  ]);
  expect([app.ticks, app.list.lastResetAt]).toEqual(['11', iso(NOON)]);
  app.at('2027-01-07T06:00Z');
  expect(app.ticks).toBe('00');
});

test('a flight west resets twice in a day and rewords times, while Date keeps the old zone', () => {
  const app = appWith([done(daily('06:00'), '2027-01-06T07:00Z')], {}, at('2027-01-06T10:59Z'));
  setZone('America/New_York', 'Europe/London');
  expect(confirmedLine(app.list.items[0], app.now)).toBe('Confirmed 02:00');
  expect(ruleSummary(app.list.resetRule, app.now)).toBe('Daily · resets today 06:00');
  app.at('2027-01-06T11:00Z');
  expect(app.ticks).toBe('00');
});

test('400 days away takes no more work than one', () => {
  function clockReadings(days) {
    setZone('Europe/London');
    const readings = jest.spyOn(Date, 'UTC');
    readings.mockClear();
    expect(appWith([done(daily('06:00'), iso(NOON - days * DAY))]).ticks).toBe('00');
    return readings.mock.calls.length;
  }
  expect(clockReadings(1)).toBeGreaterThan(0);
  expect(clockReadings(400)).toBe(clockReadings(1));
});

test.each([
  ['2027-01-06T07:42Z', 'Confirmed 07:42'],
  ['2027-01-05T23:59Z', 'Confirmed yesterday 23:59'],
  ['2027-01-04T07:42Z', expect.stringMatching(/^Confirmed Mon,? 4 Jan 07:42$/)],
  ['2026-01-06T07:42Z', 'Confirmed 6 Jan 2026 07:42'],
])('a tick from %s names its day unless that is today', (confirmedAt, line) => {
  expect(confirmedLine({ confirmedAt }, NOON)).toEqual(line);
});

describe('for any zone and rule', () => {
  const zones = fc.constantFrom(...new Set(cases.map(({ zone }) => zone)));
  const pad = (value) => String(value).padStart(2, '0');
  const rules = fc.record(
    {
      kind: fc.constantFrom('daily', 'weekly'),
      time: fc.tuple(fc.nat(23), fc.nat(59)).map((parts) => parts.map(pad).join(':')),
      weekday: fc.nat(6),
    },
    { noNullPrototype: true },
  );
  const instants = fc.integer({ min: at('2026-01-01'), max: at('2029-01-01') });

  test('the next reset is in the future, and the latest is not', () => {
    fc.assert(
      fc.property(zones, rules, instants, (zone, rule, now) => {
        setZone(zone);
        const { latest, next } = boundariesAround(rule, now);
        expect(latest).toBeLessThanOrEqual(now);
        expect(next).toBeGreaterThan(now);
        expect(boundariesAround(rule, next).latest).toBe(next);
      }),
    );
  });

  test('settling twice equals settling once', () => {
    fc.assert(
      fc.property(zones, rules, instants, instants, (zone, resetRule, then, now) => {
        setZone(zone);
        const lists = manyLists(3, 3, { resetRule, confirmed: 2, at: then });
        const once = settle(appWith(lists, { entitlement: trialFrom(0, then) }, then).state, now);
        expect(settle(once, now)).toBe(once);
      }),
    );
  });

  test('a year of opens resets just when a boundary has passed, and never shows a stale tick', () => {
    const gaps = fc.array(fc.nat(72 * 60), { minLength: 250, maxLength: 250 });
    fc.assert(
      fc.property(zones, rules, gaps, (zone, resetRule, minutes) => {
        setZone(zone);
        // Worked out with Date alone, apart from the code under test.
        const [hour, minute] = resetRule.time.split(':').map(Number);
        const boundaries = Array.from({ length: 800 }, (_, day) => day)
          .filter(
            (day) => resetRule.kind === 'daily' || new Date(2027, 0, day, 12).getDay() === resetRule.weekday,
          )
          .map((day) => new Date(2027, 0, day, hour, minute).getTime());

        const app = appWith([checklist({ size: 1, confirmed: 1, resetRule, at: NOON })]);
        for (const gap of minutes) {
          const before = app.now;
          app.wait(gap * 60_000);
          expect(app.ticks).toBe(boundaries.some((time) => before < time && time <= app.now) ? '0' : '1');
          confirmFirst(app);
        }
      }),
      { numRuns: 25 },
    );
  });
});
