// What banners say. A notice is `{ line, text }`, short and in full, or null with nothing to tell.
// One with an `id` only informs, and can be dismissed for good.
import { countOf, listed } from '../utils/wording';
import { hasPurchased, trialDaysLeft } from './entitlement';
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
    ? {
        line: 'Saved by a newer version of the app',
        text: `Your ${named(sections)} were saved by a newer version. Update the app to open them. Until then, changes to them aren’t saved.`,
      }
    : {
        line: 'Your saved data couldn’t be read',
        text: `Your ${named(sections)} couldn’t be read, so changes to them aren’t saved yet. Leave the app and come back to try again.`,
      };
}

const LOSS_NAMES = {
  allLists: () => 'all your checklists',
  allButTitles: () => 'everything but names and titles',
  lists: (count) => countOf(count, 'checklist'),
  itemLists: (count) => `the items of ${countOf(count, 'checklist')}`,
  items: (count) => countOf(count, 'item'),
  names: (count) => countOf(count, 'checklist’s name'),
  titles: (count) => countOf(count, 'item’s title'),
  ticks: (count) => countOf(count, 'tick'),
  rules: (count) => countOf(count, 'reset rule'),
  places: (count) => countOf(count, 'place'),
  rounds: (count) => countOf(count, 'last round'),
  settings: () => 'your settings',
  entitlement: () => 'the record of your trial or purchase',
};

export function damageNotice({ losses }) {
  const damaged = Object.values(losses).filter(Boolean);
  if (!damaged.length) return null;
  const counts = Object.assign({}, ...damaged);
  const lost = Object.keys(LOSS_NAMES)
    .filter((kind) => counts[kind])
    .map((kind) => LOSS_NAMES[kind](counts[kind]));
  const advice = counts.entitlement ? ' If you bought Pro, use Restore purchase in Settings.' : '';
  return {
    line: lost.length ? `Damaged data cost ${listed(lost)}` : 'Damaged data was repaired',
    text: `Look over your checklists before you rely on them. The damaged data is kept on this device.${advice}`,
  };
}

const UNSAVED = {
  line: 'Your latest changes aren’t saved yet',
  text: 'Your latest changes aren’t saved yet. Keep the app open while it tries again.',
};

export const unsavedNotice = ({ isUnsaved }) => (isUnsaved ? UNSAVED : null);

export function trialEndingNotice(state) {
  const days = trialDaysLeft(state);
  if (!state.isPro || hasPurchased(state) || days > 2) return null;
  return {
    id: `trial-${days}`,
    line: `Trial: ${countOf(days, 'day')} left`,
    text: 'When the trial ends, extra checklists lock, and leaving alerts and styling stop.',
  };
}

export function trialEndedNotice(state) {
  if (state.isPro || state.entitlement.trialEndSeen) return null;
  const others = state.checklists.length - 1;
  const locked =
    others > 0
      ? `“${shownList(state).name}” stays active, with ${countOf(others, 'other')} locked in the library. `
      : '';
  return {
    line: 'Your trial has ended: alerts are off',
    text: `${locked}Leaving alerts and styling are off. Nothing was deleted.`,
  };
}

const LOCATION_NOTICES = {
  denied: {
    line: 'Location access is off',
    text: 'Location access is off, so leaving alerts are off. Allow location for this app to turn them on.',
  },
  approximate: {
    line: 'Precise location is off',
    text: 'Leaving alerts need precise location, so they are off. Turn on precise location in system settings.',
  },
  whileUsing: {
    id: 'whileUsing',
    line: 'Alerts work only while the app is open.',
    text: 'Alerts work only while the app is open. With the app closed they need a phone that allows location always.',
  },
  vague: {
    line: 'Precise location may be off',
    text: 'Your last position was only known to a kilometre or more. Leaving alerts can’t come without Precise Location: check it in system settings. A poor signal looks the same, so they stay on.',
  },
  servicesOff: {
    line: 'Location services are off',
    text: 'Location services are off on this device, so leaving alerts can’t come. Turn them on in system settings.',
  },
  refused: {
    line: 'Alerts work only while the app is open.',
    text: 'The system wouldn’t watch this place, so alerts work only while the app is open.',
  },
};

export function locationNotice({ access }) {
  if (!access) return null;
  if (!access.servicesOn) return LOCATION_NOTICES.servicesOff;
  if (access.isVague) return LOCATION_NOTICES.vague;
  return LOCATION_NOTICES[access.wasRefused ? 'refused' : access.location] ?? null;
}

const NO_NOTIFICATIONS = {
  line: 'Notifications are off',
  text: 'Notifications are off, so alerts can’t reach you while the app is closed.',
};

export const notificationNotice = ({ access }) => (access?.canNotify === false ? NO_NOTIFICATIONS : null);

const UNLOCKED = {
  line: 'Pro is unlocked. Thank you.',
  text: 'Every feature is yours for good. On a new phone, use Restore purchase in Settings.',
};

export const unlockedNotice = ({ hasJustUnlocked }) => (hasJustUnlocked ? UNLOCKED : null);

export const isDismissed = ({ preferences }, notice) => Boolean(preferences.dismissed?.includes(notice.id));

export function dismissNotice(state, { id }) {
  const dismissed = [...(state.preferences.dismissed ?? []), id];
  return { ...state, preferences: { ...state.preferences, dismissed } };
}
