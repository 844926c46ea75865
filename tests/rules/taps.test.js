import * as fc from 'fast-check';
import { confirmItem, resetList } from '../../src/checklists/confirmations';
import {
  cursorIndex,
  goToItem,
  nextOpenItem,
  showsSummary,
  stepCursor,
  switchView,
} from '../../src/checklists/cursor';
import { setSequential } from '../../src/checklists/editing';
import { addItems, deleteItem, finishRenaming, moveItem, renameItem } from '../../src/checklists/itemEditing';
import { isComplete, ringFraction } from '../../src/checklists/progress';
import { tapItem } from '../../src/checklists/taps';
import { AUTO_ADVANCE, checklist, daily, DAY, HOUR, manyLists } from '../support/data';
import { appWith, NOON } from './support/app';

const start = (fields, options) =>
  appWith([checklist({ at: NOON, ...fields })], { view: 'button', ...options });
const cursor = (app) => cursorIndex(app.state, app.list);

/** Taps a row, or the large button, after each gap. Returns the item last under the finger. */
function tap(app, row, ...gaps) {
  let item;
  for (const gap of gaps) {
    // The screen is a moment behind, so a reset can slip in under the finger.
    app.wait(Math.max(0, gap - 60));
    item = app.list.items[row === 'button' ? cursor(app) : row];
    app.wait(Math.min(gap, 60));
    const view = row === 'button' ? 'button' : 'list';
    app.do(tapItem, { itemId: item.id, view, at: app.now, looksConfirmed: item.confirmed });
  }
  return item;
}

describe.each([
  ['a row', 0],
  ['the button', 'button'],
])('on %s', (_, control) => {
  test.each([
    ['a tap confirms at once', 0, [0], '1'],
    ['a double-tap on an open item leaves it confirmed', 0, [0, 120], '1'],
    ['so does a triple-tap', 0, [0, 120, 120], '1'],
    ['one tap on a tick changes nothing', 1, [0], '1'],
    ['a double-tap unconfirms', 1, [0, 349], '0'],
    ['a triple-tap unconfirms once', 1, [0, 120, 120], '0'],
    ['taps 350 ms apart are separate', 1, [0, 350], '1'],
  ])('%s', (__, confirmed, gaps, ticks) => {
    const app = start({ size: 1, confirmed });
    tap(app, control, ...gaps);
    expect(app.ticks).toBe(ticks);
  });

  test('a double-tap aimed at a tick never confirms, though a reset comes before or between its taps', () => {
    for (const lead of [-50, 50]) {
      const app = start({ size: 1, confirmed: 1, resetRule: daily('12:01') });
      tap(app, control, 60_000 + lead, 100);
      expect(app.ticks).toBe('0');
    }
  });
});

test('fast taps on different rows all count', () => {
  const app = start();
  [0, 1, 2, 3].forEach((row) => tap(app, row, 30));
  expect(app.ticks).toBe('1111');
});

test('mashing the button confirms one item, however far it advances', () => {
  const app = start({}, { actions: AUTO_ADVANCE });
  tap(app, 'button', ...Array(10).fill(200));
  expect([app.ticks, cursor(app)]).toEqual(['1000', 1]);
});

test('a swipe ends the burst', () => {
  const app = start();
  tap(app, 'button', 0);
  app.do(stepCursor, { by: 1 });
  tap(app, 'button', 50);
  expect(app.ticks).toBe('1100');
});

test('the button takes no confirm until the next item has settled', () => {
  const app = start({ sequential: true });
  tap(app, 'button', 0, 450);
  expect([app.ticks, app.state.hint.text]).toEqual(['1000', expect.stringMatching('still arriving')]);
  tap(app, 'button', 400);
  expect(app.ticks).toBe('1100');
});

test('an advance ends by its deadline with no timer, even if the clock goes back', () => {
  const app = start({ sequential: true });
  tap(app, 'button', 0);
  app.wait(-HOUR);
  tap(app, 'button', 0);
  expect(app.ticks).toBe('1100');
});

describe.each([
  ['sequential mode', { sequential: true }, {}],
  ['Auto-advance', {}, { actions: AUTO_ADVANCE }],
])('with %s', (_, fields, options) => {
  test.each([450, 700, 2000])('a double-tap %i ms after a stray tap takes it back, and says so', (gap) => {
    const app = start({ confirmed: 2, ...fields }, options);
    tap(app, 'button', 0, gap, 120);
    app.wait(3000);
    expect([app.ticks, cursor(app), app.state.hint.text]).toEqual(['1100', 2, 'Reopened “Item 3”']);
  });

  test('a later double-tap confirms the next item', () => {
    const app = start(fields, options);
    tap(app, 'button', 0, 2001, 120);
    expect(app.ticks).toBe('1100');
  });

  test('someone who double-taps every item gets through', () => {
    const app = start(fields, options);
    tap(app, 'button', 0, 120, 700, 120, 700, 120, 700, 120);
    expect(app.ticks).toBe('1111');
  });

  test('a swipe between says that the double-tap is meant for what is on show', () => {
    const app = start(fields, options);
    tap(app, 'button', 0);
    app.wait(600);
    app.do(stepCursor, { by: 0 });
    tap(app, 'button', 100, 120);
    expect(app.ticks).toBe('1100');
  });
});

test('the next open item wraps round to one that was skipped, so that none is forgotten', () => {
  const app = start({}, { actions: AUTO_ADVANCE });
  app.confirm(1, 2);
  app.do(goToItem, { itemId: app.list.items[3].id });
  expect(nextOpenItem(app.state, app.list).title).toBe('Item 1');
  tap(app, 'button', 0);
  app.wait(600);
  expect([app.ticks, cursor(app)]).toEqual(['0111', 0]);
});

test('in List view the next open item is the first, and then follows the row last confirmed', () => {
  const app = start({}, { view: 'list' });
  expect(nextOpenItem(app.state, app.list).title).toBe('Item 1');
  tap(app, 2, 0);
  expect(nextOpenItem(app.state, app.list).title).toBe('Item 4');
});

test('the summary waits while the user is still tapping the last item, and follows a swipe past it', () => {
  const app = start({ confirmed: 3 });
  tap(app, 'button', 0, 700);
  app.wait(700);
  expect(showsSummary(app.state, app.list)).toBe(false);
  app.do(stepCursor, { by: 1 });
  expect(showsSummary(app.state, app.list)).toBe(true);
});

test('a checklist that is not on Home takes no tick, which nobody would see being made', () => {
  const app = appWith(manyLists(2, 1, { at: NOON }));
  const { id: listId, items } = app.state.checklists[1];
  app.do(confirmItem, { listId, itemId: items[0].id });
  expect(app.state.checklists[1].items[0].confirmed).toBe(false);
});

test('a reset drops a pending advance and goes back to the first item', () => {
  const app = start({ confirmed: 2, resetRule: daily('12:01') }, { actions: AUTO_ADVANCE });
  tap(app, 'button', 59_900);
  app.wait(200);
  app.wait(1000);
  expect([app.ticks, cursor(app)]).toEqual(['0000', 0]);
});

test('sequential mode blocks moving past an open item, and lets the user go back to unconfirm', () => {
  const app = start({ sequential: true, confirmed: 2 });
  app.do(stepCursor, { by: 1 });
  expect([cursor(app), app.state.hint.text]).toEqual([2, 'Confirm this item first']);
  app.do(stepCursor, { by: -1 });
  tap(app, 'button', 0, 100);
  expect(app.ticks).toBe('1000');
});

test('in sequential List view only the first open row responds', () => {
  const app = start({ sequential: true, confirmed: 1 });
  tap(app, 0, 0, 100);
  tap(app, 2, 500);
  expect(app.ticks).toBe('1000');
  tap(app, 1, 0);
  expect(app.ticks).toBe('1100');
});

test('99 of 100 leaves a clear gap in the ring, and 0 of 0 is not complete', () => {
  expect([ringFraction(99, 100), ringFraction(100, 100), ringFraction(0, 0)]).toEqual([0.9, 1, 0]);
  expect(isComplete({ items: [] })).toBe(false);
});

test('after any run of taps, swipes, edits and restarts, every tick traces to a tap on that item', () => {
  const KINDS = [
    'row',
    'row',
    'button',
    'button',
    'swipe',
    'advance',
    'view',
    'add',
    'rename',
    'delete',
    'move',
    'order',
    'reset',
    'night',
    'restart',
  ];
  const steps = fc.array(fc.tuple(fc.constantFrom(...KINDS), fc.nat(9), fc.nat(700)), {
    minLength: 20,
    maxLength: 80,
  });
  let ticksSeen = 0;

  fc.assert(
    fc.property(steps, fc.boolean(), (run, advances) => {
      const app = start({ resetRule: daily('06:00') }, advances ? { actions: AUTO_ADVANCE } : {});
      // For each item, the times of the taps on it since it was last renamed or reset.
      const taps = new Map();
      const note = ({ id }) => taps.set(id, [...(taps.get(id) ?? []), app.now]);

      run.forEach(([kind, pick, gap], step) => {
        const row = pick % app.list.items.length;
        const { id: itemId, title } = app.list.items[row];
        const before = app.ticks.replaceAll('0', '').length;
        const text = `Item ${pick}`;
        ({
          row: () => note(tap(app, row, gap)),
          button: () => note(tap(app, 'button', gap)),
          swipe: () => app.do(stepCursor, { by: pick % 2 ? 1 : -1 }),
          advance: () => app.wait(gap),
          view: () => app.do(switchView, { mode: pick % 2 ? 'list' : 'button' }),
          add: () => app.do(addItems, { text, batchId: `batch${step}` }),
          rename: () =>
            app.do(renameItem, { itemId, text }) ||
            app.do(finishRenaming) ||
            text === title ||
            taps.delete(itemId),
          delete: () => app.do(deleteItem, { itemId }),
          move: () => app.do(moveItem, { itemId, to: gap % 5 }),
          order: () => app.do(setSequential, { sequential: pick % 2 === 0 }),
          reset: () => app.do(resetList) || taps.clear(),
          night: () => app.wait(DAY) || taps.clear(),
          restart: () => app.restart(),
        })[kind]();

        const ticked = app.list.items.filter((item) => item.confirmed);
        for (const item of ticked) expect(taps.get(item.id)).toContain(Date.parse(item.confirmedAt));
        expect(ticked.length).toBeLessThanOrEqual(before + (kind === 'row' || kind === 'button' ? 1 : 0));
        ticksSeen += ticked.length;
      });
    }),
  );
  expect(ticksSeen).toBeGreaterThan(1000);
});
