import { memo } from 'react';
import { StyleSheet, Text } from 'react-native';
import { useStyles } from '../hooks/useTheme';
import { BAR_TEXT_SCALE } from '../utils/theme';

const SIZES = [12, 14, 16, 18, 22, 24, 32];
const TONES = ['text', 'muted', 'primary', 'onPrimary', 'done', 'old', 'danger', 'onMint', 'onDeep'];

export const lineHeightOf = (size) => Math.round(size * 1.3);

/** `tone` names a colour of the theme. Text `inBar` stops growing early, to leave room for the content. */
function AppText({ size = 16, tone = 'text', bold, centered, inBar, style, ...props }) {
  const styles = useStyles(sheet);
  return (
    <Text
      maxFontSizeMultiplier={inBar ? BAR_TEXT_SCALE : undefined}
      {...props}
      style={[styles[size], styles[tone], bold && styles.bold, centered && styles.centered, style]}
    />
  );
}

// Most of the text around a tick doesn't change with it.
export default memo(AppText);

const sheet = (colors) =>
  StyleSheet.create({
    ...Object.fromEntries(
      SIZES.map((size) => [size, { fontSize: size, lineHeight: lineHeightOf(size), flexShrink: 1 }]),
    ),
    ...Object.fromEntries(TONES.map((tone) => [tone, { color: colors[tone] }])),
    bold: { fontWeight: '700' },
    centered: { textAlign: 'center' },
  });
