// The system has words of its own for these.
const STANDARD_ACTIONS = ['activate', 'increment', 'decrement'];

/** View props for screen-reader actions, from `{ name: run }`. iOS speaks the name, and Android the label. */
export const actionProps = (actions) => ({
  accessibilityActions: Object.keys(actions).map((name) =>
    STANDARD_ACTIONS.includes(name) ? { name } : { name, label: name },
  ),
  onAccessibilityAction: (event) => actions[event.nativeEvent.actionName]?.(),
});

/** A key handler for the web, from `{ key: run }`. Returning false leaves the key to the browser. */
export const onKeys = (keys) => (event) => {
  const run = keys[event.key];
  if (run && !event.altKey && !event.metaKey && !event.ctrlKey && run(event) !== false)
    event.preventDefault();
};
