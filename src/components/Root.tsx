import type { ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StatusBar } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { KeyboardAvoider } from '../../components/KeyboardAvoider';
import { layout } from '../../components/Layout';
import { Overlays } from '../../components/Overlays';
import { ProjectsProvider } from '../context/ProjectsContext';
import { ServicesContext } from '../context/ServicesContext';
import { WordsProvider } from '../context/WordsContext';
import type { Services } from '../utils/services';
import { Navigator } from './Navigator';
import { CrashScreen } from './screens/CrashScreen';

export function Root({ services }: { services: Services }): ReactElement {
  return (
    <ServicesContext value={services}>
      <WordsProvider>
        <ProjectsProvider>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <StatusBar barStyle="dark-content" />
            <KeyboardAvoider style={layout.fill}>
              <Overlays>
                <ErrorBoundary FallbackComponent={CrashScreen}>
                  <Navigator />
                </ErrorBoundary>
              </Overlays>
            </KeyboardAvoider>
          </SafeAreaProvider>
        </ProjectsProvider>
      </WordsProvider>
    </ServicesContext>
  );
}
