import { checklist, fence, FREE, manyLists, metresNorth, ON_OPEN, stored, wrap } from '../support/data';
import { device } from './support/device';
import { kill, launch, leaveAndReturn, moveTo, NOW, onDisk, pass, setAppState } from './support/phone';
import { count, press, row, sees, tap } from './support/user';

const list = (fields) => checklist({ at: NOW, ...fields });

test('twenty fast taps on slow, sometimes failing storage are all there after a restart', async () => {
  await launch(stored([list({ size: 20 })]));
  let writes = 0;
  Object.assign(device.storage, { delayMs: 90, failsWrite: () => (writes += 1) % 3 !== 0 });
  for (let number = 1; number <= 20; number += 1) {
    await tap(row(`Item ${number}`));
    await pass(35);
  }
  await pass(8000);
  await launch();
  expect([count(), writes > 3]).toEqual(['20 / 20', true]);
});

test('a tick is written as the app leaves the screen, with no timer', async () => {
  await launch(stored([list()]));
  await tap(row('Item 1'));
  await setAppState('background');
  await launch();
  expect(count()).toBe('1 / 4');
});

test('a failed write keeps the change, says so, and is tried again', async () => {
  await launch(stored([list()]));
  device.storage.failsWrite = () => true;
  await tap(row('Item 1'));
  await pass(100);
  expect([count(), sees(/aren’t saved yet/)]).toEqual(['1 / 4', true]);
  device.storage.failsWrite = () => false;
  await pass(2000);
  expect([onDisk('checklists')[0].items[0].confirmed, sees(/aren’t saved yet/)]).toEqual([true, false]);
});

test('bad JSON is copied aside and told until dismissed, and the other keys stay whole', async () => {
  await launch({ ...stored([], { appName: 'Cabin' }), 'lcr:checklists': '{"version":1,"da' });
  await launch();
  expect([sees('Create your first checklist'), sees(/^Damaged/), sees('Cabin')]).toEqual([true, true, true]);
  await press(/^Dismiss/);
  await launch();
  expect([sees(/^Damaged/), device.disk['lcr:checklists:damaged']]).toEqual([false, '{"version":1,"da']);
});

test('the first damage and the latest are both kept', async () => {
  for (const text of ['first', 'second', 'third']) await launch({ ...stored([]), 'lcr:checklists': text });
  expect([device.disk['lcr:checklists:damaged'], device.disk['lcr:checklists:damaged-latest']]).toEqual([
    'first',
    'third',
  ]);
});

test('while damage can’t be copied aside, the readable lists show and the key is not written over', async () => {
  const disk = stored([7, list({ confirmed: 1 })]);
  device.storage.failsWrite = (key) => key.endsWith(':damaged');
  await launch(disk);
  await tap(row('Item 2'));
  await pass(100);
  expect([count(), sees(/aren’t saved yet/), device.disk]).toEqual(['2 / 4', true, disk]);
  device.storage.failsWrite = () => false;
  await pass(2000);
  expect([device.disk['lcr:checklists:damaged'], onDisk('checklists').length]).toEqual([
    disk['lcr:checklists'],
    1,
  ]);
});

test('the background task alerts once for a list beside a damaged one, and the next opening tells of the damage', async () => {
  await launch(stored([list({ geo: fence() })]));
  await kill();
  device.disk['lcr:checklists'] = wrap([...onDisk('checklists'), 7]);
  await moveTo(metresNorth(500));
  await launch();
  expect([device.notifications.posted.length, sees('Damaged data cost 1 checklist')]).toEqual([1, true]);
});

test.each([
  ['any key', () => true],
  ['the purchase', (key) => key === 'lcr:entitlement'],
])(
  'after a failed read of %s recovers, a free user’s real list is still the active one',
  async (_, fails) => {
    device.storage.failsRead = fails;
    await launch(stored([list({ at: NOW - 60_000 })], { entitlement: FREE, view: 'button' }));
    for (const name of ['Library', 'New checklist', /Road trip/, 'Done', 'Back']) await press(name);
    await press('List', 'tab');
    await tap(row('Tyres inflated'));
    device.storage.failsRead = () => false;
    await leaveAndReturn();
    expect(onDisk('checklists').map(({ name, isActive }) => [name, isActive])).toEqual([
      ['Lockup', true],
      ['Road trip', false],
    ]);
  },
);

test('a purchase made while the trial’s record couldn’t be read is not lost when it can', async () => {
  device.storage.failsRead = (key) => key === 'lcr:entitlement';
  await launch(stored([list()], { entitlement: FREE }));
  for (const name of ['Settings', 'Get Pro', 'Buy Pro']) await press(name);
  device.storage.failsRead = () => false;
  await leaveAndReturn();
  expect(onDisk('entitlement')).toMatchObject({ proPurchased: true, trialStartedAt: FREE.trialStartedAt });
});

test('a tick made while an earlier write is under way is written too', async () => {
  await launch(stored([list()]));
  device.storage.delayMs = 500;
  await tap(row('Item 1'));
  await pass(100);
  await tap(row('Item 2'));
  await pass(3000);
  await launch();
  await pass(1000);
  expect(count()).toBe('2 / 4');
});

test('a slow write never lands on top of a later one, which would lose the later tick', async () => {
  await launch(stored([list()]));
  device.storage.delayMs = 500;
  await tap(row('Item 1'));
  await pass(100);
  device.storage.delayMs = 0;
  await tap(row('Item 2'));
  await pass(3000);
  await launch();
  expect(count()).toBe('2 / 4');
});

test('a failed read writes nothing, and a later one keeps both the stored lists and the new', async () => {
  const disk = stored([list({ confirmed: 4, resetRule: ON_OPEN })]);
  device.storage.failsRead = () => true;
  await launch(disk);
  expect([sees(/couldn’t be read/), sees(/days left/)]).toEqual([true, false]);
  await press('Start from template');
  await press(/Road trip/);
  await press('Done');
  expect(device.disk).toEqual(disk);

  device.storage.failsRead = () => false;
  await leaveAndReturn();
  expect(onDisk('checklists').map(({ name }) => name)).toEqual(['Lockup', 'Road trip']);
  expect(onDisk('entitlement').proPurchased).toBe(true);
  await press(/^Lockup/, 'tab');
  expect([count(), sees(/couldn’t be read/)]).toEqual(['0 / 4', false]);
});

test('an unreadable entitlement neither starts a trial nor locks a checklist', async () => {
  const disk = stored(manyLists(3, 3, { at: NOW }));
  device.storage.failsRead = (key) => key === 'lcr:entitlement';
  await launch(disk);
  expect([device.disk, count()]).toEqual([disk, '0 / 4']);
});

test('a key from a newer version is left alone', async () => {
  const newer = JSON.stringify({ version: 2, data: { appName: 'Future' } });
  await launch({ ...stored([list()]), 'lcr:preferences': newer });
  await press('List', 'tab');
  await leaveAndReturn();
  expect([sees(/newer version/), device.disk['lcr:preferences']]).toEqual([true, newer]);
});

test('a damaged entitlement leaves the checklists on show', async () => {
  await launch({ ...stored([list({ confirmed: 3 })]), 'lcr:entitlement': wrap({ proPurchased: 'yes' }) });
  expect([count(), sees(/^Damaged/)]).toEqual(['3 / 4', true]);
});
