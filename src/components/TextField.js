import { useContext, useRef, useState } from 'react';
import { Platform, StyleSheet, TextInput, View } from 'react-native';
import { LIMITS, TOO_MUCH_TEXT } from '../checklists/text';
import { ScrollAreaContext } from '../hooks/useScrollArea';
import { useColors, useStyles } from '../hooks/useTheme';
import { TARGET } from '../utils/theme';
import ProblemText from './ProblemText';

/** A `multiline` field takes pasted lines and wraps, but Return still submits. `quiet` drops the outline. */
export default function TextField({
  label,
  problem,
  quiet,
  centered,
  onChangeText,
  onFocus,
  onBlur,
  onSubmit,
  style,
  ...props
}) {
  const [styles, colors] = [useStyles(sheet), useColors()];
  const area = useContext(ScrollAreaContext);
  const box = useRef(null);

  const [isOverfilled, setOverfilled] = useState(false);
  const shownProblem = isOverfilled ? TOO_MUCH_TEXT : problem;

  // `maxLength` cuts a huge paste short before it is drawn, and the one character over gives it away.
  function change(text) {
    setOverfilled(text.length > LIMITS.raw);
    if (text.length <= LIMITS.raw) onChangeText(text);
  }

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
        aria-invalid={Boolean(shownProblem)}
        maxLength={LIMITS.raw + 1}
        onChangeText={change}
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
          setOverfilled(false);
          onBlur?.();
        }}
        style={[
          styles.input,
          quiet && styles.quiet,
          centered && styles.centered,
          shownProblem && styles.invalid,
        ]}
        {...props}
      />
      <ProblemText text={shownProblem} />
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
