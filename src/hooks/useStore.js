import { useRef, useSyncExternalStore } from 'react';
import { findItem, findList } from '../checklists/state';
import { getState, getTrailingState, subscribe } from '../services/store';

function isShallowEqual(a, b) {
  if (a === b) return true;
  if (!a || !b || typeof a !== 'object' || typeof b !== 'object') return false;
  const keys = Object.keys(a);
  return keys.length === Object.keys(b).length && keys.every((key) => a[key] === b[key]);
}

/** Redraws only when the selected value, or one of its own fields, changes. */
export function useStore(select, read = getState) {
  const last = useRef();
  // React asks several times for each change.
  let selectedFrom = null;
  return useSyncExternalStore(subscribe, () => {
    if (read() === selectedFrom) return last.current;
    selectedFrom = read();
    const value = select(selectedFrom);
    if (!isShallowEqual(last.current, value)) last.current = value;
    return last.current;
  });
}

// Once what `find` looks for is deleted the last value stays, as its view may still be closing.
function useWhileFound(find, select, read) {
  const last = useRef();
  return useStore((state) => {
    const found = find(state);
    if (found) last.current = select(found, state);
    return last.current;
  }, read);
}

/** As `useList`, but following a tick a frame later. */
export const useTrailingList = (listId, select) =>
  useWhileFound((state) => findList(state, listId), select, getTrailingState);

/** Selects with `(list, state)`. */
export const useList = (listId, select) => useWhileFound((state) => findList(state, listId), select);

/** Selects with `(item, state)`. */
export const useItem = (listId, itemId, select) =>
  useWhileFound((state) => findItem(findList(state, listId), itemId), select);
