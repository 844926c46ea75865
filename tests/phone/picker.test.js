import { Platform } from 'react-native';
import { checklist, fence, HOME, metresNorth, stored } from '../support/data';
import { device } from './support/device';
import { launch, leaveAndReturn, NOW, onDisk, pass, setKeyboard } from './support/phone';
import { fire, press, readerAction, screen, sees, type } from './support/user';

const savedFence = () => onDisk('checklists')[0].geo;
const PARK = { latitude: 48.1, longitude: 11.5 };

async function openPicker(geo = null) {
  await launch(stored([checklist({ at: NOW, geo })]));
  await press('Edit');
  await press(/location$/);
}

async function search(text, ms = 1000) {
  await type('Search for a place', text);
  await pass(ms);
}

test('a new fence starts where the phone is, asks for what it needs, and can be removed', async () => {
  Object.assign(device.location, { granted: 'denied', answer: 'always' });
  Object.assign(device.notifications, { granted: false, answer: true });
  await openPicker();
  expect(device.mapRegion).toMatchObject(HOME);
  await readerAction(screen().getByLabelText('Radius'), 'increment');
  await press('Save');
  expect([sees(/with the app closed/), device.prompts]).toEqual([true, []]);
  await press('Continue');
  expect(savedFence()).toMatchObject({ ...HOME, radiusM: 250, armed: true });
  expect([device.regions.length, device.notifications.granted]).toEqual([1, true]);

  for (const name of ['Change location', 'Remove location']) await press(name);
  expect([savedFence(), device.regions]).toEqual([null, null]);
});

test('acceptance 12: with location denied the fence is saved disarmed, with an explanation, and arms once allowed', async () => {
  device.location.granted = 'denied';
  await openPicker();
  await fire(screen().getByTestId('place-map'), 'press', { nativeEvent: { coordinate: PARK } });
  await fire(screen().getByTestId('place-pin'), 'dragEnd', { nativeEvent: { coordinate: HOME } });
  await press('Save');
  expect([sees(/Location access is off/), device.regions]).toEqual([true, null]);
  expect(savedFence()).toMatchObject({ ...HOME, armed: false });

  await press('Open settings');
  expect(require('react-native').Linking.openSettings).toHaveBeenCalled();
  await leaveAndReturn(() => Object.assign(device.location, { granted: 'always' }));
  expect([savedFence().armed, device.regions.length, sees(/Location access is off/)]).toEqual([
    true,
    1,
    false,
  ]);
});

test('location services that are off are named as the cause', async () => {
  device.location.servicesOn = false;
  await openPicker(fence());
  await press('Save');
  expect(sees('Saved, but the alert is off')).toBe(true);
  expect(sees(/Location services are off/)).toBe(true);
});

test('with notifications denied there is a banner, and the test alert warns', async () => {
  device.notifications.granted = false;
  await launch(stored([checklist({ at: NOW, geo: fence({ alertStyle: 'gentle' }) })]));
  expect(sees(/Notifications are off/)).toBe(true);
  for (const name of ['Edit', 'Change location', 'Test alert']) await press(name);
  expect([sees(/how your alert sounds/), sees(/Notifications are off/)]).toEqual([true, true]);
  expect([...device.audio.playing]).toEqual([{ file: 'alert_gentle.wav', volume: 0.8, isLooping: false }]);
});

test('search waits for a pause, labels a result with the typed text, and tells no match from no answer', async () => {
  device.geocoder.places = { 'City Park': [PARK] };
  await openPicker();
  await search('City', 100);
  await search(' City  Park ');
  await press(/City Park/);
  expect([device.geocoder.asked, sees('Pin: City Park')]).toEqual([['City Park'], true]);

  await search('Nowhere');
  expect([sees(/No place found/), sees('Search unavailable offline')]).toEqual([true, false]);
  device.geocoder.fails = true;
  await search('Refused');
  expect(sees('Search unavailable offline')).toBe(true);
});

test('a slow geocoder gets one request at a time, and is given up on', async () => {
  device.geocoder.delayMs = 20_000;
  await openPicker();
  await search('First');
  await search('Second');
  await search('Third', 6000);
  expect([device.geocoder.asked, sees('Search unavailable offline')]).toEqual([['First'], true]);
});

test('offline, nothing is sent, both notices show, and the current position still works', async () => {
  Object.assign(device, { isOnline: false, position: metresNorth(900) });
  await openPicker(fence());
  await search('City Park');
  expect([device.geocoder.asked, sees('Search unavailable offline'), sees(/map may be blank/)]).toEqual([
    [],
    true,
    true,
  ]);
  for (const name of ['Use current position', 'Save']) await press(name);
  expect(savedFence().latitude).toBe(device.position.latitude);
});

test('a build with no Maps key works, and has no map on Android only', async () => {
  device.hasMapsKey = false;
  await openPicker();
  expect(sees(/no map in this build/)).toBe(Platform.OS === 'android');
  await press('Save');
  expect(savedFence()).toMatchObject({ ...HOME, armed: true });
});

test('a position kilometres wide places no pin, and says why', async () => {
  device.position = metresNorth(0, 4000);
  await openPicker();
  expect([sees(/only approximate/), sees('No place chosen yet')]).toEqual([true, true]);
});

test('going back with unsaved changes asks first', async () => {
  await openPicker(fence());
  await press('Siren', 'radio');
  for (const name of ['Back', 'Keep editing', 'Save']) await press(name);
  expect([savedFence().alertStyle, sees('Edit checklist')]).toEqual(['siren', true]);
});

test('an untouched picker closes without a question, and one whose save failed asks', async () => {
  await openPicker();
  await press('Back');
  expect(sees('Edit checklist')).toBe(true);
  device.location.servicesOn = false;
  await press('Set location');
  await press('Siren', 'radio');
  for (const name of ['Save', 'OK', 'Back']) await press(name);
  expect([savedFence(), sees('Leave without saving?')]).toEqual([null, true]);
});

test('a fix vaguer than the radius is saved only with a radius that covers it', async () => {
  device.position = metresNorth(0, 330);
  await openPicker();
  await press('Save');
  expect([savedFence(), sees(/only known to within 330 m/)]).toEqual([null, true]);
  await press('Save with 350 m');
  expect(savedFence()).toMatchObject({ ...HOME, radiusM: 350, armed: true });
});

test('a tap on a map label places the pin', async () => {
  await openPicker();
  await fire(screen().getByTestId('place-map'), 'poiClick', { nativeEvent: { coordinate: PARK } });
  await press('Save');
  expect(savedFence()).toMatchObject(PARK);
});

test('a screen reader can adjust a slider, and hears actions in words', async () => {
  await openPicker();
  const { role, accessibilityRole } = screen().getByLabelText('Radius').props;
  expect([role, accessibilityRole]).toEqual([undefined, 'adjustable']);
  await press('Back');
  expect(
    screen()
      .getByLabelText('Reorder Item 1')
      .props.accessibilityActions.map(({ name }) => name),
  ).toEqual(['Move up', 'Move down']);
});

test('the page gives way to the keyboard, and returns to full height when it closes', async () => {
  await openPicker();
  const page = () => screen().getByTestId('page');
  const gap = () => require('react-native').StyleSheet.flatten(page().props.style).paddingBottom;
  await fire(page(), 'layout', {
    persist() {},
    nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 844 } },
  });
  await setKeyboard(true);
  expect(gap()).toBe(344);
  await setKeyboard(false);
  expect(gap()).toBe(0);
});

// iOS doesn't report an approximate grant, and always has a map.
if (Platform.OS === 'android') {
  test('refused coordinates store nothing, and the current position clears them', async () => {
    device.hasMapsKey = false;
    await openPicker(fence({ ...PARK }));
    await type('Coordinates', '48,85');
    await press('Save');
    expect([savedFence().latitude, sees(/could be one number/)]).toEqual([PARK.latitude, true]);
    for (const name of ['OK', 'Use current position']) await press(name);
    expect([sees(/could be one number/), screen().getByLabelText('Coordinates').props.value]).toEqual([
      false,
      '51.50000, -0.12000',
    ]);
  });

  test('an approximate grant leaves the fence disarmed, and says why', async () => {
    device.location.granted = 'approximate';
    await openPicker();
    await press('Save');
    expect([savedFence().armed, sees(/need precise location/)]).toEqual([false, true]);
  });
}
