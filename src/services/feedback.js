import { enabledActions, preference } from '../checklists/preferences';
import { playHaptic } from './haptics';
import { playSound } from './sound';
import { getState } from './store';

/** Starts one action as the user has set it. Its failure costs nothing else. */
export async function playAction(id, animate) {
  const state = getState();
  try {
    if (id === 'sound') await playSound(preference(state, 'soundId'));
    if (id === 'haptic') await playHaptic(preference(state, 'hapticId'));
    if (id === 'animation') animate?.(preference(state, 'animationId'));
  } catch {
    // No audio focus or no motor: the tick on screen is the confirmation.
  }
}

/** In the chosen order, none waiting for another. Auto-advance starts with the tick itself. */
export function playConfirmActions(animate) {
  for (const id of enabledActions(getState())) playAction(id, animate);
}
