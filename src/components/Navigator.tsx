import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, type ReactElement } from 'react';
import { colors } from '../../components/theme';
import { useProjectsState } from '../context/ProjectsContext';
import { useStorageWarning } from '../hooks/useStorageWarning';
import { linking } from './linking';
import type { Routes } from './routes';
import { AboutScreen } from './screens/AboutScreen';
import { BackupScreen } from './screens/BackupScreen';
import { LazyFormScreen, LazyHubScreen, preloadScreens } from './screens/LazyScreens';
import { ListScreen } from './screens/ListScreen';
import { SettingsScreen } from './screens/SettingsScreen';

const Screens = createNativeStackNavigator<Routes>();

/** On iPadOS 26 a swipe from anywhere would go back, and so would a rightward drag of the globe. */
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

const theme = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: colors.paper, primary: colors.indigo },
};

export function Navigator(): ReactElement {
  useStorageWarning();
  const isListed = useProjectsState((state) => state.status !== 'loading');
  useEffect(() => {
    if (isListed) preloadScreens();
  }, [isListed]);
  return (
    <NavigationContainer theme={theme} linking={linking} documentTitle={{ enabled: false }}>
      <Screens.Navigator screenOptions={SCREEN_OPTIONS}>
        {/* With Metro's inline requires, getComponent keeps a screen's code from running until it opens. */}
        <Screens.Screen name="List" component={ListScreen} />
        <Screens.Screen name="Form" component={LazyFormScreen} />
        <Screens.Screen name="Hub" component={LazyHubScreen} />
        <Screens.Screen name="Backup" getComponent={() => BackupScreen} />
        <Screens.Screen name="Settings" getComponent={() => SettingsScreen} />
        <Screens.Screen name="About" getComponent={() => AboutScreen} />
      </Screens.Navigator>
    </NavigationContainer>
  );
}
