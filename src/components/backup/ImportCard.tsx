import type { ReactElement, ReactNode } from 'react';
import { Box } from '../../../components/Box';
import { Button } from '../../../components/Button';
import { Card, layout } from '../../../components/Layout';
import { Notice } from '../../../components/Notice';
import { useRevealWhen } from '../../../components/ScrollPane';
import { Text } from '../../../components/Text';
import { useProjectsState } from '../../context/ProjectsContext';
import { useWords } from '../../context/WordsContext';
import { useImport } from '../../hooks/useImport';
import { describeFailure } from '../../utils/words/failure';
import { ImportPreview } from './ImportPreview';

/** On a phone the answer lands below the fold. */
function Revealed({ children }: { children: ReactNode }): ReactElement {
  const view = useRevealWhen(true);
  return (
    <Box ref={view} collapsable={false}>
      {children}
    </Box>
  );
}

export function ImportCard(): ReactElement {
  const words = useWords();
  const { t } = words;
  const isReady = useProjectsState(({ status }) => status === 'ready');
  const { state, choose, merge, replaceAll, cancel } = useImport();
  const isWorking = state.step === 'working';
  return (
    <Card gap="md">
      <Text variant="heading">{t('backup.import.title')}</Text>
      <Text>{t('backup.import.about')}</Text>
      <Button
        testID="backup-import"
        label={t(isWorking ? 'backup.import.working' : 'backup.import.choose')}
        icon="download-outline"
        style={layout.start}
        isOneShot
        disabled={!isReady || isWorking}
        onPress={choose}
      />
      {state.step === 'failed' && (
        <Revealed>
          <Notice
            testID="import-error"
            role="alert"
            tone="fail"
            title={t('backup.import.failed')}
            message={describeFailure(state.error, words)}
          />
        </Revealed>
      )}
      {state.step === 'done' && (
        <Revealed>
          <Notice role="alert" tone="pass" title={t('backup.import.done', { count: state.count })} />
        </Revealed>
      )}
      {state.step === 'preview' && (
        <Revealed>
          <ImportPreview incoming={state.projects} onMerge={merge} onReplace={replaceAll} onCancel={cancel} />
        </Revealed>
      )}
    </Card>
  );
}
