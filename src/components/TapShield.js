import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { BURST_MS } from '../checklists/taps';
import useTimer from '../hooks/useTimer';
import { countsAsTap, onSpotToShield, SAME_SPOT } from '../services/touches';
import { touchProps } from '../utils/touchEvents';

const ignore = () => {};
const SWALLOW = touchProps({
  down: countsAsTap,
  move: ignore,
  up: countsAsTap,
  cancel: ignore,
  activate: ignore,
});

/** Lies over the spot of the last press, unseen, so that the rest of a double-tap reaches nothing beneath. */
export default function TapShield() {
  const [spot, setSpot] = useState(null);
  useEffect(() => onSpotToShield(setSpot), []);
  useTimer(spot, BURST_MS, () => setSpot(null));
  return (
    spot && (
      <View
        aria-hidden
        collapsable={false}
        {...SWALLOW}
        style={[styles.shield, { left: spot.x - SAME_SPOT, top: spot.y - SAME_SPOT }]}
      />
    )
  );
}

const styles = StyleSheet.create({
  shield: { position: 'absolute', width: 2 * SAME_SPOT, height: 2 * SAME_SPOT, borderRadius: SAME_SPOT },
});
