import type { ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { Card, Row } from '../../../components/Layout';
import { Notice } from '../../../components/Notice';
import { Text } from '../../../components/Text';
import { colors } from '../../../components/theme';
import { useProjectsState } from '../../context/ProjectsContext';
import { useWords } from '../../context/WordsContext';
import { useExport } from '../../hooks/useExport';
import { useLastExport } from '../../hooks/useLastExport';
import { ShareButton } from '../ShareButton';

const LEFT_OUT = ['damaged', 'newer', 'strays'] as const;

export function ExportCard(): ReactElement {
  const { t, dateTime } = useWords();
  const listing = useProjectsState((state) => state);
  const { exportAll, saveToFolder } = useExport();
  const { exportedAt, refresh } = useLastExport();
  const count = listing.projects.length;
  return (
    <Card gap="md">
      <Text variant="heading">{t('backup.export.label')}</Text>
      <Text>{count > 0 ? t('backup.export.about', { count }) : t('backup.export.nothing')}</Text>
      {LEFT_OUT.filter((kind) => listing[kind].length > 0).map((kind) => (
        <Notice
          key={kind}
          tone="caution"
          title={t(`backup.export.leavesOut.${kind}`, { count: listing[kind].length })}
        />
      ))}
      <Row wraps>
        <ShareButton
          testID="backup-export"
          label={t('backup.export.label')}
          kind="primary"
          disabled={count === 0}
          onShare={(anchor) => exportAll(anchor).then(refresh)}
        />
        {saveToFolder && (
          <Button
            label={t('backup.export.toFolder')}
            icon="folder-outline"
            isOneShot
            disabled={count === 0}
            onPress={() => saveToFolder().then(refresh)}
          />
        )}
      </Row>
      {exportedAt !== undefined && (
        <Text variant="small" color={colors.muted}>
          {exportedAt ? t('backup.export.last', { date: dateTime(exportedAt) }) : t('backup.export.never')}
        </Text>
      )}
    </Card>
  );
}
