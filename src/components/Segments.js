import { StyleSheet, View } from 'react-native';
import { useStyles } from '../hooks/useTheme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

const ROLES = {
  tab: { group: 'tablist', chosen: 'aria-selected' },
  radio: { group: 'radiogroup', chosen: 'aria-checked' },
};

/** Choices of equal width, from `[{ id, name, icon?, detail?, spoken? }]`. */
export default function Segments({ label, role = 'tab', options, value, onChange, style }) {
  const styles = useStyles(sheet);
  return (
    <View role={ROLES[role].group} aria-label={label} style={[styles.bar, style]}>
      {options.map(({ id, name, icon, detail, spoken }) => {
        const tone = id === value ? 'onPrimary' : 'primary';
        const text = { centered: true, inBar: true, numberOfLines: detail || icon ? 1 : 2, tone };
        return (
          <Touchable
            key={id}
            role={role}
            aria-label={spoken}
            {...{ [ROLES[role].chosen]: id === value }}
            onPress={() => onChange(id)}
            style={[styles.segment, !detail && !icon && styles.padded, id === value && styles.chosen]}
          >
            {icon && <Icon name={icon} tone={tone} size={18} />}
            <AppText
              size={icon || (detail && options.length > 3) ? 12 : 14}
              bold
              {...text}
              style={styles.text}
            >
              {name}
            </AppText>
            {detail && (
              <AppText size={12} {...text} style={styles.text}>
                {detail}
              </AppText>
            )}
          </Touchable>
        );
      })}
    </View>
  );
}

const sheet = (colors) =>
  StyleSheet.create({
    bar: { flexDirection: 'row', borderRadius: 12, backgroundColor: colors.tint },
    segment: { flex: 1, alignItems: 'center', borderRadius: 12, paddingHorizontal: 2 },
    padded: { paddingHorizontal: 6 },
    chosen: { backgroundColor: colors.primary },
    text: { maxWidth: '100%' },
  });
