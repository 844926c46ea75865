import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { useColors, useStyles } from '../hooks/useTheme';
import AppText from './AppText';
import ConfirmMark from './ConfirmMark';
import Row from './Row';

// The button's text is large to begin with.
const TEXT_SCALE = 1.6;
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
  // Where room is short the mark joins the last line, so that the title comes first.
  const mark = (
    <ConfirmMark
      ref={markRef}
      size={isCompact ? 36 : 96}
      color={colors[tone]}
      tickColor={look === 'minimal' ? colors.card : colors.mint}
      isTicked={isConfirmed}
    />
  );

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
      {!isCompact && mark}
      <AppText
        size={sizes[title.length > 30 ? 1 : 0]}
        bold
        centered
        tone={tone}
        maxFontSizeMultiplier={TEXT_SCALE}
        style={styles.text}
      >
        {title}
      </AppText>
      <Row style={styles.text}>
        {isCompact && mark}
        <AppText centered tone={tone} maxFontSizeMultiplier={TEXT_SCALE}>
          {line}
        </AppText>
      </Row>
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
    compact: { gap: 8, padding: 16 },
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
