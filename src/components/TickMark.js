import { View } from 'react-native';

/** Drawn rather than set in the icon font, so that it never waits for a font. */
export default function TickMark({ size, color }) {
  const stroke = Math.max(3, size / 11);
  const shape = {
    width: size * 0.28,
    height: size * 0.52,
    marginTop: -size * 0.1,
    transform: [{ rotate: '45deg' }],
  };
  return (
    <View style={[shape, { borderColor: color, borderRightWidth: stroke, borderBottomWidth: stroke }]} />
  );
}
