import {
  DefaultTheme,
  NavigationContainer,
  useIsFocused,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement, ReactNode } from 'react';
import { colors } from '../../components/theme';
import { ScreenWords } from '../context/WordsContext';
import { useStorageWarning } from '../hooks/useStorageWarning';
import { linking } from './linking';
import type { Routes } from './routes';
import { AboutScreen } from './screens/AboutScreen';
import { BackupScreen } from './screens/BackupScreen';
import { LazyFormScreen, LazyHubScreen, usePreloadedScreens } from './screens/LazyScreens';
import { ListScreen } from './screens/ListScreen';
import { SettingsScreen } from './screens/SettingsScreen';

const Screens = createNativeStackNavigator<Routes>();

/** On iPadOS 26 a swipe from anywhere would go back, and so would a rightward drag of the globe. */
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

const theme = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: colors.paper, primary: colors.indigo },
};

const Scene = ({ children }: { children: ReactNode }): ReactElement => (
  <ScreenWords isCovered={!useIsFocused()}>{children}</ScreenWords>
);

export function Navigator(): ReactElement {
  useStorageWarning();
  const navigation = useNavigationContainerRef<Routes>();
  usePreloadedScreens(navigation);
  return (
    <NavigationContainer ref={navigation} theme={theme} linking={linking} documentTitle={{ enabled: false }}>
      <Screens.Navigator
        screenOptions={SCREEN_OPTIONS}
        screenLayout={({ children }) => <Scene>{children}</Scene>}
      >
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
