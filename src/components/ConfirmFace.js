import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { useColors, useStyles } from '../hooks/useTheme';
import AppText from './AppText';
import ConfirmMark from './ConfirmMark';

const DIAGONAL = { start: { x: 0, y: 0 }, end: { x: 1, y: 1 } };

function toneOf(look, isConfirmed) {
  if (look === 'minimal') return isConfirmed ? 'done' : 'primary';
  return isConfirmed ? 'onMint' : 'onDeep';
}

/** How the large button looks, in each of the three button styles. */
export default function ConfirmFace({
  look,
  title,
  line,
  isConfirmed,
  isPressed,
  isCompact,
  markRef,
  ...props
}) {
  const [styles, colors] = [useStyles(sheet), useColors()];
  const tone = toneOf(look, isConfirmed);
  const confirmedStyle = look === 'minimal' ? styles.minimalConfirmed : styles.confirmed;
  const sizes = isCompact ? [24, 18] : [32, 24];

  return (
    <View
      {...props}
      style={[
        styles.face,
        styles[look],
        isCompact && styles.compact,
        isConfirmed && confirmedStyle,
        isPressed && styles.pressed,
      ]}
    >
      {look === 'modern' && (
        <LinearGradient
          colors={colors.deep}
          {...DIAGONAL}
          style={[styles.gradient, isConfirmed && styles.hidden]}
        />
      )}
      <ConfirmMark
        ref={markRef}
        size={isCompact ? 48 : 96}
        color={colors[tone]}
        tickColor={look === 'minimal' ? colors.card : colors.mint}
        isTicked={isConfirmed}
      />
      <AppText
        size={sizes[title.length > 30 ? 1 : 0]}
        bold
        centered
        tone={tone}
        maxFontSizeMultiplier={1.6}
        style={styles.text}
      >
        {title}
      </AppText>
      <AppText centered tone={tone} maxFontSizeMultiplier={1.6} style={styles.text}>
        {line}
      </AppText>
    </View>
  );
}

const sheet = (colors) =>
  StyleSheet.create({
    face: {
      flexGrow: 1,
      alignItems: 'center',
      justifyContent: 'center',
      gap: 16,
      padding: 24,
      overflow: 'hidden',
      userSelect: 'none',
      cursor: 'pointer',
    },
    compact: { gap: 4, padding: 12 },
    classic: {
      borderRadius: 18,
      backgroundColor: colors.deep[0],
      boxShadow: `inset 0 -8px 0 ${colors.edge}`,
    },
    modern: { borderRadius: 56, backgroundColor: colors.deep[0] },
    minimal: { borderRadius: 12, borderWidth: 2, borderColor: colors.primary, backgroundColor: colors.card },
    confirmed: { backgroundColor: colors.mint },
    minimalConfirmed: { borderColor: colors.done, backgroundColor: colors.doneSoft },
    pressed: { opacity: 0.85 },
    gradient: StyleSheet.absoluteFillObject,
    hidden: { opacity: 0 },
    text: { flexShrink: 0, maxWidth: '100%' },
  });
