// Several fingers on the screen, routed to views as each platform routes them.
const { Platform } = require('react-native');
const { act } = require('./phone');

const isAndroid = Platform.OS === 'android';

let down = [];

function bubble(view, phase, nativeEvent) {
  const handlers = [];
  for (let node = view; node; node = node.parent) {
    if (typeof node.type === 'string') handlers.push(node.props[`onTouch${phase}`]);
  }
  handlers.forEach((handler) => handler?.({ nativeEvent }));
}

const touchOf = ({ identifier, pageX, pageY }) => ({
  identifier,
  pageX,
  pageY,
  timestamp: performance.now(),
});

// One event a finger, each to the view that the gesture's first finger landed on.
function sendOnAndroid(phase, changed) {
  for (const finger of changed) {
    if (phase === 'Start') down.push(Object.assign(finger, { view: down[0]?.view ?? finger.view }));
    if (phase === 'End' || phase === 'Cancel') down = down.filter((other) => other !== finger);
    const touch = touchOf(finger);
    bubble(finger.view, phase, { ...touch, changedTouches: [touch], touches: down.map(touchOf) });
  }
}

// One event a view. Each lists all the fingers that changed, and carries the first one's fields.
function sendOnIos(phase, changed) {
  if (phase === 'Start') down.push(...changed);
  const known = down;
  if (phase === 'End' || phase === 'Cancel') down = down.filter((finger) => !changed.includes(finger));
  for (const view of new Set(changed.map((finger) => finger.view))) {
    bubble(view, phase, {
      ...touchOf(changed[0]),
      changedTouches: changed.map(touchOf),
      touches: down.map(touchOf),
      targetTouches: known.filter((finger) => finger.view === view).map(touchOf),
    });
  }
}

const send = (phase, fingers) => act(() => (isAndroid ? sendOnAndroid : sendOnIos)(phase, fingers));

// Nothing is laid out, so each view gets a spot of its own.
const spots = new Map();
let lastId = 0;

function fingerOver(view) {
  if (!spots.has(view)) spots.set(view, 100 + 60 * spots.size);
  lastId += 1;
  return { view, identifier: lastId, pageX: 200, pageY: spots.get(view) };
}

/** Puts a finger on each view in one frame, and resolves to the fingers. */
async function land(...views) {
  const fingers = views.map(fingerOver);
  await send('Start', fingers);
  return fingers;
}

const slide = (finger, by) => send('Move', [Object.assign(finger, { pageY: finger.pageY + by })]);
const lift = (...fingers) => send('End', fingers);
const cancel = (...fingers) => send('Cancel', fingers);

module.exports = { cancel, land, lift, slide };
