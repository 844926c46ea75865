// The text that goes into storage.
import { perObject } from '../utils/immutable';
import { packRound } from './rounds';

export const VERSION = 1;

// A tick changes one checklist, so the text of the others is kept.
export const listText = perObject(({ lastRound, ...list }) =>
  JSON.stringify({ ...list, lastRound: lastRound && packRound(lastRound, list.items) }),
);

export function encode(section, value, losses) {
  const data = section === 'checklists' ? `[${value.map(listText).join(',')}]` : JSON.stringify(value);
  return `{"version":${VERSION},"data":${data}${losses ? `,"losses":${JSON.stringify(losses)}` : ''}}`;
}
