import { useCallback, useEffect, useRef, useState } from 'react';
import { DEFAULT_FENCE, RADIUS } from '../checklists/fences';
import { coordinatesText } from '../checklists/geography';
import { currentPosition } from '../services/places';
import { patch } from '../utils/immutable';

const settingsOf = ({ radiusM, alertStyle, volume }) => ({ radiusM, alertStyle, volume });
const placeOf = ({ latitude, longitude, label }) => ({
  latitude,
  longitude,
  label: label ?? coordinatesText({ latitude, longitude }),
});

/** The fence being edited. A new one starts at the current position. */
export default function useFenceDraft(saved) {
  const [settings, setSettings] = useState(settingsOf(saved ?? DEFAULT_FENCE));
  const [place, setPlace] = useState(saved && placeOf(saved));
  const [locating, setLocating] = useState(null);
  const choices = useRef(0);

  const choosePlace = useCallback((point) => {
    choices.current += 1;
    setLocating(null);
    setPlace(point ? placeOf(point) : null);
  }, []);

  const locate = useCallback(async () => {
    const before = choices.current;
    setLocating('busy');
    const point = await currentPosition();
    // A slow fix must not move a pin that was placed meanwhile.
    if (choices.current !== before) return;
    // iOS doesn't report an approximate grant, but its fixes are kilometres wide.
    if (!point || point.accuracy > RADIUS.max) setLocating(point ? 'vague' : 'failed');
    else choosePlace(point);
  }, [choosePlace]);

  const [isNew] = useState(!saved);
  useEffect(() => {
    if (isNew) locate();
  }, [isNew, locate]);

  const change = (fields) => setSettings((current) => ({ ...current, ...fields }));
  const isChanged = Boolean(place) && (!saved || patch(saved, { ...place, ...settings }) !== saved);
  return { isChanged, place, settings, locating, choosePlace, locate, change };
}
