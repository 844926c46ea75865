import { Refusal } from './refusal';

// Android can't read back a value over about 2 MB. The rest is room for ticks, which are never refused.
const MAX_BYTES = 1_500_000;

const sizes = new WeakMap();

function bytesOf(list) {
  if (!sizes.has(list)) sizes.set(list, new TextEncoder().encode(JSON.stringify(list)).length + 1);
  return sizes.get(list);
}

const totalBytes = ({ checklists }) => checklists.reduce((sum, list) => sum + bytesOf(list), 0);

/** `after`, unless it adds to checklists that then wouldn't fit. */
export function withinCapacity(before, after) {
  if (totalBytes(after) > Math.max(MAX_BYTES, totalBytes(before))) {
    throw new Refusal(
      'Your checklists have reached the 1.5 MB limit. Delete one that you don’t need, then try again.',
    );
  }
  return after;
}
