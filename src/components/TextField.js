import { useContext, useRef } from 'react';
import { Platform, StyleSheet, TextInput, View } from 'react-native';
import { ScrollAreaContext } from '../hooks/useScrollArea';
import { useColors, useStyles } from '../hooks/useTheme';
import { TARGET } from '../utils/theme';
import Problem from './Problem';

/** A `multiline` field takes pasted lines and wraps, but Return still submits. `quiet` drops the outline. */
export default function TextField({
  label,
  problem,
  quiet,
  centered,
  onFocus,
  onBlur,
  onSubmit,
  style,
  ...props
}) {
  const [styles, colors] = [useStyles(sheet), useColors()];
  const area = useContext(ScrollAreaContext);
  const box = useRef(null);

  // The web has no `submitBehavior`.
  function submitOnEnter(event) {
    if (event.key !== 'Enter' || event.nativeEvent.isComposing) return;
    event.preventDefault();
    if (onSubmit) onSubmit();
    else event.target.blur();
  }

  return (
    <View ref={box} collapsable={false} style={[styles.box, style]}>
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(problem)}
        placeholderTextColor={colors.muted}
        keyboardAppearance={colors.isDark ? 'dark' : 'light'}
        returnKeyType="done"
        submitBehavior={onSubmit ? 'submit' : 'blurAndSubmit'}
        onSubmitEditing={onSubmit}
        onKeyPress={Platform.OS === 'web' ? submitOnEnter : undefined}
        onFocus={() => {
          area?.keepInView(box.current);
          onFocus?.();
        }}
        onBlur={() => {
          area?.keepInView(null);
          onBlur?.();
        }}
        style={[styles.input, quiet && styles.quiet, centered && styles.centered, problem && styles.invalid]}
        {...props}
      />
      <Problem text={problem} />
    </View>
  );
}

const sheet = (colors) =>
  StyleSheet.create({
    box: { gap: 4 },
    input: {
      minHeight: TARGET,
      maxHeight: 160,
      paddingHorizontal: 12,
      paddingTop: 13,
      paddingBottom: 13,
      borderRadius: 8,
      borderWidth: 1,
      borderColor: colors.outline,
      backgroundColor: colors.card,
      color: colors.text,
      fontSize: 16,
    },
    quiet: { paddingHorizontal: 4, borderColor: colors.card },
    centered: { textAlign: 'center' },
    invalid: { borderColor: colors.danger },
  });
