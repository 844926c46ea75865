import { ScrollView, StyleSheet, View } from 'react-native';
import { useStyles } from '../hooks/useTheme';
import AppText from './AppText';
import PillButton from './PillButton';
import Row from './Row';

/** A centred card over a dimmed page. `buttons` are the props of PillButtons. */
export default function DialogCard({ title, message, buttons, children, ...props }) {
  const styles = useStyles(sheet);
  return (
    <View style={styles.scrim} accessibilityViewIsModal>
      <View style={styles.card} {...props}>
        <ScrollView contentContainerStyle={styles.content}>
          {title && (
            <AppText role="heading" aria-level={2} size={22} bold centered tone="primary">
              {title}
            </AppText>
          )}
          {message && <AppText centered>{message}</AppText>}
          {children}
        </ScrollView>
        <Row wrap>
          {buttons.filter(Boolean).map((button) => (
            <PillButton key={button.label} style={styles.button} {...button} />
          ))}
        </Row>
      </View>
    </View>
  );
}

const sheet = (colors) =>
  StyleSheet.create({
    scrim: {
      ...StyleSheet.absoluteFillObject,
      alignItems: 'center',
      justifyContent: 'center',
      padding: 20,
      backgroundColor: colors.scrim,
    },
    card: {
      width: '100%',
      maxWidth: 400,
      maxHeight: '90%',
      gap: 20,
      padding: 24,
      borderRadius: 18,
      borderWidth: 1,
      borderColor: colors.isDark ? colors.outline : colors.card,
      backgroundColor: colors.card,
    },
    content: { gap: 12 },
    button: { flexGrow: 1, maxWidth: '100%' },
  });
