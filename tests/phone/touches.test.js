import { Platform } from 'react-native';
import { checklist, manyLists, stored } from '../support/data';
import { cancel, land, lift, slide } from './support/fingers';
import { launch, nextFrame, NOW, pass } from './support/phone';
import { bigButton, count, fire, offers, place, press, row, screen, sees, tap } from './support/user';

const start = (fields, options) => launch(stored([checklist({ at: NOW, ...fields })], options));
const ticks = () =>
  screen()
    .getAllByRole('checkbox')
    .map((box) => Number(box.props['aria-checked']))
    .join('');
const tellsFingersApart = Platform.OS === 'ios';

test('a thumb resting on one row is not confirmed by a tap on another, nor by lifting afterwards', async () => {
  await start();
  const [thumb] = await land(row('Item 1'));
  await pass(300);
  await tap(row('Item 4'));
  await lift(thumb);
  expect(ticks()).toBe(tellsFingersApart ? '0001' : '0000');
});

test('a thumb resting on the large button is not confirmed by a tap on Next', async () => {
  await start({}, { view: 'button' });
  const [thumb] = await land(bigButton());
  await pass(300);
  await tap(screen().getByLabelText('Next'));
  await lift(thumb);
  expect(count()).toBe('0 / 4');
});

test('two thumbs each confirm their own row where the platform tells them apart, and a grab confirms none', async () => {
  await start();
  await lift(...(await land(row('Item 1'), row('Item 2'), row('Item 3'))));
  expect(ticks()).toBe('0000');
  await lift(...(await land(row('Item 2'), row('Item 4'))));
  expect(ticks()).toBe(tellsFingersApart ? '0101' : '0100');
});

test('neither a slide, a long press nor the touch that stops a scroll confirms', async () => {
  await start({ size: 60 });
  await tap(row('Item 2'), { slide: 11 });
  await tap(row('Item 2'), { holdMs: 1500 });
  await nextFrame();
  expect(sees(/Held too long/)).toBe(true);
  const list = screen().getByTestId('item-list');
  await fire(list, 'scrollEndDrag', { nativeEvent: {} });
  await fire(list, 'scroll', { nativeEvent: { contentOffset: { x: 0, y: 30 } } });
  await tap(row('Item 2'), { holdMs: 200 });
  expect(count()).toBe('0 / 60');
  await tap(row('Item 2'));
  expect(count()).toBe('1 / 60');
});

test('a press on the large button may drift 24, but not slide away and back', async () => {
  await start({}, { view: 'button' });
  const [finger] = await land(bigButton());
  for (const by of [25, -25]) await slide(finger, by);
  await lift(finger);
  expect(count()).toBe('0 / 4');
  await tap(bigButton(), { slide: 24 });
  expect(count()).toBe('1 / 4');
});

test('a touch that the system takes over leaves the row neither pressed nor confirmed', async () => {
  await start();
  const look = () => JSON.stringify(row('Item 1').props.style);
  const atRest = look();
  const [finger] = await land(row('Item 1'));
  await pass(100);
  expect(look()).not.toBe(atRest);
  await cancel(finger);
  expect(look()).toBe(atRest);
  await lift(finger);
  expect(count()).toBe('0 / 4');
});

test('a VoiceOver double-tap confirms, and another unconfirms', async () => {
  await start();
  await fire(row('Item 2'), 'accessibilityTap');
  expect(ticks()).toBe('0100');
  await fire(row('Item 2'), 'accessibilityTap');
  expect(ticks()).toBe('0000');
});

test('a row that is reused for another item under a finger confirms neither', async () => {
  await launch(stored(manyLists(2, 2, { at: NOW })));
  const [finger] = await land(row('Item 1'));
  await press(/^List 2/, 'tab');
  await lift(finger);
  await nextFrame();
  expect(ticks()).toBe('0000');
  expect(screen().getAllByRole('tab', { name: /0 \/ 4$/ })).toHaveLength(2);
});

test('a finger that came down on one item does not confirm the next one to arrive', async () => {
  await start({ sequential: true }, { view: 'button' });
  await tap(bigButton());
  await pass(300);
  const [finger] = await land(bigButton());
  await pass(100);
  await pass(300);
  await lift(finger);
  await nextFrame();
  expect([place(), count(), sees(/still arriving/)]).toEqual(['2 of 4', '1 / 4', true]);
});

test('the rest of a double-tap on a button does not confirm the item that comes to lie beneath', async () => {
  await start();
  const [finger] = await land(row('Item 1'));
  await cancel(finger);
  const { pageX, pageY } = finger;
  await fire(screen().getByRole('tab', { name: 'List' }), 'press', {
    nativeEvent: { pageX, pageY, timestamp: performance.now() },
  });
  await pass(120);
  await tap(row('Item 1'));
  expect(count()).toBe('0 / 4');
  await pass(400);
  await tap(row('Item 1'));
  expect(count()).toBe('1 / 4');
});

test.each([
  ['the large button', {}, { view: 'button' }, bigButton],
  ['a row of a sequential list', { sequential: true }, {}, () => row('Item 1')],
])('slow taps on %s offer a button that unconfirms', async (_, fields, options, control) => {
  await start(fields, options);
  for (let taps = 0; taps < 3; taps += 1) {
    await tap(control());
    await pass(500);
  }
  expect(count()).toBe('1 / 4');
  await press('Unconfirm Item 1');
  expect([count(), offers(/^Unconfirm/)]).toEqual(['0 / 4', false]);
});
