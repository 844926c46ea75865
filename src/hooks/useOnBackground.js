import { useEffect, useRef } from 'react';
import { AppState } from 'react-native';
import { save } from '../services/store';

/** Calls `run` as the app leaves the screen, and writes what that changed: the process may not come back. */
export default function useOnBackground(run) {
  const latest = useRef(run);
  latest.current = run;
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (status) => {
      if (status === 'active') return;
      latest.current();
      save();
    });
    return () => subscription.remove();
  }, []);
}
