import { checklist, daily, DAY, ON_OPEN, stored } from '../support/data';
import { device } from './support/device';
import { launch, leaveAndReturn, NOW, onDisk, pass, setAppState } from './support/phone';
import { count, row, sees, tap } from './support/user';

const start = (resetRule, appState) =>
  launch(stored([checklist({ at: NOW, confirmed: 3, resetRule })]), appState);

test('the screen left on across the boundary resets, and says what it cleared', async () => {
  await start(daily('08:05'));
  await pass(4 * 60_000);
  expect([count(), sees(/resets today/)]).toEqual(['3 / 4', true]);
  await pass(60_000);
  expect([count(), sees(/^Reset at .*, was 3 \/ 4$/), sees(/resets tomorrow/)]).toEqual([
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
  expect([count(), sees(/was 3 \/ 4/)]).toEqual(['1 / 4', true]);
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
