import type { NavigationContainerRef } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { Page } from '../../../components/Page';
import { useProjectsState, useProjectStore } from '../../context/ProjectsContext';
import { useWords } from '../../context/WordsContext';
import { preload, useLazy } from '../../hooks/useLazy';
import { listedIds } from '../../utils/project/listedIds';
import type { Routes, ScreenProps } from '../routes';
import type { projectScreens } from './projectScreens';

// The form and the hub are most of the app's code, and the first screen needs none of it.

const load = () => import('./projectScreens');

/** Once the list shows, loads them, and builds the hub for the project that was worked on last. */
export function usePreloadedScreens(navigation: NavigationContainerRef<Routes>): void {
  const projectStore = useProjectStore();
  const isListed = useProjectsState((state) => state.status !== 'loading');
  useEffect(() => {
    if (!isListed) return;
    // A failure here is met again, and shown, when one of them is opened.
    void preload(load).then(({ module }) => {
      const [projectId] = listedIds(projectStore.getState().projects, false);
      const isOnList = navigation.isReady() && navigation.getCurrentRoute()?.name === 'List';
      if (module && projectId && isOnList) navigation.preload('Hub', { projectId });
    });
  }, [isListed, navigation, projectStore]);
}

type Props = { onBack: () => void; children: (screens: typeof projectScreens) => ReactElement };

function WhenLoaded({ onBack, children }: Props): ReactElement {
  const { t } = useWords();
  const { module, error } = useLazy(load);
  if (error) throw error;
  return module ? children(module.projectScreens) : <Page title={t('projects.opening')} onBack={onBack} />;
}

export const LazyFormScreen = (props: ScreenProps<'Form'>): ReactElement => (
  <WhenLoaded onBack={props.navigation.goBack}>{({ Form }) => <Form {...props} />}</WhenLoaded>
);

export const LazyHubScreen = (props: ScreenProps<'Hub'>): ReactElement => (
  <WhenLoaded onBack={props.navigation.goBack}>{({ Hub }) => <Hub {...props} />}</WhenLoaded>
);
