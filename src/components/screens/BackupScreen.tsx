import type { ReactElement } from 'react';
import { Page } from '../../../components/Page';
import { ScrollPane } from '../../../components/ScrollPane';
import { useWords } from '../../context/WordsContext';
import { ExportCard } from '../backup/ExportCard';
import { ImportCard } from '../backup/ImportCard';
import type { ScreenProps } from '../routes';
import { HiddenDataNotices } from '../storage/HiddenDataNotices';

export function BackupScreen({ navigation }: ScreenProps<'Backup'>): ReactElement {
  const { t } = useWords();
  return (
    <Page title={t('backup.title')} onBack={navigation.goBack}>
      <ScrollPane>
        <HiddenDataNotices />
        <ExportCard />
        <ImportCard />
      </ScrollPane>
    </Page>
  );
}
