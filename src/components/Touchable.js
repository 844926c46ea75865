import { Pressable, StyleSheet } from 'react-native';
import { isEcho, notePress } from '../services/echoes';
import { onKeys } from '../utils/controls';
import { TARGET } from '../utils/theme';
import { pointOf } from '../utils/touch';

/** The base of every button. With `once`, a double-tap counts as one press. */
export default function Touchable({ onPress, once, role = 'button', disabled, style, ...props }) {
  function press(event) {
    const point = pointOf(event);
    if (once && isEcho(point)) return;
    notePress(point);
    onPress();
  }
  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPress={press}
      // On the web, Space only presses what has the button role.
      onKeyDown={role === 'button' ? undefined : onKeys({ ' ': press })}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed, disabled && styles.disabled]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TARGET, minWidth: TARGET, justifyContent: 'center', userSelect: 'none' },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
});
