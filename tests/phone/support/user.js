// What a user sees and does on the running app.
const { device } = require('./device');
const { act, pass } = require('./phone');

const screen = () => device.process.library.screen;
const fire = (...args) => device.process.library.fireEventAsync(...args);

const count = () => screen().getByTestId('progress-count').props.children;
const sees = (text) => screen().queryAllByText(text).length > 0;
const bigButton = () => screen().getByTestId('confirm-button');
const row = (title) => screen().getByRole('checkbox', { name: new RegExp(`^${title},`) });

const touchAt = (y) => ({
  nativeEvent: { identifier: 0, pageX: 200, pageY: y, timestamp: performance.now() },
});

async function tap(element, { slide = 0, holdMs = 0 } = {}) {
  await fire(element, 'touchStart', touchAt(300));
  if (holdMs) await pass(holdMs);
  await fire(element, 'touchEnd', touchAt(300 + slide));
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
  press,
  readerAction,
  row,
  screen,
  sees,
  swipe,
  tap,
  type,
};
