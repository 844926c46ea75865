import { createContext, useContext, useMemo } from 'react';
import { useColorScheme } from 'react-native';
import { preference } from '../checklists/preferences';
import { palette } from '../utils/theme';
import { useStore } from './useStore';

export const ThemeContext = createContext(null);

/** The palette that the preferences and the system call for. */
export function useChosenPalette() {
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  const [theme, appearance] = useStore((state) => [
    preference(state, 'theme'),
    preference(state, 'appearance'),
  ]);
  const scheme = appearance === 'system' ? system : appearance;
  return useMemo(() => palette(theme, scheme), [theme, scheme]);
}

export const useColors = () => useContext(ThemeContext);

const built = new WeakMap();

/** `sheet` is a function from colours to a StyleSheet. It runs once a theme, however many components use it. */
export function useStyles(sheet) {
  const colors = useColors();
  if (built.get(sheet)?.colors !== colors) built.set(sheet, { colors, styles: sheet(colors) });
  return built.get(sheet).styles;
}
