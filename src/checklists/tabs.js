import { mapSame, patch } from '../utils/immutable';

export const MAX_TABS = 5;

export const activeLists = (checklists) => checklists.filter((list) => list.isActive);

export const hasRoomForTab = (state) => activeLists(state.checklists).length < (state.isPro ? MAX_TABS : 1);

export const isLocked = (state, list) => !state.isPro && !list.isActive;

// `lastUsedAt` is null on a checklist never used, and may be missing from a stored one.
const usedAt = (list) => Date.parse(list.lastUsedAt === undefined ? list.updatedAt : list.lastUsedAt) || 0;

function mostRecentlyUsed(lists) {
  const lead = (a, b) => usedAt(a) - usedAt(b) || Date.parse(a.updatedAt) - Date.parse(b.updatedAt);
  return lists.reduce((best, list) => (lead(list, best) > 0 ? list : best), lists[0]);
}

/** The checklist on Home: the tab picked, else the one last used, else the first. */
export function shownList({ checklists, pickedId }) {
  const tabs = activeLists(checklists);
  return (
    tabs.find((list) => list.id === pickedId) ??
    mostRecentlyUsed(tabs.filter((list) => list.lastUsedAt)) ??
    tabs[0]
  );
}

function oneTab(checklists) {
  const tabs = activeLists(checklists);
  if (tabs.length === 1) return checklists;
  const kept = mostRecentlyUsed(tabs.length ? tabs : checklists);
  return mapSame(checklists, (list) => {
    if (list === kept) return patch(list, { isActive: true, wasActive: undefined });
    return list.isActive ? { ...list, isActive: false, wasActive: true } : list;
  });
}

function restoredTabs(checklists) {
  if (activeLists(checklists).length <= MAX_TABS && !checklists.some((list) => list.wasActive))
    return checklists;
  const tabs = [...activeLists(checklists), ...checklists.filter((list) => list.wasActive)].slice(
    0,
    MAX_TABS,
  );
  return mapSame(checklists, (list) => patch(list, { isActive: tabs.includes(list), wasActive: undefined }));
}

/** A free user has one tab. Pro has up to five, and gets back those that the trial's end took. */
export const settleTabs = (checklists, isPro) => (isPro ? restoredTabs(checklists) : oneTab(checklists));
