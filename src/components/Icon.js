import Feather from '@expo/vector-icons/Feather';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { useColors } from '../hooks/useTheme';
import { afterFrame } from '../utils/async';

let hasDrawn = false;

/** Keeps its room while the font loads, so that nothing shifts. The app's first frame doesn't wait for the library. */
export default function Icon({ name, tone = 'primary', size = 22 }) {
  const colors = useColors();
  const [isShown, setShown] = useState(hasDrawn);
  useEffect(() => {
    hasDrawn ||= isShown;
    return isShown ? undefined : afterFrame(() => setShown(true));
  }, [isShown]);
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      {isShown && <Feather name={name} size={size} color={colors[tone]} />}
    </View>
  );
}
