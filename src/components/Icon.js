import Feather from '@expo/vector-icons/Feather';
import { View } from 'react-native';
import { useColors } from '../hooks/useTheme';

/** Keeps its room while the font loads, so that nothing shifts. */
export default function Icon({ name, tone = 'primary', size = 22 }) {
  const colors = useColors();
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <Feather name={name} size={size} color={colors[tone]} />
    </View>
  );
}
