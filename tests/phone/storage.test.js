import { checklist, manyLists, ON_OPEN, stored, wrap } from '../support/data';
import { device } from './support/device';
import { launch, leaveAndReturn, NOW, onDisk, pass, setAppState } from './support/phone';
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

test('bad JSON is copied aside and told once, and the other keys stay whole', async () => {
  await launch({ ...stored([], { appName: 'Cabin' }), 'lcr:checklists': '{"version":1,"da' });
  expect([sees('Create your first checklist'), sees(/damaged/), sees('Cabin')]).toEqual([true, true, true]);
  await launch();
  expect([sees(/damaged/), device.disk['lcr:checklists:damaged']]).toEqual([false, '{"version":1,"da']);
});

test('among damaged checklists the sound ones are kept', async () => {
  const disk = stored([{ id: 'broken' }, list({ confirmed: 1 })]);
  await launch(disk);
  expect([count(), sees(/damaged/), device.disk['lcr:checklists:damaged']]).toEqual([
    '1 / 4',
    true,
    disk['lcr:checklists'],
  ]);
});

test('damage that can’t be copied aside is not written over', async () => {
  device.storage.failsWrite = (key) => key.endsWith(':damaged');
  await launch({ ...stored([]), 'lcr:checklists': 'oops' });
  await press('Start from template');
  await press(/Road trip/);
  expect(device.disk['lcr:checklists']).toBe('oops');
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
  expect([count(), sees(/damaged/)]).toEqual(['3 / 4', true]);
});
