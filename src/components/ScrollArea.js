import { ScrollView, StyleSheet } from 'react-native';
import { ScrollAreaContext, useScrollArea } from '../hooks/useScrollArea';
import { column } from '../utils/theme';

export default function ScrollArea({ children }) {
  const area = useScrollArea();
  return (
    <ScrollAreaContext value={area}>
      <ScrollView
        {...area.props}
        keyboardShouldPersistTaps="handled"
        style={styles.area}
        contentContainerStyle={styles.content}
      >
        {children}
      </ScrollView>
    </ScrollAreaContext>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1 },
  content: { ...column, flexGrow: 1, gap: 12, padding: 12 },
});
