import { StyleSheet } from 'react-native';
import { useStyles } from '../hooks/useTheme';
import { dimmed } from '../utils/theme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

const TONES = { filled: 'onPrimary', soft: 'primary', destructive: 'onPrimary' };

export default function PillButton({ label, icon, look = 'filled', inBar, style, ...props }) {
  const styles = useStyles(sheet);
  return (
    <Touchable
      style={[styles.pill, styles[look], inBar && styles.tight, props.disabled && dimmed, style]}
      {...props}
    >
      {icon && <Icon name={icon} tone={TONES[look]} size={18} />}
      <AppText bold centered inBar={inBar} size={inBar ? 14 : 16} tone={TONES[look]}>
        {label}
      </AppText>
    </Touchable>
  );
}

const sheet = (colors) =>
  StyleSheet.create({
    pill: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 8,
      borderRadius: 24,
      paddingHorizontal: 20,
      paddingVertical: 8,
    },
    tight: { paddingHorizontal: 14, paddingVertical: 4 },
    filled: { backgroundColor: colors.primary },
    soft: { backgroundColor: colors.tint },
    destructive: { backgroundColor: colors.danger },
  });
