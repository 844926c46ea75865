import { perObject } from '../utils/immutable';
import { Refusal } from './refusal';
import { listText } from './storedText';

// Android can't read back a value over about 2 MB. The rest is room for ticks and rounds, which are never refused.
const MAX_BYTES = 1_500_000;

const bytesOf = perObject((list) => new TextEncoder().encode(listText(list)).length + 1);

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
