import { StyleSheet } from 'react-native';
import { useStyles } from '../hooks/useTheme';
import { capitalised } from '../utils/wording';
import AppText from './AppText';
import Row from './Row';
import Touchable from './Touchable';

/** One choice among a few. `adorn` draws something before a choice's name. */
export default function Chips({ label, options, value, onChange, adorn }) {
  const styles = useStyles(sheet);
  return (
    <Row wrap role="radiogroup" aria-label={label}>
      {options.map((option) => (
        <Touchable
          key={option}
          role="radio"
          aria-checked={option === value}
          onPress={() => onChange(option)}
          style={[styles.chip, option === value && styles.chosen]}
        >
          {adorn?.(option)}
          <AppText size={14} bold tone={option === value ? 'onPrimary' : 'primary'}>
            {capitalised(option)}
          </AppText>
        </Touchable>
      ))}
    </Row>
  );
}

const sheet = (colors) =>
  StyleSheet.create({
    chip: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 8,
      maxWidth: '100%',
      borderRadius: 8,
      paddingHorizontal: 14,
      backgroundColor: colors.tint,
    },
    chosen: { backgroundColor: colors.primary },
  });
