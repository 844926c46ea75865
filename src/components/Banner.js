import { StyleSheet } from 'react-native';
import useAnnouncement from '../hooks/useAnnouncement';
import { useStyles } from '../hooks/useTheme';
import AppText from './AppText';
import PillButton from './PillButton';
import Row from './Row';

/** Draws nothing without `text`. `action` is the props of a PillButton. */
export default function Banner({ text, action }) {
  const styles = useStyles(sheet);
  useAnnouncement(text, true);
  if (!text) return null;
  return (
    <Row wrap style={styles.banner}>
      <AppText role="alert" aria-live="polite" size={14} style={styles.text}>
        {text}
      </AppText>
      {action && <PillButton inBar look="soft" {...action} />}
    </Row>
  );
}

const sheet = (colors) =>
  StyleSheet.create({
    banner: {
      paddingHorizontal: 12,
      paddingVertical: 8,
      borderRadius: 12,
      backgroundColor: colors.warningSoft,
    },
    text: { flexGrow: 1, flexBasis: 160 },
  });
