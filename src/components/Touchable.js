import { useId } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { countsAsTap } from '../services/touches';
import { onKeys } from '../utils/controls';
import { TARGET } from '../utils/theme';
import { pointOf } from '../utils/touchEvents';

/** The base of every button. A double-tap is one press, unless the button `repeats`. */
export default function Touchable({ onPress, repeats, role = 'button', disabled, style, ...props }) {
  const id = useId();
  function press(event) {
    if (countsAsTap(pointOf(event), repeats ? id : null)) onPress();
  }
  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPress={press}
      // On the web, Space only presses what has the button role.
      onKeyDown={role === 'button' ? undefined : onKeys({ ' ': press })}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TARGET, minWidth: TARGET, justifyContent: 'center', userSelect: 'none' },
  pressed: { opacity: 0.6 },
});
