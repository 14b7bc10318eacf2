import type { ReactElement } from 'react';
import { Notice } from '../../../components/Notice';
import { Page } from '../../../components/Page';
import { ScrollPane } from '../../../components/ScrollPane';
import { useProjectsState } from '../../context/ProjectsContext';
import { useWords } from '../../context/WordsContext';

/** In place of a project's screen while storage is being read, or when the project is not there. */
export function MissingProject({ onBack }: { onBack: () => void }): ReactElement {
  const { t } = useWords();
  const isLoading = useProjectsState((state) => state.status === 'loading');
  if (isLoading) return <Page title={t('projects.opening')} onBack={onBack} />;
  return (
    <Page title={t('projects.missing.page')} onBack={onBack}>
      <ScrollPane>
        <Notice tone="caution" title={t('projects.missing.title')} message={t('projects.missing.message')} />
      </ScrollPane>
    </Page>
  );
}
