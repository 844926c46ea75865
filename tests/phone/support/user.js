// What a user sees and does on the running app.
const { device } = require('./device');
const fingers = require('./fingers');
const { act, pass } = require('./phone');

const screen = () => device.process.library.screen;
const fire = (...args) => device.process.library.fireEventAsync(...args);

const count = () => screen().getByTestId('progress-count').props.children;
const sees = (text) => screen().queryAllByText(text).length > 0;
const bigButton = () => screen().getByTestId('confirm-button');
const row = (title) => screen().getByRole('checkbox', { name: new RegExp(`^${title},`) });

/** The large button's item and its place: "2 of 4". */
const place = () => bigButton().props['aria-label'].match(/item (\d+ of \d+)$/)[1];
const summary = () => screen().queryByTestId('round-summary');
const offers = (name) => screen().queryAllByRole('button', { name }).length > 0;

async function tap(element, { slide = 0, holdMs = 0 } = {}) {
  const [finger] = await fingers.land(element);
  if (holdMs) await pass(holdMs);
  if (slide) await fingers.slide(finger, slide);
  await fingers.lift(finger);
}

async function doubleTap(element) {
  await pass(400);
  await tap(element);
  await pass(120);
  await tap(element);
}

async function swipe(translationX) {
  const { fireGestureHandler, getByGestureTestId } = require('react-native-gesture-handler/jest-utils');
  const moves = [0, translationX, translationX].map((x) => ({ translationX: x, velocityX: 0 }));
  await act(() => fireGestureHandler(getByGestureTestId('swipe'), moves));
  await pass(20);
}

async function press(name, role = 'button') {
  await fire(screen().getAllByRole(role, { name }).at(-1), 'press', { nativeEvent: {} });
  await pass(1000);
}

const type = (label, text) => fire(screen().getAllByLabelText(label).at(-1), 'changeText', text);

const readerAction = (element, actionName) =>
  fire(element, 'accessibilityAction', { nativeEvent: { actionName } });

module.exports = {
  bigButton,
  count,
  doubleTap,
  fire,
  offers,
  place,
  press,
  readerAction,
  row,
  screen,
  sees,
  summary,
  swipe,
  tap,
  type,
};
