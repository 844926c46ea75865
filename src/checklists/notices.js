// What banners and alerts say. A notice is a sentence, or null when there is nothing to tell.
import { countOf } from '../utils/wording';
import { hasPurchased, trialDaysLeft } from './entitlement';
import { openItems } from './progress';
import { shownList } from './tabs';

const SECTION_NAMES = {
  checklists: 'checklists',
  preferences: 'settings',
  entitlement: 'trial and purchase details',
};

const named = (sections) => sections.map((section) => SECTION_NAMES[section]).join(', ');

export function unreadNotice({ unread }) {
  const sections = Object.keys(unread);
  if (!sections.length) return null;
  return Object.values(unread).includes('newer')
    ? `Your ${named(sections)} were saved by a newer version. Update the app to open them. Until then, changes to them aren’t saved.`
    : `Your ${named(sections)} couldn’t be read, so changes to them aren’t saved yet. Leave the app and come back to try again.`;
}

export function damageNotice({ damaged }) {
  if (!damaged.length) return null;
  return `Some of your ${named(damaged)} were damaged and couldn’t be opened. The rest is here, and a copy of the damaged data is kept on this device.`;
}

export const unsavedNotice = ({ isUnsaved }) =>
  isUnsaved ? 'Your latest changes aren’t saved yet. Keep the app open while it tries again.' : null;

export function trialEndingNotice(state) {
  const days = trialDaysLeft(state);
  if (!state.isPro || hasPurchased(state) || days > 2) return null;
  return `Trial: ${countOf(days, 'day')} left. Then extra checklists lock, and leaving alerts and styling stop.`;
}

export function trialEndedNotice(state) {
  if (state.isPro || state.entitlement.trialEndSeen) return null;
  const others = state.checklists.length - 1;
  const locked =
    others > 0
      ? ` “${shownList(state).name}” stays active, with ${countOf(others, 'other')} locked in the library.`
      : '';
  return `Your trial has ended.${locked} Leaving alerts and styling are off. Nothing was deleted.`;
}

const LOCATION_PROBLEMS = {
  denied:
    'Location access is off, so leaving alerts are off. Allow location in system settings to turn them on.',
  approximate:
    'Leaving alerts need precise location, so they are off. Turn on precise location in system settings.',
  whileUsing: 'Alerts work only while the app is open.',
};

export function locationNotice({ access }) {
  if (!access) return null;
  if (!access.servicesOn)
    return 'Location services are off on this device, so leaving alerts can’t come. Turn them on in system settings.';
  if (access.wasRefused)
    return 'The system wouldn’t watch this place, so alerts work only while the app is open.';
  return LOCATION_PROBLEMS[access.location] ?? null;
}

export const notificationNotice = ({ access }) =>
  access?.canNotify === false
    ? 'Notifications are off, so alerts can’t reach you while the app is closed.'
    : null;

export function leavingMessage(list) {
  const titles = openItems(list).map((item) => item.title);
  return { title: `${list.name}: ${countOf(titles.length, 'item')} still open`, body: titles.join(' · ') };
}
