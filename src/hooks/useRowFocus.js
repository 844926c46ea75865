import { useMemo } from 'react';

/** Moves the keyboard's focus along the rows in list order, which recycling takes out of the page's own. */
export default function useRowFocus(ids) {
  return useMemo(() => {
    const views = new Map();

    function focusBeside(id, by) {
      const view = views.get(ids[ids.indexOf(id) + by]);
      view?.focus();
      return Boolean(view);
    }

    return {
      track(id, view) {
        views.set(id, view);
        return () => {
          if (views.get(id) === view) views.delete(id);
          // A recycled row must not keep the focus, or Space would confirm an item out of sight.
          view?.blur?.();
        };
      },
      keysFor: (id) => ({
        ArrowDown: () => focusBeside(id, 1),
        ArrowUp: () => focusBeside(id, -1),
        Tab: (event) => focusBeside(id, event.shiftKey ? -1 : 1),
      }),
    };
  }, [ids]);
}
