import { StyleSheet } from 'react-native';
import { useStyles } from '../hooks/useTheme';
import { dimmed } from '../utils/theme';
import Icon from './Icon';
import Touchable from './Touchable';

export default function IconButton({ icon, label, tone, soft, children, ...props }) {
  const styles = useStyles(sheet);
  return (
    <Touchable
      aria-label={label}
      style={[styles.button, soft && styles.soft, props.disabled && dimmed]}
      {...props}
    >
      <Icon name={icon} tone={tone} />
      {children}
    </Touchable>
  );
}

const sheet = (colors) =>
  StyleSheet.create({
    button: { alignItems: 'center', borderRadius: 24 },
    soft: { backgroundColor: colors.tint },
  });
