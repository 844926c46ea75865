import { patch } from '../utils/immutable';

export const untick = (item) => patch(item, { confirmed: false, confirmedAt: null, doubted: undefined });

export const openItems = (list) => list.items.filter((item) => !item.confirmed);

export const confirmedCount = (list) => list.items.length - openItems(list).length;

export const firstOpenIndex = (list) => list.items.findIndex((item) => !item.confirmed);

export const isComplete = (list) => list.items.length > 0 && firstOpenIndex(list) === -1;

/** Whether sequential mode holds this item back. */
export const isOutOfTurn = (list, item) => list.sequential && item !== list.items[firstOpenIndex(list)];

/** How much of the ring to fill. A gap stays visible until the last item. */
export function ringFraction(confirmed, total) {
  if (!confirmed) return 0;
  return confirmed === total ? 1 : Math.min(confirmed / total, 0.9);
}
