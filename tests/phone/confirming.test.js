import { checklist, stored } from '../support/data';
import { device } from './support/device';
import { launch, nextFrame, NOW, onDisk, pass } from './support/phone';
import {
  bigButton,
  count,
  doubleTap,
  place,
  press,
  readerAction,
  row,
  screen,
  sees,
  swipe,
  tap,
} from './support/user';

const start = (fields, options) => launch(stored([checklist({ at: NOW, ...fields })], options));

test('acceptance 1 and 2: a new user starts the trial, copies a template, and finds the ticks after a restart', async () => {
  await launch();
  expect(sees(/7 days left/)).toBe(true);
  await press('Start from template');
  await press(/Home lockup/);
  expect(screen().getByDisplayValue('Stove off')).toBeTruthy();
  await press('Done');
  await tap(bigButton());
  await pass(100);

  await launch();
  expect(count()).toBe('1 / 8');
  expect(onDisk('checklists')).toMatchObject([
    { name: 'Home lockup', isActive: true, templateId: 'home-lockup' },
  ]);
  expect(place()).toBe('2 of 8');
});

test('acceptance 3: tap, swipe, tap reads 2 / 4, and a double-tap makes it 1 / 4', async () => {
  await start({}, { view: 'button' });
  await tap(bigButton());
  await swipe(-150);
  await tap(bigButton());
  expect(count()).toBe('2 / 4');
  await doubleTap(bigButton());
  expect(count()).toBe('1 / 4');
});

test('acceptance 4: in sequential List view only the first open row responds', async () => {
  await start({ sequential: true });
  await tap(row('Item 3'));
  await readerAction(row('Item 3'), 'Confirm');
  expect(count()).toBe('0 / 4');
  await tap(row('Item 1'));
  expect(count()).toBe('1 / 4');
  await nextFrame();
  await press('Undo Item 1');
  expect(count()).toBe('0 / 4');
});

test('sequential Button view holds the tick, and takes the next confirm after 550 ms', async () => {
  await start({ sequential: true }, { view: 'button' });
  await tap(bigButton());
  await pass(340);
  expect(place()).toBe('1 of 4');
  await pass(20);
  await pass(150);
  expect(sees('One moment…')).toBe(true);
  await readerAction(bigButton(), 'Confirm');
  await nextFrame();
  expect([place(), count(), sees(/still arriving/)]).toEqual(['2 of 4', '1 / 4', true]);
  await pass(60);
  await tap(bigButton());
  expect(count()).toBe('2 / 4');
});

test('a screen reader can confirm, unconfirm and move, and hears the count', async () => {
  await start({}, { view: 'button' });
  const { AccessibilityInfo } = require('react-native');
  await readerAction(bigButton(), 'Next item');
  await readerAction(bigButton(), 'Confirm');
  await nextFrame();
  expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith('1 of 4 confirmed', {
    queue: true,
  });
  await readerAction(bigButton(), 'Unconfirm');
  await readerAction(bigButton(), 'Previous item');
  expect([count(), place()]).toEqual(['0 / 4', '1 of 4']);

  await press('Edit');
  await readerAction(screen().getByLabelText('Reorder Item 1'), 'Move down');
  await pass(100);
  expect(onDisk('checklists')[0].items[1].title).toBe('Item 1');
});

test('a confirm redraws no other row', async () => {
  await start({ size: 12 });
  const drawn = () =>
    screen()
      .getAllByRole('checkbox')
      .map((element) => element.props.onTouchEnd);
  const before = drawn();
  await tap(row('Item 5'));
  expect(drawn().flatMap((handler, index) => (handler === before[index] ? [] : index))).toEqual([4]);
});

test('actions start in the chosen order, on a confirm only', async () => {
  const actions = ['haptic', 'sound'].map((id, order) => ({ id, order: order - 2, enabled: true }));
  await start({}, { actions, soundId: 'latch', hapticId: 'thud' });
  await tap(row('Item 1'));
  await doubleTap(row('Item 1'));
  expect(device.felt).toEqual(['heavy', 'confirm_latch.wav']);
});

test('a sound or haptic that fails never costs the tick', async () => {
  device.audio.fails = true;
  await start();
  await tap(row('Item 1'));
  expect(count()).toBe('1 / 4');
  device.audio.fails = false;
  await tap(row('Item 2'));
  await pass();
  expect(device.felt).toContain('confirm_chime.wav');
});

test('a render error shows a way back, with the data untouched', async () => {
  await start({ confirmed: 2 });
  const before = { ...device.disk };
  console.error.mockImplementation(() => {});
  jest.spyOn(require('../../src/screens/SettingsScreen'), 'default').mockImplementation(() => {
    throw new Error('Broken screen');
  });
  await press('Settings');
  expect(sees('Something went wrong')).toBe(true);
  console.error.mockClear();
  await press('Back to my checklists');
  expect([count(), device.disk]).toEqual(['2 / 4', before]);
});
