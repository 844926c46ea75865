import { useCallback, useEffect, useRef, useState } from 'react';
import { DEFAULT_FENCE, RADIUS } from '../checklists/fences';
import { coordinatesText, readCoordinates } from '../checklists/geography';
import { tidy } from '../checklists/text';
import { currentPosition } from '../services/places';
import { patch } from '../utils/immutable';

const settingsOf = ({ radiusM, alertStyle, volume }) => ({ radiusM, alertStyle, volume });
const placeOf = ({ latitude, longitude, label }) => ({
  latitude,
  longitude,
  label: label ?? coordinatesText({ latitude, longitude }),
});

/**
 * The fence being edited. A new one starts at the current position, which is no change of the user's.
 * The pin is `{ place, accuracy?, typed?, problem?, isChosen? }`: typed text that is refused leaves no place.
 */
export default function useFenceDraft(saved) {
  const [settings, setSettings] = useState(settingsOf(saved ?? DEFAULT_FENCE));
  const [pin, setPin] = useState({ place: saved && placeOf(saved) });
  const [locating, setLocating] = useState(null);
  const choices = useRef(0);

  const choose = useCallback((chosen) => {
    choices.current += 1;
    setLocating(null);
    setPin({ isChosen: true, ...chosen });
  }, []);

  function typePlace(typed) {
    try {
      choose({ typed, place: tidy(typed) ? placeOf(readCoordinates(typed)) : null });
    } catch (refusal) {
      choose({ typed, place: null, problem: refusal.message });
    }
  }

  const locate = useCallback(
    async (isChosen) => {
      const before = choices.current;
      setLocating('busy');
      setPin((current) => (current.problem ? { place: null } : current));
      const fix = await currentPosition();
      // A slow fix must not move a pin that was placed meanwhile.
      if (choices.current !== before) return;
      // iOS doesn't report an approximate grant, but its fixes are kilometres wide.
      if (!fix || fix.accuracy > RADIUS.max) setLocating(fix ? 'vague' : 'failed');
      else choose({ place: placeOf(fix), accuracy: fix.accuracy, isChosen });
    },
    [choose],
  );

  const [isNew] = useState(!saved);
  useEffect(() => {
    if (isNew) locate(false);
  }, [isNew, locate]);

  const start = saved ?? DEFAULT_FENCE;
  const edited = patch(start, { ...(pin.isChosen && pin.place), ...settings });
  return {
    ...pin,
    isChanged: edited !== start || Boolean(pin.problem),
    settings,
    locating,
    typePlace,
    choosePlace: (point) => choose({ place: placeOf(point) }),
    // Pressing Save makes the pin the user's own, so that a save that fails isn't left without a question.
    keepPin: () => setPin((current) => ({ ...current, isChosen: true })),
    locate: () => locate(true),
    change: (fields) => setSettings((current) => ({ ...current, ...fields })),
  };
}
