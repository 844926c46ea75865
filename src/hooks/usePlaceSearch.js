import { useEffect, useState } from 'react';
import { tidy } from '../checklists/text';
import { PlaceSearch } from '../services/places';

const PAUSE_MS = 400;
const MIN_LENGTH = 3;

/** The answer for `typed`, or null while there is none. An answer to earlier text is never shown. */
export default function usePlaceSearch(typed, isOffline) {
  const text = tidy(typed);
  const [answer, setAnswer] = useState(null);
  useEffect(() => {
    if (text.length < MIN_LENGTH) return undefined;
    let isCurrent = true;
    const timer = setTimeout(async () => {
      const result = await PlaceSearch.suggest(text);
      if (isCurrent) setAnswer({ ...result, text });
    }, PAUSE_MS);
    return () => {
      isCurrent = false;
      clearTimeout(timer);
    };
  }, [text, isOffline]);
  return answer?.text === text ? answer : null;
}
