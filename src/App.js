import { useEffect, useState } from 'react';
import { StatusBar, StyleSheet, View } from 'react-native';
import { listsToAlert } from './checklists/alerts';
import CrashGuard from './components/CrashGuard';
import LeaveAlert from './components/location/LeaveAlert';
import TapShield from './components/TapShield';
import useChosenPalette from './hooks/useChosenPalette';
import { CoveredContext } from './hooks/useIsCovered';
import { useStore } from './hooks/useStore';
import { ThemeContext } from './hooks/useTheme';
import Navigator, { openList } from './Navigator';
import { runLifecycle } from './services/lifecycle';
import { allFingersProps } from './services/touches';

function BehindAnyAlert({ children }) {
  const isAlerting = useStore((state) => listsToAlert(state).length > 0);
  return (
    <>
      <View collapsable={false} aria-hidden={isAlerting} inert={isAlerting} style={styles.app}>
        <CoveredContext value={isAlerting}>{children}</CoveredContext>
      </View>
      {isAlerting && <LeaveAlert onShow={openList} />}
    </>
  );
}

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
              <BehindAnyAlert>
                <Navigator startsAtHome={hasCrashed} />
              </BehindAnyAlert>
            )}
          </CrashGuard>
        )}
        <TapShield />
      </View>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({ app: { flex: 1 } });
