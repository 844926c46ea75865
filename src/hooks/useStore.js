import { useRef, useSyncExternalStore } from 'react';
import { findList } from '../checklists/state';
import { getState, subscribe } from '../services/store';

function isShallowEqual(a, b) {
  if (a === b) return true;
  if (!a || !b || typeof a !== 'object' || typeof b !== 'object') return false;
  const keys = Object.keys(a);
  return keys.length === Object.keys(b).length && keys.every((key) => a[key] === b[key]);
}

/** Redraws only when the selected value, or one of its own fields, changes. */
export function useStore(select) {
  const last = useRef();
  return useSyncExternalStore(subscribe, () => {
    const value = select(getState());
    if (!isShallowEqual(last.current, value)) last.current = value;
    return last.current;
  });
}

/** Selects from one checklist. Once that is deleted the last value stays, as its screen may still be closing. */
export function useList(listId, select) {
  const last = useRef();
  return useStore((state) => {
    const list = findList(state, listId);
    if (list) last.current = select(list, state);
    return last.current;
  });
}
