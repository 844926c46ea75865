import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { startAlertSound } from '../services/sound';

/** Plays while mounted, and never after the app has left the screen: Android would resume a loop on return. */
export default function useAlertSound(style, volume) {
  const [isWanted, setWanted] = useState(AppState.currentState !== 'background');
  useEffect(() => {
    const subscription = AppState.addEventListener(
      'change',
      (status) => status === 'background' && setWanted(false),
    );
    return () => subscription.remove();
  }, []);
  useEffect(() => (isWanted ? startAlertSound(style, volume) : undefined), [isWanted, style, volume]);
}
