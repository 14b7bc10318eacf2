import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { Page } from '../../../components/Page';
import { ScrollPane } from '../../../components/ScrollPane';
import { useWords } from '../../context/WordsContext';
import { describeFailure } from '../../utils/words/failure';

export function CrashScreen({ error, resetErrorBoundary }: FallbackProps): ReactElement {
  const words = useWords();
  const { t } = words;
  return (
    <Page title={t('projects.crash.page')}>
      <ScrollPane>
        <Notice tone="fail" title={t('projects.crash.title')} message={describeFailure(error, words)} />
        <Button label={t('projects.crash.back')} kind="primary" onPress={() => resetErrorBoundary()} />
      </ScrollPane>
    </Page>
  );
}
