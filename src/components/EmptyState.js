import { StyleSheet, View } from 'react-native';
import AppText from './AppText';
import Icon from './Icon';
import ScrollArea from './ScrollArea';

/** `children` are the buttons that lead on. */
export default function EmptyState({ icon = 'check-square', title, text, children }) {
  return (
    <ScrollArea>
      <View style={styles.words}>
        <Icon name={icon} size={48} />
        <AppText role="heading" aria-level={2} size={22} bold centered>
          {title}
        </AppText>
        <AppText centered tone="muted">
          {text}
        </AppText>
      </View>
      {children}
    </ScrollArea>
  );
}

const styles = StyleSheet.create({
  words: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 12, padding: 12 },
});
