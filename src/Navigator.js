import {
  createNavigationContainerRef,
  DefaultTheme,
  NavigationContainer,
  StackActions,
} from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useEffect, useMemo, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { showList } from './checklists/library';
import { preference } from './checklists/preferences';
import { useStore } from './hooks/useStore';
import { useColors } from './hooks/useTheme';
import ChecklistScreen from './screens/ChecklistScreen';
import { deferred } from './screens/deferred';
import { onNotificationTap } from './services/notifications';
import { apply } from './services/store';

const PATHS = {
  Library: 'library',
  Templates: 'templates',
  Editor: 'edit/:listId',
  Round: 'round/:listId',
  Location: 'location/:listId',
  Settings: 'settings',
  Paywall: 'pro',
};
const LESSER_SCREENS = Object.keys(PATHS).map((name) => ({ name, component: deferred(name) }));
const linking = {
  prefixes: ['lcr://'],
  config: { initialRouteName: 'Home', screens: { Home: '', ...PATHS } },
};
const AT_HOME = { routes: [{ name: 'Home' }] };

const Stack = createStackNavigator();
const navigation = createNavigationContainerRef();

export function openList(listId) {
  apply(showList, { listId });
  navigation.dispatch(StackActions.popTo('Home'));
}

/** `startsAtHome` ignores the link that the app was opened with. */
export default function Navigator({ startsAtHome }) {
  const colors = useColors();
  const appName = useStore((state) => preference(state, 'appName'));
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: colors.isDark,
      colors: { ...DefaultTheme.colors, background: colors.page },
    }),
    [colors],
  );
  const [isReady, setReady] = useState(false);
  useEffect(() => (isReady ? onNotificationTap(openList) : undefined), [isReady]);

  return (
    <NavigationContainer
      ref={navigation}
      theme={theme}
      linking={linking}
      initialState={startsAtHome ? AT_HOME : undefined}
      documentTitle={{ formatter: () => appName }}
      onReady={() => setReady(true)}
    >
      {SCREENS}
    </NavigationContainer>
  );
}

// Without this, a screen on the web grows with its content rather than scroll it.
const styles = StyleSheet.create({ card: { flex: 1 } });

// On the web a detached screen measures zero, so its list would lose its rows and its place.
const SCREENS = (
  <Stack.Navigator
    detachInactiveScreens={Platform.OS !== 'web'}
    screenOptions={{ headerShown: false, cardStyle: styles.card }}
  >
    <Stack.Screen name="Home" component={ChecklistScreen} />
    {LESSER_SCREENS.map(({ name, component }) => (
      <Stack.Screen key={name} name={name} component={component} getId={({ params }) => params?.listId} />
    ))}
  </Stack.Navigator>
);
