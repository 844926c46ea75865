import * as fc from 'fast-check';
import { lastRoundLine, tickLine } from '../../src/checklists/answers';
import { boundariesAround } from '../../src/checklists/boundaries';
import { nudgeResetTime, setResetRule, setResetTime } from '../../src/checklists/editing';
import { createList } from '../../src/checklists/library';
import { describeRule } from '../../src/checklists/resetKinds';
import { ruleSummary } from '../../src/checklists/ruleWording';
import { settle } from '../../src/checklists/settle';
import cases from '../fixtures/reset-cases.json';
import { checklist, daily, DAY, iso, manyLists, ON_OPEN, trialFrom, weekly } from '../support/data';
import { appWith, NOON, setZone } from './support/app';

const at = Date.parse;
const done = (resetRule, time, fields) =>
  checklist({ size: 2, confirmed: 2, resetRule, at: at(time), ...fields });
const confirmFirst = (app) => app.confirm(0);

describe.each([
  ['in its own zone', undefined],
  ['with Date stuck in Sydney', 'Australia/Sydney'],
  ['with Date stuck in Los Angeles', 'America/Los_Angeles'],
])('each reset case, %s', (_, dateZone) => {
  test.each(cases)('$zone: $note', ({ zone, rule, lastResetAt, now, due, nextResetAt }) => {
    setZone(zone, dateZone);
    const tickedAt = iso(Math.min(at(lastResetAt), at(now)));
    expect(appWith([done(rule, tickedAt, { lastResetAt })], {}, at(now)).ticks).toBe(due ? '00' : '11');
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
  expect(lastRoundLine(app.list, app.now)).toBe('Last round: 1 / 2, today 00:30');
});

test.each([
  ['home-lockup', 'Resets daily at 04:00'],
  ['office-closing', 'Resets daily at 04:00'],
  [null, 'Resets daily at 04:00'],
  ['night-shutdown', 'Resets daily at 12:00'],
  ['travel-prep', 'No automatic reset'],
  ['road-trip', 'No automatic reset'],
])('a checklist made from %s starts on: %s', (templateId, rule) => {
  const app = appWith([]);
  app.do(createList, { listId: 'new', templateId });
  expect(describeRule(app.list.resetRule)).toBe(rule);
});

test('trying the other kinds keeps the schedule, even through a restart', () => {
  const app = appWith([checklist({ resetRule: weekly(5, '18:30'), at: NOON })]);
  for (const kind of ['daily', 'onOpen', 'none']) app.do(setResetRule, { kind });
  app.restart();
  app.do(setResetRule, { kind: 'weekly' });
  expect(describeRule(app.list.resetRule)).toBe('Resets on Fridays at 18:30');
});

test('the end of one day is the start of the next, typed or nudged', () => {
  const app = appWith([checklist({ resetRule: weekly(6, '18:30'), at: NOON })]);
  app.do(setResetTime, { text: '24:00' });
  expect(app.list.resetRule).toEqual(weekly(0, '00:00'));
  app.do(nudgeResetTime, { by: -15 });
  expect(app.list.resetRule).toEqual(weekly(6, '23:45'));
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

test('a flight west resets twice in a day and rewords times, while Date keeps the old zone', () => {
  const app = appWith([done(daily('06:00'), '2027-01-06T07:00Z')], {}, at('2027-01-06T10:59Z'));
  setZone('America/New_York', 'Europe/London');
  expect(tickLine(app.list.items[0], 'fresh', app.now)).toBe('Confirmed 02:00 · 3 h ago');
  expect(ruleSummary(app.list, app.now)).toBe('Daily · resets today 06:00');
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
  ['2027-01-06T12:00Z', 'Confirmed 12:00 · just now'],
  ['2027-01-06T11:35:59Z', 'Confirmed 11:35 · 25 min ago'],
  ['2027-01-05T23:59Z', 'Confirmed yesterday 23:59 · 12 h ago'],
  ['2027-01-04T07:42Z', expect.stringMatching(/^Confirmed Mon,? 4 Jan 07:42 · 2 days ago$/)],
  ['2026-01-06T07:42Z', 'Confirmed 6 Jan 2026 07:42 · 365 days ago'],
])('a tick from %s gives its age, and its day unless that is today', (confirmedAt, line) => {
  expect(tickLine({ confirmed: true, confirmedAt }, 'fresh', NOON)).toEqual(line);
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

test.each([
  ['2027-01-06T00:30Z', '2027-01-06T06:00Z'],
  ['2027-01-06T12:30Z', '2027-01-07T06:00Z'],
  ['2027-07-06T20:30Z', '2027-07-07T05:00Z'],
])('at %s the next reset is right though the formatter writes AM or PM', (now, next) => {
  const plain = Intl.DateTimeFormat.getMockImplementation();
  Intl.DateTimeFormat.mockImplementation((locale, options) => plain(locale, { ...options, hour12: true }));
  expect(boundariesAround(daily('06:00'), at(now)).next).toBe(at(next));
});
