import {
  checklist,
  daily,
  DAY,
  fence,
  manyLists,
  metresNorth,
  ON_OPEN,
  stored,
  trialFrom,
} from '../support/data';
import { device } from './support/device';
import { deliver } from './support/geofences';
import {
  act,
  kill,
  launch,
  leaveAndReturn,
  mount,
  moveTo,
  NOW,
  onDisk,
  pass,
  setAppState,
  startHeadless,
} from './support/phone';
import { count, press, row, screen, sees, tap } from './support/user';

const [HERE, AWAY] = [metresNorth(0), metresNorth(500)];
const posted = () => device.notifications.posted;
const start = (fields, options) =>
  launch(stored([checklist({ at: NOW, confirmed: 3, geo: fence(), ...fields })], options));
const watched = () =>
  (device.regions ?? []).map(
    ({ identifier }) => onDisk('checklists').find(({ id }) => id === identifier)?.name,
  );

async function walk(...positions) {
  for (const position of positions) await moveTo(position);
}

describe('with the app closed', () => {
  test('acceptance 7: leaving with an item open gives one notification in the chosen style, and none once all are confirmed', async () => {
    await start({ geo: fence({ alertStyle: 'urgent' }) });
    await kill();
    await moveTo(AWAY);
    expect(device.process.library).toBeUndefined();
    expect(posted()).toMatchObject([
      { title: 'Lockup: you left with 1 open', body: 'Item 4', sound: 'alert_urgent.wav' },
    ]);

    await moveTo(HERE);
    await launch();
    await tap(row('Item 4'));
    await setAppState('background');
    await kill();
    await moveTo(AWAY);
    expect([posted().length, onDisk('checklists')[0].geo.exited]).toEqual([1, true]);
  });

  test('three starts far from the fence give no alert', async () => {
    device.position = AWAY;
    await start();
    await startHeadless();
    await launch();
    expect([posted(), sees(/^You left with/), watched()]).toEqual([[], false, ['Lockup']]);
  });

  test('exit, restart, exit gives one alert; coming back and leaving gives a second in its place', async () => {
    await start();
    await kill();
    await moveTo(AWAY);
    await startHeadless();
    expect(posted()).toHaveLength(1);
    await walk(HERE, AWAY);
    expect([posted().length, device.notifications.tray.size]).toEqual([2, 1]);
  });

  test('yesterday’s ticks don’t silence today’s alert', async () => {
    await start({ confirmed: 4, resetRule: daily('06:00') });
    await kill();
    jest.setSystemTime(NOW + DAY);
    await moveTo(AWAY);
    expect(posted()).toMatchObject([{ body: 'Item 1\nItem 2\nItem 3\nItem 4' }]);
  });

  test('the task never runs the on-open reset, but a screen that inherits its runtime does', async () => {
    await start({ size: 1, resetRule: ON_OPEN });
    await tap(row('Item 1'));
    await pass(100);
    await kill();
    await moveTo(AWAY);
    expect([posted(), onDisk('checklists')[0].items[0].confirmed]).toEqual([[], true]);
    await mount('active');
    expect(count()).toBe('0 / 1');
  });

  test('after the trial the task stays quiet and drops its regions', async () => {
    await start({}, { entitlement: trialFrom(6, NOW) });
    await kill();
    jest.setSystemTime(NOW + 2 * DAY);
    await moveTo(AWAY);
    expect([posted(), device.regions, onDisk('checklists')[0].geo.armed]).toEqual([[], null, false]);
  });

  test('after a failed read the task writes nothing and keeps its regions', async () => {
    await start();
    await kill();
    Object.assign(device.storage, { failsRead: () => true, writes: [] });
    await moveTo(AWAY);
    expect([device.storage.writes, watched()]).toEqual([[], ['Lockup']]);
  });

  test('an error, or an Exit whose state is unknown, is not an exit', async () => {
    await start();
    await startHeadless();
    await deliver({ data: null, error: { message: 'failed' } });
    await deliver({ data: { eventType: 2, region: { ...device.regions[0], state: 0 } } });
    expect([posted(), onDisk('checklists')[0].geo.exited]).toEqual([[], false]);
  });

  test('Gentle changed to Siren uses Siren’s channel and file', async () => {
    await start({ geo: fence({ alertStyle: 'gentle' }) });
    await leaveAndReturn(() => walk(AWAY, HERE));
    for (const name of ['Edit', 'Change location']) await press(name);
    await press('Siren', 'radio');
    await press('Save');
    await leaveAndReturn(() => moveTo(AWAY));
    expect(posted().map(({ sound }) => sound)).toEqual(['alert_gentle.wav', 'alert_siren.wav']);
  });

  test('tapping the notification opens its checklist, from a cold start or another screen', async () => {
    const lists = manyLists(2, 2, { at: NOW, geo: fence() });
    const tapOn = ({ id }) => ({ notification: { request: { identifier: id } } });
    const tab = () => screen().getByRole('tab', { name: /List \d/, selected: true });
    device.notifications.lastTap = tapOn(lists[1]);
    await launch(stored(lists));
    expect(tab()).toBe(screen().getByRole('tab', { name: /^List 2/ }));
    await press('Settings');
    await act(() => device.process.tapListeners.forEach((listener) => listener(tapOn(lists[0]))));
    await pass(1000);
    expect(tab()).toBe(screen().getByRole('tab', { name: /^List 1/ }));
  });
});

describe('with the app open', () => {
  test('the alert loops at the chosen volume until it is dismissed', async () => {
    await start({ geo: fence({ alertStyle: 'alarm', volume: 0.35 }) });
    await moveTo(AWAY);
    expect([sees('You left with 1 open'), posted()]).toEqual([true, []]);
    expect([...device.audio.playing]).toEqual([{ file: 'alert_alarm.wav', volume: 0.35, isLooping: true }]);
    await press('Dismiss');
    expect([
      sees(/^You left with/),
      device.audio.playing.size,
      device.audio.mode.playsInSilentModeIOS,
    ]).toEqual([false, 0, false]);
  });

  test('a loop does not come back after the app has been away', async () => {
    await start({ geo: fence({ alertStyle: 'siren' }) });
    await moveTo(AWAY);
    await leaveAndReturn();
    expect([sees(/^You left with/), device.audio.playing.size]).toEqual([true, 0]);
  });

  test('taps racing with exits on slow storage lose no tick', async () => {
    await start({ size: 10, confirmed: 0 });
    device.storage.delayMs = 70;
    for (let number = 1; number <= 10; number += 1) {
      const region = { ...device.regions[0], state: 1 + (number % 2) };
      await act(() => void deliver({ data: { region } }));
      await tap(screen().getAllByRole('checkbox', { includeHiddenElements: true })[number - 1]);
      await pass(25);
    }
    await pass(5000);
    await launch();
    expect(count()).toBe('10 / 10');
  });

  test.each([
    ['"while using"', { granted: 'whileUsing' }],
    ['a system that refuses the regions', { refusesRegions: true }],
  ])('under %s a banner says so, and the watcher alerts on a clear fix only', async (_, location) => {
    Object.assign(device.location, location);
    await start();
    expect([sees(/only while the app is open/), device.regions]).toEqual([true, null]);
    await moveTo(metresNorth(500, 900));
    expect(sees(/^You left with/)).toBe(false);
    await leaveAndReturn(() => expect(device.process.watchers.size).toBe(0));
    await moveTo(AWAY);
    expect([sees(/^You left with/), device.process.watchers.size]).toEqual([true, 1]);
  });
});

describe('under "while using"', () => {
  beforeEach(() => Object.assign(device.location, { granted: 'whileUsing' }));

  test.each([
    ['minutes', 600_000, true],
    ['a reset', DAY, false],
  ])(
    'an exit noticed %s later alerts only about the ticks that the user left with',
    async (_, away, alerts) => {
      await start({ resetRule: daily('06:00') });
      await kill();
      jest.setSystemTime(NOW + away);
      device.position = AWAY;
      await launch();
      expect([sees(/^You left with/), onDisk('checklists')[0].geo.exited]).toEqual([alerts, true]);
    },
  );

  test('leaving the app before its checklists have loaded starts no watcher until the return', async () => {
    device.storage.delayMs = 3000;
    await start();
    await leaveAndReturn(async () => {
      await pass(10_000);
      expect(device.process.watchers.size).toBe(0);
    });
    await pass(10_000);
    expect(device.process.watchers.size).toBe(1);
  });

  test('the watcher starts again after an error', async () => {
    await start();
    device.process.failWatch();
    await pass(6000);
    await moveTo(AWAY);
    expect(sees(/^You left with/)).toBe(true);
  });
});

test.each([
  ['the background task', 'always', kill],
  ['the watcher', 'whileUsing', () => {}],
])('with "Reset when I come back", %s guards the second departure of the day', async (_, granted, close) => {
  device.location.granted = granted;
  await start({ confirmed: 4 });
  await press('Edit');
  await press('Reset when I come back', 'switch');
  for (const position of [AWAY, HERE]) {
    await close();
    jest.setSystemTime(Date.now() + DAY / 8);
    await moveTo(position);
  }
  expect(onDisk('checklists')[0].items.filter((item) => item.confirmed)).toEqual([]);
  await moveTo(AWAY);
  expect(posted().length > 0 || sees(/^You left with/)).toBe(true);
});

test('a checklist that resets only on coming back says so, for as long as it does', async () => {
  await launch(stored([checklist({ at: NOW, geo: fence() })], { entitlement: trialFrom(6, NOW) }));
  await press('Edit');
  await press('Reset when I come back', 'switch');
  expect([sees('Resets when you come back'), sees('Ticks stay until you reset them.')]).toEqual([
    true,
    false,
  ]);
  await press('Done');
  expect([sees('Resets when you come back'), sees('No automatic reset')]).toEqual([true, false]);
  await leaveAndReturn(() => jest.setSystemTime(NOW + 2 * DAY));
  expect([sees('Resets when you come back'), sees('No automatic reset')]).toEqual([false, true]);
});

test('an alert that couldn’t be sent waits for the app, unless the user has come back', async () => {
  device.notifications.granted = false;
  await start();
  await leaveAndReturn(() => walk(AWAY, HERE));
  expect(sees(/^You left with/)).toBe(false);
  await leaveAndReturn(() => moveTo(AWAY));
  expect(sees(/^You left with/)).toBe(true);
});

test('the registered regions follow deactivation, deletion, expiry and purchase', async () => {
  await launch(stored(manyLists(3, 3, { at: NOW, geo: fence() }), { entitlement: trialFrom(6, NOW) }));
  expect(watched()).toEqual(['List 1', 'List 2', 'List 3']);
  await press('Library');
  await press('Active: List 2', 'switch');
  expect(watched()).toEqual(['List 1', 'List 3']);
  await press('Edit List 2');
  expect(sees(/alert is idle/)).toBe(true);
  for (const name of ['Done', 'Delete List 3', /^Delete$/]) await press(name);
  expect(watched()).toEqual(['List 1']);
  await leaveAndReturn(() => jest.setSystemTime(NOW + 2 * DAY));
  expect(device.regions).toBeNull();
  for (const name of ['New checklist', 'Buy Pro']) await press(name);
  expect(watched()).toEqual(['List 1']);
  await leaveAndReturn(() => Object.assign(device, { regions: null }));
  expect(watched()).toEqual(['List 1']);
});
