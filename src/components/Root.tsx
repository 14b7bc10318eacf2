import type { ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { KeyboardAvoidingView, StatusBar } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { layout } from '../../components/Layout';
import { ProjectsProvider } from '../context/ProjectsContext';
import { ServicesContext } from '../context/ServicesContext';
import { ToastProvider } from '../context/ToastContext';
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
            {/* Android 15 draws edge to edge and no longer resizes the window for the keyboard. */}
            <KeyboardAvoidingView behavior="padding" style={layout.fill}>
              <ToastProvider>
                <ErrorBoundary FallbackComponent={CrashScreen}>
                  <Navigator />
                </ErrorBoundary>
              </ToastProvider>
            </KeyboardAvoidingView>
          </SafeAreaProvider>
        </ProjectsProvider>
      </WordsProvider>
    </ServicesContext>
  );
}
