import type { ReactElement } from 'react';
import { Page } from '../../../components/Page';
import { useWords } from '../../context/WordsContext';
import { useLazy } from '../../hooks/useLazy';
import type { ScreenProps } from '../routes';

const loadHub = () => import('./HubScreen');

/** A failure here is met again, and shown, when the hub is opened. */
export const preloadHub = (): void => void loadHub().catch(() => undefined);

/** The hub is most of the app's code, and the first screen needs none of it. */
export function LazyHubScreen(props: ScreenProps<'Hub'>): ReactElement {
  const { t } = useWords();
  const { module: hub, error } = useLazy(loadHub);
  if (error) throw error;
  return hub ? (
    <hub.HubScreen {...props} />
  ) : (
    <Page title={t('projects.opening')} onBack={props.navigation.goBack} />
  );
}
