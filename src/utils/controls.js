/** View props for screen-reader actions, from `{ name: [label, run] }`. */
export const actionProps = (actions) => ({
  accessibilityActions: Object.entries(actions).map(([name, [label]]) => ({ name, label })),
  onAccessibilityAction: (event) => actions[event.nativeEvent.actionName]?.[1](),
});

/** A key handler for the web, from `{ key: run }`. Returning false leaves the key to the browser. */
export const onKeys = (keys) => (event) => {
  const run = keys[event.key];
  if (run && !event.altKey && !event.metaKey && !event.ctrlKey && run(event) !== false)
    event.preventDefault();
};
