import { moved, patch } from '../utils/immutable';
import { requirePro } from './entitlement';
import { LIMITS, readName } from './text';

/** The values of each preference, the default first. */
export const CHOICES = {
  appearance: ['system', 'light', 'dark'],
  theme: ['ocean', 'sunset', 'forest', 'midnight', 'lavender'],
  buttonStyle: ['classic', 'modern', 'minimal'],
  soundId: ['chime', 'latch', 'bubble'],
  hapticId: ['tap', 'thud', 'pulse'],
  animationId: ['pop', 'ripple', 'spin'],
  lastViewMode: ['button', 'list'],
};

export const DEFAULT_PREFERENCES = {
  appName: 'My Checklists',
  ...Object.fromEntries(Object.entries(CHOICES).map(([name, [first]]) => [name, first])),
  actions: ['sound', 'haptic', 'animation', 'autoAdvance'].map((id, order) => ({
    id,
    enabled: id !== 'autoAdvance',
    order,
  })),
};

const isFreePreference = (name) => name === 'appearance' || name === 'lastViewMode';

/** The value in force. A free user's Pro choices stay stored, and wait for a purchase. */
export function preference(state, name) {
  return (state.isPro || isFreePreference(name) ? state.preferences : DEFAULT_PREFERENCES)[name];
}

export function enabledActions(state) {
  return preference(state, 'actions')
    .filter((action) => action.enabled)
    .map((action) => action.id);
}

export function choose(state, { name, value }) {
  if (!isFreePreference(name)) requirePro(state);
  return patch(state, { preferences: patch(state.preferences, { [name]: value }) });
}

export const renameApp = (state, { text }) =>
  choose(state, { name: 'appName', value: readName(text, LIMITS.appName) });

export const numberedActions = (actions) => actions.map((action, order) => patch(action, { order }));

export function enableAction(state, { id, enabled }) {
  const value = state.preferences.actions.map((action) =>
    action.id === id ? { ...action, enabled } : action,
  );
  return choose(state, { name: 'actions', value });
}

export function moveAction(state, { from, to }) {
  return choose(state, {
    name: 'actions',
    value: numberedActions(moved(state.preferences.actions, from, to)),
  });
}
