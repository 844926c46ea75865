import { createContext, useContext } from 'react';

export const ThemeContext = createContext(null);

export const useColors = () => useContext(ThemeContext);

const built = new WeakMap();

/** `sheet` is a function from colours to a StyleSheet. It runs once a theme, however many components use it. */
export function useStyles(sheet) {
  const colors = useColors();
  if (built.get(sheet)?.colors !== colors) built.set(sheet, { colors, styles: sheet(colors) });
  return built.get(sheet).styles;
}
