import { checklist, daily, DAY, HOUR, ON_OPEN, stored } from '../support/data';
import { device } from './support/device';
import { launch, leaveAndReturn, nextFrame, NOW, onDisk, pass, setAppState } from './support/phone';
import {
  bigButton,
  count,
  doubleTap,
  offers,
  place,
  press,
  row,
  screen,
  sees,
  summary,
  tap,
  type,
} from './support/user';

const start = (resetRule, appState) =>
  launch(stored([checklist({ at: NOW, confirmed: 3, resetRule })]), appState);

test('the screen left on across the boundary resets, and says what it cleared', async () => {
  await start(daily('08:05'));
  await pass(4 * 60_000);
  expect([count(), sees(/resets today/)]).toEqual(['3 / 4', true]);
  await pass(60_000);
  expect([count(), sees(/^Last round: 3 \/ 4, today 0?8:00/), sees(/resets tomorrow/)]).toEqual([
    '0 / 4',
    true,
    true,
  ]);
});

test('a return to the foreground resets what fell due meanwhile', async () => {
  await start(daily('06:00'));
  await leaveAndReturn(() => jest.setSystemTime(NOW + DAY));
  expect(count()).toBe('0 / 4');
});

test('a tick made just after an unnoticed boundary is kept', async () => {
  await start(daily('06:00'));
  jest.setSystemTime(NOW + DAY);
  await tap(row('Item 4'));
  await pass(120_000);
  expect([count(), sees(/Last round: 3 \/ 4/)]).toEqual(['1 / 4', true]);
});

test('a background launch keeps an on-open list’s ticks, until the app is first on screen', async () => {
  await start(ON_OPEN, 'background');
  expect([onDisk('checklists')[0].items[0].confirmed, sees('Item 1')]).toEqual([true, false]);
  await setAppState('active');
  await pass(500);
  expect(count()).toBe('0 / 4');
});

test('a return from another app or a permission dialog is not an opening', async () => {
  await start(ON_OPEN);
  await tap(row('Item 1'));
  await setAppState('inactive');
  await setAppState('active');
  await leaveAndReturn();
  expect(count()).toBe('1 / 4');
});

test('a background launch does not start the trial', async () => {
  await launch({}, 'background');
  expect(device.disk).toEqual({});
});

test('a tick ages on screen, loses its Undo, turns old, and can be started again', async () => {
  await launch(stored([checklist({ at: NOW, size: 1 })]));
  await tap(row('Item 1'));
  await nextFrame();
  expect([sees(/^Confirmed .* · just now$/), sees("You're set"), offers('Undo Item 1')]).toEqual([
    true,
    true,
    true,
  ]);
  await pass(5 * 60_000);
  expect([sees(/^Confirmed .* · 5 min ago$/), offers(/^Undo/)]).toEqual([true, false]);
  await pass(4 * HOUR);
  expect(row('Item 1').props['aria-label']).toMatch(/Confirmed .* · 4 h ago · old$/);
  expect([count(), sees("You're set"), sees('You were set'), sees('1 tick is 4 h old')]).toEqual([
    '1 / 1',
    false,
    true,
    true,
  ]);
  await press('Start again');
  expect(count()).toBe('1 / 1');
  await press('Reset');
  expect([count(), offers(/^Last round: 1 \/ 1/)]).toEqual(['0 / 1', true]);
});

test('Button view ends on the summary, reopens onto it, and leads from it to any item', async () => {
  await launch(stored([checklist({ at: NOW, confirmed: 3 })], { view: 'button' }));
  await tap(bigButton());
  await pass(800);
  expect([summary(), place()]).toEqual([null, '4 of 4']);
  await pass(200);
  await tap(screen().getByTestId('lingering-button', { includeHiddenElements: true }));
  expect([Boolean(summary()), count()]).toEqual([true, '4 / 4']);
  await pass(1100);
  await press(/^Item 2, Confirmed/);
  expect(place()).toBe('2 of 4');
  await leaveAndReturn();
  expect(summary()).not.toBeNull();
  await launch();
  await press(/^Item 3, Confirmed/);
  await doubleTap(bigButton());
  expect([count(), place()]).toEqual(['3 / 4', '3 of 4']);
});

test('a double-tap that comes just after the summary still takes back a stray tap on the last item', async () => {
  await launch(stored([checklist({ at: NOW, confirmed: 3 })], { view: 'button' }));
  await tap(bigButton());
  await pass(1000);
  await doubleTap(screen().getByTestId('lingering-button', { includeHiddenElements: true }));
  await nextFrame();
  expect([count(), place(), sees('Reopened “Item 4”')]).toEqual(['3 / 4', '4 of 4', true]);
});

test('an on-open list checked from the bus keeps its last round through any number of openings', async () => {
  await start(ON_OPEN);
  await launch();
  await press(/^Last round: 3 \/ 4/);
  const titles = summary()
    .findAll((node) => node.type === 'Text' && /^Item/.test(node.props.children))
    .map((node) => node.props.children);
  expect([titles, sees('Not confirmed')]).toEqual([['Item 4', 'Item 1', 'Item 2', 'Item 3'], true]);
});

test('a half-typed time resets nothing, and the whole one is saved on leaving', async () => {
  await start(daily('04:00'));
  await press('Edit');
  await type('Reset time', '9');
  await pass(HOUR + 60_000);
  await type('Reset time', '9:45');
  await press('Done');
  expect([count(), onDisk('checklists')[0].resetRule.time]).toEqual(['3 / 4', '09:45']);
});

test('closing the app on Welcome brings Welcome back, until there is a checklist', async () => {
  await launch();
  await launch();
  expect(sees('Did I lock the door?')).toBe(true);
  for (const name of ['Start from template', /Road trip/, 'Done', 'Library', 'Delete Road trip', /^Delete$/])
    await press(name);
  await launch();
  expect(sees('Create your first checklist')).toBe(true);
});
