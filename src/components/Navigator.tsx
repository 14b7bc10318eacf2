import { DefaultTheme, NavigationContainer, type LinkingOptions } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { colors } from '../../components/theme';
import { useProjectsState } from '../context/ProjectsContext';
import { useStorageWarning } from '../hooks/useStorageWarning';
import { createStack } from './createStack';
import type { Routes } from './routes';
import { AboutScreen } from './screens/AboutScreen';
import { BackupScreen } from './screens/BackupScreen';
import { FormScreen } from './screens/FormScreen';
import { LazyHubScreen, preloadHub } from './screens/LazyHubScreen';
import { ListScreen } from './screens/ListScreen';

const Screens = createStack<Routes>();

const theme = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: colors.paper, primary: colors.indigo },
};

/** A browser's Back steps through the screens. Only the fragment changes, so any static server will do. */
const linking: LinkingOptions<Routes> = {
  enabled: Platform.OS === 'web',
  prefixes: [],
  getStateFromPath: () => undefined,
  getPathFromState: ({ routes, index = 0 }) => `${location.pathname}#${routes[index].name.toLowerCase()}`,
};

export function Navigator(): ReactElement {
  useStorageWarning();
  const hasProjects = useProjectsState((state) => state.projects.length > 0);
  useEffect(() => {
    if (hasProjects) preloadHub();
  }, [hasProjects]);
  return (
    <NavigationContainer theme={theme} linking={linking} documentTitle={{ enabled: false }}>
      <Screens.Navigator screenOptions={{ headerShown: false }}>
        {/* With Metro's inline requires, getComponent keeps a screen's code from running until it opens. */}
        <Screens.Screen name="List" component={ListScreen} />
        <Screens.Screen name="Form" getComponent={() => FormScreen} listeners={{ focus: preloadHub }} />
        <Screens.Screen name="Hub" component={LazyHubScreen} />
        <Screens.Screen name="Backup" getComponent={() => BackupScreen} />
        <Screens.Screen name="About" getComponent={() => AboutScreen} />
      </Screens.Navigator>
    </NavigationContainer>
  );
}
