import { createNavigationContainerRef, NavigationContainer, StackActions } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useEffect, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { showList } from './checklists/library';
import { preference } from './checklists/preferences';
import { useStore } from './hooks/useStore';
import { onNotificationTap } from './services/notifications';
import { apply } from './services/store';

// Each screen's code runs when it is first opened.
const SCREENS = {
  Home: { path: '', load: () => require('./screens/ChecklistScreen') },
  Library: { path: 'library', load: () => require('./screens/LibraryScreen') },
  Templates: { path: 'templates', load: () => require('./screens/TemplatesScreen') },
  Editor: { path: 'edit/:listId', load: () => require('./screens/EditorScreen') },
  Round: { path: 'round/:listId', load: () => require('./screens/RoundScreen') },
  Location: { path: 'location/:listId', load: () => require('./screens/LocationScreen') },
  Settings: { path: 'settings', load: () => require('./screens/SettingsScreen') },
  Paywall: { path: 'pro', load: () => require('./screens/PaywallScreen') },
};
const paths = Object.fromEntries(Object.entries(SCREENS).map(([name, { path }]) => [name, path]));
const linking = { prefixes: ['lcr://'], config: { initialRouteName: 'Home', screens: paths } };
const AT_HOME = { routes: [{ name: 'Home' }] };

const Stack = createStackNavigator();
const navigation = createNavigationContainerRef();

export function openList(listId) {
  apply(showList, { listId });
  navigation.dispatch(StackActions.popTo('Home'));
}

/** `startsAtHome` ignores the link that the app was opened with. */
export default function Navigator({ startsAtHome }) {
  const appName = useStore((state) => preference(state, 'appName'));
  const [isReady, setReady] = useState(false);
  useEffect(() => (isReady ? onNotificationTap(openList) : undefined), [isReady]);

  return (
    <NavigationContainer
      ref={navigation}
      linking={linking}
      initialState={startsAtHome ? AT_HOME : undefined}
      documentTitle={{ formatter: () => appName }}
      onReady={() => setReady(true)}
    >
      {STACK}
    </NavigationContainer>
  );
}

// Without `flex`, a screen on the web grows with its content rather than scroll it. Each screen paints its own
// page, as a colour here has the stack load a colour library at the start.
const styles = StyleSheet.create({ card: { flex: 1, backgroundColor: undefined } });

// On the web a detached screen measures zero, so its list would lose its rows and its place.
const STACK = (
  <Stack.Navigator
    detachInactiveScreens={Platform.OS !== 'web'}
    screenOptions={{ headerShown: false, cardStyle: styles.card }}
  >
    {Object.entries(SCREENS).map(([name, { load }]) => (
      <Stack.Screen
        key={name}
        name={name}
        getComponent={() => load().default}
        getId={({ params }) => params?.listId}
      />
    ))}
  </Stack.Navigator>
);
