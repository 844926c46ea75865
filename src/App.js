import { useEffect, useState } from 'react';
import { StatusBar, StyleSheet, View } from 'react-native';
import CrashGuard from './components/CrashGuard';
import LeaveAlert from './components/LeaveAlert';
import TapShield from './components/TapShield';
import { ThemeContext, useChosenPalette } from './hooks/useTheme';
import Navigator from './Navigator';
import { runLifecycle } from './services/lifecycle';
import { allFingersProps } from './services/touches';

export default function App() {
  const colors = useChosenPalette();
  // Nothing is drawn before the checklists are settled, so a stale tick never flashes.
  const [isOpen, setOpen] = useState(false);
  useEffect(() => runLifecycle(() => setOpen(true)), []);

  return (
    <ThemeContext value={colors}>
      <View {...allFingersProps} style={[styles.app, { backgroundColor: colors.page }]}>
        <StatusBar barStyle={colors.isDark ? 'light-content' : 'dark-content'} />
        {isOpen && (
          <CrashGuard>
            {(hasCrashed) => (
              <>
                <Navigator startsAtHome={hasCrashed} />
                <LeaveAlert />
              </>
            )}
          </CrashGuard>
        )}
        <TapShield />
      </View>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({ app: { flex: 1 } });
