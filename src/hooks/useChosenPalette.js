import { useMemo } from 'react';
import { useColorScheme } from 'react-native';
import { preference } from '../checklists/preferences';
import { palette } from '../utils/theme';
import { useStore } from './useStore';

/** The palette that the preferences and the system call for. */
export default function useChosenPalette() {
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  const [theme, appearance] = useStore((state) => [
    preference(state, 'theme'),
    preference(state, 'appearance'),
  ]);
  const scheme = appearance === 'system' ? system : appearance;
  return useMemo(() => palette(theme, scheme), [theme, scheme]);
}
