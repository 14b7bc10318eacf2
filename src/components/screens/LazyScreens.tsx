import type { ReactElement } from 'react';
import { Page } from '../../../components/Page';
import { useWords } from '../../context/WordsContext';
import { preload, useLazy } from '../../hooks/useLazy';
import type { ScreenProps } from '../routes';
import type { projectScreens } from './projectScreens';

// The form and the hub are most of the app's code, and the first screen needs none of it.

const load = () => import('./projectScreens');

/** A failure here is met again, and shown, when one of them is opened. */
export const preloadScreens = (): void => void preload(load);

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
