import { Platform } from 'react-native';
import {
  checklist,
  daily,
  DAY,
  fence,
  manyLists,
  metresNorth,
  MINUTE,
  ON_OPEN,
  stored,
} from '../support/data';
import { device } from './support/device';
import {
  changeConfiguration,
  kill,
  launch,
  leaveAndReturn,
  moveTo,
  NOW,
  onDisk,
  pass,
  pressBack,
  reportCrossings,
  setAppState,
  startHeadless,
} from './support/phone';
import { count, offers, place, press, row, screen, sees, tap } from './support/user';

const [HERE, AWAY, FAR] = [0, 500, 300_000].map((metres) => metresNorth(metres));
const start = (fields, options) =>
  launch(stored([checklist({ at: NOW, confirmed: 3, geo: fence(), ...fields })], options));
const posted = () => device.notifications.posted;
const isAlerting = () => sees(/^You left with/);

async function close() {
  await setAppState('background');
  await kill();
}

describe('none missed', () => {
  test('under "while using", a Reset made while standing at home does not hide the exit', async () => {
    device.location.granted = 'whileUsing';
    await start();
    await pass(MINUTE);
    for (const name of ['Reset', 'Reset']) await press(name);
    await tap(row('Item 1'));
    await close();
    await moveTo(AWAY);
    await launch();
    expect(sees('You left with 3 open')).toBe(true);
  });

  test('an alert that couldn’t be sent outlasts the process, and names just what was left open', async () => {
    device.notifications.granted = false;
    await start({ size: 2, resetRule: ON_OPEN });
    await tap(row('Item 1'));
    await close();
    await moveTo(AWAY);
    await launch();
    expect([sees('You left with 1 open'), sees('Item 2'), sees('Item 1')]).toEqual([true, true, false]);
    await press('Dismiss');
    await launch();
    expect(isAlerting()).toBe(false);
  });

  test('a real exit alerts after a daily reset that the user never saw, however soon after the app was open', async () => {
    await start({ confirmed: 4, resetRule: daily('08:02') });
    await setAppState('background');
    jest.setSystemTime(NOW + 3 * MINUTE);
    await moveTo(AWAY);
    expect(posted()).toMatchObject([{ title: 'Lockup: you left with 4 open', vibrates: true }]);
  });

  test.each([
    ['siren', 'gentle'],
    ['gentle', 'siren'],
  ])('of %s and %s at one place, the siren is heard, in the app and out of it', async (...styles) => {
    await launch(
      stored(styles.map((alertStyle, order) => checklist({ at: NOW, order, geo: fence({ alertStyle }) }))),
    );
    await moveTo(AWAY);
    await pass();
    expect([...device.audio.playing].map(({ file }) => file)).toEqual(['alert_siren.wav']);
    await moveTo(HERE);
    await close();
    await moveTo(AWAY);
    expect(posted().at(-1).sound).toBe('alert_siren.wav');
  });

  test('lost location access shows whichever tab is up', async () => {
    device.location.granted = 'denied';
    await launch(stored([checklist({ at: NOW }), checklist({ at: NOW, order: 1, geo: fence() })]));
    expect([sees('Location access is off'), offers('Open settings')]).toEqual([true, true]);
  });

  test('a last position kilometres wide is told on an iPhone’s Home, and the fence stays registered', async () => {
    device.position = metresNorth(0, 3000);
    await start();
    expect([sees(/^Precise location may be off/), device.regions.length]).toEqual([Platform.OS === 'ios', 1]);
    await leaveAndReturn(() => Object.assign(device, { position: HERE }));
    expect(sees(/^Precise location/)).toBe(false);
  });
});

describe('none false', () => {
  test('a finished on-open list, opened before its exit arrives, gives no alert', async () => {
    await start({ size: 1, resetRule: ON_OPEN });
    await tap(row('Item 1'));
    await close();
    device.lateCrossings = [];
    await moveTo(AWAY);
    jest.setSystemTime(NOW + 2 * MINUTE);
    await launch();
    await reportCrossings(device.lateCrossings);
    expect([count(), isAlerting(), posted()]).toEqual(['0 / 1', false, []]);
  });

  test.each([
    ['the app is opened', launch],
    ['the system wakes the app', startHeadless],
  ])('leaving with location off gives no alert three days later, far away, when %s', async (_, wake) => {
    await start({ confirmed: 4, resetRule: daily('04:00') });
    await close();
    device.location.servicesOn = false;
    await moveTo(FAR);
    jest.setSystemTime(NOW + 3 * DAY);
    device.location.servicesOn = true;
    await wake();
    expect([onDisk('checklists')[0].geo.exited, posted()]).toEqual([true, []]);
    await launch();
    expect(isAlerting()).toBe(false);
  });

  test('a copy has no place, and a name of its own', async () => {
    await start({ confirmed: 4 });
    for (const name of ['Library', /^Duplicate Lockup$/, /^Duplicate Lockup$/]) await press(name);
    await moveTo(AWAY);
    expect(onDisk('checklists').map(({ name }) => name)).toEqual(['Lockup', 'Lockup copy', 'Lockup copy 2']);
    expect([device.regions.length, isAlerting()]).toEqual([1, false]);
  });

  test.each([
    ['coming back', () => moveTo(HERE)],
    ['finishing the list', () => launch().then(() => tap(row('Item 4')))],
  ])('%s withdraws the notification', async (_, settle) => {
    await start();
    await close();
    await moveTo(AWAY);
    await kill();
    expect(device.notifications.tray.size).toBe(1);
    await settle();
    expect(device.notifications.tray.size).toBe(0);
  });

  if (Platform.OS === 'android') {
    test('a fold, or a change of font size, density or language, keeps an on-open list’s ticks', async () => {
      await start({ resetRule: ON_OPEN });
      await tap(row('Item 1'));
      for (const change of [
        'smallestScreenSize',
        'screenLayout',
        'fontScale',
        'density',
        'locale',
        'layoutDirection',
      ])
        await changeConfiguration(change);
      expect(count()).toBe('1 / 4');
    });
  }
});

describe('the alert', () => {
  test('names five items at most, and Show them goes to the first from any screen, in silence', async () => {
    const lists = manyLists(2, 2, { at: NOW, size: 32, confirmed: 2 });
    lists[1].geo = fence({ alertStyle: 'siren' });
    await launch(stored(lists, { view: 'button' }));
    await press('Settings');
    await moveTo(AWAY);
    expect(['You left with 30 open', 'Item 7', 'Item 8', 'and 25 more'].map(sees)).toEqual([
      true,
      true,
      false,
      true,
    ]);
    await press('Show them');
    expect([place(), device.audio.playing.size]).toEqual(['3 of 32', 0]);
    expect(screen().getByRole('tab', { name: /^List 2/, selected: true })).toBeTruthy();
  });

  test('stands in front of a dialog, takes the reader’s focus, and hides what is behind it', async () => {
    await start();
    await press('Reset');
    await moveTo(AWAY);
    await pass(500);
    expect([isAlerting(), sees('Reset this checklist?'), offers('Settings')]).toEqual([true, false, false]);
    const { AccessibilityInfo } = require('react-native');
    expect(AccessibilityInfo.sendAccessibilityEvent).toHaveBeenCalledWith(expect.anything(), 'focus');
    if (Platform.OS === 'android') await pressBack();
    else await press('Dismiss');
    expect([isAlerting(), sees('Reset this checklist?')]).toEqual([false, true]);
  });
});
