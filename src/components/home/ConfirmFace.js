import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { useColors, useStyles } from '../../hooks/useTheme';
import { TICK_TONES } from '../../utils/theme';
import AppText, { lineHeightOf } from '../AppText';
import ConfirmMark from './ConfirmMark';
import { FACE_GAP, faceSizes } from './faceSizes';

const DIAGONAL = { start: { x: 0, y: 0 }, end: { x: 1, y: 1 } };

/** The names of the face's ground and ink. */
function tonesOf(look, standing) {
  if (standing === 'open') return look === 'minimal' ? ['card', 'primary'] : [null, 'onDeep'];
  const { fill, onFill, ground, ink } = TICK_TONES[standing];
  return look === 'minimal' || standing === 'old' ? [ground, ink] : [fill, onFill];
}

/** Text of `size` where there is room, which the system's text size can grow up to `most`. */
function FittedText({ size, most, ...props }) {
  const fontSize = Math.min(size, most);
  return (
    <AppText
      centered
      maxFontSizeMultiplier={most / fontSize}
      style={{ fontSize, lineHeight: lineHeightOf(fontSize), flexShrink: 0, maxWidth: '100%' }}
      {...props}
    />
  );
}

/** How the large button looks in each style. `words` are its two lower lines, and `room` is its size. */
export default function ConfirmFace({ look, room, title, words, standing, isPressed, markRef }) {
  const [styles, colors] = [useStyles(sheet), useColors()];
  const [ground, ink] = tonesOf(look, standing);
  const isOpen = standing === 'open';
  // The second line keeps its room while empty, so that a confirm doesn't move the title.
  const [time, age = '\u00a0'] = words;
  const sizes = faceSizes(room, title, [time, age]);
  const zoom = room.width > 560 && room.height > 560 ? 1.5 : 1;
  const paint = {
    padding: sizes.padding,
    borderColor: colors[ink],
    backgroundColor: colors[ground] ?? colors.deep[0],
  };

  return (
    <View style={[styles.face, styles[look], paint, isPressed && styles.pressed]}>
      {look === 'modern' && isOpen && (
        <LinearGradient colors={colors.deep} {...DIAGONAL} style={StyleSheet.absoluteFill} />
      )}
      <FittedText size={32 * zoom} most={sizes.title} bold tone={ink}>
        {title}
      </FittedText>
      <View style={sizes.mark > 0 && styles.aboveMark}>
        <FittedText size={24 * zoom} most={sizes.time} bold={!isOpen} tone={ink}>
          {time}
        </FittedText>
        <FittedText size={18 * zoom} most={sizes.age} tone={ink}>
          {age}
        </FittedText>
      </View>
      {sizes.mark > 0 && (
        <ConfirmMark
          ref={markRef}
          size={sizes.mark}
          color={colors[ink]}
          tickColor={!isOpen && colors[ground]}
          rippleColor={colors[tonesOf(look, 'fresh')[1]]}
        />
      )}
    </View>
  );
}

const sheet = (colors) =>
  StyleSheet.create({
    face: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: FACE_GAP, overflow: 'hidden' },
    aboveMark: { marginBottom: FACE_GAP },
    classic: { borderRadius: 18, boxShadow: `inset 0 -8px 0 ${colors.edge}` },
    modern: { borderRadius: 44 },
    minimal: { borderRadius: 12, borderWidth: 2 },
    pressed: {
      transform: [{ translateY: 4 }, { scale: 0.97 }],
      boxShadow: `inset 0 6px 14px ${colors.edge}`,
    },
  });
